import { POST_DURATIONS_DAYS } from './limits';
import type { PostDurationDays } from './post';
import { DAY_MS, type EpochMs } from './time';

export function calculateExpiry(durationDays: PostDurationDays, now: EpochMs): EpochMs {
  return now + durationDays * DAY_MS;
}

/** The shortest duration for which a post published at `now` lasts until `eventAt`, if any. */
export function findDurationCovering(eventAt: EpochMs, now: EpochMs): PostDurationDays | undefined {
  return POST_DURATIONS_DAYS.find((durationDays) => calculateExpiry(durationDays, now) >= eventAt);
}
