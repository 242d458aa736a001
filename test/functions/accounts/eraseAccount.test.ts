import { createDevContext } from '@dev/functions/inProcessApi';
import { DAY_MS, MINUTE_MS } from '@domain/time';
import { jobHandlers } from '@functions/jobs/jobHandlers';
import { resumeStalledJobs, runJob } from '@functions/jobs/runJob';
import { DOCUMENTS_PATH, FIRESTORE_URL, postJson } from '@test/support/emulator';
import { waitForJobs } from '@test/support/storedState';
import { waitUntil } from '@test/support/waitUntil';
import { isolateJobQueue } from '../jobs/isolatedJobQueue';
import { fetchPhotoStatus } from '../media/mediaClient';
import { createAccountWithFullHistory, decideReport, reportContent } from './accountFixture';

// Each scan downloads the whole database, which grows with every test file that has run.
jest.setTimeout(10 * MINUTE_MS);

afterEach(() => jest.restoreAllMocks());

/** Searches the ids and fields of every collection and subcollection for each of `values`. */
async function scanDatabase(values) {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const results = await postJson(
    `${FIRESTORE_URL}/${DOCUMENTS_PATH}:runQuery`,
    { structuredQuery },
    'owner',
  );
  return results.flatMap(({ document = {} }) => {
    const text = JSON.stringify(document);
    return values
      .filter((value) => text.includes(value))
      .map((value) => ({ value, path: document.name.replace(`${DOCUMENTS_PATH}/`, '') }));
  });
}

async function findPathsContaining(values) {
  return [...new Set((await scanDatabase(values)).map(({ path }) => path))];
}

function failAtStep(jobKind, stepName) {
  const processPage = jobHandlers[jobKind];
  return jest.spyOn(jobHandlers, jobKind).mockImplementation(async (position, context) => {
    if (position.cursor === stepName) throw new Error('Deadline exceeded');
    return processPage(position, context);
  });
}

describe('an account that has used every feature', () => {
  let history;
  let matchesBeforeDeletion;

  beforeAll(async () => {
    history = await createAccountWithFullHistory();
    matchesBeforeDeletion = await scanDatabase(history.personalValues);
    await history.account.api.deleteAccount({});
    await waitForJobs(history.account.uid);
  });

  it('had personal data in each collection that can hold some', () => {
    const collectionIds = matchesBeforeDeletion.map(({ path }) => path.split('/').at(-2));

    expect([...new Set(collectionIds)].sort()).toEqual([
      'accounts',
      'comments',
      'hiddenContents',
      'media',
      'mediaChunks',
      'moderationNotices',
      'posts',
      'private',
      'profiles',
      'pushDevices',
      'reports',
      'subscriptions',
    ]);
  });

  it('leaves no personal data in any collection', async () => {
    await waitUntil(async () => expect(await scanDatabase(history.personalValues)).toEqual([]));
  });

  it('leaves its delivered messages', async () => {
    const { id, conversationId, text } = history.message;

    expect(await findPathsContaining([text])).toContain(
      `conversations/${conversationId}/messages/${id}`,
    );
  });
});

it('finishes a deletion that stopped halfway', async () => {
  const queue = isolateJobQueue();
  const { account, personalValues } = await createAccountWithFullHistory();
  await queue.runAllJobs();
  const failures = [failAtStep('eraseProfile', 'comments'), failAtStep('eraseAccount', 'uploads')];
  await account.api.deleteAccount({});
  await Promise.allSettled((await queue.listJobIds()).map((id) => runJob(id, createDevContext())));
  expect(await scanDatabase(personalValues)).not.toEqual([]);
  for (const failure of failures) failure.mockRestore();

  await resumeStalledJobs(createDevContext(Date.now() + DAY_MS));

  expect(await scanDatabase(personalValues)).toEqual([]);
});

it('keeps the copy in an open report, with its photo, until the report is resolved', async () => {
  const queue = isolateJobQueue();
  const { account, moderator, post } = await createAccountWithFullHistory();
  const reportId = await reportContent(moderator, { type: 'post', id: post.id });
  const copiedValues = [post.title, post.body, post.author.name];
  await account.api.deleteAccount({});
  await queue.runAllJobs();
  expect(await findPathsContaining(copiedValues)).toEqual([`reports/${reportId}`]);
  expect(await fetchPhotoStatus(post.photos[0])).toBe(200);

  await decideReport(moderator, reportId, 'dismiss');

  await waitUntil(async () => expect(await fetchPhotoStatus(post.photos[0])).toBe(404));
  expect(await findPathsContaining(copiedValues)).toEqual([]);
});
