import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { LinkMode } from '../../../dev/standIns/linkOpener';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { Button } from '../../components/Button';
import { useOpenLink } from '../../hooks/useOpenLink';

const FIRST_URL = 'https://example.com/first';
const SECOND_URL = 'https://example.com/second';
const OFFLINE_MESSAGE = 'No connection — link will open when online.';
const REFUSED_MESSAGE = "Couldn't open link.";

function LinkButtons() {
  const openLink = useOpenLink();
  return (
    <>
      <Button label="First" onPress={() => openLink(FIRST_URL)} />
      <Button label="Second" onPress={() => openLink(SECOND_URL)} />
    </>
  );
}

async function renderLinks(links: LinkMode) {
  jest.mocked(AppState.addEventListener).mockClear();
  const { linkOpener } = await renderApp({ links, children: <LinkButtons /> });
  const setLinkMode = (mode: LinkMode) => act(async () => linkOpener.setMode(mode));
  return { linkOpener, setLinkMode };
}

async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

test('opens a link while online', async () => {
  const { linkOpener } = await renderLinks('online');

  await press('First');

  expect(linkOpener.openedUrls).toEqual([FIRST_URL]);
});

test('says so when the system refuses a link', async () => {
  await renderLinks('refuse');

  await press('First');

  expect(screen.getByText(REFUSED_MESSAGE)).toBeOnTheScreen();
});

test('holds a link back while offline, and says so', async () => {
  const { linkOpener } = await renderLinks('offline');

  await press('First');

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(linkOpener.openedUrls).toEqual([]);
});

test('opens only the latest link when the connection returns', async () => {
  const { linkOpener, setLinkMode } = await renderLinks('offline');
  await press('First');
  await press('Second');

  await setLinkMode('online');

  expect(linkOpener.openedUrls).toEqual([SECOND_URL]);
});

test('opens a pending link once, however often the connection returns', async () => {
  const { linkOpener, setLinkMode } = await renderLinks('offline');
  await press('First');

  await setLinkMode('online');
  await setLinkMode('offline');
  await setLinkMode('online');

  expect(linkOpener.openedUrls).toEqual([FIRST_URL]);
});

test('waits until the app is in front to open a pending link', async () => {
  const { linkOpener, setLinkMode } = await renderLinks('offline');
  await press('First');
  await setAppState('background');

  await setLinkMode('online');
  expect(linkOpener.openedUrls).toEqual([]);

  await setAppState('active');
  expect(linkOpener.openedUrls).toEqual([FIRST_URL]);
});

test('says so when a pending link is refused', async () => {
  const { setLinkMode } = await renderLinks('offline');
  await press('First');

  await setLinkMode('refuse');

  expect(screen.getByText(REFUSED_MESSAGE)).toBeOnTheScreen();
});

test('tries the link when the connection cannot be read', async () => {
  const { linkOpener } = await renderLinks('online');
  linkOpener.isOnline = () => Promise.reject(new Error('Injected failure of isOnline.'));

  await press('First');

  expect(linkOpener.openedUrls).toEqual([FIRST_URL]);
});
