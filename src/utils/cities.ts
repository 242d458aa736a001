import type { City } from '@domain/city';
import type { CityIndex } from '@domain/cityIndex';
import { findNearestCity, searchCityIndex } from '@domain/citySearch';
import type { Coordinates } from '@domain/geo/coordinates';

/** The inline require keeps the list out of app start-up. The module system caches it. */
function loadCityIndex(): CityIndex {
  return require('../../assets/data/cities.json') as CityIndex;
}

/** Returns the bundled cities that match `query`, best first. */
export function searchCities(query: string): City[] {
  return query === '' ? [] : searchCityIndex(loadCityIndex(), query);
}

/** Returns the city that names a GPS fix, or null when the fix is far from every city. */
export function findCityAt(point: Coordinates): City | null {
  return findNearestCity(loadCityIndex(), point);
}
