import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetContainer } from './SheetContainer';
import { SheetProvider } from './SheetProvider';

function ScreenWithSheet({ hasSheet }: { hasSheet: boolean }) {
  return (
    <SheetProvider>
      <Text>Projects</Text>
      {hasSheet && <SheetContainer />}
    </SheetProvider>
  );
}

function countViewsHiddenFromTalkBack(): number {
  return screen.UNSAFE_root.findAllByProps(
    { importantForAccessibility: 'no-hide-descendants' },
    { deep: false },
  ).length;
}

test('hides the screen from TalkBack while a sheet is mounted', () => {
  render(<ScreenWithSheet hasSheet />);

  expect(countViewsHiddenFromTalkBack()).toBe(1);
});

test('shows the screen to TalkBack again once the sheet is gone', () => {
  render(<ScreenWithSheet hasSheet />);

  screen.rerender(<ScreenWithSheet hasSheet={false} />);

  expect(countViewsHiddenFromTalkBack()).toBe(0);
});
