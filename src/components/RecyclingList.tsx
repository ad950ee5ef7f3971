import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useCallback, useContext, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Whether the list still has a row at an index. */
const HasRowContext = createContext<(index: number) => boolean>(() => false);

/**
 * A row can report its layout after the data has become shorter, as when a search narrows. FlashList
 * then throws "index out of bounds", which closes the app, so that report is dropped.
 */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const hasRow = useContext(HasRowContext);

  function reportLayout(event: LayoutChangeEvent) {
    if (hasRow(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
}

/** The app's FlashList. */
export function RecyclingList<Item>({ ref, ...listProps }: RecyclingListProps<Item>) {
  const hasRow = useCallback((index: number) => ref.current?.getLayout(index) !== undefined, [ref]);
  return (
    <HasRowContext value={hasRow}>
      <FlashList
        ref={ref}
        CellRendererComponent={Cell}
        // By default the list follows a row in view, which hides new rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </HasRowContext>
  );
}
