import { calculateDistanceKm } from '@domain/geo/distance';
import type { Profile } from '@domain/profile';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { useFormatters } from '@/i18n/useFormatters';

/** A profile or a post. */
type LocatedItem = Pick<Profile, 'lat' | 'lng' | 'city' | 'locationPrecision'>;

/** "3 km" from the search centre, or the city's name for an item that is located only by city. */
export function useDistanceLabel(): (item: LocatedItem) => string {
  const { center } = useSearchArea();
  const { formatDistance } = useFormatters();
  return (item) =>
    item.locationPrecision === 'city'
      ? item.city
      : formatDistance(calculateDistanceKm(center, item));
}
