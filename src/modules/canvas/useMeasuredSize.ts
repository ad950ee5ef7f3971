import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../models/FigureLayout';

/** The size is zero until the view that gets `onLayout` is measured. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another may measure zero, and must keep its picture.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return { size, onLayout };
}
