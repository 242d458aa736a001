import * as Location from 'expo-location';
import { SECOND_MS } from '@domain/time';
import type { LocationPermission, LocationService } from '../services';

/** getCurrentPositionAsync has no timeout of its own, and can hang indoors. */
const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}

function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    // The search area reads the position on every return to the app, so it must show no dialog.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const position =
      (await getCurrentPosition()) ??
      (await Location.getLastKnownPositionAsync().catch(() => null));
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
