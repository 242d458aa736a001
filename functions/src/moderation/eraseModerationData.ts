import { collections } from '../core/collections';
import { runTransaction } from '../core/transaction';
import { redactMention } from '../profiles/redactMention';
import { hiddenContents } from './hiddenContents';

const PAGE_SIZE = 100;

/**
 * Erases one page of the copies of a deleted profile's content and of the notes in its reports, and
 * returns whether more may remain. An open report stays whole until it is resolved.
 */
export function eraseModerationData(profileId: string): Promise<boolean> {
  const undoCopyQuery = hiddenContents.where('profileId', '==', profileId);
  const mentionQuery = hiddenContents.where('target.mentions', 'array-contains', profileId);
  const noticeQuery = collections.moderationNotices.where('profileId', '==', profileId);
  const resolvedReports = collections.reports.where('status', 'in', ['dismissed', 'actioned']);
  // Filtering on the erased field makes a report leave its query.
  const reportQuery = resolvedReports.where('content.author.id', '==', profileId);
  const noteQuery = resolvedReports
    .where('reporterProfileId', '==', profileId)
    .where('note', '!=', null);

  return runTransaction(async (transaction) => {
    const pages = await Promise.all([
      transaction.get(undoCopyQuery.limit(PAGE_SIZE)),
      transaction.get(mentionQuery.limit(PAGE_SIZE)),
      transaction.get(noticeQuery.limit(PAGE_SIZE)),
      transaction.get(reportQuery.limit(PAGE_SIZE)),
      transaction.get(noteQuery.limit(PAGE_SIZE)),
    ]);
    const [undoCopies, mentioningCopies, notices, reports, submittedReports] = pages;
    for (const snapshot of mentioningCopies.docs) {
      const { target } = snapshot.data();
      if (target.type !== 'comment') continue;
      transaction.update(snapshot.ref, {
        target: { ...target, ...redactMention(target, profileId) },
      });
    }
    for (const { ref } of [...undoCopies.docs, ...notices.docs]) transaction.delete(ref);
    // The reporter's note goes with the copy, because it may quote or name the author.
    for (const { ref } of reports.docs) transaction.update(ref, { content: null, note: null });
    for (const { ref } of submittedReports.docs) transaction.update(ref, { note: null });
    return pages.some((page) => page.size === PAGE_SIZE);
  });
}
