import { MAX_LENGTH, MAX_PITCH } from '../../../constants/limits';
import { ANGLE_TOLERANCE, LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError, Message, Quantities } from '../../../models/Calculation';
import type { InputDef } from '../../../models/CalculatorDef';

function findSignError(input: InputDef, value: number): Message | undefined {
  if (value > 0 || (value === 0 && input.isZeroAllowed)) return undefined;
  return { code: input.isZeroAllowed ? 'negative' : 'notPositive', parameters: {} };
}

function findLengthError(input: InputDef, value: number): Message | undefined {
  const { min: minimum = 0, max: maximum = MAX_LENGTH } = input;
  if (value < minimum - LENGTH_TOLERANCE)
    return { code: 'lengthTooSmall', parameters: { minimum } };
  if (value > maximum + LENGTH_TOLERANCE)
    return { code: 'lengthTooLarge', parameters: { maximum } };
  return undefined;
}

function findLimitError(input: InputDef, value: number): Message | undefined {
  const { min: minimum = 0, max: maximum = Number.MAX_SAFE_INTEGER } = input;
  const isInRange = value >= minimum && value <= maximum;
  switch (input.kind) {
    case 'length':
      return findLengthError(input, value);
    case 'pitch':
      return value > MAX_PITCH + ANGLE_TOLERANCE
        ? { code: 'pitchTooSteep', parameters: { maximum: MAX_PITCH } }
        : undefined;
    case 'angle':
      return isInRange ? undefined : { code: 'angleOutOfRange', parameters: { minimum, maximum } };
    case 'count':
    case 'ratio':
      if (!isInRange) return { code: 'countOutOfRange', parameters: { minimum, maximum } };
      return input.kind === 'count' && !Number.isInteger(value)
        ? { code: 'notWholeNumber', parameters: {} }
        : undefined;
  }
}

function findValueError(input: InputDef, value: number): Message | undefined {
  if (!Number.isFinite(value)) return { code: 'notFinite', parameters: {} };
  const limitError = findLimitError(input, value);
  if (limitError && input.rangeErrorCode) return { ...limitError, code: input.rangeErrorCode };
  return findSignError(input, value) ?? limitError;
}

/** The inputs that one field can be switched between, its own first: `run`, then `span`. */
export function listAlternatives(inputs: InputDef[], field: InputDef): InputDef[] {
  return [field, ...inputs.filter((input) => input.alternativeTo === field.key)];
}

function findFieldError(alternatives: InputDef[], given: Quantities): InputError | undefined {
  const entered = alternatives.flatMap((input) => {
    const value = given[input.key];
    return value === undefined ? [] : [{ input, value }];
  });
  const [first, second] = entered;
  if (second) {
    return { inputKey: second.input.key, code: 'conflictingAlternatives', parameters: {} };
  }
  if (!first) {
    const requiredInput = alternatives.find((input) => input.required);
    return requiredInput && { inputKey: requiredInput.key, code: 'required', parameters: {} };
  }
  const error = findValueError(first.input, first.value);
  return error && { inputKey: first.input.key, ...error };
}

/** Checks each field on its own. A solver's `validateInputs` checks them against each other. */
export function validateFields(inputs: InputDef[], given: Quantities): InputError[] {
  return inputs
    .filter((input) => input.alternativeTo === undefined)
    .flatMap((field) => findFieldError(listAlternatives(inputs, field), given) ?? []);
}
