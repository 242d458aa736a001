import { doc, setDoc, type Firestore } from 'firebase/firestore';
import { createDefaultNotificationPrefs, type NotificationPrefs } from '@domain/notification';
import { rethrowAsAppError } from '@/services/firebaseErrors';
import { subscribeToDocument, type DataObserver, type Unsubscribe } from './firestoreReads';

export function subscribeToNotificationPrefs(
  firestore: Firestore,
  profileId: string,
  { onData, onError }: DataObserver<NotificationPrefs>,
): Unsubscribe {
  return subscribeToDocument<NotificationPrefs>(doc(firestore, 'notificationPrefs', profileId), {
    onData: (prefs) => onData(prefs ?? createDefaultNotificationPrefs(profileId)),
    onError,
  });
}

/** The listener shows `prefs` at once, and the previous value again if the write is refused. */
export function saveNotificationPrefs(
  firestore: Firestore,
  prefs: NotificationPrefs,
): Promise<void> {
  const reference = doc(firestore, 'notificationPrefs', prefs.profileId);
  return setDoc(reference, prefs).catch(rethrowAsAppError);
}
