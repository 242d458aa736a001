import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PostFormSkeleton from '@/components/skeletons/PostFormSkeleton';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { usePost } from '@/hooks/posts/postQueries';
import { createEditDraft } from '@/services/drafts/createDraft';
import { findDraftByPostId } from '@/services/drafts/draftStorage';
import ComposerUnavailable from './ComposerUnavailable';
import DraftEditor from './DraftEditor';

export default function PublishedPostEditor({ postId }: { postId: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { firestore, localStore } = useServices();
  const { profileIds } = useAccountData().account;
  const { data: post, isLoading, retry } = usePost(postId);

  if (post === undefined) {
    return (
      <ScrollScreen
        title={t('composer.edit.title')}
        headerVariant="compact"
        navigationButton="close"
      >
        {isLoading ? <PostFormSkeleton /> : <ErrorView onRetry={retry} />}
      </ScrollScreen>
    );
  }
  const isEditable = post?.status === 'active' || post?.status === 'expired';
  if (!isEditable || !profileIds.includes(post.profileId)) {
    return (
      <ComposerUnavailable
        title={t('composer.notEditableTitle')}
        message={t('composer.notEditableMessage')}
      />
    );
  }
  return (
    <DraftEditor
      findSavedDraft={() => findDraftByPostId(localStore, postId)}
      createDraft={() => createEditDraft(firestore, post, i18n.language)}
    />
  );
}
