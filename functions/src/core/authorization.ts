import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Account } from '@domain/account';
import type { AccessLevel } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from './collections';
import type { AuthUser } from './context';
import type { Stored } from './stored';

/** Null for a token without an e-mail address, which no sign-in method of the app issues. */
export function getAuthUser(token: DecodedIdToken | undefined): AuthUser | null {
  if (!token?.email) return null;
  return { uid: token.uid, email: token.email, authTimeSeconds: token.auth_time };
}

export async function loadAccount(user: AuthUser): Promise<Stored<Account>> {
  const account = (await collections.accounts.doc(user.uid).get()).data();
  if (!account) throw new AppError('ACCOUNT_NOT_FOUND', `No account exists for uid ${user.uid}`);
  if (user.authTimeSeconds < account.minAuthTimeSeconds) {
    throw new AppError(
      'SESSION_REVOKED',
      `auth_time ${user.authTimeSeconds} is before minAuthTimeSeconds ${account.minAuthTimeSeconds}`,
    );
  }
  return account;
}

/** Reads the account and not the token's claims, so suspension and demotion apply at once. */
export function requireAccess(account: Stored<Account>, access: AccessLevel): void {
  if ((access === 'active' || access === 'moderator') && account.status === 'suspended') {
    throw new AppError('ACCOUNT_SUSPENDED', `Account ${account.id} is suspended`);
  }
  if (access === 'moderator' && account.role !== 'moderator') {
    throw new AppError('MODERATOR_REQUIRED', `Account ${account.id} has role '${account.role}'`);
  }
}
