import { randomBytes } from 'node:crypto';
import { getAuth, type UserRecord } from 'firebase-admin/auth';
import type { CallableResponse, ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { signInCodeSchema } from '@domain/signInCode';
import { revokeSessions } from '../accounts/revokeSessions';
import type { PublicContext } from '../core/context';
import { consumeSignInCode, restoreSignInCode } from './signInCodes';
import { consumeRedemptionQuota } from './signInQuotas';

const RANDOM_PASSWORD_BYTES = 48;

async function findOrCreateUser(email: string): Promise<UserRecord> {
  const { users } = await getAuth().getUsers([{ email }]);
  return users[0] ?? getAuth().createUser({ email, emailVerified: true });
}

/**
 * Anyone can sign up with another person's address, so an unverified user's password and sessions
 * may be someone else's. `emailVerified` is set last, so that a retry repeats every step.
 */
async function reclaimUnverifiedUser(uid: string): Promise<void> {
  await getAuth().updateUser(uid, {
    password: randomBytes(RANDOM_PASSWORD_BYTES).toString('base64'),
  });
  await revokeSessions(uid);
  await getAuth().updateUser(uid, { emailVerified: true });
}

export async function redeemSignInCode(
  { email, code: codeText }: ParsedInput<'redeemSignInCode'>,
  context: PublicContext,
): CallableResponse<'redeemSignInCode'> {
  await consumeRedemptionQuota(context);
  const code = signInCodeSchema.safeParse(codeText).data;
  const record = code ? await consumeSignInCode(email, code, context.now) : null;
  if (!record) throw new AppError('SIGN_IN_CODE_INVALID', 'code is wrong, expired or already used');

  let { wasPasswordReplaced } = record;
  try {
    const user = await findOrCreateUser(email);
    if (!user.emailVerified) {
      await reclaimUnverifiedUser(user.uid);
      wasPasswordReplaced = true;
    }
    return { customToken: await getAuth().createCustomToken(user.uid), wasPasswordReplaced };
  } catch (error) {
    await restoreSignInCode(email, { ...record, wasPasswordReplaced });
    throw error;
  }
}
