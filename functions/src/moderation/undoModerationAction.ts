import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import type { ModerationAction } from '@domain/moderation';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import type { Stored } from '../core/stored';
import {
  readDocument,
  readDocuments,
  runTransaction,
  type PendingWrite,
} from '../core/transaction';
import { prepareMediaRetention } from '../media/mediaUsage';
import { queryOpenReports } from '../safety/openReports';
import { prepareContentRestore } from './restoreContent';
import { prepareSuspensionUndo } from './suspensions';

/** Skips a reporter who has reported the target again, so each keeps one open report. */
async function prepareReportReopening(
  transaction: Transaction,
  { reportIds, targetPath }: Stored<ModerationAction>,
  now: Timestamp,
): Promise<PendingWrite> {
  const [resolvedReports, openReports] = await Promise.all([
    Promise.all(reportIds.map((id) => readDocument(transaction, collections.reports.doc(id)))),
    readDocuments(transaction, queryOpenReports(targetPath)),
  ]);
  const openReporterIds = openReports.map((report) => report.reporterProfileId);
  const reports = resolvedReports
    .filter((report) => report !== undefined)
    .filter((report) => !openReporterIds.includes(report.reporterProfileId));
  const photoRetentions = await Promise.all(
    reports.map(({ id, content }) =>
      prepareMediaRetention(
        transaction,
        collections.reports.doc(id).path,
        content?.photos ?? [],
        now,
      ),
    ),
  );
  return () => {
    for (const { id } of reports)
      transaction.update(collections.reports.doc(id), { status: 'open' });
    for (const retainPhotos of photoRetentions) retainPhotos();
  };
}

/** Idempotent. The action stays on record, with who undid it and when. */
export function undoModerationAction(
  { profileId, actionId }: ParsedInput<'undoModerationAction'>,
  { now }: AccountContext,
): Promise<void> {
  const reference = collections.moderationActions.doc(actionId);

  return runTransaction(async (transaction) => {
    const action = await readDocument(transaction, reference);
    if (!action)
      throw new AppError('REPORT_TARGET_NOT_FOUND', `actionId ${actionId} does not exist`);
    if (action.undoneAt !== null) return;
    const [reopenReports, restoreContent, undoSuspension] = await Promise.all([
      prepareReportReopening(transaction, action, now),
      prepareContentRestore(transaction, actionId, now),
      prepareSuspensionUndo(transaction, actionId),
    ]);

    reopenReports();
    restoreContent?.();
    undoSuspension?.();
    transaction.update(reference, { undoneAt: now, undoneByProfileId: profileId });
  });
}
