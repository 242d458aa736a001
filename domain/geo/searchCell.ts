import type { Coordinates } from './coordinates';
import { calculateDistanceToBoundsKm, calculateDistanceToFarthestCornerKm } from './distance';
import { GEOHASH_BIT_LENGTH, type GeohashCell } from './geohash';

/** A cell and its distance from the search centre. */
export type SearchCell = GeohashCell & { minDistanceKm: number; maxDistanceKm: number };

export function createSearchCell(cell: GeohashCell, center: Coordinates): SearchCell {
  return {
    ...cell,
    minDistanceKm: calculateDistanceToBoundsKm(center, cell),
    maxDistanceKm: calculateDistanceToFarthestCornerKm(center, cell),
  };
}

/** All items of a leaf cell have the same geohash, so no query can divide it. */
export function isLeafCell(cell: GeohashCell): boolean {
  return cell.bits.length === GEOHASH_BIT_LENGTH;
}
