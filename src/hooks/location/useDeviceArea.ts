import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getApproximatePoint } from '@domain/geo/approximateLocation';
import type { Coordinates } from '@domain/geo/coordinates';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from '@/hooks/queries/queryPersistence';
import type { LocationPermission, LocationService } from '@/services/services';
import { useRequestLocationPermission } from './useRequestLocationPermission';

type DeviceReading = { permission: LocationPermission; point: Coordinates | null };
type DeviceArea = Partial<DeviceReading> & { isLocating: boolean; locate: () => Promise<void> };

/** Reduces the fix to its geohash cell at once, because the result is cached and persisted. */
async function readDeviceArea(location: LocationService): Promise<DeviceReading> {
  const permission = await location.getPermission();
  const position = permission === 'granted' ? await location.getPosition() : null;
  return { permission, point: position && getApproximatePoint(position, 'device') };
}

/** The device's approximate position. Only `locate` shows the permission prompt. */
export function useDeviceArea(): DeviceArea {
  const { t } = useTranslation();
  const { location } = useServices();
  const requestPermission = useRequestLocationPermission();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['deviceArea'],
    queryFn: () => readDeviceArea(location),
    // The permission can change in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
    ...PERSISTED_QUERY_OPTIONS,
  });

  async function locate(): Promise<void> {
    const isGranted = await requestPermission();
    const reading = await refetch();
    if (isGranted && !reading.data?.point) showToast(t('shell.location.unavailable'));
  }

  return { ...data, isLocating: isFetching, locate };
}
