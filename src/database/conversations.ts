import { collection, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import type { Conversation } from '@domain/chat';
import { subscribeToDocuments, type DataObserver, type Unsubscribe } from './firestoreReads';

/** The rules' limit for a list. */
const MAX_UNREAD_CONVERSATIONS = 200;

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
