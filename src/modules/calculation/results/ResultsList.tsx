import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecyclingList } from '../../../components/RecyclingList';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFontScale } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import { findTableHeaderIndex, type ResultsItem } from './listItem';
import { listItems, type ResultsTab } from './resultsItems';
import { ResultsListItem } from './ResultsListItem';
import { TABLE_MARGIN_WIDTH } from './TableItems';
import type { DrawingSelection } from './useDrawingSelection';

interface ResultsListProps extends Pick<FlashListProps<ResultsItem>, 'onScroll'> {
  calculation: Calculation;
  tab: ResultsTab;
  selection: DrawingSelection;
  header: ReactElement;
  width: number;
  /** The height at the top of the list that a selection covers with the drawing. */
  coveredHeight: number;
}

export function ResultsList(props: ResultsListProps) {
  const { calculation, tab, selection, header, width, coveredHeight, onScroll } = props;
  const navigation = useAppNavigation();
  const { settings } = useSettings();
  const listRef = useRef<FlashListRef<ResultsItem>>(null);
  const cardWidth = width - 2 * SPACING.lg;
  const cellsWidth = (cardWidth - TABLE_MARGIN_WIDTH) / useFontScale();
  const items = useMemo(
    () => listItems(calculation, tab, settings, cellsWidth),
    [calculation, tab, settings, cellsWidth],
  );

  /** Clears the drawing above the row. A station brings its column headings along, where both fit. */
  function scrollIntoView(index: number) {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return;
    const top = list.getFirstItemOffset() + layout.y;
    const minOffset = top + layout.height - list.getWindowSize().height;
    const currentOffset = list.getAbsoluteLastScrollOffset();
    const headerLayout = list.getLayout(findTableHeaderIndex(items, index) ?? index) ?? layout;
    const headerOffset = list.getFirstItemOffset() + headerLayout.y - coveredHeight;
    const preferredOffset = Math.max(minOffset, Math.min(currentOffset, headerOffset));
    const offset = Math.min(top - coveredHeight, preferredOffset);
    if (offset !== currentOffset) list.scrollToOffset({ offset, animated: true });
  }

  function selectItem(key: string, index: number) {
    if (key !== selection.selectedKey) scrollIntoView(index);
    selection.toggleSelection(key);
  }

  return (
    <RecyclingList
      ref={listRef}
      testID="results-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => (
        <ResultsListItem
          item={item}
          cardWidth={cardWidth}
          isSelected={item.key === selection.selectedKey}
          onPress={() => selectItem(item.key, index)}
          onOpenCutCard={() =>
            navigation.navigate('CutCard', { request: calculation.request, mark: item.key })
          }
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
