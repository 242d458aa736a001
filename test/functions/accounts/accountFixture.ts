import { randomInt } from 'node:crypto';
import { createInProcessApi } from '@dev/functions/inProcessApi';
import { createDefaultNotificationPrefs } from '@domain/notification';
import { collections } from '@functions/core/collections';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  blockTestProfile,
  connectTestProfiles,
  publishTestPost,
  sendTestMessage,
} from '@test/support/actions';
import {
  buildLocationChoice,
  buildProfileValues,
  createTestHandle,
  createTestId,
} from '@test/support/builders';
import { allocateTestArea } from '@test/support/locations';
import { buildJpegBytes, postPhoto } from '../media/mediaClient';
import { requestSignInMail } from '../signIn/signInClient';

/** Creates values that no other test stores, and lists them in `values` for a database scan. */
function createPersonalDataFactory(account) {
  const values = [account.email];
  function track(value) {
    values.push(String(value));
    return value;
  }
  const createText = (label) => track(createTestHandle(label));

  async function uploadPhoto() {
    const bytes = buildJpegBytes();
    track(bytes.toString('base64'));
    return track((await postPhoto(account, { bytes })).url);
  }

  async function createProfile(type) {
    const area = await allocateTestArea();
    const point = {
      lat: track(area.lat + Math.random() / 2),
      lng: track(area.lng + Math.random() / 2),
    };
    const location = buildLocationChoice(point, 'exact');
    location.city.name = createText('city');
    const profile = await createTestProfile({
      account,
      type,
      location,
      name: createText('name'),
      handle: createText('handle'),
      bio: createText('bio'),
      address: createText('address'),
      whatsapp: track(`11991${randomInt(100_000, 999_999)}`),
      avatarUrl: await uploadPhoto(),
    });
    track(`"${profile.geohash}"`);
    return profile;
  }

  async function publishPost(author) {
    const photos = [await uploadPhoto()];
    return publishTestPost(author, {
      title: createText('title'),
      body: createText('body'),
      photos,
    });
  }

  return { values, createText, uploadPhoto, createProfile, publishPost };
}

/** Reports `target`, and returns the report's id. */
export async function reportContent(reporter, target) {
  await reporter.api.submitReport({
    profileId: reporter.id,
    target,
    fields: { reason: 'spam', note: '' },
  });
  return (await collections.reports.where('targetId', '==', target.id).get()).docs[0].id;
}

export function decideReport(moderator, reportId, decision) {
  return moderator.api.resolveReport({
    profileId: moderator.id,
    actionId: createTestId(),
    reportId,
    decision,
  });
}

/** An account that has used every feature, in this process, and a moderator who knows it. */
export async function createAccountWithFullHistory() {
  const account = await createTestAccount();
  account.api = createInProcessApi(account);
  const data = createPersonalDataFactory(account);
  const [moderator, stranger] = await Promise.all([createTestProfile(), createTestProfile()]);
  await collections.accounts.doc(moderator.account.uid).update({ role: 'moderator' });

  // Settings, sign-in and a draft's upload.
  const studio = await data.createProfile('studio');
  const shop = await data.createProfile('shop');
  await collections.notificationPrefs.doc(studio.id).set(createDefaultNotificationPrefs(studio.id));
  await requestSignInMail(account.email);
  await data.uploadPhoto();

  // Posts, comments, mentions and interest, in both directions.
  const post = await data.publishPost(studio);
  const otherPost = await publishTestPost(moderator);
  const comment = await addTestComment(studio, otherPost, data.createText('comment'));
  await addTestComment(moderator, otherPost, `Thanks, @${studio.handle}`, comment.id);
  await addTestComment(studio, post, data.createText('comment'));
  await studio.api.setInterest({ profileId: studio.id, postId: otherPost.id, isInterested: true });
  await moderator.api.setInterest({ profileId: moderator.id, postId: post.id, isInterested: true });
  await studio.api.deletePost({
    profileId: studio.id,
    postId: (await data.publishPost(studio)).id,
  });

  // People.
  await connectTestProfiles(studio, moderator);
  const message = await sendTestMessage(studio, moderator, createTestId(), otherPost.id);
  await blockTestProfile(shop, stranger);

  // Moderation, which copies content into reports, notices and undo records.
  const hiddenComment = await addTestComment(studio, otherPost, data.createText('hidden'));
  for (const [target, decision] of [
    [{ type: 'post', id: (await data.publishPost(studio)).id }, 'hide'],
    [{ type: 'comment', id: hiddenComment.id }, 'hide'],
    [{ type: 'profile', id: studio.id }, 'dismiss'],
  ]) {
    await decideReport(moderator, await reportContent(moderator, target), decision);
  }

  // A profile that changed every field, and one that was deleted earlier.
  await data.publishPost(shop);
  await shop.api.updateProfile({
    profileId: shop.id,
    fields: buildProfileValues(await allocateTestArea()),
  });
  const venue = await data.createProfile('venue');
  await data.publishPost(venue);
  await venue.api.deleteProfile({ profileId: venue.id });

  // Last, because the dev push sender records the token of each device that it reaches.
  await account.api.registerPushDevice({ deviceToken: data.createText('device'), platform: 'ios' });

  return { account, personalValues: data.values, moderator, post, message };
}
