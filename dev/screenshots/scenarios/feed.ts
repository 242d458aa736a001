import type { Page } from 'playwright-core';
import {
  abortFirestore,
  chooseOption,
  findButton,
  scrollByDistance,
  stallFirestore,
  waitForCachedText,
} from '../pageActions';
import type { Scenario } from '../scenario';
import { storePostsBeyondReadBudget } from '../storePostsBeyondReadBudget';

async function waitForPosts(page: Page): Promise<void> {
  await page.getByRole('button', { name: /\d km/ }).first().waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

export default [
  {
    name: 'feed/posts',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await captureScreen('feed/nearby', { isMainScreen: true });
      await chooseOption(page, 'radio', 'For me');
      await waitForPosts(page);
      await captureScreen('feed/for-me');
      await chooseOption(page, 'radio', 'Gigs');
      await page.getByText('Live at Porão 55').waitFor();
      await captureScreen('feed/agenda', { isMainScreen: true });
      await chooseOption(page, 'radio', 'Promotions');
      await waitForPosts(page);
      await captureScreen('feed/category');
      await chooseOption(page, 'radio', 'All');
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await waitForPosts(page);
      await captureScreen('feed/network');
      await scrollByDistance(page, 900);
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
      await chooseOption(page, 'radio', 'Gigs');
      await page.getByText('No gigs coming up').waitFor();
      await captureScreen('feed/empty-agenda');
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await page.getByText('No connections yet').waitFor();
      await captureScreen('feed/empty-network');
    },
  },
  {
    name: 'feed/older-posts',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      const deletePosts = await storePostsBeyondReadBudget('clara_viana');
      try {
        await openPath('/feed');
        await findButton(page, 'Load older posts').waitFor();
        await captureScreen('feed/older-posts');
      } finally {
        await deletePosts();
      }
    },
  },
  {
    name: 'feed/offline',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/feed');
      await waitForPosts(page);
      await waitForCachedText(page, 'commentCount');
      await stallFirestore(page);
      await page.getByRole('tab', { name: 'Network', exact: true }).first().click();
      await captureScreen('feed/loading');

      await abortFirestore(page);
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
      await chooseOption(page, 'radio', 'Shows');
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
