import type { Point } from '../../../models/Geometry';

export function createRectangle(left: number, bottom: number, right: number, top: number): Point[] {
  return [
    { x: left, y: bottom },
    { x: right, y: bottom },
    { x: right, y: top },
    { x: left, y: top },
  ];
}

/** The part of a convex polygon on the side of a line through the origin that `normal` points to. */
export function clipPolygon(polygon: Point[], normal: Point): Point[] {
  const getDistance = (point: Point) => point.x * normal.x + point.y * normal.y;
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const isStartInside = getDistance(start) >= 0;
    const points = isStartInside ? [start] : [];
    if (isStartInside === getDistance(end) >= 0) return points;
    const fraction = getDistance(start) / (getDistance(start) - getDistance(end));
    return [
      ...points,
      { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) },
    ];
  });
}
