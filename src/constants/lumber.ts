import { MILLIMETERS_PER_INCH } from './units';

/** Actual depths of dimension lumber, in inches, smallest first: 2×4 to 2×12, and the metric sizes. */
export const STOCK_DEPTHS = {
  imperial: [3.5, 5.5, 7.25, 9.25, 11.25],
  metric: [95, 120, 145, 170, 195, 220, 245, 295].map((depth) => depth / MILLIMETERS_PER_INCH),
};
