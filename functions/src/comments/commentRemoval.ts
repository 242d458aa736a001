import type { Transaction } from 'firebase-admin/firestore';
import type { PostComment } from '@domain/comment';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { readDocument, type PendingWrite } from '../core/transaction';
import { adjustCommentCounters } from './commentCounters';

/** A deleted post keeps no counters, and erasePost may already have removed a reply's parent. */
async function readIsPostDeleted(transaction: Transaction, postId: string): Promise<boolean> {
  const post = await readDocument(transaction, collections.posts.doc(postId));
  return !post || post.status === 'deleted';
}

/** Blanks the comment's text and author. `comment` must have been read in `transaction`. */
export async function prepareCommentRemoval(
  transaction: Transaction,
  comment: Stored<PostComment>,
  status: 'hidden' | 'deleted',
): Promise<PendingWrite> {
  const isPostDeleted = await readIsPostDeleted(transaction, comment.postId);
  return () => {
    if (comment.status === 'deleted') return;
    transaction.update(collections.comments.doc(comment.id), {
      status,
      profileId: null,
      text: '',
      mentions: [],
      mentionHandles: [],
    });
    if (comment.status === 'visible' && !isPostDeleted) {
      adjustCommentCounters(transaction, comment, -1);
    }
  };
}

/** Undoes a Hide from the copy made before it. Writes nothing unless the comment is still hidden. */
export async function prepareCommentRestore(
  transaction: Transaction,
  originalComment: Pick<
    PostComment,
    'id' | 'postId' | 'profileId' | 'text' | 'mentions' | 'mentionHandles'
  >,
): Promise<PendingWrite> {
  const { id, postId, profileId, text, mentions, mentionHandles } = originalComment;
  const reference = collections.comments.doc(id);
  const [comment, isPostDeleted] = await Promise.all([
    readDocument(transaction, reference),
    readIsPostDeleted(transaction, postId),
  ]);
  return () => {
    if (comment?.status !== 'hidden' || isPostDeleted) return;
    transaction.update(reference, { status: 'visible', profileId, text, mentions, mentionHandles });
    adjustCommentCounters(transaction, comment, 1);
  };
}
