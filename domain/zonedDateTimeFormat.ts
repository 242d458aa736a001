/**
 * Formats in the device's zone when `timeZone` is undefined or unknown to it. Hermes takes its zones
 * from the operating system, so a name that the author's phone and the server accept can throw here.
 */
export function createZonedDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
  timeZone: string | undefined,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat(locale, options);
  }
}
