import type { Transaction } from 'firebase-admin/firestore';
import { buildMessagePreview, type Message } from '@domain/chat';
import { collections, getMessageCollection } from '../core/collections';
import { readDocument, type PendingWrite } from '../core/transaction';

/** Replaces a stored message's text, and the conversation's preview when it shows that message. */
export async function prepareMessageUpdate(
  transaction: Transaction,
  { id, conversationId, text, hidden }: Pick<Message, 'id' | 'conversationId' | 'text' | 'hidden'>,
): Promise<PendingWrite> {
  const conversationReference = collections.conversations.doc(conversationId);
  const conversation = await readDocument(transaction, conversationReference);
  return () => {
    transaction.update(getMessageCollection(conversationId).doc(id), { text, hidden });
    if (conversation?.lastMessageId === id) {
      transaction.update(conversationReference, { lastMessageText: buildMessagePreview(text) });
    }
  };
}
