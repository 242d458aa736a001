import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs } from '@domain/time';
import { createZonedDateTimeFormat } from '@domain/zonedDateTimeFormat';

const DAYS_PER_WEEK = 7;
const EVENING_START_HOUR = 18;

const PATTERNS = {
  time: { hour: 'numeric', minute: '2-digit' },
  hourOfDay: { hour: '2-digit', hourCycle: 'h23' },
  dayOfMonth: { day: 'numeric' },
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'short' },
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type PatternName = keyof typeof PATTERNS;

/** Each `timeZone` is an IANA name and defaults to the device's zone. */
export type DateFormatters = {
  /** "just now", "5 min ago", "2 h ago", "3 days ago", then "Jan 2". */
  formatRelativeAge: (time: EpochMs) => string;
  /** "9:38 AM", "Yesterday", "Mon", then "Jan 2". */
  formatListTime: (time: EpochMs) => string;
  /** "Today", "Yesterday", then "Mon, Jan 4". */
  formatDaySeparator: (time: EpochMs) => string;
  /** "Jan 2", with the year when it is not the current one. */
  formatLocalDate: (time: EpochMs) => string;
  /** "9:38 AM". */
  formatClockTime: (time: EpochMs, timeZone?: string) => string;
  /** "Fri, Jan 15". */
  formatEventDay: (time: EpochMs, timeZone?: string) => string;
  /** "Fri, Jan 15 · 9:00 PM". */
  formatEventDate: (time: EpochMs, timeZone?: string) => string;
  /** "Today", "Tonight", "Tomorrow", "Fri 15" in the current month, then "Feb 5". */
  formatAgendaDay: (time: EpochMs, timeZone?: string) => string;
};

// Constructing an Intl formatter is slow on Hermes, and lists format a date for each row.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  language: string,
  patternName: PatternName,
  timeZone?: string,
): Intl.DateTimeFormat {
  const cacheKey = [language, patternName, timeZone].join(' ');
  let dateTimeFormat = dateTimeFormats.get(cacheKey);
  if (!dateTimeFormat) {
    dateTimeFormat = createZonedDateTimeFormat(language, PATTERNS[patternName], timeZone);
    dateTimeFormats.set(cacheKey, dateTimeFormat);
  }
  return dateTimeFormat;
}

/** Calendar days since the epoch in the device's zone, unaffected by daylight saving changes. */
function getLocalDayIndex(time: EpochMs): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

type FormatContext = { language: string; t: TFunction; now: EpochMs };

/** Components call `useFormatters()`, which supplies the current language and time. */
export function createDateFormatters({ language, t, now }: FormatContext): DateFormatters {
  function getElapsedDayCount(time: EpochMs): number {
    return getLocalDayIndex(now) - getLocalDayIndex(time);
  }

  function formatDay(time: EpochMs, currentYearPattern: PatternName, timeZone?: string): string {
    const isCurrentYear = new Date(time).getFullYear() === new Date(now).getFullYear();
    const patternName = isCurrentYear ? currentYearPattern : 'fullDate';
    return getDateTimeFormat(language, patternName, timeZone).format(time);
  }

  function formatLocalDate(time: EpochMs): string {
    return formatDay(time, 'monthDay');
  }

  function formatClockTime(time: EpochMs, timeZone?: string): string {
    return getDateTimeFormat(language, 'time', timeZone).format(time);
  }

  function formatEventDay(time: EpochMs, timeZone?: string): string {
    return formatDay(time, 'weekdayMonthDay', timeZone);
  }

  function formatEventDate(time: EpochMs, timeZone?: string): string {
    return `${formatEventDay(time, timeZone)} · ${formatClockTime(time, timeZone)}`;
  }

  function formatAgendaDay(time: EpochMs, timeZone?: string): string {
    function formatPart(patternName: PatternName, instant = time): string {
      return getDateTimeFormat(language, patternName, timeZone).format(instant);
    }

    const date = formatPart('fullDate');
    if (date === formatPart('fullDate', now)) {
      const isEvening = parseInt(formatPart('hourOfDay'), 10) >= EVENING_START_HOUR;
      return t(isEvening ? 'common.time.tonight' : 'common.time.today');
    }
    if (date === formatPart('fullDate', now + DAY_MS)) return t('common.time.tomorrow');
    const isCurrentMonth = formatPart('yearMonth') === formatPart('yearMonth', now);
    if (!isCurrentMonth) return formatDay(time, 'monthDay', timeZone);

    // Portuguese abbreviates a weekday in lower case with a full stop, as in "sex.".
    const weekday = formatPart('weekday').replace('.', '');
    return `${weekday.charAt(0).toUpperCase()}${weekday.slice(1)} ${formatPart('dayOfMonth')}`;
  }

  function formatRelativeAge(time: EpochMs): string {
    const ageMs = now - time;
    const minutes = Math.floor(ageMs / MINUTE_MS);
    const hours = Math.floor(ageMs / HOUR_MS);
    const days = Math.floor(ageMs / DAY_MS);
    if (minutes < 1) return t('common.time.now');
    if (hours < 1) return t('common.time.minutesAgo', { minutes });
    if (days < 1) return t('common.time.hoursAgo', { hours });
    if (days < DAYS_PER_WEEK) return t('common.time.daysAgo', { count: days });
    return formatLocalDate(time);
  }

  function formatListTime(time: EpochMs): string {
    const dayCount = getElapsedDayCount(time);
    if (dayCount <= 0) return formatClockTime(time);
    if (dayCount === 1) return t('common.time.yesterday');
    if (dayCount < DAYS_PER_WEEK) return getDateTimeFormat(language, 'weekday').format(time);
    return formatLocalDate(time);
  }

  function formatDaySeparator(time: EpochMs): string {
    const dayCount = getElapsedDayCount(time);
    if (dayCount === 0) return t('common.time.today');
    if (dayCount === 1) return t('common.time.yesterday');
    return formatDay(time, 'weekdayMonthDay');
  }

  return {
    formatRelativeAge,
    formatListTime,
    formatDaySeparator,
    formatLocalDate,
    formatClockTime,
    formatEventDay,
    formatEventDate,
    formatAgendaDay,
  };
}
