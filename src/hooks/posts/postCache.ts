import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Post } from '@domain/post';

/** The prefix of every list of posts. Each is an infinite query whose pages have `items`. */
export const POST_LISTS_KEY = ['postLists'] as const;

export function getPostQueryKey(postId: string): readonly unknown[] {
  return ['post', postId];
}

/** A null `post` removes the row. */
function replaceListedPost(queryClient: QueryClient, postId: string, post: Post | null): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: POST_LISTS_KEY })) {
    const list = state.data as InfiniteData<{ items: Post[] }> | undefined;
    if (!list?.pages.some(({ items }) => items.some(({ id }) => id === postId))) continue;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => (item.id === postId ? (post ?? []) : item)),
    }));
    // setQueryData clears `isInvalidated`, so a timestamp of 1 ms keeps such a list stale.
    const updatedAt = state.isInvalidated ? 1 : state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt });
  }
}

/** Stores the post, and replaces its copy in each loaded list, without a read. */
export function cachePost(queryClient: QueryClient, post: Post): void {
  queryClient.setQueryData(getPostQueryKey(post.id), post);
  replaceListedPost(queryClient, post.id, post);
}

/** For a change that adds a post to lists or takes it out: publish, edit, renew, fill or delete. */
export function invalidatePostLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: POST_LISTS_KEY });
}

/** For a post that is deleted, or hidden from this user. */
export function cachePostRemoval(queryClient: QueryClient, postId: string): void {
  // Invalidation alone would leave the row in the saved feed, which has no query to run again.
  replaceListedPost(queryClient, postId, null);
  if (queryClient.getQueryData(getPostQueryKey(postId))) invalidatePostLists(queryClient);
  queryClient.setQueryData(getPostQueryKey(postId), null);
}
