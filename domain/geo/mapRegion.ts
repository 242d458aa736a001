import type { Coordinates } from './coordinates';
import type { Circle } from './distance';

const KM_PER_LATITUDE_DEGREE = 111.195;
/** Leaves a margin between a fitted circle and the edges of the map. */
const CIRCLE_MARGIN_FACTOR = 1.1;
/** Width over height. The map SDKs do not define the camera for a region without height. */
const FLAT_REGION_ASPECT_RATIO = 4;

/** The width of the world at zoom 0, in points. Each zoom level doubles it. */
export const MAP_TILE_SIZE = 256;

/** A rectangle of the map. The spans are in degrees. */
export type MapRegion = { center: Coordinates; latitudeSpan: number; longitudeSpan: number };

function getKmPerLongitudeDegree({ lat }: Coordinates): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getRegionAroundCircle({ center, radiusKm }: Circle): MapRegion {
  const sideKm = 2 * radiusKm * CIRCLE_MARGIN_FACTOR;
  return {
    center,
    latitudeSpan: sideKm / KM_PER_LATITUDE_DEGREE,
    longitudeSpan: sideKm / getKmPerLongitudeDegree(center),
  };
}

export function getCircleAroundRegion({ center, latitudeSpan, longitudeSpan }: MapRegion): Circle {
  const heightKm = latitudeSpan * KM_PER_LATITUDE_DEGREE;
  const widthKm = longitudeSpan * getKmPerLongitudeDegree(center);
  return { center, radiusKm: Math.hypot(widthKm, heightKm) / 2 };
}

/** The zoom at which the longitudes of `region` fill `mapWidth` points. */
export function getRegionZoom(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (MAP_TILE_SIZE * region.longitudeSpan));
}

/** The region is flatter than any map, so the map's width alone decides the zoom that fits it. */
export function getRegionAtZoom(center: Coordinates, zoom: number, mapWidth: number): MapRegion {
  const longitudeSpan = (360 * mapWidth) / (MAP_TILE_SIZE * 2 ** zoom);
  const heightKm = (longitudeSpan * getKmPerLongitudeDegree(center)) / FLAT_REGION_ASPECT_RATIO;
  return { center, latitudeSpan: heightKm / KM_PER_LATITUDE_DEGREE, longitudeSpan };
}
