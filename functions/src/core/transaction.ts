import {
  getFirestore,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

/**
 * Firestore requires all of a transaction's reads before its first write. A step that does both is
 * therefore a `prepare…` function: it reads and checks, and returns its writes for the caller to run.
 */
export type PendingWrite = () => void;

/** The default of 5 is too few when many users write to one post at once. */
const MAX_ATTEMPTS = 10;

export function runTransaction<T>(operation: (transaction: Transaction) => Promise<T>): Promise<T> {
  return getFirestore().runTransaction(operation, { maxAttempts: MAX_ATTEMPTS });
}

export async function readDocument<T>(
  transaction: Transaction,
  reference: DocumentReference<T>,
): Promise<T | undefined> {
  return (await transaction.get(reference)).data();
}

export async function readDocuments<T>(transaction: Transaction, query: Query<T>): Promise<T[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}
