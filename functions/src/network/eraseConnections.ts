import { Filter } from 'firebase-admin/firestore';
import { collections } from '../core/collections';
import { readDocuments, runTransaction } from '../core/transaction';
import { prepareConnectionUpdate } from './connectionStore';

const PAGE_SIZE = 50;

/** Erases one page of a deleted profile's connections and requests. Returns whether more may remain. */
export function eraseConnections(profileId: string): Promise<boolean> {
  const query = collections.connections.where(
    Filter.or(
      Filter.where('fromProfileId', '==', profileId),
      Filter.where('toProfileId', '==', profileId),
    ),
  );
  return runTransaction(async (transaction) => {
    const connections = await readDocuments(transaction, query.limit(PAGE_SIZE));
    const updates = await Promise.all(
      connections.map(({ fromProfileId, toProfileId }) =>
        prepareConnectionUpdate(transaction, fromProfileId, toProfileId),
      ),
    );
    for (const { saveConnection } of updates) saveConnection(null);

    const hasMore = connections.length === PAGE_SIZE;
    if (!hasMore) transaction.delete(collections.networks.doc(profileId));
    return hasMore;
  });
}
