import type { Point } from './Geometry';

/** A plane curve, from its start at `fraction` 0 to its end at 1. */
export type Curve = (fraction: number) => Point;

/** A symmetrical curve over a level base line, with its origin at the middle of that line. */
export interface Arch {
  halfWidth: number;
  rise: number;
  /** The height at a level distance from the center line: exactly `rise` at 0, and 0 at a foot. */
  getHeight: (offset: number) => number;
  /** The right half, from the crown to the foot. Equal fractions follow a plumb foot smoothly. */
  getPoint: Curve;
}

/** An arch made of circular arcs of one radius and one angle. */
export interface CircularArch extends Arch {
  arcRadius: number;
  /** The angle that each arc spans at its center. */
  arcAngle: number;
  /** Along the curve, from foot to foot. */
  arcLength: number;
  /** The inverse of `getHeight`. */
  getOffset: (height: number) => number;
}
