import { collections } from '@functions/core/collections';
import { hiddenContents } from '@functions/moderation/hiddenContents';
import { addTestComment, publishTestPost, sendTestMessage } from '@test/support/actions';
import {
  createTestModerator,
  fetchReports,
  moderateTestTarget,
  resolveTestReport,
  submitTestReport,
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
  post = await publishTestPost(author, { title: 'Cheap amps' });
});

function fetchAuthorDocuments(collection) {
  return fetchDocuments(collection.where('profileId', '==', author.id));
}

it.each([
  ['dismiss', 'dismissed'],
  ['hide', 'actioned'],
  ['suspend', 'actioned'],
])("'%s' marks every open report of the target %s", async (decision, status) => {
  await submitTestReport(reporter, 'post', post);

  await moderateTestTarget(moderator, decision, 'post', post);

  expect(await fetchReports(post)).toMatchObject([{ status }, { status }]);
});

it.each([
  ['dismiss', 'active', 'active'],
  ['hide', 'hidden', 'active'],
  ['suspend', 'hidden', 'suspended'],
])("'%s' leaves the post %s and the account %s", async (decision, postStatus, accountStatus) => {
  await moderateTestTarget(moderator, decision, 'post', post);

  expect((await fetchDocument(collections.posts, post.id)).status).toBe(postStatus);
  expect((await fetchDocument(collections.accounts, author.account.uid)).status).toBe(
    accountStatus,
  );
});

it('records who decided what', async () => {
  const report = await submitTestReport(reporter, 'post', post);

  const actionId = await resolveTestReport(moderator, report, 'hide');

  expect(await fetchDocument(collections.moderationActions, actionId)).toMatchObject({
    moderatorProfileId: moderator.id,
    decision: 'hide',
    targetPath: `posts/${post.id}`,
    reportIds: [report.id],
    undoneAt: null,
  });
});

it("does not record the moderator's account id, which other moderators could read", async () => {
  const actionId = await moderateTestTarget(moderator, 'suspend', 'post', post);

  const action = await fetchDocument(collections.moderationActions, actionId);
  expect(Object.values(action)).not.toContain(moderator.account.uid);
});

it('accepts a retry with the same actionId', async () => {
  const report = await submitTestReport(reporter, 'post', post);
  const actionId = await resolveTestReport(moderator, report, 'hide');

  await resolveTestReport(moderator, report, 'hide', actionId);

  expect(await fetchAuthorDocuments(collections.moderationNotices)).toHaveLength(1);
});

it('rejects a second decision with REPORT_ALREADY_RESOLVED', async () => {
  const report = await submitTestReport(reporter, 'post', post);
  await resolveTestReport(moderator, report, 'dismiss');

  const result = resolveTestReport(moderator, report, 'hide');

  await expect(result).rejects.toMatchObject({ code: 'REPORT_ALREADY_RESOLVED' });
});

