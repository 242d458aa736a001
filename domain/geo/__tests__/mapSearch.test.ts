import { MAX_MAP_MARKERS } from '../../limits';
import { calculateDestination, calculateDistanceKm } from '../distance';
import { getResultArea, isCompleteWithin, runMapSearch } from '../mapSearch';
import { deriveCachedResult, MAP_CACHE_MAX_AGE_MS } from '../mapSearchCache';
import { EMPTY_PROFILE_FILTERS, matchesProfileFilters } from '../profileFilters';
import { buildCluster, SAO_PAULO, searchItems } from './searchHelpers';

const NOW = 1_800_000_000_000;

function buildProfiles(itemCount, spreadKm) {
  return buildCluster({ itemCount, spreadKm }).map((item) => ({
    ...item,
    type: item.score < 0.5 ? 'band' : 'musician',
  }));
}

const TOWN = buildProfiles(200, 40);
/** The 300 nearest reach about 9 km. */
const METROPOLIS = buildProfiles(6000, 40);

function buildSearch({ center = SAO_PAULO, radiusKm = 25, visibleArea, ...filters } = {}) {
  return {
    area: { center, radiusKm },
    filters: { ...EMPTY_PROFILE_FILTERS, ...filters },
    visibleArea,
  };
}

function buildVisibleArea(eastwardKm, radiusKm) {
  return { center: calculateDestination(SAO_PAULO, eastwardKm, 90), radiusKm };
}

function searchProfiles(profiles, search, readBudget) {
  const findNearest = ({ filters, predicate = () => true, ...options }) =>
    searchItems(profiles, {
      ...options,
      readBudget,
      predicate: (profile) => matchesProfileFilters(profile, filters, NOW) && predicate(profile),
    });
  return runMapSearch(search, findNearest, NOW);
}

function readCache(cached, search, now = NOW) {
  return deriveCachedResult([cached], search, { now, maxAgeMs: MAP_CACHE_MAX_AGE_MS });
}

describe('runMapSearch', () => {
  it('keeps the matches nearest to the visible centre', async () => {
    const visibleArea = buildVisibleArea(18, 3);

    const { items } = await searchProfiles(METROPOLIS, buildSearch({ visibleArea }));

    expect(calculateDistanceKm(visibleArea.center, items[0])).toBeLessThan(2);
  });

  it('fills the cap from inside the radius when the visible centre is outside it', async () => {
    const search = buildSearch({ visibleArea: buildVisibleArea(35, 20) });

    const { items } = await searchProfiles(METROPOLIS, search);

    const itemsInRadius = items.filter((item) => calculateDistanceKm(SAO_PAULO, item) <= 25);
    expect(itemsInRadius.length).toBe(MAX_MAP_MARKERS);
  });

  it.each([
    [3, true],
    [15, false],
  ])('reports a truncated result as complete within %d km: %s', async (radiusKm, expected) => {
    const result = await searchProfiles(METROPOLIS, buildSearch());

    expect(isCompleteWithin(result, { center: SAO_PAULO, radiusKm })).toBe(expected);
  });

  it('fits the camera to the farthest item of a truncated result', async () => {
    const result = await searchProfiles(METROPOLIS, buildSearch());

    expect(getResultArea(result).radiusKm).toBe(
      calculateDistanceKm(SAO_PAULO, result.items.at(-1)),
    );
  });
});

describe('deriveCachedResult', () => {
  const nearbyCenter = calculateDestination(SAO_PAULO, 10, 0);

  it.each([
    ['the same search', TOWN, {}, {}],
    ['a smaller radius', TOWN, {}, { radiusKm: 10 }],
    ['an enclosed area with another centre', TOWN, {}, { center: nearbyCenter, radiusKm: 10 }],
    ['an added filter', TOWN, {}, { types: ['band'] }],
    ['fewer values of a filter', TOWN, { types: ['band', 'musician'] }, { types: ['band'] }],
    ['the same truncated search', METROPOLIS, {}, {}],
    ['a smaller radius that is still truncated', METROPOLIS, {}, { radiusKm: 15 }],
    ['a radius inside a truncated result', METROPOLIS, {}, { radiusKm: 5 }],
    ['a filter inside a truncated result', METROPOLIS, {}, { radiusKm: 5, types: ['band'] }],
    ['a larger radius than a truncated result', METROPOLIS, {}, { radiusKm: 100 }],
  ])('answers %s as a new search would', async (_name, profiles, cachedOptions, options) => {
    const cached = await searchProfiles(profiles, buildSearch(cachedOptions));
    const expected = await searchProfiles(profiles, buildSearch(options));

    const result = readCache(cached, buildSearch(options));

    // At the cap, two searches may differ in the last 1.2 km.
    const summarizeResult = ({ items, isTruncated }) => ({
      isTruncated,
      itemCount: items.length,
      nearestIds: items.slice(0, 200).map(({ id }) => id),
    });
    expect(summarizeResult(result)).toEqual(summarizeResult(expected));
  });

  it.each([
    ['a larger radius than a complete result', TOWN, {}, { radiusKm: 30 }],
    ['an overlapping area', TOWN, {}, { center: nearbyCenter }],
    ['a removed filter', TOWN, { types: ['band'] }, {}],
    ['a removed switch', TOWN, { isSubstitute: true }, {}],
    ['more values of a filter', TOWN, { types: ['band'] }, { types: ['band', 'musician'] }],
    ['a filter over a truncated result', METROPOLIS, {}, { types: ['band'] }],
    ['a pan out of a truncated result', METROPOLIS, {}, { visibleArea: buildVisibleArea(18, 3) }],
    [
      'a larger radius at the edge of the cached one',
      METROPOLIS,
      { visibleArea: buildVisibleArea(24, 3) },
      { visibleArea: buildVisibleArea(24, 3), radiusKm: 50 },
    ],
  ])('does not answer %s', async (_name, profiles, cachedOptions, options) => {
    const cached = await searchProfiles(profiles, buildSearch(cachedOptions));

    expect(readCache(cached, buildSearch(options))).toBeUndefined();
  });

  it('answers a pan that stays inside a truncated result', async () => {
    const cached = await searchProfiles(METROPOLIS, buildSearch());

    const result = readCache(cached, buildSearch({ visibleArea: buildVisibleArea(4, 2) }));

    expect(result.items.length).toBe(MAX_MAP_MARKERS);
  });

  it('does not answer a smaller radius from a search that ran out of reads', async () => {
    const cached = await searchProfiles(METROPOLIS, buildSearch(), 100);

    expect(readCache(cached, buildSearch({ radiusKm: 5 }))).toBeUndefined();
  });

  it('does not answer after five minutes', async () => {
    const cached = await searchProfiles(TOWN, buildSearch());

    expect(readCache(cached, buildSearch(), NOW + 5 * 60_000)).toBeUndefined();
  });

  it('gives a derived result the age of its source', async () => {
    const cached = await searchProfiles(TOWN, buildSearch());

    const result = readCache(cached, buildSearch({ radiusKm: 10 }), NOW + 60_000);

    expect(result.fetchedAt).toBe(NOW);
  });
});
