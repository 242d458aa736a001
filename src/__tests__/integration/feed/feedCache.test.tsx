import { closeApp, renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@domain/time';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import {
  buildPostTitles,
  createViewerAndAuthor,
  expectRowTitles,
  openNetworkSegment,
  scrollToListEnd,
  storeOlderPosts,
} from '@test/app/feed';
import { fillField, pressControl } from '@test/app/interactions';
import { deferNextCall, setNetworkConnected } from '@test/app/network';
import { NodeXMLHttpRequest } from '@test/app/NodeXMLHttpRequest';
import { connectTestProfiles, publishTestPost } from '@test/support/actions';
import { moveNorth } from '@test/support/locations';

let viewer;
let author;
let post;
let spy;

beforeEach(async () => {
  ({ viewer, author } = await createViewerAndAuthor());
  post = await publishTestPost(author, { title: 'Post 0', durationDays: 7 });
});

afterEach(() => spy?.mockRestore());

async function loadFeed(titles = ['Post 0']) {
  const services = await renderApp({ account: viewer.account, url: '/feed' });
  await expectRowTitles(titles);
  return services;
}

async function restartOffline() {
  await closeApp();
  setNetworkConnected(false);
  await renderApp({ url: '/feed' });
  await screen.findByRole('alert', { name: /^Offline/ });
}

it('renders the last feed before any reply from Firestore', async () => {
  await loadFeed();
  await closeApp();
  spy = jest.spyOn(NodeXMLHttpRequest.prototype, 'changeReadyState').mockImplementation();

  await renderApp({ url: '/feed' });

  expect(screen.getByRole('button', { name: /^Post 0/ })).toBeOnTheScreen();
});

it('shows the last feed offline after the search centre has moved', async () => {
  await loadFeed();
  device.location = { ...device.location, isGranted: true, position: moveNorth(viewer, 120) };

  await restartOffline();

  expect(await screen.findByRole('button', { name: /^Post 0.*, 11\d km/ })).toBeOnTheScreen();
});

it('shows the last Network segment offline', async () => {
  await connectTestProfiles(viewer, author);
  device.location = { ...device.location, isGranted: true, position: moveNorth(viewer, 120) };
  await renderApp({ account: viewer.account, url: '/feed' });
  await openNetworkSegment();
  await expectRowTitles(['Post 0']);
  await restartOffline();

  await openNetworkSegment();

  await expectRowTitles(['Post 0']);
});

it('omits a cached post that has expired since', async () => {
  await publishTestPost(author, { title: 'Post for 30 days', durationDays: 30 });
  await loadFeed(['Post for 30 days', 'Post 0']);
  const getRealTime = Date.now;
  await closeApp();
  spy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 8 * DAY_MS);

  await restartOffline();

  await expectRowTitles(['Post for 30 days']);
});

it('omits a cached post that its screen has found deleted', async () => {
  await loadFeed();
  await pressControl(/^Post 0/);
  await author.api.deletePost({ profileId: author.id, postId: post.id });
  await screen.findByText('Post not found');

  await restartOffline();

  await expectRowTitles([]);
});

it("shows an own profile's new name before its posts have it", async () => {
  await publishTestPost(viewer, { title: 'Post own' });
  await loadFeed(['Post own', 'Post 0']);

  await updateStoredDocument(`profiles/${viewer.id}`, { name: 'Ana Nova' });

  expect(await screen.findByRole('button', { name: /^Post own.*Ana Nova/ })).toBeOnTheScreen();
});

describe('a request that ends after the user has returned from the post', () => {
  async function returnToFeed() {
    await pressControl('Back');
    await screen.findByRole('tab', { name: 'Nearby' });
  }

  it("updates the card's interest count", async () => {
    const sendDeferredRequest = deferNextCall((await loadFeed()).api, 'setInterest');
    await pressControl(/^Post 0/);
    await pressControl('Interested');
    await returnToFeed();

    sendDeferredRequest();

    expect(await screen.findByRole('button', { name: /^Post 0.*1 interested/ })).toBeOnTheScreen();
  });

  it("updates the card's comment count", async () => {
    const sendDeferredRequest = deferNextCall((await loadFeed()).api, 'addComment');
    await pressControl(/^Post 0/);
    await fillField(/^Comment as/, 'Count me in');
    await pressControl('Send');
    await returnToFeed();

    sendDeferredRequest();

    expect(await screen.findByRole('button', { name: /^Post 0.*1 comment/ })).toBeOnTheScreen();
  });
});

it('opens a cached post offline', async () => {
  await loadFeed();
  await restartOffline();

  await pressControl(/^Post 0/);

  expect(await screen.findByRole('heading', { name: 'Post 0' })).toBeOnTheScreen();
});

it('loads new posts when the network returns', async () => {
  await loadFeed();
  await restartOffline();
  await publishTestPost(author, { title: 'Post new' });

  setNetworkConnected(true);

  await expectRowTitles(['Post new', 'Post 0']);
});

it('offers Retry offline when no feed was ever loaded', async () => {
  await renderApp({ account: viewer.account, url: '/network' });

  await restartOffline();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('stores one page of posts, however many were loaded', async () => {
  await storeOlderPosts(post, 21);
  await loadFeed(buildPostTitles(20));
  scrollToListEnd();
  await expectRowTitles(buildPostTitles(22));

  await closeApp();

  const storedTitles = device.mmkvStores.app.get('queryCache').match(/Post \d+/g);
  expect(storedTitles).toEqual(buildPostTitles(20));
});
