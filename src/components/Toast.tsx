import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ToastOptions } from '../hooks/useToast';
import { toSpokenText } from '../modules/units';
import { AppText } from './AppText';
import { Button } from './Button';

const DEFAULT_DURATION_MS = 4000;

interface ToastProps extends ToastOptions {
  id: number;
  onDismiss: (id: number) => void;
}

export function Toast({
  id,
  message,
  action,
  durationMs = DEFAULT_DURATION_MS,
  onDismiss,
}: ToastProps) {
  const styles = useStyles();
  useAnnouncement(toSpokenText(message));

  useEffect(() => {
    const timeout = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timeout);
  }, [id, durationMs, onDismiss]);

  return (
    <View role="alert" style={[styles.toast, !action && styles.passive]}>
      <AppText variant="secondary" numberOfLines={4} maxScale={1.6} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <>
          <Button
            label={action.label}
            variant="text"
            onPress={() => {
              onDismiss(id);
              action.onPress();
            }}
          />
          <CountdownBar durationMs={durationMs} />
        </>
      )}
    </View>
  );
}

function CountdownBar({ durationMs }: { durationMs: number }) {
  const styles = useStyles();
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    // The bar is information: with motion reduced it would empty at once, while time remains.
    remainingFraction.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [remainingFraction, durationMs]);

  return <Animated.View style={[styles.bar, barStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    overflow: 'hidden',
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
}));
