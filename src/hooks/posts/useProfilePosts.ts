import type { FeedCursor } from '@domain/feed/feedPage';
import { isPostCurrent, type PostFeed } from '@domain/feed/postFeed';
import type { Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { fetchFeedPage, fetchInactivePostPage } from '@/database/postLists';
import { usePostList } from './usePostList';

/** 'inactive' lists expired, filled and hidden posts and past events, for an own profile only. */
export function useProfilePosts(
  profileId: string,
  group: 'active' | 'inactive' = 'active',
  isEnabled = true,
): ListState<Post> {
  const { firestore } = useServices();
  const feed: PostFeed = { scope: { kind: 'authors', profileIds: [profileId] }, category: null };
  const isActiveGroup = group === 'active';
  return usePostList<FeedCursor<Post>>({
    listKey: ['profile', profileId, group],
    fetchPage: (cursor) =>
      isActiveGroup
        ? fetchFeedPage(firestore, feed, cursor)
        : fetchInactivePostPage(firestore, profileId, cursor),
    isListed: (post, now) => isPostCurrent(post, now) === isActiveGroup,
    isEnabled,
  });
}
