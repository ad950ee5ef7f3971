import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** On a short screen, the keypad leaves room for only the display and a line or two of the tape. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT;
}
