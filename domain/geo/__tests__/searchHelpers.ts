import { createMemoryGeoSource, sortByGeohash } from '../../../benchmarks/support/memoryGeoSource';
import { createRandom } from '../../../benchmarks/support/random';
import { ReadMeter } from '../../../benchmarks/support/readMeter';
import { calculateDestination } from '../distance';
import { encodeGeohash, GEOHASH_PRECISION } from '../geohash';
import { findNearestItems } from '../nearestSearch';

export const SAO_PAULO = { lat: -23.5505, lng: -46.6333 };
export const DEFAULT_SEARCH = { center: SAO_PAULO, radiusKm: 25, limit: 300 };

export function buildItem(id, point) {
  return { id, ...point, geohash: encodeGeohash(point, GEOHASH_PRECISION) };
}

/** Items spread uniformly over a disc. Each has a `score` in [0, 1) for predicates to test. */
export function buildCluster({ center = SAO_PAULO, itemCount, spreadKm, seed = 1 }) {
  const random = createRandom(seed);
  return Array.from({ length: itemCount }, (_, index) => {
    const point = calculateDestination(center, spreadKm * Math.sqrt(random()), 360 * random());
    return { ...buildItem(`${seed}-${index}`, point), score: random() };
  });
}

export function createSource(items, meter = new ReadMeter()) {
  return createMemoryGeoSource(sortByGeohash(items), meter);
}

export async function searchItems(items, options = {}) {
  const meter = new ReadMeter();
  const source = createSource(items, meter);
  const result = await findNearestItems({ ...DEFAULT_SEARCH, source, ...options });
  return { ...result, ids: result.items.map(({ id }) => id), readCount: meter.readCount };
}
