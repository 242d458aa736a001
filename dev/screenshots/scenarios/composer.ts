import type { Locator, Page } from 'playwright-core';
import type { ErrorDetails } from '@domain/errors';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { getSeedId } from '../../seed/seedId';
import { findButton, interceptCallable, pressButton, stallFirestore } from '../pageActions';
import type { Scenario } from '../scenario';

const UPLOAD_PATTERN = /\/media\?/;
const PHOTO_PATHS = [
  ...['keyboard-1', 'microphone-1', 'score-1', 'keyboard-2', 'headphones-1'],
  ...['mixer-1', 'guitar-1', 'drums-1', 'violin-1', 'saxophone-1'],
].map((name) => `dev/seed/images/photos/${name}.jpg`);

function findField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function fillOffer(page: Page, photoCount: number): Promise<void> {
  await findField(page, 'Title').fill('Piano lessons for beginners');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, photoCount));
  await page.getByRole('button', { name: /^Publish as/, disabled: false }).waitFor();
}

/** Answers publishPost with a refusal, so that the demo data stays as it is. */
async function refusePublishing(page: Page, details: ErrorDetails): Promise<void> {
  const error = { status: 'FAILED_PRECONDITION', message: details.code, details };
  await interceptCallable(page, 'publishPost', (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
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
      await pressButton(page, 'Add a YouTube video');
      await findField(page, 'YouTube link 1').fill('youtube.com/user/SomeBand');
      await findField(page, 'Discount').fill('95');
      await scrollToCenter(findField(page, 'Title'));
      await pressButton(page, /^Publish as/);
      await page.getByText('Not a YouTube link').waitFor();
      await captureScreen('composer/errors', { isMainScreen: true });
      await pressButton(page, 'Currency, BRL');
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
      await pressButton(page, /^Date and time/);
      const eventDay = new Date(Date.now() + 12 * DAY_MS).toISOString().split('T')[0];
      await page.getByLabel('Date and time', { exact: true }).fill(`${eventDay}T21:00`);
      await captureScreen('composer/date-picker');
      await pressButton(page, 'Done');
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
      await pressButton(page, 'OK');
      await pressButton(page, 'Photo 3 of 9');
      await captureScreen('composer/photo-menu');
      await pressButton(page, 'Remove photo');
      await page.getByText('8 / 9').waitFor();

      // Three photos and the thumbnail get through. The next three wait until they are aborted.
      let requestCount = 0;
      const abortCallbacks: (() => Promise<void>)[] = [];
      await page.route(UPLOAD_PATTERN, async (route) => {
        if (++requestCount <= 4) await route.fallback();
        else abortCallbacks.push(() => route.abort());
      });
      await pressButton(page, /^Publish as/);
      await findButton(page, 'Uploading photo 4 of 8').waitFor();
      await captureScreen('composer/uploading');
      await page.route(UPLOAD_PATTERN, (route) => route.abort());
      await Promise.all(abortCallbacks.map((abortRequest) => abortRequest()));
      await findButton(page, 'Retry').waitFor();
      await captureScreen('composer/upload-failed', { isMainScreen: true });

      await openPath('/compose');
      await findField(page, 'Title').fill('Keys player looking for a soul band');
      await pressButton(page, 'Close');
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
      await pressButton(page, /^Publish as/);
      await page
        .getByText(/isn't allowed/)
        .first()
        .waitFor();
      await captureScreen('composer/blocked-term');
      await findField(page, 'Title').fill('Strings, half price');
      await refusePublishing(page, { code: 'RATE_LIMITED', retryAt: Date.now() + 3 * HOUR_MS });
      await pressButton(page, /^Publish as/);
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
      await stallFirestore(page);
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
