// The default metadata checks little more than length: it accepts "96123-4567" for Brazil.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

import { normalizeStructuredInput } from './text';

const MAX_INPUT_LENGTH = 512;
const AREA_CODE_LENGTHS = [2, 3];

const WHATSAPP_LINK_PATTERN = /(?:wa\.me\/|whatsapp\S*[?&]phone=)(?:\+|%2B)?(\d+)/i;
/** Brazilians write "0xx11", where xx stands for the caller's carrier code. */
const CARRIER_PLACEHOLDER_PATTERN = /\b0 ?xx/i;
const PARENTHESIZED_AREA_CODE_PATTERN = /\(\d+\)/;
const NUMBER_PATTERN = /(?:\+[ (]*)?\d[\d ()./-]*\d/g;
/** Mexico retired the 1 after its country code in 2019. WhatsApp still displays it. */
const LEGACY_MEXICAN_PATTERN = /^(\+?52)1(\d{10})$/;
/**
 * WhatsApp displays older Brazilian mobile numbers without their leading 9. Only the 4-4 grouping
 * distinguishes one from a current number that lacks a digit.
 */
const LEGACY_BRAZILIAN_PATTERN = /^(\+55[ (]*\d{2}[ )]+)([6-9]\d{3}[ -]\d{4})$/;
const LEGACY_BRAZILIAN_LINK_PATTERN = /^(55\d{2})([6-9]\d{7})$/;

/**
 * Returns the phone number in `text` in E.164 format, or null unless there is exactly one valid
 * number. `text` may be a wa.me link. `countryCode` applies to numbers in national format.
 */
export function parseWhatsAppNumber(text: string, countryCode: string): string | null {
  const digits = extractDigits(text);
  if (digits === null) return null;
  // People write the international prefix as 00 also in countries that dial another one.
  return formatE164(digits, countryCode) ?? formatE164(digits.replace(/^00/, '+'), countryCode);
}

/** Whether `text` is invalid as it stands, and would be valid after an area code of the country. */
export function isMissingAreaCode(text: string, countryCode: string): boolean {
  const digits = extractDigits(text);
  const phoneNumber = digits === null ? undefined : parseDigits(digits, countryCode);
  if (!phoneNumber?.country || phoneNumber.isValid()) return false;
  if (PARENTHESIZED_AREA_CODE_PATTERN.test(text)) return false;

  const { country, nationalNumber } = phoneNumber;
  // An example number starts with a real area code, which in Argentina follows the mobile prefix 9.
  const exampleNumber = examples[country].slice(country === 'AR' ? 1 : 0);
  return AREA_CODE_LENGTHS.some((length) => {
    const areaCode = exampleNumber.slice(0, length);
    return formatE164(areaCode + nationalNumber, country) !== null;
  });
}

/** Returns the digits of the only number in `text`, with its leading + if it has one. */
function extractDigits(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const input = normalizeStructuredInput(text).replace(/[\p{Pd}\u2212\u30FC]/gu, '-');

  const linkDigits = WHATSAPP_LINK_PATTERN.exec(input)?.[1];
  if (linkDigits) return `+${linkDigits.replace(LEGACY_BRAZILIAN_LINK_PATTERN, insertNinthDigit)}`;

  const numbers = input.replace(CARRIER_PLACEHOLDER_PATTERN, '0').match(NUMBER_PATTERN);
  if (numbers?.length !== 1) return null;
  return numbers[0].replace(LEGACY_BRAZILIAN_PATTERN, insertNinthDigit).replace(/[^+\d]/g, '');
}

function insertNinthDigit(_match: string, prefix: string, subscriberNumber: string): string {
  return `${prefix}9${subscriberNumber}`;
}

function parseDigits(digits: string, countryCode: string): PhoneNumber | undefined {
  const country = countryCode.toUpperCase();
  return parsePhoneNumberFromString(
    digits.replace(LEGACY_MEXICAN_PATTERN, '$1$2'),
    isSupportedCountry(country) ? country : undefined,
  );
}

function formatE164(digits: string, countryCode: string): string | null {
  const phoneNumber = parseDigits(digits, countryCode);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
