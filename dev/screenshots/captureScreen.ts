import type { Browser, Page } from 'playwright-core';
import type { CaptureOptions } from './scenario';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const STANDARD_VARIANTS = [
  { colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { colorScheme: 'dark', viewport: PHONE_VIEWPORT },
] as const;
const MAIN_SCREEN_VARIANTS = [
  ...STANDARD_VARIANTS,
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'light', viewport: { width: 834, height: 844 } },
] as const;

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Sheets and images animate for about this long. */
const ANIMATION_MS = 400;

async function applyVariant(
  page: Page,
  { colorScheme, viewport }: (typeof MAIN_SCREEN_VARIANTS)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

/** One for the whole run, because opening a window costs Chromium more than a screenshot. */
let compositionPage: Page | undefined;

async function saveSideBySide(browser: Browser, images: Buffer[], path: string): Promise<void> {
  compositionPage ??= await browser.newPage({ viewport: { width: 2200, height: 900 } });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await compositionPage.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: #8892a4">${tags.join('')}</main>`,
  );
  await compositionPage.locator('main').screenshot({ path });
}

export async function captureScreen(
  browser: Browser,
  page: Page,
  name: string,
  { isMainScreen }: CaptureOptions = {},
): Promise<void> {
  const images: Buffer[] = [];
  for (const variant of isMainScreen ? MAIN_SCREEN_VARIANTS : STANDARD_VARIANTS) {
    await applyVariant(page, variant);
    await page.waitForTimeout(ANIMATION_MS);
    images.push(await page.screenshot());
  }
  await applyVariant(page, STANDARD_VARIANTS[0]);
  await saveSideBySide(browser, images, `${OUTPUT_DIRECTORY}/${name}.png`);
}
