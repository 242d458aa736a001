import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { HOUR_MS } from '@domain/time';
import type { ServerContext } from '../core/context';
import { readDocument, runTransaction } from '../core/transaction';
import { jobHandlers } from './jobHandlers';
import { jobs, type JobProgress } from './jobQueue';

const MAX_RESUMED_JOBS = 100;

async function saveCursor(jobId: string, cursor: string | null): Promise<void> {
  await runTransaction(async (transaction) => {
    // A duplicate delivery may have finished and deleted the job already.
    const job = await readDocument(transaction, jobs.doc(jobId));
    if (job) transaction.update(jobs.doc(jobId), { cursor });
  });
}

/** Runs the remaining pages and deletes the job. After a failure it resumes at the saved cursor. */
export async function runJob(jobId: string, context: ServerContext): Promise<void> {
  const job = (await jobs.doc(jobId).get()).data();
  if (!job) return;

  const processPage = jobHandlers[job.kind];
  let progress: JobProgress = await processPage(job, context);
  while (!progress.isDone) {
    await saveCursor(jobId, progress.cursor);
    progress = await processPage({ targetId: job.targetId, cursor: progress.cursor }, context);
  }
  await jobs.doc(jobId).delete();
}

/** Trigger retries stop after 24 hours, but an erasure has to finish however long it takes. */
export async function resumeStalledJobs(context: ServerContext): Promise<void> {
  const cutoff = Timestamp.fromMillis(context.now.toMillis() - HOUR_MS);
  const stalledJobs = await jobs.where('createdAt', '<', cutoff).limit(MAX_RESUMED_JOBS).get();
  for (const { id } of stalledJobs.docs) {
    await runJob(id, context).catch((error: unknown) => logError(`Job ${id} failed`, error));
  }
}
