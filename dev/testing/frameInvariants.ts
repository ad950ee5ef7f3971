import type { Frame } from '../../src/models/Frame';
import type { Plane, Vector3 } from '../../src/models/Geometry';
import type { Member, MemberKind } from '../../src/models/Member';
import { buildFrameSolids } from '../../src/modules/framing';
import {
  addVectors,
  getDotProduct,
  getMagnitude,
  subtractVectors,
} from '../../src/modules/geometry/vectors';
import {
  areOverlapping,
  type ConvexSolid,
  getArea,
  getExtent,
  isClosedAndConvex,
  isTouching,
  type SolidFace,
  toConvexSolid,
} from './convexSolids';

// Each check takes a frame and lists what is wrong with it, so a test expects an empty list.

const TOLERANCE = 0.001;

/** A sliver of a cheek, in square inches, that need not bear on anything. */
const MIN_BEARING_AREA = 0.01;

const SQUARE_RAFTER_KINDS: MemberKind[] = ['common', 'jack', 'tailJack'];
const RAFTER_KINDS: MemberKind[] = [...SQUARE_RAFTER_KINDS, 'hip', 'valley', 'wallRafter'];

interface Piece {
  name: string;
  member: Member;
  parts: ConvexSolid[];
}

function listPieces({ members }: Frame): Piece[] {
  return members.map((member, index) => ({
    name: `${member.mark} (member ${index})`,
    member,
    parts: Array.from(buildFrameSolids({ members: [member], context: [] }), toConvexSolid),
  }));
}

function listContextSolids({ context }: Frame): ConvexSolid[] {
  return Array.from(buildFrameSolids({ members: [], context }), toConvexSolid);
}

function isInPlane(points: Vector3[], { normal, offset }: Plane): boolean {
  return points.every((point) => Math.abs(getDotProduct(point, normal) - offset) <= TOLERANCE);
}

function listFacesIn({ parts }: Piece, plane: Plane): SolidFace[] {
  return parts
    .flatMap(({ faces }) => faces)
    .filter(
      (face) => getDotProduct(face.normal, plane.normal) > 0.999 && isInPlane(face.corners, plane),
    );
}

function listTopCorners(piece: Piece): Vector3[] {
  const { up, origin } = piece.member;
  const top = { normal: up, offset: getDotProduct(up, origin) };
  return listFacesIn(piece, top).flatMap(({ corners }) => corners);
}

function findMalformedSolids(frame: Frame): string[] {
  return listPieces(frame)
    .filter(
      ({ parts }) =>
        parts.length === 0 || !parts.every((part) => isClosedAndConvex(part, TOLERANCE)),
    )
    .map(({ name }) => `${name} is not made of closed convex solids`);
}

/** Members that overlap each other, or a plate, by more than 0.001". */
export function findOverlaps(frame: Frame): string[] {
  const memberSolids = listPieces(frame).flatMap(({ name, parts }) =>
    parts.map((solid) => ({ name, solid })),
  );
  const contextSolids = listContextSolids(frame).map((solid, index) => ({
    name: `context ${index}`,
    solid,
  }));
  const solids = [...memberSolids, ...contextSolids];
  return solids.flatMap((first, index) =>
    solids
      .slice(index + 1)
      .filter((second) => areOverlapping(first.solid, second.solid, TOLERANCE))
      .map((second) => `${first.name} overlaps ${second.name}`),
  );
}

/**
 * Cheeks of rafters that bear on nothing. A tail cut is free. `supports` are surfaces that the frame
 * has no solid for, such as a house wall or the main roof.
 */
export function findGaps(frame: Frame, supports: Plane[] = []): string[] {
  const pieces = listPieces(frame);
  const solids = [...pieces.flatMap(({ parts }) => parts), ...listContextSolids(frame)];
  const isBearing = (face: SolidFace) =>
    supports.some((support) => isInPlane(face.corners, support)) ||
    solids.some((solid) => isTouching(face, solid, TOLERANCE));

  const isTailCut = (face: SolidFace) =>
    frame.roofPlanes.some(({ eave }) => isInPlane(face.corners, eave));
  const isEndClosed = (piece: Piece, planes: Plane[]) => {
    const cheeks = planes
      .map((plane) => listFacesIn(piece, plane))
      .filter((faces) => faces.some(({ corners }) => getArea(corners) > MIN_BEARING_AREA));
    const freeCheeks = cheeks.filter((faces) => !faces.some(isBearing));
    return freeCheeks.length < cheeks.length && freeCheeks.flat().every(isTailCut);
  };

  return pieces
    .filter(({ member }) => RAFTER_KINDS.includes(member.kind))
    .filter((piece) => {
      const { head, foot, birdsmouth, kind } = piece.member;
      const hasTail = birdsmouth !== undefined || kind === 'tailJack';
      return !isEndClosed(piece, head) || !(hasTail || isEndClosed(piece, foot));
    })
    .map(({ name }) => `${name} has a cheek that bears on nothing`);
}

