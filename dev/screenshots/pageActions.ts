import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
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
