import type { RoofPlane } from '../../../models/Frame';
import { listPolygonCorners } from '../../geometry';
import { createRoofPlane } from '../core';

type Slope = Pick<RoofPlane, 'pitch' | 'heightAbovePlate' | 'overhang'>;

/** Roof planes on a regular polygon around the origin. Any index is valid: it wraps around. */
export function createRadialPlanes(sideCount: number, run: number, slope: Slope) {
  const corners = listPolygonCorners(sideCount, run);
  const roofPlanes = corners.map((from, index) =>
    createRoofPlane({ ...slope, from, to: corners.at(index + 1 - sideCount) ?? from }),
  );
  function getPlane(index: number): RoofPlane {
    const roofPlane = roofPlanes.at(index % sideCount);
    if (!roofPlane) throw new Error(`index ${index} names no side of ${sideCount}.`);
    return roofPlane;
  }
  return { roofPlanes, getPlane };
}
