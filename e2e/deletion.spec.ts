import type { Page } from '@playwright/test';

import { chooseAction, importBackup, listRecordNames, openProject } from './support/projects';
import { expect, openTab, press, test } from './support/test';

const START_TIME = new Date('2027-01-04T08:00:00Z');
/** Later than any test's timeout, because the clock can only be paused in the future. */
const DELETION_TIME = new Date('2027-01-04T09:00:00Z');

test.beforeEach(async ({ page, openApp }) => {
  await page.clock.install({ time: START_TIME });
  await openApp({ data: 'sample' });
});

/** Leaves the clock paused, so the undo window passes only as far as the test runs it. */
async function pressDelete(page: Page, subjectName: string) {
  // Waits for the sheet's animation to end, which a paused clock would stop halfway.
  await page.getByRole('button', { name: 'Delete', exact: true }).click({ trial: true });
  await page.clock.pauseAt(DELETION_TIME);
  await press(page, 'Delete');
  await expect(page.getByText(`“${subjectName}” deleted`)).toBeVisible();
}

async function deleteGarage(page: Page) {
  await openTab(page, 'Projects');
  await chooseAction(page, 'Garage', 'Delete project');
  await pressDelete(page, 'Garage');
}

/** Unloads the app before the clock resumes, so that none of its pending timers fires. */
async function closeApp(page: Page) {
  await page.goto('about:blank');
  await page.clock.resume();
}

test('acceptance check 7: undo restores a project and both records', async ({ page, openApp }) => {
  await deleteGarage(page);
  await page.clock.runFor(4900);
  await press(page, 'Undo');
  await page.clock.resume();
  await expect(page.getByRole('button', { name: /^Garage, 2 calculations/ })).toBeVisible();

  await openApp();
  await openProject(page, 'Garage');
  await expect(page.getByText('Main roof')).toBeVisible();
  await expect(page.getByText('Kitchen bay')).toBeVisible();
});

test('acceptance check 7: without undo, the project is gone', async ({ page, openApp }) => {
  await deleteGarage(page);
  await page.clock.runFor(5000);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await closeApp(page);

  await openApp();
  await openTab(page, 'Projects');
  await expect(page.getByRole('button', { name: /^Gazebo,/ })).toBeVisible();
  await expect(page.getByText('Garage')).toBeHidden();
  expect(await listRecordNames(page)).not.toContain('Main roof');
});

test('a reload inside the undo window completes the deletion', async ({ page, openApp }) => {
  await openProject(page, 'Garage');
  await press(page, 'Options for Kitchen bay');
  await pressDelete(page, 'Kitchen bay');
  await closeApp(page);

  await openApp();
  await openTab(page, 'Projects');
  await expect(page.getByRole('button', { name: /^Garage, 1 calculation/ })).toBeVisible();
});

test('an exported backup brings back a deleted project', async ({ page, openApp }) => {
  await openTab(page, 'Settings');
  await press(page, /^Export backup/);
  const file = await page.waitForFunction(() => window.kingpost.documents.sharedFiles[0]?.contents);
  const contents = (await file.jsonValue()) ?? '';
  await deleteGarage(page);
  await closeApp(page);

  await openApp();
  await importBackup(page, contents);
  await expect(page.getByText('Added 1 project and 2 calculations.').first()).toBeVisible();
});
