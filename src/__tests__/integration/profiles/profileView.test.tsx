import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { GENRES } from '@domain/catalog';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { pressControl } from '@test/app/interactions';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, publishTestPost } from '@test/support/actions';
import { buildLocationChoice, createTestId } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';

let viewer;

beforeEach(async () => {
  viewer = await createTestProfile();
});

function openProfile({ id }, overrides) {
  return renderApp({ account: viewer.account, url: `/profile/${id}`, overrides });
}

function createBand(fields) {
  return createTestProfile({ type: 'band', name: 'Maré Baixa', ...fields });
}

function createStudio(precision) {
  const location = buildLocationChoice(moveNorth(viewer, 8), precision);
  return createTestProfile({ type: 'studio', location, openingHours: 'Mon–Fri 9–18' });
}

describe("another account's profile", () => {
  it('shows the handle, type, city and distance', async () => {
    const studio = await createStudio('exact');

    await openProfile(studio);

    expect(
      await screen.findByText(`@${studio.handle} · Studio · Vila Teste · 8 km`),
    ).toBeOnTheScreen();
  });

  it('shows no distance when it is located only by city', async () => {
    const studio = await createStudio('city');

    await openProfile(studio);

    expect(await screen.findByText(`@${studio.handle} · Studio · Vila Teste`)).toBeOnTheScreen();
  });

  it('shows the activity, level and commitment', async () => {
    await openProfile(await createBand({ level: 'advanced', commitment: 'paid_gigs' }));

    expect(await screen.findByText('Active this week · Advanced · Paid gigs')).toBeOnTheScreen();
  });

  it('lists the free days in calendar order', async () => {
    await openProfile(await createBand({ availableDays: ['sat', 'tue'] }));

    expect(await screen.findByText('Tue, Sat')).toBeOnTheScreen();
  });

  it('shows the rest of a long tag list on "See all"', async () => {
    await openProfile(await createBand({ genres: [...GENRES] }));

    await pressControl('See all');

    expect(await screen.findByText('Experimental')).toBeOnTheScreen();
  });

  it('lists its posts', async () => {
    const band = await createBand();
    await publishTestPost(band, { title: 'Wedding band for hire' });

    await openProfile(band);

    expect(await screen.findByText('Wedding band for hire')).toBeOnTheScreen();
  });

  it('opens directions to an exact location', async () => {
    const studio = await createStudio('exact');
    const openUrl = jest.fn().mockResolvedValue(true);
    await openProfile(studio, { openUrl });

    await pressControl('Directions');

    expect(openUrl).toHaveBeenCalledWith(
      `https://maps.apple.com/?daddr=${studio.lat},${studio.lng}`,
    );
  });

  it('offers no directions to an approximate location', async () => {
    await openProfile(await createStudio('approximate'));

    await screen.findByText('Mon–Fri 9–18');
    expect(screen.queryByText('Directions')).not.toBeOnTheScreen();
  });

  it('shares its link', async () => {
    const band = await createBand();
    await openProfile(band);

    await pressControl('Share profile');

    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining(`/profile/${band.id}`),
    });
  });

  it('opens the conversation on Message', async () => {
    await openProfile(await createBand());

    await pressControl('Message');

    expect(await screen.findByText(`Chatting as ${viewer.name}`)).toBeOnTheScreen();
  });

  it('has Report and Block in its menu', async () => {
    await openProfile(await createBand());

    await pressControl('More options');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
  });
});

describe('an own profile', () => {
  it('offers Edit instead of Message when it is active', async () => {
    await openProfile(viewer);

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
  });

  it('can be made the active one', async () => {
    await createBand({ account: viewer.account });
    await openProfile(viewer);

    await pressControl('Switch to this profile');

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });
});

describe('not found', () => {
  it.each([
    ['deleted', (band) => band.api.deleteProfile({ profileId: band.id })],
    [
      'hidden by a moderator',
      (band) => updateStoredDocument(`profiles/${band.id}`, { hidden: true }),
    ],
    ['blocked by the viewer', (band) => blockTestProfile(viewer, band)],
    ['blocking the viewer', (band) => blockTestProfile(band, viewer)],
  ])('is shown for a profile that is %s', async (_description, makeUnavailable) => {
    const band = await createBand();
    await makeUnavailable(band);

    await openProfile(band);

    expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
  });

  it.each([
    ['an unknown', createTestId()],
    ['a malformed', '__a%2Fb__'],
  ])('is shown for %s id', async (_description, id) => {
    await openProfile({ id });

    expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
  });
});
