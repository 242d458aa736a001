import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Connection, ProfileNetwork } from '@domain/connection';
import { getPairId } from '@domain/ids';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { readDocument } from '../core/transaction';

export type ConnectionUpdate = {
  connection: Stored<Connection> | undefined;
  /** Writes the connection, or deletes it for null, together with both `networks` summaries. */
  saveConnection: (connection: Stored<Connection> | null) => void;
};

function getNetworkListName(
  connection: Stored<Connection> | null,
  profileId: string,
): keyof ProfileNetwork | null {
  if (!connection) return null;
  if (connection.status === 'accepted') return 'connectedIds';
  // A decline is silent, so the sender keeps seeing the request as sent.
  if (connection.fromProfileId === profileId) return 'sentRequestIds';
  return connection.status === 'pending' ? 'receivedRequestIds' : null;
}

function updateNetwork(
  transaction: Transaction,
  profileId: string,
  otherProfileId: string,
  connection: Stored<Connection> | null,
): void {
  const listName = getNetworkListName(connection, profileId);
  // Array transforms let one transaction change several connections of the same profile.
  transaction.update(collections.networks.doc(profileId), {
    connectedIds: FieldValue.arrayRemove(otherProfileId),
    sentRequestIds: FieldValue.arrayRemove(otherProfileId),
    receivedRequestIds: FieldValue.arrayRemove(otherProfileId),
    ...(listName && { [listName]: FieldValue.arrayUnion(otherProfileId) }),
  });
}

export async function prepareConnectionUpdate(
  transaction: Transaction,
  profileId: string,
  otherProfileId: string,
): Promise<ConnectionUpdate> {
  const reference = collections.connections.doc(getPairId(profileId, otherProfileId));
  const [connection, network, otherNetwork] = await Promise.all([
    readDocument(transaction, reference),
    readDocument(transaction, collections.networks.doc(profileId)),
    readDocument(transaction, collections.networks.doc(otherProfileId)),
  ]);
  return {
    connection,
    saveConnection: (updated) => {
      if (updated) transaction.set(reference, updated);
      else transaction.delete(reference);
      // A deleted profile has no summary.
      if (network) updateNetwork(transaction, profileId, otherProfileId, updated);
      if (otherNetwork) updateNetwork(transaction, otherProfileId, profileId, updated);
    },
  };
}
