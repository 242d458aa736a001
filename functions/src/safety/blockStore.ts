import type { DocumentReference } from 'firebase-admin/firestore';
import type { EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import type { Stored } from '../core/stored';

/** Server-only, because `blockedAccountId` would link the profiles of one account. */
type Block = {
  blockerProfileId: string;
  blockerAccountId: string;
  blockedProfileId: string;
  blockedAccountId: string;
  createdAt: EpochMs;
};

export const blocks = getCollection<Block>('blocks');

export function getBlockReference(
  blockerProfileId: string,
  blockedProfileId: string,
): DocumentReference<Stored<Block>> {
  return blocks.doc(`${blockerProfileId}_${blockedProfileId}`);
}
