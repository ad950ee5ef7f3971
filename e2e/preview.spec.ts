import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('frames the app at the size of a phone in a wide window', async ({ page }) => {
  await page.goto('/preview.html');

  await page.frameLocator('iframe').getByText('Equal-pitch hip roof').waitFor({ timeout: 200_000 });

  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
