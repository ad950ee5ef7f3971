import { z } from 'zod/v3';

export const favoriteCalculatorSchema = z.object({
  calculatorId: z.string().min(1),
  order: z.number().int().safe(),
});

export type FavoriteCalculator = z.infer<typeof favoriteCalculatorSchema>;
