import { collection, doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import type { Conversation, Message } from '@domain/chat';
import {
  fetchDocument,
  subscribeToDocuments,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';
import { createHistorySource, type HistorySource } from './historySource';

const CONVERSATION_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 30;
/** The rules' limit for a list. */
const MAX_UNREAD_CONVERSATIONS = 200;

export function createConversationSource(
  firestore: Firestore,
  profileId: string,
): HistorySource<Conversation> {
  const conversations = query(
    collection(firestore, 'conversations'),
    where('profileIds', 'array-contains', profileId),
  );
  return createHistorySource(conversations, 'lastMessageAt', CONVERSATION_PAGE_SIZE);
}

export function createMessageSource(
  firestore: Firestore,
  conversationId: string,
): HistorySource<Message> {
  const messages = collection(firestore, 'conversations', conversationId, 'messages');
  return createHistorySource(messages, 'createdAt', MESSAGE_PAGE_SIZE);
}

/** Null until the first message. */
export function fetchConversation(
  firestore: Firestore,
  conversationId: string,
): Promise<Conversation | null> {
  return fetchDocument(doc(firestore, 'conversations', conversationId));
}

export function subscribeToUnreadConversations(
  firestore: Firestore,
  profileIds: string[],
  observer: DataObserver<Conversation[]>,
): Unsubscribe {
  return subscribeToDocuments(
    query(
      collection(firestore, 'conversations'),
      where('unreadProfileIds', 'array-contains-any', profileIds),
      orderBy('lastMessageAt', 'desc'),
      limit(MAX_UNREAD_CONVERSATIONS),
    ),
    observer,
  );
}
