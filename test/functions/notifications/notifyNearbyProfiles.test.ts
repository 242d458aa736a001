import { Query, Timestamp } from 'firebase-admin/firestore';
import { createDevContext } from '@dev/functions/inProcessApi';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { SUBSCRIPTION_PAGE_SIZE } from '@functions/notifications/nearbyRecipients';
import { notifyNearbyProfiles } from '@functions/notifications/notifyNearbyProfiles';
import { subscriptions, syncSubscription } from '@functions/notifications/subscriptions';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, publishTestPost } from '@test/support/actions';
import { buildLocationChoice, buildProfileValues } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  copyDocument,
  deleteTestPost,
  fetchByField,
  overwritePostFields,
  registerTestDevice,
  renewTestPost,
  repeatSequentially,
  saveTestPrefs,
} from '@test/support/posts';
import { fetchNotifications, fetchPushes } from '@test/support/storedState';
import { waitUntil } from '@test/support/waitUntil';

// The emulator's trigger ignores a post of this age, so each test controls every run of the job.
const NOW = Date.UTC(2025, 0, 1);

let author;
let subscriber;
beforeEach(async () => {
  author = await createInProcessProfile();
  subscriber = await createInProcessProfile({ point: moveNorth(author, 10) });
});
afterEach(() => jest.restoreAllMocks());

function publishAt(now = NOW) {
  return publishTestPost(bindToTime(author, now));
}

function notifyPage(post, { cursor = null, now = post.createdAt } = {}) {
  return notifyNearbyProfiles({ targetId: post.id, cursor }, createDevContext(now));
}

async function runToCompletion(post) {
  let progress = await notifyPage(post);
  while (!progress.isDone) progress = await notifyPage(post, { cursor: progress.cursor });
}

async function publishAndNotify(now = NOW) {
  const post = await publishAt(now);
  await notifyPage(post);
  return post;
}

async function listRecipientIds(post) {
  const notifications = await fetchByField(collections.notifications, 'postId', post.id);
  return notifications.map(({ recipientProfileId }) => recipientProfileId);
}

function moveProfile(profile, point) {
  const fields = buildProfileValues(point, { handle: profile.handle });
  return profile.api.updateProfile({ profileId: profile.id, fields });
}

describe('through the triggers', () => {
  it('writes an unread notification that is purged after 30 days', async () => {
    const post = await publishTestPost(author);

    await waitUntil(async () => expect(await listRecipientIds(post)).toEqual([subscriber.id]));
    const [notification] = await fetchNotifications(subscriber);
    expect(notification).toMatchObject({
      kind: 'nearby_post',
      actorProfileId: author.id,
      targetId: post.id,
      read: false,
      purgeAt: Timestamp.fromMillis(notification.createdAt.toMillis() + 30 * DAY_MS),
    });
  });

  it('applies a saved radius to the subscription', async () => {
    await saveTestPrefs(subscriber, { nearbyRadiusKm: 5 });

    await waitUntil(async () => {
      expect((await subscriptions.doc(subscriber.id).get()).get('radiusKm')).toBe(5);
    });
  });
});

describe('recipients', () => {
  it.each([
    { distanceKm: 24.9, nearbyRadiusKm: 25, expectedCount: 1 },
    { distanceKm: 25.1, nearbyRadiusKm: 25, expectedCount: 0 },
    { distanceKm: 6, nearbyRadiusKm: 5, expectedCount: 0 },
    { distanceKm: 99, nearbyRadiusKm: 100, expectedCount: 1 },
  ])(
    'sends $expectedCount at $distanceKm km with a radius of $nearbyRadiusKm km',
    async ({ distanceKm, nearbyRadiusKm, expectedCount }) => {
      const location = buildLocationChoice(moveNorth(author, distanceKm), 'exact');
      const studio = await createInProcessProfile({ type: 'studio', location });
      await saveTestPrefs(studio, { nearbyRadiusKm });
      await syncSubscription(studio.id);

      await publishAndNotify();

      expect(await fetchNotifications(studio)).toHaveLength(expectedCount);
    },
  );

  it("skips every profile of the author's account", async () => {
    await createTestProfile({ account: author.account, point: author });

    expect(await listRecipientIds(await publishAndNotify())).toEqual([subscriber.id]);
  });

  it('skips a profile that turned nearby posts off', async () => {
    await saveTestPrefs(subscriber, { kinds: { nearby_post: false } });
    await syncSubscription(subscriber.id);

    expect(await listRecipientIds(await publishAndNotify())).toEqual([]);
  });

  it("skips a profile that blocked any profile of the author's account", async () => {
    await blockTestProfile(subscriber, await createTestProfile({ account: author.account }));

    expect(await listRecipientIds(await publishAndNotify())).toEqual([]);
  });

  it('skips every profile of an account that the author blocked', async () => {
    await blockTestProfile(author, await createTestProfile({ account: subscriber.account }));

    expect(await listRecipientIds(await publishAndNotify())).toEqual([]);
  });

  it('notifies a profile that moved for its new location only', async () => {
    const distantPoint = moveNorth(author, 80);
    const arrivingProfile = await createInProcessProfile({ point: distantPoint });
    await moveProfile(arrivingProfile, author);
    await moveProfile(subscriber, distantPoint);

    expect(await listRecipientIds(await publishAndNotify())).toEqual([arrivingProfile.id]);
  });

  it('pushes once to an account with two notified profiles', async () => {
    await createTestProfile({ account: subscriber.account, point: author });
    const deviceToken = await registerTestDevice(subscriber);

    const post = await publishAndNotify();

    expect(await listRecipientIds(post)).toHaveLength(2);
    expect(await fetchPushes(deviceToken)).toHaveLength(1);
  });
});

