import type { Page } from '@playwright/test';

import { scrollToRow } from './calculator';
import { expect, press } from './test';

/** From the results to the cut card of the piece with this name and mark. */
export async function openCutCard(page: Page, name: string, mark: string): Promise<void> {
  await press(page, 'Cut list', 'tab');
  await (await scrollToRow(page, new RegExp(`^${name} ${mark},`))).click();
  await expect(page.getByRole('heading', { name: `${name} ${mark}` })).toBeVisible();
}

/** Shares the cut sheet of what is on screen, and returns its text as a browser renders it. */
export async function shareCutSheet(page: Page): Promise<string> {
  await press(page, 'Cut sheet');
  await press(page, 'Share PDF');
  await page.waitForFunction(() => window.kingpost.documents.sharedPdfs.length > 0);
  return page.evaluate(() => {
    const html = window.kingpost.documents.sharedPdfs.at(-1)?.html ?? '';
    return new DOMParser().parseFromString(html, 'text/html').body.textContent;
  });
}
