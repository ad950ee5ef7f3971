import type { Locator, Page } from '@playwright/test';

import { calculate } from './calculator';
import { expect, press } from './test';

export const HIP_ROOF = { Pitch: '6', Run: "12'", 'Building length': "36'", Overhang: '18' };

/** From Home to one view of a calculator's results, full screen. */
export async function openViewer(
  page: Page,
  calculatorName: string,
  texts: Record<string, string>,
  viewLabel: string,
): Promise<void> {
  await calculate(page, calculatorName, texts);
  await press(page, viewLabel, 'tab');
  await press(page, /^Enlarge drawing/);
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await expect(getViewerCanvas(page)).not.toHaveAttribute('aria-busy', 'true');
}

export function getViewerCanvas(page: Page): Locator {
  return page.getByRole('img').filter({ has: page.locator('canvas'), visible: true });
}

export async function dragCanvas(page: Page, changeX: number, changeY: number): Promise<void> {
  await getViewerCanvas(page).hover({ position: { x: 100, y: 100 } });
  const box = await getViewerCanvas(page).boundingBox();
  if (!box) throw new Error('The viewer has no visible canvas.');
  await page.mouse.down();
  await page.mouse.move(box.x + 100 + changeX, box.y + 100 + changeY, { steps: 5 });
  await page.mouse.up();
}
