import { z } from 'zod/v3';

/** Lengths are inches, areas square inches, and pitches and angles degrees. */
export const quantityKindSchema = z.enum(['length', 'pitch', 'angle', 'count', 'ratio', 'area']);

export type QuantityKind = z.infer<typeof quantityKindSchema>;

export const quantitiesSchema = z.record(z.string(), z.number().finite());

/** The units that an output can be fixed to. Convert has one output for each, keyed by the unit. */
export const LENGTH_DISPLAY_UNITS = [
  'feetAndInches',
  'inches',
  'decimalInches',
  'decimalFeet',
  'yards',
  'millimeters',
  'centimeters',
  'meters',
] as const;

export const PITCH_DISPLAY_UNITS = [
  'risePer12',
  'risePer1000',
  'degrees',
  'degreesAndMinutes',
  'percent',
] as const;

export type PitchUnit = 'risePer12' | 'risePer1000' | 'degrees';
