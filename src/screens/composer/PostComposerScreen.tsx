import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POST_CATEGORIES } from '@domain/catalog';
import DraftEditor from '@/components/composer/DraftEditor';
import PublishedPostEditor from '@/components/composer/PublishedPostEditor';
import StatusBanners from '@/components/shell/StatusBanners';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { createBlankDraft } from '@/services/drafts/createDraft';
import { readDrafts } from '@/services/drafts/draftStorage';
import type { PostDraft } from '@/services/drafts/postDraft';

type Params = { postId?: string; draftId?: string; category?: string };

/** Without an id it resumes the active profile's latest draft, if there is one. */
export default function PostComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const { firestore, localStore } = useServices();
  const profile = useActiveProfile();
  const params = useLocalSearchParams<Params>();
  const category = POST_CATEGORIES.find((value) => value === params.category);

  function findSavedDraft(): PostDraft | undefined {
    const drafts = readDrafts(localStore).filter(({ profileId }) => profileId === profile.id);
    if (params.draftId) return drafts.find(({ id }) => id === params.draftId);
    return drafts
      .filter(({ isUnsent, editedPost }) => !isUnsent && !editedPost)
      .find(({ values }) => !category || values.category === category);
  }

  return (
    <ScreenBannerContext value={<StatusBanners offlineMessage={t('composer.offlineMessage')} />}>
      {params.postId ? (
        <PublishedPostEditor key={params.postId} postId={params.postId} />
      ) : (
        <DraftEditor
          key={params.draftId}
          hasRestoreNotice={!params.draftId}
          findSavedDraft={findSavedDraft}
          createDraft={() => createBlankDraft(firestore, profile, category)}
        />
      )}
    </ScreenBannerContext>
  );
}
