import type { ShapeRole } from './Drawing';
import type { Point } from './Geometry';

// Everything here is in screen points, with y down.

export interface Size {
  width: number;
  height: number;
}

export type PathRole =
  | ShapeRole
  | 'selectedArea'
  | 'selectedLine'
  | 'extension'
  | 'dimension'
  | 'calloutLine'
  | 'selectedDimension'
  | 'dot'
  | 'selectedDot';

export type LabelRole = 'dimension' | 'caption' | 'selected';

export interface Polyline {
  points: Point[];
  isClosed?: boolean | undefined;
}

/** Every line of one role, so that a renderer draws them in one call. */
export interface LayoutPath {
  role: PathRole;
  polylines: Polyline[];
}

/** A rectangle turned clockwise about its center by `rotation` degrees. */
export interface LabelBox extends Size {
  center: Point;
  rotation: number;
}

export interface LayoutLabel extends LabelBox {
  key: string;
  role: LabelRole;
  text: string;
  fontSize: number;
  /** The advance width of `text`. `width` adds the padding. */
  textWidth: number;
  /** From the center of the box down to the baseline. */
  baselineOffset: number;
  /** A pill hides the lines under the whole box. Other text gets only a halo. */
  hasPill: boolean;
}

/** A figure fitted to a viewport. Paths are in painting order, and labels go over them. */
export interface FigureLayout extends Size {
  paths: LayoutPath[];
  labels: LayoutLabel[];
  description: string;
}

/** The colors of a drawing, as `#RRGGBB`. A theme's colors satisfy it. */
export type DrawingPalette = Record<
  'canvas' | 'timber' | 'dimension' | 'accent' | 'accentText' | 'textMuted',
  string
>;
