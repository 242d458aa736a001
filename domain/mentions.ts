import { HANDLE_CHARACTERS_PATTERN, normalizeHandle } from './handle';
import { HANDLE_LENGTH } from './limits';
import { findLinks, MAX_SCANNED_TEXT_LENGTH, type TextRange } from './textLinks';

/** The range of the whole @word at the caret, and its normalised text up to the caret. */
export type ActiveMention = TextRange & { query: string };

/** These scripts put no space between a mention and the adjacent word. */
const UNSPACED_SCRIPT = '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Thai}]';
/** Wider than a handle's alphabet, so that "@andré" is one invalid word and not "@andr". */
const WORD_CHARACTER = `(?!${UNSPACED_SCRIPT})[\\u0300-\\u036F\\p{L}\\p{Nd}\\p{Pc}]`;
const INVISIBLE = '\\p{Default_Ignorable_Code_Point}';
/** An @ that does not follow a word, and the word after it. */
const AT_WORD_PATTERN = new RegExp(
  `[@\\uFF20](?<!${WORD_CHARACTER}${INVISIBLE}*.)(?:${INVISIBLE}*${WORD_CHARACTER})*`,
  'gu',
);

/** Finds each @word that is not part of a URL or an address ("ana@x.com", "@ana@x.social"). */
function findAtWords(text: string): TextRange[] {
  if (text.length > MAX_SCANNED_TEXT_LENGTH) return [];
  const matches = [...text.matchAll(AT_WORD_PATTERN)];
  if (matches.length === 0) return [];

  const links = findLinks(text);
  return matches
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .filter(({ end }) => text[end] !== '@')
    .filter(({ start }) => !links.some((link) => link.start <= start && start < link.end));
}

/** Finds each mention of a well-formed handle, in order. A range includes the @. */
export function findMentions(text: string): (TextRange & { handle: string })[] {
  return findAtWords(text)
    .map(({ start, end }) => ({ start, end, handle: normalizeHandle(text.slice(start, end)) }))
    .filter(({ handle }) => isValidHandle(handle));
}

function isValidHandle(handle: string): boolean {
  return (
    handle.length >= HANDLE_LENGTH.min &&
    handle.length <= HANDLE_LENGTH.max &&
    HANDLE_CHARACTERS_PATTERN.test(handle)
  );
}

/** Returns the mentioned handles: lower case, unique, in order of first appearance. */
export function extractMentionHandles(text: string): string[] {
  return [...new Set(findMentions(text).map(({ handle }) => handle))];
}

/** Returns the mention being typed at `caretIndex`. Directly after the @, its `query` is ''. */
export function findActiveMention(text: string, caretIndex: number): ActiveMention | null {
  const range = findAtWords(text).find(({ start, end }) => start < caretIndex && caretIndex <= end);
  if (!range) return null;
  const query = normalizeHandle(text.slice(range.start, caretIndex));
  return query.length <= HANDLE_LENGTH.max ? { ...range, query } : null;
}

/**
 * Replaces `mention` with "@handle". The returned caret index follows any adjacent punctuation and
 * one space, so that the mention is no longer active.
 */
export function replaceActiveMention(
  text: string,
  mention: ActiveMention,
  handle: string,
): { text: string; caretIndex: number } {
  const punctuation = /^[,.;:!?)]+/.exec(text.slice(mention.end))?.[0] ?? '';
  const prefix = `${text.slice(0, mention.start)}@${handle}${punctuation} `;
  const suffix = text.slice(mention.end + punctuation.length).replace(/^ /, '');
  return { text: prefix + suffix, caretIndex: prefix.length };
}
