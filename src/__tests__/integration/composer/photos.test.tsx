import { renderApp, restartApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MAX_PHOTO_BYTES } from '@domain/limits';
import { createFunctionsMediaStore } from '@/services/functionsMediaStore';
import { readFileBytes } from '@/services/native/documentFileStore';
import {
  addTestPhotos,
  buildTestPhotos,
  fetchStoredPosts,
  fetchStoredUploads,
  listPhotoFiles,
  startTestPost,
  submitTestPost,
} from '@test/app/composer';
import { pressAlertButton, pressControl } from '@test/app/interactions';
import { dropNextRequest } from '@test/app/network';
import { readTestImage, writeTestImage } from '@test/app/testImages';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';
import { FUNCTIONS_URL } from '@test/support/emulator';

/** Opens a post with photos in an app whose MediaStore is the release one. */
async function startPostWithReleaseStore(photoCount) {
  const author = await createTestProfile();
  const mediaStore = createFunctionsMediaStore({
    mediaUrl: `${FUNCTIONS_URL}/media`,
    auth: { getIdToken: async () => author.account.idToken },
    readBytes: readFileBytes,
  });
  await startTestPost({ author, overrides: { mediaStore } });
  await addTestPhotos(buildTestPhotos(photoCount));
  return { author, mediaStore };
}

async function publishWithDroppedRequest(pattern, stage) {
  dropNextRequest(pattern, stage);
  await pressControl(/^Publish as/);
  await screen.findByRole('button', { name: 'Retry' });
}

