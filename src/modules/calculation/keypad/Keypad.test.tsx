import { screen } from '@testing-library/react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { renderApp } from '../../../../dev/testing/renderApp';
import { createFractionKey, DIGIT_ROWS, EIGHTH_KEYS } from './keyDefs';
import { Keypad } from './Keypad';

const EIGHT_SHORTCUTS = [...EIGHTH_KEYS, createFractionKey('15/16')];

test.each([
  { width: 320, expectedCount: 7 },
  { width: 360, expectedCount: 8 },
])('shows $expectedCount of 8 shortcuts at $width points', async ({ width, expectedCount }) => {
  await renderApp({
    children: (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height: 640 }}>
        <Keypad shortcuts={EIGHT_SHORTCUTS} rows={DIGIT_ROWS} onCommand={jest.fn()} />
      </SafeAreaFrameContext>
    ),
  });
  expect(screen.getAllByRole('button', { name: /\// })).toHaveLength(expectedCount);
});
