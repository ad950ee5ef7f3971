import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { ResultRow } from '../../calculators';
import { toSpokenText } from '../../units';
import { CardRow, ROW_PADDING } from './CardRow';
import type { CardPosition } from './listItem';
import { useCopyValue } from './useCopyValue';

/** A longer formula runs under the value too, instead of wrapping beside it. */
const MAX_SHORT_FORMULA_LENGTH = 32;

interface ResultItemProps {
  result: ResultRow;
  position: CardPosition;
  isSelected: boolean;
  onPress: () => void;
}

export function ResultItem({ result, position, isSelected, onPress }: ResultItemProps) {
  const copyValue = useCopyValue();
  const isStacked = useIsLargeText();
  const { label, text, hint, formulaNote, hawkindaleCode, squarePair, bevelNote } = result;
  const squareText = squarePair && `${squarePair} on the square`;
  const spokenParts = [label, toSpokenText(text), squareText, hint, bevelNote];
  const isFormulaBesideValue = !isStacked && formulaNote.length <= MAX_SHORT_FORMULA_LENGTH;
  const formula = (
    <AppText variant="caption" color="textMuted">
      {formulaNote}
    </AppText>
  );

  return (
    <CardRow position={position} isSelected={isSelected}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        accessibilityHint="Marks it in the drawing. Hold to copy."
        onPress={onPress}
        onLongPress={() => copyValue(text)}
        style={styles.body}
      >
        <View style={!isStacked && styles.columns}>
          <View style={!isStacked && styles.description}>
            <AppText variant="label">
              {label}
              {hawkindaleCode !== undefined && (
                <AppText variant="captionStrong" color="dimension">{`  ${hawkindaleCode}`}</AppText>
              )}
            </AppText>
            {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
            {isFormulaBesideValue && formula}
          </View>
          <View style={!isStacked && styles.value}>
            <FigureText
              color={isSelected ? 'accentText' : 'text'}
              align={isStacked ? 'left' : 'right'}
            >
              {text}
            </FigureText>
            {squarePair !== undefined && (
              <AppText variant="caption" color="textMuted">
                {`Square ${squarePair}`}
              </AppText>
            )}
          </View>
        </View>
        {!isFormulaBesideValue && formula}
        {bevelNote !== undefined && (
          <ProseText variant="caption" color="accentText">
            {bevelNote}
          </ProseText>
        )}
      </Touchable>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  body: { gap: 2, paddingHorizontal: ROW_PADDING, paddingVertical: 10 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  description: { flex: 1, gap: 1 },
  value: { maxWidth: '55%', alignItems: 'flex-end' },
});
