import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { blockedTermListReference } from '@functions/core/collections';
import { mediaFiles } from '@functions/media/mediaUsage';
import { addTestComment, publishTestPost } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { createInProcessProfile } from '@test/support/profilePairs';
import { buildPostInput, deleteTestPost } from '@test/support/posts';
import { waitUntil } from '@test/support/waitUntil';

let author;
beforeAll(async () => {
  author = await createInProcessProfile();
});

describe('photos', () => {
  async function createMediaFile(accountId = author.account.uid) {
    const id = createTestId();
    const file = { id, url: `https://media.earshot.test/${id}`, accountId };
    await mediaFiles.doc(id).set({ ...file, usedBy: [], unusedAt: Timestamp.now() });
    return file;
  }

  async function readUsedBy(file) {
    return (await mediaFiles.doc(file.id).get()).get('usedBy');
  }

  it('marks the photo and the thumbnail as used by the post', async () => {
    const [photo, thumbnail] = await Promise.all([createMediaFile(), createMediaFile()]);

    const post = await author.api.publishPost({
      ...buildPostInput(author, { id: createTestId() }),
      media: { photos: [photo.url], thumbnailUrl: thumbnail.url },
    });

    expect(await readUsedBy(photo)).toEqual([`posts/${post.id}`]);
    expect(await readUsedBy(thumbnail)).toEqual([`posts/${post.id}`]);
  });

  it('rejects a photo that another account uploaded', async () => {
    const photo = await createMediaFile(createTestId());

    const result = publishTestPost(author, { photos: [photo.url] });

    await expect(result).rejects.toMatchObject({ code: 'PHOTO_NOT_FOUND' });
  });

  it('releases a photo that an edit removes', async () => {
    const photo = await createMediaFile();
    const post = await publishTestPost(author, { photos: [photo.url] });

    await author.api.updatePost(buildPostInput(author, post, { photos: [] }));

    expect(await readUsedBy(photo)).toEqual([]);
  });

  it('releases the photos of a deleted post', async () => {
    const photo = await createMediaFile();
    const post = await publishTestPost(author, { photos: [photo.url] });

    await deleteTestPost(author, post);

    await waitUntil(async () => expect(await readUsedBy(photo)).toEqual([]));
  });
});

describe('a blocked term', () => {
  const term = `term${createTestId()}`;
  const expectedError = { details: { code: 'BLOCKED_TERM', term } };

  let post;
  beforeAll(async () => {
    await blockedTermListReference.set({ terms: FieldValue.arrayUnion(term) }, { merge: true });
    post = await publishTestPost(author);
  });

  it.each(['title', 'body'])('is rejected in the %s of a new post', async (field) => {
    const result = publishTestPost(author, { [field]: `Cheap ${term}` });

    await expect(result).rejects.toMatchObject(expectedError);
  });

  it('is rejected in an edit', async () => {
    const result = author.api.updatePost(buildPostInput(author, post, { body: term }));

    await expect(result).rejects.toMatchObject(expectedError);
  });

  it('is rejected in a comment', async () => {
    await expect(addTestComment(author, post, term)).rejects.toMatchObject(expectedError);
  });
});
