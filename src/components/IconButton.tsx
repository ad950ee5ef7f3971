import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { Icon } from '../models/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** Fills the icon with the accent color, as for a set star. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'textMuted',
  size = 24,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <ButtonIcon
        size={size}
        color={isFilled ? colors.accent : colors[color]}
        fill={isFilled ? colors.accent : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
