import {
  collection,
  doc,
  endBefore,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { PostComment } from '@domain/comment';
import { isDocumentId } from '@domain/ids';
import type { EpochMs } from '@domain/time';
import {
  fetchDocumentIfReadable,
  fetchDocuments,
  subscribeToDocuments,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';

export const COMMENT_PAGE_SIZE = 20;
const MAX_LIVE_COMMENTS = 100;
const MAX_REPLIES_AFTER_LINKED_COMMENT = 10;

function queryComments(
  firestore: Firestore,
  postId: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(collection(firestore, 'comments'), where('postId', '==', postId), ...constraints);
}

export function fetchCommentPage(
  firestore: Firestore,
  postId: string,
  afterSortKey: string,
): Promise<PostComment[]> {
  return fetchDocuments(
    queryComments(
      firestore,
      postId,
      orderBy('sortKey'),
      startAfter(afterSortKey),
      limit(COMMENT_PAGE_SIZE),
    ),
  );
}

/** The comment, the first of its thread and the replies after it. Empty when the post lacks it. */
export async function fetchCommentWithContext(
  firestore: Firestore,
  postId: string,
  commentId: string,
): Promise<PostComment[]> {
  if (!isDocumentId(commentId)) return [];
  const comment = await fetchDocumentIfReadable<PostComment>(doc(firestore, 'comments', commentId));
  if (comment?.postId !== postId) return [];

  const parent =
    comment.parentId === null
      ? null
      : await fetchDocumentIfReadable<PostComment>(doc(firestore, 'comments', comment.parentId));
  const laterReplies = await fetchDocuments<PostComment>(
    queryComments(
      firestore,
      postId,
      orderBy('sortKey'),
      startAfter(comment.sortKey),
      // A reply's key continues its parent's with '_', which sorts before '~'.
      endBefore(`${(parent ?? comment).sortKey}~`),
      limit(MAX_REPLIES_AFTER_LINKED_COMMENT),
    ),
  );
  return [parent, comment, ...laterReplies].filter((item) => item !== null);
}

export function subscribeToNewComments(
  firestore: Firestore,
  postId: string,
  createdAfter: EpochMs,
  observer: DataObserver<PostComment[]>,
): Unsubscribe {
  const newComments = queryComments(
    firestore,
    postId,
    where('createdAt', '>', Timestamp.fromMillis(createdAfter)),
    orderBy('createdAt', 'desc'),
    limit(MAX_LIVE_COMMENTS),
  );
  return subscribeToDocuments(newComments, observer);
}

export function subscribeToRemovedComments(
  firestore: Firestore,
  postId: string,
  observer: DataObserver<PostComment[]>,
): Unsubscribe {
  const removedComments = queryComments(
    firestore,
    postId,
    where('status', 'in', ['hidden', 'deleted']),
    orderBy('sortKey'),
    limit(MAX_LIVE_COMMENTS),
  );
  return subscribeToDocuments(removedComments, observer);
}
