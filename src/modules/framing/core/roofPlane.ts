import { PLATE_DEPTH } from '../../../constants/framing';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RoofPlane } from '../../../models/Frame';
import type { Point, Vector3 } from '../../../models/Geometry';
import type { Stock } from '../../../models/Member';
import {
  addVectors,
  cosDegrees,
  createPlane,
  createPlumbPlane,
  movePoint,
  scaleVector,
  sinDegrees,
  tanDegrees,
  VERTICAL,
} from '../../geometry';
import { placeStock } from './stock';

type RoofPlaneSource = Pick<RoofPlane, 'from' | 'to' | 'pitch' | 'heightAbovePlate' | 'overhang'> &
  Partial<Pick<RoofPlane, 'plateHeight'>>;

/** Walls run counterclockwise in plan, so that the roof rises to the left of `from` to `to`. */
export function createRoofPlane(source: RoofPlaneSource): RoofPlane {
  const { from, to, pitch, heightAbovePlate, overhang, plateHeight = 0 } = source;
  const wallLength = Math.hypot(to.x - from.x, to.y - from.y);
  const along = { x: (to.x - from.x) / wallLength, y: (to.y - from.y) / wallLength, z: 0 };
  const inward = { x: -along.y, y: along.x, z: 0 };
  const heel = { x: from.x, y: from.y, z: plateHeight + heightAbovePlate };
  const normal = movePoint(scaleVector(VERTICAL, cosDegrees(pitch)), inward, -sinDegrees(pitch));
  return {
    from,
    to,
    wallLength,
    along,
    inward,
    pitch,
    plateHeight,
    heightAbovePlate,
    overhang,
    surface: createPlane(heel, normal),
    wall: createPlumbPlane(from, inward),
    eave: createPlumbPlane(movePoint(heel, inward, -overhang), scaleVector(inward, -1)),
  };
}

/** The point of the roof surface at `position` along the wall and `run` level inward from it. */
export function getRoofPoint(roofPlane: RoofPlane, position: number, run: number): Vector3 {
  const { from, along, inward, plateHeight, heightAbovePlate, pitch } = roofPlane;
  return {
    x: from.x + along.x * position + inward.x * run,
    y: from.y + along.y * position + inward.y * run,
    z: plateHeight + heightAbovePlate + run * tanDegrees(pitch),
  };
}

/** The distance along the wall from its left end to `point`. */
export function getWallPosition({ from, along }: RoofPlane, point: Point): number {
  return (point.x - from.x) * along.x + (point.y - from.y) * along.y;
}

function isSamePoint(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) <= LENGTH_TOLERANCE;
}

/** The top plate of one wall, with square ends. */
export function placePlate(roofPlane: RoofPlane, plateWidth: number): Stock {
  const { from, to, inward, plateHeight } = roofPlane;
  const getCenter = ({ x, y }: Point) =>
    movePoint({ x, y, z: plateHeight }, inward, plateWidth / 2);
  return placeStock({
    from: getCenter(from),
    to: getCenter(to),
    thickness: plateWidth,
    depth: PLATE_DEPTH,
  });
}

/** One top plate for each wall, mitered where two walls meet. */
export function placePlates(roofPlanes: RoofPlane[], plateWidth: number): Stock[] {
  return roofPlanes.map((roofPlane) => {
    const plate = placePlate(roofPlane, plateWidth);
    const { from, to, along } = roofPlane;
    const previous = roofPlanes.find((other) => isSamePoint(other.to, from));
    const next = roofPlanes.find((other) => isSamePoint(other.from, to));
    return {
      ...plate,
      foot: previous
        ? [createPlumbPlane(from, scaleVector(addVectors(along, previous.along), -1))]
        : plate.foot,
      head: next ? [createPlumbPlane(to, addVectors(along, next.along))] : plate.head,
    };
  });
}
