/** The most that a full-size template's straight segments stray from the true curve, in inches. */
export const TEMPLATE_CHORD_ERROR = 1 / 256;

/** Straight segments in half an arch on the screen: smooth even when the drawing is zoomed. */
export const SCREEN_SEGMENT_COUNT = 48;

/** Prisms in half a rib of the 3-D view. */
export const SOLID_SEGMENT_COUNT = 8;

/** More ordinate lines than this fill a drawing in, so only every nth one is drawn. */
export const MAX_ORDINATE_LINE_COUNT = 25;

/** The rib ordinates table stops at this rib, and its ribs share this many rows. */
export const MAX_TABULATED_RIB_COUNT = 40;
export const MAX_RIB_ORDINATE_COUNT = 520;

/** A dormer with more ribs than this is drawn with only every nth one. */
export const MAX_DRAWN_RIB_COUNT = 24;
