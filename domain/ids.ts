import { z } from 'zod';

/** A Firestore auto-id. The app generates it, so a retried request cannot create a duplicate. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9]{20}$/);

export const pairIdSchema = z.string().regex(/^[A-Za-z0-9]{20}_[A-Za-z0-9]{20}$/);

/** False for a malformed id from a link, which Firestore could read as a path. */
export function isDocumentId(text: string): boolean {
  return documentIdSchema.safeParse(text).success;
}

export function sortProfileIds(firstId: string, secondId: string): [string, string] {
  return firstId < secondId ? [firstId, secondId] : [secondId, firstId];
}

/** The id of the one conversation, and of the one connection, between two profiles. */
export function getPairId(firstProfileId: string, secondProfileId: string): string {
  return sortProfileIds(firstProfileId, secondProfileId).join('_');
}
