import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./bottomSheetMock').bottomSheetMock,
);

setUpTests();

// The default of one second is too short on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  AppState.currentState = 'active';
});

// React Query otherwise notifies from a timer, outside `act`.
notifyManager.setScheduler(queueMicrotask);
