import { normalizeSearchText } from './text';

/**
 * Returns the first of `terms` that occurs in `text` as a whole word or phrase, or null. Ignores
 * accents, case, invisible characters and the punctuation between words.
 */
export function findBlockedTerm(text: string, terms: readonly string[]): string | null {
  const words = normalizeSearchText(text);
  if (words === '') return null;
  const paddedWords = ` ${words} `;
  return terms.find((term) => paddedWords.includes(` ${normalizeSearchText(term)} `)) ?? null;
}
