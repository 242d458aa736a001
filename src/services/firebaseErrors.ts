import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { AppError, errorDetailsSchema, type ErrorCode } from '@domain/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  // One code for all three, so that the message does not reveal whether an address has an account.
  'auth/invalid-credential': 'INVALID_CREDENTIALS',
  'auth/user-not-found': 'INVALID_CREDENTIALS',
  'auth/wrong-password': 'INVALID_CREDENTIALS',
  'auth/email-already-in-use': 'EMAIL_IN_USE',
  'auth/weak-password': 'WEAK_PASSWORD',
  'auth/password-does-not-meet-requirements': 'WEAK_PASSWORD',
  'auth/too-many-requests': 'TOO_MANY_ATTEMPTS',
  'auth/requires-recent-login': 'RECENT_SIGN_IN_REQUIRED',
  'auth/user-token-expired': 'SESSION_REVOKED',
  'auth/network-request-failed': 'NETWORK_UNAVAILABLE',
  // The Functions SDK reports a failed request as 'internal'.
  'functions/internal': 'NETWORK_UNAVAILABLE',
  'functions/deadline-exceeded': 'NETWORK_UNAVAILABLE',
  'functions/unavailable': 'NETWORK_UNAVAILABLE',
  unavailable: 'NETWORK_UNAVAILABLE',
  'permission-denied': 'PERMISSION_DENIED',
};

const refusalSchema = z.object({ details: errorDetailsSchema });

/** Returns an AppError for an expected Firebase error, and any other error unchanged. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const details = refusalSchema.safeParse(error).data?.details;
  const code = details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[error.code];
  return code ? new AppError(code, error.message, details) : error;
}

/** For `.catch()`, so that the layers above handle AppError only. */
export function rethrowAsAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
