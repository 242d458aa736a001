import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import type { EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import type { AccountContext } from '../core/context';
import type { Stored } from '../core/stored';
import { readDocuments, type PendingWrite } from '../core/transaction';

export type MediaFile = {
  id: string;
  url: string;
  accountId: string;
  /** Paths of the documents that show the file. */
  usedBy: string[];
  /** Set while `usedBy` is empty. The clean-up job deletes by it. */
  unusedAt: EpochMs | null;
};

export const mediaFiles = getCollection<MediaFile>('media');

function writeUsage(
  transaction: Transaction,
  file: Stored<MediaFile>,
  usedBy: string[],
  now: Timestamp,
): void {
  transaction.update(mediaFiles.doc(file.id), { usedBy, unusedAt: usedBy.length > 0 ? null : now });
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
  const usedFiles = await readDocuments(
    transaction,
    mediaFiles.where('usedBy', 'array-contains', documentPath),
  );
  const addedUrls = urls
    .filter((url) => !externalMediaUrlPrefixes.some((prefix) => url.startsWith(prefix)))
    .filter((url) => !usedFiles.some((file) => file.url === url));
  const addedFiles =
    addedUrls.length > 0
      ? await readDocuments(transaction, mediaFiles.where('url', 'in', addedUrls))
      : [];
  for (const url of addedUrls) {
    if (!addedFiles.some((file) => file.url === url && file.accountId === account.id)) {
      throw new AppError('PHOTO_NOT_FOUND', `The account has no upload at ${url}`);
    }
  }

  return () => {
    for (const file of addedFiles)
      writeUsage(transaction, file, [...file.usedBy, documentPath], now);
    for (const file of usedFiles.filter(({ url }) => !urls.includes(url))) {
      const usedBy = file.usedBy.filter((path) => path !== documentPath);
      writeUsage(transaction, file, usedBy, now);
    }
  };
}
