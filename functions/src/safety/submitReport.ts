import type { ParsedInput } from '@domain/callables';
import { AppError } from '@domain/errors';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { runTransaction } from '../core/transaction';
import { prepareMediaRetention } from '../media/mediaUsage';
import { queryOpenReports } from './openReports';
import { copyReportTarget } from './reportedContent';

/** Does nothing while the profile has an open report on the target. A block does not prevent it. */
export function submitReport(
  { profileId, target, fields }: ParsedInput<'submitReport'>,
  context: AccountContext,
): Promise<void> {
  const reference = collections.reports.doc();

  return runTransaction(async (transaction) => {
    const copy = await copyReportTarget(transaction, target, profileId);
    if (!copy) {
      throw new AppError(
        'REPORT_TARGET_NOT_FOUND',
        `${profileId} cannot read ${target.type} ${target.id}`,
      );
    }
    const ownReports = await transaction.get(
      queryOpenReports(copy.targetPath).where('reporterProfileId', '==', profileId).limit(1),
    );
    if (!ownReports.empty) return;
    const [consumeQuota, retainPhotos] = await Promise.all([
      prepareProfileQuotaUse(transaction, 'report', profileId, context),
      prepareMediaRetention(transaction, reference.path, copy.content.photos, context.now),
    ]);

    consumeQuota();
    retainPhotos();
    transaction.create(reference, {
      ...copy,
      id: reference.id,
      reporterProfileId: profileId,
      targetType: target.type,
      targetId: target.id,
      targetProfileId: copy.content.author.id,
      reason: fields.reason,
      note: fields.note || null,
      status: 'open',
      createdAt: context.now,
    });
  });
}
