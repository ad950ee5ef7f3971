import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition, TableCell } from './listItem';

const NUMBER_WIDTH = 28;
const MAX_NUMBER_SCALE = 1.2;

/** What a row's padding and station number take from the card's width. */
export const TABLE_MARGIN_WIDTH = 2 * ROW_PADDING + NUMBER_WIDTH;

export function TableHeader({ labels, isFirst }: { labels: string[]; isFirst: boolean }) {
  return (
    <CardRow position={{ isFirst, isLast: false }}>
      <View aria-hidden style={[styles.row, styles.header]}>
        <AppText variant="captionStrong" color="textMuted" style={styles.number}>
          #
        </AppText>
        {labels.map((label) => (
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
  cellsPerLine: number;
  isSelected: boolean;
  onPress: () => void;
}

export function StationItem(props: StationItemProps) {
  const { number, cells, position, cellsPerLine, isSelected, onPress } = props;
  const isCellWide = cellsPerLine === 1 && cells.length > 1;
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
            <View
              key={label}
              style={[
                styles.cell,
                isCellWide && styles.wideCell,
                { width: `${100 / cellsPerLine}%` },
              ]}
            >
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
  wideCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
