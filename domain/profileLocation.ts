import { z } from 'zod';
import { isBusinessType, type ProfileType } from './catalog';
import { citySchema } from './city';
import { getApproximatePoint, getCityPoint } from './geo/approximateLocation';
import { coordinatesSchema, type Coordinates } from './geo/coordinates';

export const locationChoiceSchema = z.object(
  {
    precision: z.enum(['city', 'approximate', 'exact']),
    /** Ignored when `precision` is 'city'. */
    point: coordinatesSchema,
    city: citySchema,
  },
  'locationRequired',
);

export type LocationChoice = z.infer<typeof locationChoiceSchema>;
export type LocationPrecision = LocationChoice['precision'];

/** The position that is stored and shown to others. The form previews it; the server applies it. */
export function resolvePublicLocation(
  profileId: string,
  fields: { type: ProfileType; isMapVisible: boolean; location: LocationChoice },
): { point: Coordinates; precision: LocationPrecision } {
  const { precision, point, city } = fields.location;
  if (precision === 'city' || !fields.isMapVisible) {
    return { point: getCityPoint(city, profileId), precision: 'city' };
  }
  if (precision === 'exact' && isBusinessType(fields.type)) return { point, precision };
  return { point: getApproximatePoint(point, profileId), precision: 'approximate' };
}

/** Without the exact location, a `point` at the city's centre has the precision 'city'. */
export function setLocationExact(location: LocationChoice, isExact: boolean): LocationChoice {
  if (isExact) return { ...location, precision: 'exact' };
  const { point, city } = location;
  const isAtCityCenter = point.lat === city.lat && point.lng === city.lng;
  return { ...location, precision: isAtCityCenter ? 'city' : 'approximate' };
}
