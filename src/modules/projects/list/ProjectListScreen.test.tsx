import { screen } from '@testing-library/react-native';

import { createGarageRepo } from '../../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../../dev/storage/createTestRepo';
import { chooseAction, openProjectList, typeText } from '../../../../dev/testing/projectScreens';
import { openTab, press, renderApp } from '../../../../dev/testing/renderApp';

const EMPTY_MESSAGE = 'No projects yet — save a calculation to start one.';

test('acceptance check 1: a fresh install shows the empty message and has no records', async () => {
  const { repo } = await renderApp();
  await openTab('Projects');
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect((await repo.exportBackup()).records).toEqual([]);
});

test('the empty screen leads to the calculators', async () => {
  await renderApp();
  await openTab('Projects');
  await press('Choose a calculator');
  expect(screen.getByRole('tab', { name: 'Calculators' })).toBeSelected();
});

test('shows the record count of a project', async () => {
  await openProjectList();
  expect(screen.getByText('2 calculations · today')).toBeOnTheScreen();
});

test('creates a project', async () => {
  await openProjectList();
  await press('New project');
  await typeText('Project name', 'Shed');
  await press('Create project');
  expect(await screen.findByRole('button', { name: /^Shed, No calculations/ })).toBeOnTheScreen();
});

test('renames a project', async () => {
  await openProjectList();
  await chooseAction('Garage', 'Rename');
  await typeText('Project name', 'Workshop');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^Workshop, 2 calc/ })).toBeOnTheScreen();
});

describe('the name field', () => {
  async function typeProjectName(name: string) {
    const app = await openProjectList();
    await press('New project');
    await typeText('Project name', name);
    return app;
  }

  test('refuses a blank name', async () => {
    await typeProjectName('  ');
    await press('Create project');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('has no counter far from the limit', async () => {
    await typeProjectName('x'.repeat(47));
    expect(screen.queryByText('47/60')).not.toBeOnTheScreen();
  });

  test('has a counter near the limit', async () => {
    await typeProjectName('x'.repeat(48));
    expect(screen.getByText('48/60')).toBeOnTheScreen();
  });

  test('names the limit as soon as it is passed', async () => {
    await typeProjectName('x'.repeat(61));
    expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  });

  test('asks before closing discards its text', async () => {
    await typeProjectName('Shed');
    await press('Close');
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('keeps its text after a failed save', async () => {
    const { faults } = await typeProjectName('Shed');
    faults.mode = 'writes';
    await press('Create project');
    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Shed');
  });
});

describe('when the database fails to open', () => {
  async function openFailingProjects() {
    const testRepo = await createTestRepo((await createGarageRepo()).database.exportFile());
    testRepo.faults.mode = 'all';
    await renderApp({ testRepo });
    await openTab('Projects');
    return testRepo;
  }

  test('shows an error instead of the empty message', async () => {
    await openFailingProjects();
    expect(await screen.findByText("Couldn't open your projects")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();
  });

  test('Retry lists the projects once it opens', async () => {
    const { faults } = await openFailingProjects();
    await screen.findByText("Couldn't open your projects");
    faults.mode = 'none';
    await press('Retry');
    expect(await screen.findByText('Garage')).toBeOnTheScreen();
  });
});

test('asks for an update when the database is from a newer version', async () => {
  const testRepo = await createTestRepo();
  await testRepo.database.execAsync('PRAGMA user_version = 1000');
  await renderApp({ testRepo });
  await openTab('Projects');
  expect(await screen.findByText(/newer version of Kingpost/)).toBeOnTheScreen();
});
