import { screen } from '@testing-library/react-native';
import MiniSearch from 'minisearch';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { RelatedEntries } from './RelatedEntries';

const OCTAGON_TITLE = 'Backing or dropping an octagon hip';

afterEach(() => {
  jest.restoreAllMocks();
});

test("lists the calculator's featured entries and counts the rest", async () => {
  await renderApp({ children: <RelatedEntries calculatorId="octagon" /> });

  expect(screen.getByText(OCTAGON_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('See all 135 entries')).toBeOnTheScreen();
});

test('stores a star', async () => {
  const { repo } = await renderApp({ children: <RelatedEntries calculatorId="octagon" /> });

  await press(`Save ${OCTAGON_TITLE}`);
  await screen.findByLabelText(`Remove ${OCTAGON_TITLE} from Saved`);

  expect(await repo.listBookmarks()).toHaveLength(1);
});

test('does not build the search index', async () => {
  const addDocuments = jest.spyOn(MiniSearch.prototype, 'addAllAsync');

  await renderApp({ children: <RelatedEntries calculatorId="octagon" /> });

  expect(addDocuments).not.toHaveBeenCalled();
});
