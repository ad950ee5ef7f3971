import { replaceEqualDeep } from '@tanstack/react-query';

import { createStore, type Store } from '../createStore';
import { reduceForm, type FormAction } from './formReducer';
import type { FormState } from './formState';
import { describeForm, type FormView } from './formView';

export interface FormStore extends Store<FormState, FormAction> {
  getView: () => FormView;
}

/**
 * Holds the form outside React. Parts of the view that an action leaves equal keep their identity,
 * so a key press re-renders only the components that show something different.
 */
export function createFormStore(initialState: FormState): FormStore {
  const store = createStore(reduceForm, initialState);
  let view = describeForm(initialState);
  store.subscribe(() => {
    view = replaceEqualDeep(view, describeForm(store.getState()));
  });
  return { ...store, getView: () => view };
}
