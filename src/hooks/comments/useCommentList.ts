import { buildCommentRows, type CommentListRow } from '@domain/commentRows';
import { removeDuplicates } from '@domain/arrays';
import type { Post } from '@domain/post';
import type { ListState } from '@/components/ui/listState';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useInfiniteListState } from '@/hooks/queries/useInfiniteListState';
import { useIsProfileVisible } from '@/hooks/session/useIsProfileVisible';
import { useLoadedComments } from './commentQueries';
import { useUnsentComments } from './unsentComments';

type CommentList = {
  list: ListState<CommentListRow>;
  /** Excludes the loaded comments of blocked profiles. */
  commentCount: number;
  /** The authors of the loaded comments. */
  commenterIds: string[];
  isLinkedCommentMissing: boolean;
};

export function useCommentList(post: Post, linkedCommentId?: string): CommentList {
  const activeProfileId = useActiveProfile().id;
  const isProfileVisible = useIsProfileVisible();
  const { comments, nextCursor, pagesQuery, isLinkedCommentLoaded } = useLoadedComments(
    post.id,
    linkedCommentId,
  );
  const unsentComments = useUnsentComments(post.id, comments);
  const isFirstPageLoaded = pagesQuery.data !== undefined;

  const rows = buildCommentRows({
    comments: isFirstPageLoaded ? comments : [],
    unsentComments,
    nextCursor,
    isPinned: ({ id, profileId }) => id === linkedCommentId || profileId === activeProfileId,
    isProfileVisible,
  });
  const list = useInfiniteListState(pagesQuery, rows);
  const authorIds = comments.flatMap(({ profileId }) => profileId ?? []);
  const visibleAuthorIds = authorIds.filter(isProfileVisible);
  const isFullyLoaded = isFirstPageLoaded && nextCursor === null;
  const unloadedCount = isFullyLoaded ? 0 : post.commentCount - authorIds.length;

  return {
    list: {
      ...list,
      // The list is live, and a refresh would read every loaded page again.
      onRefresh: undefined,
      // Below a pinned thread, reaching the end would load one page after another above it.
      hasNextPage: rows.at(-1)?.type === 'nextPage',
    },
    commentCount: visibleAuthorIds.length + unloadedCount,
    commenterIds: removeDuplicates(visibleAuthorIds),
    isLinkedCommentMissing:
      isFirstPageLoaded && isLinkedCommentLoaded && !rows.some(({ id }) => id === linkedCommentId),
  };
}
