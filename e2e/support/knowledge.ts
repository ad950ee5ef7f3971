import type { Locator, Page } from '@playwright/test';

import { calculate } from './calculator';
import { openTab, press } from './test';

export async function searchKnowledge(page: Page, query: string): Promise<void> {
  await openTab(page, 'Knowledge');
  await page.getByRole('searchbox', { name: 'Search knowledge' }).fill(query);
}

export function getEntry(page: Page, title: string): Locator {
  return page.getByRole('link', { name: title });
}

/** Holds the press until the menu opens, since a busy machine delays the long-press timer. */
export async function openEntryMenu(page: Page, title: string): Promise<void> {
  await getEntry(page, title).hover();
  await page.mouse.down();
  await page.getByRole('dialog', { name: title }).waitFor();
  await page.mouse.up();
}

export async function openHipSteps(page: Page): Promise<void> {
  await calculate(page, 'Equal-pitch hip roof', { Pitch: '6', Run: "12'" });
  await press(page, 'Steps', 'tab');
}
