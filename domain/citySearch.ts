import type { City } from './city';
import {
  convertRowToCity,
  getRowPopulation,
  getRowRegion,
  type CityIndex,
  type CityRow,
  type KeyEntry,
} from './cityIndex';
import type { Coordinates } from './geo/coordinates';
import { calculateDistanceKm } from './geo/distance';
import { normalizeSearchText } from './text';
import { buildSearchKey } from './wordKeys';

const MAX_QUERY_LENGTH = 120;
const MAX_RESULT_COUNT = 20;

/** A lower rank sorts first. */
const NAME_RANK = { exact: 0, prefix: 1, wordPrefix: 2 };
/** Added to the name's rank. "PA" is Pará in full, and only a prefix of Paraná. */
const QUALIFIER_RANK = { exact: 0, prefix: 3 };

const MAX_CITY_DISTANCE_KM = 300;
const KM_PER_LATITUDE_DEGREE = 111;
/** Radius in km over the square root of population: 35 km for 10 million, 3.5 km for 100,000. */
const CITY_RADIUS_FACTOR = 0.011;

type Match = { row: CityRow; rank: number };

/**
 * Returns the cities that match `query`: exact names, then name prefixes, then word prefixes, each
 * by population. The last words may be a qualifier, which is a region, a country or both:
 * "campinas sp", "paris, texas", "Campinas - SP, Brasil".
 */
export function searchCityIndex(index: CityIndex, query: string): City[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = normalizeSearchText(query).split(' ').filter(Boolean);

  const matches = words.flatMap((_, wordIndex) => {
    const nameMatches = findNameMatches(index, words.slice(0, wordIndex + 1).join(''));
    const qualifier = words.slice(wordIndex + 1).join('');
    return qualifier === '' ? nameMatches : applyQualifier(index, nameMatches, qualifier);
  });
  matches.sort((a, b) => a.rank - b.rank || getRowPopulation(b.row) - getRowPopulation(a.row));

  const rows = [...new Set(matches.map(({ row }) => row))];
  return rows.slice(0, MAX_RESULT_COUNT).map((row) => convertRowToCity(index, row));
}

function findNameMatches(index: CityIndex, prefix: string): Match[] {
  const names = findByPrefix(index.rows, ([name]) => buildSearchKey(name), prefix);
  const aliases = findByPrefix(index.aliasKeys, ([key]) => key, prefix);
  const words = findByPrefix(index.wordKeys, ([key]) => key, prefix);

  const getRows = (entries: KeyEntry[]): CityRow[] =>
    entries.map(([, rowIndex]) => index.rows[rowIndex]).filter((row) => row !== undefined);
  return [
    ...rankRows([...names.exact, ...getRows(aliases.exact)], NAME_RANK.exact),
    ...rankRows([...names.longer, ...getRows(aliases.longer)], NAME_RANK.prefix),
    ...rankRows(getRows([...words.exact, ...words.longer]), NAME_RANK.wordPrefix),
  ];
}

function rankRows(rows: CityRow[], rank: number): Match[] {
  return rows.map((row) => ({ row, rank }));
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

/** Keeps the matches in the region or country that `qualifier` names. */
function applyQualifier(index: CityIndex, matches: Match[], qualifier: string): Match[] {
  return matches.flatMap(({ row, rank }) => {
    const [, countryCode, regionKeys] = getRowRegion(index, row);
    const countryKeys = index.countryKeys[countryCode] ?? [];
    const combinedKeys = regionKeys
      .filter((regionKey) => qualifier.startsWith(regionKey))
      .flatMap((regionKey) => countryKeys.map((countryKey) => regionKey + countryKey));
    const keys = regionKeys.concat(countryKeys, combinedKeys);

    if (!keys.some((key) => key.startsWith(qualifier))) return [];
    return { row, rank: rank + QUALIFIER_RANK[keys.includes(qualifier) ? 'exact' : 'prefix'] };
  });
}

/**
 * Returns the city that names `point`, or null when none is within MAX_CITY_DISTANCE_KM.
 *
 * The data has no boundaries, so each city is a circle sized by its population. Among the circles
 * that contain `point`, the least distance relative to the radius wins: a city's outskirts belong
 * to it, and a neighbouring town keeps its own centre. Outside every circle, the nearest edge wins.
 */
export function findNearestCity(index: CityIndex, point: Coordinates): City | null {
  let best: { row: CityRow; score: number } | null = null;
  for (const row of index.rows) {
    const [, , lat, lng] = row;
    if (Math.abs(lat - point.lat) * KM_PER_LATITUDE_DEGREE > MAX_CITY_DISTANCE_KM) continue;

    const distanceKm = calculateDistanceKm(point, { lat, lng });
    const radiusKm = CITY_RADIUS_FACTOR * Math.sqrt(getRowPopulation(row));
    // From -1 at the centre to 0 at the edge, then kilometres beyond the edge.
    const score = distanceKm < radiusKm ? distanceKm / radiusKm - 1 : distanceKm - radiusKm;
    if (distanceKm <= MAX_CITY_DISTANCE_KM && (!best || score < best.score)) best = { row, score };
  }
  return best && convertRowToCity(index, best.row);
}
