import type { Page } from '@playwright/test';

import { dragCanvas, getViewerCanvas, HIP_ROOF, openViewer } from './support/drawingViewer';
import { expect, press, test } from './support/test';

async function captureCanvas(page: Page): Promise<string> {
  return (await getViewerCanvas(page).screenshot()).toString('base64');
}

test.beforeEach(({ openApp }) => openApp({ bladeSpeed: 0 }));

test('a drag rotates the frame, and Reset view turns it back', async ({ page }) => {
  await openViewer(page, 'Equal-pitch hip roof', HIP_ROOF, '3D');
  const initialPicture = await captureCanvas(page);

  await dragCanvas(page, 120, 30);
  await expect.poll(() => captureCanvas(page)).not.toBe(initialPicture);

  await press(page, 'Reset view');
  await expect.poll(() => captureCanvas(page)).toBe(initialPicture);
});

test('a drag pans a plan once it is zoomed', async ({ page }) => {
  await openViewer(page, 'Equal-pitch hip roof', HIP_ROOF, 'Plan');
  await press(page, 'Zoom in');
  const centeredPicture = await captureCanvas(page);

  await dragCanvas(page, 80, 0);

  await expect.poll(() => captureCanvas(page)).not.toBe(centeredPicture);
});

test('a tap on a member shows its piece of the cut list', async ({ page }) => {
  await openViewer(page, 'Equal-pitch hip roof', HIP_ROOF, '3D');

  await getViewerCanvas(page).click();

  await expect(page.getByRole('button', { name: /^Common C, 13 feet.*cut card$/ })).toBeVisible();
});

test('a frame of nearly 2,000 members rotates and can be tapped', async ({ page }) => {
  const largestRoof = { ...HIP_ROOF, Run: "240'", 'Building length': "840'" };
  await openViewer(page, 'Equal-pitch hip roof', largestRoof, '3D');

  await dragCanvas(page, 120, 30);

  await expect(page.getByRole('button', { name: 'Reset view' })).toBeEnabled();
  await expect(async () => {
    await getViewerCanvas(page).click();
    await expect(page.getByRole('button', { name: /Open cut card$/ })).toBeVisible();
  }).toPass();
});
