import { buildLocationChoice, buildProfileValues } from '@test/support/builders';
import { AppError } from '../errors';
import { getApproximatePoint, getCityPoint } from '../geo/approximateLocation';
import { findRefusedProfileField, reduceLocationPrecision } from '../profileFormValues';
import { resolvePublicLocation, setLocationExact } from '../profileLocation';

const PROFILE_ID = 'aaaaaaaaaabbbbbbbbbb';
const CITY_CENTER = { lat: -23.548, lng: -46.636 };
const GPS_FIX = { lat: -23.561414, lng: -46.655881 };

function buildValues(precision, overrides = {}) {
  const location = { ...buildLocationChoice(CITY_CENTER, precision), point: GPS_FIX };
  return buildProfileValues(GPS_FIX, { location, ...overrides });
}

describe('reduceLocationPrecision', () => {
  const approximatePoint = getApproximatePoint(GPS_FIX, PROFILE_ID);
  const cityPoint = getCityPoint(CITY_CENTER, PROFILE_ID);
  const cases = [
    ['a musician', buildValues('approximate'), approximatePoint],
    ['a musician with precision exact', buildValues('exact'), approximatePoint],
    ['a business', buildValues('approximate', { type: 'shop' }), approximatePoint],
    ['an exact business', buildValues('exact', { type: 'shop' }), GPS_FIX],
    [
      'a business hidden from the map',
      buildValues('exact', { type: 'shop', isMapVisible: false }),
      cityPoint,
    ],
  ];

  it.each(cases)('keeps only the public point of %s', (_description, values, expectedPoint) => {
    expect(reduceLocationPrecision(PROFILE_ID, values).location.point).toEqual(expectedPoint);
  });

  it.each(cases)('lets the server derive the previewed location of %s', (_description, values) => {
    const sentValues = reduceLocationPrecision(PROFILE_ID, values);

    expect(resolvePublicLocation(PROFILE_ID, sentValues)).toEqual(
      resolvePublicLocation(PROFILE_ID, values),
    );
  });
});

describe('setLocationExact', () => {
  it.each([
    ['city', CITY_CENTER],
    ['approximate', GPS_FIX],
  ])('returns to precision %s for a pin at %j', (expectedPrecision, point) => {
    const location = { ...buildLocationChoice(CITY_CENTER, 'exact'), point };

    expect(setLocationExact(location, false).precision).toBe(expectedPrecision);
  });
});

describe('findRefusedProfileField', () => {
  it.each([
    ['HANDLE_TAKEN', {}, 'handle'],
    ['PHOTO_NOT_FOUND', {}, 'avatarUrl'],
    ['BLOCKED_TERM', { term: 'piramide' }, 'bio'],
    ['BLOCKED_TERM', { term: 'absent' }, null],
    ['NETWORK_UNAVAILABLE', {}, null],
  ])('maps %s with %j to %s', (code, details, expectedField) => {
    const values = buildValues('city', { bio: 'Entre na Pirâmide!' });

    expect(findRefusedProfileField(new AppError(code, code, details), values)).toBe(expectedField);
  });
});
