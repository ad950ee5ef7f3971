import type { InputError } from '../../../models/Calculation';
import { describeMessage, getVariant, validateRequest } from '../../calculators';
import { commitDraft, isDraftUnreadable } from './draft';
import { buildRequest, listFields, takesInput, type Field, type FormState } from './formState';

export interface FieldMessage {
  text: string;
  /** A note guides an entry that is not finished. Only an error outlines the field. */
  tone: 'error' | 'note';
}

export interface FormValidation {
  canCalculate: boolean;
  /** By field key. */
  messages: Record<string, FieldMessage | undefined>;
}

const MORE_DIGITS = ['0', '00', '000'];

function validateDraft(state: FormState): InputError[] {
  return validateRequest(buildRequest(commitDraft(state)));
}

function hasErrorAt(errors: InputError[], inputKey: InputError['inputKey']): boolean {
  return errors.some((error) => error.inputKey === inputKey);
}

/** The errors that the other fields had before the draft was started. */
function listStandingErrors(state: FormState): InputError[] {
  const otherFields = listFields(state).filter(({ key }) => key !== state.focusedKey);
  return validateRequest(buildRequest(state)).filter(({ inputKey }) =>
    otherFields.some((field) => takesInput(field, inputKey)),
  );
}

/** On the way to `36'`, the draft `3` is too short. That is no error until the typing stops. */
function dropTransientErrors(state: FormState, errors: InputError[]): InputError[] {
  const { draft } = state;
  if (draft === undefined || state.isDraftIdle || !/^\d+$/.test(draft)) return errors;
  if (errors.every(({ code }) => code === 'required')) return errors;
  const laterErrors = MORE_DIGITS.map((digits) =>
    validateDraft({ ...state, draft: draft + digits }),
  );
  const standingErrors = listStandingErrors(state);
  return errors.filter(
    ({ inputKey }) =>
      hasErrorAt(standingErrors, inputKey) ||
      laterErrors.every((later) => hasErrorAt(later, inputKey)),
  );
}

function getErrorTone(error: InputError, field: Field, fields: Field[]) {
  if (error.code === 'required') return field.isVisited ? 'error' : undefined;
  // A form that takes any two of its fields starts incomplete, through no fault of the user.
  const isIncomplete =
    field.value === undefined && fields.every(({ definition }) => !definition.required);
  return isIncomplete ? 'note' : 'error';
}

function describeRefusal(state: FormState, field: Field, text: string): FieldMessage | undefined {
  const isBeingTyped = field.key === state.focusedKey && state.draft !== undefined;
  if (!isBeingTyped) return { text, tone: 'error' };
  // An unreadable draft, such as `6 3/`, is usually an unfinished one.
  return state.isDraftIdle ? { text, tone: 'note' } : undefined;
}

/** Judges the form with its draft, and decides which errors the user is ready to see. */
export function validateForm(state: FormState): FormValidation {
  const committed = commitDraft(state);
  const fields = listFields(committed);
  const errors = validateRequest(buildRequest(committed));
  const lastingErrors = dropTransientErrors(state, errors);
  const { definition } = getVariant(state);

  function describeField(field: Field): FieldMessage | undefined {
    if (field.refusal !== undefined) return describeRefusal(state, field, field.refusal);
    const error = lastingErrors.find(({ inputKey }) => takesInput(field, inputKey));
    const tone = error && getErrorTone(error, field, fields);
    return tone && { text: describeMessage(definition, error, state.settings), tone };
  }

  return {
    canCalculate: errors.length === 0 && !isDraftUnreadable(state),
    messages: Object.fromEntries(fields.map((field) => [field.key, describeField(field)])),
  };
}
