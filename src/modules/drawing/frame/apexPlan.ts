import type { Drawing, Shape } from '../../../models/Drawing';
import type { Member } from '../../../models/Member';
import type { Apex } from '../../framing';
import { clipPolygon, getPolarPoint, listPolygonCorners, sinDegrees } from '../../geometry';
import { createDimension } from './slopeTriangle';

/** In member thicknesses: how far the members are drawn past the point where they part. */
const STUB_THICKNESSES = 4;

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

/** The peak from above, at true size: the post, and the top cut of each member around it. */
export function drawApexPlan(apex: Apex, members: Member[]): Drawing {
  const { count, thickness, postWidth, firstAngle } = apex;
  const halfAngle = 180 / count;
  const reach =
    Math.max(postWidth, thickness / sinDegrees(halfAngle)) / 2 + STUB_THICKNESSES * thickness;
  const center = { x: 0, y: 0 };
  const [memberLine, miterLine] = [
    getPolarPoint(1.15 * reach, firstAngle),
    getPolarPoint(1.15 * reach, firstAngle - halfAngle),
  ];
  const flat = getPolarPoint(postWidth / 2, firstAngle);
  const post: Shape = {
    role: 'stock',
    isClosed: true,
    points: listPolygonCorners(count, postWidth / 2, firstAngle),
    keys: ['kingPostWidth', 'K'],
  };
  return {
    shapes: [
      ...members
        .filter(({ kind }) => kind === 'hip' || kind === 'common')
        .map((member) => outlineStub(member, reach)),
      ...(postWidth > 0 ? [post] : []),
      { role: 'guide', points: [memberLine, center, miterLine] },
    ],
    annotations: [
      ...createDimension('kingPostWidth', [flat, { x: -flat.x, y: -flat.y }], 'aligned', true),
      { type: 'angle', key: 'topMiterAngle', vertex: center, from: memberLine, to: miterLine },
    ],
  };
}
