/** Joins the non-empty `details` into one line, such as "Band · 3 km". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  // A no-break space keeps a count or a distance on one line with its unit.
  return details
    .filter(Boolean)
    .join(' · ')
    .replace(/(\d) (?=\p{L})/gu, '$1\u00A0');
}
