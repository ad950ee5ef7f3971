import { z } from 'zod/v3';

/** Each field falls back on its own, so one bad value never resets the other settings. */
const settingsFields = z.object({
  unitSystem: z.enum(['imperialFraction', 'imperialDecimal', 'metric']).catch('imperialFraction'),
  fractionDenominator: z.union([z.literal(8), z.literal(16), z.literal(32)]).catch(16),
  angleFormat: z.enum(['decimal', 'dms']).catch('decimal'),
  bladeSpeed: z.number().int().min(0).max(5).catch(3),
  keepAwake: z.boolean().catch(false),
  theme: z.enum(['dark', 'light']).catch('dark'),
});

export type Settings = z.infer<typeof settingsFields>;

export const DEFAULT_SETTINGS: Settings = settingsFields.parse({});

export const settingsSchema = settingsFields.catch(DEFAULT_SETTINGS);

export type UnitSystem = Settings['unitSystem'];
export type AngleFormat = Settings['angleFormat'];

/** The settings that decide how a number reads. */
export type DisplaySettings = Pick<Settings, 'unitSystem' | 'fractionDenominator' | 'angleFormat'>;
