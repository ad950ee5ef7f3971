import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RoofPlane } from '../../../models/Frame';
import type { Face, LayoutRun, Member } from '../../../models/Member';
import { dotProduct, getSignedDistance, movePoint, subtractVectors } from '../../geometry';
import { findLongPoint, listFacets } from './measureEnd';
import { getWallPosition } from './roofPlane';
import { type End, getBearingPlane, getEndStation } from './stock';

type LayoutMarks = LayoutRun['marks'];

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
    const climb = dotProduct(axis, inward);
    if (!birdsmouth || climb <= LENGTH_TOLERANCE) return [];
    if (Math.abs(getSignedDistance(wall, origin)) > thickness / 2) return [];
    const [near = 0, far = 0] = [thickness / 2, -thickness / 2].map((sideOffset) => {
      const edge = movePoint(origin, across, sideOffset);
      return getWallPosition(
        roofPlane,
        movePoint(edge, axis, -getSignedDistance(wall, edge) / climb),
      );
    });
    const isSquareToWall = Math.abs(dotProduct(axis, along)) <= LENGTH_TOLERANCE;
    const isOnWall = isSquareToWall ? far > 0 && near < wallLength : near > 0 && far < wallLength;
    return isOnWall ? [{ mark, distance: near }] : [];
  });
  return sortMarks(marks);
}

/**
 * Along the top of one face of a ridge, ledger, hip or valley: from the long point of `hookEnd` to
 * the near edge of each rafter that bears on that face.
 */
export function listSupportMarks(
  support: Member,
  face: Face,
  hookEnd: End,
  members: Member[],
): LayoutMarks {
  const bearingPlane = getBearingPlane(support, face);
  const hook = findLongPoint(listFacets(support, hookEnd), hookEnd).station;
  const sideOffset = (face === 'left' ? 1 : -1) * (support.thickness / 2);
  const start = getEndStation(support, 'foot', sideOffset) - LENGTH_TOLERANCE;
  const end = getEndStation(support, 'head', sideOffset) + LENGTH_TOLERANCE;
  // Stations are taken in plan, because a rafter's top may stand above a valley's.
  const planAxis = { ...support.axis, z: 0 };
  const planScale = dotProduct(planAxis, planAxis);

  const marks = members.flatMap((member) => {
    if (member.kind !== 'common' && member.kind !== 'jack' && member.kind !== 'tailJack') return [];
    return (['foot', 'head'] as const).flatMap((memberEnd) => {
      const { mark, origin, axis, across, thickness } = member;
      const corners = [thickness / 2, -thickness / 2].map((offset) =>
        movePoint(
          movePoint(origin, across, offset),
          axis,
          getEndStation(member, memberEnd, offset),
        ),
      );
      const stations = corners
        .filter((corner) => Math.abs(getSignedDistance(bearingPlane, corner)) <= LENGTH_TOLERANCE)
        .map((corner) => dotProduct(subtractVectors(corner, support.origin), planAxis) / planScale)
        .filter((station) => station >= start && station <= end);
      if (stations.length < corners.length) return [];
      return [{ mark, distance: Math.min(...stations.map((station) => Math.abs(station - hook))) }];
    });
  });
  return sortMarks(marks);
}
