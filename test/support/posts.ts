// Further actions on posts, and the stored state that their tests assert on.
import { getFirestore } from 'firebase-admin/firestore';
import { createInProcessApi } from '@dev/functions/inProcessApi';
import { createDefaultNotificationPrefs } from '@domain/notification';
import { collections } from '@functions/core/collections';
import { convertFromStored } from '@functions/core/stored';
import { buildPostValues, createTestId } from './builders';
import { fetchDocument, fetchDocuments } from './storedState';

/** The profile, with an `api` that runs in this process at the time `now`. */
export function bindToTime(profile, now) {
  return { ...profile, api: createInProcessApi(profile.account, now) };
}

/** The input of publishPost and updatePost for the id of `post`. */
export function buildPostInput(author, post, { photos = [], ...overrides } = {}) {
  return {
    profileId: author.id,
    postId: post.id,
    fields: buildPostValues(overrides),
    media: { photos, thumbnailUrl: photos[0] ?? null },
  };
}

export function renewTestPost(author, post, durationDays = 7) {
  return author.api.renewPost({ profileId: author.id, postId: post.id, durationDays });
}

export function setTestPostFilled(author, post, isFilled = true) {
  return author.api.setPostFilled({ profileId: author.id, postId: post.id, isFilled });
}

export function deleteTestPost(author, post) {
  return author.api.deletePost({ profileId: author.id, postId: post.id });
}

export function deleteTestComment(profile, comment) {
  return profile.api.deleteComment({ profileId: profile.id, commentId: comment.id });
}

export function saveTestPrefs(profile, { kinds, ...overrides }) {
  const defaults = createDefaultNotificationPrefs(profile.id);
  const prefs = { ...defaults, ...overrides, kinds: { ...defaults.kinds, ...kinds } };
  return collections.notificationPrefs.doc(profile.id).set(prefs);
}

export async function registerTestDevice(profile) {
  const deviceToken = createTestId();
  await profile.api.registerPushDevice({ deviceToken, platform: 'ios' });
  return deviceToken;
}

export function overwritePostFields(post, fields) {
  return collections.posts.doc(post.id).update(fields);
}

export async function fetchPost(post) {
  return convertFromStored(await fetchDocument(collections.posts, post.id));
}

export async function fetchComment(comment) {
  return convertFromStored(await fetchDocument(collections.comments, comment.id));
}

export async function fetchByField(collection, field, value) {
  return (await fetchDocuments(collection.where(field, '==', value))).map(convertFromStored);
}

/** Fills a collection beyond what the rate limits allow. Each copy has a new id in `idFields`. */
export async function copyDocument(reference, copyCount, idFields = ['id']) {
  const data = (await reference.get()).data();
  const batch = getFirestore().batch();
  for (const id of Array.from({ length: copyCount }, createTestId)) {
    const ids = Object.fromEntries(idFields.map((field) => [field, id]));
    batch.create(reference.parent.doc(id), { ...data, ...ids });
  }
  await batch.commit();
}

export async function repeatSequentially(callCount, action) {
  for (let index = 0; index < callCount; index += 1) await action(index);
}

/** Starts `callCount` calls at once, and returns the error codes of those that failed. */
export async function collectConcurrentErrorCodes(callCount, action) {
  const results = await Promise.allSettled(Array.from({ length: callCount }, () => action()));
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}
