import { normalizeSearchText } from './text';

/** Joins the normalised words, so that "AC/DC", "ac dc" and "acdc" have the same key. */
export function buildSearchKey(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

/** Returns the search key from each word onwards: "São Paulo" gives "saopaulo" and "paulo". */
export function buildWordKeys(text: string): string[] {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  return words.map((_, index) => words.slice(index).join(''));
}
