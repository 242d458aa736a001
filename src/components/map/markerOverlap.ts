import type { Coordinates } from '@domain/geo/coordinates';
import { wrapLongitude } from '@domain/geo/distance';
import { MAP_TILE_SIZE } from '@domain/geo/mapRegion';
import type { MapMarker } from '@/services/mapView';
import { CANVAS_MARGIN, getMarkerLayout } from './markerLayout';

/** Northward shifts in points, in order of preference. */
const CLUSTER_SHIFTS = [0, -14, 14, -28, 28, -42, 42, -56, 56, -70, 70];

function getPointsPerDegree(lat: number, zoom: number): Coordinates {
  const lng = (MAP_TILE_SIZE * 2 ** zoom) / 360;
  return { lat: lng / Math.cos((lat * Math.PI) / 180), lng };
}

function overlapsMarker(first: MapMarker, second: MapMarker, scale: Coordinates): boolean {
  const firstLayout = getMarkerLayout(first.appearance, false);
  const secondLayout = getMarkerLayout(second.appearance, false);
  const distanceX = Math.abs(wrapLongitude(first.point.lng - second.point.lng)) * scale.lng;
  const distanceY = Math.abs(first.point.lat - second.point.lat) * scale.lat;
  return (
    distanceX < (firstLayout.width + secondLayout.width) / 2 - 2 * CANVAS_MARGIN &&
    distanceY < (firstLayout.height + secondLayout.height) / 2 - 2 * CANVAS_MARGIN
  );
}

/** Omits each marker that overlaps an earlier one at `zoom`. */
export function removeCoveredMarkers(markers: MapMarker[], zoom: number): MapMarker[] {
  return markers.filter((marker, index) => {
    const scale = getPointsPerDegree(marker.point.lat, zoom);
    return !markers.slice(0, index).some((earlier) => overlapsMarker(marker, earlier, scale));
  });
}

/**
 * Returns all markers, with each cluster at the nearest free position north or south of its point.
 * Clustering alone leaves overlaps: it skips own markers, and a capsule is wider than its radius.
 */
export function separateClusters(
  fixedMarkers: MapMarker[],
  clusterMarkers: MapMarker[],
  zoom: number,
): MapMarker[] {
  const markers = [...fixedMarkers];
  for (const cluster of clusterMarkers) {
    const { lat, lng } = cluster.point;
    const scale = getPointsPerDegree(lat, zoom);
    const shiftedCluster = CLUSTER_SHIFTS.map((shift) => ({
      ...cluster,
      point: { lat: lat + shift / scale.lat, lng },
    })).find((candidate) => !markers.some((marker) => overlapsMarker(candidate, marker, scale)));
    markers.push(shiftedCluster ?? cluster);
  }
  return markers;
}
