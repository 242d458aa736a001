import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PostComment } from '@domain/comment';
import { mergeComments } from '@domain/commentRows';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import { useServices } from '@/contexts/ServicesContext';
import {
  COMMENT_PAGE_SIZE,
  fetchCommentPage,
  fetchCommentWithContext,
  subscribeToNewComments,
  subscribeToRemovedComments,
} from '@/database/comments';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import type { Services } from '@/services/services';

/** The listener overlaps the first page by this much, since the device's clock can be ahead. */
const CLOCK_SKEW_MARGIN_MS = MINUTE_MS;

type CommentPage = { items: PostComment[]; nextCursor: string | null; requestedAt: EpochMs };

type LoadedComments = {
  comments: PostComment[];
  nextCursor: string | null;
  pagesQuery: UseInfiniteQueryResult<unknown>;
  isLinkedCommentLoaded: boolean;
};

async function loadCommentPage(
  firestore: Services['firestore'],
  postId: string,
  cursor: string,
): Promise<CommentPage> {
  const requestedAt = Date.now();
  const items = await fetchCommentPage(firestore, postId, cursor);
  return { items, nextCursor: items[COMMENT_PAGE_SIZE - 1]?.sortKey ?? null, requestedAt };
}

function getSavedCommentsKey(postId: string): readonly unknown[] {
  return ['comments', postId, 'saved'];
}

/** Shows a comment that this device has just saved, without waiting for the listener. */
export function cacheSavedComment(queryClient: QueryClient, comment: PostComment): void {
  queryClient.setQueryData<PostComment[]>(getSavedCommentsKey(comment.postId), (comments = []) => [
    ...comments,
    comment,
  ]);
}

/**
 * Reads each page once. A comment cannot be edited, so two small listeners keep the pages current:
 * one for comments added since the first page was read, and one for removed comments.
 */
export function useLoadedComments(postId: string, linkedCommentId?: string): LoadedComments {
  const { firestore } = useServices();
  const isFocused = useIsFocused();

  const pagesQuery = useInfiniteQuery({
    queryKey: ['comments', postId, 'pages'],
    queryFn: ({ pageParam }) => loadCommentPage(firestore, postId, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
  });
  const pages = pagesQuery.data?.pages ?? [];
  const liveSince = pages[0] && pages[0].requestedAt - CLOCK_SKEW_MARGIN_MS;

  const linked = useQuery({
    queryKey: ['comments', postId, 'linked', linkedCommentId],
    queryFn: linkedCommentId
      ? () => fetchCommentWithContext(firestore, postId, linkedCommentId)
      : skipToken,
  });
  const saved = useQuery<PostComment[]>({
    queryKey: getSavedCommentsKey(postId),
    queryFn: skipToken,
  });
  const added = useLiveQuery<PostComment[]>({
    queryKey: ['comments', postId, 'added', liveSince],
    subscribe:
      isFocused && liveSince
        ? (observer) => subscribeToNewComments(firestore, postId, liveSince, observer)
        : null,
  });
  const removed = useLiveQuery<PostComment[]>({
    queryKey: ['comments', postId, 'removed'],
    subscribe: isFocused
      ? (observer) => subscribeToRemovedComments(firestore, postId, observer)
      : null,
  });

  return {
    comments: mergeComments([
      ...pages.flatMap(({ items }) => items),
      ...[linked.data, saved.data, added.data, removed.data].flatMap((data) => data ?? []),
    ]),
    nextCursor: pages.at(-1)?.nextCursor ?? null,
    pagesQuery,
    isLinkedCommentLoaded: linked.isSuccess,
  };
}
