import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import { useAccountData } from '@/contexts/SessionContext';
import { useConfirmDiscardDraft } from '@/hooks/composer/useConfirmDiscardDraft';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';
import ComposerUnavailable from './ComposerUnavailable';
import PostForm from './PostForm';

type Props = {
  findSavedDraft: () => PostDraft | undefined;
  createDraft: () => PostDraft;
  /** false when the user chose the draft from a list, and so expects it. */
  hasRestoreNotice?: boolean;
};

/** Opens the saved draft with an offer to start over, or else a new one. */
export default function DraftEditor({
  findSavedDraft,
  createDraft,
  hasRestoreNotice = true,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscardDraft();
  const [savedDraft] = useState(findSavedDraft);
  const [draft, setDraft] = useState(() => savedDraft ?? createDraft());
  // Not the active profile, which opening a notification can switch while the composer is open.
  const author = useAccountData().profiles.find(({ id }) => id === draft.profileId);
  if (!author) return <ComposerUnavailable title={t('errors.PROFILE_NOT_FOUND')} />;

  const kind = getDraftKind(draft);

  /** A post has at most one pending edit, whereas an unpublished draft stays in the list. */
  function resetDraft(): void {
    if (draft.editedPost) confirmDiscard(draft, () => setDraft(createDraft()));
    else setDraft(createDraft());
  }

  const notice = hasRestoreNotice && draft === savedDraft && (
    <Banner
      icon="draft"
      title={t(`composer.${kind}.restored`)}
      action={{ label: t(`composer.${kind}.startOver`), onPress: resetDraft }}
    />
  );
  return <PostForm key={draft.id} initialDraft={draft} author={author} notice={notice} />;
}
