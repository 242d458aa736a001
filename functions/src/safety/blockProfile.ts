import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';
import { prepareConnectionUpdate } from '../network/connectionStore';
import { getBlockReference } from './blockStore';

/**
 * Also accepts a deleted profile, whose account may have other profiles. Only the connection with
 * `otherProfileId` ends: ending those with its account's other profiles would identify them.
 */
export function blockProfile(
  { profileId, otherProfileId, isForAllProfiles }: ParsedInput<'blockProfile'>,
  { account, now }: AccountContext,
): Promise<void> {
  const blockerProfileIds = isForAllProfiles ? account.profileIds : [profileId];

  return runTransaction(async (transaction) => {
    const access = await readDocument(transaction, collections.profileAccess.doc(otherProfileId));
    if (!access || access.accountId === account.id) {
      throw new AppError('CANNOT_BLOCK', `${otherProfileId} is not another account's profile`);
    }
    const blockedListReference = collections.blockLists.doc(access.accountId);
    const [blockedList, connectionUpdates] = await Promise.all([
      readDocument(transaction, blockedListReference),
      Promise.all(
        blockerProfileIds.map((id) => prepareConnectionUpdate(transaction, id, otherProfileId)),
      ),
    ]);

    for (const { connection, saveConnection } of connectionUpdates) {
      if (connection) saveConnection(null);
    }
    for (const blockerProfileId of blockerProfileIds) {
      transaction.set(getBlockReference(blockerProfileId, otherProfileId), {
        blockerProfileId,
        blockerAccountId: account.id,
        blockedProfileId: otherProfileId,
        blockedAccountId: access.accountId,
        createdAt: now,
      });
      transaction.update(collections.profileAccess.doc(blockerProfileId), {
        blockedAccountIds: FieldValue.arrayUnion(access.accountId),
      });
      transaction.update(
        collections.blockLists.doc(account.id),
        new FieldPath('blockedIdsByProfileId', blockerProfileId),
        FieldValue.arrayUnion(otherProfileId),
      );
    }
    // A deleted account has no block list.
    if (blockedList) {
      transaction.update(blockedListReference, {
        blockerIds: FieldValue.arrayUnion(...blockerProfileIds),
      });
    }
  });
}
