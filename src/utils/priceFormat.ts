// Constructing an Intl formatter is slow on Hermes, and lists format a price for each row.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** `priceCents` is in hundredths for every currency. Components call `useFormatters()`. */
export function formatCurrency(priceCents: number, currency: string, language: string): string {
  const cacheKey = `${language} ${currency}`;
  let numberFormat = numberFormats.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      maximumFractionDigits: 2,
    });
    numberFormats.set(cacheKey, numberFormat);
  }
  return numberFormat.format(priceCents / 100);
}
