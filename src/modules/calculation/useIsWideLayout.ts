import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_WIDE_LAYOUT_WIDTH = 720;

/** A tablet on its side has room for the drawing beside the fields or the results. */
export function useIsWideLayout(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width >= MIN_WIDE_LAYOUT_WIDTH && width > height;
}
