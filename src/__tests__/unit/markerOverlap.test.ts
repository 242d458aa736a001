import { removeCoveredMarkers, separateClusters } from '@/components/map/markerOverlap';

const ZOOM = 10;
const POINTS_PER_DEGREE = (256 * 2 ** ZOOM) / 360;

const ownMarker = { point: { lat: 0, lng: 0 }, appearance: { kind: 'own', type: 'band' } };

function buildCluster(eastwardPoints) {
  const groupCounts = ['musician', 'band', 'business'].map((group) => ({ group, count: 12 }));
  return {
    point: { lat: 0, lng: eastwardPoints / POINTS_PER_DEGREE },
    appearance: { kind: 'cluster', groupCounts },
  };
}

it.each([
  [10, 1],
  [15, 2],
])('at zoom %d, keeps %d of two own markers that are 1 km apart', (zoom, expectedCount) => {
  const markers = [ownMarker, { ...ownMarker, point: { lat: 0, lng: 0.009 } }];

  expect(removeCoveredMarkers(markers, zoom)).toEqual(markers.slice(0, expectedCount));
});

it('leaves a cluster that overlaps nothing at its point', () => {
  const cluster = buildCluster(60);

  expect(separateClusters([ownMarker], [cluster], ZOOM)).toEqual([ownMarker, cluster]);
});

it('moves a cluster clear of the own marker', () => {
  const [, cluster] = separateClusters([ownMarker], [buildCluster(0)], ZOOM);

  expect(cluster.point.lat * POINTS_PER_DEGREE).toBeCloseTo(-56);
});

it('moves the second of two overlapping clusters', () => {
  const markers = separateClusters([], [buildCluster(0), buildCluster(60)], ZOOM);

  expect(markers.map(({ point }) => Math.round(point.lat * POINTS_PER_DEGREE))).toEqual([0, -42]);
});
