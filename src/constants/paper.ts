import type { PaperSize } from '../models/Services';
import { MILLIMETERS_PER_INCH } from './units';

export const POINTS_PER_INCH = 72;

/** Portrait, in inches. */
export const PAPER_SIZES: Record<PaperSize, { label: string; width: number; height: number }> = {
  letter: { label: 'Letter', width: 8.5, height: 11 },
  a4: { label: 'A4', width: 210 / MILLIMETERS_PER_INCH, height: 297 / MILLIMETERS_PER_INCH },
};

/** In inches. A template page's footer holds its caption and check ruler. */
export const TEMPLATE_MARGINS = { side: 0.5, top: 0.5, footer: 1.25 };

export const MAX_TEMPLATE_PAGE_COUNT = 100;
