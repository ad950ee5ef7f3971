import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createLinkOpener } from './linkOpener';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const netInfo = jest.mocked(NetInfo);

function createState(isConnected: boolean | null) {
  return { isConnected, isInternetReachable: false } as NetInfoState;
}

beforeEach(() => jest.clearAllMocks());

test('turns off the reachability requests', () => {
  createLinkOpener();

  const shouldRun = netInfo.configure.mock.calls.map(([config]) =>
    config.reachabilityShouldRun?.(),
  );

  expect(shouldRun).toEqual([false]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as isOnline %s', async (isConnected, expected) => {
  netInfo.refresh.mockResolvedValueOnce(createState(isConnected));

  expect(await createLinkOpener().isOnline()).toBe(expected);
});

test('notifies a subscriber only when the connection changes', () => {
  const onChange = jest.fn();
  createLinkOpener().subscribeToConnection(onChange);
  const listener = netInfo.addEventListener.mock.calls[0]?.[0];

  [false, false, true].forEach((isConnected) => listener?.(createState(isConnected)));

  expect(onChange).toHaveBeenCalledTimes(2);
});
