import type { SortKey } from '@domain/feed/feedOrder';
import type { Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { fetchInterestedPostPage } from '@/database/postLists';
import { usePostList } from './usePostList';

/** The posts that the active profile is interested in, including filled and expired ones. */
export function useInterestedPosts(isEnabled = true): ListState<Post> {
  const { firestore } = useServices();
  const profileId = useActiveProfile().id;
  return usePostList<SortKey>({
    listKey: ['interested', profileId],
    fetchPage: (cursor) => fetchInterestedPostPage(firestore, profileId, cursor),
    isListed: (post) => post.status !== 'hidden',
    isEnabled,
  });
}
