import { FORM_MESSAGES } from '../../../constants/formMessages';
import type { PitchUnit } from '../../../models/Quantity';
import type { DisplaySettings } from '../../../models/Settings';
import { resolveCompleteInputs, validateRequest } from '../../calculators';
import type { TextEdit } from '../keypad/editText';
import { commitDraft, editDraft, isDraftUnreadable, setDraftText } from './draft';
import {
  buildRequest,
  createFormState,
  findField,
  focusFirstField,
  listFields,
  takesInput,
  updateAllFields,
  updateField,
  type FormState,
} from './formState';

export type KeypadCommand =
  | TextEdit
  | { type: 'next' }
  /** A common pitch or a stock size: fills the focused field and moves on. */
  | { type: 'choose'; value: number };

export type FormAction =
  | KeypadCommand
  | { type: 'focus'; fieldKey: string }
  | { type: 'changeText'; fieldKey: string; text: string }
  | { type: 'idle' }
  | { type: 'commit' }
  | { type: 'closeKeypad' }
  | { type: 'reopen' }
  | { type: 'focusError' }
  | { type: 'selectPitchUnit'; fieldKey: string; pitchUnit: PitchUnit }
  | { type: 'selectAlternative'; fieldKey: string; inputKey: string }
  | { type: 'selectVariant'; variant: string }
  | { type: 'toggleLumber' }
  | { type: 'changeSettings'; settings: DisplaySettings }
  | { type: 'reset' }
  | { type: 'restore'; state: FormState };

function moveFocus(state: FormState, fieldKey: string | undefined): FormState {
  if (fieldKey === state.focusedKey) return state;
  const committed = commitDraft(state);
  const field = findField(committed, state.focusedKey);
  const visited = field ? updateField(committed, field, { isVisited: true }) : committed;
  return { ...visited, focusedKey: fieldKey };
}

/** Unreadable text keeps the focus, so that the user can type it again. */
function focusNextField(state: FormState): FormState {
  const committed = commitDraft(state);
  if (isDraftUnreadable(state)) return committed;

  const fields = listFields(state).filter(
    ({ definition }) => definition.section === 'main' || state.isLumberExpanded,
  );
  const index = fields.findIndex(({ key }) => key === state.focusedKey);
  return moveFocus(committed, fields[(index + 1) % fields.length]?.key);
}

/** Goes to the field that keeps Calculate disabled, which may be out of sight. */
function focusError(state: FormState): FormState {
  const committed = commitDraft(state);
  if (isDraftUnreadable(state)) return committed;
  const [error] = validateRequest(buildRequest(committed));
  const field = listFields(committed).find((candidate) => takesInput(candidate, error?.inputKey));
  if (!field) return committed;
  return moveFocus(updateField(committed, field, { isVisited: true }), field.key);
}

function chooseValue(state: FormState, value: number): FormState {
  const field = findField(state, state.focusedKey);
  if (!field) return state;
  const changes = { value, typedText: undefined, refusal: undefined, isEdited: true };
  return focusNextField({ ...updateField(state, field, changes), draft: undefined });
}

function selectPitchUnit(state: FormState, fieldKey: string, pitchUnit: PitchUnit): FormState {
  const committed = commitDraft(moveFocus(state, fieldKey));
  const field = findField(committed, fieldKey);
  return field ? updateField(committed, field, { pitchUnit, typedText: undefined }) : committed;
}

/** Converts the value. A conversion that needs an input that is still missing is refused. */
function selectAlternative(state: FormState, fieldKey: string, inputKey: string): FormState {
  const committed = commitDraft(moveFocus(state, fieldKey));
  const field = findField(committed, fieldKey);
  if (!field) return committed;
  const changes = { inputKey, typedText: undefined, refusal: undefined };
  if (field.value === undefined) return updateField(committed, field, changes);

  const value = resolveCompleteInputs(buildRequest(committed))[inputKey];
  return Number.isFinite(value)
    ? updateField(committed, field, { ...changes, value })
    : updateField(committed, field, { refusal: FORM_MESSAGES.cannotConvert });
}

function toggleLumber(state: FormState): FormState {
  const toggled = { ...state, isLumberExpanded: !state.isLumberExpanded };
  if (toggled.isLumberExpanded) {
    const firstField = listFields(state).find(({ definition }) => definition.section === 'lumber');
    return moveFocus(toggled, firstField?.key);
  }
  const isFocusHidden = findField(state, state.focusedKey)?.definition.section === 'lumber';
  return isFocusHidden ? focusFirstField(commitDraft(toggled)) : toggled;
}

/** Typed text is dropped for its value, because a bare number reads differently in other units. */
function changeSettings(state: FormState, settings: DisplaySettings): FormState {
  if (settings.unitSystem === state.settings.unitSystem) return { ...state, settings };
  const changes = { typedText: undefined, pitchUnit: undefined };
  return { ...updateAllFields(commitDraft(state), changes), settings };
}

/** Fills a new form with what the user had typed into `previous`, a form of the same calculator. */
export function resumeForm(state: FormState, previous: FormState): FormState {
  const { fields, variant } = changeSettings(commitDraft(previous), state.settings);
  const editedFields = Object.entries(fields).filter(([, { isEdited }]) => isEdited);
  const resumed = {
    ...state,
    variant,
    fields: { ...state.fields, ...Object.fromEntries(editedFields) },
  };
  // The lumber summary omits a seat or a king post, which would carry into the next roof unseen.
  const isLumberExpanded = listFields(resumed).some(
    ({ input, value }) => input.section === 'lumber' && !input.isRemembered && value !== undefined,
  );
  const changes = { refusal: undefined, isVisited: false };
  return focusFirstField(updateAllFields({ ...resumed, isLumberExpanded }, changes));
}

export function reduceForm(state: FormState, action: FormAction): FormState {
  switch (action.type) {
    case 'insert':
    case 'fraction':
    case 'unit':
    case 'backspace':
    case 'clear':
      return editDraft(state, action);
    case 'changeText':
      return setDraftText(moveFocus(state, action.fieldKey), action.text);
    case 'idle':
      return { ...state, isDraftIdle: true };
    case 'commit':
      return commitDraft(state);
    case 'next':
      return focusNextField(state);
    case 'choose':
      return chooseValue(state, action.value);
    case 'focus':
      return moveFocus(state, action.fieldKey);
    case 'focusError':
      return focusError(state);
    case 'closeKeypad':
      return { ...commitDraft(state), focusedKey: undefined };
    case 'reopen':
      return focusFirstField(updateAllFields(state, { refusal: undefined }));
    case 'selectPitchUnit':
      return selectPitchUnit(state, action.fieldKey, action.pitchUnit);
    case 'selectAlternative':
      return selectAlternative(state, action.fieldKey, action.inputKey);
    case 'selectVariant':
      return focusFirstField({ ...commitDraft(state), variant: action.variant });
    case 'toggleLumber':
      return toggleLumber(state);
    case 'changeSettings':
      return changeSettings(state, action.settings);
    case 'reset':
      return createFormState({ ...state, inputs: {} });
    case 'restore':
      return changeSettings(action.state, state.settings);
  }
}
