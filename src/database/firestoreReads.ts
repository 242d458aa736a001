import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { getErrorCode } from '@domain/errors';
import { convertFirebaseError, rethrowAsAppError } from '@/services/firebaseErrors';

export type DataObserver<T> = { onData: (data: T) => void; onError: (error: unknown) => void };
export type Unsubscribe = () => void;

/** Without this, the server's confirmation of an unchanged cached result raises no event. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Converts each Timestamp to epoch milliseconds, so the result can be stored as JSON. */
function convertDocument<T>(data: DocumentData): T {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      value instanceof Timestamp ? value.toMillis() : value,
    ]),
  ) as T;
}

function convertSnapshot<T>(snapshot: DocumentSnapshot): T | null {
  return snapshot.exists() ? convertDocument<T>(snapshot.data()) : null;
}

export function generateDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}

export async function fetchDocument<T>(reference: DocumentReference): Promise<T | null> {
  return convertSnapshot<T>(await getDocFromServer(reference).catch(rethrowAsAppError));
}

/** Also null for a document that the rules refuse, which is how they treat removed content. */
export function fetchDocumentIfReadable<T>(reference: DocumentReference): Promise<T | null> {
  return fetchDocument<T>(reference).catch((error: unknown) => {
    if (getErrorCode(error) === 'PERMISSION_DENIED') return null;
    throw error;
  });
}

export async function fetchDocuments<T>(query: Query): Promise<T[]> {
  const { docs } = await getDocsFromServer(query).catch(rethrowAsAppError);
  return docs.map((snapshot) => convertDocument<T>(snapshot.data()));
}

// Both listeners skip `fromCache` snapshots: offline these can be empty, and would erase our cache.

export function subscribeToDocument<T>(
  reference: DocumentReference,
  { onData, onError }: DataObserver<T | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) onData(convertSnapshot<T>(snapshot));
    },
    error: (error) => onError(convertFirebaseError(error)),
  });
}

export function subscribeToDocuments<T>(
  query: Query,
  { onData, onError }: DataObserver<T[]>,
): Unsubscribe {
  return onSnapshot(query, LISTEN_OPTIONS, {
    next({ docs, metadata }) {
      if (!metadata.fromCache) onData(docs.map((snapshot) => convertDocument<T>(snapshot.data())));
    },
    error: (error) => onError(convertFirebaseError(error)),
  });
}
