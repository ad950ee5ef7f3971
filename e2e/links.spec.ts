import type { Page } from '@playwright/test';

import equalHip from '../src/modules/calculators/equal-hip/definition.json';
import { expect, press, test } from './support/test';

async function pressHelp(page: Page): Promise<void> {
  await press(page, equalHip.name);
  await press(page, 'Help');
}

function readOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate(() => window.kingpost.linkOpener.openedUrls);
}

test('opens a link tapped offline once the connection returns', async ({ page, openApp }) => {
  await openApp({ links: 'offline' });
  await pressHelp(page);
  await page.getByText('No connection — link will open when online.').waitFor();

  await page.evaluate(() => window.kingpost.linkOpener.setMode('online'));

  await expect.poll(() => readOpenedUrls(page)).toEqual([equalHip.helpUrl]);
});

test('says so when a link is refused', async ({ page, openApp }) => {
  await openApp({ links: 'refuse' });

  await pressHelp(page);

  await expect(page.getByText("Couldn't open link.")).toBeVisible();
});
