import { getGeohashPrefixes } from '@domain/geo/cellCover';
import { summarizeProfile } from '@domain/profile';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  buildPostInput,
  collectConcurrentErrorCodes,
  deleteTestPost,
  fetchByField,
  fetchPost,
  overwritePostFields,
  repeatSequentially,
} from '@test/support/posts';

const NOW = Date.UTC(2025, 0, 1);

let author;
beforeEach(async () => {
  author = bindToTime(await createInProcessProfile(), NOW);
});

describe('a new post', () => {
  it('copies the summary and the public location of its author', async () => {
    const post = await publishTestPost(author);

    expect(await fetchPost(post)).toMatchObject({
      author: summarizeProfile(author),
      lat: author.lat,
      lng: author.lng,
      geohash: author.geohash,
      geohashPrefixes: getGeohashPrefixes(author),
      city: author.city,
    });
  });

  it('is active for the chosen duration', async () => {
    const post = await publishTestPost(author, { durationDays: 15 });

    expect(post).toMatchObject({ status: 'active', expiresAt: NOW + 15 * DAY_MS });
  });

  it('stores the date of a gig with the time zone in which it was entered', async () => {
    const date = { eventAt: NOW + DAY_MS, eventTimeZone: 'America/Manaus' };

    const post = await publishTestPost(author, { category: 'gig_event', ...date });

    expect(await fetchPost(post)).toMatchObject(date);
  });

  it('ignores a past date in a category that has no date', async () => {
    const post = await publishTestPost(author, { category: 'promotion', eventAt: NOW - DAY_MS });

    expect(post).toMatchObject({ eventAt: null, eventTimeZone: null });
  });

  it('is rejected when its event date is not in the future', async () => {
    const result = publishTestPost(author, { category: 'gig_event', eventAt: NOW });

    await expect(result).rejects.toMatchObject({ code: 'EVENT_DATE_IN_PAST' });
  });

  it('is rejected with showWhatsapp when the profile has no number', async () => {
    const result = publishTestPost(author, { showWhatsapp: true });

    await expect(result).rejects.toMatchObject({ code: 'WHATSAPP_NUMBER_REQUIRED' });
  });

  it('is rejected when a moderator has hidden the profile', async () => {
    await collections.profiles.doc(author.id).update({ hidden: true });

    await expect(publishTestPost(author)).rejects.toMatchObject({ code: 'PROFILE_HIDDEN' });
  });
});

describe('publishing an existing id', () => {
  let post;
  beforeEach(async () => {
    post = await publishTestPost(author);
  });

  it('updates that post and creates no other', async () => {
    const { api } = bindToTime(author, NOW + HOUR_MS);

    await api.publishPost(buildPostInput(author, post, { title: 'Organ lessons' }));

    expect(await fetchByField(collections.posts, 'profileId', author.id)).toEqual([
      { ...post, title: 'Organ lessons', updatedAt: NOW + HOUR_MS },
    ]);
  });

  it('does not undo a Hide', async () => {
    await overwritePostFields(post, { status: 'hidden' });

    const result = author.api.publishPost(buildPostInput(author, post));

    await expect(result).rejects.toMatchObject({ code: 'POST_HIDDEN' });
  });

  it('does not undo a deletion', async () => {
    await deleteTestPost(author, post);

    const result = author.api.publishPost(buildPostInput(author, post));

    await expect(result).rejects.toMatchObject({ code: 'POST_NOT_FOUND' });
  });

  it('is rejected for another profile', async () => {
    const stranger = await createInProcessProfile();

    const result = stranger.api.publishPost(buildPostInput(stranger, post));

    await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });

  it('uses no quota', async () => {
    await repeatSequentially(20, () => author.api.publishPost(buildPostInput(author, post)));

    await expect(publishTestPost(author)).resolves.toMatchObject({ status: 'active' });
  });
});

describe('the limit of 20 posts a day', () => {
  it('admits exactly two of four concurrent posts after 18', async () => {
    await repeatSequentially(18, () => publishTestPost(author));

    const errorCodes = await collectConcurrentErrorCodes(4, () => publishTestPost(author));

    expect(errorCodes).toEqual(['RATE_LIMITED', 'RATE_LIMITED']);
    expect(await fetchByField(collections.posts, 'profileId', author.id)).toHaveLength(20);
  });

  it('reports when the oldest post leaves the rolling window', async () => {
    await publishTestPost(bindToTime(author, NOW - 23 * HOUR_MS));
    await repeatSequentially(19, () => publishTestPost(author));

    await expect(publishTestPost(author)).rejects.toMatchObject({
      details: { code: 'RATE_LIMITED', retryAt: NOW + HOUR_MS },
    });
  });

  it('limits an account to 100 posts, also after a profile is recreated', async () => {
    const account = await createTestAccount();
    let profile;
    await repeatSequentially(5, async () => {
      profile = bindToTime(await createTestProfile({ account }), NOW);
      await repeatSequentially(20, () => publishTestPost(profile));
    });
    await account.api.deleteProfile({ profileId: profile.id });
    const recreatedProfile = bindToTime(await createTestProfile({ account }), NOW);

    await expect(publishTestPost(recreatedProfile)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});
