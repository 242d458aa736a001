import { device } from '../device';

export const Accuracy = { Balanced: 3 };

export async function getForegroundPermissionsAsync() {
  return { granted: device.location.isGranted, canAskAgain: device.location.canAskAgain };
}

export function requestForegroundPermissionsAsync() {
  device.location.isGranted ||= device.location.willGrant;
  return getForegroundPermissionsAsync();
}

export const getCurrentPositionAsync = jest.fn(async () => {
  const { position } = device.location;
  if (!position) throw new Error('device.location.position is null');
  return { coords: { latitude: position.lat, longitude: position.lng } };
});

export const getLastKnownPositionAsync = jest.fn(async () => null);
