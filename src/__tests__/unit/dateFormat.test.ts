import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { i18n } from '@/i18n';
import { createDateFormatters } from '@/utils/dateFormat';

// A Friday, in the time zone of the test process.
const now = new Date('2027-01-15T10:00').getTime();

function createFormatters(language = 'en') {
  return createDateFormatters({ language, t: i18n.getFixedT(language), now });
}

describe('formatRelativeAge', () => {
  it.each([
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 min ago'],
    [2 * HOUR_MS, '2 h ago'],
    [DAY_MS, '1 day ago'],
    [6 * DAY_MS, '6 days ago'],
    [7 * DAY_MS, 'Jan 8'],
  ])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(createFormatters().formatRelativeAge(now - ageMs)).toBe(expected);
  });

  it('formats a time ahead of the device clock as "just now"', () => {
    expect(createFormatters().formatRelativeAge(now + HOUR_MS)).toBe('just now');
  });
});

describe('formatListTime', () => {
  it.each([
    ['2027-01-15T09:38', /^9:38\sAM$/],
    ['2027-01-14T23:59', /^Yesterday$/],
    ['2027-01-11T12:00', /^Mon$/],
    ['2027-01-08T12:00', /^Jan 8$/],
    ['2026-12-20T12:00', /^Dec 20, 2026$/],
  ])('formats %s as %s', (localTime, expected) => {
    expect(createFormatters().formatListTime(Date.parse(localTime))).toMatch(expected);
  });
});

describe('formatDaySeparator', () => {
  it.each([
    ['2027-01-15T00:00', 'Today'],
    ['2027-01-14T23:59', 'Yesterday'],
    ['2027-01-13T23:59', 'Wed, Jan 13'],
  ])('formats %s as "%s"', (localTime, expected) => {
    expect(createFormatters().formatDaySeparator(Date.parse(localTime))).toBe(expected);
  });
});

describe('formatEventDate', () => {
  const eventAt = Date.parse('2027-01-16T00:00Z');

  it.each([
    ['America/Sao_Paulo', 'sex., 15 de jan. · 21:00'],
    ['Australia/Brisbane', 'sáb., 16 de jan. · 10:00'],
  ])('uses the day and the time of %s', (timeZone, expected) => {
    expect(createFormatters('pt-BR').formatEventDate(eventAt, timeZone)).toBe(expected);
  });

  it("uses the device's time zone for a name that the device does not know", () => {
    const localTime = Date.parse('2027-01-15T21:00');

    const text = createFormatters('pt-BR').formatEventDate(localTime, 'America/Unknown');

    expect(text).toBe('sex., 15 de jan. · 21:00');
  });
});

describe('formatAgendaDay', () => {
  it.each([
    ['2027-01-15T17:59', 'en', 'Today'],
    ['2027-01-15T18:00', 'en', 'Tonight'],
    ['2027-01-15T23:00', 'pt-BR', 'Hoje à noite'],
    ['2027-01-16T00:00', 'en', 'Tomorrow'],
    ['2027-01-17T21:00', 'en', 'Sun 17'],
    ['2027-01-17T21:00', 'pt-BR', 'Dom 17'],
    ['2027-01-22T21:00', 'en', 'Fri 22'],
    ['2027-02-05T21:00', 'en', 'Feb 5'],
  ])('formats %s in %s as "%s"', (localTime, language, expected) => {
    expect(createFormatters(language).formatAgendaDay(Date.parse(localTime))).toBe(expected);
  });
});
