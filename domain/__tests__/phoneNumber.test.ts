import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';

import { isMissingAreaCode, parseWhatsAppNumber } from '../phoneNumber';
import { assertProperty, insertInvisibleCharacter } from './inputArbitraries';

describe('parseWhatsAppNumber', () => {
  it.each([
    '011 96123-4567',
    '5511961234567',
    '\u2068+55 11 96123-4567\u2069',
    '+55\uFE0D-11-96123-4567',
    '(11) 9 6123-4567',
    '11.96123.4567',
    '+55\u00A011\u00A096123\u20114567',
    '(+55) 11 96123–4567',
    '＋５５ １１ ９６１２３－４５６７',
    '0055 11 96123-4567',
    '+55 (011) 96123-4567',
    '0 21 11 96123-4567',
    '(0xx11) 96123-4567',
    'WhatsApp: (11) 96123-4567 📲',
    'tel:+5511961234567',
    'https://wa.me/5511961234567?text=Gig%2020',
    'https://api.whatsapp.com/send?phone=%2B5511961234567',
  ])('reads %j in Brazil', (text) => {
    expect(parseWhatsAppNumber(text, 'BR')).toBe('+5511961234567');
  });

  it.each([
    ['(31) 99123-4567', 'BR', '+5531991234567'],
    ['(11) 2345-6789', 'BR', '+551123456789'],
    ['(55) 99123-4567', 'br', '+5555991234567'],
    ['011 15-2345-6789', 'AR', '+5491123456789'],
    ['+351 912 345 678', 'BR', '+351912345678'],
    ['+351 912 345 678', '', '+351912345678'],
  ])('reads %j in country %j as %s', (text, countryCode, expected) => {
    expect(parseWhatsAppNumber(text, countryCode)).toBe(expected);
  });

  it.each([
    ['+52 1 222 123 4567', 'MX', '+522221234567'],
    ['+55 31 9123-4567', 'BR', '+5531991234567'],
    ['wa.me/553191234567', 'BR', '+5531991234567'],
  ])('updates the retired format %j that WhatsApp displays', (text, countryCode, expected) => {
    expect(parseWhatsAppNumber(text, countryCode)).toBe(expected);
  });

  it.each([
    '',
    'call me',
    '96123-4567',
    '+55 11 96123-456',
    '(11) 96123-45678',
    '(20) 96123-4567',
    '11 96123-4567 ou 11 96123-4568',
  ])('rejects %j', (text) => {
    expect(parseWhatsAppNumber(text, 'BR')).toBeNull();
  });

  it('rejects a national number when the country is unknown', () => {
    expect(parseWhatsAppNumber('(11) 96123-4567', 'ZZ')).toBeNull();
  });

  it('rejects oversized input', () => {
    expect(parseWhatsAppNumber('+5511961234567'.padEnd(1_000_000), 'BR')).toBeNull();
  });

  it.each(['NATIONAL', 'INTERNATIONAL', 'E.164'])(
    "reads every country's example number in %s format",
    (format) => {
      const failedCountries = getCountries().filter((country) => {
        const example = getExampleNumber(country, examples);
        return parseWhatsAppNumber(example.format(format), country) !== example.number;
      });

      expect(failedCountries).toEqual([]);
    },
  );

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter('+55 11 96123-4567'), (text) => {
      expect(parseWhatsAppNumber(text, 'US')).toBe('+5511961234567');
    });
  });
});

describe('isMissingAreaCode', () => {
  it.each([
    ['96123-4567', 'BR'],
    ['2345-6789', 'BR'],
    ['+55 96123-4567', 'PT'],
    ['555-0123', 'US'],
    ['15-2345-6789', 'AR'],
    ['123 4567', 'MX'],
  ])('is true for %j in %s', (text, countryCode) => {
    expect(isMissingAreaCode(text, countryCode)).toBe(true);
  });

  it.each([
    ['(11) 96123-4567', 'BR'],
    ['(11) 96123-456', 'BR'],
    ['(31) 9912-34', 'BR'],
    ['123', 'BR'],
    ['', 'BR'],
    ['96123-4567', 'ZZ'],
  ])('is false for %j in %s', (text, countryCode) => {
    expect(isMissingAreaCode(text, countryCode)).toBe(false);
  });
});
