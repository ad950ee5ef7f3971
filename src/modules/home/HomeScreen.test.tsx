import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { FAMILIES } from '../../models/CalculatorDef';

function search(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search calculators'), query);
}

function listPinnedTiles(): unknown[] {
  return screen
    .queryAllByRole('button', { name: /, pinned$/ })
    .map(({ props }): unknown => props['accessibilityLabel']);
}

test('groups the calculators by family', async () => {
  await renderApp();

  const headings = screen.getAllByRole('heading').map(({ props }): unknown => props['children']);

  expect(headings).toEqual(['Kingpost', ...FAMILIES]);
});

test('lists all 17 calculators', async () => {
  await renderApp();

  expect(screen.getAllByRole('button', { name: /^Pin / })).toHaveLength(17);
});

test('filters the list as the user types', async () => {
  await renderApp();

  search('octagon');

  expect(screen.getByText('Octagon roof')).toBeOnTheScreen();
  expect(screen.queryByText('Equal-pitch hip roof')).not.toBeOnTheScreen();
});

test('offers the whole list when nothing matches', async () => {
  await renderApp();
  search('zzz');

  await press('Show all calculators');

  expect(screen.getByText('Equal-pitch hip roof')).toBeOnTheScreen();
});

test('shows pinned calculators in the order that they were pinned', async () => {
  await renderApp();

  await press('Pin Octagon roof');
  await press('Pin Equal-pitch hip roof');

  await screen.findByRole('button', { name: 'Unpin Equal-pitch hip roof' });
  expect(listPinnedTiles()).toEqual(['Octagon roof, pinned', 'Equal-pitch hip, pinned']);
});

test('removes the tile of an unpinned calculator', async () => {
  const testRepo = await createTestRepo();
  await testRepo.repo.setFavorite('octagon', true);
  await renderApp({ testRepo });

  await press('Unpin Octagon roof');

  await screen.findByRole('button', { name: 'Pin Octagon roof' });
  expect(listPinnedTiles()).toEqual([]);
});

test('skips a pinned calculator that this version does not have', async () => {
  const testRepo = await createTestRepo();
  await testRepo.repo.setFavorite('mansard', true);
  await testRepo.repo.setFavorite('octagon', true);

  await renderApp({ testRepo });

  await screen.findByText('Pinned');
  expect(listPinnedTiles()).toEqual(['Octagon roof, pinned']);
});

test('says so when a pin cannot be saved', async () => {
  const { faults } = await renderApp();
  faults.mode = 'writes';

  await press('Pin Octagon roof');

  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  expect(listPinnedTiles()).toEqual([]);
});

test('loads the pins on a retry after the database failed to open', async () => {
  const testRepo = await createTestRepo();
  await testRepo.repo.setFavorite('octagon', true);
  testRepo.faults.mode = 'all';
  await renderApp({ testRepo });
  await screen.findByText("Couldn't load your pins");

  testRepo.faults.mode = 'none';
  await press('Retry');

  expect(await screen.findByRole('button', { name: 'Octagon roof, pinned' })).toBeOnTheScreen();
});
