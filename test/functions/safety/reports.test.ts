import { mediaFiles } from '@functions/media/mediaUsage';
import { removeFileIfUnused } from '@functions/media/removeMedia';
import {
  addTestComment,
  blockTestProfile,
  publishTestPost,
  sendTestMessage,
} from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import {
  createTestModerator,
  fetchReports,
  resolveTestReport,
  submitTestReport,
  undoTestAction,
} from '@test/support/moderationActions';
import { createInProcessProfile, createProfilePair } from '@test/support/profilePairs';
import { fetchDocument, waitForJobs } from '@test/support/storedState';

let author;
let reporter;

beforeEach(async () => {
  [author, reporter] = await createProfilePair();
});

it('opens a report with its reason and note', async () => {
  const report = await submitTestReport(reporter, 'profile', author, {
    reason: 'fraud',
    note: 'Asks for a deposit',
  });

  expect(report).toMatchObject({
    status: 'open',
    reason: 'fraud',
    note: 'Asks for a deposit',
    targetType: 'profile',
    targetPath: `profiles/${author.id}`,
    targetProfileId: author.id,
  });
});

describe('the content copy', () => {
  it("holds a post's title, text and author", async () => {
    const post = await publishTestPost(author, { title: 'Cheap amps', body: 'Pay first' });

    const report = await submitTestReport(reporter, 'post', post);

    expect(report.content).toMatchObject({
      title: 'Cheap amps',
      text: 'Pay first',
      author: { handle: author.handle },
    });
  });

  it("holds a comment's text and names its post", async () => {
    const post = await publishTestPost(reporter);
    const comment = await addTestComment(author, post, 'Buy followers');

    const report = await submitTestReport(reporter, 'comment', comment);

    expect(report).toMatchObject({ postId: post.id, content: { text: 'Buy followers' } });
  });

  it("holds a profile's name and bio", async () => {
    const profile = await createInProcessProfile({ name: 'Fake Label', bio: 'Pay to be signed' });

    const report = await submitTestReport(reporter, 'profile', profile);

    expect(report.content).toMatchObject({
      author: { name: 'Fake Label' },
      text: 'Pay to be signed',
    });
  });
});

describe('a message', () => {
  let message;

  beforeEach(async () => {
    message = await sendTestMessage(author, reporter, 'Send me the code');
  });

  it('can be reported after its sender is blocked', async () => {
    await blockTestProfile(reporter, author);

    const report = await submitTestReport(reporter, 'message', message);

    expect(report.content.text).toBe('Send me the code');
  });

  it("can be reported after its sender's profile is deleted", async () => {
    await author.api.deleteProfile({ profileId: author.id });

    const report = await submitTestReport(reporter, 'message', message);

    expect(report).toMatchObject({
      targetProfileId: author.id,
      content: { text: 'Send me the code' },
    });
  });

  it('cannot be reported by a profile outside the conversation', async () => {
    const result = submitTestReport(await createInProcessProfile(), 'message', message);

    await expect(result).rejects.toMatchObject({ code: 'REPORT_TARGET_NOT_FOUND' });
  });
});

it.each(['post', 'comment', 'profile'])('rejects an unknown %s', async (type) => {
  const result = submitTestReport(reporter, type, { id: createTestId() });

  await expect(result).rejects.toMatchObject({ code: 'REPORT_TARGET_NOT_FOUND' });
});

it('keeps one open report for each reporter and target', async () => {
  await submitTestReport(reporter, 'profile', author);

  await submitTestReport(reporter, 'profile', author);

  expect(await fetchReports(author)).toHaveLength(1);
});

it('opens a new report after the first is dismissed', async () => {
  const report = await submitTestReport(reporter, 'profile', author);
  await resolveTestReport(await createTestModerator(), report, 'dismiss');

  await submitTestReport(reporter, 'profile', author);

  expect((await fetchReports(author)).map(({ status }) => status).sort()).toEqual([
    'dismissed',
    'open',
  ]);
});

describe('a reported photo', () => {
  let fileId;
  let post;
  let report;

  beforeEach(async () => {
    fileId = createTestId();
    const url = `https://media.earshot.test/${fileId}`;
    await mediaFiles
      .doc(fileId)
      .set({ id: fileId, url, accountId: author.account.uid, usedBy: [] });
    post = await publishTestPost(author, { photos: [url] });
    report = await submitTestReport(reporter, 'post', post);
  });

  async function deletePostAndUnusedPhoto() {
    await author.api.deletePost({ profileId: author.id, postId: post.id });
    await waitForJobs(post.id);
    await removeFileIfUnused(fileId);
  }

  it('outlives its post while the report is open', async () => {
    await deletePostAndUnusedPhoto();

    expect(await fetchDocument(mediaFiles, fileId)).toMatchObject({
      url: report.content.photos[0],
    });
  });

  it('is removed with its post once every report is resolved', async () => {
    await submitTestReport(await createInProcessProfile(), 'post', post);
    await resolveTestReport(await createTestModerator(), report, 'dismiss');

    await deletePostAndUnusedPhoto();

    expect(await fetchDocument(mediaFiles, fileId)).toBeUndefined();
  });

  it('outlives its post after undo reopens the report', async () => {
    const moderator = await createTestModerator();
    await undoTestAction(moderator, await resolveTestReport(moderator, report, 'dismiss'));

    await deletePostAndUnusedPhoto();

    expect(await fetchDocument(mediaFiles, fileId)).toMatchObject({
      url: report.content.photos[0],
    });
  });
});
