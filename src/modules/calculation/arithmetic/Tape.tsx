import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FigureText } from '../../../components/FigureText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import { formatOperand, formatTokens } from '../../calculators';
import type { ArithmeticAction, TapeLine } from './arithmeticReducer';
import { speakExpression } from './speakExpression';

interface TapeProps {
  lines: TapeLine[];
  onAction: (action: ArithmeticAction) => void;
}

/** Finished sums, newest last. Pressing one puts its exact result into the current sum. */
export const Tape = memo(function Tape({ lines, onAction }: TapeProps) {
  const styles = useStyles();
  const { settings } = useSettings();
  const isLargeText = useIsLargeText();
  if (lines.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText variant="secondary" color="textMuted" align="center" maxScale={1.4}>
          Answers stay here. Tap one to reuse it.
        </AppText>
      </View>
    );
  }
  return (
    <Card>
      {lines.map(({ id, tokens, result }) => {
        const tokenTexts = formatTokens(tokens, settings);
        const resultText = formatOperand(result, settings);
        return (
          <Touchable
            key={id}
            aria-label={`${speakExpression(tokenTexts.join(' '))} equals ${speakExpression(resultText)}`}
            accessibilityHint="Uses this answer in the current sum"
            onPress={() => onAction({ type: 'reuse', operand: result })}
            style={[styles.line, isLargeText && styles.stackedLine]}
          >
            <View aria-hidden style={[styles.expression, !isLargeText && styles.inlineExpression]}>
              {tokenTexts.map((text, index) => (
                <AppText key={index} variant="secondary" color="textMuted">
                  {text}
                </AppText>
              ))}
            </View>
            <FigureText align="right" style={isLargeText ? styles.stackedResult : styles.result}>
              {resultText}
            </FigureText>
          </Touchable>
        );
      })}
    </Card>
  );
});

const useStyles = createStylesHook(() => ({
  empty: { flexGrow: 1, justifyContent: 'center' },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stackedLine: { flexDirection: 'column', alignItems: 'stretch' },
  expression: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  inlineExpression: { flex: 1 },
  result: { maxWidth: '60%' },
  stackedResult: { alignSelf: 'flex-end' },
}));
