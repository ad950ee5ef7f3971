import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** A toast with an action shows its remaining time as a bar. Pressing the action dismisses it. */
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ToastContextValue {
  /** Returns the function that dismisses the toast early. */
  showToast: (options: ToastOptions) => () => void;
  /** Lifts toasts above a panel of this height at the bottom of the screen. 0 lowers them again. */
  setToastOffset: (panelHeight: number) => void;
}

export const ToastContext = createContext<ToastContextValue | undefined>(undefined);

export function useToast(): ToastContextValue {
  return useRequiredContext(ToastContext, 'ToastContext');
}
