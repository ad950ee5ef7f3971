import type { Page } from '@playwright/test';

import { calculate, fillFields } from './calculator';
import { expect, openTab, press } from './test';

export async function openProject(page: Page, name: string): Promise<void> {
  await openTab(page, 'Projects');
  await press(page, new RegExp(`^${name}`));
}

/** Picks an action in the menu of a project or a record. */
export async function chooseAction(page: Page, subjectName: string, actionName: string) {
  await press(page, `Options for ${subjectName}`);
  await press(page, actionName);
}

/** From Home, calculates a 6/12 hip with a 12' run and presses Save. */
export async function openSaveSheet(page: Page): Promise<void> {
  await calculate(page, 'Equal-pitch hip roof', { Pitch: '6', Run: "12'" });
  await press(page, 'Save');
}

/** From Home, saves that hip as "Main roof" in a new project, "Garage". */
export async function saveMainRoof(page: Page): Promise<void> {
  await openSaveSheet(page);
  await fillFields(page, { 'Calculation name': 'Main roof', 'New project name': 'Garage' });
  await press(page, 'Save calculation');
  await expect(page.getByText('Saved to “Garage”')).toBeVisible();
}

export async function importBackup(page: Page, contents: string | Uint8Array): Promise<void> {
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /^Import backup/);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(contents) };
  await (await fileChooser).setFiles(file);
}

export function listRecordNames(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { records } = await window.kingpost.repo.exportBackup();
    return records.map(({ name }) => name);
  });
}
