import { screen } from '@testing-library/react-native';

import { createTestRepo } from '../../../../dev/storage/createTestRepo';
import { SAMPLE_BACKUP } from '../../../../dev/storage/sampleBackup';
import {
  chooseAction,
  openGarage,
  openProjectList,
  typeText,
} from '../../../../dev/testing/projectScreens';
import { openTab, press, renderApp } from '../../../../dev/testing/renderApp';
import { formatDate } from '../wording';

async function openSampleProject(name: RegExp) {
  const testRepo = await createTestRepo();
  await testRepo.repo.importBackup(SAMPLE_BACKUP);
  await renderApp({ testRepo });
  await openTab('Projects');
  await press(name);
}

test('a record shows its calculator, date, main inputs and headline', async () => {
  const { mainRoof } = await openGarage();
  const card = screen.getByRole('button', { name: /^Main roof,/ });
  expect(card).toHaveTextContent(
    `Main roofEqual-pitch hip roof · ${formatDate(mainRoof.updatedAt)}Pitch6/12Run12' 0"13' 5"common`,
  );
});

test('renames a record', async () => {
  await openGarage();
  await chooseAction('Porch', 'Rename');
  await typeText('Calculation name', 'Deck');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Deck,/ })).toBeOnTheScreen();
});

test('duplicates a record', async () => {
  await openGarage();
  await chooseAction('Porch', 'Duplicate');
  expect(await screen.findByRole('button', { name: /^Porch copy,/ })).toBeOnTheScreen();
});

test('the project list counts a duplicate after going back', async () => {
  await openGarage();
  await chooseAction('Porch', 'Duplicate');
  await screen.findByText('Porch copy');
  await press('Back');
  expect(screen.getByRole('button', { name: /^Garage, 3 calculations/ })).toBeOnTheScreen();
});

test('shows a note with quotes, emoji, SQL and HTML as it was typed', async () => {
  const note = `6" <b>fascia</b> 🔨 '); DROP TABLE Project; --`;
  await openGarage();
  await chooseAction('Porch', 'Add a note');
  await typeText('Note', note);
  await press('Save note');
  expect(await screen.findByText(note)).toBeOnTheScreen();
});

test('a note over the limit is kept in its field and not saved', async () => {
  const { repo, porch } = await openGarage();
  await chooseAction('Porch', 'Add a note');
  await typeText('Note', 'x'.repeat(2001));
  await press('Save note');
  expect(screen.getByText('2001/2000')).toBeOnTheScreen();
  expect(await repo.findRecord(porch.id)).toMatchObject({ note: '' });
});

test('pressing a note opens it for editing', async () => {
  await openSampleProject(/^Garage,/);
  await press(/^Note: Crown up/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(/^Crown up/);
});

test('flags a record that no longer validates', async () => {
  await openSampleProject(/^Lake house/);
  expect(await screen.findByRole('button', { name: /^Boathouse,/ })).toHaveTextContent(
    /Check the inputsRun: /,
  );
});

test('flags a record of an unknown calculator', async () => {
  await openSampleProject(/^Lake house/);
  expect(await screen.findByRole('button', { name: /^Barn,/ })).toHaveTextContent(/Update the app/);
});

test('a project without records says how to add one', async () => {
  await openSampleProject(/^Shed,/);
  expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
});

test('Retry shows the records after a failed read', async () => {
  const { faults } = await openProjectList();
  faults.mode = 'all';
  await press(/^Garage,/);
  await screen.findByText("Couldn't open this project");
  faults.mode = 'none';
  await press('Retry');
  expect(await screen.findByText('Main roof')).toBeOnTheScreen();
});
