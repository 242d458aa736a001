import {
  infiniteQueryOptions,
  noop,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Post } from '@domain/post';
import { summarizeProfile, type Profile } from '@domain/profile';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import type { ListState } from '@/components/ui/listState';
import { useAccountData } from '@/contexts/SessionContext';
import { useDeletedProfileIds } from '@/hooks/profiles/profileQueries';
import { useInfiniteListState } from '@/hooks/queries/useInfiniteListState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { POST_LISTS_KEY } from './postCache';

/** A background refetch reads every loaded page again, so a longer list gets one less often. */
const STALE_TIME_PER_PAGE_MS = 5 * MINUTE_MS;

type PostPage<Cursor> = { items: Post[]; nextCursor: Cursor | null; isBudgetExhausted?: boolean };

type Options<Cursor> = {
  /** Must include every value that `fetchPage` depends on. */
  listKey: readonly unknown[];
  fetchPage: (cursor: Cursor | null) => Promise<PostPage<Cursor>>;
  /** Applied when rendering, so that it also holds for cached pages. */
  isListed: (post: Post, now: EpochMs) => boolean;
  isEnabled?: boolean;
  /** Listed until the first page has loaded, and also after it has failed. */
  fallbackPosts?: readonly Post[];
};

export type PostListState = ListState<Post> & {
  /** As fetched. Undefined until it has loaded. */
  firstPagePosts: Post[] | undefined;
  /** The last page is short because its read budget ran out. */
  isBudgetExhausted: boolean;
  /** The latest read of the first page failed, and no other is under way. */
  hasReloadFailed: boolean;
};

/** A job copies an edited profile into its posts, and a list can be read before the job has run. */
function applyOwnAuthor(post: Post, ownProfiles: Profile[]): Post {
  const author = ownProfiles.find(({ id }) => id === post.profileId);
  return author ? { ...post, author: summarizeProfile(author) } : post;
}

/** A paged list of posts without those of blocked profiles. It reads only on a focused screen. */
export function usePostList<Cursor>({
  listKey,
  fetchPage,
  isListed,
  isEnabled = true,
  fallbackPosts = [],
}: Options<Cursor>): PostListState {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isProfileVisible = useIsProfileVisible();
  const ownProfiles = useAccountData().profiles;
  const deletedProfileIds = useDeletedProfileIds();
  const now = useCurrentTime();

  const options = infiniteQueryOptions({
    queryKey: [...POST_LISTS_KEY, ...listKey],
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const query = useInfiniteQuery({
    ...options,
    enabled: isEnabled && isFocused,
    staleTime: ({ state }) => STALE_TIME_PER_PAGE_MS * (state.data?.pages.length ?? 1),
  });

  async function reloadFirstPage(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    // `query.error` reports a failure.
    await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(noop);
  }

  const pages = query.data?.pages;
  const posts = pages?.flatMap((page) => page.items) ?? fallbackPosts;
  const listedPosts = posts
    .filter((post) => post.status !== 'deleted' && !deletedProfileIds.includes(post.profileId))
    .filter((post) => isProfileVisible(post.profileId) && isListed(post, now))
    .map((post) => applyOwnAuthor(post, ownProfiles));
  const list = useInfiniteListState(query, listedPosts, reloadFirstPage);
  return {
    ...list,
    // Below `fallbackPosts`, the spinner indicates that more may follow.
    isLoadingNextPage: list.isLoadingNextPage || (query.isLoading && listedPosts.length > 0),
    firstPagePosts: pages?.[0]?.items,
    isBudgetExhausted: pages?.at(-1)?.isBudgetExhausted ?? false,
    hasReloadFailed: query.isError && !query.isFetchNextPageError && !query.isFetching,
  };
}
