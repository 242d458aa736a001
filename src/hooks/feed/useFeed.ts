import { useEffect, useEffectEvent } from 'react';
import {
  getFilterCategory,
  matchesFeedFilter,
  type FeedFilter,
  type FeedSegment,
} from '@domain/feed/feedFilter';
import { sortFeedItems } from '@domain/feed/feedOrder';
import type { FeedCursor } from '@domain/feed/feedPage';
import { getFeedOrder, isPostCurrent, isPostInScope, type FeedScope } from '@domain/feed/postFeed';
import type { Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { fetchFeedPage } from '@/database/postLists';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useNetwork } from '@/hooks/network/networkQueries';
import { usePostList } from '@/hooks/posts/usePostList';
import { useSavedFeed } from './useSavedFeed';

export type FeedState = ListState<Post> & {
  /** There is a next page, but it loads on request and not on scroll. */
  isPagingPaused: boolean;
  /** Posts are shown, but loading newer ones has failed while online. */
  isOutdated: boolean;
};

export function useFeed(segment: FeedSegment, filter: FeedFilter, isEnabled = true): FeedState {
  const { firestore } = useServices();
  const profile = useActiveProfile();
  const isOnline = useIsOnline();
  const { center, radiusKm } = useSearchArea();
  const network = useNetwork();
  const [savedPosts, savePosts] = useSavedFeed(segment);

  const hasScope = segment === 'nearby' || network.data !== undefined;
  const scope: FeedScope =
    segment === 'nearby'
      ? { kind: 'area', center, radiusKm }
      : { kind: 'authors', profileIds: [...(network.data?.connectedIds ?? [])].sort() };
  const category = getFilterCategory(filter, profile.type);
  const matchedValues = filter === 'for_me' ? [profile.instruments, profile.genres] : null;
  const matchesFilter = (post: Post): boolean => matchesFeedFilter(post, filter, profile);

  const list = usePostList<FeedCursor<Post>>({
    listKey: ['feed', profile.id, scope, category, matchedValues],
    fetchPage: (cursor) => fetchFeedPage(firestore, { scope, category }, cursor, matchesFilter),
    isListed: (post, now) => isPostCurrent(post, now) && matchesFilter(post),
    isEnabled: isEnabled && hasScope,
    // Offline, no other posts can load, so the saved posts are listed whatever their scope.
    fallbackPosts: sortFeedItems(
      getFeedOrder(category),
      savedPosts.filter((post) => !isOnline || isPostInScope(post, scope)),
    ),
  });

  const unfilteredFirstPage = filter === 'all' ? list.firstPagePosts : undefined;
  const saveFirstPage = useEffectEvent(savePosts);
  useEffect(() => {
    if (unfilteredFirstPage) saveFirstPage(unfilteredFirstPage);
  }, [unfilteredFirstPage]);

  // An empty list has no end to scroll to.
  const isPagingPaused = !!list.hasNextPage && (list.isBudgetExhausted || list.items.length === 0);
  const hasScopeFailed = !hasScope && !!network.error;
  return {
    ...list,
    ...(!hasScope && { onRefresh: network.retry, onRetry: network.retry }),
    ...(hasScopeFailed && { isLoading: false, isError: true }),
    hasNextPage: list.hasNextPage && !isPagingPaused,
    isPagingPaused,
    isOutdated: isOnline && list.hasReloadFailed && list.items.length > 0,
  };
}
