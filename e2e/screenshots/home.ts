import { defineScene } from '../support/defineScene';
import { press } from '../support/test';

defineScene('home', {});

defineScene('home-pinned', {}, async (page) => {
  for (const name of ['Equal-pitch hip roof', 'Octagon roof', 'Carpenter.s calculator']) {
    await press(page, new RegExp(`^Pin ${name}$`));
  }
  await page.getByRole('heading', { name: 'Pinned' }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, -5000);
});

defineScene('home-search', {}, (page) => page.getByRole('searchbox').fill('dormer'));

defineScene('home-no-match', {}, (page) => page.getByRole('searchbox').fill('staircase'));

defineScene('home-storage-error', { storage: 'all' }, (page) =>
  press(page, 'Pin Equal-pitch hip roof'),
);

defineScene('crash', {}, async (page) => {
  await page.evaluate(() => {
    // React logs the error that the boundary catches, which would fail the scene.
    console.error = () => undefined;
    // Home throws while it renders a list of favorites that is not an array.
    Object.assign(window.kingpost.repo, { listFavorites: () => Promise.resolve({}) });
  });
  await press(page, 'Pin Equal-pitch hip roof');
  await page.getByText('Something went wrong').waitFor();
});
