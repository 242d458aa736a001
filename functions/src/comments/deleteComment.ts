import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { runTransaction } from '../core/transaction';
import { prepareCommentRemoval } from './commentRemoval';
import { loadComment } from './loadComment';

export function deleteComment({
  profileId,
  commentId,
}: ParsedInput<'deleteComment'>): Promise<void> {
  return runTransaction(async (transaction) => {
    const comment = await loadComment(transaction, commentId);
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
