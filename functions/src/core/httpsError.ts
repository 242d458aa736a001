import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { AppError, ErrorCode } from '@domain/errors';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  INVALID_INPUT: 'invalid-argument',
  RATE_LIMITED: 'resource-exhausted',
  UNAUTHENTICATED: 'unauthenticated',
  SESSION_REVOKED: 'unauthenticated',
  ACCOUNT_SUSPENDED: 'permission-denied',
  MODERATOR_REQUIRED: 'permission-denied',
  PERMISSION_DENIED: 'permission-denied',
};

export function convertToHttpsError(error: AppError): HttpsError {
  const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
  return new HttpsError(status, error.message, error.details);
}
