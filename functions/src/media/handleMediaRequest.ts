import { getAuth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import type { AccessLevel } from '@domain/callables';
import { AppError, type ErrorCode } from '@domain/errors';
import { getAuthUser, loadAccount, requireAccess } from '../core/authorization';
import type { AccountContext, ServerContext } from '../core/context';
import type { HttpResponse } from '../core/http';
import { convertToHttpsError } from '../core/httpsError';
import type { Stored } from '../core/stored';
import { readChunks } from './mediaChunks';
import { mediaFiles, type MediaFile } from './mediaUsage';
import { removeFileIfUnused } from './removeMedia';
import { uploadMedia } from './uploadMedia';

const FILE_PATH_PATTERN = /^\/([0-9a-f]{32})$/;

const HTTP_STATUS_BY_PHOTO_ERROR: Partial<Record<ErrorCode, number>> = {
  PHOTO_NOT_FOUND: 404,
  PHOTO_TOO_LARGE: 413,
  PHOTO_NOT_JPEG: 415,
};

async function authorizeRequest(
  request: Request,
  access: AccessLevel,
  context: ServerContext,
): Promise<AccountContext> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const user = await getAuth()
    .verifyIdToken(idToken)
    .then(getAuthUser, () => null);
  if (!user) throw new AppError('UNAUTHENTICATED', 'Authorization holds no valid ID token');
  const account = await loadAccount(user);
  requireAccess(account, access);
  return { ...context, user, account };
}

async function findRequestedFile(request: Request): Promise<Stored<MediaFile> | undefined> {
  const fileId = FILE_PATH_PATTERN.exec(request.path)?.[1];
  return fileId ? (await mediaFiles.doc(fileId).get()).data() : undefined;
}

async function handleDownload(request: Request, response: HttpResponse): Promise<void> {
  const file = await findRequestedFile(request);
  if (!file?.url) throw new AppError('PHOTO_NOT_FOUND', `No file exists at ${request.path}`);
  const bytes = await readChunks(file.id);
  // A URL's bytes never change. `private` keeps a deleted photo out of shared caches.
  response.set('Cache-Control', 'private, max-age=31536000, immutable');
  response.type('image/jpeg').send(bytes);
}

async function handleUpload(
  request: Request,
  response: HttpResponse,
  context: ServerContext,
): Promise<void> {
  const accountContext = await authorizeRequest(request, 'active', context);
  const { path } = request.query;
  if (typeof path !== 'string') throw new AppError('INVALID_INPUT', 'path must be one string');
  if (!request.is('image/jpeg'))
    throw new AppError('PHOTO_NOT_JPEG', 'Content-Type must be image/jpeg');
  response.json({ url: await uploadMedia(path, request.rawBody, accountContext) });
}

/** Succeeds, and changes nothing, for a file that is in use or already removed. */
async function handleRemoval(
  request: Request,
  response: HttpResponse,
  context: ServerContext,
): Promise<void> {
  const { account } = await authorizeRequest(request, 'signedIn', context);
  const file = await findRequestedFile(request);
  if (file && file.accountId !== account.id) {
    throw new AppError('PERMISSION_DENIED', `Account ${account.id} does not own file ${file.id}`);
  }
  if (file) await removeFileIfUnused(file.id);
  response.status(204).end();
}

/** The `media` function. A refusal is a 4xx response whose JSON body is the ErrorDetails. */
export async function handleMediaRequest(
  request: Request,
  response: HttpResponse,
  context: ServerContext,
): Promise<void> {
  response.set('X-Content-Type-Options', 'nosniff');
  try {
    switch (request.method) {
      case 'GET':
      case 'HEAD':
        return await handleDownload(request, response);
      case 'POST':
        return await handleUpload(request, response, context);
      case 'DELETE':
        return await handleRemoval(request, response, context);
      default:
        throw new AppError('INVALID_INPUT', `Method ${request.method} is not supported`);
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const status =
      HTTP_STATUS_BY_PHOTO_ERROR[error.code] ?? convertToHttpsError(error).httpErrorCode.status;
    response.status(status).json(error.details);
  }
}
