import { calculate, scrollToRow } from './support/calculator';
import { expect, test } from './support/test';

test.beforeEach(({ openApp }) => openApp({ bladeSpeed: 0 }));

test('shows a selected angle on the stick', async ({ page }) => {
  await calculate(page, 'Irregular hip rafter angles', {
    'Main pitch': '8',
    'Adjacent pitch': '6',
  });
  const row = await scrollToRow(page, /^Hip backing/);
  await expect(row).toContainText('26.34°');
  await row.click();
  await expect(page.getByRole('tab', { name: 'On the stick' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('warns when the hip leans past square', async ({ page }) => {
  await calculate(page, 'Irregular hip rafter angles', {
    'Main pitch': '4',
    'Adjacent pitch': '8',
    'Corner angle': '135',
  });
  await expect(page.getByText(/The hip leans past square on the main side/)).toBeVisible();
});
