import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { MarkBadge } from '../../../components/MarkBadge';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { PieceRow } from '../../calculators';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition } from './listItem';
import { useCopyValue } from './useCopyValue';

interface PieceItemProps {
  piece: PieceRow;
  position: CardPosition;
  isSelected: boolean;
  onToggleSelection: () => void;
  onOpenCutCard: () => void;
}

export function PieceItem(props: PieceItemProps) {
  const { piece, position, isSelected, onToggleSelection, onOpenCutCard } = props;
  const copyValue = useCopyValue();
  const isStacked = useIsLargeText();
  const { mark, name, quantity, size, lengthText, tapeText } = piece;

  return (
    <CardRow position={position} isSelected={isSelected}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Show ${mark} in the drawing`}
          aria-selected={isSelected}
          onPress={onToggleSelection}
          style={styles.mark}
        >
          <MarkBadge mark={mark} />
        </Touchable>
        <Touchable
          aria-label={`${name} ${mark}, ${toSpokenText(`${lengthText}, ${quantity}, ${size}`)}`}
          accessibilityHint="Opens its cut card. Hold to copy."
          onPress={onOpenCutCard}
          onLongPress={() => copyValue(lengthText)}
          style={styles.body}
        >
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
        </Touchable>
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  mark: { justifyContent: 'center', paddingLeft: ROW_PADDING, paddingRight: SPACING.md },
  body: { flex: 1, paddingRight: ROW_PADDING, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps the tape length next to the length that it repeats.
  stackedDetails: { flexDirection: 'column-reverse' },
  grown: { flex: 1 },
  value: { maxWidth: '58%' },
});
