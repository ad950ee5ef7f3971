import { TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { MAX_ENTRY_LENGTH } from '../../../constants/arithmetic';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useSettings } from '../../../hooks/useSettings';
import { useTextInputProps } from '../../../hooks/useTextInputProps';
import { formatTokens } from '../../calculators';
import type { ArithmeticAction, ArithmeticState } from './arithmeticReducer';
import type { Readout } from './describeReadout';
import { speakExpression } from './speakExpression';
import { useIsShortScreen } from './useIsShortScreen';

/** The keypad leaves little height, and these figures start large. */
const MAX_TEXT_SCALE = 1.25;

/** The width of a digit in the figures' font. */
const CHARACTER_WIDTH_EMS = 0.54;

interface DisplayProps {
  state: ArithmeticState;
  readout: Readout;
  onAction: (action: ArithmeticAction) => void;
}

/** The sum being typed, and under it its running result or what is wrong with it. */
export function Display({ state, readout, onAction }: DisplayProps) {
  const styles = useStyles();
  const { settings } = useSettings();
  const inputProps = useTextInputProps('figure', MAX_TEXT_SCALE);
  const isCompact = useIsShortScreen();
  const { unitSystem } = settings;
  const tokenTexts = formatTokens(state.tokens, settings);
  // The field moves to a line of its own only once its text needs the room.
  const entryWidth = (state.entry.length + 2) * CHARACTER_WIDTH_EMS * inputProps.style.fontSize;
  const example = unitSystem === 'metric' ? '2.4 m + 450' : `12' 6-3/8" + 44`;
  return (
    <View
      style={[
        styles.display,
        isCompact && styles.compactDisplay,
        readout.status === 'error' && styles.refused,
      ]}
    >
      <View style={styles.expression}>
        {/* One element for each token, so that a line never breaks inside a length. */}
        {tokenTexts.map((text, index) => (
          <ProseText
            key={index}
            variant="figure"
            maxScale={MAX_TEXT_SCALE}
            aria-label={speakExpression(text)}
            style={styles.token}
          >
            {text}
          </ProseText>
        ))}
        <TextInput
          {...inputProps}
          aria-label="Number or sum"
          value={state.entry}
          placeholder={tokenTexts.length === 0 ? `Such as ${example}` : undefined}
          onChangeText={(text) => onAction({ type: 'setEntry', text })}
          onKeyPress={({ nativeEvent: { key } }) => {
            // An empty field reports no text change, but the sum before it can still be shortened.
            if (key === 'Backspace' && state.entry === '') onAction({ type: 'backspace' });
          }}
          onSubmitEditing={() => onAction({ type: 'equals', unitSystem })}
          submitBehavior="submit"
          maxLength={MAX_ENTRY_LENGTH}
          showSoftInputOnFocus={false}
          disableKeyboardShortcuts
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          style={[inputProps.style, styles.entry, { flexBasis: entryWidth }]}
        />
      </View>
      <View testID="readout" style={isCompact ? styles.compactReadout : styles.readout}>
        {readout.status === 'error' && (
          <AppText role="alert" variant="secondaryStrong" color="error" maxScale={MAX_TEXT_SCALE}>
            {readout.message}
          </AppText>
        )}
        {readout.status === 'result' && (
          <>
            <FigureText
              variant={isCompact ? 'figure' : 'figureLarge'}
              color="accentText"
              align="right"
              style={styles.result}
            >
              {readout.text}
            </FigureText>
            <ProseText
              variant={isCompact ? 'caption' : 'secondary'}
              color="textMuted"
              align="right"
              maxScale={MAX_TEXT_SCALE}
              aria-label={speakExpression(readout.otherForms)}
            >
              {readout.otherForms}
            </ProseText>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  display: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  compactDisplay: { paddingBottom: SPACING.xs },
  refused: { borderColor: colors.error },
  expression: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  token: { flexShrink: 1, paddingVertical: SPACING.xs },
  entry: { flexGrow: 1, minWidth: 0, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
  readout: { minHeight: 60, justifyContent: 'center' },
  compactReadout: {
    minHeight: 30,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  result: { alignSelf: 'flex-end' },
}));
