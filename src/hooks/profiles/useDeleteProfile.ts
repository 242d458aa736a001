import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ProfileSummary } from '@domain/profile';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { invalidatePostLists } from '@/hooks/posts/postCache';
import { useConfirmation } from '@/hooks/useConfirmation';
import { cacheProfileRemoval } from './profileQueries';

type ProfileDeletion = { isDeleting: boolean; confirmDeletion: (profile: ProfileSummary) => void };

/** Afterwards the session selects another profile, or returns to Create Profile. */
export function useDeleteProfile(): ProfileDeletion {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const confirmAction = useConfirmation();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ id }: ProfileSummary) => api.deleteProfile({ profileId: id }),
    onSuccess(_result, { id, name }) {
      cacheProfileRemoval(queryClient, id);
      invalidatePostLists(queryClient);
      showToast(t('profiles.deletion.done', { name }));
    },
  });

  return {
    isDeleting: isPending,
    confirmDeletion: (profile) =>
      confirmAction({
        title: t('profiles.deletion.title', { name: profile.name }),
        message: t('profiles.deletion.message'),
        actionLabel: t('common.delete'),
        onConfirm: () => mutate(profile),
      }),
  };
}
