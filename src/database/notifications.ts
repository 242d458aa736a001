import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { AppNotification } from '@domain/notification';
import type { EpochMs } from '@domain/time';
import { rethrowAsAppError } from '@/services/firebaseErrors';
import {
  fetchDocuments,
  subscribeToDocuments,
  type DataObserver,
  type Unsubscribe,
} from './firestoreReads';
import { createHistorySource, type HistorySource } from './historySource';

const NOTIFICATION_PAGE_SIZE = 20;
/** Enough for the badge, which shows "99+" from here on. */
export const MAX_UNREAD_NOTIFICATIONS = 100;

function queryNotifications(firestore: Firestore, profileIds: string[]): Query {
  return query(
    collection(firestore, 'notifications'),
    where('recipientProfileId', 'in', profileIds),
  );
}

function queryUnreadNotifications(firestore: Firestore, profileIds: string[]): Query {
  return query(
    queryNotifications(firestore, profileIds),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(MAX_UNREAD_NOTIFICATIONS),
  );
}

export function createNotificationSource(
  firestore: Firestore,
  profileId: string,
): HistorySource<AppNotification> {
  const notifications = queryNotifications(firestore, [profileId]);
  return createHistorySource(notifications, 'createdAt', NOTIFICATION_PAGE_SIZE);
}

export function subscribeToUnreadNotifications(
  firestore: Firestore,
  profileId: string,
  observer: DataObserver<AppNotification[]>,
): Unsubscribe {
  return subscribeToDocuments(queryUnreadNotifications(firestore, [profileId]), observer);
}

export function subscribeToNewNotifications(
  firestore: Firestore,
  profileIds: string[],
  createdAfter: EpochMs,
  observer: DataObserver<AppNotification[]>,
): Unsubscribe {
  const newNotifications = query(
    queryUnreadNotifications(firestore, profileIds),
    where('createdAt', '>', Timestamp.fromMillis(createdAfter)),
  );
  return subscribeToDocuments(newNotifications, observer);
}

/** Listeners show the change at once. Offline, the SDK sends it when the network returns. */
export function markNotificationsRead(
  firestore: Firestore,
  notifications: AppNotification[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { id } of notifications) {
    batch.update(doc(firestore, 'notifications', id), { read: true });
  }
  return batch.commit().catch(rethrowAsAppError);
}

export async function markAllNotificationsRead(
  firestore: Firestore,
  profileId: string,
): Promise<void> {
  const firstPageQuery = queryUnreadNotifications(firestore, [profileId]);
  let pageQuery: Query | null = firstPageQuery;
  while (pageQuery) {
    const page: AppNotification[] = await fetchDocuments(pageQuery);
    await markNotificationsRead(firestore, page);
    const oldest = page[MAX_UNREAD_NOTIFICATIONS - 1];
    // The SDK answers `firstPageQuery` from the bell's listener, which may not have refilled yet.
    pageQuery = oldest
      ? query(firstPageQuery, where('createdAt', '<=', Timestamp.fromMillis(oldest.createdAt)))
      : null;
  }
}
