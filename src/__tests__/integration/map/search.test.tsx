import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { searchCityIndex } from '@domain/citySearch';
import { EMPTY_PROFILE_FILTERS } from '@domain/geo/profileFilters';
import { fetchNearbyProfiles } from '@/database/nearbyProfiles';
import { readCityIndex } from '@dev/readCityIndex';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { fillField, pressControl } from '@test/app/interactions';
import { findMarker, waitForMarkers } from '@test/app/map';
import { copyProfileToPoints, createNeighbor } from '@test/app/mapFixtures';
import { setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile } from '@test/support/actions';
import { createTestHandle, createTestId } from '@test/support/builders';

async function renderSearch(viewer) {
  viewer ??= await createTestProfile();
  return renderApp({ account: viewer.account, url: '/search' });
}

function getListedNames() {
  return screen
    .queryAllByLabelText(/ Musician, /)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function waitForRows(expectedNames) {
  return waitFor(() => expect(getListedNames()).toEqual(expectedNames));
}

describe('list', () => {
  it('orders the results by distance', async () => {
    const viewer = await createTestProfile();
    await createNeighbor(viewer, -15, { name: 'Alda' });
    await createNeighbor(viewer, 4, { name: 'Zeca' });

    await renderSearch(viewer);

    await waitForRows(['Zeca', 'Alda']);
  });

  it('omits a profile that is hidden from the map', async () => {
    const viewer = await createTestProfile();
    await createNeighbor(viewer, 4, { name: 'Alda', isMapVisible: false });

    await renderSearch(viewer);

    expect(await screen.findByText('Nobody here yet — widen the radius')).toBeOnTheScreen();
  });
});

describe('name search', () => {
  it('finds a name at any distance, ignoring accents and case', async () => {
    const surname = createTestId();
    await createTestProfile({ name: `João ${surname}` });
    await renderSearch();

    await fillField('Name or @handle', `JOAO ${surname}`);

    await waitForRows([`João ${surname}`]);
  });

  it('lists an exact @handle before the handles that continue it', async () => {
    const handle = createTestHandle();
    await createTestProfile({ name: 'Longer', handle: `${handle}_trio` });
    await createTestProfile({ name: 'Exact', handle });
    await renderSearch();

    await fillField('Name or @handle', `@${handle}`);

    await waitForRows(['Exact', 'Longer']);
  });

  it('reads past a page of profiles that match only the indexed term', async () => {
    const profile = await createTestProfile({ name: `Lia ${createTestId()}` });
    await copyProfileToPoints(profile, Array(25).fill({ lat: profile.lat, lng: profile.lng }));
    await updateStoredDocument(`profiles/${profile.id}`, { lastActiveAt: new Date(0) });
    await renderSearch();

    await fillField('Name or @handle', profile.name);

    await waitForRows([profile.name]);
  });

  it('omits a blocked profile', async () => {
    const [viewer, blocked] = await Promise.all([createTestProfile(), createTestProfile()]);
    await blockTestProfile(viewer, blocked);
    await renderSearch(viewer);

    await fillField('Name or @handle', blocked.handle);

    expect(await screen.findByText('No profile with that name')).toBeOnTheScreen();
  });

  it('offers Retry offline', async () => {
    await renderSearch();
    await screen.findByText(/^Nobody here yet/);
    setNetworkConnected(false);

    await fillField('Name or @handle', 'ana');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('another city', () => {
  async function exploreCity(cityName) {
    const viewer = await createTestProfile();
    await createNeighbor(viewer, 8, { name: 'Neighbour' });
    await renderApp({ account: viewer.account });
    await pressControl(/^Search, Vila Teste/);
    await pressControl('Cities', 'tab');
    await fillField('City name', cityName);
    await pressControl(new RegExp(`^${cityName}, `));
    await screen.findByText(`Exploring ${cityName}`);
  }

  it('leaves the city list unread at start-up', async () => {
    const viewer = await createTestProfile();
    await createNeighbor(viewer, 8, { name: 'Neighbour' });
    const readTextFile = jest.fn();

    await renderApp({ account: viewer.account, overrides: { readTextFile } });

    await findMarker('Neighbour');
    expect(readTextFile).not.toHaveBeenCalled();
  });

  it('shows the profiles around the chosen city', async () => {
    const [city] = searchCityIndex(readCityIndex(), 'Ushuaia');
    const resident = await createTestProfile({ point: city, name: 'Resident' });

    await exploreCity('Ushuaia');

    expect(await findMarker('Resident')).toBeOnTheScreen();
    // The city is not an allocated area, so a later run on the same emulators would cluster two.
    await resident.api.deleteProfile({ profileId: resident.id });
  });

  it("returns to the user's own area", async () => {
    await exploreCity('Invercargill');
    await waitForMarkers(['You, Ana Souza']);

    await pressControl('Back to my area');

    expect(await findMarker('Neighbour')).toBeOnTheScreen();
  });
});

// `npm test` then checks that firestore.indexes.json declares the index of each combination.
it('finds a matching profile with every combination of indexed filters', async () => {
  const viewer = await createTestProfile({ level: 'advanced', instruments: ['drums'] });
  const { firestore } = await renderSearch(viewer);
  const combinations = [[], ['musician']].flatMap((types) =>
    [[], ['advanced']].flatMap((levels) =>
      [[], ['drums']].map((instruments) => ({
        ...EMPTY_PROFILE_FILTERS,
        types,
        levels,
        instruments,
      })),
    ),
  );

  for (const filters of combinations) {
    const { items } = await fetchNearbyProfiles(firestore, {
      center: viewer,
      radiusKm: 5,
      filters,
      limit: 10,
    });

    expect(items.map(({ id }) => id)).toEqual([viewer.id]);
  }
});
