import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { ToastContext, type ToastOptions, type ToastPosition } from '../hooks/useToast';
import { Toast } from './Toast';

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 76;
/** Clears a screen's header. */
const TOP_OFFSET = 52;

type ActiveToast = ToastOptions & { id: number };

/** Draws toasts after `children`, so that they show above sheets. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ActiveToast[]>([]);
  const [position, setToastPosition] = useState<ToastPosition>('bottom');
  const nextIdRef = useRef(0);

  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  const contextValue = useMemo(
    () => ({
      showToast(options: ToastOptions) {
        const id = nextIdRef.current++;
        // A repeated message replaces itself. A toast with an action stays, since each acts on its own subject.
        const isKept = (toast: ActiveToast) => toast.action ?? toast.message !== options.message;
        setToasts((current) => [...current.filter(isKept), { ...options, id }]);
        return () => dismissToast(id);
      },
      setToastPosition,
    }),
    [dismissToast],
  );

  const topStyle = { marginTop: top + TOP_OFFSET, marginBottom: 'auto' } as const;
  const positionStyles: Record<ToastPosition, ViewStyle> = {
    top: topStyle,
    topLeft: { ...topStyle, width: '50%' },
    bottom: { marginBottom: bottom + BOTTOM_OFFSET },
  };

  return (
    <ToastContext value={contextValue}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.stack, positionStyles[position]]}>
          {toasts.map((toast) => (
            <Toast key={toast.id} {...toast} onDismiss={dismissToast} />
          ))}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
