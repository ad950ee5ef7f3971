import type { Point } from '../../../models/Geometry';
import { projectOnAxis } from './screenGeometry';

/** The strip that a dimension line and its text occupy, measured along and across `normal`. */
export interface Lane {
  normal: Point;
  offset: number;
  start: number;
  end: number;
}

/** The least offset, from the lane's own outward, that no parallel lane occupies. */
export function findFreeOffset(lane: Lane, occupiedLanes: Lane[], laneHeight: number): number {
  const conflictingOffsets = occupiedLanes
    .filter((other) => projectOnAxis(other.normal, lane.normal) > 0.999)
    .filter((other) => other.start < lane.end - 1 && lane.start < other.end - 1)
    .map(({ offset }) => offset)
    .sort((first, second) => first - second);
  return conflictingOffsets.reduce(
    (offset, other) => (Math.abs(other - offset) < laneHeight - 1 ? other + laneHeight : offset),
    lane.offset,
  );
}
