import type { Coordinates } from './coordinates';

const EARTH_RADIUS_KM = 6371;

/** A latitude and longitude rectangle, in degrees. It never crosses the antimeridian. */
export type Bounds = { south: number; north: number; west: number; east: number };

export type Circle = { center: Coordinates; radiusKm: number };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps an angle in [-540, 540) to [-180, 180). */
export function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Distance from `point` to the nearest point of `bounds`; 0 when `point` is inside. */
export function calculateDistanceToBoundsKm(point: Coordinates, bounds: Bounds): number {
  const lng = findNearestLongitude(point.lng, bounds);
  // On a sphere, a meridian's nearest point is closer to the pole than `point` is.
  const nearestMeridianLat = toDegrees(
    Math.atan2(Math.tan(toRadians(point.lat)), Math.cos(toRadians(lng - point.lng))),
  );
  const isOnEdge = nearestMeridianLat > bounds.south && nearestMeridianLat < bounds.north;
  const candidateLats = isOnEdge ? [nearestMeridianLat] : [bounds.south, bounds.north];
  return Math.min(...candidateLats.map((lat) => calculateDistanceKm(point, { lat, lng })));
}

export function calculateDistanceToFarthestCornerKm(point: Coordinates, bounds: Bounds): number {
  const corners = [bounds.south, bounds.north].flatMap((lat) => [
    { lat, lng: bounds.west },
    { lat, lng: bounds.east },
  ]);
  return Math.max(...corners.map((corner) => calculateDistanceKm(point, corner)));
}

function findNearestLongitude(lng: number, { west, east }: Bounds): number {
  if (lng >= west && lng <= east) return lng;
  return Math.abs(wrapLongitude(west - lng)) < Math.abs(wrapLongitude(east - lng)) ? west : east;
}

/** The point `distanceKm` from `origin` on the bearing `bearingDegrees`, clockwise from north. */
export function calculateDestination(
  origin: Coordinates,
  distanceKm: number,
  bearingDegrees: number,
): Coordinates {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const originLat = toRadians(origin.lat);
  const northward = Math.sin(arc) * Math.cos(toRadians(bearingDegrees));
  // A unit vector whose x axis crosses the equator at `origin.lng`. It stays defined at the poles.
  const x = Math.cos(arc) * Math.cos(originLat) - northward * Math.sin(originLat);
  const y = Math.sin(arc) * Math.sin(toRadians(bearingDegrees));
  const z = Math.cos(arc) * Math.sin(originLat) + northward * Math.cos(originLat);
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: wrapLongitude(origin.lng + toDegrees(Math.atan2(y, x))),
  };
}
