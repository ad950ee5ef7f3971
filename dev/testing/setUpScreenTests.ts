import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { enforceNativeSkiaChecks } from './enforceNativeSkiaChecks';

jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./bottomSheetMock').bottomSheetMock,
);

setUpTests();
enforceNativeSkiaChecks();

const FRAME_INTERVAL_MS = 50;

// Reanimated's own mock has no delay, so a running animation keeps `act` from ever resolving.
globalThis.requestAnimationFrame = (callback) =>
  Number(setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS));

// The default of one second is too short on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  AppState.currentState = 'active';
});

// React Query otherwise notifies from a timer, outside `act`.
notifyManager.setScheduler(queueMicrotask);
