import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_LABEL_SCALE = 1.5;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron: pressing the chip offers choices. */
  hasMenu?: boolean;
  /** For a chip on a card or a field, where the default color would not show. */
  isRaised?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu = false,
  isRaised = false,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const restingColor = isRaised ? colors.surfaceRaised : colors.surface;
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : restingColor }, style]}
    >
      <AppText
        variant="secondaryStrong"
        color={contentColor}
        numberOfLines={1}
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <ChevronDown size={16} color={colors[contentColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
