import type { City } from './city';
import {
  convertRowToCity,
  getRowCenter,
  getRowPopulation,
  type CityIndex,
  type CityRow,
} from './cityIndex';
import type { Coordinates } from './geo/coordinates';
import { calculateDistanceKm } from './geo/distance';

const MAX_CITY_DISTANCE_KM = 300;
const KM_PER_LATITUDE_DEGREE = 111;
/** Radius in km over the square root of population: 35 km for 10 million, 3.5 km for 100,000. */
const CITY_RADIUS_FACTOR = 0.011;

/**
 * Returns the city that names `point`, or null when none is within MAX_CITY_DISTANCE_KM.
 *
 * The data has no boundaries, so each city is a circle sized by its population. Among the circles
 * that contain `point`, it selects the least distance relative to the radius, so a town inside a
 * larger city's circle is still found at its centre. Outside every circle, it selects the one with
 * the nearest edge.
 */
export function findNearestCity(index: CityIndex, point: Coordinates): City | null {
  let best: { row: CityRow; score: number } | null = null;
  for (const row of index.rows) {
    const center = getRowCenter(row);
    if (Math.abs(center.lat - point.lat) * KM_PER_LATITUDE_DEGREE > MAX_CITY_DISTANCE_KM) continue;

    const distanceKm = calculateDistanceKm(point, center);
    const radiusKm = CITY_RADIUS_FACTOR * Math.sqrt(getRowPopulation(row));
    // From -1 at the centre to 0 at the edge, then kilometres beyond the edge.
    const score = distanceKm < radiusKm ? distanceKm / radiusKm - 1 : distanceKm - radiusKm;
    if (distanceKm <= MAX_CITY_DISTANCE_KM && (!best || score < best.score)) best = { row, score };
  }
  return best && convertRowToCity(index, best.row);
}
