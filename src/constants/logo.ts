/** A king post truss: SVG path data, stroked in a 48 × 48 box. */
export const LOGO_PATH = 'M24 10L45 37H3ZM24 10V37M24 37L13.5 23.5M24 37L34.5 23.5';

export const LOGO_STROKE_WIDTH = 3.4;
