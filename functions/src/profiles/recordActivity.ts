import { Timestamp } from 'firebase-admin/firestore';
import { getActivityDay } from '@domain/activity';
import type { ParsedInput } from '@domain/callables';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { runTransaction } from '../core/transaction';
import { loadProfile } from './loadProfile';

/** Writes `lastActiveAt` at most once a day. */
export async function recordActivity(
  { profileId }: ParsedInput<'recordActivity'>,
  { now }: AccountContext,
): Promise<void> {
  const activityDay = getActivityDay(now.toMillis());
  await runTransaction(async (transaction) => {
    const profile = await loadProfile(transaction, profileId);
    if (profile.lastActiveAt.toMillis() >= activityDay) return;
    transaction.update(collections.profiles.doc(profileId), {
      lastActiveAt: Timestamp.fromMillis(activityDay),
    });
  });
}
