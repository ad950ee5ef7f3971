import { DEFAULT_SETTINGS } from '../../src/models/Settings';
import { reduceForm, type FormAction } from '../../src/modules/calculation/form/formReducer';
import {
  createFormState,
  type FormOptions,
  type FormState,
} from '../../src/modules/calculation/form/formState';

export const NEXT: FormAction = { type: 'next' };

export function openForm(options: Partial<FormOptions> = {}): FormState {
  return createFormState({
    calculatorId: 'equal-hip',
    settings: DEFAULT_SETTINGS,
    inputs: {},
    ...options,
  });
}

export function focusField(fieldKey: string): FormAction {
  return { type: 'focus', fieldKey };
}

function toKeyPresses(text: string): FormAction[] {
  return [...text].map((character) => ({
    type: `'"`.includes(character) ? 'unit' : 'insert',
    text: character,
  }));
}

/** A string stands for one key press for each of its characters. */
export function applyActions(state: FormState, ...actions: (FormAction | string)[]): FormState {
  return actions
    .flatMap((action) => (typeof action === 'string' ? toKeyPresses(action) : action))
    .reduce(reduceForm, state);
}
