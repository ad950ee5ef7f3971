import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import backupVersion1 from '../../../../dev/fixtures/backupVersion1.json';
import { openProjectList } from '../../../../dev/testing/projectScreens';
import { openTab, press, renderApp } from '../../../../dev/testing/renderApp';

async function importFile(contents: string) {
  const { documents } = await renderApp();
  await openTab('Projects');
  await screen.findByText(/^No projects yet/);
  await openTab('Settings');
  documents.fileToPick = contents;
  await press(/^Import backup/);
}

test('a double tap on Export shares one file', async () => {
  const { documents } = await openProjectList();
  await openTab('Settings');
  const row = screen.getByRole('button', { name: /^Export backup/ });
  fireEvent.press(row);
  fireEvent.press(row);
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
});

test('an import says what it added', async () => {
  await importFile(JSON.stringify(backupVersion1));
  expect(
    await screen.findByText(
      'Added 2 projects, 2 calculations, 1 bookmark and 2 pinned calculators.',
    ),
  ).toBeOnTheScreen();
});

test('imported projects appear in a list that was already open', async () => {
  await importFile(JSON.stringify(backupVersion1));
  await press('Done');
  await openTab('Projects');
  expect(await screen.findByText('Garage')).toBeOnTheScreen();
});

test('a refused file gets its message', async () => {
  await importFile('{}');
  expect(
    await screen.findByText("This file isn't a Kingpost backup. Nothing was changed."),
  ).toBeOnTheScreen();
});
