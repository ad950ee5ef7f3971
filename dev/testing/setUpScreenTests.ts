import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { enforceNativeSkiaChecks } from './enforceNativeSkiaChecks';
import { failOnConsoleProblems } from './failOnConsoleProblems';

jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./bottomSheetMock').bottomSheetMock,
);

setUpTests();
enforceNativeSkiaChecks();
failOnConsoleProblems();

// In fake time. The default of one second is shorter than some of the app's own delays.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  // A real timer, such as FlashList's or the tab bar's, can set state between two `act` calls.
  // A fake one fires only inside `waitFor`, `findBy` or `advanceTime`, which all use `act`.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
});

// React Query otherwise notifies from a timer, outside `act`.
notifyManager.setScheduler(queueMicrotask);