describe('hide', () => {
  it('tells the author', async () => {
    await moderateTestTarget(moderator, 'hide', 'post', post);

    expect(await fetchAuthorDocuments(collections.moderationNotices)).toMatchObject([
      { targetType: 'post', excerpt: 'Cheap amps' },
    ]);
  });

  it("blanks a comment's text and author", async () => {
    const comment = await addTestComment(author, post);

    await moderateTestTarget(moderator, 'hide', 'comment', comment);

    expect(await fetchDocument(collections.comments, comment.id)).toMatchObject({
      status: 'hidden',
      text: '',
      profileId: null,
    });
  });

  it("blanks the last message and the conversation's preview", async () => {
    const message = await sendTestMessage(author, reporter);

    await resolveTestReport(
      moderator,
      await submitTestReport(reporter, 'message', message),
      'hide',
    );

    expect(await fetchMessages(author, reporter)).toMatchObject([{ hidden: true, text: '' }]);
    expect(await fetchConversation(author, reporter)).toMatchObject({ lastMessageText: '' });
  });

  it('keeps the preview of a later message', async () => {
    const message = await sendTestMessage(author, reporter);
    await sendTestMessage(reporter, author, 'Please stop');

    await resolveTestReport(
      moderator,
      await submitTestReport(reporter, 'message', message),
      'hide',
    );

    expect(await fetchConversation(author, reporter)).toMatchObject({
      lastMessageText: 'Please stop',
    });
  });

  it('hides a profile together with its posts', async () => {
    await moderateTestTarget(moderator, 'hide', 'profile', author);
    await waitForJobs(author.id);

    expect(await fetchDocument(collections.profiles, author.id)).toMatchObject({ hidden: true });
    expect(await fetchDocument(collections.posts, post.id)).toMatchObject({ status: 'hidden' });
  });

  it('leaves a post deleted when its author deleted it after the report', async () => {
    const report = await submitTestReport(reporter, 'post', post);
    await author.api.deletePost({ profileId: author.id, postId: post.id });

    await resolveTestReport(moderator, report, 'hide');

    expect(await fetchDocument(collections.posts, post.id)).toMatchObject({ status: 'deleted' });
  });
});

describe('suspend', () => {
  it('reaches the account after the reported profile is deleted', async () => {
    const report = await submitTestReport(reporter, 'post', post);
    await author.api.deleteProfile({ profileId: author.id });

    await resolveTestReport(moderator, report, 'suspend');

    expect((await fetchDocument(collections.accounts, author.account.uid)).status).toBe(
      'suspended',
    );
  });

  it("rejects the moderator's own account", async () => {
    const report = await submitTestReport(reporter, 'profile', moderator);

    const result = resolveTestReport(moderator, report, 'suspend');

    await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
  });
});

describe("after the author's profile is deleted", () => {
  it('erases the copies that a resolved report left', async () => {
    await moderateTestTarget(moderator, 'hide', 'profile', author);

    await eraseTestProfile(author);

    expect(await fetchReports(author)).toMatchObject([{ content: null }]);
    expect(await fetchAuthorDocuments(hiddenContents)).toEqual([]);
    expect(await fetchAuthorDocuments(collections.moderationNotices)).toEqual([]);
  });

  it("keeps an open report's copy", async () => {
    await submitTestReport(reporter, 'post', post);

    await eraseTestProfile(author);

    expect(await fetchReports(post)).toMatchObject([{ content: { title: 'Cheap amps' } }]);
  });

  it('keeps no copy once the open report is resolved', async () => {
    const message = await sendTestMessage(author, reporter);
    const report = await submitTestReport(reporter, 'message', message, { note: 'Ana wrote this' });
    await eraseTestProfile(author);

    await resolveTestReport(moderator, report, 'hide');
    await waitForJobs(author.id);

    expect(await fetchReports(message)).toMatchObject([{ content: null, note: null }]);
    expect(await fetchAuthorDocuments(hiddenContents)).toEqual([]);
  });
});

describe("after the reporter's profile is deleted", () => {
  const note = 'I am Ana, and I paid for this amp';
  let report;

  beforeEach(async () => {
    report = await submitTestReport(reporter, 'post', post, { note });
  });

  it('erases the note of a resolved report and keeps the copy', async () => {
    await resolveTestReport(moderator, report, 'hide');

    await eraseTestProfile(reporter);

    expect(await fetchReports(post)).toMatchObject([{ note: null, content: report.content }]);
  });

  it("keeps an open report's note", async () => {
    await eraseTestProfile(reporter);

    expect(await fetchReports(post)).toMatchObject([{ note }]);
  });

  it('erases the note once the open report is resolved', async () => {
    await eraseTestProfile(reporter);

    await resolveTestReport(moderator, report, 'dismiss');
    await waitForJobs(reporter.id);

    expect(await fetchReports(post)).toMatchObject([{ note: null }]);
  });
});
