const DEFAULT_CURRENCY = 'USD';

/** ISO 4217 codes whose first two letters are the ISO 3166 code of the issuing country. */
const NATIONAL_CURRENCIES = splitCodes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GBP GEL GHS GIP GMD GNF
  GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT
  LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK
  NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS
  SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST YER
  ZAR ZMW ZWG
`);

/** Countries without a currency of their own. Those that use DEFAULT_CURRENCY are omitted. */
const COUNTRIES_BY_SHARED_CURRENCY = {
  AUD: 'CC CX KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: `AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE
    SI SK SM TF VA XK YT`,
  GBP: 'GG GS IM JE',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'SJ',
  NZD: 'CK NU PN TK',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

const CURRENCY_BY_COUNTRY = new Map([
  ...NATIONAL_CURRENCIES.map((currency) => [currency.slice(0, 2), currency] as const),
  ...Object.entries(COUNTRIES_BY_SHARED_CURRENCY).flatMap(([currency, countryCodes]) =>
    splitCodes(countryCodes).map((countryCode) => [countryCode, currency] as const),
  ),
]);

/** The ISO 4217 codes that a price can have, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...new Set(CURRENCY_BY_COUNTRY.values())].sort();

/** Returns the currency of an ISO 3166 alpha-2 `countryCode`, or USD when the code is unknown. */
export function getCountryCurrency(countryCode: string): string {
  return CURRENCY_BY_COUNTRY.get(countryCode.toUpperCase()) ?? DEFAULT_CURRENCY;
}

function splitCodes(codes: string): string[] {
  return codes.trim().split(/\s+/);
}
