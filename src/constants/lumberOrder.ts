import { INCHES_PER_FOOT, MILLIMETERS_PER_INCH } from './units';

/** The width of a saw cut, in inches. */
export const SAW_KERF = 1 / 8;

/** In inches. Yards rarely stock sticks past `longest`, and nesting never asks for one past `longestNested`. */
export const STICK_LIMITS = {
  imperial: { longestNested: 16 * INCHES_PER_FOOT, longest: 24 * INCHES_PER_FOOT },
  metric: {
    longestNested: 4800 / MILLIMETERS_PER_INCH,
    longest: 7200 / MILLIMETERS_PER_INCH,
  },
};
