import type { CollectionReference } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';

type MediaChunk = { bytes: Buffer };

/** A Firestore document is limited to 1 MiB. */
export const MAX_CHUNK_BYTES = 900_000;
/** Ids are zero-padded, so their default order is the order of the bytes. */
const CHUNK_ID_LENGTH = 3;

function getChunkCollection(fileId: string): CollectionReference<MediaChunk> {
  return getCollection<MediaChunk>(`media/${fileId}/mediaChunks`);
}

/** Each chunk has a commit of its own, because the largest file exceeds a commit's 10 MiB. */
export async function writeChunks(fileId: string, bytes: Buffer): Promise<void> {
  const chunkCount = Math.ceil(bytes.length / MAX_CHUNK_BYTES);
  await Promise.all(
    Array.from({ length: chunkCount }, (_, index) =>
      getChunkCollection(fileId)
        .doc(String(index).padStart(CHUNK_ID_LENGTH, '0'))
        .set({ bytes: bytes.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES) }),
    ),
  );
}

export async function readChunks(fileId: string): Promise<Buffer> {
  const chunks = await getChunkCollection(fileId).get();
  return Buffer.concat(chunks.docs.map((chunk) => chunk.data().bytes));
}

export async function deleteChunks(fileId: string): Promise<void> {
  const chunks = await getChunkCollection(fileId).select().get();
  await Promise.all(chunks.docs.map((chunk) => chunk.ref.delete()));
}
