import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { deviceLocation } from '@/services/native/deviceLocation';
import { device } from '@test/app/device';

jest.useFakeTimers();

const LAST_KNOWN_POSITION = { coords: { latitude: -22.9, longitude: -43.2 } };

describe('getPermission', () => {
  it.each([
    [{ isGranted: true, canAskAgain: true }, 'granted'],
    [{ isGranted: false, canAskAgain: true }, 'requestable'],
    [{ isGranted: false, canAskAgain: false }, 'blocked'],
  ])('converts %j to "%s"', async (permission, expected) => {
    Object.assign(device.location, permission);

    expect(await deviceLocation.getPermission()).toBe(expected);
  });
});

describe('getPosition', () => {
  it('returns the current position', async () => {
    device.location.position = { lat: -23.55, lng: -46.63 };

    expect(await deviceLocation.getPosition()).toEqual({ lat: -23.55, lng: -46.63 });
  });

  it('returns the last known position when the request fails', async () => {
    getLastKnownPositionAsync.mockResolvedValueOnce(LAST_KNOWN_POSITION);

    expect(await deviceLocation.getPosition()).toEqual({ lat: -22.9, lng: -43.2 });
  });

  it('returns the last known position when the request times out', async () => {
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    getLastKnownPositionAsync.mockResolvedValueOnce(LAST_KNOWN_POSITION);

    const position = deviceLocation.getPosition();
    jest.runOnlyPendingTimers();

    expect(await position).toEqual({ lat: -22.9, lng: -43.2 });
  });

  it('returns null when location services are off', async () => {
    getLastKnownPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));

    expect(await deviceLocation.getPosition()).toBeNull();
  });
});
