import { createInProcessApi } from '@dev/functions/inProcessApi';
import { EMPTY_NETWORK } from '@domain/connection';
import { DAY_MS } from '@domain/time';
import { collections, getMessageCollection } from '@functions/core/collections';
import { TRANSACTION_PAGE_SIZE } from '@functions/profiles/eraseProfile';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  connectTestProfiles,
  publishTestPost,
  sendTestMessage,
} from '@test/support/actions';
import { buildProfileValues } from '@test/support/builders';
import { fetchDocument } from '@test/support/storedState';
import { isolateJobQueue } from '../jobs/isolatedJobQueue';
import { fetchPhotoStatus, postPhoto } from '../media/mediaClient';

let queue;
let account;
let profile;

beforeEach(async () => {
  queue = isolateJobQueue();
  account = await createTestAccount();
  account.api = createInProcessApi(account);
  profile = await createTestProfile({ account });
});
afterEach(() => jest.restoreAllMocks());

async function deleteAndErase({ id }) {
  await account.api.deleteProfile({ profileId: id });
  await queue.runAllJobs();
}

describe('the account', () => {
  it('has no profile and no active profile after its last is deleted', async () => {
    await deleteAndErase(profile);

    expect(await fetchDocument(collections.accounts, account.uid)).toMatchObject({
      profileIds: [],
      activeProfileId: null,
    });
  });

  it('activates a remaining profile', async () => {
    await deleteAndErase(await createTestProfile({ account }));

    expect(await fetchDocument(collections.accounts, account.uid)).toMatchObject({
      profileIds: [profile.id],
      activeProfileId: profile.id,
    });
  });

  it('keeps the handle reserved', async () => {
    await deleteAndErase(profile);

    await expect(createTestProfile({ handle: profile.handle })).rejects.toMatchObject({
      code: 'HANDLE_TAKEN',
    });
  });
});

it("refuses the deleted profile's id for a new profile", async () => {
  await deleteAndErase(profile);
  const otherAccount = await createTestAccount();

  const result = otherAccount.api.createProfile({
    newProfileId: profile.id,
    fields: buildProfileValues(profile),
  });

  await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
});

it('soft-deletes more than one page of posts', async () => {
  for (let count = 0; count <= TRANSACTION_PAGE_SIZE; count++) {
    // A day apart, to stay under the limit of 20 posts a day.
    const api = createInProcessApi(account, Date.now() + count * DAY_MS);
    await publishTestPost({ ...profile, api });
  }

  await deleteAndErase(profile);

  const posts = await collections.posts.where('profileId', '==', profile.id).get();
  expect(posts.docs.map((post) => post.get('status'))).toEqual(
    Array(TRANSACTION_PAGE_SIZE + 1).fill('deleted'),
  );
});

describe('photos', () => {
  it("removes a post's photo", async () => {
    const { url } = await postPhoto(account);
    await publishTestPost(profile, { photos: [url] });

    await deleteAndErase(profile);

    expect(await fetchPhotoStatus(url)).toBe(404);
  });

  it('keeps a photo that another profile shows too', async () => {
    const { url } = await postPhoto(account);
    await publishTestPost(profile, { photos: [url] });
    await createTestProfile({ account, avatarUrl: url });

    await deleteAndErase(profile);

    expect(await fetchPhotoStatus(url)).toBe(200);
  });

  it("keeps an upload that may be in another profile's draft", async () => {
    const { url } = await postPhoto(account);

    await deleteAndErase(profile);

    expect(await fetchPhotoStatus(url)).toBe(200);
  });
});

describe('for another profile', () => {
  let other;
  let post;

  beforeEach(async () => {
    other = await createTestProfile();
    post = await publishTestPost(other);
  });

  it("subtracts its comments and interest from a post's counts", async () => {
    const comment = await addTestComment(profile, post);
    await addTestComment(profile, post, 'One more thing', comment.id);
    await addTestComment(other, post, 'Thanks', comment.id);
    await profile.api.setInterest({ profileId: profile.id, postId: post.id, isInterested: true });

    await deleteAndErase(profile);

    expect(await fetchDocument(collections.posts, post.id)).toMatchObject({
      commentCount: 1,
      interestCount: 0,
    });
  });

  it('redacts its handle, and no other, from a comment', async () => {
    const text = `@${profile.handle}, meet @${other.handle}. Ok, @${profile.handle.toUpperCase()}?`;
    const comment = await addTestComment(other, post, text);

    await deleteAndErase(profile);

    expect(await fetchDocument(collections.comments, comment.id)).toMatchObject({
      text: `@…, meet @${other.handle}. Ok, @…?`,
      mentions: [other.id],
      mentionHandles: [other.handle],
    });
  });

  it('removes the connection', async () => {
    await connectTestProfiles(profile, other);

    await deleteAndErase(profile);

    expect(await fetchDocument(collections.networks, other.id)).toEqual(EMPTY_NETWORK);
  });

  it('removes the notifications that it sent and received', async () => {
    await connectTestProfiles(profile, other);

    await deleteAndErase(profile);

    const notifications = collections.notifications.where('recipientProfileId', 'in', [
      profile.id,
      other.id,
    ]);
    expect((await notifications.get()).size).toBe(0);
  });

  it('keeps its messages', async () => {
    const { id, conversationId } = await sendTestMessage(profile, other, 'See you at eight');

    await deleteAndErase(profile);

    expect(await fetchDocument(getMessageCollection(conversationId), id)).toMatchObject({
      text: 'See you at eight',
    });
  });
});
