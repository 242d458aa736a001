import type { Page } from 'playwright-core';
import { abortFirestore, stallFirestore, waitForCachedText } from '../pageActions';
import type { Scenario } from '../scenario';

const SEGMENTS = ['Connections', 'Received', 'Sent', 'Activity'];

async function openSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

export default [
  {
    name: 'network/lists',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      for (const segment of SEGMENTS) {
        await openSegment(page, segment);
        const isMainScreen = segment === 'Connections';
        await captureScreen(`network/${segment.toLowerCase()}`, { isMainScreen });
      }
    },
  },
  {
    name: 'network/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      for (const segment of SEGMENTS) {
        await openSegment(page, segment);
        await captureScreen(`network/empty-${segment.toLowerCase()}`);
      }
    },
  },
  {
    name: 'network/offline',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      await openSegment(page, 'Connections');
      await stallFirestore(page);
      await page.getByRole('tab', { name: 'Activity' }).click();
      await captureScreen('network/loading');
      await waitForCachedText(page, 'Nina Costa');

      await abortFirestore(page);
      await openPath('/network');
      await page.getByText('Offline').waitFor();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('network/offline');
    },
  },
  {
    name: 'network/portuguese',
    login: 'nina',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      await openSegment(page, 'Recebidos');
      await captureScreen('network/portuguese', { isMainScreen: true });
    },
  },
  {
    name: 'network/long-text',
    login: 'longText',
    async run({ page, openPath, captureScreen }) {
      await openPath('/network');
      await openSegment(page, 'Connections');
      await captureScreen('network/long-text', { isMainScreen: true });
    },
  },
] satisfies Scenario[];
