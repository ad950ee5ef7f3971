import { screen } from '@testing-library/react-native';

import { createSettingsStoreStandIn } from '../../../dev/standIns/settingsStore';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { openTab, press, renderApp } from '../../../dev/testing/renderApp';
import type { Quantities } from '../../models/Calculation';
import { getStorageKey } from './form/rememberedInputs';

const GARAGE_INPUTS = { pitch: (Math.atan(6 / 12) * 180) / Math.PI, run: 144 };
const RECORD_NAME = /^Main roof/;

/** Stops on the project, with its one record listed. */
async function openProject(inputs: Quantities, rememberedInputs: Quantities = {}) {
  const testRepo = await createTestRepo();
  const project = await testRepo.repo.createProject('Garage');
  const record = await testRepo.repo.createRecord(
    { projectId: project.id },
    { calculatorId: 'equal-hip', name: 'Main roof', inputs },
  );
  const settingsStore = createSettingsStoreStandIn({
    [getStorageKey('imperialFraction')]: JSON.stringify(rememberedInputs),
  });
  const app = await renderApp({ testRepo, settingsStore });
  await openTab('Projects');
  await press(/^Garage/);
  await screen.findByRole('button', { name: RECORD_NAME });
  return { ...app, record };
}

async function openRecord(): Promise<void> {
  await press(RECORD_NAME);
}

test('opens straight on its results', async () => {
  await openProject(GARAGE_INPUTS);
  await openRecord();
  expect(await screen.findByRole('button', { name: /^Hip rafter, 18 feet/ })).toBeOnTheScreen();
});

test('never takes the remembered overhang', async () => {
  await openProject(GARAGE_INPUTS, { overhang: 18 });
  await openRecord();
  expect(await screen.findByText(/^No overhang/)).toBeOnTheScreen();
});

test('opens on the form, with its error, when it is no longer valid', async () => {
  await openProject({ ...GARAGE_INPUTS, run: 14400 });
  await openRecord();

  expect(await screen.findByText(/^These saved inputs no longer work/)).toBeOnTheScreen();
  expect(screen.getByText(`Enter at most 1000' 0"`)).toBeOnTheScreen();
});

test('says so when it has been deleted', async () => {
  const { repo, record } = await openProject(GARAGE_INPUTS);
  await repo.deleteRecord(record.id);
  await openRecord();
  expect(await screen.findByText('Calculation not found')).toBeOnTheScreen();
});

test('opens on Retry after the database failed', async () => {
  const { faults } = await openProject(GARAGE_INPUTS);
  faults.mode = 'all';
  await openRecord();
  await screen.findByText("Couldn't open this calculation");
  faults.mode = 'none';
  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
