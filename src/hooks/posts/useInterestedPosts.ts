import type { QueryClient } from '@tanstack/react-query';
import type { SortKey } from '@domain/feed/feedOrder';
import type { Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { fetchInterestedPostPage } from '@/database/postLists';
import { POST_LISTS_KEY } from './postCache';
import { usePostList } from './usePostList';

const LIST_NAME = 'interested';

export function invalidateInterestedPosts(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [...POST_LISTS_KEY, LIST_NAME] });
}

/** The posts that the active profile is interested in, including filled and expired ones. */
export function useInterestedPosts(isEnabled = true): ListState<Post> {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  return usePostList<SortKey>({
    listKey: [LIST_NAME, profileId],
    fetchPage: (cursor) => fetchInterestedPostPage(firestore, profileId, cursor),
    isListed: (post) => post.status !== 'hidden',
    isEnabled,
  });
}
