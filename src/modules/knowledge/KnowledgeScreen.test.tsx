import { fireEvent, screen } from '@testing-library/react-native';
import MiniSearch from 'minisearch';

import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { openTab, press, renderApp } from '../../../dev/testing/renderApp';
import { stubListLayout } from '../../../dev/testing/stubListLayout';
import { listFeaturedEntries } from './entries/ranking';

const BACKING_TITLE = 'Backing or dropping an octagon hip';
const FIRST_TITLE = 'Your first common rafter, from pitch and run';
const FIRST_ENTRY = listFeaturedEntries('common-rafter')[0];

async function openKnowledge(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Knowledge');
  return app;
}

function search(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search knowledge'), query);
}

async function openFirstEntryMenu(): Promise<void> {
  fireEvent(await screen.findByText(FIRST_TITLE), 'longPress');
}

beforeEach(stubListLayout);

afterEach(() => {
  jest.restoreAllMocks();
});

test('acceptance check 8: a search filters the list, and a starred result is under Saved', async () => {
  await openKnowledge();

  search('backing');
  expect(await screen.findByText('35 matches')).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_TITLE)).not.toBeOnTheScreen();

  await press(`Save ${BACKING_TITLE}`);
  await press('Clear search');
  await press('Saved');
  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  expect(screen.getByText(BACKING_TITLE)).toBeOnTheScreen();
});

test('opens on the basics of the common rafter', async () => {
  await openKnowledge();

  expect(await screen.findByText(FIRST_TITLE)).toBeOnTheScreen();
});

test('renders only the rows near the screen of a long list', async () => {
  await openKnowledge();

  await press('Geometry');

  expect(await screen.findByText(/^\d{3} entries$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('link').length).toBeLessThan(30);
});

test('the app builds the search index only once Knowledge opens', async () => {
  const addDocuments = jest.spyOn(MiniSearch.prototype, 'addAllAsync');
  await renderApp();
  expect(addDocuments).not.toHaveBeenCalled();

  await openTab('Knowledge');

  expect(addDocuments).toHaveBeenCalled();
});

test('answers a query that is typed before the index is ready', async () => {
  await openKnowledge();

  search('backing');
  expect(screen.getByLabelText('Getting search ready')).toBeOnTheScreen();

  expect(await screen.findByText('35 matches')).toBeOnTheScreen();
});

test('filters to a calculator from its menu', async () => {
  await openKnowledge();

  await press('Calculator: Any calculator');
  await press(/^Eyebrow dormer/, 'radio');

  expect(await screen.findByText('16 entries')).toBeOnTheScreen();
});

test('offers to clear the filters that hide every match', async () => {
  await openKnowledge();
  search('eyebrow');
  await press('Trigonometry');

  await press('Clear filters');

  expect(await screen.findByText('9 matches')).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await openKnowledge();

  search('linoleum');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('opens a glossary term from the search results', async () => {
  await openKnowledge();
  search('cheek cut');

  await press('Side cut, glossary term');

  expect(screen.getByText('Also called: cheek cut')).toBeOnTheScreen();
});

describe('bookmarks', () => {
  test('Saved explains the star while it is empty', async () => {
    await openKnowledge();

    await press('Saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('a star is in the backup', async () => {
    const { repo } = await openKnowledge();

    await press(`Save ${FIRST_TITLE}`);
    await screen.findByLabelText(`Remove ${FIRST_TITLE} from Saved`);

    expect((await repo.exportBackup()).bookmarks).toMatchObject([{ entryId: FIRST_ENTRY?.id }]);
  });

  test('Undo restores an entry that was removed under Saved', async () => {
    await openKnowledge();
    await press(`Save ${FIRST_TITLE}`);
    await press('Saved');
    await press(`Remove ${FIRST_TITLE} from Saved`);
    await screen.findByText('Nothing saved yet');

    await press('Undo');

    expect(await screen.findByText(FIRST_TITLE)).toBeOnTheScreen();
  });

  test('a failed write is reported and leaves the star off', async () => {
    const { faults } = await openKnowledge();
    faults.mode = 'writes';

    await press(`Save ${FIRST_TITLE}`);

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText(`Save ${FIRST_TITLE}`)).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const testRepo = await createTestRepo();
    testRepo.faults.mode = 'all';
    await openKnowledge({ testRepo });
    await press('Saved');
    await screen.findByText("Couldn't load saved entries");
    testRepo.faults.mode = 'none';

    await press('Retry');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a tap opens the entry', async () => {
    const { linkOpener } = await openKnowledge();

    await press(new RegExp(FIRST_TITLE), 'link');

    expect(linkOpener.openedUrls).toEqual([FIRST_ENTRY?.url]);
  });

  test.each([
    ['offline', 'No connection — link will open when online.'],
    ['refuse', "Couldn't open link."],
  ] as const)('a tap in link mode %s shows its toast', async (links, expectedMessage) => {
    await openKnowledge({ links });

    await press(new RegExp(FIRST_TITLE), 'link');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a long press offers the archived copy', async () => {
    const { linkOpener } = await openKnowledge();
    await openFirstEntryMenu();

    await press(/^Open archived copy/);

    expect(linkOpener.openedUrls).toEqual([`https://web.archive.org/web/2/${FIRST_ENTRY?.url}`]);
  });

  test('a long press offers to copy the link', async () => {
    const { clipboard } = await openKnowledge();
    await openFirstEntryMenu();

    await press('Copy link');

    expect(clipboard.copiedTexts).toEqual([FIRST_ENTRY?.url]);
  });
});
