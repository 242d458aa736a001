import { MAX_QUERY_LIMIT } from '../queryLimits';
import { splitCell } from './geohash';
import { createSearchCell, isLeafCell, type SearchCell } from './searchCell';
import {
  estimateFractionWithin,
  estimateMatchRate,
  estimateMissingMatches,
  estimateScanRadiusKm,
} from './searchEstimates';
import { getCutoffKm, type GeoItem, type PendingCell, type SearchState } from './searchState';

/** A split continues until no part is expected to waste more reads than this. */
const SPLIT_TARGET_READS = 8;
/** A split costs a round trip, so a cell may waste this share of the search's reads without one. */
const TOLERATED_WASTE_SHARE = 0.08;

export type CellFetch<T extends GeoItem> = { cell: PendingCell<T>; limit: number };

/** One round trip: either replace cells with their parts and count those, or fetch cells. */
type SearchStep<T extends GeoItem> =
  | { kind: 'split'; parents: PendingCell<T>[]; children: SearchCell[] }
  | { kind: 'fetch'; fetches: CellFetch<T>[] };

/** The reads that fetching `cell` whole would spend on items that a split could avoid. */
function estimateWastedReads(
  state: SearchState,
  cell: SearchCell,
  itemCount: number,
  scanRadiusKm: number,
): number {
  if (isLeafCell(cell) || cell.minDistanceKm > scanRadiusKm) return 0;
  const nearCount = itemCount * estimateFractionWithin(cell, getCutoffKm(state, scanRadiusKm));
  return itemCount - Math.min(nearCount, state.targetCount / estimateMatchRate(state));
}

/** The wasted reads above which one of `cells` is split instead of fetched. */
function calculateToleratedWaste(state: SearchState, cells: PendingCell[]): number {
  const availableReads = cells.reduce((sum, cell) => sum + cell.unreadCount, state.fetchedCount);
  const expectedReads = Math.min(availableReads, state.targetCount / estimateMatchRate(state));
  // Below SPLIT_TARGET_READS, subdivideCell would return the cell whole and the search would loop.
  return Math.max(SPLIT_TARGET_READS, expectedReads * TOLERATED_WASTE_SHARE);
}

/** Halves `cell` recursively, into small cells along the scan radius and large ones elsewhere. */
function subdivideCell(
  state: SearchState,
  cell: SearchCell,
  itemCount: number,
  scanRadiusKm: number,
): SearchCell[] {
  if (cell.minDistanceKm > state.radiusKm) return [];
  const wastedReads = estimateWastedReads(state, cell, itemCount, scanRadiusKm);
  if (wastedReads <= SPLIT_TARGET_READS) return [cell];
  return splitCell(cell).flatMap((half) =>
    subdivideCell(state, createSearchCell(half, state.center), itemCount / 2, scanRadiusKm),
  );
}

/** A cell is read whole, except that a dense leaf cell is read only as far as needed. */
function getFetchLimit(state: SearchState, cell: PendingCell, nearerCells: PendingCell[]): number {
  // One more than the count, so that a short result proves that the cell is exhausted.
  const wholeCellLimit = Math.min(cell.unreadCount + 1, MAX_QUERY_LIMIT);
  if (!isLeafCell(cell)) return wholeCellLimit;

  const missingCount = estimateMissingMatches(state, nearerCells, cell.minDistanceKm);
  const neededCount = Math.min(Math.max(1, missingCount), state.targetCount);
  const matchRate = estimateMatchRate(state) * estimateFractionWithin(cell, state.radiusKm);
  return Math.min(wholeCellLimit, Math.ceil(neededCount / matchRate));
}

/** Assigns the remaining budget to `cells`, nearest first. */
function planFetches<T extends GeoItem>(
  state: SearchState<T>,
  cells: PendingCell<T>[],
): CellFetch<T>[] {
  const sortedCells = [...cells].sort(
    (first, second) => first.minDistanceKm - second.minDistanceKm,
  );
  const fetches: CellFetch<T>[] = [];
  let unassignedReads = state.remainingReads;
  for (const [index, cell] of sortedCells.entries()) {
    if (unassignedReads === 0) break;
    const nearerCells = sortedCells.slice(0, index);
    const limit = Math.min(getFetchLimit(state, cell, nearerCells), unassignedReads);
    fetches.push({ cell, limit });
    unassignedReads -= limit;
  }
  return fetches;
}

/** `state` must have a pending cell and a remaining read. */
export function planNextStep<T extends GeoItem>(state: SearchState<T>): SearchStep<T> {
  const scanRadiusKm = estimateScanRadiusKm(state);
  const cells = state.pendingCells.filter((cell) => cell.minDistanceKm <= scanRadiusKm);
  const toleratedWaste = calculateToleratedWaste(state, cells);
  const parents = cells.filter(
    (cell) =>
      // Splitting a partly read cell would read its first items again.
      cell.lastReadItem === undefined &&
      estimateWastedReads(state, cell, cell.unreadCount, scanRadiusKm) > toleratedWaste,
  );
  const children = parents.flatMap((cell) =>
    subdivideCell(state, cell, cell.unreadCount, scanRadiusKm),
  );
  return parents.length > 0 && children.length < state.remainingReads
    ? { kind: 'split', parents, children }
    : { kind: 'fetch', fetches: planFetches(state, cells) };
}
