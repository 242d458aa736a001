import { doc, type Firestore } from 'firebase/firestore';
import { EMPTY_NETWORK, type ProfileNetwork } from '@domain/connection';
import { subscribeToDocument, type DataObserver, type Unsubscribe } from './firestoreReads';

export function subscribeToNetwork(
  firestore: Firestore,
  profileId: string,
  { onData, onError }: DataObserver<ProfileNetwork>,
): Unsubscribe {
  return subscribeToDocument<ProfileNetwork>(doc(firestore, 'networks', profileId), {
    onData: (network) => onData(network ?? EMPTY_NETWORK),
    onError,
  });
}
