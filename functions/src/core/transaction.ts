import DataLoader from 'dataloader';
import {
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

/**
 * Firestore requires all of a transaction's reads before its first write. A step that does both is
 * therefore a `prepare…` function: it reads and checks, and returns its writes for the caller to run.
 */
export type PendingWrite<Result = void> = () => Result;

/** Keyed by document path. */
type DocumentLoader = DataLoader<string, DocumentSnapshot>;

/** The default of 5 is too few when many users write to one post at once. */
const MAX_ATTEMPTS = 10;

/** The loader of each transaction's running attempt. A retry must not see an earlier one's cache. */
const loaders = new WeakMap<Transaction, DocumentLoader>();

function createDocumentLoader(transaction: Transaction): DocumentLoader {
  return new DataLoader(async (paths) => {
    // One of several parallel steps can fail while another has a read queued. After the rollback,
    // that read would begin a new transaction, whose locks nothing releases.
    if (!loaders.has(transaction)) throw new Error(`The transaction ended before reading ${paths}`);
    return transaction.getAll(...paths.map((path) => getFirestore().doc(path)));
  });
}

export function runTransaction<T>(operation: (transaction: Transaction) => Promise<T>): Promise<T> {
  async function runAttempt(transaction: Transaction): Promise<T> {
    loaders.set(transaction, createDocumentLoader(transaction));
    try {
      return await operation(transaction);
    } finally {
      loaders.delete(transaction);
    }
  }
  return getFirestore().runTransaction(runAttempt, { maxAttempts: MAX_ATTEMPTS });
}

/** Calls in the same tick share one round trip, and an attempt reads each document once. */
export async function readDocument<T>(
  transaction: Transaction,
  { path }: DocumentReference<T>,
): Promise<T | undefined> {
  const loader = loaders.get(transaction);
  if (!loader) throw new Error(`The transaction ended before reading ${path}`);
  return (await loader.load(path)).data() as T | undefined;
}

export async function readDocuments<T>(transaction: Transaction, query: Query<T>): Promise<T[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

/**
 * Postpones the error of `preparation` until its write runs. A handler can then prepare a write in
 * the round trip that checks for a retry, and a retry still succeeds when a new request would not.
 */
export function deferError<Result>(
  preparation: Promise<PendingWrite<Result>>,
): Promise<PendingWrite<Result>> {
  return preparation.catch((error: unknown) => () => {
    throw error;
  });
}
