import { DAY_MS, HOUR_MS, type EpochMs } from '@domain/time';
import type { SeedEventDate } from './data/types';

export const SEED_TIME_ZONE = 'America/Sao_Paulo';
/** São Paulo has no daylight saving time. */
const UTC_OFFSET_MS = -3 * HOUR_MS;

const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: SEED_TIME_ZONE });

export function resolveEventDate(
  { minDaysAhead, weekday, hour }: SeedEventDate,
  now: EpochMs,
): EpochMs {
  const localMidnight = now - ((now + UTC_OFFSET_MS) % DAY_MS);
  let eventAt = localMidnight + minDaysAhead * DAY_MS + hour * HOUR_MS;
  if (eventAt <= now) eventAt += DAY_MS;
  while (weekday && weekdayFormat.format(eventAt).toLowerCase() !== weekday) eventAt += DAY_MS;
  return eventAt;
}
