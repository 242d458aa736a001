import { z } from 'zod';
import type { Language } from './catalog';
import { PASSWORD_LENGTH } from './limits';
import { normalizeEmail } from './text';
import type { EpochMs } from './time';
import { rawTextSchema } from './validation';

export const TERMS_VERSION = 1;
const MAX_EMAIL_LENGTH = 254;

export type Account = {
  /** The Firebase Auth uid. */
  id: string;
  email: string;
  role: 'user' | 'moderator';
  status: 'active' | 'suspended';
  activeProfileId: string | null;
  /** The rules and the functions check ownership against this list. */
  profileIds: string[];
  language: Language;
  termsVersion: number;
  termsAcceptedAt: EpochMs;
  /** Tokens with an earlier `auth_time` are refused, since Auth honours them for another hour. */
  minAuthTimeSeconds: number;
  createdAt: EpochMs;
};

export const emailSchema = rawTextSchema
  .overwrite(normalizeEmail)
  .pipe(z.email('emailInvalid').max(MAX_EMAIL_LENGTH, 'emailInvalid'));

export const newPasswordSchema = z
  .string()
  .min(PASSWORD_LENGTH.min, 'passwordTooShort')
  .max(PASSWORD_LENGTH.max, 'passwordTooLong');
