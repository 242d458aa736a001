import { createDevContext } from '@dev/functions/inProcessApi';
import { getCollection } from '@functions/core/collections';
import { jobs } from '@functions/jobs/jobQueue';
import { runJob } from '@functions/jobs/runJob';
import { createTestId } from '@test/support/builders';

/**
 * Redirects the jobs that this process enqueues to a collection without a trigger, until
 * jest.restoreAllMocks, so the test decides when they run.
 */
export function isolateJobQueue() {
  const collection = getCollection(`testJobQueues/${createTestId()}/testJobs`);
  jest.spyOn(jobs, 'doc').mockImplementation((id = createTestId()) => collection.doc(id));
  jest.spyOn(jobs, 'where').mockImplementation((...filter) => collection.where(...filter));

  const listJobIds = async () => (await collection.get()).docs.map(({ id }) => id);
  async function runAllJobs() {
    for (let ids = await listJobIds(); ids.length > 0; ids = await listJobIds()) {
      await Promise.all(ids.map((id) => runJob(id, createDevContext())));
    }
  }
  return { listJobIds, runAllJobs };
}
