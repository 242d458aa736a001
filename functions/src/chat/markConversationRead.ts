import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { buildUnreadFields } from '@domain/chat';
import { getPairId } from '@domain/ids';
import { getNotificationId } from '@domain/notification';
import { collections, getMessageCollection } from '../core/collections';
import type { AccountContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';

const PAGE_SIZE = 200;

/** Returns whether unread messages remain. */
async function markPageRead(
  transaction: Transaction,
  { profileId, otherProfileId }: ParsedInput<'markConversationRead'>,
  now: Timestamp,
): Promise<boolean> {
  const conversationId = getPairId(profileId, otherProfileId);
  const conversationReference = collections.conversations.doc(conversationId);
  const notificationReference = collections.notifications.doc(
    getNotificationId({ recipientProfileId: profileId, kind: 'message', targetId: conversationId }),
  );
  const [conversation, notification] = await Promise.all([
    readDocument(transaction, conversationReference),
    readDocument(transaction, notificationReference),
  ]);
  const unreadCount = conversation?.unreadCounts[profileId] ?? 0;
  if (!conversation || unreadCount === 0) return false;

  const messages = getMessageCollection(conversationId);
  const unreadQuery = messages
    .where('senderProfileId', '==', otherProfileId)
    .where('readAt', '==', null);
  // Outside the transaction, where its range lock could deadlock with sendMessage. The result
  // still holds at the commit, because every change to it also writes the conversation.
  const page = await unreadQuery.select().limit(PAGE_SIZE).get();

  const remainingCount = page.size < PAGE_SIZE ? 0 : unreadCount - PAGE_SIZE;
  for (const { ref } of page.docs) transaction.update(ref, { readAt: now });
  transaction.update(
    conversationReference,
    buildUnreadFields({ ...conversation.unreadCounts, [profileId]: remainingCount }),
  );
  if (notification) transaction.update(notificationReference, { read: true });
  return remainingCount > 0;
}

/** Needs no reachable sender, so the badge can reach 0 after a block or a deletion. */
export async function markConversationRead(
  input: ParsedInput<'markConversationRead'>,
  { now }: AccountContext,
): Promise<void> {
  let hasMore = true;
  while (hasMore)
    hasMore = await runTransaction((transaction) => markPageRead(transaction, input, now));
}
