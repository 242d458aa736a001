import { allocateTestArea } from '@test/support/locations';
import { ACTIVITY_CHECKS } from '../../benchmarks/emulator/support/activityChecks';
import {
  createParticipants,
  runConcurrentActivity,
} from '../../benchmarks/emulator/support/concurrentActivity';

// `npm run benchmark` runs the same checks with 50 accounts.
describe('after four accounts chat, comment and post at once', () => {
  let participants;

  beforeAll(async () => {
    const point = await allocateTestArea();
    participants = await createParticipants({
      accountCount: 4,
      messageCount: 2,
      replyCount: 2,
      point,
    });
    await runConcurrentActivity(participants);
  });

  it.each(Object.entries(ACTIVITY_CHECKS))('%s', async (_description, runCheck) => {
    for (const participant of participants) {
      const { actual, expected } = await runCheck(participant, participants);
      expect(actual).toEqual(expected);
    }
  });
});
