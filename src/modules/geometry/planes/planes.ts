import type { Plane, Point, Vector3 } from '../../../models/Geometry';
import {
  getCrossProduct,
  getDotProduct,
  movePoint,
  normalizeVector,
  scaleVector,
} from '../vectors';

export const VERTICAL: Vector3 = { x: 0, y: 0, z: 1 };

/** `normal` may have any length. */
export function createPlane(point: Vector3, normal: Vector3): Plane {
  const unitNormal = normalizeVector(normal);
  return { normal: unitNormal, offset: getDotProduct(unitNormal, point) };
}

/** The plumb plane through `point` whose normal has the plan direction `normal`. */
export function createPlumbPlane(point: Point, normal: Point): Plane {
  return createPlane({ x: point.x, y: point.y, z: 0 }, { x: normal.x, y: normal.y, z: 0 });
}

export function flipPlane({ normal, offset }: Plane): Plane {
  return { normal: scaleVector(normal, -1), offset: -offset };
}

/** Positive on the side that the normal points to. */
export function getSignedDistance(plane: Plane, point: Vector3): number {
  return getDotProduct(plane.normal, point) - plane.offset;
}

/** The point of `plane` that is plumb above or below `point`. */
export function projectOntoPlane({ normal, offset }: Plane, { x, y }: Point): Vector3 {
  return { x, y, z: (offset - normal.x * x - normal.y * y) / normal.z };
}

/** The point that three planes share. It is not finite when their normals are coplanar. */
export function intersectPlanes(first: Plane, second: Plane, third: Plane): Vector3 {
  const firstTerm = getCrossProduct(second.normal, third.normal);
  const secondTerm = getCrossProduct(third.normal, first.normal);
  const thirdTerm = getCrossProduct(first.normal, second.normal);
  const sum = movePoint(
    movePoint(scaleVector(firstTerm, first.offset), secondTerm, second.offset),
    thirdTerm,
    third.offset,
  );
  return scaleVector(sum, 1 / getDotProduct(first.normal, firstTerm));
}
