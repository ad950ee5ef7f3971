/** The most that a full-size template's straight segments stray from the true curve, in inches. */
export const TEMPLATE_CHORD_ERROR = 1 / 256;

/** Straight segments in half an arch on the screen: smooth even when the drawing is zoomed. */
export const SCREEN_SEGMENT_COUNT = 48;

/** Prisms in half a rib of the 3-D view. */
export const SOLID_SEGMENT_COUNT = 10;

/** More ordinate lines than this fill a drawing in, so only every nth one is drawn. */
export const MAX_ORDINATE_LINE_COUNT = 13;

/** A dormer rib lower than this, in inches, is a rounding residue at the top of the valley. */
export const MIN_RIB_HEIGHT = 1 / 32;

/** The rib ordinates table stops at this rib, and its ribs share this many rows. */
export const MAX_TABULATED_RIB_COUNT = 40;
export const MAX_RIB_ORDINATE_COUNT = 520;

/** A dormer with more ribs than this is drawn with only every nth one. */
export const MAX_DRAWN_RIB_COUNT = 24;

/**
 * Curved work asks for no lumber sizes, so the 3-D view sizes its ribs in proportion: the inner edge
 * is the outer one scaled by `RIB_INNER_SCALE`, and the thickness is this share of the half width.
 */
export const RIB_INNER_SCALE = 0.92;
export const RIB_THICKNESS_RATIO = 1 / 32;
