import { Timestamp, type Query } from 'firebase-admin/firestore';
import { DAY_MS } from '@domain/time';
import type { ServerContext } from '../core/context';
import type { Stored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';
import { deleteChunks } from './mediaChunks';
import { mediaFiles, type MediaFile } from './mediaUsage';

const UNUSED_FILE_RETENTION_MS = 7 * DAY_MS;
const PAGE_SIZE = 50;

/** Clears the URL first and deletes the document last, so an interrupted removal is repeated. */
export async function removeFileIfUnused(fileId: string): Promise<void> {
  const reference = mediaFiles.doc(fileId);
  const isUsed = await runTransaction(async (transaction) => {
    const file = await readDocument(transaction, reference);
    if (!file) return false;
    if (file.usedBy.length > 0) return true;
    transaction.update(reference, { url: null });
    return false;
  });
  if (isUsed) return;
  await deleteChunks(fileId);
  await reference.delete();
}

/** Removes one page of the unused files among `files`, and returns whether more may remain. */
export async function removeUnusedFilePage(files: Query<Stored<MediaFile>>): Promise<boolean> {
  const page = await files.where('usedBy', '==', []).limit(PAGE_SIZE).get();
  await Promise.all(page.docs.map(({ id }) => removeFileIfUnused(id)));
  return page.size === PAGE_SIZE;
}

/** Removes abandoned drafts' uploads, interrupted uploads and files that were released. */
export async function removeExpiredMedia({ now }: ServerContext): Promise<void> {
  const cutoff = Timestamp.fromMillis(now.toMillis() - UNUSED_FILE_RETENTION_MS);
  let hasMore = true;
  while (hasMore) hasMore = await removeUnusedFilePage(mediaFiles.where('unusedAt', '<=', cutoff));
}
