import type { Coordinates } from './coordinates';
import { calculateDestination } from './distance';
import { findContainingCell, GEOHASH_BIT_LENGTH } from './geohash';

const MAX_CITY_OFFSET_KM = 3;
/** Fraction of a cell left free on each side, so that rounding cannot move a point out of it. */
const CELL_MARGIN = 0.05;

/** Maps `text` to [0, 1): 32-bit FNV-1a, then MurmurHash3's finalizer to separate similar ids. */
function hashToFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateWithMargin(min: number, max: number, fraction: number): number {
  return min + (max - min) * (CELL_MARGIN + fraction * (1 - 2 * CELL_MARGIN));
}

/**
 * A point in the same stored geohash cell as `point`. Its position in the cell depends only on
 * `profileId`, so it reveals nothing that the geohash does not, however often it is saved.
 */
export function getApproximatePoint(point: Coordinates, profileId: string): Coordinates {
  const cell = findContainingCell(point, GEOHASH_BIT_LENGTH);
  return {
    lat: interpolateWithMargin(cell.south, cell.north, hashToFraction(`lat:${profileId}`)),
    lng: interpolateWithMargin(cell.west, cell.east, hashToFraction(`lng:${profileId}`)),
  };
}

/** A point within 3 km of `cityCenter`, so that profiles of one city get separate markers. */
export function getCityPoint(cityCenter: Coordinates, profileId: string): Coordinates {
  // The square root makes the distribution uniform over the disc's area.
  const distanceKm = MAX_CITY_OFFSET_KM * Math.sqrt(hashToFraction(`distance:${profileId}`));
  return calculateDestination(cityCenter, distanceKm, 360 * hashToFraction(`bearing:${profileId}`));
}
