import { expect, openTab, press, test } from './support/test';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Projects');
  await press(page, 'New project');
});

test('focuses the field each time that the sheet opens', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Project name' });
  await expect(field).toBeFocused();

  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'New project');

  await expect(field).toBeFocused();
});

test('closes an untouched sheet when the backdrop is tapped', async ({ page }) => {
  await expect(page.getByRole('textbox', { name: 'Project name' })).toBeFocused();
  await page.mouse.click(200, 200);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('keeps typed text when the backdrop is tapped', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Project name' });
  await expect(field).toBeFocused();
  await field.fill('Garage');

  await page.mouse.click(200, 200);
  await press(page, 'Close');
  await press(page, 'Keep editing');

  await expect(field).toHaveValue('Garage');
});
