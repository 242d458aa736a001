import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Report, ReportDecision } from '@domain/moderation';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { generateDocumentId } from '@/database/firestoreReads';
import { playSuccessHaptic } from '@/utils/haptics';
import { MODERATION_KEY } from './moderationQueries';

/**
 * A decision can change any cached post, comment or profile. A failure refreshes too, since the
 * reply may have been lost or another moderator may have decided first.
 */
function refreshAfterDecision(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ refetchType: 'none' });
  return queryClient.refetchQueries({ queryKey: MODERATION_KEY, type: 'active' });
}

/** The mutation's result is the id of the recorded action, which Undo needs. */
export function useResolveReport({
  id: reportId,
}: Report): UseMutationResult<string, Error, ReportDecision> {
  const { api, firestore } = useServices();
  const queryClient = useQueryClient();
  const profileId = useActiveProfile().id;
  return useMutation({
    async mutationFn(decision) {
      const actionId = generateDocumentId(firestore);
      await api.resolveReport({ profileId, actionId, reportId, decision });
      return actionId;
    },
    onSuccess: playSuccessHaptic,
    onSettled: () => refreshAfterDecision(queryClient),
  });
}

/** The mutation's variable is the id of the action to undo. */
export function useUndoDecision(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const profileId = useActiveProfile().id;
  return useMutation({
    mutationFn: (actionId) => api.undoModerationAction({ profileId, actionId }),
    onSuccess: () => showToast(t('safety.moderation.undone')),
    onSettled: () => refreshAfterDecision(queryClient),
  });
}
