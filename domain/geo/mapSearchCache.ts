import { MINUTE_MS } from '../time';
import type { Coordinates } from './coordinates';
import { calculateDistanceKm } from './distance';
import {
  containsCircle,
  containsPoint,
  getSearchOrigin,
  isCompleteWithin,
  type MapSearch,
  type MapSearchResult,
} from './mapSearch';
import {
  matchesProfileFilters,
  type FilterableProfile,
  type ProfileFilters,
} from './profileFilters';
import { DISTANCE_TOLERANCE_KM } from './searchState';

export const MAP_CACHE_MAX_AGE_MS = 5 * MINUTE_MS;

/** A search this close to a cached origin, relative to its scanned radius, finds few new items. */
const SAME_ORIGIN_RATIO = 0.25;

function includesSelection<T>(broad: T[], narrow: T[]): boolean {
  return (
    broad.length === 0 || (narrow.length > 0 && narrow.every((value) => broad.includes(value)))
  );
}

/** Whether every profile that matches `narrow` also matches `broad`. */
function includesFilters(broad: ProfileFilters, narrow: ProfileFilters): boolean {
  const checks: Record<keyof ProfileFilters, boolean> = {
    types: includesSelection(broad.types, narrow.types),
    instruments: includesSelection(broad.instruments, narrow.instruments),
    genres: includesSelection(broad.genres, narrow.genres),
    levels: includesSelection(broad.levels, narrow.levels),
    commitments: includesSelection(broad.commitments, narrow.commitments),
    isSubstitute: !broad.isSubstitute || narrow.isSubstitute,
    isRecentlyActive: !broad.isRecentlyActive || narrow.isRecentlyActive,
  };
  return Object.values(checks).every(Boolean);
}

function hasEveryMatch(cached: MapSearchResult<unknown>, { area, filters }: MapSearch): boolean {
  return (
    includesFilters(cached.search.filters, filters) &&
    containsCircle(cached.search.area, area) &&
    isCompleteWithin(cached, area)
  );
}

/** Whether `search` would be truncated to much the same items as `cached` was. */
function hasNearestMatches(cached: MapSearchResult<unknown>, search: MapSearch): boolean {
  const { scannedArea } = cached;
  const { area: cachedArea, filters: cachedFilters } = cached.search;
  const { area, filters, visibleArea } = search;

  const hasSameFilters =
    includesFilters(cachedFilters, filters) && includesFilters(filters, cachedFilters);
  const hasSameCenter = calculateDistanceKm(cachedArea.center, area.center) === 0;
  if (!cached.isTruncated || !hasSameFilters || !hasSameCenter) return false;
  // A search that ran out of reads can finish in a smaller area.
  if (area.radiusKm < cachedArea.radiusKm && scannedArea.radiusKm === 0) return false;
  // A scan that crossed the edge of its area dropped items that a larger area includes.
  if (area.radiusKm > cachedArea.radiusKm && !containsCircle(cachedArea, scannedArea)) return false;

  const maxOffsetKm = Math.max(DISTANCE_TOLERANCE_KM, SAME_ORIGIN_RATIO * scannedArea.radiusKm);
  return (
    calculateDistanceKm(scannedArea.center, getSearchOrigin(search)) <= maxOffsetKm ||
    (visibleArea !== undefined && isCompleteWithin(cached, visibleArea))
  );
}

/** Answers `search` from the newest of `cachedResults` that can. Undefined when it needs reads. */
export function deriveCachedResult<T extends Coordinates & FilterableProfile>(
  cachedResults: readonly MapSearchResult<T>[],
  search: MapSearch,
  { now, maxAgeMs }: { now: number; maxAgeMs: number },
): MapSearchResult<T> | undefined {
  const candidates = cachedResults
    .filter(({ fetchedAt }) => now - fetchedAt < maxAgeMs)
    .sort((first, second) => second.fetchedAt - first.fetchedAt);
  const completeResult = candidates.find((cached) => hasEveryMatch(cached, search));
  const source = completeResult ?? candidates.find((cached) => hasNearestMatches(cached, search));
  if (!source) return undefined;

  const origin = getSearchOrigin(search);
  const items = source.items
    .filter((item) => containsPoint(search.area, item))
    .filter((item) => matchesProfileFilters(item, search.filters, now))
    .sort(
      (first, second) => calculateDistanceKm(origin, first) - calculateDistanceKm(origin, second),
    );
  return { ...source, search, items, isTruncated: !completeResult };
}
