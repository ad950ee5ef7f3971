import type { Point } from '../../models/Geometry';
import { cosDegrees, sinDegrees } from './trigonometry';

/** The point at `distance` from the origin, `angle` counterclockwise from the x axis. */
export function getPolarPoint(distance: number, angle: number): Point {
  return { x: distance * cosDegrees(angle), y: distance * sinDegrees(angle) };
}

/**
 * The corners of a regular polygon around the origin, counterclockwise. Its first side is
 * `apothem` away in the direction `firstSideAngle`, and runs from corner 0 to corner 1.
 */
export function listPolygonCorners(
  sideCount: number,
  apothem: number,
  firstSideAngle = -90,
): Point[] {
  const halfAngle = 180 / sideCount;
  return Array.from({ length: sideCount }, (_, index) =>
    getPolarPoint(apothem / cosDegrees(halfAngle), firstSideAngle + (2 * index - 1) * halfAngle),
  );
}
