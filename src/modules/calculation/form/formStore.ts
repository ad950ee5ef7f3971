import { replaceEqualDeep } from '@tanstack/react-query';

import { reduceForm, type FormAction } from './formReducer';
import type { FormState } from './formState';
import { describeForm, type FormView } from './formView';

export interface FormStore {
  getState: () => FormState;
  getView: () => FormView;
  dispatch: (action: FormAction) => void;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Holds the form outside React. Parts of the view that an action leaves equal keep their identity,
 * so a key press re-renders only the components that show something different.
 */
export function createFormStore(initialState: FormState): FormStore {
  const listeners = new Set<() => void>();
  let state = initialState;
  let view = describeForm(state);
  return {
    getState: () => state,
    getView: () => view,
    dispatch(action) {
      state = reduceForm(state, action);
      view = replaceEqualDeep(view, describeForm(state));
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
