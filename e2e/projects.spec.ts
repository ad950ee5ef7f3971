import { fillFields, getField, scrollToRow } from './support/calculator';
import {
  chooseAction,
  listRecordNames,
  openProject,
  openSaveSheet,
  saveMainRoof,
} from './support/projects';
import { expect, openTab, press, test } from './support/test';

const EMPTY_MESSAGE = 'No projects yet — save a calculation to start one.';

test.use({ defaultPreviewOptions: { bladeSpeed: 0 } });

test('acceptance check 1: a fresh install has no projects', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Projects');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  expect(await listRecordNames(page)).toEqual([]);
});

test('acceptance check 5: a saved record reopens after a reload', async ({ page, openApp }) => {
  await openApp();
  await saveMainRoof(page);

  await openApp();
  await openProject(page, 'Garage');
  await press(page, /^Main roof,/);

  await expect(await scrollToRow(page, /^Common rafter,/)).toContainText(`13' 5"`);
  await press(page, 'Edit');
  await expect(getField(page, 'Pitch')).toHaveValue(/^6(\/12)?$/);
  await expect(getField(page, 'Run')).toHaveValue(`12' 0"`);
});

test('acceptance check 6: a saved record reopens in millimeters', async ({ page, openApp }) => {
  await openApp();
  await saveMainRoof(page);

  await openApp();
  await openTab(page, 'Settings');
  await press(page, /^Metric/, 'radio');
  await openProject(page, 'Garage');
  await press(page, /^Main roof,/);

  await expect(await scrollToRow(page, /^Common rafter,/)).toContainText('4089 mm');
  await press(page, 'Edit');
  await expect(getField(page, 'Run')).toHaveValue('3658 mm');
});

test('a double click saves once', async ({ page, openApp }) => {
  await openApp();
  await openSaveSheet(page);
  await fillFields(page, { 'New project name': 'Garage' });
  await page.getByRole('button', { name: 'Save calculation' }).dblclick();
  await expect(page.getByText('Saved to “Garage”')).toBeVisible();
  expect(await listRecordNames(page)).toEqual(['Equal-pitch hip']);
});

test('a failed save keeps the sheet, and succeeds on a retry', async ({ page, openApp }) => {
  await openApp({ storage: 'all' });
  await openSaveSheet(page);
  await fillFields(page, { 'New project name': 'Garage' });
  await press(page, 'Save calculation');
  await expect(page.getByText("Couldn't save")).toBeVisible();

  await page.evaluate(() => (window.kingpost.faults.mode = 'none'));
  await press(page, 'Save calculation');
  await expect(page.getByText('Saved to “Garage”')).toBeVisible();
});

test('a note typed key by key comes back exactly after a reload', async ({ page, openApp }) => {
  const note = `6" <b>fascia</b> 🔨\n'); DROP TABLE Project; --`;
  await openApp({ data: 'sample' });
  await openProject(page, 'Gazebo');
  await chooseAction(page, 'Octagon roof', 'Add a note');
  await getField(page, 'Note').pressSequentially(note);
  await press(page, 'Save note');
  await expect(page.getByRole('button', { name: /^Note:/ })).toBeVisible();

  await openApp();
  await openProject(page, 'Gazebo');
  await press(page, /^Note:/);
  await expect(getField(page, 'Note')).toHaveValue(note);
});

// The test renderer has no layout, so only a browser shows that a list is virtualized.
test('renders only the visible part of 500 records', async ({ page, openApp }) => {
  await openApp({ data: 'sample' });
  await page.evaluate(async () => {
    const { repo } = window.kingpost;
    const backup = await repo.exportBackup();
    const records = backup.records
      .filter(({ name }) => name === 'Main roof')
      .flatMap((record) => Array.from({ length: 500 }, (_, id) => ({ ...record, id: `${id}` })));
    await repo.importBackup({ ...backup, records });
  });

  await openProject(page, 'Garage');

  await expect(page.getByText(/^502 calculations/).last()).toBeVisible();
  await expect(page.getByText('Main roof').first()).toBeVisible();
  expect(await page.getByText('Main roof').count()).toBeLessThan(30);
});
