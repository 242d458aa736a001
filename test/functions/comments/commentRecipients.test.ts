import { collections } from '@functions/core/collections';
import { addTestComment, blockTestProfile, publishTestPost } from '@test/support/actions';
import { createTestHandle } from '@test/support/builders';
import { createInProcessProfile } from '@test/support/profilePairs';
import { registerTestDevice, saveTestPrefs } from '@test/support/posts';
import { fetchNotifications, fetchPushes } from '@test/support/storedState';

let author;
let commenter;
let drummer;
let post;
beforeEach(async () => {
  [author, commenter, drummer] = await Promise.all([
    createInProcessProfile(),
    createInProcessProfile(),
    createInProcessProfile(),
  ]);
  post = await publishTestPost(author);
});

async function listNotificationKinds(profile) {
  return (await fetchNotifications(profile)).map(({ kind }) => kind);
}

describe('mentions', () => {
  it('resolves known handles in order and leaves unknown ones as text', async () => {
    const text = `@${drummer.handle} @${createTestHandle()} @${author.handle}`;

    expect(await addTestComment(commenter, post, text)).toMatchObject({
      text,
      mentions: [drummer.id, author.id],
      mentionHandles: [drummer.handle, author.handle],
    });
  });

  it('resolves a handle beyond the 30 values of one query', async () => {
    const handles = [...Array.from({ length: 30 }, () => createTestHandle()), drummer.handle];

    const comment = await addTestComment(commenter, post, `@${handles.join(' @')}`);

    expect(comment.mentions).toEqual([drummer.id]);
  });

  it('notifies a profile that is mentioned twice once, with the comment as target', async () => {
    const text = `@${drummer.handle}, @${drummer.handle.toUpperCase()}!`;

    const comment = await addTestComment(commenter, post, text);

    expect(await fetchNotifications(drummer)).toMatchObject([
      {
        kind: 'mention',
        actorProfileId: commenter.id,
        targetType: 'comment',
        targetId: comment.id,
        postId: post.id,
      },
    ]);
  });

  it.each([
    ['has blocked the commenter', () => blockTestProfile(drummer, commenter)],
    ['is blocked by the commenter', () => blockTestProfile(commenter, drummer)],
    ['is hidden', () => collections.profiles.doc(drummer.id).update({ hidden: true })],
  ])('drops the mention of a profile that %s', async (_condition, arrangeCondition) => {
    await arrangeCondition();

    const comment = await addTestComment(commenter, post, `@${drummer.handle}`);

    expect(comment.mentions).toEqual([]);
    expect(await fetchNotifications(drummer)).toEqual([]);
  });
});

describe('notifications', () => {
  it('pushes a comment to the device of the post author', async () => {
    const deviceToken = await registerTestDevice(author);

    await addTestComment(commenter, post);

    expect(await fetchPushes(deviceToken)).toMatchObject([{ notification: { kind: 'comment' } }]);
  });

  it('notifies the profile whose reply is answered', async () => {
    const thread = await addTestComment(commenter, post);
    const reply = await addTestComment(drummer, post, 'Reply', thread.id);

    await addTestComment(commenter, post, 'Nested reply', reply.id);

    expect(await listNotificationKinds(drummer)).toEqual(['reply']);
  });

  it('never notifies the acting profile', async () => {
    const thread = await addTestComment(author, post);

    await addTestComment(author, post, `@${author.handle}`, thread.id);

    expect(await fetchNotifications(author)).toEqual([]);
  });

  it.each([
    [['mention'], {}],
    [['reply'], { mention: false }],
    [['comment'], { mention: false, reply: false }],
    [[], { mention: false, reply: false, comment: false }],
  ])('sends %j to a recipient of all three kinds with toggles %j', async (expectedKinds, kinds) => {
    await saveTestPrefs(author, { kinds });
    const thread = await addTestComment(author, post);

    await addTestComment(commenter, post, `@${author.handle}`, thread.id);

    expect(await listNotificationKinds(author)).toEqual(expectedKinds);
  });
});
