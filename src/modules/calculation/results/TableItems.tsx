import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition, ColumnLayout, TableCell } from './listItem';

const NUMBER_WIDTH = 28;
const MAX_NUMBER_SCALE = 1.2;

/** What a row's padding and station number take from the card's width. */
export const TABLE_MARGIN_WIDTH = 2 * ROW_PADDING + NUMBER_WIDTH;

function getCellSize({ isWrapped, widthRatios }: ColumnLayout, index: number): ViewStyle {
  const ratio = widthRatios[index] ?? 1;
  return isWrapped ? { width: `${100 * ratio}%` } : { flex: ratio * 100 };
}

interface TableHeaderProps {
  labels: string[];
  columns: ColumnLayout;
  isFirst: boolean;
}

export function TableHeader({ labels, columns, isFirst }: TableHeaderProps) {
  return (
    <CardRow position={{ isFirst, isLast: false }}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <AppText variant="captionStrong" color="textMuted" style={styles.number}>
          #
        </AppText>
        {labels.map((label, index) => (
          <View key={label} style={[styles.cell, getCellSize(columns, index)]}>
            <AppText variant="captionStrong" color="textMuted" align="right">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </CardRow>
  );
}

interface StationItemProps {
  number: number;
  cells: TableCell[];
  position: CardPosition;
  columns: ColumnLayout;
  isSelected: boolean;
  onPress: () => void;
}

export function StationItem(props: StationItemProps) {
  const { number, cells, position, columns, isSelected, onPress } = props;
  const isCellWide = columns.isWrapped && columns.widthRatios[0] === 1;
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
          {cells.map(({ label, text }, index) => (
            <View
              key={label}
              style={[styles.cell, isCellWide && styles.wideCell, getCellSize(columns, index)]}
            >
              {columns.isWrapped && (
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
  station: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  number: { minWidth: NUMBER_WIDTH },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingLeft: SPACING.sm },
  wideCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
