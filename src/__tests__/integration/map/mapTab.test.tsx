import { renderApp } from '@test/app/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { calculateDestination } from '@domain/geo/distance';
import * as nearbyProfiles from '@/database/nearbyProfiles';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { pressControl } from '@test/app/interactions';
import {
  findMarker,
  getMarkerLabels,
  moveCamera,
  pressMarker,
  setRadius,
  waitForMarkers,
} from '@test/app/map';
import { copyProfileToPoints, createNeighbor } from '@test/app/mapFixtures';
import { recordMarkerRender } from '@test/app/mocks/maps';
import { setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile } from '@test/support/actions';
import { buildProfileValues } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';

const OWN_MARKER = 'You, Ana Souza';
const BAND_MARKER = 'Maré Alta, Band';
const BAND = { type: 'band', name: 'Maré Alta', youtubeLinks: ['youtu.be/aB3_dE-6gH8'] };
const EMPTY_MESSAGE = 'Nobody here yet — widen the radius';

const fetchSpy = jest.spyOn(nearbyProfiles, 'fetchNearbyProfiles');

async function renderMapWithBand(distanceKm = 8) {
  const viewer = await createTestProfile();
  const band = await createNeighbor(viewer, distanceKm, BAND);
  await renderApp({ account: viewer.account });
  await screen.findByText(/^\d nearby/);
  return { viewer, band };
}

it("leaves space for Google's logo between the map's padding and the bottom controls", async () => {
  const logoHeight = 30;
  await renderMapWithBand(40);

  const { mapPadding } = screen.getByTestId('map').props;
  const { bottom } = StyleSheet.flatten(screen.getByTestId('map-bottom-controls').props.style);

  expect(bottom - mapPadding.bottom).toBeGreaterThanOrEqual(logoHeight);
});

