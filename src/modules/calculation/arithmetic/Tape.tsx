import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import { formatOperand, formatTokens } from '../../calculators';
import type { ArithmeticAction, TapeLine } from './arithmeticReducer';
import { speakExpression } from './speakExpression';
import { useIsShortScreen } from './useIsShortScreen';

const EMPTY_MESSAGE = 'Answers stay here. Tap one to reuse it.';

interface TapeProps {
  lines: TapeLine[];
  onAction: (action: ArithmeticAction) => void;
}

/** Finished sums, newest last. Pressing one puts its exact result into the current sum. */
export const Tape = memo(function Tape({ lines, onAction }: TapeProps) {
  const styles = useStyles();
  const { settings } = useSettings();
  const isLargeText = useIsLargeText();
  const hasRoomForIcon = !useIsShortScreen() && !isLargeText;
  if (lines.length === 0) {
    if (hasRoomForIcon) return <EmptyState icon={ReceiptText} message={EMPTY_MESSAGE} />;
    return (
      <View style={styles.empty}>
        <AppText variant="secondary" color="textMuted" align="center" maxScale={1.4}>
          {EMPTY_MESSAGE}
        </AppText>
      </View>
    );
  }
  return (
    <Card>
      {lines.map(({ id, tokens, result, unitSystem }) => {
        const lineSettings = { ...settings, unitSystem };
        const tokenTexts = formatTokens(tokens, lineSettings);
        const resultText = formatOperand(result, lineSettings);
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
                <ProseText key={index} variant="secondary" color="textMuted">
                  {text}
                </ProseText>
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
  expression: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  inlineExpression: { flex: 1, columnGap: SPACING.xs },
  result: { maxWidth: '60%' },
  stackedResult: { alignSelf: 'flex-end' },
}));
