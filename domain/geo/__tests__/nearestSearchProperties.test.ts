import fc from 'fast-check';
import { calculateDestination, calculateDistanceKm } from '../distance';
import {
  bearingArbitrary,
  createUniformArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  radiusArbitrary,
} from './arbitraries';
import { buildCluster, searchItems } from './searchHelpers';

const CELL_WIDTH_KM = 1.2;
const CELL_DIAGONAL_KM = 1.37;

const clusterArbitrary = fc.record({
  offsetInRadii: createUniformArbitrary(0, 1.2),
  bearing: bearingArbitrary,
  itemCount: fc.constantFrom(1, 10, 100, 400, 1100),
  spreadKm: fc.constantFrom(0, 0.5, 3, 20, 120),
});

const scenarioArbitrary = fc.record({
  center: pointArbitrary,
  radiusKm: radiusArbitrary,
  limit: fc.constantFrom(1, 20, 300),
  matchRate: fc.constantFrom(1, 0.5, 0.02),
  clusters: fc.array(clusterArbitrary, { maxLength: 4 }),
});

/** Runs the search and a brute-force scan on the same generated items. */
async function runScenario({ center, radiusKm, limit, matchRate, clusters }, readBudget) {
  const items = clusters.flatMap(({ offsetInRadii, bearing, ...cluster }, seed) =>
    buildCluster({
      ...cluster,
      seed,
      center: calculateDestination(center, offsetInRadii * radiusKm, bearing),
    }),
  );
  const predicate = ({ score }) => score < matchRate;
  const getDistanceKm = (item) => calculateDistanceKm(center, item);
  return {
    result: await searchItems(items, { center, radiusKm, limit, predicate, readBudget }),
    matches: items.filter((item) => predicate(item) && getDistanceKm(item) <= radiusKm),
    getDistanceKm,
    limit,
    readBudget,
  };
}

function assertForEachScenario(assertion, budgetArbitrary = fc.constant(Infinity)) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, budgetArbitrary, async (scenario, readBudget) =>
      assertion(await runScenario(scenario, readBudget)),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
}

describe('findNearestItems compared with brute force', () => {
  it('returns as many distinct matches as the limit allows', () =>
    assertForEachScenario(({ result, matches, limit }) => {
      const returnedMatches = matches.filter((item) => result.items.includes(item));

      expect(returnedMatches).toHaveLength(Math.min(limit, matches.length));
      expect(result.items).toHaveLength(returnedMatches.length);
    }));

  it('reports truncation exactly when more than limit items match', () =>
    assertForEachScenario(({ result, matches, limit }) => {
      expect(result.isTruncated).toBe(matches.length > limit);
    }));

  it('orders the result by distance', () =>
    assertForEachScenario(({ result, getDistanceKm }) => {
      const distancesKm = result.items.map(getDistanceKm);

      expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
    }));

  it('omits no match that is nearer than the last result by more than one cell', () =>
    assertForEachScenario(({ result, matches, getDistanceKm }) => {
      const returnedGeohashes = new Set(result.items.map(({ geohash }) => geohash));
      const farthestKm = Math.max(...result.items.map(getDistanceKm));

      const wronglyOmitted = matches.filter((item) => {
        const toleranceKm = returnedGeohashes.has(item.geohash) ? CELL_DIAGONAL_KM : CELL_WIDTH_KM;
        return !result.items.includes(item) && getDistanceKm(item) < farthestKm - toleranceKm;
      });

      expect(wronglyOmitted).toEqual([]);
    }));
});

describe('findNearestItems with a read budget', () => {
  const budgetArbitrary = fc.integer({ min: 1, max: 1500 });

  it('never exceeds the budget', () =>
    assertForEachScenario(({ result, readBudget }) => {
      expect(result.readCount).toBeLessThanOrEqual(readBudget);
    }, budgetArbitrary));

  it('returns every match or reports truncation', () =>
    assertForEachScenario(({ result, matches }) => {
      expect(result.isTruncated || result.items.length === matches.length).toBe(true);
    }, budgetArbitrary));
});
