import { CURRENCY_CODES } from './currency';
import { normalizeStructuredInput } from './text';

const MAX_INPUT_LENGTH = 64;

/** The cent sign is excluded, because "50¢" is not 50.00. */
const CURRENCY_SYMBOL = '(?!¢)\\p{Sc}';
const CURRENCY_NAME = [
  ...CURRENCY_CODES,
  ...['real', 'reais', 'euros?', 'dollars?', 'd[oó]lar(?:es)?', 'pesos?', 'pounds?', 'libras?'],
  ...['kr', 'zł', 'kč', 'ft', 'fr', 'lei', 'rs', 'rp', 'rm', 'r', 's/', '円', '元', '원'],
].join('|');
const CURRENCY_PREFIX_PATTERN = new RegExp(
  `^(?:[a-z]{0,3} ?${CURRENCY_SYMBOL}|(?:${CURRENCY_NAME})(?!\\p{L})\\.?):? ?`,
  'iu',
);
/** The letters before a trailing symbol are listed, because the "k" of "5k€" is a multiplier. */
const CURRENCY_SUFFIX_PATTERN = new RegExp(
  ` ?(?:(?:r|us)?${CURRENCY_SYMBOL}|${CURRENCY_NAME})\\.?$`,
  'iu',
);

/** Captures the integer part, the decimal separator and up to two decimals. "50,-" has none. */
const AMOUNT_PATTERN = /^(.*?)(?:([.,])(?:(\d{0,2})|\p{Pd}))?$/u;
/** Thousands ("1.234.567") or lakhs ("12,34,567"). Captures the group separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
const DISCOUNT_PATTERN = /^[\p{Pd}\u2212]? ?%?(\d{1,9})(?:[.,]0{1,2})? ?[%\u066A]?(?: ?off)?$/iu;

/**
 * Parses an amount in any locale's notation into hundredths. A separator followed by three digits
 * groups thousands, so "1.500" is 150000. Returns null for a negative amount or one with other text
 * ("12x de R$ 44,00", "5k"). Does not check MAX_PRICE_CENTS.
 */
export function parsePriceCents(text: string): number | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const [, integerPart = '', decimalSeparator, decimals = ''] =
    AMOUNT_PATTERN.exec(extractAmount(text)) ?? [];
  if (integerPart === '' && decimals === '') return null;
  if (!isValidIntegerPart(integerPart, decimalSeparator)) return null;

  const priceCents = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(priceCents) ? priceCents : null;
}

/** Removes the currency, and converts Swiss and Arabic separators to ASCII. */
function extractAmount(text: string): string {
  return normalizeStructuredInput(text)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .replace(CURRENCY_SUFFIX_PATTERN, '')
    .replace(/[\u2018\u2019\u066C]/g, "'")
    .replace(/[\u066B\u3002]/g, '.');
}

function isValidIntegerPart(integerPart: string, decimalSeparator: string | undefined): boolean {
  if (/^\d*$/.test(integerPart)) return true;
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerPart)?.[1];
  return groupSeparator !== undefined && groupSeparator !== decimalSeparator;
}

/** Parses a whole percentage such as "20", "20%" or "-20 %". Does not check DISCOUNT_PCT. */
export function parseDiscountPct(text: string): number | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const digits = DISCOUNT_PATTERN.exec(normalizeStructuredInput(text))?.[1];
  return digits === undefined ? null : Number(digits);
}

export function calculateDiscountedPrice(priceCents: number, discountPct: number): number {
  return Math.round((priceCents * (100 - discountPct)) / 100);
}
