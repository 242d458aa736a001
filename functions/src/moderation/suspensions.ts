import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import { collections, getCollection } from '../core/collections';
import { readDocument, type PendingWrite } from '../core/transaction';

/** `suspensions/{actionId}`: server-only, so moderators learn no account id. */
const suspensions = getCollection<{ accountId: string }>('suspensions');

/** Reaches the account of a deleted profile too. */
export async function prepareSuspension(
  transaction: Transaction,
  actionId: string,
  profileId: string,
  moderatorAccountId: string,
): Promise<PendingWrite | null> {
  const access = await readDocument(transaction, collections.profileAccess.doc(profileId));
  if (!access) return null;
  // A suspended moderator could not undo the action.
  if (access.accountId === moderatorAccountId) {
    throw new AppError('PERMISSION_DENIED', `Profile ${profileId} belongs to the moderator`);
  }
  const accountReference = collections.accounts.doc(access.accountId);
  if (!(await readDocument(transaction, accountReference))) return null;
  return () => {
    transaction.create(suspensions.doc(actionId), { accountId: access.accountId });
    transaction.update(accountReference, { status: 'suspended' });
  };
}

/** The account becomes active again unless another action has suspended it too. */
export async function prepareSuspensionUndo(
  transaction: Transaction,
  actionId: string,
): Promise<PendingWrite | null> {
  const suspension = await readDocument(transaction, suspensions.doc(actionId));
  if (!suspension) return null;
  const accountReference = collections.accounts.doc(suspension.accountId);
  const [account, accountSuspensions] = await Promise.all([
    readDocument(transaction, accountReference),
    transaction.get(suspensions.where('accountId', '==', suspension.accountId).limit(2)),
  ]);
  return () => {
    transaction.delete(suspensions.doc(actionId));
    if (account && accountSuspensions.size === 1) {
      transaction.update(accountReference, { status: 'active' });
    }
  };
}
