import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Point } from '../../../models/Geometry';

/** The points with `x × point.x + y × point.y ≤ offset`. */
export interface HalfPlane {
  x: number;
  y: number;
  offset: number;
}

function clipByHalfPlane(polygon: Point[], { x, y, offset }: HalfPlane): Point[] {
  const clipped: Point[] = [];
  let previous = polygon[polygon.length - 1];
  if (!previous) return clipped;
  let previousDistance = x * previous.x + y * previous.y - offset;
  for (let index = 0, point = polygon[0]; point; point = polygon[++index]) {
    const distance = x * point.x + y * point.y - offset;
    const isCrossing =
      (distance > LENGTH_TOLERANCE && previousDistance < -LENGTH_TOLERANCE) ||
      (distance < -LENGTH_TOLERANCE && previousDistance > LENGTH_TOLERANCE);
    if (isCrossing) {
      const ratio = previousDistance / (previousDistance - distance);
      clipped.push({
        x: previous.x + (point.x - previous.x) * ratio,
        y: previous.y + (point.y - previous.y) * ratio,
      });
    }
    if (distance <= LENGTH_TOLERANCE) clipped.push(point);
    previous = point;
    previousDistance = distance;
  }
  return clipped.length < 3 ? [] : clipped;
}

/** The part of a convex polygon inside every half-plane, with the same winding. It may be empty. */
export function clipPolygon(polygon: Point[], halfPlanes: HalfPlane[]): Point[] {
  return halfPlanes.reduce(clipByHalfPlane, polygon);
}

/** Counterclockwise, from the lower left corner. */
export function createRectangle(left: number, bottom: number, right: number, top: number): Point[] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}
