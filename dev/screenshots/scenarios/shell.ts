import type { Scenario } from '../scenario';

export default [
  {
    name: 'shell/unknown-link',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/no/such/screen');
      await page.getByRole('button', { name: 'Go to Earshot' }).waitFor();
      await captureScreen('shell/unknown-link');
    },
  },
  {
    name: 'shell/suspended',
    login: 'suspended',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await page.getByText('Account suspended').waitFor();
      await captureScreen('shell/suspended', { isMainScreen: true });
    },
  },
  {
    name: 'shell/start-failed',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await page.route(/google\.firestore/, (route) => route.abort());
      await openPath('/');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('shell/start-failed');
    },
  },
] satisfies Scenario[];
