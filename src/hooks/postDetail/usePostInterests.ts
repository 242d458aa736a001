import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Interest, Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useServices } from '@/contexts/ServicesContext';
import { fetchPostInterests, POST_INTEREST_PAGE_SIZE } from '@/database/postInterests';
import { useInfiniteListState } from '@/hooks/queries/useInfiniteListState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';

/** For the post's author. The list and the count leave out blocked profiles. */
export function usePostInterests(post: Post): { list: ListState<Interest>; interestCount: number } {
  const { firestore } = useServices();
  const isProfileVisible = useIsProfileVisible();
  const query = useInfiniteQuery({
    // The post is live, so its count in the key reloads the list when it changes.
    queryKey: ['postInterests', post.id, post.interestCount],
    queryFn: ({ pageParam }) => fetchPostInterests(firestore, post, pageParam),
    initialPageParam: null as Interest | null,
    getNextPageParam: (page) => page[POST_INTEREST_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const interests = query.data?.pages.flat() ?? [];
  const visibleInterests = interests.filter(({ profileId }) => isProfileVisible(profileId));
  const blockedCount = interests.length - visibleInterests.length;
  const list = useInfiniteListState(query, visibleInterests);
  return { list, interestCount: post.interestCount - blockedCount };
}
