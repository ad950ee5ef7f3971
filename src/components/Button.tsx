import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { Icon } from '../models/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  destructive: { background: 'error', content: 'onError' },
  text: { content: 'accentText' },
} satisfies Record<string, ButtonColors>;

const MAX_LABEL_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: LeadingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { background, content }: ButtonColors = isDisabled
    ? { background: enabledColors.background && 'surfaceRaised', content: 'textMuted' }
    : enabledColors;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && LeadingIcon && <LeadingIcon color={colors[content]} size={22} />}
      <AppText
        variant="heading"
        color={content}
        align="center"
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
