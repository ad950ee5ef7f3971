import type { Locator, Page } from '@playwright/test';

import { calculate } from './calculator';
import { openTab, press } from './test';

const LONG_PRESS_MS = 700;

export async function searchKnowledge(page: Page, query: string): Promise<void> {
  await openTab(page, 'Knowledge');
  await page.getByRole('searchbox', { name: 'Search knowledge' }).fill(query);
}

export function getEntry(page: Page, title: string): Locator {
  return page.getByRole('link', { name: title });
}

export function openEntryMenu(page: Page, title: string): Promise<void> {
  return getEntry(page, title).click({ delay: LONG_PRESS_MS });
}

export async function openHipSteps(page: Page): Promise<void> {
  await calculate(page, 'Equal-pitch hip roof', { Pitch: '6', Run: "12'" });
  await press(page, 'Steps', 'tab');
}
