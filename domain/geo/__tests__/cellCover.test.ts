import fc from 'fast-check';
import { MAX_QUERY_DISJUNCTIONS } from '../../limits';
import { coverCircleWithPrefixes, getGeohashPrefixes } from '../cellCover';
import { calculateDestination } from '../distance';
import {
  bearingArbitrary,
  fractionArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  radiusArbitrary,
} from './arbitraries';
import { SAO_PAULO } from './searchHelpers';

const CAMPINAS = { lat: -22.9056, lng: -47.0608 };

const coverArbitrary = fc.record({
  center: pointArbitrary,
  radiusKm: radiusArbitrary,
  maxCellCount: fc.integer({ min: 1, max: 30 }),
});

function countCoveringCells(cover, point) {
  return getGeohashPrefixes(point).filter((prefix) => cover.includes(prefix)).length;
}

describe('getGeohashPrefixes', () => {
  it('fits one array-contains-any filter', () => {
    expect(getGeohashPrefixes(SAO_PAULO).length).toBeLessThanOrEqual(MAX_QUERY_DISJUNCTIONS);
  });

  it('keeps the format that stored documents use', () => {
    expect(getGeohashPrefixes(SAO_PAULO)).toEqual(
      expect.arrayContaining(['0:', '17:6gy8', '20:6gyf', '28:6gyf48']),
    );
  });
});

describe('coverCircleWithPrefixes', () => {
  it('holds exactly one prefix of every point in the circle', () => {
    const offsetsArbitrary = fc.array(fc.tuple(fractionArbitrary, bearingArbitrary), {
      minLength: 20,
    });
    fc.assert(
      fc.property(
        coverArbitrary,
        offsetsArbitrary,
        ({ center, radiusKm, maxCellCount }, offsets) => {
          const cover = coverCircleWithPrefixes(center, radiusKm, maxCellCount);

          for (const [fraction, bearing] of offsets) {
            const point = calculateDestination(center, (radiusKm - 1e-6) * fraction, bearing);
            expect(countCoveringCells(cover, point)).toBe(1);
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns at most maxCellCount prefixes', () => {
    fc.assert(
      fc.property(coverArbitrary, ({ center, radiusKm, maxCellCount }) => {
        const cover = coverCircleWithPrefixes(center, radiusKm, maxCellCount);

        expect(cover.length).toBeLessThanOrEqual(maxCellCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('excludes points at 1.5 times the radius when it has 30 cells', () => {
    fc.assert(
      fc.property(radiusArbitrary, bearingArbitrary, (radiusKm, bearing) => {
        const cover = coverCircleWithPrefixes(SAO_PAULO, radiusKm, 30);
        const point = calculateDestination(SAO_PAULO, 1.5 * radiusKm, bearing);

        expect(countCoveringCells(cover, point)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('matches only the new location of a subscriber who moved', () => {
    const cover = coverCircleWithPrefixes(CAMPINAS, 25, 30);

    expect(countCoveringCells(cover, CAMPINAS)).toBe(1);
    expect(countCoveringCells(cover, SAO_PAULO)).toBe(0);
  });
});
