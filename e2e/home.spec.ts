import { expect, press, test } from './support/test';

test('finds a calculator by a trade word', async ({ page, openApp }) => {
  await openApp();

  await page.getByRole('searchbox').fill('bastard');

  await expect(page.getByText('Irregular hip roof', { exact: true })).toBeVisible();
  await expect(page.getByText('Octagon roof')).toBeHidden();
});

test('opens a pinned calculator after a restart', async ({ page, openApp }) => {
  await openApp();
  await press(page, 'Pin Octagon roof');
  await page.getByRole('heading', { name: 'Pinned' }).waitFor();

  await openApp();
  await press(page, 'Octagon roof, pinned');

  await expect(page.getByRole('heading', { name: 'Octagon roof' })).toBeVisible();
});
