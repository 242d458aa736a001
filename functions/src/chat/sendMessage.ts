import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import {
  buildMessagePreview,
  buildUnreadFields,
  type Conversation,
  type Message,
} from '@domain/chat';
import { AppError } from '@domain/errors';
import { getPairId, sortProfileIds } from '@domain/ids';
import { collections, getMessageCollection } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { convertFromStored, type Stored } from '../core/stored';
import { deferError, readDocument, runTransaction, type PendingWrite } from '../core/transaction';
import { notifyRecipient, sendPushes, type Delivery } from '../notifications/notify';
import { loadActingProfile } from '../profiles/loadProfile';
import { loadReachableRecipient } from '../safety/reachability';

type SendInput = ParsedInput<'sendMessage'>;
type SendResult = { message: Stored<Message>; deliveries: Delivery[] };

/** Null unless one of the two participants published the post. */
async function resolveOriginPostId(
  transaction: Transaction,
  { profileId, otherProfileId, originPostId }: SendInput,
): Promise<string | null> {
  if (originPostId === null) return null;
  const post = await readDocument(transaction, collections.posts.doc(originPostId));
  return post && [profileId, otherProfileId].includes(post.profileId) ? originPostId : null;
}

/** Requests can commit in another order than they arrived, and instances' clocks differ. */
function getNextMessageTime(previous: Stored<Conversation> | undefined, now: Timestamp): Timestamp {
  const lastMessageMs = previous?.lastMessageAt.toMillis() ?? 0;
  return Timestamp.fromMillis(Math.max(now.toMillis(), lastMessageMs + 1));
}

async function prepareMessage(
  transaction: Transaction,
  input: SendInput,
  context: AccountContext,
): Promise<PendingWrite<SendResult>> {
  const { profileId, otherProfileId, messageId, text } = input;
  const conversationId = getPairId(profileId, otherProfileId);
  const conversationReference = collections.conversations.doc(conversationId);
  const [previous, recipient, originPostId, consumeQuota] = await Promise.all([
    readDocument(transaction, conversationReference),
    loadReachableRecipient(transaction, profileId, otherProfileId),
    resolveOriginPostId(transaction, input),
    prepareProfileQuotaUse(transaction, 'message', profileId, context),
    loadActingProfile(transaction, profileId),
  ]);
  if (!recipient || recipient.accountId === context.account.id) {
    throw new AppError('CANNOT_MESSAGE', `${profileId} cannot message ${otherProfileId}`);
  }

  const message: Stored<Message> = {
    id: messageId,
    conversationId,
    senderProfileId: profileId,
    text,
    hidden: false,
    createdAt: getNextMessageTime(previous, context.now),
    readAt: null,
  };
  return () => {
    consumeQuota();
    transaction.create(getMessageCollection(conversationId).doc(messageId), message);
    transaction.set(conversationReference, {
      id: conversationId,
      profileIds: sortProfileIds(profileId, otherProfileId),
      originPostId: originPostId ?? previous?.originPostId ?? null,
      lastMessageId: messageId,
      lastMessageAt: message.createdAt,
      lastMessageText: buildMessagePreview(text),
      lastSenderProfileId: profileId,
      ...buildUnreadFields({
        [profileId]: previous?.unreadCounts[profileId] ?? 0,
        [otherProfileId]: (previous?.unreadCounts[otherProfileId] ?? 0) + 1,
      }),
    });
    const deliveries = notifyRecipient(
      transaction,
      recipient,
      {
        kind: 'message',
        actorProfileId: profileId,
        targetType: 'conversation',
        targetId: conversationId,
      },
      message.createdAt,
    );
    return { message, deliveries };
  };
}

/** Idempotent: a repeated `messageId` returns the stored message and uses no quota. */
export async function sendMessage(input: SendInput, context: AccountContext): Promise<Message> {
  const { profileId, otherProfileId, messageId } = input;
  const reference = getMessageCollection(getPairId(profileId, otherProfileId)).doc(messageId);

  const { message, deliveries } = await runTransaction<SendResult>(async (transaction) => {
    const [storedMessage, writeMessage] = await Promise.all([
      readDocument(transaction, reference),
      deferError(prepareMessage(transaction, input, context)),
    ]);
    if (!storedMessage) return writeMessage();
    if (storedMessage.senderProfileId !== profileId) {
      throw new AppError('PERMISSION_DENIED', `messageId ${messageId} belongs to another sender`);
    }
    return { message: storedMessage, deliveries: [] };
  });
  await sendPushes(deliveries, context);
  return convertFromStored<Message>(message);
}
