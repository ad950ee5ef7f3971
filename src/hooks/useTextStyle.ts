import type { TextStyle } from 'react-native';

import type { ColorName } from '../constants/theme';
import { type TextVariant, TYPE_STYLES } from '../constants/typography';
import { useFontScale } from './useFontScale';
import { useTheme } from './useTheme';

type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

/** The style already includes the font scale, so its element sets `allowFontScaling={false}`. */
export function useTextStyle(
  variant: TextVariant,
  color: ColorName = 'text',
  maxScale = Infinity,
): ScaledTextStyle {
  const { colors } = useTheme();
  const typeStyle = TYPE_STYLES[variant];
  const scale = Math.min(useFontScale(), typeStyle.maxScale, maxScale);
  return {
    color: colors[color],
    fontFamily: typeStyle.fontFamily,
    fontSize: typeStyle.fontSize * scale,
    lineHeight: typeStyle.lineHeight * scale,
    fontVariant: variant.startsWith('figure') ? ['tabular-nums'] : undefined,
  };
}
