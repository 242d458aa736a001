import { z } from 'zod';

const ERROR_CODES = [
  'UNKNOWN',
  'NETWORK_UNAVAILABLE',
  'INVALID_INPUT',
  'RATE_LIMITED',
  'BLOCKED_TERM',

  'UNAUTHENTICATED',
  'SESSION_REVOKED',
  'RECENT_SIGN_IN_REQUIRED',
  'INVALID_CREDENTIALS',
  'EMAIL_IN_USE',
  'WEAK_PASSWORD',
  'TOO_MANY_ATTEMPTS',
  'SIGN_IN_CODE_INVALID',
  'EMAIL_NOT_SENT',

  'ACCOUNT_NOT_FOUND',
  'ACCOUNT_SUSPENDED',
  'MODERATOR_REQUIRED',
  'PERMISSION_DENIED',

  'PROFILE_NOT_FOUND',
  'PROFILE_HIDDEN',
  'PROFILE_LIMIT_REACHED',
  'HANDLE_TAKEN',

  'POST_NOT_FOUND',
  'POST_HIDDEN',
  'POST_NOT_ACTIVE',
  'EVENT_DATE_IN_PAST',
  'WHATSAPP_NUMBER_REQUIRED',
  'WHATSAPP_NOT_OFFERED',
  'CANNOT_SHOW_INTEREST',
  'COMMENT_NOT_FOUND',
  'PHOTO_NOT_FOUND',
  'PHOTO_TOO_LARGE',
  'PHOTO_NOT_JPEG',

  'CANNOT_CONNECT',
  'CONNECTION_NOT_FOUND',
  'CANNOT_MESSAGE',
  'CANNOT_BLOCK',

  'REPORT_TARGET_NOT_FOUND',
  'REPORT_ALREADY_RESOLVED',
] as const;

/** The `details` of every error that the functions throw. */
export const errorDetailsSchema = z.object({
  code: z.enum(ERROR_CODES),
  /** RATE_LIMITED: when the next attempt is allowed, in epoch milliseconds. */
  retryAt: z.number().optional(),
  /** BLOCKED_TERM: the term that the text contains. */
  term: z.string().optional(),
});

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type ErrorCode = ErrorDetails['code'];

/** An expected failure. The app translates `code`; `message` is for logs only. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: Omit<ErrorDetails, 'code'> = {}) {
    super(message);
    this.code = code;
    this.details = { ...details, code };
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'UNKNOWN';
}
