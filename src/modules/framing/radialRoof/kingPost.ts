import { MAX_KING_POST_WIDTH } from '../../../constants/radialRoof';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { Plane } from '../../../models/Geometry';
import type { Member, Stock } from '../../../models/Member';
import {
  createPlumbPlane,
  flipPlane,
  getPolarPoint,
  listPolygonCorners,
  tanDegrees,
} from '../../geometry';
import { getCenterLine, placeStock } from '../core';

/** Where `count` equal members of one thickness meet around a post at the origin. */
export interface Apex {
  count: number;
  thickness: number;
  /** Across flats. 0 for no post. */
  postWidth: number;
  /** The plan direction from the center to the first member. */
  firstAngle: number;
}

/** The post on which each flat is exactly as wide as the member that bears on it. */
export function calculateFullPostWidth(count: number, thickness: number): number {
  return thickness / tanDegrees(180 / count);
}

function getMemberAngle({ count, firstAngle }: Apex, index: number): number {
  return firstAngle + (index * 360) / count;
}

/** The cut of a piece that bears on the flat of member `index`. */
export function getPostFlat(apex: Apex, index: number): Plane {
  const angle = getMemberAngle(apex, index);
  return createPlumbPlane(getPolarPoint(apex.postWidth / 2, angle), getPolarPoint(-1, angle));
}

export function isMitered({ count, thickness, postWidth }: Apex): boolean {
  return postWidth < calculateFullPostWidth(count, thickness) - LENGTH_TOLERANCE;
}

/** The top cut of member `index`: square on the post, and mitered where it meets its neighbors. */
export function listApexCuts(apex: Apex, index: number): Plane[] {
  const angle = getMemberAngle(apex, index);
  const miters = [-1, 1].map((side) =>
    createPlumbPlane({ x: 0, y: 0 }, getPolarPoint(1, angle + side * (90 + 180 / apex.count))),
  );
  return [
    ...(apex.postWidth > 0 ? [getPostFlat(apex, index)] : []),
    ...(isMitered(apex) ? miters : []),
  ];
}

/** A prism with one flat for each member, tall enough to cover the top cuts of `bearers`. */
function placePostStock(apex: Apex, bearers: Member[]): Stock {
  const { count, postWidth, firstAngle } = apex;
  const plumbCuts = bearers.map((member) => {
    const top = getCenterLine(member)[1].z;
    return { top, bottom: top - member.depth / member.up.z };
  });
  const corners = listPolygonCorners(count, postWidth / 2, 0);
  const flatCenter = getPolarPoint(postWidth / 2, firstAngle);
  return {
    ...placeStock({
      from: { ...flatCenter, z: Math.min(...plumbCuts.map(({ bottom }) => bottom)) },
      to: { ...flatCenter, z: Math.max(...plumbCuts.map(({ top }) => top)) },
      up: { ...getPolarPoint(1, firstAngle), z: 0 },
      thickness: 2 * Math.max(...corners.map(({ y }) => y)),
      depth: postWidth / 2 - Math.min(...corners.map(({ x }) => x)),
    }),
    edgeCuts: corners.map((_, index) => flipPlane(getPostFlat(apex, index))),
  };
}

/** The post as a member, as context when it is a ring, or as neither when there is none. */
export function placeKingPost(apex: Apex, bearers: Member[]) {
  const members: Member[] = [];
  const context: Stock[] = [];
  const notices: Notice[] = [];
  const { count, postWidth } = apex;
  if (postWidth === 0) return { members, context, notices };

  const stock = placePostStock(apex, bearers);
  const [foot, head] = getCenterLine(stock);
  const height = head.z - foot.z;
  const isRing = postWidth > MAX_KING_POST_WIDTH;
  if (isRing) context.push(stock);
  else
    members.push({ ...stock, mark: 'K', kind: 'kingPost', label: 'King post', lineLength: height });
  notices.push({
    code: isRing ? 'compressionRing' : 'kingPostFlats',
    parameters: { count, postWidth, height, flatWidth: postWidth * tanDegrees(180 / count) },
    level: 'info',
    scope: 'cutList',
  });
  return { members, context, notices };
}
