/** Every row holds the same inches or degrees. Its `displayUnit` does the converting. */
export const LENGTH_KEYS = [
  'feetAndInches',
  'inches',
  'decimalInches',
  'decimalFeet',
  'yards',
  'millimeters',
  'centimeters',
  'meters',
];
export const PITCH_KEYS = ['risePer12', 'risePer1000', 'degrees', 'degreesAndMinutes', 'percent'];
