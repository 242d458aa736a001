const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Tab, the blank Braille cell and the Hangul fillers, which all render as a space. */
const BLANK_PATTERN = /[\t\u2800\u3164\uFFA0]/g;
/** Control characters other than the line feed, and unpaired surrogates. */
const CONTROL_PATTERN = /(?!\n)[\p{Cc}\p{Cs}]/gu;
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Soft hyphen, zero-width spaces, byte order mark and the placeholder that iOS dictation leaves. */
const ZERO_WIDTH_PATTERN = /[\u00AD\u200B\u2060-\u2064\uFEFF\uFFF9-\uFFFC]/g;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
/**
 * Joiners, variation selectors and tags at a position where they have no effect. Emoji, keycaps
 * (U+20E3) and scripts such as Persian or Devanagari need theirs, so those do not match.
 */
const REDUNDANT_INVISIBLE_PATTERN =
  /(?<=^|[\u0300-\u036F]|[\s\p{P}\p{ASCII}\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}])(?<!\p{Extended_Pictographic})\p{Default_Ignorable_Code_Point}+(?!\u20E3)/gu;
/** No script stacks more marks, and String.normalize is quadratic in the length of a stack. */
const EXCESS_MARKS_PATTERN = /(\p{M}{10})\p{M}+/gu;
/** Marks that people omit when they search. In other scripts a mark is a vowel or a consonant. */
const ACCENT_PATTERN =
  /(?<=[\d\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+/gu;
/** U+02B9 to U+02BF are apostrophes that Unicode classifies as letters. */
const NON_WORD_PATTERN = /[^\p{L}\p{M}\p{N}]\p{M}*|[\u02B9-\u02BF]/gu;

/** Lower-case letters that have no Unicode decomposition, as typed on a keyboard without them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** The digit zero on Arabic, Persian, Devanagari, Bengali, Thai and Burmese keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];

/** Returns trimmed NFC text with `\n` line endings and no control or stray invisible characters. */
export function normalizeMultiline(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(BLANK_PATTERN, ' ')
    .replace(CONTROL_PATTERN, '')
    .replace(BIDI_CONTROL_PATTERN, '')
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(REDUNDANT_INVISIBLE_PATTERN, '')
    .replace(EXCESS_MARKS_PATTERN, '$1')
    .normalize('NFC')
    .trim();
}

/** Like `normalizeMultiline`, with each run of whitespace collapsed to one space. */
export function normalizeSingleLine(text: string): string {
  return normalizeMultiline(text).replace(/\s+/g, ' ');
}

/**
 * Prepares a value that is parsed rather than displayed (a number, link or handle): removes every
 * invisible character and converts full-width forms, styled letters and local digits to ASCII.
 */
export function normalizeStructuredInput(text: string): string {
  return (
    normalizeSingleLine(text.replace(BLANK_PATTERN, ' ').replace(INVISIBLE_PATTERN, ''))
      // Superscripts and fractions (No) are skipped because NFKC would turn "5²" into "52".
      .replace(/\P{No}{1,256}/gu, (chunk) => chunk.normalize('NFKC'))
      // NFKC turns some letters into marks. Chunks bound its own cost, and this bounds the caller's.
      .replace(EXCESS_MARKS_PATTERN, '$1')
      .replace(/(?!\d)\p{Nd}/gu, convertDigitToAscii)
  );
}

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Returns lower-case words without accents, separated by one space: "Ji-Paraná" is "ji parana". */
export function normalizeSearchText(text: string): string {
  return normalizeStructuredInput(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(NON_WORD_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const splitsSurrogatePair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsSurrogatePair ? maxLength - 1 : maxLength);
}

/** Returns the lower-case address, also from "Ana <ana@x.com>" or a mailto: link. Does not validate. */
export function normalizeEmail(text: string): string {
  const input = normalizeStructuredInput(text).toLowerCase();
  const address = /^[^<>]*<([^<>]+)>$/.exec(input)?.[1] ?? input;
  return (
    address
      .replace(/^mailto:([^?]*).*/, '$1')
      // Keyboards insert a space after an accepted suggestion or a full stop.
      .replace(/ ?([@.]) ?/g, '$1')
      .replace(/[.,;]$/, '')
      .replaceAll('\u2019', "'")
      .trim()
  );
}
