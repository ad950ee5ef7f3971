import type { Page } from '@playwright/test';

import backupVersion1 from '../../dev/fixtures/backupVersion1.json';
import { fillFields, getField } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { chooseAction, importBackup, openProject, openSaveSheet } from '../support/projects';
import { expect, openTab, press } from '../support/test';

const SAMPLE = { data: 'sample', bladeSpeed: 0 } as const;

async function openProjects(page: Page): Promise<void> {
  await openTab(page, 'Projects');
  await page.getByText('Opening your projects').waitFor({ state: 'hidden' });
}

async function showImportReport(page: Page, contents: string): Promise<void> {
  await importBackup(page, contents);
  await expect(page.getByRole('button', { name: 'Done' })).toBeInViewport({ ratio: 1 });
}

defineScene('projects-empty', {}, openProjects);
defineScene('projects-loading', { storage: 'pending' }, (page) => openTab(page, 'Projects'));
defineScene('projects-error', { storage: 'all' }, openProjects);
defineScene('projects-list', SAMPLE, openProjects);

defineScene('projects-create', SAMPLE, async (page) => {
  await openProjects(page);
  await press(page, 'New project');
  await expect(getField(page, 'Project name')).toBeFocused();
  await fillFields(page, {
    'Project name': 'Hillside house, east wing, dormers, porch roofs and the pool pavilion',
  });
});

defineScene('projects-menu', SAMPLE, async (page) => {
  await openProjects(page);
  await press(page, /^Options for Lake house/);
});

defineScene('projects-rename-blank', SAMPLE, async (page) => {
  await openProjects(page);
  await chooseAction(page, 'Garage', 'Rename');
  await expect(getField(page, 'Project name')).toBeFocused();
  await fillFields(page, { 'Project name': '' });
  await press(page, 'Save');
});

defineScene('projects-discard', SAMPLE, async (page) => {
  await openProjects(page);
  await press(page, 'New project');
  await expect(getField(page, 'Project name')).toBeFocused();
  await fillFields(page, { 'Project name': 'Barn' });
  await press(page, 'Close');
});

defineScene('projects-confirm-deletion', SAMPLE, async (page) => {
  await openProjects(page);
  await chooseAction(page, 'Garage', 'Delete project');
});

defineScene('projects-detail', SAMPLE, (page) => openProject(page, 'Garage'));
defineScene('projects-detail-empty', SAMPLE, (page) => openProject(page, 'Shed'));
defineScene('projects-detail-long', SAMPLE, (page) => openProject(page, 'Lake house'));

defineScene('projects-detail-deleted', SAMPLE, async (page) => {
  await openProjects(page);
  await page.evaluate(() => window.kingpost.repo.deleteProject('sample-garage'));
  await press(page, /^Garage/);
  await page.getByText('This project has been deleted.').waitFor();
});

defineScene('projects-detail-flagged', { ...SAMPLE, unitSystem: 'metric' }, async (page) => {
  await openProject(page, 'Lake house');
  await page.getByRole('button', { name: /^Master bedroom/ }).hover();
  await page.mouse.wheel(0, 3000);
});

defineScene('projects-record-menu', SAMPLE, async (page) => {
  await openProject(page, 'Garage');
  await press(page, 'Options for Main roof');
});

defineScene('projects-note', SAMPLE, async (page) => {
  await openProject(page, 'Lake house');
  await press(page, /^Note:/);
  await expect(getField(page, 'Note')).toBeFocused();
});

defineScene('projects-undo', SAMPLE, async (page) => {
  await openProject(page, 'Garage');
  await chooseAction(page, 'Main roof', 'Delete');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
});

defineScene('projects-save-first', { bladeSpeed: 0 }, openSaveSheet);
defineScene('projects-save', SAMPLE, openSaveSheet);

defineScene('projects-save-search', SAMPLE, async (page) => {
  await openSaveSheet(page);
  await press(page, 'Another project');
  await fillFields(page, { 'Find a project': 'ga' });
});

defineScene('projects-save-failed', { storage: 'all', bladeSpeed: 0 }, async (page) => {
  await openSaveSheet(page);
  await fillFields(page, { 'New project name': 'Garage' });
  await press(page, 'Save calculation');
});

defineScene('projects-save-update', SAMPLE, async (page) => {
  await openProject(page, 'Garage');
  await press(page, /^Main roof,/);
  await press(page, 'Save');
});

defineScene('projects-backup-imported', {}, (page) =>
  showImportReport(page, JSON.stringify(backupVersion1)),
);

defineScene('projects-backup-refused', {}, (page) => showImportReport(page, 'Rafter,Length'));
