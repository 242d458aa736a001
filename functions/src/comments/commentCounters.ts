import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { PostComment } from '@domain/comment';
import { collections } from '../core/collections';

/** `commentCount` and `replyCount` count visible comments only. */
export function adjustCommentCounters(
  transaction: Transaction,
  { postId, parentId }: Pick<PostComment, 'postId' | 'parentId'>,
  delta: 1 | -1,
): void {
  const increment = FieldValue.increment(delta);
  transaction.update(collections.posts.doc(postId), { commentCount: increment });
  if (parentId !== null) {
    transaction.update(collections.comments.doc(parentId), { replyCount: increment });
  }
}
