import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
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

/** The wall positions of both faces of each rafter on a plate. A hip on the corner is left out. */
function listSeats(roofPlane: RoofPlane, members: Member[]) {
  const { wall, inward, wallLength, plateHeight } = roofPlane;
  return members.flatMap(({ mark, birdsmouth, relief, origin, axis, across, thickness }) => {
    if (birdsmouth?.plateHeight !== plateHeight) return [];
    if (Math.abs(getSignedDistance(wall, origin)) > thickness / 2) return [];
    const climb = getDotProduct(axis, inward);
    const isSquareToWall = Math.abs(getDotProduct(across, inward)) <= LENGTH_TOLERANCE;
    if (climb <= LENGTH_TOLERANCE || !(isSquareToWall || relief)) return [];
    const [near = 0, far = 0] = [thickness / 2, -thickness / 2].map((sideOffset) => {
      const edge = movePoint(origin, across, sideOffset);
      return getWallPosition(
        roofPlane,
        movePoint(edge, axis, -getSignedDistance(wall, edge) / climb),
      );
    });
    return far > 0 && near < wallLength ? [{ mark, near, far }] : [];
  });
}

/**
 * From the left end of a wall, as seen from outdoors, to the near face of each rafter on it. A
 * rafter whose near face is past that end is marked by its far face, in a second run.
 */
export function listPlateRuns(
  { title, note }: Omit<LayoutRun, 'marks'>,
  roofPlane: RoofPlane,
  members: Member[],
): LayoutRun[] {
  const marks: LayoutMarks = [];
  const cornerMarks: LayoutMarks = [];
  for (const { mark, near, far } of listSeats(roofPlane, members)) {
    if (near < -LENGTH_TOLERANCE) cornerMarks.push({ mark, distance: far });
    else marks.push({ mark, distance: Math.max(0, near) });
  }
  return [
    { title, note, marks: sortMarks(marks) },
    { title: `${title}, at the corner`, note: LAYOUT_NOTES.corner, marks: sortMarks(cornerMarks) },
  ];
}

function getTopCorner(member: Member, end: End, face: Face): Vector3 {
  const { origin, axis, across, thickness } = member;
  const edge = movePoint(origin, across, (face === 'left' ? thickness : -thickness) / 2);
  return movePoint(edge, axis, getEndStations(member, end)[face]);
}

/**
 * Along the top of one face of a ridge, hip, valley or sleeper: from the long point of `hookEnd` to
 * the near top corner of each rafter that has that corner on the face.
 */
export function listSupportMarks(
  support: Member,
  face: Face,
  hookEnd: End,
  members: Member[],
): LayoutMarks {
  const bearingPlane = getBearingPlane(support, face);
  const hookStation = findLongPoint(listFacets(support, hookEnd), hookEnd).station;
  const hookSign = hookEnd === 'head' ? 1 : -1;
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

  // A king common butts the end of the ridge, and may have a corner on the edge of its face.
  const isCutToFace = (member: Member, end: End) =>
    member[end].some(
      ({ normal }) => getDotProduct(normal, bearingPlane.normal) > 1 - LENGTH_TOLERANCE,
    );

  const marks = members
    .filter(({ kind }) => SQUARE_RAFTER_KINDS.includes(kind))
    .flatMap((member) => {
      const nearFace = hookSign * getDotProduct(member.across, support.axis) > 0 ? 'left' : 'right';
      return ENDS.filter((end) => isCutToFace(member, end))
        .map((end) => getTopCorner(member, end, nearFace))
        .filter(isOnFace)
        .map((corner) => ({
          mark: member.mark,
          distance: Math.abs(getStation(corner) - hookStation),
        }));
    });
  return sortMarks(marks);
}
