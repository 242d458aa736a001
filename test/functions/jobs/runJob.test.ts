import { Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { createDevContext } from '@dev/functions/inProcessApi';
import { HOUR_MS } from '@domain/time';
import { createErasureJob } from '@functions/jobs/erasureJob';
import { jobHandlers } from '@functions/jobs/jobHandlers';
import { jobs } from '@functions/jobs/jobQueue';
import { resumeStalledJobs, runJob } from '@functions/jobs/runJob';
import { isolateJobQueue } from './isolatedJobQueue';

jest.mock('firebase-functions/logger');

let queue;
let processPage;

beforeEach(() => {
  queue = isolateJobQueue();
  processPage = jest.spyOn(jobHandlers, 'erasePost').mockResolvedValue({ isDone: true });
});
afterEach(() => jest.restoreAllMocks());

async function createJob({ ageMs = 0 } = {}) {
  const reference = jobs.doc();
  const createdAt = Timestamp.fromMillis(Date.now() - ageMs);
  await reference.create({ kind: 'erasePost', targetId: 'target', cursor: null, createdAt });
  return reference.id;
}

const getProcessedCursors = () => processPage.mock.calls.map(([{ cursor }]) => cursor);

describe('runJob', () => {
  it("passes each page's cursor to the next page", async () => {
    processPage.mockResolvedValueOnce({ isDone: false, cursor: 'a' });
    processPage.mockResolvedValueOnce({ isDone: false, cursor: 'b' });

    await runJob(await createJob(), createDevContext());

    expect(getProcessedCursors()).toEqual([null, 'a', 'b']);
  });

  it('resumes at the page that failed', async () => {
    processPage.mockResolvedValueOnce({ isDone: false, cursor: 'a' });
    processPage.mockRejectedValueOnce(new Error('Deadline exceeded'));
    const jobId = await createJob();
    await expect(runJob(jobId, createDevContext())).rejects.toThrow('Deadline exceeded');

    await runJob(jobId, createDevContext());

    expect(getProcessedCursors()).toEqual([null, 'a', 'a']);
  });

  it('ignores a second delivery of a finished job', async () => {
    const jobId = await createJob();
    await runJob(jobId, createDevContext());

    await runJob(jobId, createDevContext());

    expect(processPage).toHaveBeenCalledTimes(1);
  });

  it('finishes when a concurrent delivery has deleted the job', async () => {
    const jobId = await createJob();
    processPage.mockImplementationOnce(async () => {
      await jobs.doc(jobId).delete();
      return { isDone: false, cursor: 'a' };
    });

    await runJob(jobId, createDevContext());

    expect(await queue.listJobIds()).toEqual([]);
  });
});

describe('resumeStalledJobs', () => {
  it('runs only the jobs that are older than an hour', async () => {
    await createJob({ ageMs: 2 * HOUR_MS });
    const recentJobId = await createJob({ ageMs: HOUR_MS / 2 });

    await resumeStalledJobs(createDevContext());

    expect(await queue.listJobIds()).toEqual([recentJobId]);
  });

  it('logs a failed job and runs the next', async () => {
    const failingJobId = await createJob({ ageMs: 3 * HOUR_MS });
    await createJob({ ageMs: 2 * HOUR_MS });
    processPage.mockRejectedValueOnce(new Error('Deadline exceeded'));

    await resumeStalledJobs(createDevContext());

    expect(await queue.listJobIds()).toEqual([failingJobId]);
    expect(logError).toHaveBeenCalledWith(`Job ${failingJobId} failed`, expect.any(Error));
  });
});

describe('createErasureJob', () => {
  const finishStep = async () => false;
  const runErasureStep = createErasureJob({
    first: finishStep,
    paged: async () => true,
    last: finishStep,
  });

  it.each([
    ['advances after a finished step', null, { isDone: false, cursor: 'paged' }],
    ['repeats a step that has more pages', 'paged', { isDone: false, cursor: 'paged' }],
    ['is done after the last step', 'last', { isDone: true }],
    ['restarts at a cursor that names no step', 'renamed', { isDone: false, cursor: 'paged' }],
  ])('%s', async (_behaviour, cursor, expectedProgress) => {
    expect(await runErasureStep({ targetId: 'target', cursor }, createDevContext())).toEqual(
      expectedProgress,
    );
  });
});
