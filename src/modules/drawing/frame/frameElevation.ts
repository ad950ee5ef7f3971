import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Drawing, Shape } from '../../../models/Drawing';
import type { Frame, RoofPlane } from '../../../models/Frame';
import type { Vector3 } from '../../../models/Geometry';
import type { Member, Stock } from '../../../models/Member';
import { getCenterLine, outlineMember } from '../../framing';
import { createRectangle, getDotProduct, getSignedDistance, movePoint } from '../../geometry';
import {
  drawCenterLine,
  labelSelectedMark,
  listMemberKeys,
  type MemberSelection,
  type Projection,
} from './memberShapes';

/** Shapes that agree to this many decimal places of an inch hide each other, and one is drawn. */
const COINCIDENCE_DIGITS = 2;

function outlineSection(stock: Stock, projectPoint: Projection) {
  const { x, y } = projectPoint(stock.origin);
  return createRectangle(x - stock.thickness / 2, y - stock.depth, x + stock.thickness / 2, y);
}

export function outlineProfile(member: Member, projectPoint: Projection) {
  const { origin, axis, up } = member;
  return outlineMember(member).face.map(({ x, y }) =>
    projectPoint(movePoint(movePoint(origin, axis, x), up, y)),
  );
}

/** Keeps one of the members that stand directly behind one another. */
function listVisibleMembers(members: Member[], projectPoint: Projection): Member[] {
  const membersByImage = new Map<string, Member>();
  for (const member of members) {
    const image = [member.origin, movePoint(member.origin, member.axis, 1)]
      .map(projectPoint)
      .flatMap(({ x, y }) => [x, y].map((value) => Math.round(value * 10 ** COINCIDENCE_DIGITS)));
    membersByImage.set([member.mark, ...image].join(), member);
  }
  return [...membersByImage.values()];
}

/**
 * The frame as seen along the wall of `roofPlane`, so that its rafters show at true size. In the
 * drawing, x is the level distance inward from that wall and y is the height.
 */
export function drawFrameElevation(
  { members, context }: Frame,
  roofPlane: RoofPlane,
  selection: MemberSelection = {},
): Drawing {
  const projectPoint = (point: Vector3) => ({
    x: getSignedDistance(roofPlane.wall, point),
    y: point.z,
  });
  const isAlongWall = (direction: Vector3) =>
    Math.abs(getDotProduct(direction, roofPlane.along)) > 1 - LENGTH_TOLERANCE;

  const drawMember = (member: Member): Shape => {
    const stock = {
      role: 'stock',
      isClosed: true,
      keys: listMemberKeys(member, selection),
    } as const;
    if (isAlongWall(member.axis)) return { ...stock, points: outlineSection(member, projectPoint) };
    const isInProfile =
      member.kind === 'kingPost' || (member.kind === 'common' && isAlongWall(member.across));
    if (isInProfile) return { ...stock, points: outlineProfile(member, projectPoint) };
    return drawCenterLine(member, projectPoint, selection);
  };
  const drawContext = (stock: Stock): Shape =>
    isAlongWall(stock.axis)
      ? { role: 'wall', isClosed: true, points: outlineSection(stock, projectPoint) }
      : { role: 'wall', points: getCenterLine(stock).map(projectPoint) };

  const visibleMembers = listVisibleMembers(members, projectPoint);
  return {
    shapes: [...context.map(drawContext), ...visibleMembers.map(drawMember)],
    annotations: labelSelectedMark(visibleMembers, projectPoint, selection),
  };
}
