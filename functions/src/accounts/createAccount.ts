import { EMPTY_BLOCK_LIST } from '@domain/block';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AuthContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';

/** Idempotent: an existing account is left unchanged. */
export async function createAccount(
  input: ParsedInput<'createAccount'>,
  { user, now }: AuthContext,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const [account, tombstone] = await Promise.all([
      readDocument(transaction, collections.accounts.doc(user.uid)),
      readDocument(transaction, collections.deletedAccounts.doc(user.uid)),
    ]);
    if (tombstone) throw new AppError('SESSION_REVOKED', `Account ${user.uid} was deleted`);
    if (account) return;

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
      minAuthTimeSeconds: 0,
      createdAt: now,
    });
    transaction.create(collections.blockLists.doc(user.uid), EMPTY_BLOCK_LIST);
  });
}
