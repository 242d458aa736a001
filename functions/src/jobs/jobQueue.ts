import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { EpochMs } from '@domain/time';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

export type JobKind =
  | 'notifyNearbyProfiles'
  | 'syncProfilePosts'
  | 'syncPostVisibility'
  | 'erasePost'
  | 'eraseProfile'
  | 'eraseOrphanedConversations'
  | 'eraseAccount';

/** Work that is too large for one transaction. It holds an id only and reads current documents. */
export type Job = { kind: JobKind; targetId: string; cursor: string | null; createdAt: EpochMs };

export type JobPosition = Pick<Job, 'targetId' | 'cursor'>;
export type JobProgress = { isDone: true } | { isDone: false; cursor: string | null };

/** Processes the page after `cursor`. It may run again, or concurrently, for the same page. */
export type JobHandler = (position: JobPosition, context: ServerContext) => Promise<JobProgress>;

export const jobs = getCollection<Job>('jobs');

/** Commits the job together with the change that causes it, so neither exists without the other. */
export function enqueueJob(
  transaction: Transaction,
  kind: JobKind,
  targetId: string,
  now: Timestamp,
): void {
  transaction.create(jobs.doc(), { kind, targetId, cursor: null, createdAt: now });
}
