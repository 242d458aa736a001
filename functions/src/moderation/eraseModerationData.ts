import { collections } from '../core/collections';
import { runTransaction } from '../core/transaction';
import { redactMention } from '../profiles/redactMention';
import { hiddenContents } from './hiddenContents';

const PAGE_SIZE = 100;

/** The reporter's note goes with the copy, because it may quote or name the author. */
export const ERASED_REPORT_FIELDS = { content: null, note: null };

/**
 * Erases one page of the copies of a deleted profile's content, and returns whether more may
 * remain. An open report keeps its copy until resolveReport erases it.
 */
export function eraseModerationData(profileId: string): Promise<boolean> {
  const undoCopyQuery = hiddenContents.where('profileId', '==', profileId);
  const mentionQuery = hiddenContents.where('target.mentions', 'array-contains', profileId);
  const noticeQuery = collections.moderationNotices.where('profileId', '==', profileId);
  // Filtering on the copy itself makes an erased report leave the query.
  const reportQuery = collections.reports
    .where('content.author.id', '==', profileId)
    .where('status', 'in', ['dismissed', 'actioned']);

  return runTransaction(async (transaction) => {
    const pages = await Promise.all([
      transaction.get(undoCopyQuery.limit(PAGE_SIZE)),
      transaction.get(mentionQuery.limit(PAGE_SIZE)),
      transaction.get(noticeQuery.limit(PAGE_SIZE)),
      transaction.get(reportQuery.limit(PAGE_SIZE)),
    ]);
    const [undoCopies, mentioningCopies, notices, reports] = pages;
    for (const snapshot of mentioningCopies.docs) {
      const { target } = snapshot.data();
      if (target.type !== 'comment') continue;
      transaction.update(snapshot.ref, {
        target: { ...target, ...redactMention(target, profileId) },
      });
    }
    for (const { ref } of [...undoCopies.docs, ...notices.docs]) transaction.delete(ref);
    for (const { ref } of reports.docs) transaction.update(ref, ERASED_REPORT_FIELDS);
    return pages.some((page) => page.size === PAGE_SIZE);
  });
}
