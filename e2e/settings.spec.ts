import { expect, openTab, press, test } from './support/test';

test('keeps a setting across a restart', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await press(page, 'Metric', 'radio');

  await openApp();
  await openTab(page, 'Settings');

  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('turns the blade off with the slider', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');

  await page.getByRole('slider', { name: 'Blade speed' }).click({ position: { x: 2, y: 22 } });

  await expect(page.getByText('Results appear at once.')).toBeVisible();
});

test('spins the blade preview', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 1 });
  await openTab(page, 'Settings');
  const blade = page.locator('canvas');
  const pictures = new Set<string>();

  // Two pictures could be the empty canvas and a blade that stands still.
  await expect
    .poll(async () => pictures.add((await blade.screenshot()).toString('base64')).size)
    .toBeGreaterThan(2);
});

test('keeps the screen awake when switched on', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');

  await press(page, 'Keep screen awake', 'switch');

  await expect.poll(() => page.evaluate(() => window.kingpost.keepAwake.isEnabled)).toBe(true);
});
