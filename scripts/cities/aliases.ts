import CITY_ALIASES from './cityAliases.json';
import REGION_ABBREVIATIONS from './regionAbbreviations.json';
import type { Place } from './sources';

/** By country code, then by GeoNames name. */
type NameTable<T> = Record<string, Record<string, T>>;

/** GeoNames gives many large cities their English name, which their residents do not type. */
const cityAliases: NameTable<string[]> = CITY_ALIASES;
const regionAbbreviations: NameTable<string> = REGION_ABBREVIATIONS;

const COUNTRY_ABBREVIATIONS: Record<string, string[]> = { GB: ['UK'], US: ['USA', 'EUA'] };
const APP_LANGUAGES = ['en', 'pt'];

/** First words that people type in either form. */
const EQUIVALENT_PREFIXES: [pattern: RegExp, replacement: string][] = [
  [/^St\.? /, 'Saint '],
  [/^(Saint|Sankt)[ -]/, 'St '],
  [/^Fort /, 'Ft '],
  [/^Mount /, 'Mt '],
];

export function getCityAliases({ name, countryCode }: Place): string[] {
  const prefixVariants = EQUIVALENT_PREFIXES.filter(([pattern]) => pattern.test(name)).map(
    ([pattern, replacement]) => name.replace(pattern, replacement),
  );
  return [...(cityAliases[countryCode]?.[name] ?? []), ...prefixVariants];
}

export function getRegionAliases({ region, regionCode, countryCode }: Place): string[] {
  // The GeoNames code of a US state or a Swiss canton is its postal abbreviation.
  if (countryCode === 'US' || countryCode === 'CH') return [regionCode];
  const abbreviation = regionAbbreviations[countryCode]?.[region];
  return abbreviation ? [abbreviation] : [];
}

/** Returns the country's name in the app's languages and in its own main language. */
export function getCountryNames(countryCode: string): string[] {
  const localLanguage = new Intl.Locale('und', { region: countryCode }).maximize().language;
  const names = [...APP_LANGUAGES, localLanguage].flatMap(
    (language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? [],
  );
  return [...names, ...(COUNTRY_ABBREVIATIONS[countryCode] ?? [])];
}
