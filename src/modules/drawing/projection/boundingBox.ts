import type { Vector3 } from '../../../models/Geometry';

/** Aligned with the axes. */
export interface BoundingBox {
  min: Vector3;
  max: Vector3;
}

export function measureBoundingBox(points: Vector3[]): BoundingBox {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const { x, y, z } of points) {
    if (x < min.x) min.x = x;
    if (y < min.y) min.y = y;
    if (z < min.z) min.z = z;
    if (x > max.x) max.x = x;
    if (y > max.y) max.y = y;
    if (z > max.z) max.z = z;
  }
  return { min, max };
}
