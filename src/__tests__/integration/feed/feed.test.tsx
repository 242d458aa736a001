import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { FEED_READ_BUDGET } from '@domain/limits';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { updateStoredDocument } from '@test/app/adminFirestore';
import {
  buildPostTitles,
  createViewerAndAuthor,
  expectRowTitles,
  openNetworkSegment,
  pullToRefresh,
  scrollToListEnd,
  storeOlderPosts,
} from '@test/app/feed';
import { pressControl } from '@test/app/interactions';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, connectTestProfiles, publishTestPost } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';

let viewer;
let author;

beforeEach(async () => {
  ({ viewer, author } = await createViewerAndAuthor({ instruments: ['bass'] }));
});

function openFeed(profile = viewer) {
  return renderApp({ account: profile.account, url: '/feed' });
}

function publishGig(title, eventAt) {
  return publishTestPost(author, { category: 'gig_event', title, eventAt });
}

describe('Nearby', () => {
  it('lists posts newest first', async () => {
    await publishTestPost(author, { title: 'Post older' });
    await publishTestPost(author, { title: 'Post newer' });

    await openFeed();

    await expectRowTitles(['Post newer', 'Post older']);
  });

  it('invites the first post when the radius has none', async () => {
    await openFeed();

    expect(await screen.findByText('No posts yet — create the first')).toBeOnTheScreen();
  });

  it('finds a post beyond the radius after widening it', async () => {
    const distantAuthor = await createTestProfile({ point: moveNorth(viewer, 27) });
    await publishTestPost(distantAuthor, { title: 'Post at 27 km' });
    await openFeed();

    await pressControl('Search within 50 km');

    await expectRowTitles(['Post at 27 km']);
  });

  it('omits expired posts, filled posts and past events', async () => {
    const post = await publishTestPost(author, { title: 'Post current' });
    const pastDate = new Date(Date.now() - HOUR_MS);
    const endings = [{ expiresAt: pastDate }, { filledAt: pastDate }, { eventAt: pastDate }];
    await storeOlderPosts(post, endings.length, (index) => endings[index]);

    await openFeed();

    await expectRowTitles(['Post current']);
  });

  it('drops the loaded posts of a profile when it is blocked', async () => {
    await publishTestPost(author, { title: 'Post 0' });
    await openFeed();
    await expectRowTitles(['Post 0']);

    await blockTestProfile(viewer, author);

    await expectRowTitles([]);
  });

  it('disables New post for a suspended account', async () => {
    await updateStoredDocument(`accounts/${viewer.account.uid}`, { status: 'suspended' });

    await openFeed();

    expect(await screen.findByRole('button', { name: 'New post' })).toBeDisabled();
  });
});

describe('paging', () => {
  async function openFeedWithPosts(postCount) {
    await storeOlderPosts(await publishTestPost(author, { title: 'Post 0' }), postCount - 1);
    await openFeed();
    await expectRowTitles(buildPostTitles(20));
  }

  it('loads the next page at the end of the list', async () => {
    await openFeedWithPosts(26);

    scrollToListEnd();

    await expectRowTitles(buildPostTitles(26));
  });

  it('reloads only the first page on pull-to-refresh', async () => {
    await openFeedWithPosts(22);
    scrollToListEnd();
    await expectRowTitles(buildPostTitles(22));
    await publishTestPost(author, { title: 'Post new' });

    pullToRefresh();

    await expectRowTitles(['Post new', ...buildPostTitles(19)]);
  });

  it('continues past the read budget on "Load older posts"', async () => {
    const post = await publishTestPost(author, { title: 'Post 0' });
    await storeOlderPosts(post, FEED_READ_BUDGET + 1, (index) =>
      index < FEED_READ_BUDGET ? { filledAt: new Date() } : { title: 'Post oldest' },
    );
    await openFeed();
    await expectRowTitles(['Post 0']);

    await pressControl('Load older posts');

    await expectRowTitles(['Post 0', 'Post oldest']);
  });
});

