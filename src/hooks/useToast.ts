import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** A toast with an action shows its remaining time as a bar. Pressing the action dismisses it. */
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export type ToastPosition = 'top' | 'topLeft' | 'bottom';

interface ToastContextValue {
  /** Returns the function that dismisses the toast early. */
  showToast: (options: ToastOptions) => () => void;
  /** At the top, toasts leave a keypad and the field above it in view. */
  setToastPosition: (position: ToastPosition) => void;
}

export const ToastContext = createContext<ToastContextValue | undefined>(undefined);

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastContext');
}
