import { MAX_MAP_MARKERS } from '../limits';
import type { EpochMs } from '../time';
import type { Coordinates } from './coordinates';
import { calculateDistanceKm, wrapLongitude, type Circle } from './distance';
import type { ProfileFilters } from './profileFilters';
import { DISTANCE_TOLERANCE_KM } from './searchState';

export type MapSearch = {
  area: Circle;
  filters: ProfileFilters;
  /** The cap keeps the matches nearest to its centre, instead of those nearest to `area.center`. */
  visibleArea?: Circle;
};

export type MapSearchResult<T> = {
  search: MapSearch;
  items: T[];
  isTruncated: boolean;
  /**
   * Around the search's origin, as far as it found every match. The radius is 0 when the read
   * budget ended the search, which then proves nothing about any distance.
   */
  scannedArea: Circle;
  fetchedAt: EpochMs;
};

type FindNearest<T> = (
  options: Circle & { filters: ProfileFilters; limit: number; predicate?: (item: T) => boolean },
) => Promise<{ items: T[]; isTruncated: boolean }>;

export function containsPoint({ center, radiusKm }: Circle, point: Coordinates): boolean {
  return calculateDistanceKm(center, point) <= radiusKm;
}

export function containsCircle(outer: Circle, inner: Circle): boolean {
  return calculateDistanceKm(outer.center, inner.center) + inner.radiusKm <= outer.radiusKm;
}

export function intersectsCircle(first: Circle, second: Circle): boolean {
  return calculateDistanceKm(first.center, second.center) <= first.radiusKm + second.radiusKm;
}

/** The point of `area` that is nearest to the centre of `visibleArea`. */
export function getSearchOrigin({ area, visibleArea = area }: MapSearch): Coordinates {
  const fraction = area.radiusKm / calculateDistanceKm(area.center, visibleArea.center);
  if (fraction >= 1) return visibleArea.center;
  const { lat, lng } = area.center;
  return {
    lat: lat + fraction * (visibleArea.center.lat - lat),
    lng: wrapLongitude(lng + fraction * wrapLongitude(visibleArea.center.lng - lng)),
  };
}

export async function runMapSearch<T extends Coordinates>(
  search: MapSearch,
  findNearest: FindNearest<T>,
  now: EpochMs,
): Promise<MapSearchResult<T>> {
  const { area, filters, visibleArea } = search;
  const origin = getSearchOrigin(search);
  const radiusKm = calculateDistanceKm(origin, area.center) + area.radiusKm;
  const { items, isTruncated } = await findNearest({
    center: origin,
    radiusKm,
    filters,
    limit: MAX_MAP_MARKERS,
    predicate: visibleArea && ((item) => containsPoint(area, item)),
  });
  const itemAtCap = items[MAX_MAP_MARKERS - 1];
  const truncatedRadiusKm = itemAtCap ? calculateDistanceKm(origin, itemAtCap) : 0;
  const scannedArea = { center: origin, radiusKm: isTruncated ? truncatedRadiusKm : radiusKm };
  return { search, items, isTruncated, scannedArea, fetchedAt: now };
}

/** Whether `result` holds every match of its search that is inside `circle`. */
export function isCompleteWithin(result: MapSearchResult<unknown>, circle: Circle): boolean {
  const paddedCircle = { ...circle, radiusKm: circle.radiusKm + DISTANCE_TOLERANCE_KM };
  return !result.isTruncated || containsCircle(result.scannedArea, paddedCircle);
}

/** What the camera fits: the whole area, or the part that a truncated result's items occupy. */
export function getResultArea({
  search,
  items,
  isTruncated,
}: MapSearchResult<Coordinates>): Circle {
  const farthestItem = items.at(-1);
  if (!isTruncated || !farthestItem) return search.area;
  const { center } = search.area;
  const radiusKm = Math.max(DISTANCE_TOLERANCE_KM, calculateDistanceKm(center, farthestItem));
  return { center, radiusKm };
}
