import { useSyncExternalStore } from 'react';

import type { FormStore } from './formStore';
import type { FormView } from './formView';

/** `select` returns a part of the view or a primitive, never a new object. */
export function useFormView<Selected>(
  store: FormStore,
  select: (view: FormView) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.getView()));
}
