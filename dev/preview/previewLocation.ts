import type { LocationPermission, LocationService } from '@/services/services';

/** Avenida Paulista, in the middle of the demo data. */
const DEMO_POSITION = { lat: -23.5614, lng: -46.6559 };

/** `mode` is the page's `?location=`: granted, denied, unavailable or pending. */
export function createPreviewLocation(mode: string | null): LocationService {
  let permission: LocationPermission = mode === 'granted' ? 'granted' : 'requestable';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = mode === 'denied' ? 'blocked' : 'granted';
      return permission;
    },
    getPosition() {
      if (mode === 'pending') return new Promise(() => {});
      return Promise.resolve(mode === 'unavailable' ? null : DEMO_POSITION);
    },
  };
}
