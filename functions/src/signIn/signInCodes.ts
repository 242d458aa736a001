import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import {
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@domain/signInCode';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import { hashText } from '../core/hash';
import type { Stored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';

/** `signInCodes/{hash of the address}`: an address has one code, the newest. */
type SignInCode = {
  codeHash: Buffer;
  failedAttemptCount: number;
  /** True when a redemption replaced the password and then failed, so that its retry says so. */
  wasPasswordReplaced: boolean;
  /** Also the TTL field. */
  expiresAt: EpochMs;
};

export const MAX_FAILED_ATTEMPTS = 5;
const CODE_HASH_BYTES = 32;

const signInCodes = getCollection<SignInCode>('signInCodes');
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export function getSignInCodeReference(email: string): DocumentReference<Stored<SignInCode>> {
  return signInCodes.doc(hashText(email));
}

/** A code has 36 bits, so a fast hash could be reversed within the code's lifetime. */
function hashCode(code: string, email: string): Promise<Buffer> {
  return deriveKey(code, email, CODE_HASH_BYTES);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(email: string, now: Timestamp): Promise<string> {
  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    SIGN_IN_CODE_ALPHABET.charAt(randomInt(SIGN_IN_CODE_ALPHABET.length)),
  ).join('');
  await getSignInCodeReference(email).set({
    codeHash: await hashCode(code, email),
    failedAttemptCount: 0,
    wasPasswordReplaced: false,
    expiresAt: Timestamp.fromMillis(now.toMillis() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

/** Deletes and returns the record of a valid `code`. Returns null, and counts, for a wrong one. */
export async function consumeSignInCode(
  email: string,
  code: string,
  now: Timestamp,
): Promise<Stored<SignInCode> | null> {
  const reference = getSignInCodeReference(email);
  const codeHash = await hashCode(code, email);
  return runTransaction(async (transaction) => {
    const record = await readDocument(transaction, reference);
    if (!record || now.toMillis() >= record.expiresAt.toMillis()) return null;
    if (record.failedAttemptCount >= MAX_FAILED_ATTEMPTS) return null;
    if (!timingSafeEqual(codeHash, record.codeHash)) {
      transaction.update(reference, { failedAttemptCount: record.failedAttemptCount + 1 });
      return null;
    }
    transaction.delete(reference);
    return record;
  });
}

/** Makes a consumed code valid again, unless `email` has been issued a newer one. */
export async function restoreSignInCode(email: string, record: Stored<SignInCode>): Promise<void> {
  const reference = getSignInCodeReference(email);
  await runTransaction(async (transaction) => {
    if (!(await readDocument(transaction, reference))) transaction.create(reference, record);
  });
}
