import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { collections } from '../core/collections';
import { readDocument, readDocuments, runTransaction } from '../core/transaction';
import { blocks, getBlockReference } from './blockStore';

/** Idempotent, and works after either profile or either account has been deleted. */
export function unblockProfile({
  profileId,
  otherProfileId,
}: ParsedInput<'unblockProfile'>): Promise<void> {
  const reference = getBlockReference(profileId, otherProfileId);

  return runTransaction(async (transaction) => {
    const block = await readDocument(transaction, reference);
    if (!block) return;
    const blockerListReference = collections.blockLists.doc(block.blockerAccountId);
    const blockedListReference = collections.blockLists.doc(block.blockedAccountId);
    const accountBlockQuery = blocks
      .where('blockerProfileId', '==', profileId)
      .where('blockedAccountId', '==', block.blockedAccountId);
    const [blockerList, blockedList, accountBlocks] = await Promise.all([
      readDocument(transaction, blockerListReference),
      readDocument(transaction, blockedListReference),
      readDocuments(transaction, accountBlockQuery.limit(2)),
    ]);

    transaction.delete(reference);
    if (blockerList) {
      const blockedIds = blockerList.blockedIdsByProfileId[profileId] ?? [];
      const remainingIds = blockedIds.filter((id) => id !== otherProfileId);
      transaction.update(
        blockerListReference,
        new FieldPath('blockedIdsByProfileId', profileId),
        remainingIds.length > 0 ? remainingIds : FieldValue.delete(),
      );
    }

    // The account stays blocked while another of its profiles is.
    if (accountBlocks.length > 1) return;
    transaction.update(collections.profileAccess.doc(profileId), {
      blockedAccountIds: FieldValue.arrayRemove(block.blockedAccountId),
    });
    if (blockedList) {
      transaction.update(blockedListReference, { blockerIds: FieldValue.arrayRemove(profileId) });
    }
  });
}
