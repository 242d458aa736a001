import { useMutation } from '@tanstack/react-query';
import type { City } from '@domain/city';
import type { Coordinates } from '@domain/geo/coordinates';
import { findNearestCity } from '@domain/nearestCity';
import { useServices } from '@/contexts/ServicesContext';
import { useLoadCityIndex } from '@/hooks/location/cityIndexQueries';
import { useRequestLocationPermission } from '@/hooks/location/useRequestLocationPermission';

type GpsFix = { point: Coordinates; city: City };
type GpsFailure = 'denied' | 'timedOut' | 'noCity';
type GpsResult = { fix?: GpsFix; failure?: GpsFailure };

type GpsLocation = {
  isLocating: boolean;
  failure: GpsFailure | undefined;
  requestFix: (onFix: (fix: GpsFix) => void) => void;
  /** Clears `failure`, and drops the result of a request that is still pending. */
  resetRequest: () => void;
};

export function useGpsLocation(): GpsLocation {
  const { location } = useServices();
  const requestPermission = useRequestLocationPermission();
  const loadCityIndex = useLoadCityIndex();
  const { data, isPending, mutate, reset } = useMutation({
    async mutationFn(): Promise<GpsResult> {
      if (!(await requestPermission())) return { failure: 'denied' };
      const point = await location.getPosition();
      if (!point) return { failure: 'timedOut' };
      const city = findNearestCity(await loadCityIndex(), point);
      return city ? { fix: { point, city } } : { failure: 'noCity' };
    },
    // The exact position must not outlive the form.
    gcTime: 0,
  });

  return {
    isLocating: isPending,
    failure: data?.failure,
    requestFix: (onFix) => mutate(undefined, { onSuccess: ({ fix }) => fix && onFix(fix) }),
    resetRequest: reset,
  };
}
