import { fireEvent, screen } from '@testing-library/react-native';

import { createGarageRepo } from '../../../../dev/storage/createGarageRepo';
import { createTestRepo, type TestRepo } from '../../../../dev/storage/createTestRepo';
import { calculate } from '../../../../dev/testing/calculatorScreen';
import { typeText } from '../../../../dev/testing/projectScreens';
import { press } from '../../../../dev/testing/renderApp';

async function openSaveSheet(testRepo?: TestRepo) {
  const app = await calculate('Equal-pitch hip roof', { Pitch: '6', Run: "12'" }, { testRepo });
  await press('Save');
  await screen.findByRole('button', { name: 'Save calculation', busy: false });
  return app;
}

test('stores the resolved inputs and the variant, and no result', async () => {
  const { repo } = await openSaveSheet();
  await typeText('New project name', 'Garage');
  await press('Save calculation');
  await screen.findByText('Saved to “Garage”');

  const [record] = (await repo.exportBackup()).records;
  expect(record).toMatchObject({ variant: 'default', inputs: { run: 144, rafterSpacing: 16 } });
  expect(record?.inputs).not.toHaveProperty('commonLength');
});

test('suggests a name that the project does not have yet', async () => {
  const garage = await createGarageRepo();
  await garage.repo.updateRecord(garage.porch.id, { name: 'Equal-pitch hip' });
  await openSaveSheet(garage);
  expect(await screen.findByDisplayValue('Equal-pitch hip 2')).toBeOnTheScreen();
});

test('preselects the last project', async () => {
  const garage = await createGarageRepo();
  await garage.repo.createProject('Shed');
  await openSaveSheet(garage);
  expect(screen.getByRole('radio', { name: 'Shed' })).toBeChecked();
});

test('saves to a project found by searching', async () => {
  const garage = await createGarageRepo();
  for (const name of ['A', 'B', 'C', 'D']) await garage.repo.createProject(name);
  await openSaveSheet(garage);
  await press('Another project');
  await typeText('Find a project', 'gar');
  await press('Garage', 'radio');
  await press('Save calculation');
  await screen.findByText('Saved to “Garage”');
  expect(await garage.repo.listRecords(garage.projectId)).toHaveLength(3);
});

test('asks for the name of a new project', async () => {
  await openSaveSheet(await createGarageRepo());
  await press('New project', 'radio');
  await press('Save calculation');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { repo } = await openSaveSheet();
  await typeText('New project name', 'Garage');
  const button = screen.getByRole('button', { name: 'Save calculation' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Saved to “Garage”');
  expect(await repo.listProjects()).toMatchObject([{ recordCount: 1 }]);
});

test('a second save offers to update the first', async () => {
  await openSaveSheet(await createGarageRepo());
  await press('Save calculation');
  await screen.findByText('Saved to “Garage”');
  await press('Save');
  expect(screen.getByText('Update “Equal-pitch hip”')).toBeOnTheScreen();
});

describe.each(['writes', 'all'] as const)('with the fault mode "%s"', (mode) => {
  async function failSave() {
    const testRepo = await createTestRepo();
    testRepo.faults.mode = mode;
    await openSaveSheet(testRepo);
    await typeText('Calculation name', 'Main roof');
    await typeText('New project name', 'Garage');
    await press('Save calculation');
    await screen.findByText("Couldn't save");
    return testRepo;
  }

  test('a failed save keeps the sheet as entered', async () => {
    await failSave();
    expect(screen.getByLabelText('Calculation name')).toHaveDisplayValue('Main roof');
    expect(screen.getByLabelText('New project name')).toHaveDisplayValue('Garage');
  });

  test('the same save succeeds once storage recovers', async () => {
    const { repo, faults } = await failSave();
    faults.mode = 'none';
    await press('Save calculation');
    await screen.findByText('Saved to “Garage”');
    expect(await repo.listProjects()).toMatchObject([{ name: 'Garage', recordCount: 1 }]);
  });
});
