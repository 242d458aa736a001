import type { SearchCell } from './searchCell';
import { getCutoffKm, type PendingCell, type SearchState } from './searchState';

// These estimates determine what a search costs. Its correctness does not depend on them.

/** Plans for 5% more matches than needed, because a shortfall costs another round trip. */
const TARGET_MARGIN = 1.05;
const SCAN_RADIUS_PRECISION_KM = 0.01;

/** The share of a cell's items within `distanceKm`, if their distances are spread uniformly. */
export function estimateFractionWithin(cell: SearchCell, distanceKm: number): number {
  if (distanceKm >= cell.maxDistanceKm) return 1;
  if (distanceKm <= cell.minDistanceKm) return 0;
  return (distanceKm - cell.minDistanceKm) / (cell.maxDistanceKm - cell.minDistanceKm);
}

/** The share of unread items that is expected to pass the predicate. */
export function estimateMatchRate(state: SearchState): number {
  const observedRate = (state.acceptedCount + 1) / (state.fetchedCount + 1);
  // A lower rate would plan more reads than the budget has left.
  const affordableRate = (state.targetCount - state.matches.length) / state.remainingReads;
  return Math.max(observedRate, affordableRate);
}

/** The matches still expected to be missing at `scanRadiusKm` once `cells` are fetched. */
export function estimateMissingMatches(
  state: SearchState,
  cells: PendingCell[],
  scanRadiusKm: number,
): number {
  const cutoffKm = getCutoffKm(state, scanRadiusKm);
  const knownCount = state.matches.filter(({ distanceKm }) => distanceKm <= cutoffKm).length;
  const unreadCount = cells.reduce(
    (sum, cell) => sum + cell.unreadCount * estimateFractionWithin(cell, cutoffKm),
    0,
  );
  return state.targetCount * TARGET_MARGIN - knownCount - unreadCount * estimateMatchRate(state);
}

/**
 * The smallest radius for which fetching every cell that it touches is expected to end the search,
 * found by bisection. It always touches the nearest pending cell.
 */
export function estimateScanRadiusKm(state: SearchState): number {
  let lowKm = Math.min(...state.pendingCells.map((cell) => cell.minDistanceKm));
  let highKm = state.radiusKm;
  while (highKm - lowKm > SCAN_RADIUS_PRECISION_KM) {
    const middleKm = (lowKm + highKm) / 2;
    const cells = state.pendingCells.filter((cell) => cell.minDistanceKm <= middleKm);
    if (estimateMissingMatches(state, cells, middleKm) > 0) lowKm = middleKm;
    else highKm = middleKm;
  }
  return highKm;
}
