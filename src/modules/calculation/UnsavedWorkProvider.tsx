import { createContext, useState, type ReactNode } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import {
  INITIAL_STATE,
  reduceArithmetic,
  type ArithmeticAction,
  type ArithmeticState,
} from './arithmetic/arithmeticReducer';
import { createStore, type Store } from './createStore';
import type { FormState } from './form/formState';

interface UnsavedWork {
  /** By calculator id: the form as it was when the user left without saving. */
  forms: Map<string, FormState>;
  arithmeticStore: Store<ArithmeticState, ArithmeticAction>;
}

const UnsavedWorkContext = createContext<UnsavedWork | undefined>(undefined);

/** Keeps what was typed into the calculators for as long as the app runs. */
export function UnsavedWorkProvider({ children }: { children: ReactNode }) {
  const [unsavedWork] = useState<UnsavedWork>(() => ({
    forms: new Map(),
    arithmeticStore: createStore(reduceArithmetic, INITIAL_STATE),
  }));
  return <UnsavedWorkContext value={unsavedWork}>{children}</UnsavedWorkContext>;
}

export function useUnsavedWork(): UnsavedWork {
  return useRequiredContext(UnsavedWorkContext, 'UnsavedWorkContext');
}
