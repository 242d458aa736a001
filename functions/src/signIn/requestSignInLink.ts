import { error as logError } from 'firebase-functions/logger';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import type { PublicContext } from '../core/context';
import { sendMail } from './sendMail';
import { issueSignInCode } from './signInCodes';
import { buildSignInMail } from './signInMail';
import { consumeLinkRequestQuota } from './signInQuotas';

/** Never looks `email` up, so neither the response nor its timing reveals an account. */
export async function requestSignInLink(
  { email, language }: ParsedInput<'requestSignInLink'>,
  context: PublicContext,
): Promise<void> {
  await consumeLinkRequestQuota(email, context);
  const code = await issueSignInCode(email, context.now);
  try {
    await sendMail(buildSignInMail({ email, code, language }, context.getConfig()), context);
  } catch (error) {
    // An SMTP server's refusal can quote the recipient.
    logError('Sending a sign-in e-mail failed', String(error).replaceAll(email, '<recipient>'));
    throw new AppError('EMAIL_NOT_SENT', 'The SMTP server did not accept the message');
  }
}
