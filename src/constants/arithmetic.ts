import type { ArithmeticErrorCode } from '../models/Arithmetic';

/** Past this magnitude, a double no longer holds every digit that a result shows. */
export const MAX_RESULT_MAGNITUDE = 1e10;

/** A smaller divisor is the floating-point residue of a difference that is exactly zero. */
export const MIN_DIVISOR_MAGNITUDE = 1e-10;

export const MAX_TAPE_LINE_COUNT = 50;

export const MAX_ENTRY_LENGTH = 200;

export const ARITHMETIC_ERROR_MESSAGES: Record<ArithmeticErrorCode, string> = {
  missingOperand: 'Put a number on both sides of each sign.',
  divisionByZero: 'You can’t divide by zero.',
  lengthWithArea: 'A length and an area can’t be added or subtracted.',
  numberWithArea: 'A plain number and an area can’t be added or subtracted.',
  ratioWithLength: 'A length ÷ a length is a plain ratio, so it can’t be added to a length.',
  volume: 'An area can only be multiplied by a plain number.',
  divisionByArea: 'Only an area can be divided by an area.',
  ratioByLength: 'A length ÷ a length is a plain ratio, so it can’t be divided by a length again.',
  resultTooLarge: 'That result is too large to show.',
};
