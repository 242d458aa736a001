import { useState } from 'react';
import { z } from 'zod';
import type { City } from '@domain/city';
import type { Coordinates } from '@domain/geo/coordinates';
import { calculateDistanceKm } from '@domain/geo/distance';
import { RADIUS_KM } from '@domain/limits';
import { findNearestCity } from '@domain/nearestCity';
import type { Profile } from '@domain/profile';
import type { SearchArea } from '@/contexts/SearchAreaContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { LocalEntry } from '@/services/localStore';
import { useCityIndex } from './cityIndexQueries';
import { useDeviceArea } from './useDeviceArea';

/** Within this distance `cityName` is the profile's city, so the city list need not load. */
const SAME_CITY_DISTANCE_KM = 10;

const radiusEntry: LocalEntry<number> = {
  key: 'searchRadiusKm',
  schema: z.int().min(RADIUS_KM.min).max(RADIUS_KM.max),
  defaultValue: RADIUS_KM.default,
};

function useCityName(point: Coordinates, profile: Profile): string | null {
  const isNearProfile = calculateDistanceKm(point, profile) <= SAME_CITY_DISTANCE_KM;
  const cityIndex = useCityIndex(!isNearProfile);
  if (isNearProfile) return profile.city;
  return (cityIndex && findNearestCity(cityIndex, point)?.name) ?? null;
}

function useSearchCenter(
  selectedCity: City | null,
  devicePoint: Coordinates | null | undefined,
  profile: Profile,
): Pick<SearchArea, 'center' | 'centerSource' | 'cityName'> {
  const cityName = useCityName(devicePoint ?? profile, profile);
  if (selectedCity) {
    return { center: selectedCity, centerSource: 'selectedCity', cityName: selectedCity.name };
  }
  if (!devicePoint) return { center: profile, centerSource: 'profile', cityName };
  return { center: devicePoint, centerSource: 'device', cityName };
}

/** Computes the value of SearchAreaContext. Mount it once. */
export function useSearchAreaState(): SearchArea {
  const profile = useActiveProfile();
  const device = useDeviceArea();
  const [radiusKm, setRadiusKm] = useLocalValue(radiusEntry);
  const [selectedCity, selectCity] = useState<City | null>(null);
  const { center, centerSource, cityName } = useSearchCenter(selectedCity, device.point, profile);

  return {
    // Query keys include the centre, so it must hold the coordinates only.
    center: { lat: center.lat, lng: center.lng },
    centerSource,
    cityName,
    radiusKm,
    setRadiusKm,
    selectCity,
    locationPermission: device.permission,
    isLocating: device.isLocating,
    locateDevice() {
      selectCity(null);
      void device.locate();
    },
  };
}
