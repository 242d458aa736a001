import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmation } from '@/hooks/useConfirmation';
import { deleteDraft } from '@/services/drafts/draftMedia';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';

export function useConfirmDiscardDraft(): (draft: PostDraft, onDiscarded?: () => void) => void {
  const { t } = useTranslation();
  const services = useServices();
  const confirmAction = useConfirmation();
  return (draft, onDiscarded) => {
    const kind = getDraftKind(draft);
    confirmAction({
      title: t(`composer.${kind}.discardTitle`),
      message: t(`composer.${kind}.discardMessage`),
      actionLabel: t('common.discard'),
      onConfirm() {
        deleteDraft(services, draft.id);
        onDiscarded?.();
      },
    });
  };
}
