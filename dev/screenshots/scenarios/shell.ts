import { abortFirestore, QUERY_CACHE_KEY, waitForCachedText } from '../pageActions';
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
      await abortFirestore(page);
      await openPath('/');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('shell/start-failed');
    },
  },
  {
    name: 'shell/crash',
    login: 'nina',
    expectedErrorPattern: /TypeError: .*split/,
    async run({ page, openPath, captureScreen }) {
      await openPath('/me');
      await waitForCachedText(page, '"Nina Costa"');
      // A cached profile whose name is null makes the next start throw while it renders.
      await page.addInitScript((key) => {
        sessionStorage[key] = sessionStorage[key].replaceAll('"Nina Costa"', 'null');
      }, QUERY_CACHE_KEY);
      await page.reload();
      await page.getByText('Something went wrong').waitFor();
      await captureScreen('shell/crash');
      await page.getByRole('button', { name: 'Retry' }).click();
      await page.getByRole('tab', { name: 'Map' }).waitFor();
    },
  },
] satisfies Scenario[];
