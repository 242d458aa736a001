// Web Mercator, the projection of Google Maps.
import type { Coordinates } from '@domain/geo/coordinates';
import { wrapLongitude } from '@domain/geo/distance';
import {
  getRegionAtZoom,
  getRegionZoom,
  MAP_TILE_SIZE,
  type MapRegion,
} from '@domain/geo/mapRegion';

const ZOOM_RANGE = { min: 3, max: 19 };

export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };
export type Camera = { center: Coordinates; zoom: number };

export function getWorldSize(zoom: number): number {
  return MAP_TILE_SIZE * 2 ** zoom;
}

export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Pixel {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const worldSize = getWorldSize(zoom);
  return { x: (lng / 360) * worldSize, y: (-mercatorY / (2 * Math.PI)) * worldSize };
}

/** The offset of `point` from the camera's centre. */
export function getPixelOffset({ center, zoom }: Camera, point: Coordinates): Pixel {
  const { x, y } = projectToWorld({ ...point, lng: wrapLongitude(point.lng - center.lng) }, zoom);
  return { x, y: y - projectToWorld(center, zoom).y };
}

export function getPointAtOffset({ center, zoom }: Camera, offset: Pixel): Coordinates {
  const worldSize = getWorldSize(zoom);
  const mercatorY = (-(projectToWorld(center, zoom).y + offset.y) / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: wrapLongitude(center.lng + (offset.x / worldSize) * 360),
  };
}

function clampZoom(zoom: number): number {
  return Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, zoom));
}

/** Keeps the point at `offset` where it is on the screen. */
export function zoomCamera(camera: Camera, zoomDelta: number, offset: Pixel): Camera {
  const zoom = clampZoom(camera.zoom + zoomDelta);
  const anchorCamera = { center: getPointAtOffset(camera, offset), zoom };
  return { center: getPointAtOffset(anchorCamera, { x: -offset.x, y: -offset.y }), zoom };
}

export function fitCamera(region: MapRegion, { width, height }: Size): Camera {
  const { center, latitudeSpan } = region;
  const southEdge = { ...center, lat: center.lat - latitudeSpan / 2 };
  const heightAtZoomZero = 2 * getPixelOffset({ center, zoom: 0 }, southEdge).y;
  const zoom = Math.min(getRegionZoom(region, width), Math.log2(height / heightAtZoomZero));
  return { center, zoom: clampZoom(zoom) };
}

export function getVisibleRegion(camera: Camera, { width, height }: Size): MapRegion {
  const north = getPointAtOffset(camera, { x: 0, y: -height / 2 }).lat;
  const south = getPointAtOffset(camera, { x: 0, y: height / 2 }).lat;
  return { ...getRegionAtZoom(camera.center, camera.zoom, width), latitudeSpan: north - south };
}
