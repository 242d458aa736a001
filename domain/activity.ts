import { DAY_MS, type EpochMs } from './time';

export type ActivityPeriod = 'week' | 'month';

/** The value that `profile.lastActiveAt` takes for activity at `now`: the start of its UTC day. */
export function getActivityDay(now: EpochMs): EpochMs {
  return now - (now % DAY_MS);
}

export function getActivityPeriod(lastActiveAt: EpochMs, now: EpochMs): ActivityPeriod | null {
  const elapsedDays = (now - lastActiveAt) / DAY_MS;
  if (elapsedDays <= 7) return 'week';
  return elapsedDays <= 30 ? 'month' : null;
}
