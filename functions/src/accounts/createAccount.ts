import { EMPTY_BLOCK_LIST } from '@domain/block';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AuthContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';
import { sessionCutoffs } from './revokeSessions';

/** Idempotent: an existing account is left unchanged. */
export async function createAccount(
  input: ParsedInput<'createAccount'>,
  { user, now }: AuthContext,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const [account, tombstone, cutoff] = await Promise.all([
      readDocument(transaction, collections.accounts.doc(user.uid)),
      readDocument(transaction, collections.deletedAccounts.doc(user.uid)),
      readDocument(transaction, sessionCutoffs.doc(user.uid)),
    ]);
    if (tombstone) throw new AppError('SESSION_REVOKED', `Account ${user.uid} was deleted`);
    if (account) return;
    const minAuthTimeSeconds = cutoff?.minAuthTimeSeconds ?? 0;
    if (user.authTimeSeconds < minAuthTimeSeconds) {
      throw new AppError(
        'SESSION_REVOKED',
        `auth_time is before the cut-off ${minAuthTimeSeconds}`,
      );
    }

    transaction.create(collections.accounts.doc(user.uid), {
      id: user.uid,
      email: user.email,
      role: 'user',
      status: 'active',
      activeProfileId: null,
      profileIds: [],
      language: input.language,
      termsVersion: input.acceptedTermsVersion,
      termsAcceptedAt: now,
      minAuthTimeSeconds,
      createdAt: now,
    });
    transaction.create(collections.blockLists.doc(user.uid), EMPTY_BLOCK_LIST);
  });
}
