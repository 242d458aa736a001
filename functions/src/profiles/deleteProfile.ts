import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { collections, getPrivateDetailsReference } from '../core/collections';
import type { AccountContext } from '../core/context';
import { readDocument, runTransaction, type PendingWrite } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { prepareMediaRelease } from '../media/mediaUsage';
import { subscriptions } from '../notifications/subscriptions';
import { releaseHandle } from './handles';
import { loadProfile } from './loadProfile';

/** Deletes the profile's own documents, except `profileAccess`. Jobs erase what it created. */
export async function prepareProfileDeletion(
  transaction: Transaction,
  profileId: string,
  accountId: string,
  now: Timestamp,
): Promise<PendingWrite> {
  const reference = collections.profiles.doc(profileId);
  const [profile, releaseAvatar] = await Promise.all([
    loadProfile(transaction, profileId),
    prepareMediaRelease(transaction, reference.path, now),
  ]);
  return () => {
    transaction.delete(reference);
    transaction.delete(getPrivateDetailsReference(profileId));
    transaction.delete(collections.notificationPrefs.doc(profileId));
    transaction.delete(subscriptions.doc(profileId));
    releaseAvatar();
    releaseHandle(transaction, profile.handle, accountId, now);
    enqueueJob(transaction, 'eraseProfile', profileId, now);
    enqueueJob(transaction, 'eraseOrphanedConversations', profileId, now);
  };
}

export function deleteProfile(
  { profileId }: ParsedInput<'deleteProfile'>,
  context: AccountContext,
): Promise<void> {
  const accountReference = collections.accounts.doc(context.account.id);
  return runTransaction(async (transaction) => {
    const account = await readDocument(transaction, accountReference);
    // A concurrent request deleted it first.
    if (!account?.profileIds.includes(profileId)) return;
    const removeProfile = await prepareProfileDeletion(
      transaction,
      profileId,
      account.id,
      context.now,
    );

    removeProfile();
    const profileIds = account.profileIds.filter((id) => id !== profileId);
    const wasActive = account.activeProfileId === profileId;
    const activeProfileId = wasActive ? (profileIds[0] ?? null) : account.activeProfileId;
    transaction.update(accountReference, { profileIds, activeProfileId });
  });
}
