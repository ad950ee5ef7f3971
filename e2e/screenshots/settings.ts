import { defineScene } from '../support/defineScene';
import { openTab, press } from '../support/test';

defineScene('settings', {}, (page) => openTab(page, 'Settings'));

defineScene('settings-display', { unitSystem: 'metric', bladeSpeed: 0 }, async (page) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch').click();
});

defineScene('settings-about', {}, async (page) => {
  await openTab(page, 'Settings');
  await page.getByText('Cut one piece and try it').scrollIntoViewIfNeeded();
});

defineScene('settings-save-failed', {}, async (page) => {
  await openTab(page, 'Settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
  await press(page, /^Metric/, 'radio');
  await page.getByText("Couldn't save").waitFor();
});
