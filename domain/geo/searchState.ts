import type { Coordinates } from './coordinates';
import type { Circle } from './distance';
import { isLeafCell, type SearchCell } from './searchCell';

/** The width of a stored geohash cell. Locations are no more precise, so the order need not be. */
export const DISTANCE_TOLERANCE_KM = 1.2;

export type GeoItem = Coordinates & { id: string; geohash: string };

/** A cell that has been counted and still has unread items. */
export type PendingCell<T extends GeoItem = GeoItem> = SearchCell & {
  /** A lower bound when it equals MAX_QUERY_LIMIT. */
  unreadCount: number;
  lastReadItem?: T;
};

export type SearchState<T extends GeoItem = GeoItem> = Circle & {
  /** The limit plus one: the extra match proves that the result is truncated. */
  targetCount: number;
  pendingCells: PendingCell<T>[];
  /** Fetched items that are inside the circle and pass the predicate. */
  matches: { item: T; distanceKm: number }[];
  fetchedCount: number;
  /** Fetched items that pass the predicate, at any distance. */
  acceptedCount: number;
  remainingReads: number;
};

/** A match up to this distance need not be compared with unread items beyond `scanRadiusKm`. */
export function getCutoffKm(state: SearchState, scanRadiusKm: number): number {
  return Math.min(state.radiusKm, scanRadiusKm + DISTANCE_TOLERANCE_KM);
}

/** The matches that the search still needs before it can leave the rest of `cell` unread. */
export function countMissingMatches(state: SearchState, cell: PendingCell): number {
  const cutoffKm = getCutoffKm(state, cell.minDistanceKm);
  // The order within a leaf cell is unspecified, so its own matches count at any distance.
  const leafGeohash = isLeafCell(cell) ? cell.lastReadItem?.geohash : undefined;
  const precedingMatches = state.matches.filter(
    ({ item, distanceKm }) => distanceKm <= cutoffKm || item.geohash === leafGeohash,
  );
  return state.targetCount - precedingMatches.length;
}
