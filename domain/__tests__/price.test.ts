import fc from 'fast-check';

import { MAX_PRICE_CENTS } from '../limits';
import { calculateDiscountedPrice, parseDiscountPct, parsePriceCents } from '../price';
import { assertProperty, insertInvisibleCharacter } from './inputArbitraries';

const priceCentsArbitrary = fc.integer({ min: 0, max: MAX_PRICE_CENTS });

describe('parsePriceCents', () => {
  it.each([
    ['R$ 1.234,56', 123456],
    ['1,234.56', 123456],
    ['12,5', 1250],
    ['12.5', 1250],
    ['19.99', 1999],
    ['1.500', 150000],
    ['1,500', 150000],
    ['0', 0],
    ['12,', 1200],
    [',5', 50],
    ['50,- €', 5000],
    [' r$50 ', 5000],
    ['R$: 50', 5000],
    ['50 R$', 5000],
    ['50 Reais', 5000],
    ['US$ 5', 500],
    ['BRL50', 5000],
    ['Rs. 500', 50000],
    ['１２．５', 1250],
    ['1’234.50', 123450],
  ])('reads %j as %d', (text, expected) => {
    expect(parsePriceCents(text)).toBe(expected);
  });

  it.each([
    '',
    '.',
    'R$',
    '12x de R$ 44,00',
    '-5',
    '−5',
    'R$ -5',
    '(5)',
    '50-100',
    '50 a 100',
    '5k',
    '5k€',
    '5 mil',
    '20%',
    '1e3',
    '0x10',
    '5²',
    '1½',
    '0.500',
    '1234.567',
    '1.2.3',
    '1.234.56',
    '1,234.567',
    '12 50',
    '50¢',
    '9'.repeat(20),
  ])('rejects %j', (text) => {
    expect(parsePriceCents(text)).toBeNull();
  });

  it('rejects oversized input', () => {
    expect(parsePriceCents('0'.repeat(1_000_000))).toBeNull();
  });

  it.each([
    ['pt-BR', 'BRL'],
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['pl-PL', 'PLN'],
    ['da-DK', 'DKK'],
    ['es-PE', 'PEN'],
    ['ar-EG', 'EUR'],
  ])('reads any price as %s formats it in %s', (locale, currency) => {
    const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
    assertProperty(priceCentsArbitrary, (priceCents) => {
      expect(parsePriceCents(formatter.format(priceCents / 100))).toBe(priceCents);
    });
  });

  it('ignores an invisible character at any index', () => {
    assertProperty(insertInvisibleCharacter('R$ 1.234,56'), (text) => {
      expect(parsePriceCents(text)).toBe(123456);
    });
  });
});

describe('parseDiscountPct', () => {
  it.each(['20', '20%', '-20 %', '–20%', '%20', '２０％', '20,0', '20% OFF', '\u200E20 '])(
    'reads %j as 20',
    (text) => {
      expect(parseDiscountPct(text)).toBe(20);
    },
  );

  it.each([0, 150])('returns the out-of-range value %d', (discountPct) => {
    expect(parseDiscountPct(String(discountPct))).toBe(discountPct);
  });

  it.each(['', '%', '12,5', '0.2', '1.000', '10-20%', 'R$ 20'])('rejects %j', (text) => {
    expect(parseDiscountPct(text)).toBeNull();
  });
});

describe('calculateDiscountedPrice', () => {
  it.each([
    [10000, 20, 8000],
    [1285, 30, 900],
    [1, 90, 0],
  ])('reduces %d by %d percent to %d', (priceCents, discountPct, expected) => {
    expect(calculateDiscountedPrice(priceCents, discountPct)).toBe(expected);
  });

  it('agrees with exact integer arithmetic', () => {
    assertProperty(fc.tuple(priceCentsArbitrary, fc.nat(90)), ([priceCents, discountPct]) => {
      const expected = (BigInt(priceCents) * BigInt(100 - discountPct) + 50n) / 100n;
      expect(calculateDiscountedPrice(priceCents, discountPct)).toBe(Number(expected));
    });
  });
});
