import { getCityPoint } from '../approximateLocation';
import { calculateDestination } from '../distance';
import { findNearestItems } from '../nearestSearch';
import {
  buildCluster,
  buildItem,
  createSource,
  DEFAULT_SEARCH,
  SAO_PAULO,
  searchItems,
} from './searchHelpers';

describe('findNearestItems', () => {
  const band = buildItem('band', { lat: -23.47855, lng: -46.6333 });

  it.each([5, 6, 7, 8])('omits an item just beyond 8 km at radius %d', async (radiusKm) => {
    expect((await searchItems([band], { radiusKm })).ids).toEqual([]);
  });

  it('finds an item just beyond 8 km at every radius from 9 to 100', async () => {
    for (let radiusKm = 9; radiusKm <= 100; radiusKm += 1) {
      expect((await searchItems([band], { radiusKm })).ids).toEqual(['band']);
    }
  });

  it.each([
    [
      'a top-level cell border',
      { lat: -22.7334, lng: -45.1197 },
      { lat: -22.5728, lng: -44.969 },
      25,
    ],
    ['the antimeridian', { lat: 40.89111, lng: 179.978 }, { lat: 40.89111, lng: -179.978 }, 5],
    ['the North Pole', { lat: 89.98, lng: 10 }, { lat: 89.98, lng: -170 }, 5],
  ])(
    'finds each of two items once from either side of %s',
    async (_border, first, second, radiusKm) => {
      const items = [buildItem('first', first), buildItem('second', second)];

      const fromFirst = await searchItems(items, { center: first, radiusKm });
      const fromSecond = await searchItems(items, { center: second, radiusKm });

      expect(fromFirst.ids).toEqual(['first', 'second']);
      expect(fromSecond.ids).toEqual(['second', 'first']);
    },
  );

  it('keeps the nearest item, not the first by geohash', async () => {
    const northEastItem = buildItem('near', calculateDestination(SAO_PAULO, 1, 45));
    const southWestItem = buildItem('far', calculateDestination(SAO_PAULO, 5, 225));

    const result = await searchItems([southWestItem, northEastItem], { limit: 1 });

    expect(result).toMatchObject({ ids: ['near'], isTruncated: true });
  });

  it('finds each of three profiles that picked the same city', async () => {
    const items = ['a', 'b', 'c'].map((id) => buildItem(id, getCityPoint(SAO_PAULO, id)));

    const result = await searchItems(items, { radiusKm: 5 });

    expect(result.ids.sort()).toEqual(['a', 'b', 'c']);
  });

  it('does not report truncation when exactly limit items match', async () => {
    const result = await searchItems(buildCluster({ itemCount: 300, spreadKm: 20 }));

    expect(result.items).toHaveLength(300);
    expect(result.isTruncated).toBe(false);
  });

  it('applies the predicate before the limit', async () => {
    const items = [...buildCluster({ itemCount: 2500, spreadKm: 0 }), band];

    const result = await searchItems(items, { predicate: ({ id }) => id === 'band' });

    expect(result).toMatchObject({ ids: ['band'], isTruncated: false });
  });

  it('returns an item once when it moves between two fetches', async () => {
    const beforeMove = buildItem('moved', calculateDestination(SAO_PAULO, 20, 0));
    const afterMove = buildItem('moved', calculateDestination(SAO_PAULO, 20, 180));

    expect((await searchItems([beforeMove, afterMove])).ids).toEqual(['moved']);
  });

  it('finds items that are added to a cell between its count and its fetch', async () => {
    const items = buildCluster({ itemCount: 10, spreadKm: 0 });
    const source = {
      countRange: createSource(items.slice(0, 2)).countRange,
      fetchRange: createSource(items).fetchRange,
    };

    const result = await findNearestItems({ ...DEFAULT_SEARCH, source });

    expect(result.items).toHaveLength(10);
  });

  it('rejects when a fetch fails', async () => {
    const source = {
      ...createSource([band]),
      fetchRange: () => Promise.reject(new Error('offline')),
    };

    await expect(findNearestItems({ ...DEFAULT_SEARCH, source })).rejects.toThrow('offline');
  });
});

describe('findNearestItems reads', () => {
  it('reads at most 550 documents in a city of 20,000', async () => {
    const result = await searchItems(buildCluster({ itemCount: 20_000, spreadKm: 30 }));

    expect(result.readCount).toBeLessThanOrEqual(550);
  });

  it('fetches only limit + 1 items from a crowded cell', async () => {
    const predicate = jest.fn(() => true);

    await searchItems(buildCluster({ itemCount: 3000, spreadKm: 0 }), { predicate });

    expect(predicate).toHaveBeenCalledTimes(301);
  });

  it('reads under 100 documents when a city of 5,000 starts 1 km outside the radius', async () => {
    const town = buildCluster({ itemCount: 12, spreadKm: 2 });
    const cityCenter = calculateDestination(SAO_PAULO, 36, 60);
    const city = buildCluster({ center: cityCenter, itemCount: 5000, spreadKm: 10, seed: 2 });

    const result = await searchItems([...town, ...city]);

    expect(result.readCount).toBeLessThan(100);
  });

  it('never passes a limit above 1,000', async () => {
    const source = createSource(buildCluster({ itemCount: 3000, spreadKm: 1 }));
    const spies = [jest.spyOn(source, 'countRange'), jest.spyOn(source, 'fetchRange')];

    await findNearestItems({ ...DEFAULT_SEARCH, source, predicate: () => false });

    const limits = spies.flatMap((spy) => spy.mock.calls.map(([, limit]) => limit));
    expect(Math.max(...limits)).toBe(1000);
  });

  it('stops at readBudget and reports truncation', async () => {
    const items = buildCluster({ itemCount: 3000, spreadKm: 20 });

    const result = await searchItems(items, { predicate: () => false, readBudget: 1500 });

    expect(result).toMatchObject({ readCount: 1500, isTruncated: true });
  });
});
