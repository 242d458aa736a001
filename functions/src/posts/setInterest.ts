import type { Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { getNotificationId } from '@domain/notification';
import { getInterestId } from '@domain/post';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { deferError, readDocument, runTransaction, type PendingWrite } from '../core/transaction';
import {
  notifyRecipient,
  sendPushes,
  type Delivery,
  type NotificationEvent,
} from '../notifications/notify';
import { loadReachablePost, requireActivePost, type PostRequest } from './loadPost';

async function prepareInterest(
  transaction: Transaction,
  { profileId, postId }: PostRequest,
  { account, now }: AccountContext,
): Promise<PendingWrite<Delivery[]>> {
  const interestId = getInterestId(postId, profileId);
  const { post, author } = await loadReachablePost(transaction, { profileId, postId });
  if (author.accountId === account.id) {
    throw new AppError('CANNOT_SHOW_INTEREST', `Post ${postId} belongs to the caller's account`);
  }
  requireActivePost(post, now);
  // Keyed by the interest, so each profile has its own, and it outlives a withdrawn interest.
  const notificationId = getNotificationId({
    recipientProfileId: author.profileId,
    kind: 'interest',
    targetId: interestId,
  });
  const previousNotification = await readDocument(
    transaction,
    collections.notifications.doc(notificationId),
  );

  return () => {
    transaction.create(collections.interests.doc(interestId), {
      id: interestId,
      postId,
      profileId,
      postProfileId: post.profileId,
      createdAt: now,
    });
    transaction.update(collections.posts.doc(postId), { interestCount: post.interestCount + 1 });
    if (previousNotification) return [];
    const event: NotificationEvent = {
      id: notificationId,
      kind: 'interest',
      actorProfileId: profileId,
      targetType: 'post',
      targetId: postId,
      postId,
    };
    return notifyRecipient(transaction, author, event, now);
  };
}

async function addInterest(
  transaction: Transaction,
  request: PostRequest,
  context: AccountContext,
): Promise<Delivery[]> {
  const interestId = getInterestId(request.postId, request.profileId);
  const [existingInterest, writeInterest] = await Promise.all([
    readDocument(transaction, collections.interests.doc(interestId)),
    deferError(prepareInterest(transaction, request, context)),
  ]);
  return existingInterest ? [] : writeInterest();
}

/** Withdrawing contacts nobody, so it works in every state of the post and despite a block. */
export async function removeInterest(
  transaction: Transaction,
  { profileId, postId }: PostRequest,
): Promise<void> {
  const interestReference = collections.interests.doc(getInterestId(postId, profileId));
  const [interest, post] = await Promise.all([
    readDocument(transaction, interestReference),
    readDocument(transaction, collections.posts.doc(postId)),
  ]);
  if (!interest) return;

  transaction.delete(interestReference);
  if (post && post.status !== 'deleted') {
    transaction.update(collections.posts.doc(postId), { interestCount: post.interestCount - 1 });
  }
}

export async function setInterest(
  input: ParsedInput<'setInterest'>,
  context: AccountContext,
): Promise<void> {
  if (!input.isInterested)
    return runTransaction((transaction) => removeInterest(transaction, input));

  const deliveries = await runTransaction((transaction) =>
    addInterest(transaction, input, context),
  );
  await sendPushes(deliveries, context);
}
