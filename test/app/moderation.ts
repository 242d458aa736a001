import { DEV_PROJECT_ID } from '@dev/emulatorConfig';
import { DAY_MS } from '@domain/time';
import { createTestProfile } from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { AUTH_URL, postJson } from '@test/support/emulator';
import { fetchStoredDocuments, updateStoredDocument } from './adminFirestore';

const QUEUE_TIME_ORIGIN_MS = Date.UTC(2060, 0);

/** Does what setModeratorRole does, which needs firebase-admin. */
export async function grantModeratorRole({ uid }) {
  await postJson(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/projects/${DEV_PROJECT_ID}/accounts:update`,
    { localId: uid, customAttributes: JSON.stringify({ moderator: true }) },
    'owner',
  );
  await updateStoredDocument(`accounts/${uid}`, { role: 'moderator' });
}

export async function createModeratorProfile() {
  const moderator = await createTestProfile({ name: `Marta ${createTestId()}` });
  await grantModeratorRole(moderator.account);
  return moderator;
}

export function fetchStoredReports(target) {
  return fetchStoredDocuments('reports', 'targetId', target.id);
}

/**
 * Returns the report. All tests share the queue, which is oldest first, so each report is backdated
 * further than the one before it and is on the first page.
 */
export async function enqueueTestReport(reporter, type, target, fields = {}) {
  await reporter.api.submitReport({
    profileId: reporter.id,
    target: { type, id: target.id, conversationId: target.conversationId },
    fields: { reason: 'spam', note: '', ...fields },
  });
  const reports = await fetchStoredReports(target);
  const report = reports.find(({ reporterProfileId }) => reporterProfileId === reporter.id);
  const createdAt = new Date(QUEUE_TIME_ORIGIN_MS - Date.now());
  await updateStoredDocument(`reports/${report.id}`, { createdAt });
  return report;
}

/** Postdates the action, so that other tests' actions leave it on the history's first page. */
export async function decideTestReport(moderator, { id: reportId }, decision) {
  const actionId = createTestId();
  await moderator.api.resolveReport({ profileId: moderator.id, actionId, reportId, decision });
  const createdAt = new Date(Date.now() + DAY_MS);
  await updateStoredDocument(`moderationActions/${actionId}`, { createdAt });
}
