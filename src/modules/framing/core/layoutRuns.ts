import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RoofPlane } from '../../../models/Frame';
import type { Vector3 } from '../../../models/Geometry';
import type { Face, LayoutRun, Member, MemberKind } from '../../../models/Member';
import { getDotProduct, getSignedDistance, movePoint, subtractVectors } from '../../geometry';
import { findLongPoint, listFacets } from './measureEnd';
import { getWallPosition } from './roofPlane';
import { type End, getBearingPlane, getEndStations } from './stock';

type LayoutMarks = LayoutRun['marks'];

const SQUARE_RAFTER_KINDS: MemberKind[] = ['common', 'jack', 'tailJack'];
const ENDS: End[] = ['foot', 'head'];

function sortMarks(marks: LayoutMarks): LayoutMarks {
  return marks.sort((first, second) => first.distance - second.distance);
}

/**
 * From the left end of a wall, as seen from outdoors, to the near face of each rafter that is
 * seated on it. A hip at the corner needs no mark; one that crosses the wall gets one.
 */
export function listPlateMarks(roofPlane: RoofPlane, members: Member[]): LayoutMarks {
  const { wall, along, inward, wallLength } = roofPlane;
  const marks = members.flatMap(({ mark, birdsmouth, origin, axis, across, thickness }) => {
    const climb = getDotProduct(axis, inward);
    if (!birdsmouth || climb <= LENGTH_TOLERANCE) return [];
    if (Math.abs(getSignedDistance(wall, origin)) > thickness / 2) return [];
    const [near = 0, far = 0] = [thickness / 2, -thickness / 2].map((sideOffset) => {
      const edge = movePoint(origin, across, sideOffset);
      return getWallPosition(
        roofPlane,
        movePoint(edge, axis, -getSignedDistance(wall, edge) / climb),
      );
    });
    const isSquareToWall = Math.abs(getDotProduct(axis, along)) <= LENGTH_TOLERANCE;
    const isOnWall = isSquareToWall ? far > 0 && near < wallLength : near > 0 && far < wallLength;
    return isOnWall ? [{ mark, distance: near }] : [];
  });
  return sortMarks(marks);
}

function listTopCorners(member: Member, end: End): Vector3[] {
  const { origin, axis, across, thickness } = member;
  const { left, right } = getEndStations(member, end);
  return [
    movePoint(movePoint(origin, across, thickness / 2), axis, left),
    movePoint(movePoint(origin, across, -thickness / 2), axis, right),
  ];
}

/**
 * Along the top of one face of a ridge, hip, valley or sleeper: from the long point of `hookEnd` to
 * the near edge of each rafter that bears on that face.
 */
export function listSupportMarks(
  support: Member,
  face: Face,
  hookEnd: End,
  members: Member[],
): LayoutMarks {
  const bearingPlane = getBearingPlane(support, face);
  const hookStation = findLongPoint(listFacets(support, hookEnd), hookEnd).station;
  const endCuts = [...support.foot, ...support.head];
  // On a plumb face, stations are taken in plan, because a rafter's top may stand above a valley's.
  const isPlumb = Math.abs(support.across.z) <= LENGTH_TOLERANCE;
  const tapeAxis = isPlumb ? { ...support.axis, z: 0 } : support.axis;
  const getStation = (point: Vector3) =>
    getDotProduct(subtractVectors(point, support.origin), tapeAxis) /
    getDotProduct(tapeAxis, tapeAxis);
  const isOnFace = (point: Vector3) =>
    Math.abs(getSignedDistance(bearingPlane, point)) <= LENGTH_TOLERANCE &&
    endCuts.every((cut) => getSignedDistance(cut, point) <= LENGTH_TOLERANCE);

  const marks = members
    .filter(({ kind }) => SQUARE_RAFTER_KINDS.includes(kind))
    .flatMap((member) =>
      ENDS.map((memberEnd) => listTopCorners(member, memberEnd))
        .filter((corners) => corners.every(isOnFace))
        .map((corners) => ({
          mark: member.mark,
          distance: Math.min(
            ...corners.map((corner) => Math.abs(getStation(corner) - hookStation)),
          ),
        })),
    );
  return sortMarks(marks);
}
