import type { Point } from './Geometry';

/** What a shape depicts. The renderer picks its color, weight and fill from this. */
export type ShapeRole =
  /** A roof plane or sheet: faint fill, no outline. */
  | 'surface'
  /** A wall line or other context: muted outline. */
  | 'wall'
  /** The center line of a rafter or rib: thin timber line. */
  | 'rafter'
  /** The center line of a hip, valley or ridge, or the main curve: heavy timber line. */
  | 'beam'
  /** A piece of lumber at true size: timber outline with a timber tint. */
  | 'stock'
  /** A construction or hidden line: thin, dashed and muted. */
  | 'guide'
  /** A pencil line on the lumber: dashed, in the accent color. */
  | 'layoutLine';

export interface Shape {
  role: ShapeRole;
  points: Point[];
  isClosed?: boolean;
  /** The shape is highlighted while one of these input keys, output keys or marks is selected. */
  keys?: string[];
}

interface AnnotationBase {
  /** Selects the annotation, and names its text in `Figure.labels`. */
  key: string;
  /** Fixed text, used instead of `Figure.labels[key]`. */
  text?: string;
  /** Shown without being selected. Other annotations show only while their key is selected. */
  isPermanent?: boolean;
}

/**
 * A dimension line outside the shapes, with extension lines to its ends. `top` and `bottom` measure
 * along x, `left` and `right` along y. `aligned` measures the true distance and lies to the left of
 * the direction `from` to `to`. The measured distance equals the value of `key`.
 */
export interface Dimension extends AnnotationBase {
  type: 'dimension';
  from: Point;
  to: Point;
  side: 'top' | 'bottom' | 'left' | 'right' | 'aligned';
}

/** A highlighted line with its text on it, for lengths that the view may foreshorten. */
export interface Callout extends AnnotationBase {
  type: 'callout';
  points: Point[];
}

/** An arc over the smaller angle between two rays. The angle equals the magnitude of `key`'s value. */
export interface AngleMark extends AnnotationBase {
  type: 'angle';
  vertex: Point;
  from: Point;
  to: Point;
}

/** A numbered dot on a curve. Numbers that would collide are left out, except the selected one. */
export interface Station extends AnnotationBase {
  type: 'station';
  point: Point;
}

/** Text at a point, or as near to it as other text allows. */
export interface Caption extends AnnotationBase {
  type: 'caption';
  point: Point;
  /**
   * In degrees counterclockwise from the x axis. The text goes just past the point in this direction,
   * at any scale. Without it, the text is centered on the point.
   */
  direction?: number | undefined;
}

export type Annotation = Dimension | Callout | AngleMark | Station | Caption;

/** Plain drawing data at true scale, in inches. It knows no screen size, color or display unit. */
export interface Drawing {
  shapes: Shape[];
  annotations: Annotation[];
}

/** A drawing with its text, ready for the screen or for paper. */
export interface Figure {
  drawing: Drawing;
  /** Text by annotation key. An annotation with no text here or of its own is not drawn. */
  labels: Record<string, string>;
  selectedKey?: string | undefined;
  /** The text alternative for screen readers. */
  description: string;
}
