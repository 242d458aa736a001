import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { pressControl } from '@test/app/interactions';
import { findMarker, findMarkerColor, setRadius, waitForMarkers } from '@test/app/map';
import { createNeighbor } from '@test/app/mapFixtures';
import { createTestProfile } from '@test/support/accounts';

const ORANGE = '#E8650A';

describe('acceptance 3: a radius of 10 km with bands at 8 km and 30 km', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await createTestProfile();
    await createNeighbor(viewer, 8, { type: 'band', name: 'Near Band' });
    await createNeighbor(viewer, -30, { type: 'band', name: 'Far Band' });
  });

  it('shows only the band at 8 km', async () => {
    await renderApp({ account: viewer.account });
    await setRadius(40);
    await findMarker('Far Band');

    await setRadius(10);

    await waitForMarkers(['Near Band, Band', 'You, Ana Souza']);
  });

  it('shows that band in orange', async () => {
    await renderApp({ account: viewer.account });

    await setRadius(10);

    expect(await findMarkerColor('Near Band')).toBe(ORANGE);
  });
});

describe('acceptance 4: filtering by genre and instrument', () => {
  it('keeps only the profiles with both jazz and drums', async () => {
    const viewer = await createTestProfile();
    await Promise.all([
      createNeighbor(viewer, 18, { name: 'Jazz Drums', genres: ['jazz'], instruments: ['drums'] }),
      createNeighbor(viewer, 2, { name: 'Rock Drums', genres: ['rock'], instruments: ['drums'] }),
      createNeighbor(viewer, -18, { name: 'Jazz Bass', genres: ['jazz'], instruments: ['bass'] }),
    ]);
    await renderApp({ account: viewer.account });
    await screen.findByText('3 nearby');

    await pressControl('Filters');
    await pressControl('Jazz', 'checkbox');
    await pressControl('Drums', 'checkbox');
    await pressControl('Apply');

    await waitForMarkers(['Jazz Drums, Musician']);
  });
});
