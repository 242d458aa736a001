import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '@domain/errors';
import { MAX_PROFILES_PER_ACCOUNT, PROFILE_RATE_LIMITS, type RateLimit } from '@domain/limits';
import type { EpochMs } from '@domain/time';
import { getCollection } from './collections';
import type { AccountContext } from './context';
import { readDocument, type PendingWrite } from './transaction';

/** `key` becomes a document id, so it must hold no personal data and no slash. */
export type Quota = RateLimit & { key: string };

const rateLimits = getCollection<{ useTimes: EpochMs[]; purgeAt: EpochMs }>('rateLimits');

/** Counts one use against each quota's rolling window, or throws RATE_LIMITED. */
export async function prepareQuotaUse(
  transaction: Transaction,
  quotas: Quota[],
  now: Timestamp,
): Promise<PendingWrite> {
  const nowMs = now.toMillis();
  const usages = await Promise.all(
    quotas.map(({ key }) => readDocument(transaction, rateLimits.doc(key))),
  );
  const windows = quotas.map((quota, index) => {
    const useTimes = usages[index]?.useTimes ?? [];
    return { ...quota, useTimes: useTimes.filter((time) => time > nowMs - quota.windowMs) };
  });

  const fullWindows = windows.filter(({ useTimes, maxCount }) => useTimes.length >= maxCount);
  if (fullWindows.length > 0) {
    const retryAt = Math.max(
      ...fullWindows.map(({ useTimes, windowMs }) => Math.min(...useTimes) + windowMs),
    );
    const keys = fullWindows.map(({ key }) => key).join(', ');
    throw new AppError('RATE_LIMITED', `Quota exhausted for ${keys}`, { retryAt });
  }

  return () => {
    for (const { key, useTimes, windowMs } of windows) {
      transaction.set(rateLimits.doc(key), {
        useTimes: [...useTimes, nowMs],
        purgeAt: Timestamp.fromMillis(nowMs + windowMs),
      });
    }
  };
}

/** Also counts against the account, so recreating a profile does not reset the quota. */
export function prepareProfileQuotaUse(
  transaction: Transaction,
  action: keyof typeof PROFILE_RATE_LIMITS,
  profileId: string,
  { account, now }: AccountContext,
): Promise<PendingWrite> {
  const { maxCount, windowMs } = PROFILE_RATE_LIMITS[action];
  const accountMaxCount = maxCount * MAX_PROFILES_PER_ACCOUNT;
  return prepareQuotaUse(
    transaction,
    [
      { key: `${action}_profile_${profileId}`, maxCount, windowMs },
      { key: `${action}_account_${account.id}`, maxCount: accountMaxCount, windowMs },
    ],
    now,
  );
}
