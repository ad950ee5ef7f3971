import { screen } from '@testing-library/react-native';

import { createTestRepo } from '../../../../dev/storage/createTestRepo';
import { calculate, fillFields } from '../../../../dev/testing/calculatorScreen';
import { openGarage, typeText } from '../../../../dev/testing/projectScreens';
import { openTab, press, renderApp } from '../../../../dev/testing/renderApp';

/** Saves a 6/12 hip with a 12' run to a new project, then starts the app on the same file. */
async function saveAndRestart() {
  const app = await calculate('Equal-pitch hip roof', { Pitch: '6', Run: "12'" });
  await press('Save');
  await typeText('Calculation name', 'Main roof');
  await typeText('New project name', 'Garage');
  await press('Save calculation');
  await screen.findByText('Saved to “Garage”');
  screen.unmount();
  const testRepo = await createTestRepo(app.database.exportFile());
  return renderApp({ testRepo, settingsStore: app.settingsStore });
}

async function reopenMainRoof() {
  await openTab('Projects');
  await press(/^Garage,/);
  await press(/^Main roof,/);
}

async function switchToMetric() {
  await openTab('Settings');
  await press(/^Metric/, 'radio');
}

function findCommonRafter() {
  return screen.findByRole('button', { name: /^Common rafter,/ });
}

async function editRunAndSave() {
  const app = await openGarage();
  await press(/^Main roof,/);
  await press('Edit');
  fillFields({ Run: "10'" });
  await press('Calculate');
  await press('Save');
  return app;
}

test('acceptance check 5: a saved record reopens with the same inputs and results', async () => {
  await saveAndRestart();
  await reopenMainRoof();
  expect(await findCommonRafter()).toHaveTextContent(/13' 5"/);
  await press('Edit');
  expect(screen.getByLabelText('Pitch')).toHaveDisplayValue(/^6(\/12)?$/);
  expect(screen.getByLabelText('Run')).toHaveDisplayValue(`12' 0"`);
});

test('acceptance check 6: a record reopened in metric shows the same lengths in millimeters', async () => {
  await saveAndRestart();
  await switchToMetric();
  await reopenMainRoof();
  expect(await findCommonRafter()).toHaveTextContent(/4089 mm/);
  await press('Edit');
  expect(screen.getByLabelText('Run')).toHaveDisplayValue('3658 mm');
});

test('recalculating and saving in other units keeps every stored input', async () => {
  const { repo } = await saveAndRestart();
  const [original] = (await repo.exportBackup()).records;
  await switchToMetric();
  await reopenMainRoof();
  await press('Edit');
  await press('Calculate');
  await press('Save');
  await press(/^Update “Main roof”/);
  await screen.findByText('“Main roof” updated');
  expect((await repo.exportBackup()).records[0]?.inputs).toEqual(original?.inputs);
});

test('Update replaces the inputs of the open record', async () => {
  const { repo, mainRoof } = await editRunAndSave();
  await press(/^Update “Main roof”/);
  await screen.findByText('“Main roof” updated');
  expect(await repo.findRecord(mainRoof.id)).toMatchObject({ inputs: { run: 120 } });
});

test('an updated record reopens with its new inputs', async () => {
  await editRunAndSave();
  await press(/^Update “Main roof”/);
  await screen.findByText('“Main roof” updated');
  await press('Back');
  await press(/^Main roof,/);
  expect(await findCommonRafter()).toHaveTextContent(/11' 2-3\/16"/);
});

test('Save as new leaves the open record unchanged', async () => {
  const { repo, mainRoof, projectId } = await editRunAndSave();
  await press(/^Save as new/);
  await screen.findByDisplayValue('Main roof 2');
  await press('Save calculation');
  await screen.findByText('Saved to “Garage”');
  expect(await repo.listRecords(projectId)).toMatchObject([
    { name: 'Main roof 2', inputs: { run: 120 } },
    { name: 'Porch' },
    mainRoof,
  ]);
});

test('a failed update says so in the sheet', async () => {
  const { faults } = await editRunAndSave();
  faults.mode = 'writes';
  await press(/^Update “Main roof”/);
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});
