import { CURRENCY_CODES, getCountryCurrency } from '../currency';

describe('getCountryCurrency', () => {
  it.each([
    ['BR', 'BRL'],
    ['br', 'BRL'],
    ['GB', 'GBP'],
    ['PT', 'EUR'],
    ['SN', 'XOF'],
    ['LI', 'CHF'],
    ['EC', 'USD'],
  ])('maps %s to %s', (countryCode, expected) => {
    expect(getCountryCurrency(countryCode)).toBe(expected);
  });

  it.each(['', 'ZZ'])('returns USD for the unknown country %j', (countryCode) => {
    expect(getCountryCurrency(countryCode)).toBe('USD');
  });
});

describe('CURRENCY_CODES', () => {
  it('has only codes that Unicode CLDR names', () => {
    const names = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });

    expect(CURRENCY_CODES.filter((code) => !names.of(code))).toEqual([]);
  });
});
