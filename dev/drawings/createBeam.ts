import type { Solid, Vector3 } from '../../src/models/Geometry';
import {
  BOX_FACES,
  getCrossProduct,
  movePoint,
  normalizeVector,
  subtractVectors,
} from '../../src/modules/geometry';

/** A square prism from `start` to `end`, which must not be plumb. */
export function createBeam(start: Vector3, end: Vector3, width: number, mark?: string): Solid {
  const axis = normalizeVector(subtractVectors(end, start));
  const across = normalizeVector(getCrossProduct({ x: 0, y: 0, z: 1 }, axis));
  const up = getCrossProduct(axis, across);
  const corners = [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ] as const;
  return {
    mark,
    centerLine: [start, end],
    vertices: [start, end].flatMap((center) =>
      corners.map(([u, v]) => movePoint(movePoint(center, across, u * width), up, v * width)),
    ),
    faces: BOX_FACES,
  };
}
