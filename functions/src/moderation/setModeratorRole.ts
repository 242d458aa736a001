import { getAuth } from 'firebase-admin/auth';
import { emailSchema } from '@domain/account';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';

/** Operator-only: no callable exposes it. */
export async function setModeratorRole(email: string, isModerator: boolean): Promise<void> {
  const user = await getAuth().getUserByEmail(emailSchema.parse(email));
  const reference = collections.accounts.doc(user.uid);
  if (!(await reference.get()).exists) {
    throw new AppError('ACCOUNT_NOT_FOUND', `${email} has no account document; sign in first`);
  }
  // The role is written first: rules and callables check it, so a revocation holds from here on.
  await reference.update({ role: isModerator ? 'moderator' : 'user' });
  await getAuth().setCustomUserClaims(user.uid, { ...user.customClaims, moderator: isModerator });
}
