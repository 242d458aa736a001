import type { Locator, Page, Route } from 'playwright-core';
import type { CallableName } from '@domain/callables';
import { TEST_PASSWORD } from '../testLogins';

export const QUERY_CACHE_KEY = 'earshot:queryCache';
const FIRESTORE_PATTERN = /google\.firestore/;

export function findButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return findButton(page, name).click();
}

export function chooseOption(
  page: Page,
  role: 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Scrolls `text` to the top of its screen, as far as the content allows. */
export function scrollToText(page: Page, text: string): Promise<void> {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  return locator.evaluate((element) => element.scrollIntoView());
}

/** A negative `distance` scrolls up. */
export async function scrollByDistance(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

/** Creates an account from the sign-up screen, and accepts the terms. */
export async function signUp(page: Page): Promise<void> {
  await fillField(page, 'E-mail', `new-${Date.now()}@earshot.test`);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await chooseOption(page, 'checkbox', /accept the terms/);
  await pressButton(page, 'Continue');
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

/** The app saves its query cache after a delay, and a reload before then starts without it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    ({ key, expectedText }) => sessionStorage.getItem(key)?.includes(expectedText),
    { key: QUERY_CACHE_KEY, expectedText: text },
  );
}

/** Leaves every later Firestore request pending. */
export async function stallFirestore(page: Page): Promise<void> {
  await page.route(FIRESTORE_PATTERN, () => undefined);
}

/** Fails every later Firestore request with a network error. */
export async function abortFirestore(page: Page): Promise<void> {
  await page.route(FIRESTORE_PATTERN, (route) => route.abort());
}

/** Without `respond`, the request stays pending. */
export async function interceptCallable(
  page: Page,
  name: CallableName,
  respond?: (route: Route) => Promise<void>,
): Promise<void> {
  await page.route(/\/api$/, (route) =>
    route.request().postData()?.includes(name) ? respond?.(route) : route.fallback(),
  );
}
