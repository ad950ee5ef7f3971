import { useEffect, useRef } from 'react';

import { useToast } from '../../hooks/useToast';

/** The toast that offers to undo a Reset. It goes when the screen closes. */
export function useUndoToast() {
  const { showToast } = useToast();
  const dismissToastRef = useRef<() => void>(undefined);
  useEffect(() => () => dismissToastRef.current?.(), []);

  function dismissUndo() {
    dismissToastRef.current?.();
  }

  function offerUndo(message: string, onUndo: () => void) {
    dismissUndo();
    dismissToastRef.current = showToast({ message, action: { label: 'Undo', onPress: onUndo } });
  }

  return { offerUndo, dismissUndo };
}
