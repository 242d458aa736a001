import type { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { prepareProfileDeletion } from '../profiles/deleteProfile';
import { getSignInCodeReference } from '../signIn/signInCodes';
import { deleteAuthUser } from './eraseAccount';

/** The age up to which Firebase Auth itself treats a sign-in as recent. */
const MAX_SESSION_AGE_SECONDS = 5 * 60;

/** The account and its profiles are gone when this returns. Jobs erase the remaining data. */
export async function deleteAccountById(accountId: string, now: Timestamp): Promise<void> {
  await runTransaction(async (transaction) => {
    const account = await readDocument(transaction, collections.accounts.doc(accountId));
    // A concurrent request deleted it first.
    if (!account) return;
    const profileDeletions = await Promise.all(
      account.profileIds.map((profileId) =>
        prepareProfileDeletion(transaction, profileId, accountId, now),
      ),
    );

    for (const removeProfile of profileDeletions) removeProfile();
    transaction.delete(collections.accounts.doc(accountId));
    transaction.delete(collections.blockLists.doc(accountId));
    transaction.delete(getSignInCodeReference(account.email));
    transaction.create(collections.deletedAccounts.doc(accountId), { deletedAt: now });
    enqueueJob(transaction, 'eraseAccount', accountId, now);
  });

  // The job repeats this step, so a failure here is only logged.
  await deleteAuthUser(accountId).catch((error: unknown) =>
    logError(`Deleting Auth user ${accountId} failed`, error),
  );
}

export async function deleteAccount(
  _input: ParsedInput<'deleteAccount'>,
  { user, now }: AccountContext,
): Promise<void> {
  const sessionAgeSeconds = now.seconds - user.authTimeSeconds;
  if (sessionAgeSeconds > MAX_SESSION_AGE_SECONDS) {
    throw new AppError('RECENT_SIGN_IN_REQUIRED', `auth_time is ${sessionAgeSeconds} seconds old`);
  }
  await deleteAccountById(user.uid, now);
}
