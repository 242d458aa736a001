import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getRegionAroundCircle } from '@domain/geo/mapRegion';
import NativeMapView from '@/services/native/NativeMapView';
import { dragMarker, pressMarker } from '@test/app/map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasIosGoogleMapsKey: true } } }));
jest.useFakeTimers();

const center = { lat: -23.55, lng: -46.63 };
const region = getRegionAroundCircle({ center, radiusKm: 25 });
const markers = [
  {
    id: 'cluster',
    point: center,
    accessibilityLabel: '2 profiles',
    appearance: { kind: 'cluster', groupCounts: [{ group: 'band', count: 2 }] },
  },
];

function buildMap(props) {
  return <NativeMapView region={region} markers={markers} {...props} />;
}

it('uses Google Maps on iOS when the build has a key', () => {
  render(buildMap());

  expect(screen.getByTestId('map').props.provider).toBe('google');
});

it('gives the radius circle in metres', () => {
  render(buildMap({ radiusCircle: { center, radiusKm: 25 } }));

  expect(screen.getByTestId('map-circle').props.radius).toBe(25_000);
});

it('stops tracking a view marker after its first draw', () => {
  render(buildMap());

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('map-marker').props.tracksViewChanges).toBe(false);
});

it('moves the camera when the region changes', () => {
  const onRegionChange = jest.fn();
  const nextRegion = getRegionAroundCircle({ center, radiusKm: 5 });
  render(buildMap({ onRegionChange }));

  screen.rerender(buildMap({ onRegionChange, region: nextRegion }));

  expect(onRegionChange).toHaveBeenLastCalledWith(nextRegion);
});

it('leaves the camera where it is for an equal region', () => {
  const onRegionChange = jest.fn();
  render(buildMap());

  screen.rerender(buildMap({ onRegionChange, region: { ...region } }));

  expect(onRegionChange).not.toHaveBeenCalled();
});

it.each([
  ['iOS', { longitude: 180.5, longitudeDelta: 2 }],
  ['Android', { longitude: -179.5, longitudeDelta: -358 }],
])('normalises the region that %s reports across the antimeridian', (_platform, nativeRegion) => {
  const onRegionChange = jest.fn();
  render(buildMap({ onRegionChange }));

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 0,
    latitudeDelta: 3,
    ...nativeRegion,
  });

  expect(onRegionChange).toHaveBeenLastCalledWith({
    center: { lat: 0, lng: -179.5 },
    latitudeSpan: 3,
    longitudeSpan: 2,
  });
});

it('does not report a marker press as a background press', async () => {
  const onBackgroundPress = jest.fn();
  render(buildMap({ onBackgroundPress }));

  await pressMarker('2 profiles');

  expect(onBackgroundPress).not.toHaveBeenCalled();
});

it('reports the point where a drag ends', async () => {
  const onMarkerDragEnd = jest.fn();
  render(buildMap({ onMarkerDragEnd }));

  await dragMarker('2 profiles', { lat: -23.5, lng: -46.6 });

  expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: -23.5, lng: -46.6 });
});
