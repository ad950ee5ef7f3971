import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dumpTables } from '../../../../dev/storage/dumpTables';
import { chooseAction, openGarage, openProjectList } from '../../../../dev/testing/projectScreens';
import { advanceTime, press } from '../../../../dev/testing/renderApp';

async function deleteGarage() {
  const app = await openProjectList();
  await chooseAction('Garage', 'Delete project');
  await press('Delete');
  await screen.findByText('“Garage” deleted');
  return app;
}

test('acceptance check 7: undo within 5 seconds restores the project and both records', async () => {
  const { repo } = await deleteGarage();
  await advanceTime(4500);
  await press('Undo');
  await advanceTime(5000);
  expect(screen.getByRole('button', { name: /^Garage, 2 calculations/ })).toBeOnTheScreen();
  expect((await repo.exportBackup()).records).toHaveLength(2);
});

test('acceptance check 7: without undo, the project and both records are gone', async () => {
  const { database } = await deleteGarage();
  await advanceTime(5000);
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  expect(await dumpTables(database)).toMatchObject({ Project: [], CalcRecord: [] });
});

test('the confirmation says how many records go with the project', async () => {
  await openProjectList();
  await chooseAction('Garage', 'Delete project');
  expect(screen.getByText('“Garage” and its 2 calculations will be deleted.')).toBeOnTheScreen();
});

test('canceling the confirmation deletes nothing', async () => {
  const { repo } = await openProjectList();
  await chooseAction('Garage', 'Delete project');
  await press('Cancel');
  expect(await repo.listProjects()).toHaveLength(1);
});

test('a project deleted from its own screen can be restored from the list', async () => {
  await openGarage();
  await press('Project options');
  await press('Delete project');
  await press('Delete');
  await press('Undo');
  expect(await screen.findByRole('button', { name: /^Garage, 2 calc/ })).toBeOnTheScreen();
});

test('two deletions in a row can each be undone', async () => {
  const { repo, projectId } = await openGarage();
  await chooseAction('Main roof', 'Delete');
  await chooseAction('Porch', 'Delete');
  await screen.findByText('“Porch” deleted');

  for (const button of screen.getAllByRole('button', { name: 'Undo' })) fireEvent.press(button);
  await advanceTime(5000);

  expect(await repo.listRecords(projectId)).toHaveLength(2);
});

test('a failed deletion says so and keeps the record', async () => {
  const { faults } = await openGarage();
  faults.mode = 'writes';
  await chooseAction('Porch', 'Delete');
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByText('Porch')).toBeOnTheScreen();
});

test('a failed undo can be retried after the window', async () => {
  const { faults } = await deleteGarage();
  faults.mode = 'writes';
  await press('Undo');
  await screen.findByText("Couldn't save");
  faults.mode = 'none';
  await advanceTime(5000);
  await press('Retry undo');
  await waitFor(() => expect(screen.getByText('Garage')).toBeOnTheScreen());
});
