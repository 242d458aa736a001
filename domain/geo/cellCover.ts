import type { Coordinates } from './coordinates';
import {
  calculateDistanceToBoundsKm,
  calculateDistanceToFarthestCornerKm,
  type Circle,
} from './distance';
import {
  encodeBase32,
  findContainingCell,
  GEOHASH_BIT_LENGTH,
  ROOT_CELL,
  splitCell,
  type GeohashCell,
} from './geohash';

/**
 * Radii of 5 to 100 km use 16 to 28 bits. The shorter lengths serve polar circles, which span every
 * longitude, and very small cell counts. Documents store these prefixes: adding a length needs a
 * backfill.
 */
const PREFIX_BIT_LENGTHS = [0, 4, 8, 12, 14, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28];

type CoverCell = GeohashCell & {
  /** Distance by which the cell's farthest corner is outside the circle. */
  overshootKm: number;
  /** The cells of the next stored length that intersect the circle; empty at the longest length. */
  children: GeohashCell[];
};

/** For example '17:6gy8'. The length distinguishes prefixes that are padded to the same text. */
function formatPrefix(bits: string): string {
  return `${bits.length}:${encodeBase32(bits)}`;
}

/** The keys of the nested cells that contain `point`, largest cell first. */
export function getGeohashPrefixes(point: Coordinates): string[] {
  const { bits } = findContainingCell(point, GEOHASH_BIT_LENGTH);
  return PREFIX_BIT_LENGTHS.map((bitLength) => formatPrefix(bits.slice(0, bitLength)));
}

function findIntersectingCells(
  cell: GeohashCell,
  bitLength: number,
  circle: Circle,
): GeohashCell[] {
  if (calculateDistanceToBoundsKm(circle.center, cell) > circle.radiusKm) return [];
  if (cell.bits.length === bitLength) return [cell];
  return splitCell(cell).flatMap((half) => findIntersectingCells(half, bitLength, circle));
}

function createCoverCell(cell: GeohashCell, circle: Circle): CoverCell {
  const nextBitLength = PREFIX_BIT_LENGTHS.find((bitLength) => bitLength > cell.bits.length);
  return {
    ...cell,
    overshootKm: calculateDistanceToFarthestCornerKm(circle.center, cell) - circle.radiusKm,
    children: nextBitLength === undefined ? [] : findIntersectingCells(cell, nextBitLength, circle),
  };
}

function findCellToSplit(cover: CoverCell[], maxCellCount: number): CoverCell | undefined {
  const maxChildCount = maxCellCount - cover.length + 1;
  return cover
    .filter(({ overshootKm }) => overshootKm > 0)
    .filter(({ children }) => children.length > 0 && children.length <= maxChildCount)
    .sort((first, second) => second.overshootKm - first.overshootKm)[0];
}

/**
 * At most `maxCellCount` disjoint cells that cover `circle`. The cover is tightened greedily: the
 * cell that extends farthest outside the circle is split until no split fits.
 */
export function coverCircle(circle: Circle, maxCellCount: number): GeohashCell[] {
  let cover = [createCoverCell(ROOT_CELL, circle)];
  for (;;) {
    const cellToSplit = findCellToSplit(cover, maxCellCount);
    if (!cellToSplit) return cover;
    cover = [
      ...cover.filter((cell) => cell !== cellToSplit),
      ...cellToSplit.children.map((child) => createCoverCell(child, circle)),
    ];
  }
}

/** For every point in the circle, exactly one key of `getGeohashPrefixes(point)` is returned. */
export function coverCircleWithPrefixes(
  center: Coordinates,
  radiusKm: number,
  maxCellCount: number,
): string[] {
  return coverCircle({ center, radiusKm }, maxCellCount).map((cell) => formatPrefix(cell.bits));
}

/** The key of the cell of `bitLength` bits that contains `point`. */
export function getGeohashPrefix(point: Coordinates, bitLength: number): string {
  return formatPrefix(findContainingCell(point, bitLength).bits);
}

/** The keys of every cell of `bitLength` bits that intersects the circle. */
export function coverCircleUniformly(circle: Circle, bitLength: number): string[] {
  return findIntersectingCells(ROOT_CELL, bitLength, circle).map(({ bits }) => formatPrefix(bits));
}
