import fc from 'fast-check';
import {
  calculateDestination,
  calculateDistanceKm,
  calculateDistanceToBoundsKm,
} from '../distance';
import { findContainingCell } from '../geohash';
import { bearingArbitrary, pointArbitrary, PROPERTY_OPTIONS, radiusArbitrary } from './arbitraries';

describe('calculateDistanceKm', () => {
  it('measures Cambridge to Paris as 404.279 km', () => {
    const distanceKm = calculateDistanceKm(
      { lat: 52.205, lng: 0.119 },
      { lat: 48.857, lng: 2.351 },
    );

    expect(distanceKm).toBeCloseTo(404.279, 3);
  });

  it('measures half the circumference between antipodal points', () => {
    const distanceKm = calculateDistanceKm({ lat: 8, lng: 0 }, { lat: -8, lng: 180 });

    expect(distanceKm).toBeCloseTo(Math.PI * 6371, 3);
  });
});

describe('calculateDistanceToBoundsKm', () => {
  const bounds = { south: -10, north: 10, west: 170, east: 180 };

  it('returns 0 for a point inside the bounds', () => {
    expect(calculateDistanceToBoundsKm({ lat: 5, lng: 175 }, bounds)).toBeCloseTo(0, 6);
  });

  it('measures across the antimeridian', () => {
    expect(calculateDistanceToBoundsKm({ lat: 0, lng: -179 }, bounds)).toBeCloseTo(111.195, 3);
  });

  it('never exceeds the distance to a point inside the bounds', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, fc.nat(30), (origin, point, bitLength) => {
        const distanceKm = calculateDistanceToBoundsKm(
          origin,
          findContainingCell(point, bitLength),
        );

        expect(distanceKm).toBeLessThanOrEqual(calculateDistanceKm(origin, point) + 1e-6);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });
});

describe('calculateDestination', () => {
  it('returns a point at the given distance', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        radiusArbitrary,
        bearingArbitrary,
        (origin, distanceKm, bearing) => {
          const destination = calculateDestination(origin, distanceKm, bearing);

          expect(calculateDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('wraps the longitude at the antimeridian', () => {
    expect(calculateDestination({ lat: 0, lng: 179.5 }, 111.195, 90).lng).toBeCloseTo(-179.5, 4);
  });
});
