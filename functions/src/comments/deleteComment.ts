import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import { readDocument, runTransaction } from '../core/transaction';
import { prepareCommentRemoval } from './commentRemoval';

export function deleteComment({
  profileId,
  commentId,
}: ParsedInput<'deleteComment'>): Promise<void> {
  return runTransaction(async (transaction) => {
    const comment = await readDocument(transaction, collections.comments.doc(commentId));
    if (!comment) throw new AppError('COMMENT_NOT_FOUND', `Comment ${commentId} does not exist`);
    // A retry after a lost response, or a moderator removed the comment first.
    if (comment.status !== 'visible') return;
    if (comment.profileId !== profileId) {
      throw new AppError(
        'PERMISSION_DENIED',
        `Profile ${profileId} does not own comment ${commentId}`,
      );
    }

    const removeComment = await prepareCommentRemoval(transaction, comment, 'deleted');
    removeComment();
  });
}
