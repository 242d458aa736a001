import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { readDocument, runTransaction, type PendingWrite } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { prepareMediaRelease } from '../media/mediaUsage';
import { queryOpenReports } from '../safety/openReports';
import { prepareContentHide } from './hideContent';
import { prepareSuspension } from './suspensions';

/** A profile's erasure skips what an open report holds, so it runs again when that is resolved. */
async function prepareDeferredErasures(
  transaction: Transaction,
  profileIds: string[],
  now: Timestamp,
): Promise<PendingWrite> {
  const profiles = await Promise.all(
    profileIds.map((id) => readDocument(transaction, collections.profiles.doc(id))),
  );
  const deletedProfileIds = profileIds.filter((_, index) => !profiles[index]);
  return () => {
    for (const id of deletedProfileIds) enqueueJob(transaction, 'eraseProfile', id, now);
  };
}

/**
 * Applies one decision to every open report of the report's target. 'suspend' hides the content
 * too, because no open report remains from which to hide it. Idempotent by `actionId`.
 */
export function resolveReport(
  { profileId, actionId, reportId, decision }: ParsedInput<'resolveReport'>,
  { account, now }: AccountContext,
): Promise<void> {
  const actionReference = collections.moderationActions.doc(actionId);

  return runTransaction(async (transaction) => {
    const [storedAction, report] = await Promise.all([
      readDocument(transaction, actionReference),
      readDocument(transaction, collections.reports.doc(reportId)),
    ]);
    if (storedAction) return;
    if (report?.status !== 'open') {
      throw new AppError('REPORT_ALREADY_RESOLVED', `reportId ${reportId} is not an open report`);
    }

    const { targetType, targetPath, targetProfileId } = report;
    const [openReports, hideContent, suspendAccount] = await Promise.all([
      transaction.get(queryOpenReports(targetPath)),
      decision === 'dismiss' ? null : prepareContentHide(transaction, actionId, report, now),
      decision === 'suspend'
        ? prepareSuspension(transaction, actionId, targetProfileId, account.id)
        : null,
    ]);
    const photoReleases = await Promise.all(
      openReports.docs.map(({ ref }) => prepareMediaRelease(transaction, ref.path, now)),
    );
    const reporterIds = openReports.docs.map((snapshot) => snapshot.data().reporterProfileId);
    const enqueueErasures = await prepareDeferredErasures(
      transaction,
      [targetProfileId, ...reporterIds],
      now,
    );

    hideContent?.();
    suspendAccount?.();
    for (const releasePhotos of photoReleases) releasePhotos();
    for (const { ref } of openReports.docs) {
      transaction.update(ref, { status: decision === 'dismiss' ? 'dismissed' : 'actioned' });
    }
    enqueueErasures();
    transaction.create(actionReference, {
      id: actionId,
      moderatorProfileId: profileId,
      decision,
      targetType,
      targetPath,
      targetProfileId,
      reportIds: openReports.docs.map(({ id }) => id),
      createdAt: now,
      undoneAt: null,
      undoneByProfileId: null,
    });
  });
}
