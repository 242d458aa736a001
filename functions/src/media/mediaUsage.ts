import { FieldValue, type Timestamp, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import type { EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import type { AccountContext } from '../core/context';
import type { Stored } from '../core/stored';
import { readDocuments, type PendingWrite } from '../core/transaction';

export type MediaFile = {
  id: string;
  /** Null while chunks are being written or deleted, so nothing can use an incomplete file. */
  url: string | null;
  accountId: string;
  /** The hash of the upload's path and bytes, by which a retry finds the file. */
  uploadKey: string;
  /** Paths of the documents that show the file. */
  usedBy: string[];
  /** False for an upload that only a draft refers to. */
  wasUsed: boolean;
  /** The time of the upload or of the last release. The clean-up job deletes by it. */
  unusedAt: EpochMs | null;
};

type StoredFiles = Stored<MediaFile>[];

export const mediaFiles = getCollection<MediaFile>('media');

function readFilesUsedBy(transaction: Transaction, documentPath: string): Promise<StoredFiles> {
  return readDocuments(transaction, mediaFiles.where('usedBy', 'array-contains', documentPath));
}

async function readFilesByUrl(transaction: Transaction, urls: string[]): Promise<StoredFiles> {
  return urls.length > 0 ? readDocuments(transaction, mediaFiles.where('url', 'in', urls)) : [];
}

// Array transforms let one transaction change a file's usage for several documents.
function addUsage(transaction: Transaction, files: StoredFiles, documentPath: string): void {
  const usedBy = FieldValue.arrayUnion(documentPath);
  for (const { id } of files) {
    transaction.update(mediaFiles.doc(id), { usedBy, wasUsed: true, unusedAt: null });
  }
}

function removeUsage(
  transaction: Transaction,
  files: StoredFiles,
  documentPath: string,
  now: Timestamp,
): void {
  const usedBy = FieldValue.arrayRemove(documentPath);
  for (const { id } of files) transaction.update(mediaFiles.doc(id), { usedBy, unusedAt: now });
}

/**
 * Records that the document at `documentPath` shows exactly `urls`, and releases the files that it
 * showed before. Throws PHOTO_NOT_FOUND for a URL that the account did not upload.
 */
export async function prepareMediaUsage(
  transaction: Transaction,
  documentPath: string,
  urls: string[],
  { account, now, externalMediaUrlPrefixes }: AccountContext,
): Promise<PendingWrite> {
  const usedFiles = await readFilesUsedBy(transaction, documentPath);
  const releasedFiles = usedFiles.filter((file) => !urls.some((url) => file.url === url));
  const addedUrls = urls
    .filter((url) => !externalMediaUrlPrefixes.some((prefix) => url.startsWith(prefix)))
    .filter((url) => !usedFiles.some((file) => file.url === url));
  const addedFiles = await readFilesByUrl(transaction, addedUrls);
  for (const url of addedUrls) {
    if (!addedFiles.some((file) => file.url === url && file.accountId === account.id)) {
      throw new AppError('PHOTO_NOT_FOUND', `The account has no upload at ${url}`);
    }
  }

  return () => {
    addUsage(transaction, addedFiles, documentPath);
    removeUsage(transaction, releasedFiles, documentPath, now);
  };
}

/** Releases every file that the document at `documentPath` shows. */
export async function prepareMediaRelease(
  transaction: Transaction,
  documentPath: string,
  now: Timestamp,
): Promise<PendingWrite> {
  const files = await readFilesUsedBy(transaction, documentPath);
  return () => removeUsage(transaction, files, documentPath, now);
}

/**
 * Records that the document at `documentPath`, such as a report, shows exactly `urls`, whichever
 * account uploaded them. The files then outlive their post and their account until
 * prepareMediaRelease. A URL that has no file is ignored.
 */
export async function prepareMediaRetention(
  transaction: Transaction,
  documentPath: string,
  urls: string[],
  now: Timestamp,
): Promise<PendingWrite> {
  const [releasePreviousFiles, files] = await Promise.all([
    prepareMediaRelease(transaction, documentPath, now),
    readFilesByUrl(transaction, urls),
  ]);
  return () => {
    releasePreviousFiles();
    addUsage(transaction, files, documentPath);
  };
}
