import { LENGTH_DISPLAY_UNITS, PITCH_DISPLAY_UNITS } from '../../../models/Quantity';
import type { Solver } from '../../../models/Solver';
import { cosDegrees } from '../../geometry';
import { type ConvertInputs, drawConversion } from './convertDrawing';

/** Every row holds the same inches or degrees. Its `displayUnit` does the converting. */
function repeatValue(keys: readonly string[], value: number | undefined) {
  return Object.fromEntries(keys.map((key) => [key, value]));
}

export const convertSolver: Solver<ConvertInputs> = {
  validateInputs: ({ length, pitch }) =>
    length === undefined && pitch === undefined
      ? [{ inputKey: 'length', code: 'nothingToConvert', parameters: {} }]
      : [],
  calculateSolution: ({ length, pitch }) => ({
    values: {
      ...repeatValue(LENGTH_DISPLAY_UNITS, length),
      ...repeatValue(PITCH_DISPLAY_UNITS, pitch),
      slopeFactor: pitch === undefined ? undefined : 1 / cosDegrees(pitch),
    },
  }),
  views: [
    {
      id: 'scale',
      label: 'Scale',
      description: 'What you entered, to scale: a length on a rule, or a pitch as a slope.',
      buildDrawing: drawConversion,
    },
  ],
};
