import { describeUnreadableText } from '../../../constants/formMessages';
import { PARSE_ERROR_MESSAGES } from '../../../constants/parseMessages';
import { editText, type TextEdit } from '../keypad/editText';
import { getCommittedText, parseFieldText } from './fieldText';
import { findField, updateField, type Field, type FormState } from './formState';

function startDraft(state: FormState, field: Field, draft: string): FormState {
  return { ...updateField(state, field, { refusal: undefined }), draft, isDraftIdle: false };
}

/**
 * As on a calculator, a number typed into a filled field replaces its value. Backspace edits the
 * value, and a unit key completes a bare number.
 */
export function editDraft(state: FormState, edit: TextEdit): FormState {
  const field = findField(state, state.focusedKey);
  if (!field) return state;
  if (state.draft !== undefined) return startDraft(state, field, editText(state.draft, edit));

  const committedText = getCommittedText(field, state.settings);
  const isNewEntry = edit.type === 'insert' || edit.type === 'fraction';
  const isUnitUnusable = edit.type === 'unit' && !/\d$/.test(field.typedText ?? '');
  if (isUnitUnusable) return state;
  return startDraft(state, field, editText(isNewEntry ? '' : committedText, edit));
}

/** Takes text from a paste or a hardware keyboard, whose first digit also starts a new entry. */
export function setDraftText(state: FormState, text: string): FormState {
  const field = findField(state, state.focusedKey);
  if (!field) return state;
  const isFirstDigit =
    state.draft === undefined &&
    /[\d.]$/.test(text) &&
    text.slice(0, -1) === getCommittedText(field, state.settings);
  return startDraft(state, field, isFirstDigit ? text.slice(-1) : text);
}

/** Stores the draft's value in the focused field. Unreadable text leaves the earlier value. */
export function commitDraft(state: FormState): FormState {
  const field = findField(state, state.focusedKey);
  if (!field || state.draft === undefined) return state;
  const committed = { ...state, draft: undefined };
  const text = state.draft.trim();
  if (text === '') {
    return updateField(committed, field, {
      value: undefined,
      typedText: undefined,
      isEdited: true,
    });
  }

  const parsed = parseFieldText(field, text, state.settings);
  return parsed.ok
    ? updateField(committed, field, { value: parsed.value, typedText: text, isEdited: true })
    : updateField(committed, field, {
        refusal: describeUnreadableText(text, PARSE_ERROR_MESSAGES[parsed.reason]),
      });
}

export function isDraftUnreadable(state: FormState): boolean {
  if (state.draft === undefined) return false;
  return findField(commitDraft(state), state.focusedKey)?.refusal !== undefined;
}
