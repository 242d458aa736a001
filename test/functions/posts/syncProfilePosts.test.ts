import { getApproximatePoint, getCityPoint } from '@domain/geo/approximateLocation';
import { getGeohashPrefixes } from '@domain/geo/cellCover';
import { collections } from '@functions/core/collections';
import { POST_PAGE_SIZE } from '@functions/posts/postPages';
import { syncProfilePosts } from '@functions/posts/syncProfilePosts';
import { publishTestPost } from '@test/support/actions';
import { buildLocationChoice, buildProfileValues } from '@test/support/builders';
import { allocateTestArea, moveNorth } from '@test/support/locations';
import { createInProcessProfile } from '@test/support/profilePairs';
import { copyDocument, deleteTestPost, fetchByField, fetchPost } from '@test/support/posts';
import { waitUntil } from '@test/support/waitUntil';

let point;
let studio;
let post;
beforeEach(async () => {
  point = await allocateTestArea();
  studio = await createInProcessProfile({
    type: 'studio',
    location: buildLocationChoice(point, 'exact'),
  });
  post = await publishTestPost(studio);
});

function updateStudio(overrides) {
  const { type, handle } = studio;
  const location = buildLocationChoice(point, 'exact');
  const fields = buildProfileValues(point, { type, handle, location, ...overrides });
  return studio.api.updateProfile({ profileId: studio.id, fields });
}

function waitForPost(expectedFields) {
  return waitUntil(async () => expect(await fetchPost(post)).toMatchObject(expectedFields));
}

function syncPage(cursor = null) {
  return syncProfilePosts({ targetId: studio.id, cursor });
}

it('refreshes the author copy and leaves the post where it was when the profile moves', async () => {
  const location = buildLocationChoice(moveNorth(point, 50), 'exact');

  await updateStudio({ name: 'Estúdio Norte', location });

  await waitForPost({ ...post, author: { ...post.author, name: 'Estúdio Norte' } });
});

it('makes an exact post approximate when the profile turns off its exact location', async () => {
  await updateStudio({ location: buildLocationChoice(moveNorth(point, 50), 'approximate') });

  await waitForPost({ locationPrecision: 'approximate', ...getApproximatePoint(point, studio.id) });
});

it('reduces a post to the city of its publication when the profile leaves the map', async () => {
  await updateStudio({ isMapVisible: false, location: buildLocationChoice(moveNorth(point, 50)) });

  const cityPoint = getCityPoint(point, studio.id);
  await waitForPost({
    locationPrecision: 'city',
    ...cityPoint,
    geohashPrefixes: getGeohashPrefixes(cityPoint),
  });
});

it('reduces a post to its city when the profile shows only a city', async () => {
  await updateStudio({ location: buildLocationChoice(point, 'city') });

  await waitForPost({ locationPrecision: 'city', ...getCityPoint(point, studio.id) });
});

it('keeps the newest name when the job of an earlier edit is delivered last', async () => {
  await updateStudio({ name: 'First name' });
  await updateStudio({ name: 'Second name' });
  await waitForPost({ author: { name: 'Second name' } });

  await syncPage();

  expect(await fetchPost(post)).toMatchObject({ author: { name: 'Second name' } });
});

it('does not write the author into a deleted post', async () => {
  await deleteTestPost(studio, post);

  await syncPage();

  expect(await fetchPost(post)).toMatchObject({ author: { name: '' }, geohashPrefixes: [] });
});

it('resumes at its cursor after stopping halfway', async () => {
  await copyDocument(collections.posts.doc(post.id), POST_PAGE_SIZE);
  await collections.profiles.doc(studio.id).update({ name: 'Renamed' });
  const { cursor } = await syncPage();

  const progress = await syncPage(cursor);

  const posts = await fetchByField(collections.posts, 'profileId', studio.id);
  expect(progress).toEqual({ isDone: true });
  expect(posts.filter(({ author }) => author.name === 'Renamed')).toHaveLength(POST_PAGE_SIZE + 1);
});
