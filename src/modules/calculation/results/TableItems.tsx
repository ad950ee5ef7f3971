import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition, TableCell } from './listItem';

/** Holds `11' 11-15/16"` with only slight shrinking. */
const MIN_CELL_WIDTH = 76;
const NUMBER_WIDTH = 28;
const MAX_NUMBER_SCALE = 1.2;

/** Columns that do not fit the card's width continue on another line, split evenly. */
function useCellsPerLine(columnCount: number, cardWidth: number): number {
  const cellsWidth = cardWidth - 2 * ROW_PADDING - NUMBER_WIDTH;
  const fittingCount = Math.max(1, Math.floor(cellsWidth / (MIN_CELL_WIDTH * useFontScale())));
  return Math.ceil(columnCount / Math.ceil(columnCount / fittingCount));
}

interface TableHeaderProps {
  labels: string[];
  cardWidth: number;
}

/** Cells that wrap carry their own labels, so the header then names only the station. */
export function TableHeader({ labels, cardWidth }: TableHeaderProps) {
  const isWrapped = useCellsPerLine(labels.length, cardWidth) < labels.length;
  return (
    <CardRow position={{ isFirst: true, isLast: false }}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <AppText variant="captionStrong" color="textMuted" style={!isWrapped && styles.number}>
          {isWrapped ? 'Station' : '#'}
        </AppText>
        {!isWrapped &&
          labels.map((label) => (
            <AppText
              key={label}
              variant="captionStrong"
              color="textMuted"
              align="right"
              style={styles.headerCell}
            >
              {label}
            </AppText>
          ))}
      </View>
    </CardRow>
  );
}

interface StationItemProps {
  number: number;
  cells: TableCell[];
  position: CardPosition;
  cardWidth: number;
  isSelected: boolean;
  onPress: () => void;
}

export function StationItem(props: StationItemProps) {
  const { number, cells, position, cardWidth, isSelected, onPress } = props;
  const cellsPerLine = useCellsPerLine(cells.length, cardWidth);
  const spokenCells = cells.map(({ label, text }) => `${label} ${toSpokenText(text)}`);
  return (
    <CardRow position={position} isSelected={isSelected}>
      <Touchable
        aria-label={[`Station ${number}`, ...spokenCells].join(', ')}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.row, styles.station]}
      >
        <AppText
          variant="secondaryStrong"
          color={isSelected ? 'accentText' : 'timber'}
          maxScale={MAX_NUMBER_SCALE}
          style={styles.number}
        >
          {number}
        </AppText>
        <View style={styles.cells}>
          {cells.map(({ label, text }) => (
            <View key={label} style={[styles.cell, { width: `${100 / cellsPerLine}%` }]}>
              {cellsPerLine < cells.length && (
                <AppText variant="caption" color="textMuted" align="right">
                  {label}
                </AppText>
              )}
              <FigureText
                variant="figureSmall"
                color={isSelected ? 'accentText' : 'text'}
                align="right"
              >
                {text}
              </FigureText>
            </View>
          ))}
        </View>
      </Touchable>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.sm },
  header: { alignItems: 'flex-end' },
  headerCell: { flex: 1, paddingLeft: SPACING.xs },
  station: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  number: { minWidth: NUMBER_WIDTH },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingLeft: SPACING.xs },
});
