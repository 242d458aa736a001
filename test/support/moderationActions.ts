import { collections } from '@functions/core/collections';
import { setModeratorRole } from '@functions/moderation/setModeratorRole';
import { createTestId } from './builders';
import { createInProcessProfile } from './profilePairs';
import { fetchDocuments } from './storedState';

export async function createTestModerator() {
  const moderator = await createInProcessProfile();
  await setModeratorRole(moderator.account.email, true);
  return moderator;
}

export function fetchReports(target) {
  return fetchDocuments(collections.reports.where('targetId', '==', target.id));
}

/** Reports a post, comment, profile or message, and returns the open report. */
export async function submitTestReport(reporter, type, target, fields = {}) {
  await reporter.api.submitReport({
    profileId: reporter.id,
    target: { type, id: target.id, conversationId: target.conversationId },
    fields: { reason: 'spam', note: '', ...fields },
  });
  return (await fetchReports(target)).find(
    (report) => report.reporterProfileId === reporter.id && report.status === 'open',
  );
}

/** Returns the action's id. */
export async function resolveTestReport(moderator, report, decision, actionId = createTestId()) {
  await moderator.api.resolveReport({
    profileId: moderator.id,
    actionId,
    reportId: report.id,
    decision,
  });
  return actionId;
}

/** The moderator reports the target and resolves that report. Returns the action's id. */
export async function moderateTestTarget(moderator, decision, type, target) {
  return resolveTestReport(moderator, await submitTestReport(moderator, type, target), decision);
}

export function undoTestAction(moderator, actionId) {
  return moderator.api.undoModerationAction({ profileId: moderator.id, actionId });
}
