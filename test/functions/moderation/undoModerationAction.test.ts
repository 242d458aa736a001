import { getFirestore } from 'firebase-admin/firestore';
import { createInProcessApi } from '@dev/functions/inProcessApi';
import { collections } from '@functions/core/collections';
import { addTestComment, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import {
  createTestModerator,
  fetchReports,
  moderateTestTarget,
  resolveTestReport,
  submitTestReport,
  undoTestAction,
} from '@test/support/moderationActions';
import { createProfilePair, eraseTestProfile } from '@test/support/profilePairs';
import {
  fetchConversation,
  fetchDocument,
  fetchDocuments,
  fetchMessages,
  waitForJobs,
} from '@test/support/storedState';

let moderator;
let author;
let reporter;
let post;

beforeAll(async () => {
  moderator = await createTestModerator();
});

beforeEach(async () => {
  [author, reporter] = await createProfilePair();
  post = await publishTestPost(author);
});

async function fetchPostStatus() {
  return (await fetchDocument(collections.posts, post.id)).status;
}

async function fetchAccountStatus() {
  return (await fetchDocument(collections.accounts, author.account.uid)).status;
}

it('records who undid the action', async () => {
  const actionId = await moderateTestTarget(moderator, 'hide', 'post', post);
  const secondModerator = await createTestModerator();

  await undoTestAction(secondModerator, actionId);

  expect(await fetchDocument(collections.moderationActions, actionId)).toMatchObject({
    moderatorProfileId: moderator.id,
    undoneByProfileId: secondModerator.id,
    undoneAt: expect.anything(),
  });
});

describe('reports', () => {
  it('reopens every report that the action resolved', async () => {
    await submitTestReport(reporter, 'post', post);
    const actionId = await moderateTestTarget(moderator, 'dismiss', 'post', post);

    await undoTestAction(moderator, actionId);

    expect(await fetchReports(post)).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });

  it('gives no second open report to a reporter who has reported again', async () => {
    const actionId = await resolveTestReport(
      moderator,
      await submitTestReport(reporter, 'post', post),
      'dismiss',
    );
    await submitTestReport(reporter, 'post', post);

    await undoTestAction(moderator, actionId);

    expect((await fetchReports(post)).filter(({ status }) => status === 'open')).toHaveLength(1);
  });

  it('leaves a later decision in place when the undo is repeated', async () => {
    const report = await submitTestReport(reporter, 'post', post);
    const actionId = await resolveTestReport(moderator, report, 'dismiss');
    await undoTestAction(moderator, actionId);
    await resolveTestReport(moderator, report, 'hide');

    await undoTestAction(moderator, actionId);

    expect(await fetchReports(post)).toMatchObject([{ status: 'actioned' }]);
  });
});

describe('a hidden post', () => {
  let actionId;

  beforeEach(async () => {
    actionId = await moderateTestTarget(moderator, 'hide', 'post', post);
  });

  it('becomes active', async () => {
    await undoTestAction(moderator, actionId);

    expect(await fetchPostStatus()).toBe('active');
  });

  it('becomes expired once its expiresAt has passed', async () => {
    const api = createInProcessApi(moderator.account, post.expiresAt);

    await undoTestAction({ ...moderator, api }, actionId);

    expect(await fetchPostStatus()).toBe('expired');
  });

  it('stays deleted when its author has deleted it', async () => {
    await author.api.deletePost({ profileId: author.id, postId: post.id });

    await undoTestAction(moderator, actionId);

    expect(await fetchPostStatus()).toBe('deleted');
  });

  it('stays hidden while its author is hidden', async () => {
    await moderateTestTarget(moderator, 'hide', 'profile', author);
    await waitForJobs(author.id);

    await undoTestAction(moderator, actionId);

    expect(await fetchPostStatus()).toBe('hidden');
  });

  it('stays hidden when only its author is restored', async () => {
    const profileActionId = await moderateTestTarget(moderator, 'hide', 'profile', author);
    await waitForJobs(author.id);

    await undoTestAction(moderator, profileActionId);
    await waitForJobs(author.id);

    expect(await fetchPostStatus()).toBe('hidden');
  });
});

describe('a hidden comment', () => {
  let comment;
  let actionId;

  beforeEach(async () => {
    comment = await addTestComment(
      author,
      await publishTestPost(moderator),
      `Ask @${reporter.handle}`,
    );
    actionId = await moderateTestTarget(moderator, 'hide', 'comment', comment);
  });

  it('gets its text, author and mentions back', async () => {
    await undoTestAction(moderator, actionId);

    expect(await fetchDocument(collections.comments, comment.id)).toMatchObject({
      status: 'visible',
      text: comment.text,
      profileId: author.id,
      mentions: [reporter.id],
    });
  });

  it("stays blank when its author's profile has been deleted", async () => {
    await author.api.deleteProfile({ profileId: author.id });

    await undoTestAction(moderator, actionId);

    expect(await fetchDocument(collections.comments, comment.id)).toMatchObject({
      text: '',
      profileId: null,
    });
  });

  it('returns without the handle of a mentioned profile that has been deleted', async () => {
    await eraseTestProfile(reporter);

    await undoTestAction(moderator, actionId);

    expect(await fetchDocument(collections.comments, comment.id)).toMatchObject({
      text: 'Ask @…',
      mentionHandles: [],
    });
  });
});

it("restores a message and the conversation's preview", async () => {
  const message = await sendTestMessage(author, reporter, 'See you at eight');
  const report = await submitTestReport(reporter, 'message', message);

  await undoTestAction(moderator, await resolveTestReport(moderator, report, 'hide'));

  expect(await fetchMessages(author, reporter)).toMatchObject([
    { hidden: false, text: message.text },
  ]);
  expect(await fetchConversation(author, reporter)).toMatchObject({
    lastMessageText: message.text,
  });
});

describe('a hidden profile with more posts than one page', () => {
  const POST_COUNT = 51;
  let actionId;

  beforeEach(async () => {
    const storedPost = await fetchDocument(collections.posts, post.id);
    const batch = getFirestore().batch();
    for (const id of Array.from({ length: POST_COUNT - 1 }, createTestId)) {
      batch.create(collections.posts.doc(id), { ...storedPost, id });
    }
    await batch.commit();
    actionId = await moderateTestTarget(moderator, 'hide', 'profile', author);
    await waitForJobs(author.id);
  });

  async function countHiddenPosts() {
    const posts = await fetchDocuments(collections.posts.where('profileId', '==', author.id));
    return posts.filter(({ status }) => status === 'hidden').length;
  }

  it('has every post hidden until the undo', async () => {
    expect(await countHiddenPosts()).toBe(POST_COUNT);
  });

  it('returns with all of its posts', async () => {
    await undoTestAction(moderator, actionId);
    await waitForJobs(author.id);

    expect(await fetchDocument(collections.profiles, author.id)).toMatchObject({ hidden: false });
    expect(await countHiddenPosts()).toBe(0);
  });
});

describe('a suspended account', () => {
  it('becomes active', async () => {
    const actionId = await moderateTestTarget(moderator, 'suspend', 'post', post);

    await undoTestAction(moderator, actionId);

    expect(await fetchAccountStatus()).toBe('active');
  });

  it('stays suspended while another action suspends it', async () => {
    const actionId = await moderateTestTarget(moderator, 'suspend', 'post', post);
    await moderateTestTarget(moderator, 'suspend', 'profile', author);

    await undoTestAction(moderator, actionId);

    expect(await fetchAccountStatus()).toBe('suspended');
  });
});
