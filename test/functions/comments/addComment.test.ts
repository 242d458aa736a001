import { HOUR_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { addTestComment, blockTestProfile, publishTestPost } from '@test/support/actions';
import { createInProcessProfile } from '@test/support/profilePairs';
import {
  bindToTime,
  collectConcurrentErrorCodes,
  deleteTestComment,
  fetchByField,
  fetchComment,
  fetchPost,
  overwritePostFields,
  repeatSequentially,
} from '@test/support/posts';
import { fetchNotifications } from '@test/support/storedState';

let author;
let commenter;
let post;
let comment;
beforeEach(async () => {
  [author, commenter] = await Promise.all([createInProcessProfile(), createInProcessProfile()]);
  post = await publishTestPost(author);
  comment = await addTestComment(commenter, post, 'First thread');
});

it('stores a visible comment', async () => {
  expect(await fetchComment(comment)).toMatchObject({
    profileId: commenter.id,
    parentId: null,
    text: 'First thread',
    status: 'visible',
  });
});

it('counts the comment on the post', async () => {
  expect(await fetchPost(post)).toMatchObject({ commentCount: 1 });
});

it('lets the discussion continue on an expired post', async () => {
  await overwritePostFields(post, { status: 'expired' });

  await expect(addTestComment(author, post)).resolves.toMatchObject({ status: 'visible' });
});

describe('replies', () => {
  it('adds a reply to a reply to the same thread', async () => {
    const reply = await addTestComment(author, post, 'Reply', comment.id);

    const nestedReply = await addTestComment(commenter, post, 'Nested reply', reply.id);

    expect(nestedReply.parentId).toBe(comment.id);
  });

  it('sorts a late reply before the next thread', async () => {
    await addTestComment(author, post, 'Second thread');
    await addTestComment(author, post, 'Late reply', comment.id);

    const page = await collections.comments.where('postId', '==', post.id).orderBy('sortKey').get();

    const texts = page.docs.map((snapshot) => snapshot.get('text'));
    expect(texts).toEqual(['First thread', 'Late reply', 'Second thread']);
  });

  it('counts concurrent replies exactly', async () => {
    await Promise.all(
      [author, commenter, author].map((profile) =>
        addTestComment(profile, post, 'Reply', comment.id),
      ),
    );

    expect(await fetchComment(comment)).toMatchObject({ replyCount: 3 });
    expect(await fetchPost(post)).toMatchObject({ commentCount: 4 });
  });

  it('rejects a reply to a comment of another post', async () => {
    const result = addTestComment(author, await publishTestPost(author), 'Reply', comment.id);

    await expect(result).rejects.toMatchObject({ code: 'COMMENT_NOT_FOUND' });
  });

  it('rejects a reply to a deleted comment', async () => {
    await deleteTestComment(commenter, comment);

    const result = addTestComment(author, post, 'Reply', comment.id);

    await expect(result).rejects.toMatchObject({ code: 'COMMENT_NOT_FOUND' });
  });

  it('rejects a reply from a profile that the commenter has blocked', async () => {
    const blockedProfile = await createInProcessProfile();
    await blockTestProfile(commenter, blockedProfile);

    const result = addTestComment(blockedProfile, post, 'Reply', comment.id);

    await expect(result).rejects.toMatchObject({ code: 'COMMENT_NOT_FOUND' });
  });
});

describe('sending an existing id', () => {
  function resendComment(sender) {
    const { id: commentId, postId, text } = comment;
    return sender.api.addComment({
      profileId: sender.id,
      postId,
      commentId,
      replyToCommentId: null,
      text,
    });
  }

  it('returns the stored comment and counts it once', async () => {
    expect(await resendComment(commenter)).toEqual(comment);
    expect(await fetchPost(post)).toMatchObject({ commentCount: 1 });
  });

  it('does not notify again', async () => {
    const [firstNotification] = await fetchNotifications(author);

    await resendComment(commenter);

    expect(await fetchNotifications(author)).toEqual([firstNotification]);
  });

  it('does not undo a deletion', async () => {
    await deleteTestComment(commenter, comment);

    await resendComment(commenter);

    expect(await fetchComment(comment)).toMatchObject({ status: 'deleted', text: '' });
  });

  it('uses no quota', async () => {
    await repeatSequentially(60, () => resendComment(bindToTime(commenter, Date.now())));

    await expect(addTestComment(commenter, post)).resolves.toMatchObject({ status: 'visible' });
  });

  it('is rejected for another profile', async () => {
    await expect(resendComment(author)).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });
});

describe('the limit of 60 comments an hour', () => {
  function addCommentAfter(elapsedMs) {
    return addTestComment(bindToTime(commenter, comment.createdAt + elapsedMs), post);
  }

  it('admits exactly two of four concurrent comments after 58', async () => {
    await repeatSequentially(57, () => addCommentAfter(1));

    const errorCodes = await collectConcurrentErrorCodes(4, () => addCommentAfter(HOUR_MS - 1));

    expect(errorCodes).toEqual(['RATE_LIMITED', 'RATE_LIMITED']);
    expect(await fetchByField(collections.comments, 'postId', post.id)).toHaveLength(60);
  });

  it('admits another comment when the oldest is an hour old', async () => {
    await repeatSequentially(59, () => addCommentAfter(1));

    await expect(addCommentAfter(HOUR_MS)).resolves.toMatchObject({ status: 'visible' });
  });
});
