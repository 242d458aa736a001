import { find } from 'linkifyjs';

/** Indexes into a string, in UTF-16 code units. `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** Above every stored text's limit. Longer text is not scanned, as linkifyjs is quadratic at worst. */
export const MAX_SCANNED_TEXT_LENGTH = 4096;

/** Finds URLs of any scheme and e-mail addresses (as mailto: URLs), in order. */
export function findLinks(text: string): (TextRange & { url: string })[] {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) return [];
  return find(text, { defaultProtocol: 'https' }).map(({ start, end, href }) => ({
    start,
    end,
    // Android matches schemes case-sensitively, and keyboards capitalise "Https".
    url: href.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase()),
  }));
}
