import type { City } from './city';
import type { Coordinates } from './geo/coordinates';
import { buildSearchKey, buildWordKeys } from './wordKeys';

export type SourceCity = City & {
  population: number;
  /** Further names that find the city, such as "Lisboa" for Lisbon. */
  aliases: string[];
  /** Further names of its region, such as "SP". */
  regionAliases: string[];
};

export type CityRow = [
  name: string,
  regionIndex: number,
  lat: number,
  lng: number,
  populationThousands: number,
];
export type RegionRow = [name: string, countryCode: string, searchKeys: string[]];
export type KeyEntry = [searchKey: string, rowIndex: number];

/** The format of the bundled city list. It is searchable as loaded, with no set-up on the phone. */
export type CityIndex = {
  /** Sorted by the name's search key, which is not stored: a binary search computes only a few. */
  rows: CityRow[];
  /** Sorted. */
  aliasKeys: KeyEntry[];
  /** Sorted. The key from each word of a name onwards, except the first word. */
  wordKeys: KeyEntry[];
  regions: RegionRow[];
  /** The search keys of each country code. */
  countryKeys: Record<string, string[]>;
};

/** About 100 m. */
const COORDINATE_DECIMALS = 3;

export function buildCityIndex(
  cities: SourceCity[],
  getCountryNames: (countryCode: string) => string[],
): CityIndex {
  const index: CityIndex = { rows: [], aliasKeys: [], wordKeys: [], regions: [], countryKeys: {} };
  const regionIndexes = new Map<string, number>();
  const sortedCities = cities
    .map((city) => [buildSearchKey(city.name), city] as const)
    .sort(compareKeys)
    .map(([, city]) => city);

  for (const [rowIndex, city] of sortedCities.entries()) {
    const { name, region, countryCode } = city;
    const regionId = `${countryCode}.${region}`;
    const regionIndex = regionIndexes.get(regionId) ?? regionIndexes.size;
    regionIndexes.set(regionId, regionIndex);

    index.regions[regionIndex] ??= [
      region,
      countryCode,
      buildKeys([region, ...city.regionAliases]),
    ];
    index.countryKeys[countryCode] ??= buildKeys([countryCode, ...getCountryNames(countryCode)]);
    index.rows.push(buildRow(city, regionIndex));
    for (const key of buildKeys(city.aliases)) index.aliasKeys.push([key, rowIndex]);
    for (const key of buildWordKeys(name).slice(1)) index.wordKeys.push([key, rowIndex]);
  }
  index.aliasKeys.sort(compareKeys);
  index.wordKeys.sort(compareKeys);
  return index;
}

function buildRow({ name, lat, lng, population }: SourceCity, regionIndex: number): CityRow {
  return [
    name,
    regionIndex,
    Number(lat.toFixed(COORDINATE_DECIMALS)),
    Number(lng.toFixed(COORDINATE_DECIMALS)),
    Math.ceil(population / 1000),
  ];
}

function buildKeys(names: string[]): string[] {
  return [...new Set(names.map(buildSearchKey))].filter(Boolean);
}

/** Code unit order, which is the same on every engine and in every locale. */
function compareKeys([a]: readonly [string, unknown], [b]: readonly [string, unknown]): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

// These accessors run for thousands of rows, and array destructuring would allocate an iterator.
export function getRowRegion(index: CityIndex, row: CityRow): RegionRow {
  const region = index.regions[row[1]];
  if (!region) throw new RangeError(`regionIndex ${row[1]} of city "${row[0]}" is out of range`);
  return region;
}

export function getRowCenter(row: CityRow): Coordinates {
  return { lat: row[2], lng: row[3] };
}

export function getRowPopulation(row: CityRow): number {
  return row[4] * 1000;
}

export function convertRowToCity(index: CityIndex, row: CityRow): City {
  const [name, , lat, lng] = row;
  const [region, countryCode] = getRowRegion(index, row);
  return { name, region, countryCode, lat, lng };
}
