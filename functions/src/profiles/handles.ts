import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { DAY_MS, type EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import type { AccountContext } from '../core/context';
import { hashText } from '../core/hash';
import type { Stored } from '../core/stored';
import { readDocument, type PendingWrite } from '../core/transaction';

/** In use while `profileId` is set. After release it is reserved for the account until `purgeAt`. */
type HandleClaim = { accountId: string; profileId: string | null; purgeAt: EpochMs | null };

const RESERVATION_MS = 30 * DAY_MS;

const handleClaims = getCollection<HandleClaim>('handles');

/** Hashed, because `__ab__` is an illegal document id and a reservation outlives its profile. */
function getClaimReference(handle: string): DocumentReference<Stored<HandleClaim>> {
  return handleClaims.doc(hashText(handle));
}

function isClaimable(
  claim: Stored<HandleClaim> | undefined,
  profileId: string,
  { account, now }: AccountContext,
): boolean {
  if (!claim) return true;
  if (claim.purgeAt === null) return claim.profileId === profileId;
  return claim.accountId === account.id || claim.purgeAt.toMillis() <= now.toMillis();
}

export async function prepareHandleClaim(
  transaction: Transaction,
  handle: string,
  profileId: string,
  context: AccountContext,
): Promise<PendingWrite> {
  const reference = getClaimReference(handle);
  if (!isClaimable(await readDocument(transaction, reference), profileId, context)) {
    throw new AppError('HANDLE_TAKEN', `Handle '${handle}' is in use or reserved`);
  }
  return () =>
    transaction.set(reference, { accountId: context.account.id, profileId, purgeAt: null });
}

export function releaseHandle(
  transaction: Transaction,
  handle: string,
  accountId: string,
  now: Timestamp,
): void {
  transaction.set(getClaimReference(handle), {
    accountId,
    profileId: null,
    purgeAt: Timestamp.fromMillis(now.toMillis() + RESERVATION_MS),
  });
}

export async function checkHandle(
  { handle, forProfileId }: ParsedInput<'checkHandle'>,
  context: AccountContext,
): Promise<{ isAvailable: boolean }> {
  const claim = (await getClaimReference(handle).get()).data();
  return { isAvailable: isClaimable(claim, forProfileId, context) };
}
