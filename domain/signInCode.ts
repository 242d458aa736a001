import { normalizeStructuredInput } from './text';
import { rawTextSchema } from './validation';

/** Has neither character of the look-alike groups 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const SIGN_IN_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

const CODE_PATTERN = new RegExp(`^[${SIGN_IN_CODE_ALPHABET}]{${SIGN_IN_CODE_LENGTH}}$`);
const LINK_PARAMETER_PATTERN = /[?&]code=([a-z0-9-]+)/i;

function normalizeSignInCode(text: string): string {
  const normalizedText = normalizeStructuredInput(text);
  const code = LINK_PARAMETER_PATTERN.exec(normalizedText)?.[1] ?? normalizedText;
  return code.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

/** Reads a code in any case, with spaces or dashes, or from a pasted sign-in link. */
export const signInCodeSchema = rawTextSchema
  .overwrite(normalizeSignInCode)
  .regex(CODE_PATTERN, 'signInCodeFormat');

/** Splits `code` into two groups for reading: "K7MX4QTD" is "K7MX-4QTD". */
export function formatSignInCode(code: string): string {
  const groupLength = SIGN_IN_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
