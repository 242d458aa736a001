import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { cachePost, invalidatePostLists } from '@/hooks/posts/postCache';
import { deleteDraft } from '@/services/drafts/draftMedia';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';
import { publishDraft } from '@/services/drafts/publishDraft';
import { playSuccessHaptic } from '@/utils/haptics';

type DraftPublication = {
  publish: (draft: PostDraft, onError: (error: unknown) => void) => void;
  isPublishing: boolean;
  isPublished: boolean;
  /** Of the latest attempt since the app started. */
  error: unknown;
};

function getPublicationKey(draftId: string): string[] {
  return ['publishDraft', draftId];
}

export function isDraftPublishing(queryClient: QueryClient, draftId: string): boolean {
  return queryClient.isMutating({ mutationKey: getPublicationKey(draftId) }) > 0;
}

/** An attempt outlives the screen that started it, and every caller with `draftId` sees its state. */
export function useDraftPublication(draftId: string): DraftPublication {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccountData().account.id;
  const mutationKey = getPublicationKey(draftId);
  const attempt = useMutationState({ filters: { mutationKey } }).at(-1);
  const { mutateAsync } = useMutation({
    mutationKey,
    meta: { isErrorShownInline: true },
    mutationFn: (draft: PostDraft) => publishDraft({ services, accountId, draft }),
    onSuccess(post, draft) {
      cachePost(queryClient, post);
      invalidatePostLists(queryClient);
      deleteDraft(services, draftId, post);
      playSuccessHaptic();
      showToast(t(`composer.${getDraftKind(draft)}.sent`));
    },
  });

  return {
    publish(draft, onError) {
      if (!isDraftPublishing(queryClient, draftId)) mutateAsync(draft).catch(onError);
    },
    isPublishing: attempt?.status === 'pending',
    isPublished: attempt?.status === 'success',
    error: attempt?.error,
  };
}
