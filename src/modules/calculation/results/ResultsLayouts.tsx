import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import type { Calculation } from '../../../models/Calculation';
import { DrawingCard } from './DrawingCard';
import { PinnedDrawing } from './PinnedDrawing';
import { ResultDrawing } from './ResultDrawing';
import type { ResultsTab } from './resultsItems';
import { ResultsList } from './ResultsList';
import type { DrawingSelection } from './useDrawingSelection';

/** Shares of the screen's height. */
const CARD_HEIGHT_RATIO = 0.34;
const PINNED_HEIGHT_RATIO = 0.24;
const MIN_CARD_HEIGHT = 210;

interface ResultsLayoutProps {
  calculation: Calculation;
  tab: ResultsTab;
  selection: DrawingSelection;
  summary: ReactElement;
  tabBar: ReactElement;
}

/** The drawing scrolls away with the list, and comes back for a selected row. */
export function StackedResults({ summary, tabBar, ...listProps }: ResultsLayoutProps) {
  const { calculation, selection } = listProps;
  const frame = useSafeAreaFrame();
  const pinnedHeight = selection.views.length > 0 ? frame.height * PINNED_HEIGHT_RATIO : 0;
  const cardHeight = Math.max(MIN_CARD_HEIGHT, frame.height * CARD_HEIGHT_RATIO);
  const [cardBottom, setCardBottom] = useState(Infinity);
  const [isCardScrolledAway, setIsCardScrolledAway] = useState(false);
  const isPinned = isCardScrolledAway && pinnedHeight > 0 && selection.selectedKey !== undefined;

  const header = (
    <>
      <View onLayout={({ nativeEvent }) => setCardBottom(nativeEvent.layout.height)}>
        {summary}
        <DrawingCard selection={selection} style={[styles.card, { height: cardHeight }]}>
          {!isPinned && <ResultDrawing calculation={calculation} selection={selection} />}
        </DrawingCard>
      </View>
      {tabBar}
    </>
  );
  return (
    <View style={styles.column}>
      <View style={styles.stack}>
        <ResultsList
          {...listProps}
          header={header}
          width={Math.min(frame.width, MAX_CONTENT_WIDTH)}
          coveredHeight={pinnedHeight}
          onScroll={({ nativeEvent }) =>
            setIsCardScrolledAway(nativeEvent.contentOffset.y > cardBottom - pinnedHeight)
          }
        />
      </View>
      {isPinned && (
        <PinnedDrawing calculation={calculation} selection={selection} height={pinnedHeight} />
      )}
    </View>
  );
}

/** On a wide screen, the drawing stays beside the list. */
export function SideBySideResults({ summary, tabBar, ...listProps }: ResultsLayoutProps) {
  const { calculation, selection } = listProps;
  const { width } = useSafeAreaFrame();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View style={styles.drawingColumn}>
          {summary}
          <DrawingCard selection={selection} style={styles.column}>
            <ResultDrawing calculation={calculation} selection={selection} />
          </DrawingCard>
        </View>
      </View>
      <View style={styles.column}>
        <ResultsList {...listProps} header={tabBar} width={width / 2} coveredHeight={0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  drawingColumn: { flex: 1, paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
  card: { marginBottom: 10 },
});
