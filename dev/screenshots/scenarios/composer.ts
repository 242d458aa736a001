import type { Locator, Page } from 'playwright-core';
import type { ErrorDetails } from '@domain/errors';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { getSeedId } from '../../seed/seedId';
import type { Scenario } from '../scenario';

const PHOTO_PATHS = [
  ...['keyboard-1', 'microphone-1', 'score-1', 'keyboard-2', 'headphones-1'],
  ...['mixer-1', 'guitar-1', 'drums-1', 'violin-1', 'saxophone-1'],
].map((name) => `dev/seed/images/photos/${name}.jpg`);

function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function findField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function fillOffer(page: Page, photoCount: number): Promise<void> {
  await findField(page, 'Title').fill('Piano lessons for beginners');
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Add photos').click();
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, photoCount));
  await page.getByRole('button', { name: /^Publish as/, disabled: false }).waitFor();
}

/** Answers publishPost with a refusal, so that the demo data stays as it is. */
async function refusePublishing(page: Page, details: ErrorDetails): Promise<void> {
  await page.route(/\/api$/, (route) => {
    if (!route.request().postData()?.includes('publishPost')) return route.fallback();
    const error = { status: 'FAILED_PRECONDITION', message: details.code, details };
    return route.fulfill({ status: 400, json: { error } });
  });
}

export default [
  {
    name: 'composer/offer',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/compose?category=service_offer');
      await findField(page, 'Title').waitFor();
      await captureScreen('composer/empty');
      await fillOffer(page, 2);
      await findField(page, 'Price').fill('1.500');
      await findField(page, 'Discount').fill('20');
      await scrollToCenter(findField(page, 'Title'));
      await captureScreen('composer/offer', { isMainScreen: true });
      await findButton(page, 'Add a YouTube video').click();
      await findField(page, 'YouTube link 1').fill('youtube.com/user/SomeBand');
      await findField(page, 'Discount').fill('95');
      await scrollToCenter(findField(page, 'Title'));
      await findButton(page, /^Publish as/).click();
      await page.getByText('Not a YouTube link').waitFor();
      await captureScreen('composer/errors', { isMainScreen: true });
      await findButton(page, 'Currency, BRL').click();
      await captureScreen('composer/currency');
      await openPath('/compose');
      await page.getByText('Draft restored').waitFor();
      await captureScreen('composer/draft-restored');
      await page.context().setOffline(true);
      await page.getByText("Publish when you're back online.").waitFor();
      await captureScreen('composer/offline');
    },
  },
  {
    name: 'composer/categories',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/compose');
      await findField(page, 'Title').waitFor();
      await captureScreen('composer/band-wanted');
      await page.getByRole('radio', { name: 'Promotion' }).click();
      await captureScreen('composer/promotion');
      await page.getByRole('radio', { name: 'Musician wanted' }).click();
      await page.getByRole('checkbox', { name: 'Bass' }).click();
      await page.getByRole('radio', { name: 'One-off' }).click();
      await scrollToCenter(page.getByRole('checkbox', { name: 'Jazz' }));
      await captureScreen('composer/musician-wanted');
      await page.getByRole('radio', { name: 'Gig or event' }).click();
      await findButton(page, /^Date and time/).click();
      const eventDay = new Date(Date.now() + 12 * DAY_MS).toISOString().split('T')[0];
      await page.getByLabel('Date and time', { exact: true }).fill(`${eventDay}T21:00`);
      await captureScreen('composer/date-picker');
      await findButton(page, 'Done').click();
      await scrollToCenter(findButton(page, 'Show for 15 days'));
      await captureScreen('composer/gig');
    },
  },
  {
    name: 'composer/uploads',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/compose?category=service_offer');
      await fillOffer(page, 10);
      await scrollToCenter(findButton(page, 'Photo 5 of 9'));
      await captureScreen('composer/tenth-photo');
      await findButton(page, 'OK').click();
      await findButton(page, 'Photo 3 of 9').click();
      await captureScreen('composer/photo-menu');
      await findButton(page, 'Remove photo').click();
      await page.getByText('8 / 9').waitFor();

      // Three photos and the thumbnail get through. The next three wait until they are aborted.
      let requestCount = 0;
      const abortCallbacks: (() => Promise<void>)[] = [];
      await page.route(/\/media\?/, async (route) => {
        if (++requestCount <= 4) await route.fallback();
        else abortCallbacks.push(() => route.abort());
      });
      await findButton(page, /^Publish as/).click();
      await findButton(page, 'Uploading photo 4 of 8').waitFor();
      await captureScreen('composer/uploading');
      await Promise.all(abortCallbacks.map((abortRequest) => abortRequest()));
      await findButton(page, 'Retry').waitFor();
      await captureScreen('composer/upload-failed', { isMainScreen: true });

      await openPath('/compose');
      await findField(page, 'Title').fill('Keys player looking for a soul band');
      await findButton(page, 'Close').click();
      await page.getByRole('tab', { name: 'Feed' }).click();
      await findButton(page, 'Retry').waitFor();
      await captureScreen('composer/unsent-on-feed');
      await page.getByRole('tab', { name: /^Me/ }).click();
      await page.getByRole('tab', { name: /^Drafts/ }).click();
      await scrollToCenter(findButton(page, /^Discard draft/));
      await captureScreen('composer/draft-list', { isMainScreen: true });
    },
  },
  {
    name: 'composer/refusals',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/compose?category=promotion');
      await findField(page, 'Title').fill('Counterfeit strings, half price');
      await refusePublishing(page, { code: 'BLOCKED_TERM', term: 'counterfeit' });
      await findButton(page, /^Publish as/).click();
      await page
        .getByText(/isn't allowed/)
        .first()
        .waitFor();
      await captureScreen('composer/blocked-term');
      await findField(page, 'Title').fill('Strings, half price');
      await refusePublishing(page, { code: 'RATE_LIMITED', retryAt: Date.now() + 3 * HOUR_MS });
      await findButton(page, /^Publish as/).click();
      await page.getByText(/Try again in 3 hours/).waitFor();
      await captureScreen('composer/rate-limited');
    },
  },
  {
    name: 'composer/edit',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath(`/compose?postId=${getSeedId('piano-lessons')}`);
      await findField(page, 'Title').waitFor();
      await captureScreen('composer/edit');
      await openPath(`/compose?postId=${getSeedId('bassist-friday')}`);
      await findButton(page, 'Go back').waitFor();
      await captureScreen('composer/not-editable');
      await page.route(/google\.firestore/, () => {});
      await openPath(`/compose?postId=${getSeedId('nina-singer')}`);
      await page.getByRole('heading', { name: 'Edit post' }).waitFor();
      await captureScreen('composer/skeleton');
      await findButton(page, 'Retry').waitFor();
      await captureScreen('composer/load-failed');
    },
  },
  {
    name: 'composer/long-text-pt-BR',
    login: 'longText',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath(`/compose?postId=${getSeedId('long-post')}`);
      await findField(page, 'Desconto').fill('35');
      await scrollToCenter(findField(page, 'Título'));
      await captureScreen('composer/long-text-pt-BR', { isMainScreen: true });
      await scrollToCenter(findButton(page, 'Descartar alterações'));
      await captureScreen('composer/long-text-pt-BR-end', { isMainScreen: true });
    },
  },
] satisfies Scenario[];
