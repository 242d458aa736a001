import { getPairId } from '@domain/ids';
import type { ReportTarget } from '@domain/moderation';
import type { EpochMs } from '@domain/time';
import { collections } from '@functions/core/collections';
import { setModeratorRole } from '@functions/moderation/setModeratorRole';
import { TEST_LOGINS } from '../testLogins';
import { BLOCK, BLOCKED_TERMS, MODERATOR_HANDLE, REPORTS } from './data/moderation';
import type { SeedReport } from './data/types';
import { createSeedApi, getProfilePair } from './seedApi';
import { getSeedId } from './seedId';

function buildReportTarget({ reporter, target }: SeedReport): ReportTarget {
  const id = getSeedId(target.key);
  if (target.type !== 'message') return { type: target.type, id };
  const conversationId = getPairId(getSeedId(reporter), getSeedId(target.sender));
  return { type: 'message', id, conversationId };
}

async function seedReport(report: SeedReport, now: EpochMs): Promise<void> {
  const { reporter, reason, note, ageMs, decision } = report;
  const target = buildReportTarget(report);
  await createSeedApi(reporter, now - ageMs).submitReport({
    profileId: getSeedId(reporter),
    target,
    fields: { reason, note },
  });
  if (!decision) return;

  // The server generates a report's id and does not return it.
  const [snapshot] = (await collections.reports.where('targetId', '==', target.id).get()).docs;
  if (!snapshot) throw new Error(`No report exists for the target '${report.target.key}'`);
  await createSeedApi(MODERATOR_HANDLE, now - ageMs).resolveReport({
    profileId: getSeedId(MODERATOR_HANDLE),
    actionId: getSeedId(`${report.target.key}/${decision}`),
    reportId: snapshot.id,
    decision,
  });
}

export async function seedModeration(now: EpochMs): Promise<void> {
  await setModeratorRole(TEST_LOGINS.moderator, true);
  for (const report of REPORTS) await seedReport(report, now);
  for (const term of BLOCKED_TERMS) {
    await createSeedApi(MODERATOR_HANDLE, now).setBlockedTerm({ term, isBlocked: true });
  }
  await createSeedApi(BLOCK.blocker, now - BLOCK.ageMs).blockProfile({
    ...getProfilePair(BLOCK.blocker, BLOCK.blocked),
    isForAllProfiles: false,
  });
}
