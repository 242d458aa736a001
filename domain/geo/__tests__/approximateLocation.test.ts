import fc from 'fast-check';
import { getApproximatePoint, getCityPoint } from '../approximateLocation';
import { coordinatesSchema } from '../coordinates';
import { calculateDistanceKm } from '../distance';
import { encodeGeohash } from '../geohash';
import { pointArbitrary, PROPERTY_OPTIONS } from './arbitraries';
import { SAO_PAULO } from './searchHelpers';

function assertForEachProfile(assertion) {
  fc.assert(fc.property(pointArbitrary, fc.string(), assertion), PROPERTY_OPTIONS);
}

describe('getApproximatePoint', () => {
  it('stays in the geohash cell of the true position', () => {
    assertForEachProfile((point, profileId) => {
      expect(encodeGeohash(getApproximatePoint(point, profileId), 6)).toBe(encodeGeohash(point, 6));
    });
  });

  it('is idempotent', () => {
    assertForEachProfile((point, profileId) => {
      const approximatePoint = getApproximatePoint(point, profileId);

      expect(getApproximatePoint(approximatePoint, profileId)).toEqual(approximatePoint);
    });
  });

  it('does not depend on the position within the cell', () => {
    const southWest = getApproximatePoint({ lat: 0.0001, lng: 0.0001 }, 'ana');
    const northEast = getApproximatePoint({ lat: 0.005, lng: 0.01 }, 'ana');

    expect(northEast).toEqual(southWest);
  });

  it('separates two profiles at the same position', () => {
    expect(getApproximatePoint(SAO_PAULO, 'ana')).not.toEqual(
      getApproximatePoint(SAO_PAULO, 'bob'),
    );
  });
});

describe('getCityPoint', () => {
  it('stays within 3 km of the city centre', () => {
    assertForEachProfile((cityCenter, profileId) => {
      expect(calculateDistanceKm(cityCenter, getCityPoint(cityCenter, profileId))).toBeLessThan(3);
    });
  });

  it('returns valid coordinates at the poles and the antimeridian', () => {
    assertForEachProfile((cityCenter, profileId) => {
      expect(coordinatesSchema.safeParse(getCityPoint(cityCenter, profileId)).success).toBe(true);
    });
  });

  it('separates three profiles with similar ids that picked the same city', () => {
    const geohashes = ['profile-1', 'profile-2', 'profile-3'].map((profileId) =>
      encodeGeohash(getCityPoint(SAO_PAULO, profileId), 7),
    );

    expect(new Set(geohashes).size).toBe(3);
  });
});
