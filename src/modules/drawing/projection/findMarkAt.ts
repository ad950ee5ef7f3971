import type { ProjectedFace } from '../../../models/FrameView';
import type { Point } from '../../../models/Geometry';

/** A rafter is only a point or two wide on the screen, so a tap this near to one selects it. */
const TOUCH_RADIUS = 22;

/** The distance from `point` to a convex polygon of either winding. It is 0 inside. */
function measureDistance(polygon: Point[], point: Point): number {
  let squaredDistance = Infinity;
  let hasEdgeOnLeft = false;
  let hasEdgeOnRight = false;
  polygon.forEach((start, index) => {
    const end = polygon[index + 1] ?? polygon[0] ?? start;
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const offsetX = point.x - start.x;
    const offsetY = point.y - start.y;
    const side = edgeX * offsetY - edgeY * offsetX;
    if (side > 0) hasEdgeOnLeft = true;
    if (side < 0) hasEdgeOnRight = true;
    const along = (offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
    const fraction = Math.max(0, Math.min(1, along));
    squaredDistance = Math.min(
      squaredDistance,
      (offsetX - edgeX * fraction) ** 2 + (offsetY - edgeY * fraction) ** 2,
    );
  });
  return hasEdgeOnLeft === hasEdgeOnRight ? Math.sqrt(squaredDistance) : 0;
}

/** The mark of the front member under `point`, or else of the nearest one within a finger's reach. */
export function findMarkAt(faces: ProjectedFace[], point: Point): string | undefined {
  let nearestMark: string | undefined;
  let nearestDistance = TOUCH_RADIUS;
  for (const { points, mark } of faces) {
    if (mark === undefined) continue;
    const distance = measureDistance(points, point);
    if (distance > nearestDistance) continue;
    nearestMark = mark;
    nearestDistance = distance;
  }
  return nearestMark;
}
