import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import type { PostComment } from '@domain/comment';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { convertFromStored, type Stored } from '../core/stored';
import { deferError, readDocument, runTransaction, type PendingWrite } from '../core/transaction';
import { sendPushes, type Delivery } from '../notifications/notify';
import { loadReachablePost } from '../posts/loadPost';
import { loadReachableRecipient, type Recipient } from '../safety/reachability';
import { rejectBlockedTerms } from '../safety/textFilter';
import { adjustCommentCounters } from './commentCounters';
import { loadMentionedRecipients, notifyCommentRecipients } from './commentRecipients';
import { loadComment } from './loadComment';

type CommentInput = ParsedInput<'addComment'>;

/** `author` wrote the comment that is answered, and `parent` is the first comment of its thread. */
type ReplyTarget = { author: Recipient; parent: Stored<PostComment> };

async function loadReplyTarget(
  transaction: Transaction,
  { profileId, postId, replyToCommentId }: CommentInput,
): Promise<ReplyTarget | null> {
  if (replyToCommentId === null) return null;
  const target = await loadComment(transaction, replyToCommentId);
  const author =
    target.profileId === null
      ? null
      : await loadReachableRecipient(transaction, profileId, target.profileId);
  if (!author || target.postId !== postId) {
    throw new AppError(
      'COMMENT_NOT_FOUND',
      `Comment ${target.id} is not visible to profile ${profileId} on post ${postId}`,
    );
  }
  const parent =
    target.parentId === null ? target : await loadComment(transaction, target.parentId);
  return { author, parent };
}

/** Each segment has a fixed length, so a reply's key sorts between its parent and the next thread. */
function buildSortKey(commentId: string, now: Timestamp, parent?: Stored<PostComment>): string {
  const segment = `${now.toDate().toISOString()}_${commentId}`;
  return parent ? `${parent.sortKey}_${segment}` : segment;
}

async function prepareComment(
  transaction: Transaction,
  input: CommentInput,
  context: AccountContext,
): Promise<PendingWrite<{ comment: Stored<PostComment>; deliveries: Delivery[] }>> {
  const { profileId, postId, commentId, text } = input;
  const [{ author: postAuthor }, replyTarget, mentionedRecipients, consumeQuota] =
    await Promise.all([
      loadReachablePost(transaction, input),
      loadReplyTarget(transaction, input),
      loadMentionedRecipients(transaction, profileId, text),
      prepareProfileQuotaUse(transaction, 'comment', profileId, context),
    ]);

  const comment = {
    id: commentId,
    postId,
    profileId,
    parentId: replyTarget?.parent.id ?? null,
    text,
    mentions: mentionedRecipients.map((recipient) => recipient.profileId),
    mentionHandles: mentionedRecipients.map((recipient) => recipient.handle),
    status: 'visible',
    replyCount: 0,
    sortKey: buildSortKey(commentId, context.now, replyTarget?.parent),
    createdAt: context.now,
  } satisfies Stored<PostComment>;
  return () => {
    consumeQuota();
    transaction.create(collections.comments.doc(commentId), comment);
    adjustCommentCounters(transaction, comment, 1);
    const deliveries = notifyCommentRecipients(transaction, comment, {
      mention: mentionedRecipients,
      reply: replyTarget ? [replyTarget.author] : [],
      comment: [postAuthor],
    });
    return { comment, deliveries };
  };
}

/** A removed comment has no author to compare. Returning it reveals nothing, since it is blank. */
function requireSameRequest(
  comment: Stored<PostComment>,
  { profileId, postId }: CommentInput,
): void {
  const hasOtherAuthor = comment.profileId !== null && comment.profileId !== profileId;
  if (hasOtherAuthor || comment.postId !== postId) {
    throw new AppError('PERMISSION_DENIED', `commentId ${comment.id} is not new`);
  }
}

export async function addComment(
  input: CommentInput,
  context: AccountContext,
): Promise<PostComment> {
  const { comment, deliveries } = await runTransaction(async (transaction) => {
    const [existingComment, writeComment] = await Promise.all([
      readDocument(transaction, collections.comments.doc(input.commentId)),
      deferError(prepareComment(transaction, input, context)),
      rejectBlockedTerms([input.text]),
    ]);
    if (!existingComment) return writeComment();
    // A retry after a lost response.
    requireSameRequest(existingComment, input);
    return { comment: existingComment, deliveries: [] };
  });
  await sendPushes(deliveries, context);
  return convertFromStored<PostComment>(comment);
}
