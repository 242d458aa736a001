import { createHash, randomBytes } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import { MAX_PHOTO_BYTES } from '@domain/limits';
import { DAY_MS } from '@domain/time';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareQuotaUse, type Quota } from '../core/rateLimiter';
import { readDocument, readDocuments, runTransaction } from '../core/transaction';
import { MAX_CHUNK_BYTES, writeChunks } from './mediaChunks';
import { mediaFiles } from './mediaUsage';
import { removeFileIfUnused } from './removeMedia';

type Upload = { id: string; uploadKey: string };

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** 128 random bits: the id is all that protects a file's URL. */
const FILE_ID_BYTES = 16;

// Abuse limits per account. A compressed photo rarely needs more than one chunk.
export const MAX_UPLOADS_PER_DAY = 1200;
export const MAX_MULTI_CHUNK_UPLOADS_PER_DAY = 200;

function validateUpload(path: string, bytes: Buffer, accountId: string): void {
  if (!path.startsWith(`${accountId}/`)) {
    throw new AppError('PERMISSION_DENIED', `path must start with '${accountId}/'`);
  }
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('PHOTO_TOO_LARGE', `${bytes.length} bytes exceed ${MAX_PHOTO_BYTES}`);
  }
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError('PHOTO_NOT_JPEG', 'bytes does not start with the JPEG signature');
  }
}

function getUploadQuotas(accountId: string, byteCount: number): Quota[] {
  const quotas = [{ key: `upload_account_${accountId}`, maxCount: MAX_UPLOADS_PER_DAY }];
  if (byteCount > MAX_CHUNK_BYTES) {
    quotas.push({
      key: `multiChunkUpload_account_${accountId}`,
      maxCount: MAX_MULTI_CHUNK_UPLOADS_PER_DAY,
    });
  }
  return quotas.map((quota) => ({ ...quota, windowMs: DAY_MS }));
}

async function findUploadedUrl(
  transaction: Transaction,
  uploadKey: string,
): Promise<string | null> {
  const files = await readDocuments(transaction, mediaFiles.where('uploadKey', '==', uploadKey));
  return files.find(({ url }) => url !== null)?.url ?? null;
}

/**
 * Returns the URL of an identical earlier upload. Otherwise creates the file's document ahead of
 * its chunks, so that the clean-up job finds an interrupted upload, and returns null.
 */
function beginUpload(
  upload: Upload,
  byteCount: number,
  { account, now }: AccountContext,
): Promise<string | null> {
  return runTransaction(async (transaction) => {
    const uploadedUrl = await findUploadedUrl(transaction, upload.uploadKey);
    if (uploadedUrl) return uploadedUrl;
    const consumeQuota = await prepareQuotaUse(
      transaction,
      getUploadQuotas(account.id, byteCount),
      now,
    );

    consumeQuota();
    transaction.create(mediaFiles.doc(upload.id), {
      ...upload,
      url: null,
      accountId: account.id,
      usedBy: [],
      wasUsed: false,
      unusedAt: now,
    });
    return null;
  });
}

/** Gives the file its URL, unless a concurrent identical upload has finished first. */
function completeUpload(upload: Upload, { account, getConfig }: AccountContext): Promise<string> {
  return runTransaction(async (transaction) => {
    if (!(await readDocument(transaction, collections.accounts.doc(account.id)))) {
      throw new AppError(
        'ACCOUNT_NOT_FOUND',
        `Account ${account.id} was deleted during the upload`,
      );
    }
    const uploadedUrl = await findUploadedUrl(transaction, upload.uploadKey);
    if (uploadedUrl) return uploadedUrl;

    const url = `${getConfig().mediaUrl}/${upload.id}`;
    transaction.update(mediaFiles.doc(upload.id), { url });
    return url;
  });
}

/** Stores a JPEG file and returns its URL. The same `path` and `bytes` give the same URL. */
export async function uploadMedia(
  path: string,
  bytes: Buffer,
  context: AccountContext,
): Promise<string> {
  validateUpload(path, bytes, context.account.id);
  const upload = {
    id: randomBytes(FILE_ID_BYTES).toString('hex'),
    uploadKey: createHash('sha256').update(path).update(bytes).digest('hex'),
  };
  const uploadedUrl = await beginUpload(upload, bytes.length, context);
  if (uploadedUrl) return uploadedUrl;

  await writeChunks(upload.id, bytes);
  try {
    return await completeUpload(upload, context);
  } catch (error) {
    // An account's erasure may have deleted the file's document before the last chunk was written.
    await removeFileIfUnused(upload.id);
    throw error;
  }
}
