import { useEffect } from 'react';

import type { FormStore } from './formStore';

const IDLE_TIMEOUT_MS = 1200;

/** Tells the form when the user has stopped typing. */
export function useDraftIdleTimer(store: FormStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      const { draft, isDraftIdle } = store.getState();
      if (draft === undefined || isDraftIdle) return;
      timer = setTimeout(() => store.dispatch({ type: 'idle' }), IDLE_TIMEOUT_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
}
