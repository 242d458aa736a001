import { renderApp } from './renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { createTestProfile } from '@test/support/accounts';
import { fetchStoredDocuments } from './adminFirestore';
import { device } from './device';
import { fillField, pressControl } from './interactions';

/** Opens the composer as a new profile and types a title, so that the post is ready to publish. */
export async function startTestPost({ category = 'service_offer', author, overrides } = {}) {
  author ??= await createTestProfile();
  await renderApp({ account: author.account, url: `/compose?category=${category}`, overrides });
  await fillField('Title', 'Piano lessons');
  return author;
}

export function buildTestPhotos(count) {
  return Array.from({ length: count }, (_, index) => ({ name: `photo-${index + 1}` }));
}

/** Chooses `photos` in the picker and waits until the composer has processed them. */
export async function addTestPhotos(photos) {
  device.selectedPhotos = photos;
  await pressControl('Add photos');
  await screen.findByRole('button', { name: /^Photo 1 of/ });
  await screen.findByRole('button', { name: /^(Publish|Save) as/, disabled: false });
}

export function fetchStoredPosts(author) {
  return fetchStoredDocuments('posts', 'profileId', author.id);
}

/** The files that the `media` function holds for the author's account. */
export function fetchStoredUploads(author) {
  return fetchStoredDocuments('media', 'accountId', author.account.uid);
}

/** Presses the button, waits for the composer to close, and returns the author's stored post. */
export async function submitTestPost(author, buttonName = /^(Publish|Save) as/) {
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  const [post] = await fetchStoredPosts(author);
  return post;
}

/** The files of drafts, and the temporary files of the picker and the manipulator. */
export function listPhotoFiles() {
  return [new Directory(Paths.document, 'drafts'), Paths.cache]
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());
}
