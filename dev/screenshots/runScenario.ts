import type { Browser } from 'playwright-core';
import { captureScreen, PHONE_VIEWPORT } from './captureScreen';
import type { Scenario } from './scenario';

/** The browser logs every refused request, which offline and error scenarios cause on purpose. */
const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore/;
/** Twice Playwright's default, since some states appear only after the app's own timeouts. */
const ACTION_TIMEOUT_MS = 60_000;

/** Rejects when the scenario fails or the page reports an error. */
export async function runScenario(
  browser: Browser,
  previewUrl: string,
  { name, login, language = 'en', expectedErrorPattern, run }: Scenario,
): Promise<void> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    locale: language,
    timezoneId: 'America/Sao_Paulo',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isError = message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text());
    if (isError && !expectedErrorPattern?.test(message.text())) pageErrors.push(message.text());
  });

  try {
    await run({
      page,
      async openPath(path) {
        const url = new URL(path, previewUrl);
        if (login) url.searchParams.set('login', login);
        await page.goto(url.href);
      },
      captureScreen: (screenName, options) => captureScreen(browser, page, screenName, options),
    });
  } catch (error) {
    await captureScreen(browser, page, `failed/${name}`);
    pageErrors.push(String(error));
  }
  await page.close();
  if (pageErrors.length > 0) throw new Error(pageErrors.join('\n'));
}
