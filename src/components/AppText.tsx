import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { useTextStyle } from '../hooks/useTextStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the font scale where the space is fixed, as on a key or a tab. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color,
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = useTextStyle(variant, color, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, { textAlign: align }, style]}
      {...textProps}
    />
  );
}
