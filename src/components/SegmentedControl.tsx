import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const MAX_LABEL_SCALE = 1.4;

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches the content below the control, and `radio` picks a value. */
  role?: 'tab' | 'radio';
  /** Recesses the track and accents the selection, so that both show on a card. */
  isOnCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isOnCard = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedTextColor = isOnCard ? 'onAccent' : 'text';
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isOnCard && styles.recessedTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && (isOnCard ? styles.accented : styles.selected)]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? selectedTextColor : 'textMuted'}
              align="center"
              maxScale={MAX_LABEL_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  recessedTrack: { backgroundColor: colors.background },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  accented: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.surfaceRaised },
}));
