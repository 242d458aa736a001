import { getFirestore, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import type { JobHandler } from './jobQueue';

/** Erases one page, which then leaves the step's query, and returns whether more may remain. */
type ErasureStep = (targetId: string, context: ServerContext) => Promise<boolean>;

export const DELETION_PAGE_SIZE = 200;

/** Runs `steps` in their declared order. The job's cursor is the name of the current step. */
export function createErasureJob(steps: Record<string, ErasureStep>): JobHandler {
  const stepNames = Object.keys(steps);
  const stepFunctions = Object.values(steps);
  return async ({ targetId, cursor }, context) => {
    // Steps are idempotent, so a cursor that names none of them starts at the first.
    const index = Math.max(0, stepNames.indexOf(cursor ?? ''));
    const hasMore = await stepFunctions[index]?.(targetId, context);
    const nextStepName = stepNames[hasMore ? index : index + 1];
    return nextStepName ? { isDone: false, cursor: nextStepName } : { isDone: true };
  };
}

/** Deletes one page of the documents that match `query`, and returns whether more may remain. */
export async function deleteDocumentPage(query: Query): Promise<boolean> {
  const page = await query.select().limit(DELETION_PAGE_SIZE).get();
  const batch = getFirestore().batch();
  for (const { ref } of page.docs) batch.delete(ref);
  await batch.commit();
  return page.size === DELETION_PAGE_SIZE;
}
