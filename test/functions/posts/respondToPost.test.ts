import { Timestamp } from 'firebase-admin/firestore';
import { PROFILE_RATE_LIMITS } from '@domain/limits';
import { collections, getPrivateDetailsReference } from '@functions/core/collections';
import { createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  blockTestProfile,
  publishTestPost,
  setTestInterest,
} from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  collectConcurrentErrorCodes,
  deleteTestPost,
  fetchByField,
  fetchPost,
  overwritePostFields,
  repeatSequentially,
  saveTestPrefs,
  setTestPostFilled,
} from '@test/support/posts';
import { fetchNotifications } from '@test/support/storedState';

let author;
let reader;
let post;
beforeEach(async () => {
  [author, reader] = await Promise.all([
    createInProcessProfile({ whatsapp: '(31) 99123-4567' }),
    createInProcessProfile(),
  ]);
  post = await publishTestPost(author, { category: 'seeking_musician', showWhatsapp: true });
});

function requestNumber(profile, { id: postId }) {
  return profile.api.getWhatsAppNumber({ profileId: profile.id, postId });
}

describe.each([
  ['setInterest', setTestInterest],
  ['getWhatsAppNumber', requestNumber],
  ['addComment', addTestComment],
])('%s visibility', (_name, respondToPost) => {
  it.each([
    ['the post is deleted', () => deleteTestPost(author, post)],
    ['the post is hidden', () => overwritePostFields(post, { status: 'hidden' })],
    ['the author is hidden', () => collections.profiles.doc(author.id).update({ hidden: true })],
    ['the reader blocked the author', () => blockTestProfile(reader, author)],
  ])('reports POST_NOT_FOUND when %s', async (_condition, arrangeCondition) => {
    await arrangeCondition();

    await expect(respondToPost(reader, post)).rejects.toMatchObject({ code: 'POST_NOT_FOUND' });
  });

  it('reports POST_NOT_FOUND to a second profile of a blocked account', async () => {
    await blockTestProfile(author, reader);
    const secondProfile = await createTestProfile({ account: reader.account });

    const result = respondToPost(secondProfile, post);

    await expect(result).rejects.toMatchObject({ code: 'POST_NOT_FOUND' });
  });

  it('rejects a hidden reader', async () => {
    await collections.profiles.doc(reader.id).update({ hidden: true });

    await expect(respondToPost(reader, post)).rejects.toMatchObject({ code: 'PROFILE_HIDDEN' });
  });
});

describe.each([
  ['setInterest', setTestInterest],
  ['getWhatsAppNumber', requestNumber],
])('%s on a post that is not active', (_name, respondToPost) => {
  it('rejects a post past expiresAt before the expiry job has run', async () => {
    await overwritePostFields(post, { expiresAt: Timestamp.now() });

    await expect(respondToPost(reader, post)).rejects.toMatchObject({ code: 'POST_NOT_ACTIVE' });
  });

  it('rejects a filled post', async () => {
    await setTestPostFilled(author, post);

    await expect(respondToPost(reader, post)).rejects.toMatchObject({ code: 'POST_NOT_ACTIVE' });
  });
});

describe('setInterest', () => {
  async function expectInterestCount(expectedCount) {
    const interests = await fetchByField(collections.interests, 'postId', post.id);
    expect(interests).toHaveLength(expectedCount);
    expect(await fetchPost(post)).toMatchObject({ interestCount: expectedCount });
  }

  it('counts concurrent requests of one profile once', async () => {
    const errorCodes = await collectConcurrentErrorCodes(3, () => setTestInterest(reader, post));

    expect(errorCodes).toEqual([]);
    await expectInterestCount(1);
  });

  it('counts concurrent requests of two profiles', async () => {
    const secondReader = await createInProcessProfile();

    await Promise.all([setTestInterest(reader, post), setTestInterest(secondReader, post)]);

    await expectInterestCount(2);
  });

  it('subtracts a repeated withdrawal once', async () => {
    await setTestInterest(reader, post);

    await repeatSequentially(2, () => setTestInterest(reader, post, false));

    await expectInterestCount(0);
  });

  it('allows a withdrawal from a filled post', async () => {
    await setTestInterest(reader, post);
    await setTestPostFilled(author, post);

    await setTestInterest(reader, post, false);

    await expectInterestCount(0);
  });

  it('notifies the author once for each interested profile', async () => {
    const secondReader = await createInProcessProfile();

    await setTestInterest(reader, post);
    await setTestInterest(secondReader, post);

    const expectedNotifications = [reader.id, secondReader.id]
      .sort()
      .map((actorProfileId) => ({ kind: 'interest', targetId: post.id, actorProfileId }));
    expect(await fetchNotifications(author)).toMatchObject(expectedNotifications);
  });

  it('does not notify again when it is toggled off and on', async () => {
    await setTestInterest(reader, post);
    const [firstNotification] = await fetchNotifications(author);

    await setTestInterest(reader, post, false);
    await setTestInterest(reader, post, true);

    expect(await fetchNotifications(author)).toEqual([firstNotification]);
  });

  it('does not notify an author who turned interest notifications off', async () => {
    await saveTestPrefs(author, { kinds: { interest: false } });

    await setTestInterest(reader, post);

    expect(await fetchNotifications(author)).toEqual([]);
  });

  it("rejects another profile of the author's account", async () => {
    const secondProfile = await createTestProfile({ account: author.account });

    const result = setTestInterest(secondProfile, post);

    await expect(result).rejects.toMatchObject({ code: 'CANNOT_SHOW_INTEREST' });
  });
});

describe('getWhatsAppNumber', () => {
  it('returns the number that an active post offers', async () => {
    expect(await requestNumber(reader, post)).toEqual({ whatsapp: '+5531991234567' });
  });

  it('rejects a post without showWhatsapp', async () => {
    const result = requestNumber(reader, await publishTestPost(author, { showWhatsapp: false }));

    await expect(result).rejects.toMatchObject({ code: 'WHATSAPP_NOT_OFFERED' });
  });

  it('rejects a post whose author has since removed the number', async () => {
    await getPrivateDetailsReference(author.id).update({ whatsapp: null });

    const result = requestNumber(reader, post);

    await expect(result).rejects.toMatchObject({ code: 'WHATSAPP_NOT_OFFERED' });
  });

  it('rejects lookups beyond the daily limit', async () => {
    const caller = bindToTime(reader, Date.now());
    const { maxCount } = PROFILE_RATE_LIMITS.whatsAppLookup;
    await repeatSequentially(maxCount, () => requestNumber(caller, post));

    await expect(requestNumber(caller, post)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});