/**
 * A square rafter's whole top lies in a roof plane. So does each edge of a hip, one edge of a wall
 * rafter, and the center line of a valley.
 */
export function findEdgesOffPlane(frame: Frame): string[] {
  const isInRoof = (points: Vector3[]) =>
    frame.roofPlanes.some(({ surface }) => isInPlane(points, surface));
  const isTopInRoof = (piece: Piece) => {
    const { kind, origin, axis, across, thickness } = piece.member;
    const corners = listTopCorners(piece);
    const edges = [thickness / 2, -thickness / 2].map((sideOffset) => {
      const face = { normal: across, offset: getDotProduct(across, origin) + sideOffset };
      return corners.filter((corner) => isInPlane([corner], face));
    });
    if (corners.length === 0) return false;
    if (kind === 'hip') return edges.every(isInRoof);
    if (kind === 'wallRafter') return edges.some(isInRoof);
    return isInRoof(kind === 'valley' ? [origin, addVectors(origin, axis)] : corners);
  };
  return listPieces(frame)
    .filter((piece) => RAFTER_KINDS.includes(piece.member.kind) && !isTopInRoof(piece))
    .map(({ name }) => `${name} has a top edge outside the roof planes`);
}

/** Birdsmouths whose seat does not rest on a plate. A hip too shallow to have a seat is left out. */
export function findSeatsOffPlate(frame: Frame): string[] {
  const plates = listContextSolids(frame);
  return listPieces(frame)
    .filter((piece) => {
      const { birdsmouth, mark } = piece.member;
      const entry = frame.cutList.find((candidate) => candidate.mark === mark);
      if (!birdsmouth || entry?.birdsmouth?.seatLength === 0) return false;
      const seat = { normal: { x: 0, y: 0, z: -1 }, offset: -birdsmouth.plateHeight };
      return !listFacesIn(piece, seat).some((face) =>
        plates.some((plate) => isTouching(face, plate, TOLERANCE)),
      );
    })
    .map(({ name }) => `${name} has no seat on a plate`);
}

/** Members whose own solid disagrees with the cut list entry of their mark. */
export function findMismeasuredMembers(frame: Frame): string[] {
  return listPieces(frame).flatMap((piece) => {
    const { mark, axis, origin, birdsmouth, relief, edgeCuts } = piece.member;
    const entry = frame.cutList.find((candidate) => candidate.mark === mark);
    if (!entry) return `${piece.name} is not in the cut list`;
    const [topStart, topEnd] = getExtent(listTopCorners(piece), axis);
    const [start, end] = getExtent(
      piece.parts.flatMap(({ vertices }) => vertices),
      axis,
    );
    const errors = {
      // Lengthwise cuts can remove the top edge, and a relief the corner that sets the blank.
      cutLength: edgeCuts
        ? 0
        : entry.cutLength - (topEnd - (birdsmouth ? getDotProduct(origin, axis) : topStart)),
      overallLength: edgeCuts ? 0 : entry.overallLength - (topEnd - topStart),
      blankLength: (relief ?? edgeCuts) ? 0 : entry.blankLength - (end - start),
      stockLength: Math.max(0, end - start - entry.stockLength),
    };
    return Object.entries(errors)
      .filter(([, error]) => !(Math.abs(error) <= TOLERANCE))
      .map(([key, error]) => `${piece.name} has a ${key} that is off by ${error}`);
  });
}

/** Members whose solids, when copied from another of their mark, differ from those of their own cuts. */
function findMiscopiedSolids(frame: Frame): string[] {
  const copies = Array.from(
    buildFrameSolids({ members: frame.members, context: [] }),
    toConvexSolid,
  );
  const isNear = (first: Vector3, second: Vector3) =>
    getMagnitude(subtractVectors(first, second)) <= TOLERANCE;
  const isCopyOf = (part: ConvexSolid, copy: ConvexSolid | undefined) =>
    copy !== undefined &&
    isClosedAndConvex(copy, TOLERANCE) &&
    part.vertices.every((vertex) => copy.vertices.some((other) => isNear(vertex, other)));
  return listPieces(frame)
    .flatMap(({ name, parts }) => parts.map((part) => ({ name, part })))
    .filter(({ part }, index) => !isCopyOf(part, copies[index]))
    .map(({ name }) => `${name} differs from the first of its mark`);
}

/** For `test.each`: the name of each invariant, and the check that lists its violations. */
export const FRAME_INVARIANTS: [string, (frame: Frame, supports?: Plane[]) => string[]][] = [
  ['is made of closed convex solids', findMalformedSolids],
  ['has no overlaps', findOverlaps],
  ['has bearing faces that touch', findGaps],
  ['has its top edges in the roof planes', findEdgesOffPlane],
  ['has its seats on the plates', findSeatsOffPlate],
  ['has the lengths that its cut list gives', findMismeasuredMembers],
  ['has one shape for each mark', findMiscopiedSolids],
];
