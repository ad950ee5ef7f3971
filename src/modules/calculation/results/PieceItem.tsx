import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { MarkBadge } from '../../../components/MarkBadge';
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
        style={[styles.body, !isStacked && styles.columns]}
      >
        <View style={[styles.columns, !isStacked && styles.grown]}>
          <MarkBadge mark={mark} />
          <View style={styles.grown}>
            <AppText variant="label">{name}</AppText>
            <View style={styles.details}>
              <AppText variant="caption" color="textMuted">
                {quantity}
              </AppText>
              <AppText variant="captionStrong" color="textMuted">
                {size}
              </AppText>
            </View>
          </View>
        </View>
        <View style={!isStacked && styles.value}>
          <FigureText
            color={isSelected ? 'accentText' : 'text'}
            align={isStacked ? 'left' : 'right'}
          >
            {lengthText}
          </FigureText>
          {tapeText !== undefined && (
            <AppText variant="caption" color="textMuted">
              {tapeText}
            </AppText>
          )}
        </View>
      </Touchable>
      {isSelected && (
        <Touchable
          aria-label={`Open cut card for ${mark}`}
          onPress={onOpenCutCard}
          style={[styles.cutCardLink, { borderTopColor: colors.border }]}
        >
          <AppText variant="secondaryStrong" color="accentText" style={styles.grown}>
            Open cut card
          </AppText>
          <ChevronRight size={20} color={colors.accentText} />
        </Touchable>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  grown: { flex: 1 },
  value: { maxWidth: '48%', alignItems: 'flex-end' },
  cutCardLink: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: ROW_PADDING,
    borderTopWidth: 1,
  },
});
