import type { Solver } from '../../../models/Solver';
import { cosDegrees } from '../../geometry';
import { type ConvertInputs, drawConversion } from './convertDrawing';
import { LENGTH_KEYS, PITCH_KEYS } from './convertKeys';

function repeatValue(keys: string[], value: number | undefined) {
  return Object.fromEntries(keys.map((key) => [key, value]));
}

export const convertSolver: Solver<ConvertInputs> = {
  validateInputs: ({ length, pitch }) =>
    length === undefined && pitch === undefined
      ? [{ inputKey: 'length', code: 'nothingToConvert', parameters: {} }]
      : [],
  calculateSolution: ({ length, pitch }) => ({
    values: {
      ...repeatValue(LENGTH_KEYS, length),
      ...repeatValue(PITCH_KEYS, pitch),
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
