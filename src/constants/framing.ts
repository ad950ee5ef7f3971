import type { LengthBasis } from '../models/Member';
import { INCHES_PER_FOOT, MILLIMETERS_PER_INCH } from './units';

/** IRC R802.6: the least bearing of a rafter on wood, in inches. */
export const MIN_SEAT_LENGTH = 1.5;

/** IRC R802.7.1: the deepest notch at the end of a rafter, as a fraction of its depth. */
export const MAX_NOTCH_RATIO = 1 / 4;

/** Lumber is sold from `shortest` in multiples of `step`, in inches. */
export const STOCK_LENGTHS = {
  imperial: { shortest: 8 * INCHES_PER_FOOT, step: 2 * INCHES_PER_FOOT },
  metric: { shortest: 2400 / MILLIMETERS_PER_INCH, step: 300 / MILLIMETERS_PER_INCH },
};

/** The drawn height of a double top plate, in inches. No result depends on it. */
export const PLATE_DEPTH = 3;

export const LENGTH_BASIS_LABELS: Record<LengthBasis, string> = {
  longPointToHeel: 'Long point to heel line',
  longPointToTail: 'Long point to tail cut',
  longPointToLongPoint: 'Long point to long point',
  endToEnd: 'End to end',
};

/** The widths of a sheet of sheathing, in inches. */
export const SHEET_WIDTH = 48;
export const METRIC_SHEET_WIDTH = 1200 / MILLIMETERS_PER_INCH;

export const WALL_RELIEF_NOTE = 'A lower corner meets the outside of the wall. Trim it to clear.';
