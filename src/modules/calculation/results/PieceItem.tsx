import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { MarkBadge } from '../../../components/MarkBadge';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useTheme } from '../../../hooks/useTheme';
import type { PieceRow } from '../../calculators';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition } from './listItem';
import { useCopyValue } from './useCopyValue';

interface PieceItemProps {
  piece: PieceRow;
  position: CardPosition;
  isSelected: boolean;
  onPress: () => void;
  onOpenCutCard: () => void;
}

export function PieceItem({ piece, position, isSelected, onPress, onOpenCutCard }: PieceItemProps) {
  const { colors } = useTheme();
  const copyValue = useCopyValue();
  const isStacked = useIsLargeText();
  const { mark, name, quantity, size, lengthText, tapeText } = piece;

  return (
    <CardRow position={position} isSelected={isSelected}>
      <Touchable
        aria-label={`${name} ${mark}, ${toSpokenText(`${lengthText}, ${quantity}, ${size}`)}`}
        aria-selected={isSelected}
        accessibilityHint="Marks it in the drawing. Hold to copy."
        onPress={onPress}
        onLongPress={() => copyValue(lengthText)}
        style={styles.body}
      >
        <MarkBadge mark={mark} />
        <View style={styles.grown}>
          <View style={!isStacked && styles.line}>
            <AppText variant="label" style={!isStacked && styles.grown}>
              {name}
            </AppText>
            <FigureText
              color={isSelected ? 'accentText' : 'text'}
              align={isStacked ? 'left' : 'right'}
              style={!isStacked && styles.value}
            >
              {lengthText}
            </FigureText>
          </View>
          <View style={isStacked ? styles.stackedDetails : styles.line}>
            <ProseText
              variant="caption"
              color="textMuted"
              style={!isStacked && styles.grown}
            >{`${quantity} · ${size}`}</ProseText>
            {tapeText !== undefined && (
              <AppText variant="caption" color="textMuted">
                {tapeText}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      {isSelected && (
        <Touchable
          aria-label={`Open cut card for ${mark}`}
          onPress={onOpenCutCard}
          style={[styles.cutCardLink, { borderTopColor: colors.border }]}
        >
          <AppText variant="secondaryStrong" color="accentText" maxScale={1.5} style={styles.grown}>
            Open cut card
          </AppText>
          <ChevronRight size={20} color={colors.accentText} />
        </Touchable>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps the tape length next to the length that it repeats.
  stackedDetails: { flexDirection: 'column-reverse' },
  grown: { flex: 1 },
  value: { maxWidth: '58%' },
  cutCardLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: ROW_PADDING,
    borderTopWidth: 1,
  },
});
