import { z } from 'zod';
import type { PostComment } from './comment';

/** `threadId` is the id of the thread's first comment. */
export const replyTargetSchema = z.object({
  commentId: z.string(),
  threadId: z.string(),
  authorName: z.string(),
});

/** A comment that the server has not confirmed. Retry reuses `id`, so it cannot be saved twice. */
export const unsentCommentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  text: z.string(),
  replyTarget: replyTargetSchema.nullable(),
});

export type UnsentComment = z.infer<typeof unsentCommentSchema>;
export type VisibleComment = PostComment & { profileId: string };

export type CommentListRow =
  | { type: 'comment'; id: string; comment: VisibleComment }
  | { type: 'removed'; id: string; status: PostComment['status'] }
  | { type: 'unsent'; id: string; comment: UnsentComment }
  | { type: 'nextPage'; id: string };

type Thread = { parent: PostComment; replies: PostComment[] };

type RowSources = {
  /** Every known comment, as `mergeComments` returns them. */
  comments: readonly PostComment[];
  unsentComments: readonly UnsentComment[];
  /** The sort key at which the loaded pages end. Null when every page is loaded. */
  nextCursor: string | null;
  /** Whether a comment's thread shows even beyond the loaded pages. */
  isPinned: (comment: PostComment) => boolean;
  isProfileVisible: (profileId: string) => boolean;
};

export function getThreadId({ id, parentId }: PostComment): string {
  return parentId ?? id;
}

/** Returns the comments in display order. Of two with the same id, it keeps the later one. */
export function mergeComments(comments: readonly PostComment[]): PostComment[] {
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  return [...commentsById.values()].sort((first, second) =>
    first.sortKey < second.sortKey ? -1 : 1,
  );
}

/** Leaves out a reply whose thread's first comment is not among `comments`. */
function groupThreads(comments: readonly PostComment[]): Thread[] {
  const threadsById = new Map<string, Thread>();
  for (const comment of comments) {
    if (comment.parentId === null) threadsById.set(comment.id, { parent: comment, replies: [] });
    else threadsById.get(comment.parentId)?.replies.push(comment);
  }
  return [...threadsById.values()];
}

function buildUnsentRow(comment: UnsentComment): CommentListRow {
  return { type: 'unsent', id: comment.id, comment };
}

/** Null for a removed comment and for one by a blocked profile. */
function buildCommentRow(comment: PostComment, sources: RowSources): CommentListRow | null {
  const { id, profileId } = comment;
  if (profileId === null || !sources.isProfileVisible(profileId)) return null;
  return { type: 'comment', id, comment: comment as VisibleComment };
}

function buildThreadRows({ parent, replies }: Thread, sources: RowSources): CommentListRow[] {
  const replyRows = [
    ...replies.flatMap((reply) => buildCommentRow(reply, sources) ?? []),
    ...sources.unsentComments
      .filter(({ replyTarget }) => replyTarget?.threadId === parent.id)
      .map(buildUnsentRow),
  ];
  const parentRow = buildCommentRow(parent, sources);
  if (!parentRow && replyRows.length === 0) return [];
  return [parentRow ?? { type: 'removed', id: parent.id, status: parent.status }, ...replyRows];
}

/** The loaded threads, the row that loads more, the pinned threads, then the other unsent comments. */
export function buildCommentRows(sources: RowSources): CommentListRow[] {
  const { comments, unsentComments, nextCursor, isPinned } = sources;
  const threads = groupThreads(comments);
  const loadedThreads = threads.filter(
    ({ parent }) => nextCursor === null || parent.sortKey <= nextCursor,
  );
  const pinnedThreads = threads
    .slice(loadedThreads.length)
    .filter(({ parent, replies }) => isPinned(parent) || replies.some(isPinned));

  const rows = loadedThreads.flatMap((thread) => buildThreadRows(thread, sources));
  if (nextCursor !== null) rows.push({ type: 'nextPage', id: 'nextPage' });
  rows.push(...pinnedThreads.flatMap((thread) => buildThreadRows(thread, sources)));

  const rowIds = new Set(rows.map(({ id }) => id));
  return [...rows, ...unsentComments.filter(({ id }) => !rowIds.has(id)).map(buildUnsentRow)];
}
