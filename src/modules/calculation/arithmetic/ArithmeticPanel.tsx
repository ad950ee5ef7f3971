import { useEffect, useRef, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useUnsavedWork } from '../UnsavedWorkProvider';
import { ArithmeticKeypad } from './ArithmeticKeypad';
import { describeReadout, type Readout } from './describeReadout';
import { Display } from './Display';
import { speakExpression } from './speakExpression';
import { Tape } from './Tape';
import { useIsShortScreen } from './useIsShortScreen';

function describeAnnouncement(readout: Readout): string | undefined {
  if (readout.status === 'blank') return undefined;
  return readout.status === 'error' ? readout.message : speakExpression(readout.text);
}

/** Feet-inch-fraction arithmetic: the tape, the current sum, and a keypad with operators. */
export function ArithmeticPanel() {
  const { settings } = useSettings();
  const { haptics } = useServices();
  const { getState, dispatch, subscribe } = useUnsavedWork().arithmeticStore;
  const state = useSyncExternalStore(subscribe, getState);
  const scrollViewRef = useRef<ScrollView>(null);
  const isShortScreen = useIsShortScreen();
  const readout = describeReadout(state, settings);
  const isTyping = state.entry !== '' && !state.isRefused;
  const hasError = readout.status === 'error';

  useAnnouncement(isTyping ? undefined : describeAnnouncement(readout));
  useEffect(() => {
    if (hasError) haptics.playError();
  }, [hasError, haptics]);

  const scrollToDisplay = () => {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  };
  useEffect(scrollToDisplay, [state]);

  return (
    <View style={styles.panel}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToDisplay}
        contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}
      >
        <Tape lines={state.tape} onAction={dispatch} />
        <Display state={state} readout={readout} onAction={dispatch} />
      </ScrollView>
      <ArithmeticKeypad unitSystem={settings.unitSystem} onAction={dispatch} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compactContent: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
