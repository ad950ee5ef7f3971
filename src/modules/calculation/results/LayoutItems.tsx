import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useFontScale } from '../../../hooks/useFontScale';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition, TableCell } from './listItem';

/** Holds `419-15/16"`. */
const MIN_MARK_WIDTH = 80;
const MAX_MARKS_PER_LINE = 4;

export function LayoutTitle({ title, note }: { title: string; note: string }) {
  const styles = useStyles();
  return (
    <CardRow position={{ isFirst: true, isLast: false }}>
      <View accessible aria-label={toSpokenText(`${title}. ${note}`)} style={styles.title}>
        <AppText variant="label">{title}</AppText>
        <ProseText variant="caption" color="textMuted">
          {note}
        </ProseText>
      </View>
    </CardRow>
  );
}

interface LayoutMarksProps {
  /** Each piece's mark, with its running tape measurement. */
  marks: TableCell[];
  position: CardPosition;
  cardWidth: number;
}

export function LayoutMarks({ marks, position, cardWidth }: LayoutMarksProps) {
  const styles = useStyles();
  const fittingCount = (cardWidth - 2 * ROW_PADDING) / (MIN_MARK_WIDTH * useFontScale());
  const marksPerLine = Math.min(MAX_MARKS_PER_LINE, Math.max(1, Math.floor(fittingCount)));
  return (
    <View style={[styles.marks, position.isLast && styles.lastMarks]}>
      {marks.map(({ label, text }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${label} at ${toSpokenText(text)}`}
          style={[styles.mark, { width: `${100 / marksPerLine}%` }]}
        >
          <AppText variant="captionStrong" color="timber">
            {label}
          </AppText>
          <FigureText variant="figureSmall">{text}</FigureText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { gap: 1, paddingHorizontal: ROW_PADDING, paddingVertical: 10 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: ROW_PADDING,
    backgroundColor: colors.surface,
  },
  lastMarks: {
    marginBottom: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  mark: { paddingTop: 10, paddingRight: SPACING.xs },
}));
