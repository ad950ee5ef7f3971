import type { Point } from '../../../models/Geometry';
import { cosDegrees, sinDegrees } from '../../geometry';

export const ORIGIN: Point = { x: 0, y: 0 };

/** The point `distance` from `start`, at `direction` degrees counterclockwise from the x axis. */
export function offsetPoint(start: Point, direction: number, distance: number): Point {
  return {
    x: start.x + distance * cosDegrees(direction),
    y: start.y + distance * sinDegrees(direction),
  };
}

/** Rotates `point` counterclockwise about the origin. */
export function rotatePoint({ x, y }: Point, degrees: number): Point {
  const cosine = cosDegrees(degrees);
  const sine = sinDegrees(degrees);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
