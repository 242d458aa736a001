import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { AppNotification } from '@domain/notification';
import { subscribeToDocuments, type DataObserver, type Unsubscribe } from './firestoreReads';

/** Enough for the badge, which shows "99+" from here on. */
export const MAX_UNREAD_NOTIFICATIONS = 100;

function queryUnreadNotifications(firestore: Firestore, profileIds: string[]): Query {
  return query(
    collection(firestore, 'notifications'),
    where('recipientProfileId', 'in', profileIds),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(MAX_UNREAD_NOTIFICATIONS),
  );
}

export function subscribeToUnreadNotifications(
  firestore: Firestore,
  profileId: string,
  observer: DataObserver<AppNotification[]>,
): Unsubscribe {
  return subscribeToDocuments(queryUnreadNotifications(firestore, [profileId]), observer);
}
