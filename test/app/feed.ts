import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { doc, writeBatch } from 'firebase/firestore/lite';
import { MINUTE_MS } from '@domain/time';
import { createTestProfile } from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { allocateTestArea, moveNorth } from '@test/support/locations';
import { adminFirestore, readStoredDocument } from './adminFirestore';

/** A musician who uses the app, and a band of another account about 3 km away. */
export async function createViewerAndAuthor(viewerOverrides = {}) {
  const point = await allocateTestArea();
  const viewer = await createTestProfile({ point, ...viewerOverrides });
  const author = await createTestProfile({
    point: moveNorth(point, 3),
    type: 'band',
    name: 'Maré Alta',
  });
  return { viewer, author };
}

async function storeCopies(collectionName, originalId, count, buildOverrides) {
  const fields = Object.entries(await readStoredDocument(`${collectionName}/${originalId}`));
  // The SDK reads arrays of Node's realm, and writes only arrays of Jest's.
  const original = Object.fromEntries(
    fields.map(([name, value]) => [name, Array.isArray(value) ? [...value] : value]),
  );
  const copies = Array.from({ length: count }, (_, index) => ({
    ...original,
    id: createTestId(),
    ...buildOverrides(index),
  }));
  const batch = writeBatch(adminFirestore);
  copies.forEach((copy) => batch.set(doc(adminFirestore, collectionName, copy.id), copy));
  await batch.commit();
  return copies;
}

/** "Post 1" to "Post <count>", each a minute older than the one before it and than `post`. */
export function storeOlderPosts(post, count, buildOverrides = () => ({})) {
  return storeCopies('posts', post.id, count, (index) => ({
    title: `Post ${index + 1}`,
    createdAt: new Date(post.createdAt - (index + 1) * MINUTE_MS),
    ...buildOverrides(index),
  }));
}

/** "Member 1" to "Member <count>". */
export function storeProfileCopies(profile, count) {
  return storeCopies('profiles', profile.id, count, (index) => ({ name: `Member ${index + 1}` }));
}

export function buildPostTitles(count) {
  return Array.from({ length: count }, (_, index) => `Post ${index}`);
}

/** The label of a post's row and of a profile's row starts with its title and a comma. */
function getRowTitles(titlePrefix) {
  return screen
    .queryAllByLabelText(new RegExp(`^${titlePrefix}[^,]*, `))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** Waits until the rows whose titles start with `titlePrefix` are exactly `titles`, in order. */
export function expectRowTitles(titles, titlePrefix = 'Post') {
  return waitFor(() => expect(getRowTitles(titlePrefix)).toEqual(titles), { interval: 200 });
}

export function pullToRefresh() {
  act(() => screen.getByTestId('list').props.refreshControl.props.onRefresh());
}

export function scrollToListEnd() {
  fireEvent(screen.getByTestId('list'), 'endReached');
}

/** The tab bar, which comes later in the tree, has a "Network" too. */
export async function openNetworkSegment() {
  await screen.findByRole('tab', { name: 'Nearby' });
  fireEvent.press(screen.getAllByRole('tab', { name: 'Network' })[0]);
}
