import { setTimeout } from 'node:timers/promises';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, SECOND_MS, type EpochMs } from '@domain/time';
import { collections, getCollection } from '../core/collections';
import { readDocument, runTransaction } from '../core/transaction';

/** Holds the cut-off of a user who has no account document yet, until createAccount copies it. */
type SessionCutoff = { minAuthTimeSeconds: number; purgeAt: EpochMs };

export const sessionCutoffs = getCollection<SessionCutoff>('sessionCutoffs');

/**
 * Ends every session that began before this call, and unregisters its devices. Reads the clock
 * itself, because a session can begin between the start of the request and this call.
 */
export async function revokeSessions(uid: string): Promise<void> {
  // `auth_time` is in whole seconds, so the cut-off has to fall in a later second.
  await setTimeout(SECOND_MS);
  await getAuth().revokeRefreshTokens(uid);
  const cutoff = Timestamp.now();
  const minAuthTimeSeconds = cutoff.seconds;

  await runTransaction(async (transaction) => {
    const [account, devices] = await Promise.all([
      readDocument(transaction, collections.accounts.doc(uid)),
      transaction.get(collections.pushDevices.where('accountId', '==', uid)),
    ]);
    for (const device of devices.docs) transaction.delete(device.ref);
    if (account) {
      transaction.update(collections.accounts.doc(uid), { minAuthTimeSeconds });
    } else {
      const purgeAt = Timestamp.fromMillis(cutoff.toMillis() + DAY_MS);
      transaction.set(sessionCutoffs.doc(uid), { minAuthTimeSeconds, purgeAt });
    }
  });
}
