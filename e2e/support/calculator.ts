import type { Locator, Page } from '@playwright/test';

import { expect, press } from './test';

const KEY_NAMES: Record<string, string> = {
  "'": 'Feet',
  '"': 'Inches',
  '/': 'Fraction slash',
  '.': 'Decimal point',
  ' ': 'space',
};

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getCalculateKey(page: Page): Locator {
  return page.getByRole('button', { name: 'Calculate', exact: true });
}

/** Taps the app's own key for each character. */
export async function pressKeys(page: Page, text: string): Promise<void> {
  for (const character of text) await press(page, KEY_NAMES[character] ?? character);
}

/** Types into fields by label, as a paste would. */
export async function fillFields(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) await getField(page, label).fill(text);
}

export async function showResults(page: Page): Promise<void> {
  await getCalculateKey(page).click();
  await expect(page.getByRole('tab', { name: 'Steps' })).toBeAttached();
}

/** From Home to the results. */
export async function calculate(
  page: Page,
  calculatorName: string,
  texts: Record<string, string>,
): Promise<void> {
  await press(page, calculatorName);
  await fillFields(page, texts);
  await showResults(page);
}

/** The list holds only the rows near the screen, so a far row must be scrolled to. */
export async function scrollTo(page: Page, row: Locator): Promise<Locator> {
  await expect(async () => {
    if (await row.isVisible()) return;
    await page.getByTestId('results-list').hover();
    await page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await row.scrollIntoViewIfNeeded();
  return row;
}

export function scrollToRow(page: Page, name: string | RegExp): Promise<Locator> {
  return scrollTo(page, page.getByRole('button', { name }).first());
}
