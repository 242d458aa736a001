import type { Transaction } from 'firebase-admin/firestore';
import type { PostComment } from '@domain/comment';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { readDocument } from '../core/transaction';

export async function loadComment(
  transaction: Transaction,
  commentId: string,
): Promise<Stored<PostComment>> {
  const comment = await readDocument(transaction, collections.comments.doc(commentId));
  if (!comment) throw new AppError('COMMENT_NOT_FOUND', `Comment ${commentId} does not exist`);
  return comment;
}
