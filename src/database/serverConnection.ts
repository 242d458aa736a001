import { disableNetwork, doc, enableNetwork, onSnapshot, type Firestore } from 'firebase/firestore';
import type { Unsubscribe } from './firestoreReads';

/**
 * Reports whether Firestore can reach the server, which is exactly when reads succeed. The SDK
 * shares this target with the account listener, so it costs no read, and that one handles errors.
 */
export function subscribeToServerReachability(
  firestore: Firestore,
  accountId: string,
  listener: (isReachable: boolean) => void,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'accounts', accountId),
    { includeMetadataChanges: true },
    { next: ({ metadata }) => listener(!metadata.fromCache), error: () => listener(true) },
  );
}

/** Probes the server now. On React Native the SDK would wait out a backoff of up to a minute. */
export async function reconnectToServer(firestore: Firestore): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
