import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { SAMPLE_BACKUP } from '../../dev/storage/sampleBackup';
import { MIN_TOUCH_SIZE } from '../../src/constants/theme';
import { findLayoutFaults } from './findLayoutFaults';
import { expect, test } from './test';

const OUTPUT_DIRECTORY = process.env['SCREENSHOT_DIRECTORY'] ?? 'screenshots';

/** Sheets and drawings animate outside CSS, where Playwright cannot detect the end. */
const SETTLE_TIME_MS = 600;

const LAYOUT_RULES = {
  minTouchSize: MIN_TOUCH_SIZE,
  userTexts: [
    ...SAMPLE_BACKUP.projects.map(({ name }) => name),
    ...SAMPLE_BACKUP.records.map(({ note }) => note),
  ],
};

/** To reach a control in a rising sheet, a browser scrolls views that a phone cannot scroll. */
function resetClippedViews(): void {
  for (const view of document.querySelectorAll('div')) {
    if (getComputedStyle(view).overflowY === 'hidden') view.scrollTop = 0;
  }
}

/** Captures the screen that `arrange` leaves, as `<name>.<configuration>.png`, and checks its layout. */
export function defineScene(
  name: string,
  options: PreviewOptions,
  arrange?: (page: Page) => Promise<void>,
): void {
  test(name, async ({ page, openApp }, { project }) => {
    await openApp(options);
    await arrange?.(page);
    await expect(page.locator('[role=img][aria-busy=true]')).toHaveCount(0);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.evaluate(resetClippedViews);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${project.name}.png`) });
    expect(await page.evaluate(findLayoutFaults, LAYOUT_RULES)).toEqual([]);
  });
}
