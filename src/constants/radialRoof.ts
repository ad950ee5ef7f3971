/** A king post wider than this, in inches, is built up as a ring and is not in the cut list. */
export const MAX_KING_POST_WIDTH = 12;

/** A round plate is modeled as at least this many straight segments. */
export const MIN_ROUND_PLATE_SEGMENTS = 32;

export const MAX_SHEATHING_COURSES = 200;
