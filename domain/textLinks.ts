import { find } from 'linkifyjs';

/** Indexes into a string, in UTF-16 code units. `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** Bounds the cost of a scan. It exceeds the length limit of every stored text. */
export const MAX_SCANNED_TEXT_LENGTH = 4096;

/** Smart punctuation, emoji and invisible characters, which linkifyjs would include in a URL. */
const URL_DELIMITER_PATTERN =
  /[\p{Pi}\p{Pf}\u2014\u2026\u3001\u3002\uFF0C\p{Extended_Pictographic}\p{Emoji_Presentation}\p{Default_Ignorable_Code_Point}]/gu;

/** Finds URLs of any scheme and e-mail addresses (as mailto: URLs), in order. */
export function findLinks(text: string): (TextRange & { url: string })[] {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) return [];
  // The replacement has the same length, so indexes remain valid for `text`.
  const maskedText = text.replace(URL_DELIMITER_PATTERN, (match) => ' '.repeat(match.length));
  return find(maskedText, { defaultProtocol: 'https' }).map(({ start, end, href }) => ({
    start,
    end,
    // Android matches schemes case-sensitively, and keyboards capitalise "Https".
    url: href.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase()),
  }));
}
