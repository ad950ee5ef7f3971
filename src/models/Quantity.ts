import { z } from 'zod/v3';

/** Lengths are inches, areas square inches, and pitches and angles degrees. */
export const quantityKindSchema = z.enum(['length', 'pitch', 'angle', 'count', 'ratio', 'area']);

export type QuantityKind = z.infer<typeof quantityKindSchema>;

export const quantitiesSchema = z.record(z.string(), z.number().finite());

export type PitchUnit = 'risePer12' | 'risePer1000' | 'degrees';
