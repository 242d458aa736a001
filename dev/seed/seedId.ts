import { createHash } from 'node:crypto';

const DOCUMENT_ID_LENGTH = 20;

/** The stable id of a seeded document. `key` is a profile's handle, or a post's or comment's slug. */
export function getSeedId(key: string): string {
  return createHash('sha256').update(key).digest('hex').slice(0, DOCUMENT_ID_LENGTH);
}