describe('markers', () => {
  it('shows the empty message when only the own marker is in the radius', async () => {
    await renderMapWithBand(40);

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('widens the radius from the empty message', async () => {
    await renderMapWithBand(40);

    await pressControl('Widen to 50 km');

    await waitForMarkers([BAND_MARKER, OWN_MARKER]);
  });

  it('removes the own marker as soon as the profile is hidden from the map', async () => {
    const { viewer } = await renderMapWithBand();

    const fields = buildProfileValues(viewer, { isMapVisible: false });
    await viewer.api.updateProfile({ profileId: viewer.id, fields });

    await waitForMarkers([BAND_MARKER]);
  });

  it('removes the marker of a profile that blocks the user', async () => {
    const { viewer, band } = await renderMapWithBand();

    await blockTestProfile(band, viewer);

    await waitForMarkers([OWN_MARKER]);
  });

  it('splits a cluster by zooming in on it', async () => {
    const viewer = await createTestProfile();
    await copyProfileToPoints(viewer, [moveNorth(viewer, 8), moveNorth(viewer, 9)]);
    await renderApp({ account: viewer.account });

    await pressMarker('2 profiles');

    await waitForMarkers(['Copy 0, Musician', 'Copy 1, Musician', OWN_MARKER]);
  });

  it('lists the members of a cluster that cannot split', async () => {
    const viewer = await createTestProfile();
    await copyProfileToPoints(viewer, Array(3).fill(moveNorth(viewer, 8)));
    await renderApp({ account: viewer.account });

    await pressMarker('3 profiles');

    expect((await screen.findAllByRole('button', { name: /^Copy/ })).length).toBe(3);
  });
});

describe('marker card', () => {
  it.each([
    ['the profile', /^Maré Alta, Band · \d km/, (band) => `/profile/${band.id}`],
    ['the first video', 'Listen', () => '/video/aB3_dE-6gH8'],
    ['the chat', 'Message', (band) => `/chat/${band.id}`],
  ])('opens %s', async (_target, name, getExpectedPath) => {
    const { band } = await renderMapWithBand();
    const navigateSpy = jest.spyOn(router, 'navigate').mockImplementationOnce(() => {});
    await pressMarker(BAND_MARKER);

    await pressControl(name);

    expect(navigateSpy).toHaveBeenLastCalledWith(getExpectedPath(band));
  });

  it('closes on a press of the map', async () => {
    await renderMapWithBand();
    await pressMarker(BAND_MARKER);
    await screen.findByText('Listen');

    fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: {} });

    expect(screen.queryByText('Listen')).not.toBeOnTheScreen();
  });

  it('disables Message for a suspended account', async () => {
    const { viewer } = await renderMapWithBand();
    await updateStoredDocument(`accounts/${viewer.account.uid}`, { status: 'suspended' });

    await pressMarker(BAND_MARKER);

    expect(
      await screen.findByRole('button', { name: 'Message', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('discards a selection that is not applied', async () => {
    await renderMapWithBand();
    await pressControl('Filters');
    await pressControl('Studio', 'checkbox');

    await pressControl('Dismiss');

    expect(getMarkerLabels()).toEqual([BAND_MARKER, OWN_MARKER]);
  });

  it('shows every profile again after Reset', async () => {
    await renderMapWithBand();
    await pressControl('Filters');
    await pressControl('Studio', 'checkbox');
    await pressControl('Apply');
    await waitForMarkers([]);
    await pressControl('Filters, 1');

    await pressControl('Reset');

    await waitForMarkers([BAND_MARKER, OWN_MARKER]);
  });
});

describe('location', () => {
  it("names the profile's city in a banner while there is no permission", async () => {
    await renderMapWithBand();

    expect(await screen.findByLabelText('Location is off, Showing Vila Teste')).toBeOnTheScreen();
  });

  it('searches around the device once the permission is granted', async () => {
    const { band } = await renderMapWithBand(60);
    device.location.position = moveNorth(band, 5);

    await pressControl('Turn on');

    await waitForMarkers([BAND_MARKER, OWN_MARKER]);
  });
});

describe('reads', () => {
  it('answers a smaller radius, and the return from it, without a read', async () => {
    await renderMapWithBand();
    fetchSpy.mockClear();

    await setRadius(5);
    await waitForMarkers([OWN_MARKER]);
    await setRadius(25);
    await waitForMarkers([BAND_MARKER, OWN_MARKER]);

    expect(fetchSpy.mock.calls.length).toBe(0);
  });

  it('offers Retry for a search that fails offline', async () => {
    await renderMapWithBand(40);
    setNetworkConnected(false);

    await setRadius(50);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('repeats a failed search when the network returns', async () => {
    await renderMapWithBand(40);
    setNetworkConnected(false);
    await screen.findByText('Offline');
    await setRadius(50);
    await screen.findByText("Couldn't load who's nearby");

    setNetworkConnected(true);

    await waitForMarkers([BAND_MARKER, OWN_MARKER]);
  });
});

describe('more than 300 matches', () => {
  const FAR_DISTANCE_KM = 22;
  let viewer;

  beforeAll(async () => {
    viewer = await createTestProfile();
    // A spiral at the golden angle spaces the points evenly, here within 9 km.
    const points = Array.from({ length: 320 }, (_, index) =>
      calculateDestination(viewer, 0.5 * Math.sqrt(index + 1), 137.5 * index),
    );
    await copyProfileToPoints(viewer, points);
    await createNeighbor(viewer, FAR_DISTANCE_KM, BAND);
  });

  async function renderTruncatedMap() {
    await renderApp({ account: viewer.account });
    await screen.findByText(/\+ nearby$/);
  }

  function selectMarker(id) {
    act(() => screen.getByTestId('map').props.onMarkerPress({ nativeEvent: { id } }));
  }

  it('shows the hint to zoom in', async () => {
    await renderTruncatedMap();

    expect(await screen.findByText('Zoom in to see more')).toBeOnTheScreen();
  });

  it('searches again around the visible centre', async () => {
    await renderTruncatedMap();

    moveCamera(moveNorth(viewer, FAR_DISTANCE_KM), 0.3);

    expect(await findMarker(BAND_MARKER)).toBeOnTheScreen();
  });

  it('renders only two markers again when the selection moves', async () => {
    await renderTruncatedMap();
    moveCamera(viewer, 0.02);
    await waitFor(() => expect(getMarkerLabels().length).toBe(300));
    const markers = [await findMarker('Copy 1,'), await findMarker('Copy 2,')];
    const [firstId, secondId] = markers.map(({ props }) => props.identifier);
    // No `await` from here on, so that no timer or search result adds a render.
    selectMarker(firstId);
    recordMarkerRender.mockClear();

    selectMarker(secondId);

    expect(recordMarkerRender).toHaveBeenCalledTimes(2);
  });
});
