import { Fragment, useState } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../constants/theme';
import type { TextVariant } from '../constants/typography';
import { useTextStyle } from '../hooks/useTextStyle';
import { toSpokenText } from '../modules/units';
import { AppText } from './AppText';

/** Added to each space, so that `11' 1"` never reads as `11'1"`. */
const EXTRA_SPACE_EMS = 0.1;

/** Upper bounds of Barlow Semi Condensed's advance widths, in ems. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/ /, 0.21 + EXTRA_SPACE_EMS],
  [/['.,ijl]/, 0.27],
  [/["°:\-²³()frt]/, 0.39],
  [/[\d/×÷+−=a-ln-vx-z]/, 0.54],
];
const WIDEST_CHARACTER_EMS = 0.82;

function estimateWidthInEms(text: string): number {
  return [...text].reduce((width, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? WIDEST_CHARACTER_EMS);
  }, 0);
}

interface FigureTextProps {
  children: string;
  variant?: Extract<TextVariant, `figure${string}`>;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A measurement on one line. It shrinks to the width it is given, and is never truncated. */
export function FigureText({ children, variant = 'figure', color, align, style }: FigureTextProps) {
  const { fontSize: fullFontSize } = useTextStyle(variant);
  const fullWidth = Math.ceil(estimateWidthInEms(children) * fullFontSize);
  const [layout, setLayout] = useState({ fullWidth, width: fullWidth });
  // A width measured for other text says nothing about the room that this text has.
  const fitRatio = layout.fullWidth === fullWidth ? Math.min(1, layout.width / fullWidth) : 1;
  const fontSize = fullFontSize * fitRatio;

  return (
    <View
      key={fullWidth}
      style={[styles.box, { width: fullWidth }, style]}
      onLayout={({
        nativeEvent: {
          layout: { width },
        },
      }) => {
        const needsMeasuredWidth = width < fullWidth - 1 || fitRatio < 1;
        if (width > 0 && needsMeasuredWidth) setLayout({ fullWidth, width });
      }}
    >
      <AppText
        variant={variant}
        color={color}
        align={align}
        aria-label={toSpokenText(children)}
        style={{ fontSize }}
      >
        {children.split(' ').map((word, index) => (
          <Fragment key={index}>
            {index > 0 && <Text style={{ letterSpacing: fontSize * EXTRA_SPACE_EMS }}> </Text>}
            {word}
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', flexShrink: 1 },
});
