import type { City } from './city';
import {
  convertRowToCity,
  getRowPopulation,
  getRowRegion,
  type CityIndex,
  type CityRow,
  type KeyEntry,
  type RegionRow,
} from './cityIndex';
import { normalizeSearchText } from './text';
import { buildSearchKey } from './wordKeys';

const MAX_QUERY_LENGTH = 120;
const MAX_RESULT_COUNT = 20;

/** The qualifier "PA" is the whole abbreviation of Pará, and a part of "Paraná". */
type QualifierMatch = 'whole' | 'partial' | 'none';

/** Consecutive keystrokes' binary searches visit mostly the same rows. */
const searchKeyCache = new WeakMap<CityRow, string>();

/**
 * Returns the cities that match `query`: exact names, then name prefixes, then word prefixes, each
 * by population. The last words may be a qualifier, which is a region, a country or both:
 * "campinas sp", "paris, texas", "Campinas - SP, Brasil".
 */
export function searchCityIndex(index: CityIndex, query: string): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = normalizeSearchText(query).split(' ').filter(Boolean);

  // Ranks 0 to 2 are those of findNameMatches. Ranks 3 to 5 repeat them for a partial qualifier.
  const rowsByRank: CityRow[][] = [[], [], [], [], [], []];
  const addRows = (rank: number, rows: CityRow[]): void => {
    rowsByRank[rank] = rows.concat(rowsByRank[rank] ?? []);
  };
  for (let nameWordCount = 1; nameWordCount <= words.length; nameWordCount += 1) {
    const nameMatches = findNameMatches(index, words.slice(0, nameWordCount).join(''));
    const qualifier = words.slice(nameWordCount).join('');
    nameMatches.forEach((rows, rank) => {
      const { whole, partial } = groupByQualifier(index, rows, qualifier);
      addRows(rank, whole);
      addRows(rank + nameMatches.length, partial);
    });
  }

  const rows = [...new Set(rowsByRank.flatMap(selectMostPopulous))];
  return rows.slice(0, MAX_RESULT_COUNT).map((row) => convertRowToCity(index, row));
}

/** Returns three lists, best first: exact names, name prefixes and word prefixes. */
function findNameMatches(index: CityIndex, prefix: string): CityRow[][] {
  const names = findByPrefix(index.rows, getRowSearchKey, prefix);
  const aliases = findByPrefix(index.aliasKeys, ([key]) => key, prefix);
  const words = findByPrefix(index.wordKeys, ([key]) => key, prefix);

  const getRows = (entries: KeyEntry[]): CityRow[] =>
    entries.map(([, rowIndex]) => index.rows[rowIndex]).filter((row) => row !== undefined);
  return [
    names.exact.concat(getRows(aliases.exact)),
    names.longer.concat(getRows(aliases.longer)),
    getRows(words.exact.concat(words.longer)),
  ];
}

function getRowSearchKey(row: CityRow): string {
  const searchKey = searchKeyCache.get(row) ?? buildSearchKey(row[0]);
  searchKeyCache.set(row, searchKey);
  return searchKey;
}

/** Keeps a short sorted list, because one letter matches thousands of rows: too many to sort. */
function selectMostPopulous(rows: CityRow[]): CityRow[] {
  const selectedRows: CityRow[] = [];
  let cutoffPopulation = -1;
  for (const row of rows) {
    const population = getRowPopulation(row);
    if (population <= cutoffPopulation || selectedRows.includes(row)) continue;

    const previousIndex = selectedRows.findLastIndex(
      (other) => getRowPopulation(other) >= population,
    );
    selectedRows.splice(previousIndex + 1, 0, row);
    const [removedRow] = selectedRows.splice(MAX_RESULT_COUNT);
    if (removedRow) cutoffPopulation = getRowPopulation(removedRow);
  }
  return selectedRows;
}

/** Returns the items whose key equals `prefix`, and those whose key continues it. */
function findByPrefix<T>(
  sortedItems: T[],
  getKey: (item: T) => string,
  prefix: string,
): { exact: T[]; longer: T[] } {
  const findLowerBound = (key: string): number => {
    let low = 0;
    let high = sortedItems.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getKey(sortedItems[middle] as T) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  const exactEnd = findLowerBound(`${prefix}\u0000`);
  return {
    exact: sortedItems.slice(findLowerBound(prefix), exactEnd),
    longer: sortedItems.slice(exactEnd, findLowerBound(`${prefix}\uFFFF`)),
  };
}

function groupByQualifier(
  index: CityIndex,
  rows: CityRow[],
  qualifier: string,
): Record<QualifierMatch, CityRow[]> {
  if (qualifier === '') return { whole: rows, partial: [], none: [] };

  const groups: Record<QualifierMatch, CityRow[]> = { whole: [], partial: [], none: [] };
  const matchByRegion = new Map<RegionRow, QualifierMatch>();
  for (const row of rows) {
    const region = getRowRegion(index, row);
    const match = matchByRegion.get(region) ?? matchQualifier(index, region, qualifier);
    matchByRegion.set(region, match);
    groups[match].push(row);
  }
  return groups;
}

function matchQualifier(index: CityIndex, region: RegionRow, qualifier: string): QualifierMatch {
  const [, countryCode, regionKeys] = region;
  const countryKeys = index.countryKeys[countryCode] ?? [];
  if (regionKeys.includes(qualifier) || countryKeys.includes(qualifier)) return 'whole';

  const isCountryPrefix = (text: string): boolean =>
    countryKeys.some((key) => key.startsWith(text));
  const isRegionAndCountryPrefix = regionKeys.some(
    (key) =>
      key.startsWith(qualifier) ||
      (qualifier.startsWith(key) && isCountryPrefix(qualifier.slice(key.length))),
  );
  return isRegionAndCountryPrefix || isCountryPrefix(qualifier) ? 'partial' : 'none';
}
