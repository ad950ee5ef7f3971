import { z } from 'zod';

/** Lengths are inches, areas square inches, and pitches and angles degrees. */
export const quantityKindSchema = z.enum(['length', 'pitch', 'angle', 'count', 'ratio', 'area']);

export type QuantityKind = z.infer<typeof quantityKindSchema>;

export type PitchUnit = 'risePer12' | 'risePer1000' | 'degrees';
