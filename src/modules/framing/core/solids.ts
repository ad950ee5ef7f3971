import type { Frame } from '../../../models/Frame';
import type { Plane, Solid, Vector3 } from '../../../models/Geometry';
import type { Face, Member, Stock } from '../../../models/Member';
import {
  BOX_FACES,
  clipPolyhedron,
  createPlane,
  createPlumbPlane,
  flipPlane,
  getDotProduct,
  movePoint,
  type Polyhedron,
  scaleVector,
  subtractVectors,
} from '../../geometry';
import { getStationBounds } from './localPlanes';
import { findHand, getCenterLine } from './stock';

function buildPrism(stock: Stock): Polyhedron {
  const { origin, axis, across, up, thickness, depth } = stock;
  const topLeft = movePoint(origin, across, thickness / 2);
  const topRight = movePoint(origin, across, -thickness / 2);
  const section = [
    movePoint(topRight, up, -depth),
    movePoint(topLeft, up, -depth),
    topLeft,
    topRight,
  ];
  const { start, end } = getStationBounds(stock);
  const vertices = [start, end].flatMap((station) =>
    section.map((corner) => movePoint(corner, axis, station)),
  );
  const cuts = [...stock.foot, ...stock.head, ...(stock.edgeCuts ?? [])];
  return clipPolyhedron({ vertices, faces: BOX_FACES }, cuts);
}

/** Each notch removes the wood that is past its `wall` and below its `plateHeight`. */
function listNotches({ birdsmouth, relief, origin, axis }: Member) {
  const notches: { plateHeight: number; wall: Plane }[] = [];
  if (birdsmouth) {
    notches.push({ plateHeight: birdsmouth.plateHeight, wall: createPlumbPlane(origin, axis) });
  }
  if (relief) notches.push(relief);
  return notches;
}

/** Splits a member at each notch, so that every part is convex. */
function buildParts(member: Member): Polyhedron[] {
  const parts: Polyhedron[] = [];
  let tail = buildPrism(member);
  for (const { plateHeight, wall } of listNotches(member)) {
    const seat = { normal: { x: 0, y: 0, z: -1 }, offset: -plateHeight };
    parts.push(clipPolyhedron(tail, [flipPlane(wall), seat]));
    tail = clipPolyhedron(tail, [wall]);
  }
  const tailDepth = member.birdsmouth?.tailDepth;
  if (tailDepth === undefined) return [...parts, tail];
  const { origin, up } = member;
  const rip = createPlane(movePoint(origin, up, -tailDepth), scaleVector(up, -1));
  return [...parts, clipPolyhedron(tail, [rip])];
}

/** The parts that every member of one mark is cut to, in the coordinates of a member of `hand`. */
interface PieceShape {
  hand: Face | undefined;
  parts: (Polyhedron & { mirroredFaces: number[][] })[];
}

function buildPieceShape(member: Member): PieceShape {
  const { origin, axis, across, up } = member;
  const toLocalPoint = (point: Vector3) => {
    const offset = subtractVectors(point, origin);
    return {
      x: getDotProduct(offset, axis),
      y: getDotProduct(offset, across),
      z: getDotProduct(offset, up),
    };
  };
  const parts = buildParts(member)
    .filter(({ vertices }) => vertices.length > 0)
    .map(({ vertices, faces }) => ({
      vertices: vertices.map(toLocalPoint),
      faces,
      mirroredFaces: faces.map((face) => [...face].reverse()),
    }));
  return { hand: findHand(member), parts };
}

function placePieceShape({ hand, parts }: PieceShape, member: Member): Solid[] {
  const { mark, origin, axis, up } = member;
  const isMirrored = hand !== undefined && hand !== findHand(member);
  const across = isMirrored ? scaleVector(member.across, -1) : member.across;
  const toRoofPoint = ({ x, y, z }: Vector3) => ({
    x: origin.x + x * axis.x + y * across.x + z * up.x,
    y: origin.y + x * axis.y + y * across.y + z * up.y,
    z: origin.z + x * axis.z + y * across.z + z * up.z,
  });
  const centerLine = getCenterLine(member);
  return parts.map(({ vertices, faces, mirroredFaces }) => ({
    mark,
    vertices: vertices.map(toRoofPoint),
    faces: isMirrored ? mirroredFaces : faces,
    centerLine,
  }));
}

/**
 * The convex parts of every member, then the context, which has no marks. Each mark is clipped
 * once. The solids are built as they are read, so that a caller can pause between them.
 */
export function* buildFrameSolids({
  members,
  context,
}: Pick<Frame, 'members' | 'context'>): Generator<Solid> {
  const shapesByMark = new Map<string, PieceShape>();
  for (const member of members) {
    const shape = shapesByMark.get(member.mark) ?? buildPieceShape(member);
    shapesByMark.set(member.mark, shape);
    yield* placePieceShape(shape, member);
  }
  for (const stock of context) {
    const prism = buildPrism(stock);
    if (prism.vertices.length > 0) yield { ...prism, centerLine: getCenterLine(stock) };
  }
}
