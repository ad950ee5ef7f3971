import { z } from 'zod';

export const favoriteCalculatorSchema = z.object({
  calculatorId: z.string().min(1),
  order: z.int(),
});

export type FavoriteCalculator = z.infer<typeof favoriteCalculatorSchema>;
