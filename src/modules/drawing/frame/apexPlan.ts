import type { Drawing, Shape } from '../../../models/Drawing';
import type { Member } from '../../../models/Member';
import type { Apex } from '../../framing';
import { clipPolygon, getPolarPoint, listPolygonCorners, sinDegrees } from '../../geometry';
import { drawInscribedCircle } from './inscribedCircle';
import { rotatePoint } from '../stick/polar';
import { createDimension } from './slopeTriangle';

/** In member thicknesses: how far the members are drawn past the point where they part. */
const STUB_THICKNESSES = 2.5;

/** The top of a member that points at the origin, from its top cut out to `reach`. */
function outlineStub({ axis, across, thickness, head, mark }: Member, reach: number): Shape {
  const outwardScale = -reach / Math.hypot(axis.x, axis.y);
  const corners = [
    [0, 1],
    [0, -1],
    [outwardScale, -1],
    [outwardScale, 1],
  ].map(([along = 0, side = 0]) => ({
    x: axis.x * along + (across.x * side * thickness) / 2,
    y: axis.y * along + (across.y * side * thickness) / 2,
  }));
  const cuts = head.map(({ normal, offset }) => ({ x: normal.x, y: normal.y, offset }));
  return { role: 'stock', isClosed: true, points: clipPolygon(corners, cuts), keys: [mark] };
}

/**
 * The peak from above, at true size: the post, and the top cut of each member around it. It is
 * turned so that one flat of the post faces right.
 */
export function drawApexPlan(apex: Apex, members: Member[]): Drawing {
  const { count, thickness, postWidth, firstAngle } = apex;
  const halfAngle = 180 / count;
  const apothem = postWidth / 2;
  const reach =
    Math.max(postWidth, thickness / sinDegrees(halfAngle)) / 2 + STUB_THICKNESSES * thickness;
  const stubs = members
    .filter(({ kind }) => kind === 'hip' || kind === 'common')
    .map((member) => outlineStub(member, reach))
    .map((stub) => ({
      ...stub,
      points: stub.points.map((point) => rotatePoint(point, -firstAngle)),
    }));
  const center = { x: 0, y: 0 };
  const memberLine = getPolarPoint(1.15 * reach, 0);
  const miterLine = getPolarPoint(1.15 * reach, halfAngle);
  const post: Shape = {
    role: 'stock',
    isClosed: true,
    points: listPolygonCorners(count, apothem, 0),
    keys: ['kingPostWidth', 'K'],
  };
  return {
    shapes: [
      ...stubs,
      ...(postWidth > 0 ? [post, ...drawInscribedCircle(count, apothem)] : []),
      { role: 'guide', points: [memberLine, center, miterLine] },
    ],
    annotations: [
      ...createDimension(
        'kingPostWidth',
        [
          { x: -apothem, y: 0 },
          { x: apothem, y: 0 },
        ],
        'bottom',
        true,
      ),
      { type: 'angle', key: 'topMiterAngle', vertex: center, from: memberLine, to: miterLine },
    ],
  };
}
