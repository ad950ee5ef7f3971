import { useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { SPACING } from '../../../constants/theme';

/** Scrolls the least distance that shows a row, and again whenever the viewport changes height. */
export function useScrollIntoView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback((row: View) => {
    rowRef.current = row;
    if (!contentRef.current) return;
    row.measureLayout(contentRef.current, (_x, top, _width, rowHeight) => {
      const { offset, height } = viewportRef.current;
      if (height === 0) return;
      const leastOffset = top + rowHeight + SPACING.sm - height;
      // A row that fits below the guide drawing brings the drawing back with it.
      const y = leastOffset <= 0 ? 0 : Math.min(top, Math.max(offset, leastOffset));
      // An animation still running would make the next row's offset stale.
      scrollRef.current?.scrollTo({ y, animated: false });
      viewportRef.current.offset = y;
    });
  }, []);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      if (rowRef.current) scrollIntoView(rowRef.current);
    },
  };
  return { scrollRef, contentRef, scrollProps, scrollIntoView };
}
