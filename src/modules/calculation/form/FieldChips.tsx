import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTheme } from '../../../hooks/useTheme';
import type { PitchUnit } from '../../../models/Quantity';
import type { FormAction } from './formReducer';
import type { FieldView } from './formView';

const PITCH_UNITS: Record<PitchUnit, { label: string; spokenLabel: string; next: PitchUnit }> = {
  risePer12: { label: '/12', spokenLabel: 'rise per 12', next: 'degrees' },
  degrees: { label: '°', spokenLabel: 'degrees', next: 'risePer1000' },
  risePer1000: { label: '/1000', spokenLabel: 'rise per 1000', next: 'risePer12' },
};

interface FieldChipProps {
  spokenLabel: string;
  onPress: () => void;
  children: ReactNode;
}

function FieldChip({ spokenLabel, onPress, children }: FieldChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.chip}>
      {children}
    </Touchable>
  );
}

interface FieldChipsProps {
  field: FieldView;
  fieldKey: string;
  dispatch: (action: FormAction) => void;
}

/** Each press steps to the next pitch unit or alternative, and converts the value. */
export function FieldChips({ field, fieldKey, dispatch }: FieldChipsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = field.pitchUnit && PITCH_UNITS[field.pitchUnit];
  const alternative = field.nextAlternative;
  if (!unit && !alternative) return null;

  return (
    <View style={styles.chips}>
      {unit && (
        <FieldChip
          spokenLabel={`Unit of ${field.label.toLowerCase()}: ${unit.spokenLabel}`}
          onPress={() => dispatch({ type: 'selectPitchUnit', fieldKey, pitchUnit: unit.next })}
        >
          <AppText variant="figureSmall" maxScale={1.2}>
            {unit.label}
          </AppText>
          <ChevronsUpDown size={15} color={colors.textMuted} />
        </FieldChip>
      )}
      {alternative && (
        <FieldChip
          spokenLabel={`Switch to ${alternative.label.toLowerCase()}`}
          onPress={() =>
            dispatch({ type: 'selectAlternative', fieldKey, inputKey: alternative.key })
          }
        >
          <ArrowLeftRight size={15} color={colors.textMuted} />
          <AppText variant="captionStrong" maxScale={1.2} style={styles.alternativeLabel}>
            {alternative.label}
          </AppText>
        </FieldChip>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', gap: SPACING.xs, marginLeft: 'auto' },
  chip: {
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  alternativeLabel: { maxWidth: 94 },
}));
