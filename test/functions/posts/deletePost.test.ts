import { createDevContext } from '@dev/functions/inProcessApi';
import { collections } from '@functions/core/collections';
import { DELETION_PAGE_SIZE } from '@functions/jobs/erasureJob';
import { hiddenContents } from '@functions/moderation/hiddenContents';
import { erasePost } from '@functions/posts/erasePost';
import { createTestProfile } from '@test/support/accounts';
import { addTestComment, publishTestPost, setTestInterest } from '@test/support/actions';
import {
  copyDocument,
  deleteTestPost,
  fetchByField,
  fetchPost,
  overwritePostFields,
} from '@test/support/posts';
import { waitUntil } from '@test/support/waitUntil';

let author;
let reader;
beforeAll(async () => {
  [author, reader] = await Promise.all([createTestProfile(), createTestProfile()]);
});

describe('deletePost', () => {
  it('blanks the content, the author copy and the location', async () => {
    const post = await publishTestPost(author, { body: 'At my home', price: '80' });

    await deleteTestPost(author, post);

    expect(await fetchPost(post)).toMatchObject({
      status: 'deleted',
      title: '',
      body: '',
      price: null,
      author: { name: '', handle: '' },
      lat: 0,
      lng: 0,
      geohashPrefixes: [],
      city: '',
    });
  });

  it('changes nothing on a retry', async () => {
    const post = await publishTestPost(author);
    await deleteTestPost(author, post);
    const tombstone = await fetchPost(post);

    await deleteTestPost(author, post);

    expect(await fetchPost(post)).toEqual(tombstone);
  });

  it('deletes a post that a moderator has hidden', async () => {
    const post = await publishTestPost(author);
    await overwritePostFields(post, { status: 'hidden' });

    await deleteTestPost(author, post);

    expect(await fetchPost(post)).toMatchObject({ status: 'deleted' });
  });

  it('rejects a profile that is not the author', async () => {
    const post = await publishTestPost(author);

    await expect(deleteTestPost(reader, post)).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });
});

describe('erasePost', () => {
  async function publishPostWithDependents() {
    const post = await publishTestPost(author);
    await addTestComment(reader, post);
    await setTestInterest(reader, post);
    const target = { type: 'post', id: post.id };
    await hiddenContents.add({ profileId: author.id, postId: post.id, target });
    return post;
  }

  async function listDependents(post) {
    const { comments, interests, notifications } = collections;
    const pages = await Promise.all(
      [comments, interests, notifications, hiddenContents].map((collection) =>
        fetchByField(collection, 'postId', post.id),
      ),
    );
    return pages.flat();
  }

  it('removes the comments, interests, notifications and undo copies of that post only', async () => {
    const post = await publishPostWithDependents();
    const otherPost = await publishPostWithDependents();
    const otherDependents = await listDependents(otherPost);

    await deleteTestPost(author, post);

    await waitUntil(async () => expect(await listDependents(post)).toEqual([]));
    expect(await listDependents(otherPost)).toEqual(otherDependents);
  });

  it('finishes after a run that stopped halfway through the comments', async () => {
    const post = await publishTestPost(author);
    const comment = await addTestComment(reader, post);
    await copyDocument(collections.comments.doc(comment.id), DELETION_PAGE_SIZE);
    await erasePost({ targetId: post.id, cursor: 'comments' }, createDevContext());
    expect(await fetchByField(collections.comments, 'postId', post.id)).toHaveLength(1);

    await deleteTestPost(author, post);

    await waitUntil(async () => expect(await listDependents(post)).toEqual([]));
  });
});
