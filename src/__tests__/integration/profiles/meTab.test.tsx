import { renderApp, restartApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getActivityDay } from '@domain/activity';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { createViewerAndAuthor, expectRowTitles } from '@test/app/feed';
import { pressAlertButton, pressControl } from '@test/app/interactions';
import { openProfileSwitcher, switchToProfile } from '@test/app/profileInteractions';
import { createTestProfile } from '@test/support/accounts';
import {
  blockTestProfile,
  publishTestPost,
  sendTestMessage,
  setTestInterest,
} from '@test/support/actions';

function openMeTab({ account }, overrides) {
  return renderApp({ account, url: '/me', overrides });
}

function findProfileHeading({ name }) {
  return screen.findByRole('heading', { name });
}

/** `musician` is the active profile. */
async function createTwoProfiles() {
  const band = await createTestProfile({ type: 'band', name: 'Maré Baixa' });
  return { band, musician: await createTestProfile({ account: band.account }) };
}

describe('posts', () => {
  async function createPostOfInterest(profile) {
    const author = await createTestProfile({ name: 'Rita Lima' });
    const post = await publishTestPost(author);
    await setTestInterest(profile, post);
    return { author, post };
  }

  it('lists an active post', async () => {
    const profile = await createTestProfile();
    const post = await publishTestPost(profile);

    await openMeTab(profile);

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it('lists a post past its expiry under Expired', async () => {
    const profile = await createTestProfile();
    const post = await publishTestPost(profile);
    await updateStoredDocument(`posts/${post.id}`, { expiresAt: new Date(Date.now() - DAY_MS) });
    await openMeTab(profile);
    await screen.findByText('No active posts');

    await pressControl('Expired', 'tab');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it('lists the posts that the profile is interested in', async () => {
    const profile = await createTestProfile();
    const { post } = await createPostOfInterest(profile);
    await openMeTab(profile);

    await pressControl('Interested', 'tab');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
  });

  it("omits a blocked author's post from Interested", async () => {
    const profile = await createTestProfile();
    const { author } = await createPostOfInterest(profile);
    await blockTestProfile(profile, author);
    await openMeTab(profile);

    await pressControl('Interested', 'tab');

    expect(await screen.findByText('Nothing marked yet')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it.each([
    [{ hidden: true }, 'Hidden by a moderator'],
    [{ isMapVisible: false }, 'Hidden from the map'],
  ])('explains a profile with %j', async (fields, expectedText) => {
    const profile = await createTestProfile();
    await updateStoredDocument(`profiles/${profile.id}`, fields);

    await openMeTab(profile);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Edit for a suspended account', async () => {
    const profile = await createTestProfile();
    await updateStoredDocument(`accounts/${profile.account.uid}`, { status: 'suspended' });

    await openMeTab(profile);

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeDisabled();
  });
});

describe('switcher', () => {
  it('shows the unread count of an inactive profile', async () => {
    const { band, musician } = await createTwoProfiles();
    await sendTestMessage(await createTestProfile(), band);
    await openMeTab(musician);

    await openProfileSwitcher();

    expect(
      await screen.findByRole('radio', { name: 'Maré Baixa, Band, 1 unread message' }),
    ).toBeOnTheScreen();
  });

  it('has closed by the time the profile switches', async () => {
    const { band, musician } = await createTwoProfiles();
    await openMeTab(musician);
    await pressControl('Switch profile');

    await pressControl(band.name, 'radio');

    await findProfileHeading(band);
    expect(screen.queryByText('Your profiles')).not.toBeOnTheScreen();
  });

  it('keeps the chosen profile across a restart', async () => {
    const { band, musician } = await createTwoProfiles();
    await openMeTab(musician);
    await switchToProfile(band);

    await restartApp({ url: '/me' });

    expect(await findProfileHeading(band)).toBeOnTheScreen();
  });

  it('shows no posts of the previous profile when their request ends after a switch', async () => {
    const { band, musician } = await createTwoProfiles();
    const musicianPost = await publishTestPost(musician, { title: 'Musician post' });
    await publishTestPost(band, { title: 'Band post' });
    let resolveRequest;
    const request = new Promise((resolve) => (resolveRequest = resolve));
    const fetchFeedPage = jest.spyOn(require('@/database/postLists'), 'fetchFeedPage');
    fetchFeedPage.mockReturnValueOnce(request);
    await openMeTab(musician);
    await waitFor(() => expect(fetchFeedPage).toHaveBeenCalledTimes(1));
    await switchToProfile(band);

    resolveRequest({ items: [musicianPost], nextCursor: null });

    expect(await screen.findByText('Band post')).toBeOnTheScreen();
    expect(screen.queryByText('Musician post')).not.toBeOnTheScreen();
  });
});

describe('deleting the active profile', () => {
  async function deleteActiveProfile() {
    await pressControl('More options');
    await pressControl('Delete profile');
    await pressAlertButton('Delete');
  }

  it('activates the remaining profile', async () => {
    const { band, musician } = await createTwoProfiles();
    await openMeTab(musician);

    await deleteActiveProfile();

    expect(await findProfileHeading(band)).toBeOnTheScreen();
  });

  it('leaves its posts out of the feed before the server has erased them', async () => {
    const { viewer, author } = await createViewerAndAuthor();
    await publishTestPost(viewer, { title: 'Post of the deleted profile' });
    await publishTestPost(author, { title: 'Post of a neighbour' });
    const { api } = await openMeTab(viewer);
    jest.spyOn(api, 'deleteProfile').mockResolvedValueOnce();
    await deleteActiveProfile();

    fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));

    await expectRowTitles(['Post of a neighbour']);
  });

  it('returns to Create Profile when it was the last one', async () => {
    await openMeTab(await createTestProfile());

    await deleteActiveProfile();

    expect(await screen.findByText('Create your profile')).toBeOnTheScreen();
  });
});

describe('activity', () => {
  function backdateActivity({ id }) {
    return updateStoredDocument(`profiles/${id}`, {
      lastActiveAt: new Date(Date.now() - 20 * DAY_MS),
    });
  }

  it('is recorded for a profile that was last active on an earlier day', async () => {
    const profile = await createTestProfile();
    await backdateActivity(profile);

    await openMeTab(profile);

    await screen.findByText('Active this week');
    const { lastActiveAt } = await readStoredDocument(`profiles/${profile.id}`);
    expect(lastActiveAt.toMillis()).toBeGreaterThanOrEqual(profile.lastActiveAt);
  });

  it('is not recorded for a profile that was active today', async () => {
    const { band, musician } = await createTwoProfiles();
    await backdateActivity(band);
    // The day on which the test ends, in case it runs across midnight UTC.
    const lastActiveAt = new Date(getActivityDay(Date.now() + 5 * MINUTE_MS));
    await updateStoredDocument(`profiles/${musician.id}`, { lastActiveAt });
    const recordActivity = jest.fn(band.api.recordActivity);
    await openMeTab(musician, { api: { ...band.api, recordActivity } });

    await switchToProfile(band);

    await waitFor(() => expect(recordActivity.mock.calls).toEqual([[{ profileId: band.id }]]));
  });
});