async function runPhotoAction(name, actionName) {
  const photoTile = await screen.findByRole('button', { name, disabled: false });
  fireEvent(photoTile, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function waitForUploadCount(author, expectedCount) {
  await waitFor(async () => expect(await fetchStoredUploads(author)).toHaveLength(expectedCount));
}

beforeEach(() => listPhotoFiles().forEach((file) => file.delete()));

describe('compression', () => {
  it('limits the longer side to 1600 px at quality 0.8', async () => {
    const author = await startTestPost();
    await addTestPhotos([
      { width: 4000, height: 3000 },
      { width: 3000, height: 4000 },
    ]);

    const post = await submitTestPost(author);

    expect(post.photos.map(readTestImage)).toMatchObject([
      { width: 1600, height: 1200, jpegQuality: 0.8 },
      { width: 1200, height: 1600, jpegQuality: 0.8 },
    ]);
  });

  it('re-encodes a smaller photo without upscaling it', async () => {
    const author = await startTestPost();
    await addTestPhotos([{ width: 640, height: 480 }]);

    const post = await submitTestPost(author);

    expect(post.photos.map(readTestImage)).toMatchObject([
      { width: 640, height: 480, jpegQuality: 0.8 },
    ]);
  });

  it.each([
    ['That photo is larger than 10 MB.', { byteCount: MAX_PHOTO_BYTES + 1 }],
    ["That file isn't a photo we can use.", { isCorrupt: true }],
  ])('says "%s" and keeps the other photos', async (expectedNotice, refusedPhoto) => {
    await startTestPost();

    await addTestPhotos([refusedPhoto, { name: 'valid' }]);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText('1 / 9')).toBeOnTheScreen();
  });
});

describe('order', () => {
  it('makes the thumbnail from the photo chosen as cover', async () => {
    const author = await startTestPost();
    await addTestPhotos(buildTestPhotos(3));
    await pressControl('Photo 3 of 3');
    await pressControl('Use as cover');
    await waitFor(() => expect(screen.queryByText('Use as cover')).not.toBeOnTheScreen());

    const post = await submitTestPost(author);

    expect(readTestImage(post.thumbnailUrl)).toMatchObject({ name: 'photo-3', width: 800 });
  });

  it('can be changed with a screen reader action', async () => {
    const author = await startTestPost();
    await addTestPhotos(buildTestPhotos(3));
    await runPhotoAction('Photo 1 of 3, Cover', 'Move later');

    const post = await submitTestPost(author);

    const names = post.photos.map((url) => readTestImage(url).name);
    expect(names).toEqual(['photo-2', 'photo-1', 'photo-3']);
  });

  it('gives an edited post a thumbnail of its new cover', async () => {
    const author = await createTestProfile();
    const { id } = await publishTestPost(author, {
      photos: buildTestPhotos(2).map(writeTestImage),
    });
    await renderApp({ account: author.account, url: `/compose?postId=${id}` });
    await screen.findByText('2 / 9');
    await runPhotoAction('Photo 2 of 2', 'Use as cover');

    const post = await submitTestPost(author);

    expect(readTestImage(post.thumbnailUrl)).toMatchObject({ name: 'photo-2', width: 800 });
  });
});

describe('uploads', () => {
  it('shows which photos are uploading and which are waiting', async () => {
    const { mediaStore } = await startPostWithReleaseStore(4);
    jest.spyOn(mediaStore, 'upload').mockReturnValue(new Promise(() => {}));

    await pressControl(/^Publish as/);

    expect(await screen.findByLabelText('Photo 3 of 4, Uploading')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 4 of 4, Waiting')).toBeOnTheScreen();
  });

  it('shows which photo failed', async () => {
    await startPostWithReleaseStore(2);

    await publishWithDroppedRequest('/media', 'request');

    expect(screen.getByLabelText('Photo 1 of 2, Cover, Upload failed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 2 of 2, Uploaded')).toBeOnTheScreen();
  });

  it('retries only the failed photo and its thumbnail', async () => {
    const { author, mediaStore } = await startPostWithReleaseStore(3);
    await publishWithDroppedRequest('/media', 'request');
    const upload = jest.spyOn(mediaStore, 'upload');

    const post = await submitTestPost(author, 'Retry');

    expect(post.photos).toHaveLength(3);
    expect(upload).toHaveBeenCalledTimes(2);
  });

  it('stores no second copy after a lost upload response', async () => {
    const { author } = await startPostWithReleaseStore(1);
    await publishWithDroppedRequest('/media', 'response');

    await submitTestPost(author, 'Retry');

    expect(await fetchStoredUploads(author)).toHaveLength(2);
  });

  it.each([
    ['before', 'request'],
    ['after', 'response'],
  ])('publishes once when the connection drops %s the commit', async (_timing, stage) => {
    const { author } = await startPostWithReleaseStore(1);
    await publishWithDroppedRequest('publishPost', stage);

    await submitTestPost(author, 'Retry');

    expect(await fetchStoredPosts(author)).toHaveLength(1);
  });

  it('uploads again when the server has deleted the unused uploads', async () => {
    const { author, mediaStore } = await startPostWithReleaseStore(1);
    await publishWithDroppedRequest('publishPost', 'request');
    for (const { url } of await fetchStoredUploads(author)) await mediaStore.remove(url);

    const post = await submitTestPost(author, 'Retry');

    expect((await fetch(post.photos[0])).status).toBe(200);
  });

  it('offers Retry on the Feed after a restart during an upload', async () => {
    const { author, mediaStore } = await startPostWithReleaseStore(2);
    jest.spyOn(mediaStore, 'upload').mockReturnValueOnce(new Promise(() => {}));
    await pressControl(/^Publish as/);
    await screen.findByLabelText('Photo 2 of 2, Uploaded');
    await restartApp({ url: '/feed', overrides: { mediaStore } });

    await pressControl('Retry');

    await waitFor(async () => expect((await fetchStoredPosts(author))[0]?.photos).toHaveLength(2));
  });
});

describe('clean-up', () => {
  it('leaves no file of a published draft', async () => {
    const { author } = await startPostWithReleaseStore(2);

    await submitTestPost(author);

    await waitFor(() => expect(listPhotoFiles()).toHaveLength(0));
  });

  it('leaves no file or upload of a removed photo', async () => {
    const { author } = await startPostWithReleaseStore(2);
    await publishWithDroppedRequest('publishPost', 'request');

    await runPhotoAction(/^Photo 1 of 2/, 'Remove photo');

    expect(listPhotoFiles()).toHaveLength(1);
    await waitForUploadCount(author, 1);
  });

  it('leaves no file or upload of a discarded draft', async () => {
    const { author } = await startPostWithReleaseStore(2);
    await publishWithDroppedRequest('publishPost', 'request');

    await pressControl('Discard draft');
    await pressAlertButton('Discard');

    await waitFor(() => expect(listPhotoFiles()).toHaveLength(0));
    await waitForUploadCount(author, 0);
  });

  it('removes the upload of a photo that a saved edit drops', async () => {
    const { author } = await startPostWithReleaseStore(1);
    await submitTestPost(author);
    await pressControl('Edit');
    await screen.findByText('1 / 9');
    await runPhotoAction(/^Photo 1 of 1, Cover/, 'Remove photo');

    await submitTestPost(author);

    await waitForUploadCount(author, 0);
  });

  it("keeps the post's photos when an edit is discarded", async () => {
    const { author, mediaStore } = await startPostWithReleaseStore(1);
    await submitTestPost(author);
    const remove = jest.spyOn(mediaStore, 'remove');
    await pressControl('Edit');
    await screen.findByText('1 / 9');
    await runPhotoAction(/^Photo 1 of 1, Cover/, 'Remove photo');

    await pressControl('Discard changes');
    await pressAlertButton('Discard');

    expect(remove).not.toHaveBeenCalled();
  });
});
