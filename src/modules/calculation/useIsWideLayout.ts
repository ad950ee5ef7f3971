import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_WIDE_LAYOUT_WIDTH = 720;

/** A tablet has room for the drawing beside the fields or the results. */
export function useIsWideLayout(): boolean {
  return useSafeAreaFrame().width >= MIN_WIDE_LAYOUT_WIDTH;
}