describe('Network', () => {
  it("lists only connections' posts, at any distance", async () => {
    const distantConnection = await createTestProfile();
    await connectTestProfiles(viewer, distantConnection);
    await publishTestPost(distantConnection, { title: 'Post by a connection' });
    await publishTestPost(author, { title: 'Post by a neighbour' });
    await openFeed();

    await openNetworkSegment();

    await expectRowTitles(['Post by a connection']);
  });

  it('merges the posts of 70 connections in order, across pages', async () => {
    const connectedIds = [author.id, ...Array.from({ length: 69 }, createTestId)].sort();
    await updateStoredDocument(`networks/${viewer.id}`, { connectedIds });
    const post = await publishTestPost(author, { title: 'Post 0' });
    // The stride alternates consecutive posts among the three queries of at most 30 ids.
    await storeOlderPosts(post, 29, (index) => ({ profileId: connectedIds[(index * 31) % 70] }));
    // From here Nearby is empty, so every row comes from the Network segment.
    await updateStoredDocument(`profiles/${viewer.id}`, moveNorth(viewer, 120));
    await openFeed();
    await openNetworkSegment();
    await expectRowTitles(buildPostTitles(20));

    scrollToListEnd();

    await expectRowTitles(buildPostTitles(30));
  });

  it('adds the posts of a new connection without a refresh', async () => {
    await publishTestPost(author, { title: 'Post 0' });
    await openFeed();
    await openNetworkSegment();
    await screen.findByText('No connections yet');

    await connectTestProfiles(viewer, author);

    await expectRowTitles(['Post 0']);
  });
});

describe.each(['Nearby', 'Network'])('chips in %s', (segment) => {
  async function openChip(label) {
    await connectTestProfiles(viewer, author);
    await openFeed();
    if (segment === 'Network') await openNetworkSegment();
    await pressControl(label, 'radio');
  }

  it('finds the posts of a category beyond the first unfiltered page', async () => {
    const post = await publishTestPost(author, { title: 'Post 0' });
    await storeOlderPosts(post, 21, (index) => (index === 20 ? { category: 'promotion' } : {}));

    await openChip('Promotions');

    await expectRowTitles(['Post 21']);
  });

  it('lists coming gigs soonest first', async () => {
    const lastGig = await publishGig('Post 0', Date.now() + 5 * DAY_MS);
    await storeOlderPosts(lastGig, 20, (index) => ({
      eventAt: new Date(lastGig.eventAt - (index + 1) * HOUR_MS),
    }));

    await openChip('Gigs');

    await expectRowTitles(buildPostTitles(21).slice(1).reverse());
  });
});

describe('gig agenda', () => {
  it('puts the gigs of one day under one heading', async () => {
    const eventAt = Date.parse('2099-01-15T21:00:00-03:00');
    await publishGig('Post first', eventAt);
    await publishGig('Post second', eventAt + 1);
    await openFeed();

    await pressControl('Gigs', 'radio');

    await expectRowTitles(['Post first', 'Post second']);
    expect(screen.getByRole('heading', { name: 'Jan 15, 2099' })).toBeOnTheScreen();
  });
});

describe('For me', () => {
  it("lists only the posts that seek the profile's instrument", async () => {
    const category = 'seeking_musician';
    await publishTestPost(author, { category, title: 'Post for bass', instruments: ['bass'] });
    await publishTestPost(author, { category, title: 'Post for drums', instruments: ['drums'] });
    await openFeed();

    await pressControl('For me', 'radio');

    await expectRowTitles(['Post for bass']);
  });

  it('is not offered to a business', async () => {
    await openFeed(await createTestProfile({ type: 'studio' }));

    await screen.findByRole('radio', { name: 'Gigs' });
    expect(screen.queryByRole('radio', { name: 'For me' })).not.toBeOnTheScreen();
  });
});
