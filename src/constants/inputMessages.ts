/** Wording of the input errors that any calculator can report, by code. See `describeMessage`. */
export const INPUT_MESSAGES = {
  required: 'Enter a value greater than 0',
  notPositive: 'Enter a value greater than 0',
  negative: 'Enter 0 or more',
  notFinite: 'Enter a number',
  notWholeNumber: 'Enter a whole number',
  lengthTooSmall: 'Enter at least {minimum:lengthUp}',
  lengthTooLarge: 'Enter at most {maximum:lengthDown}',
  pitchTooSteep: 'Pitch is capped at 48/12, about 76°',
  angleOutOfRange: 'Enter an angle from {minimum:count}° to {maximum:count}°',
  countOutOfRange: 'Enter a number from {minimum:count} to {maximum:count}',
  conflictingAlternatives: 'This gives the same measurement twice. Enter only one.',
  unknownCalculator: 'This version of Kingpost does not have this calculator.',
} as const;

export const IMPOSSIBLE_GEOMETRY_NOTE = 'Geometry not possible with these inputs.';
