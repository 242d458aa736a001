import Supercluster from 'supercluster';
import type { Coordinates } from './coordinates';
import { MAP_TILE_SIZE } from './mapRegion';

/** In points: a marker's touch target and a gap. */
const CLUSTER_RADIUS = 56;
/** Items that still overlap at this zoom, about 120 m apart, stay in one cluster. */
const MAX_CLUSTER_ZOOM = 16;

export type Cluster<T> = {
  /** Stable while the cluster keeps its members. */
  id: string;
  point: Coordinates;
  members: T[];
  /** The zoom at which it splits, or null when it never does. */
  expansionZoom: number | null;
};

/** Groups the items that would overlap on a map at `zoom`. */
export function clusterItems<T extends Coordinates & { id: string }>(
  items: readonly T[],
  zoom: number,
): { clusters: Cluster<T>[]; singleItems: T[] } {
  // Supercluster has whole zoom levels only, so the fraction scales its radius instead.
  const clampedZoom = Math.min(zoom, MAX_CLUSTER_ZOOM);
  const zoomLevel = Math.floor(clampedZoom);
  const zoomFraction = clampedZoom - zoomLevel;
  const index = new Supercluster<{ item: T }, object>({
    radius: CLUSTER_RADIUS / 2 ** zoomFraction,
    extent: MAP_TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item },
    })),
  );

  const clusters: Cluster<T>[] = [];
  const singleItems: T[] = [];
  const features = index.getClusters([-180, -90, 180, 90], zoomLevel);
  for (const { properties, geometry } of features) {
    if ('item' in properties) {
      singleItems.push(properties.item);
      continue;
    }
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const members = leaves.map((leaf) => leaf.properties.item);
    const [firstId] = members.map(({ id }) => id).sort();
    const [lng, lat] = geometry.coordinates as [number, number];
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id) + zoomFraction;
    clusters.push({
      id: `cluster:${firstId}:${members.length}`,
      point: { lat, lng },
      members,
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    });
  }
  return { clusters, singleItems };
}
