import { scrollToRow } from './support/calculator';
import { getEntry, openEntryMenu, openHipSteps, searchKnowledge } from './support/knowledge';
import { expect, openTab, press, test } from './support/test';

const BACKING_TITLE = 'Backing or dropping an octagon hip';
const FIRST_TITLE = 'Your first common rafter, from pitch and run';

test('acceptance check 8: a starred search result is under Saved, also after a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await searchKnowledge(page, 'backing');
  await expect(page.getByRole('heading', { name: '35 matches' })).toBeVisible();
  await expect(getEntry(page, FIRST_TITLE)).toBeHidden();

  await press(page, `Save ${BACKING_TITLE}`);
  await press(page, 'Saved');
  await expect(page.getByRole('heading', { name: '1 match' })).toBeVisible();

  await openApp();
  await openTab(page, 'Knowledge');
  await press(page, 'Saved');
  await expect(page.getByRole('heading', { name: '1 entry' })).toBeVisible();
  await expect(getEntry(page, BACKING_TITLE)).toBeVisible();
});

test('renders only the rows near the viewport', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Knowledge');
  await press(page, 'Geometry');
  await expect(page.getByRole('heading', { name: '665 entries' })).toBeVisible();

  expect(await page.getByRole('link').count()).toBeLessThan(40);
});

test('a new query starts at the top of the list', async ({ page, openApp }) => {
  await openApp();
  await searchKnowledge(page, 'hip');
  await page.getByRole('heading', { name: /matches/ }).hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).not.toBeInViewport();

  await searchKnowledge(page, 'backing');

  await expect(page.getByRole('heading', { name: '35 matches' })).toBeInViewport();
});

test('a long press opens the archived copy and not the link', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Knowledge');

  await openEntryMenu(page, FIRST_TITLE);
  await press(page, /^Open archived copy/);

  await expect
    .poll(() => page.evaluate(() => window.kingpost.linkOpener.openedUrls))
    .toEqual([expect.stringMatching(/^https:\/\/web\.archive\.org\/web\/2\/http/)]);
});

test('a term in Steps opens its definition', async ({ page, openApp }) => {
  await openApp({ bladeSpeed: 0 });
  await openHipSteps(page);

  await page.getByRole('button').getByText('run', { exact: true }).first().click();

  await expect(page.getByRole('dialog', { name: 'Run' })).toContainText('center of the ridge');
});

test('Steps lead to Knowledge for that calculator, and Back keeps the results', async ({
  page,
  openApp,
}) => {
  await openApp({ bladeSpeed: 0 });
  await openHipSteps(page);

  await (await scrollToRow(page, /^See all/)).click();
  await expect(page.getByRole('heading', { name: '208 entries' })).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
});
