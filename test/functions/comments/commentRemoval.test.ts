import { prepareCommentRemoval, prepareCommentRestore } from '@functions/comments/commentRemoval';
import { collections } from '@functions/core/collections';
import { readDocument, runTransaction } from '@functions/core/transaction';
import { addTestComment, publishTestPost } from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  deleteTestComment,
  fetchComment,
  fetchPost,
  overwritePostFields,
  repeatSequentially,
} from '@test/support/posts';

let author;
let commenter;
let post;
let thread;
let reply;
beforeAll(async () => {
  [author, commenter] = await Promise.all([createInProcessProfile(), createInProcessProfile()]);
});
beforeEach(async () => {
  post = await publishTestPost(author);
  thread = await addTestComment(commenter, post, `Hello @${author.handle}`);
  reply = await addTestComment(commenter, post, `Reply to @${author.handle}`, thread.id);
});

async function readCounters() {
  const [{ commentCount }, { replyCount }] = await Promise.all([
    fetchPost(post),
    fetchComment(thread),
  ]);
  return { commentCount, replyCount };
}

describe('deleteComment', () => {
  it('blanks the text, the author and the mentions', async () => {
    await deleteTestComment(commenter, thread);

    expect(await fetchComment(thread)).toMatchObject({
      status: 'deleted',
      text: '',
      profileId: null,
      mentions: [],
      mentionHandles: [],
    });
  });

  it('keeps the replies of a deleted comment', async () => {
    await deleteTestComment(commenter, thread);

    expect(await fetchComment(reply)).toEqual(reply);
    expect(await readCounters()).toEqual({ commentCount: 1, replyCount: 1 });
  });

  it('subtracts a reply from both counters once when it is retried', async () => {
    await repeatSequentially(2, () => deleteTestComment(commenter, reply));

    expect(await readCounters()).toEqual({ commentCount: 1, replyCount: 0 });
  });

  it('rejects a profile that did not write the comment', async () => {
    const result = deleteTestComment(author, thread);

    await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });

  it('deletes a reply whose parent erasePost has already removed', async () => {
    await overwritePostFields(post, { status: 'deleted' });
    await collections.comments.doc(thread.id).delete();

    await deleteTestComment(commenter, reply);

    expect(await fetchComment(reply)).toMatchObject({ status: 'deleted' });
  });
});

describe('hide and restore', () => {
  function removeComment({ id }, status) {
    return runTransaction(async (transaction) => {
      const comment = await readDocument(transaction, collections.comments.doc(id));
      const writeRemoval = await prepareCommentRemoval(transaction, comment, status);
      writeRemoval();
    });
  }

  function restoreComment(originalComment) {
    return runTransaction(async (transaction) => {
      const writeRestore = await prepareCommentRestore(transaction, originalComment);
      writeRestore();
    });
  }

  it('restores a hidden reply and counts it once', async () => {
    await removeComment(reply, 'hidden');

    await repeatSequentially(2, () => restoreComment(reply));

    expect(await fetchComment(reply)).toEqual(reply);
    expect(await readCounters()).toEqual({ commentCount: 2, replyCount: 1 });
  });

  it('subtracts a reply once when it is hidden and then deleted', async () => {
    await removeComment(reply, 'hidden');

    await removeComment(reply, 'deleted');

    expect(await readCounters()).toEqual({ commentCount: 1, replyCount: 0 });
  });

  it('does not restore a comment that was deleted before it was hidden', async () => {
    await deleteTestComment(commenter, reply);
    await removeComment(reply, 'hidden');

    await restoreComment(reply);

    expect(await fetchComment(reply)).toMatchObject({ status: 'deleted', text: '' });
  });
});
