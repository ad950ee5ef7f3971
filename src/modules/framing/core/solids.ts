import type { Frame } from '../../../models/Frame';
import type { Plane, Solid } from '../../../models/Geometry';
import type { Member, Stock } from '../../../models/Member';
import {
  clipPolyhedron,
  createPlane,
  createPlumbPlane,
  flipPlane,
  movePoint,
  type Polyhedron,
  scaleVector,
} from '../../geometry';
import { getStationBounds } from './localPlanes';
import { getCenterLine } from './stock';

/** The faces of a box whose vertices are its foot section and then its head section. */
const BOX_FACES = [
  [3, 2, 1, 0],
  [4, 5, 6, 7],
  [0, 1, 5, 4],
  [1, 2, 6, 5],
  [2, 3, 7, 6],
  [3, 0, 4, 7],
];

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

/** The convex parts of every member, then the context, which has no marks. */
export function buildFrameSolids({
  members,
  context,
}: Pick<Frame, 'members' | 'context'>): Solid[] {
  const memberSolids = members.flatMap((member) => {
    const centerLine = getCenterLine(member);
    return buildParts(member).map((part) => ({ ...part, mark: member.mark, centerLine }));
  });
  const contextSolids = context.map((stock) => ({
    ...buildPrism(stock),
    centerLine: getCenterLine(stock),
  }));
  return [...memberSolids, ...contextSolids].filter(({ vertices }) => vertices.length > 0);
}