describe('the cap of 10 in a rolling day', () => {
  const fillDailyCap = () =>
    repeatSequentially(10, (index) => publishAndNotify(NOW + index * HOUR_MS));

  it('admits one more when the oldest notification is a day old', async () => {
    await fillDailyCap();

    const earlyPost = await publishAndNotify(NOW + DAY_MS - 1);
    const admittedPost = await publishAndNotify(NOW + DAY_MS);
    const excessPost = await publishAndNotify(NOW + DAY_MS);

    const recipientIds = await Promise.all(
      [earlyPost, admittedPost, excessPost].map(listRecipientIds),
    );
    expect(recipientIds).toEqual([[], [subscriber.id], []]);
  });

  it('holds for concurrent posts', async () => {
    await repeatSequentially(8, () => publishAndNotify());
    const posts = [await publishAt(), await publishAt(), await publishAt()];

    await Promise.all(posts.map(runToCompletion));

    expect(await fetchNotifications(subscriber)).toHaveLength(10);
  });

  it('is not reset by an edit of the profile', async () => {
    await fillDailyCap();
    await moveProfile(subscriber, author);

    expect(await listRecipientIds(await publishAndNotify(NOW + 10 * HOUR_MS))).toEqual([]);
  });

  it('does not read the subscription of a profile at its cap', async () => {
    await fillDailyCap();
    const post = await publishAt(NOW + 10 * HOUR_MS);
    const getSpy = jest.spyOn(Query.prototype, 'get');

    await notifyPage(post);

    const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
    const readPaths = snapshots.flatMap(({ docs }) => docs).map(({ ref }) => ref.path);
    expect(readPaths).toEqual([`subscriptions/${author.id}`]);
  });
});

describe('a delayed job', () => {
  it.each([
    ['the post is deleted', (post) => deleteTestPost(author, post)],
    ['the post is hidden', (post) => overwritePostFields(post, { status: 'hidden' })],
    ['the post is filled', (post) => overwritePostFields(post, { filledAt: Timestamp.now() })],
    ['the author is hidden', () => collections.profiles.doc(author.id).update({ hidden: true })],
  ])('notifies nobody when %s', async (_condition, arrangeCondition) => {
    const post = await publishAt();
    await arrangeCondition(post);

    await notifyPage(post);

    expect(await listRecipientIds(post)).toEqual([]);
  });

  it('notifies nobody a day after publication, also when the post was renewed', async () => {
    const post = await publishAt();
    await renewTestPost(bindToTime(author, NOW + DAY_MS), post);

    await notifyPage(post, { now: NOW + DAY_MS });

    expect(await listRecipientIds(post)).toEqual([]);
  });

  it('still notifies after the job of a newer post', async () => {
    const olderPost = await publishAt();
    await publishAndNotify(NOW + HOUR_MS);

    await notifyPage(olderPost, { now: NOW + 2 * HOUR_MS });

    expect(await listRecipientIds(olderPost)).toEqual([subscriber.id]);
  });
});

describe('a job that is delivered twice', () => {
  it('does not mark a read notification unread', async () => {
    const post = await publishAndNotify();
    const [{ id }] = await fetchNotifications(subscriber);
    await collections.notifications.doc(id).update({ read: true });

    await notifyPage(post, { now: NOW + HOUR_MS });

    expect(await fetchNotifications(subscriber)).toMatchObject([{ read: true }]);
  });

  it('pushes once when both deliveries run concurrently', async () => {
    const deviceToken = await registerTestDevice(subscriber);
    const post = await publishAt();

    await Promise.all([runToCompletion(post), runToCompletion(post)]);

    expect(await fetchPushes(deviceToken)).toHaveLength(1);
  });
});

it('leaves a subscription unchanged when its sync is delivered twice, after a post', async () => {
  await publishAndNotify();
  const reference = subscriptions.doc(subscriber.id);
  const subscription = (await reference.get()).data();

  await syncSubscription(subscriber.id);
  await syncSubscription(subscriber.id);

  expect((await reference.get()).data()).toEqual(subscription);
});

describe('a job that stops after its first page', () => {
  const RECIPIENT_COUNT = SUBSCRIPTION_PAGE_SIZE + 20;

  let post;
  let savedCursor;
  beforeEach(async () => {
    const idFields = ['profileId', 'accountId'];
    await copyDocument(subscriptions.doc(subscriber.id), RECIPIENT_COUNT - 1, idFields);
    post = await publishAt();
    savedCursor = (await notifyPage(post)).cursor;
  });
  // The emulator scans every subscription for each post, so the copies would slow other tests.
  afterEach(async () => {
    const { docs } = await subscriptions.where('lat', '==', subscriber.lat).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  });

  it('reaches every recipient from the saved cursor', async () => {
    const progress = await notifyPage(post, { cursor: savedCursor, now: NOW + HOUR_MS });

    expect(progress).toEqual({ isDone: true });
    expect(await listRecipientIds(post)).toHaveLength(RECIPIENT_COUNT);
  });

  it('repeats the first page without writes when the cursor was not saved', async () => {
    const notifications = await fetchByField(collections.notifications, 'postId', post.id);

    const progress = await notifyPage(post, { now: NOW + HOUR_MS });

    expect(progress).toEqual({ isDone: false, cursor: savedCursor });
    expect(await fetchByField(collections.notifications, 'postId', post.id)).toEqual(notifications);
  });
});
