import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';

const FIRESTORE_PATTERN = /google\.firestore/;
/** The query cache is saved within a second of a change. */
const CACHE_SAVE_MS = 1500;

async function waitForPosts(page: Page): Promise<void> {
  await page.getByRole('button', { name: /\d km/ }).first().waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

async function selectChip(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

export default [
  {
    name: 'feed/posts',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await captureScreen('feed/nearby', { isMainScreen: true });
      await selectChip(page, 'For me');
      await waitForPosts(page);
      await captureScreen('feed/for-me');
      await selectChip(page, 'Gigs');
      await page.getByText('Live at Porão 55').waitFor();
      await captureScreen('feed/agenda', { isMainScreen: true });
      await selectChip(page, 'Promotions');
      await waitForPosts(page);
      await captureScreen('feed/category');
      await selectChip(page, 'All');
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await waitForPosts(page);
      await captureScreen('feed/network');
      await scrollDown(page, 900);
      await captureScreen('feed/scrolled');
    },
  },
  {
    name: 'feed/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await page.getByText('No posts yet').waitFor();
      await captureScreen('feed/empty', { isMainScreen: true });
      await selectChip(page, 'Gigs');
      await page.getByText('No gigs coming up').waitFor();
      await captureScreen('feed/empty-agenda');
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await page.getByText('No connections yet').waitFor();
      await captureScreen('feed/empty-network');
    },
  },
  {
    name: 'feed/offline',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await page.waitForTimeout(CACHE_SAVE_MS);
      await page.route(FIRESTORE_PATTERN, () => undefined);
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await captureScreen('feed/loading');

      await page.route(FIRESTORE_PATTERN, (route) => route.abort());
      await openPath('/feed');
      await page.getByText('Offline').waitFor();
      await captureScreen('feed/offline');
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('feed/error');
    },
  },
  {
    name: 'feed/portuguese',
    login: 'nina',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await captureScreen('feed/portuguese', { isMainScreen: true });
      await selectChip(page, 'Shows');
      await page.getByText('Live at Porão 55').waitFor();
      await captureScreen('feed/portuguese-agenda');
    },
  },
  {
    name: 'feed/long-text',
    login: 'longText',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await captureScreen('feed/long-text', { isMainScreen: true });
    },
  },
] satisfies Scenario[];
