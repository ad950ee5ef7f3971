import { Platform, type TextInputProps } from 'react-native';

import type { TextVariant } from '../constants/typography';
import { useTextStyle } from './useTextStyle';
import { useTheme } from './useTheme';

/** A hex alpha of 35%. Android paints the highlight as given, and iOS fades it by itself. */
const HIGHLIGHT_ALPHA = Platform.OS === 'android' ? '59' : '';

/** The props that give a `TextInput` the theme's font and colors. */
export function useTextInputProps(variant: TextVariant, maxScale?: number) {
  const { name, colors } = useTheme();
  // A line height would push a single line of text off center on iOS.
  const { color, fontFamily, fontSize, fontVariant } = useTextStyle(variant, 'text', maxScale);
  return {
    allowFontScaling: false,
    keyboardAppearance: name,
    placeholderTextColor: colors.textMuted,
    selectionColor: colors.accent + HIGHLIGHT_ALPHA,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    style: { color, fontFamily, fontSize, fontVariant, padding: 0 },
  } satisfies TextInputProps;
}
