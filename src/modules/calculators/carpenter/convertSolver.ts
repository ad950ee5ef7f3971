import type { Solver } from '../../../models/Solver';
import { cosDegrees } from '../../geometry';
import { type ConvertInputs, drawConversion } from './convertDrawing';

/** Every row holds the same inches or degrees. Its `displayUnit` does the converting. */
const LENGTH_KEYS = [
  'feetAndInches',
  'inches',
  'decimalInches',
  'decimalFeet',
  'yards',
  'millimeters',
  'centimeters',
  'meters',
];
const PITCH_KEYS = ['risePer12', 'risePer1000', 'degrees', 'degreesAndMinutes', 'percent'];

function repeatValue(keys: string[], value: number | undefined) {
  return Object.fromEntries(keys.map((key) => [key, value]));
}

export const convertSolver: Solver<ConvertInputs> = {
  validate: ({ length, pitch }) =>
    length === undefined && pitch === undefined
      ? [{ inputKey: 'length', code: 'nothingToConvert', parameters: {} }]
      : [],
  solve: ({ length, pitch }) => ({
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
      draw: drawConversion,
    },
  ],
};
