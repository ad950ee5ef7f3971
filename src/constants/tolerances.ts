/** Lengths, in inches, that differ by less than this are equal. It absorbs unit conversion error. */
export const LENGTH_TOLERANCE = 1e-6;

/** Angles, in degrees, that differ by less than this are equal. */
export const ANGLE_TOLERANCE = 1e-7;
