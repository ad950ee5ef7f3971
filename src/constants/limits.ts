import { INCHES_PER_FOOT } from './units';

export const MAX_LENGTH = 1000 * INCHES_PER_FOOT;

/** The slope angle of a 48/12 pitch. */
export const MAX_PITCH = (Math.atan(48 / 12) * 180) / Math.PI;

export const MAX_MEMBER_COUNT = 2000;

/** The most characters that one typed value may have. */
export const MAX_VALUE_TEXT_LENGTH = 60;
