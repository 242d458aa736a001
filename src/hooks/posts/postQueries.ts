import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { Post } from '@domain/post';
import { useServices } from '@/contexts/ServicesContext';
import { fetchPost } from '@/database/posts';
import type { LoadState } from '@/hooks/queries/loadState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import type { Services } from '@/services/services';
import { cachePost, getPostQueryKey } from './postCache';

export function getPostQueryOptions(
  firestore: Services['firestore'],
  postId: string,
): UseQueryOptions<Post | null> {
  return queryOptions({
    queryKey: getPostQueryKey(postId),
    queryFn: () => fetchPost(firestore, postId),
  });
}

/**
 * For a write that changes a post's counters. It can end after the user has left the post's screen,
 * whose listener would otherwise carry the counters to the lists.
 */
export function useRefreshPost(): (postId: string) => void {
  const { firestore } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (postId: string) => fetchPost(firestore, postId),
    onSuccess(post) {
      if (post) cachePost(queryClient, post);
    },
    // No toast: the write itself has succeeded.
    meta: { isErrorShownInline: true },
  });
  return mutate;
}

/** `data` is null for a post that is deleted, hidden from this user, or by a blocked profile. */
export function usePost(postId: string): LoadState<Post | null> {
  const { firestore } = useServices();
  const isProfileVisible = useIsProfileVisible();
  const { data, isLoading, error, refetch } = useQuery(getPostQueryOptions(firestore, postId));
  const isBlocked = !!data && !isProfileVisible(data.profileId);
  return { data: isBlocked ? null : data, isLoading, error, retry: refetch };
}
