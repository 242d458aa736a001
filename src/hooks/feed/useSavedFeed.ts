import { skipToken, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { FeedSegment } from '@domain/feed/feedFilter';
import type { Post } from '@domain/post';
import { useActiveProfile } from '@/contexts/SessionContext';
import { POST_LISTS_KEY } from '@/hooks/posts/postCache';
import { PERSISTED_QUERY_OPTIONS } from '@/hooks/queries/queryPersistence';

/** The shape of every post list, so that `cachePost` keeps this one current too. */
type SavedFeed = InfiniteData<{ items: Post[] }>;

/**
 * The one page of `segment` that is stored on the device. Its key has no centre, radius or filter,
 * so the next start finds it wherever the user is, and browsing does not grow the store.
 */
export function useSavedFeed(segment: FeedSegment): [Post[], (posts: Post[]) => void] {
  const queryClient = useQueryClient();
  const queryKey = [...POST_LISTS_KEY, 'savedFeed', useActiveProfile().id, segment];
  const { data } = useQuery<SavedFeed>({
    queryKey,
    queryFn: skipToken,
    ...PERSISTED_QUERY_OPTIONS,
  });

  function savePosts(items: Post[]): void {
    queryClient.setQueryData<SavedFeed>(queryKey, { pages: [{ items }], pageParams: [null] });
  }

  return [data?.pages[0]?.items ?? [], savePosts];
}
