import fc from 'fast-check';
import { encodeGeohash, findContainingCell, getGeohashRange, splitCell } from '../geohash';
import { pointArbitrary, PROPERTY_OPTIONS } from './arbitraries';

describe('encodeGeohash', () => {
  it.each([
    [57.648, 10.41, 'u4pruy'],
    [-25.38262, -49.26561, '6gkzwg'],
    [0, 0, 's00000'],
    [90, 180, 'zzzzzz'],
    [-90, -180, '000000'],
  ])('encodes (%d, %d) as %s', (lat, lng, expected) => {
    expect(encodeGeohash({ lat, lng }, 6)).toBe(expected);
  });

  it('encodes to any precision', () => {
    expect(encodeGeohash({ lat: 57.64911, lng: 10.40744 }, 11)).toBe('u4pruydqqvj');
  });
});

describe('getGeohashRange', () => {
  it('includes a geohash only for the half of a cell that contains the point', () => {
    fc.assert(
      fc.property(pointArbitrary, fc.nat(29), (point, bitLength) => {
        const geohash = encodeGeohash(point, 6);

        const matchingHalves = splitCell(findContainingCell(point, bitLength)).filter((half) => {
          const { start, end } = getGeohashRange(half);
          return start <= geohash && geohash < end;
        });

        expect(matchingHalves).toEqual([findContainingCell(point, bitLength + 1)]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
