import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PNG } from 'pngjs';
import { StyleSheet } from 'react-native';

/** Inside the disc of a 44 px marker bitmap, and above its glyph. */
const DISC_PIXEL = { x: 22, y: 9 };

/** A `screen` query checks each match against its siblings, which is slow for 300 markers. */
function getMarkers() {
  return screen
    .queryAllByTestId('map')
    .flatMap((map) =>
      map.findAll(({ type, props }) => type === 'View' && props.testID === 'map-marker'),
    );
}

/** Sorted. A label is "<name>, <type>", "You, <name>" or "<count> profiles". */
export function getMarkerLabels() {
  return getMarkers()
    .map((marker) => marker.props.accessibilityLabel)
    .sort();
}

export function waitForMarkers(expectedLabels) {
  return waitFor(() => expect(getMarkerLabels()).toEqual(expectedLabels));
}

/** Waits for the marker whose label contains `text`. */
export function findMarker(text) {
  return waitFor(() => {
    const marker = getMarkers().find(({ props }) => props.accessibilityLabel.includes(text));
    if (!marker) throw new Error(`No marker label contains "${text}": ${getMarkerLabels()}`);
    return marker;
  });
}

function readBitmapColor(path) {
  const { data, width } = PNG.sync.read(readFileSync(path));
  const byteOffset = (DISC_PIXEL.y * width + DISC_PIXEL.x) * 4;
  return `#${data.toString('hex', byteOffset, byteOffset + 3).toUpperCase()}`;
}

/** The fill as "#RRGGBB", from the marker's bitmap or from its child view. */
export async function findMarkerColor(text) {
  const marker = await findMarker(text);
  if (marker.props.image) return readBitmapColor(marker.props.image.path);
  return marker
    .findAll((element) => element.type === 'View')
    .map((view) => StyleSheet.flatten(view.props.style)?.backgroundColor)
    .find(Boolean);
}

/** Sends both events of a native marker press: its own, which bubbles, and the map's. */
export async function pressMarker(text) {
  const marker = await findMarker(text);
  const event = { nativeEvent: { action: 'marker-press', id: marker.props.identifier } };
  const map = screen.getByTestId('map');
  fireEvent(map, 'markerPress', event);
  fireEvent(map, 'press', event);
}

export async function dragMarker(text, { lat, lng }) {
  const coordinate = { latitude: lat, longitude: lng };
  fireEvent(await findMarker(text), 'dragEnd', { nativeEvent: { coordinate } });
}

export function moveCamera({ lat, lng }, spanDegrees) {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: lat,
    longitude: lng,
    latitudeDelta: spanDegrees,
    longitudeDelta: spanDegrees,
  });
}

export async function setRadius(radiusKm) {
  fireEvent(await screen.findByTestId('radius-slider'), 'slidingComplete', radiusKm);
}
