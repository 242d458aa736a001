import '../../server/connectAdminToEmulators';
import { collections } from '@functions/core/collections';
import { getSeedId } from '../../seed/seedId';
import { fillField, pressButton, stallFirestore, waitForText } from '../pageActions';
import type { Scenario } from '../scenario';

const REPORT_PATH = `/report?type=post&id=${getSeedId('reported-post')}`;

export default [
  {
    name: 'safety/block',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath(`/profile/${getSeedId('bob_drums')}`);
      await pressButton(page, 'More options');
      await pressButton(page, 'Block');
      await waitForText(page, 'Block for all my profiles');
      await captureScreen('safety/block');
      await openPath('/settings/blocked');
      await waitForText(page, '@zeca_trovao');
      await captureScreen('safety/blocked');
    },
  },
  {
    name: 'safety/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/settings/blocked');
      await waitForText(page, 'Nobody is blocked');
      await captureScreen('safety/blocked-empty');
      await openPath('/moderation');
      await waitForText(page, 'For moderators only');
      await captureScreen('safety/moderators-only');
    },
  },
  {
    name: 'safety/report',
    login: 'bob',
    async run({ page, openPath, captureScreen }) {
      await openPath(REPORT_PATH);
      await pressButton(page, 'Send report');
      await waitForText(page, 'Choose a reason');
      await captureScreen('safety/report-invalid');
      await page.getByRole('radio', { name: /^Fraud/ }).click();
      await fillField(page, 'Note (optional)', 'They asked me to pay before showing anything.');
      await captureScreen('safety/report', { isMainScreen: true });
      await pressButton(page, 'Send report');
      await waitForText(page, 'Report sent');
      await captureScreen('safety/report-sent');
    },
  },
  {
    name: 'safety/hidden-content',
    login: 'suspended',
    async run({ page, openPath, captureScreen }) {
      await openPath('/map');
      await waitForText(page, 'A moderator hid your post');
      await captureScreen('safety/hidden-banner');
      await pressButton(page, 'View');
      await waitForText(page, 'Read the community rules');
      await captureScreen('safety/hidden-content');
    },
  },
  {
    name: 'safety/moderation',
    login: 'moderator',
    async run({ page, openPath, captureScreen }) {
      await openPath('/moderation');
      await waitForText(page, '1 report');
      await captureScreen('safety/queue', { isMainScreen: true });
      await pressButton(page, /^Post,.*Fraud/);
      await waitForText(page, 'Spam');
      await captureScreen('safety/review', { isMainScreen: true });
      await pressButton(page, 'Dismiss');
      await waitForText(page, 'Undo');
      await captureScreen('safety/review-resolved');
      await pressButton(page, 'Undo');
      await waitForText(page, 'Hide content');
      await openPath('/moderation');
      await page.getByRole('tab', { name: 'Blocked terms' }).click();
      await waitForText(page, 'pay to play');
      await captureScreen('safety/terms');
      await page.getByRole('tab', { name: 'History' }).click();
      await waitForText(page, /^Undone by Marta/);
      await captureScreen('safety/history');
    },
  },
  {
    name: 'safety/moderation-portuguese',
    login: 'moderator',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/moderation');
      await pressButton(page, /^Mensagem,/);
      await waitForText(page, 'Mensagem denunciada');
      await captureScreen('safety/review-portuguese');
    },
  },
  {
    name: 'safety/moderation-empty',
    login: 'moderator',
    async run({ page, openPath, captureScreen }) {
      const { docs: reports } = await collections.reports.get();
      await Promise.all(reports.map((report) => report.ref.delete()));
      try {
        await openPath('/moderation');
        await waitForText(page, 'No open reports');
        await captureScreen('safety/queue-empty');
      } finally {
        await Promise.all(reports.map((report) => report.ref.set(report.data())));
      }
    },
  },
  {
    name: 'safety/moderation-loading',
    login: 'moderator',
    async run({ page, openPath, captureScreen }) {
      await openPath('/settings');
      await waitForText(page, 'Moderation');
      await stallFirestore(page);
      await pressButton(page, /^Moderation/);
      await captureScreen('safety/queue-skeleton');
      await page.context().setOffline(true);
      await page.unrouteAll();
      await waitForText(page, "Couldn't load this");
      await captureScreen('safety/queue-error');
    },
  },
] satisfies Scenario[];
