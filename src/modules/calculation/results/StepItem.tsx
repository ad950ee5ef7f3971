import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { MarkBadge } from '../../../components/MarkBadge';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { Step } from '../../calculators';
import { GlossaryText } from '../../knowledge';
import { toSpokenText } from '../../units';
import { ROW_PADDING } from './CardRow';

interface StepItemProps {
  number: number;
  step: Step;
  isSelected: boolean;
  onPress: () => void;
}

export function StepItem({ number, step, isSelected, onPress }: StepItemProps) {
  const styles = useStyles();
  const { label, explanation, formula, workedFormula, text } = step;
  const spokenWork = [formula, workedFormula, text].filter(Boolean).join(', equals ');
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        aria-label={`Step ${number}, ${label}`}
        aria-selected={isSelected}
        accessibilityHint="Marks it in the drawing."
        onPress={onPress}
        style={styles.title}
      >
        <MarkBadge mark={String(number)} />
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <GlossaryText variant="secondary">{explanation}</GlossaryText>
      <View accessible aria-label={toSpokenText(spokenWork)} style={styles.work}>
        <AppText variant="secondary" color="textMuted">
          {formula}
        </AppText>
        {workedFormula !== undefined && workedFormula !== text && (
          <ProseText variant="secondary" color="dimension">
            {`= ${workedFormula}`}
          </ProseText>
        )}
        <FigureText color={isSelected ? 'accentText' : 'text'}>{`= ${text}`}</FigureText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    padding: ROW_PADDING,
    paddingTop: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.selection },
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  work: {
    gap: 2,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.background,
  },
}));
