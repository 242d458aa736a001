import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { fetchIsInterested } from '@/database/postInterests';
import { useRefreshPost } from '@/hooks/posts/postQueries';
import { invalidateInterestedPosts } from '@/hooks/posts/useInterestedPosts';
import { playSelectionHaptic } from '@/utils/haptics';

/** Each tap shows at once. The requests run in turn, so the server ends on the last tap. */
export function useInterestToggle(postId: string): {
  isInterested: boolean;
  toggleInterest: () => void;
} {
  const { api, firestore } = useServices();
  const queryClient = useQueryClient();
  const refreshPost = useRefreshPost();
  const profileId = useActiveProfile().id;
  const queryKey = ['isInterested', profileId, postId];
  const { data } = useQuery({
    queryKey,
    queryFn: () => fetchIsInterested(firestore, postId, profileId),
  });

  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join('/') },
    mutationFn: (isInterested: boolean) => api.setInterest({ profileId, postId, isInterested }),
    onSettled(_result, error, isInterested) {
      const hasLaterRequest = queryClient.isMutating({ mutationKey: queryKey }) > 1;
      if (hasLaterRequest) return;
      invalidateInterestedPosts(queryClient);
      refreshPost(postId);
      if (!error) return;
      queryClient.setQueryData(queryKey, !isInterested);
      // The request may have been saved although its response was lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  });

  function toggleInterest(): void {
    // The cache already has the previous tap, which `data` lacks until the next render.
    const isInterested = !queryClient.getQueryData<boolean>(queryKey);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, isInterested);
    playSelectionHaptic();
    mutate(isInterested);
  }

  return { isInterested: data ?? false, toggleInterest };
}
