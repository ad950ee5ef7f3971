import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RafterLumber } from '../../../models/Frame';
import type { Member } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { calculateHipSlope, cosDegrees, createPlumbPlane, getPolarPoint } from '../../geometry';
import {
  buildFrame,
  calculateSupportDepth,
  countJacks,
  findCutLength,
  getBearingPlane,
  type JackSeries,
  listDepthNotices,
  placeHip,
  placeJacks,
  placePlates,
  placeRafter,
} from '../core';
import {
  type Apex,
  calculateFullPostWidth,
  getPostFlat,
  listApexCuts,
  placeKingPost,
} from './kingPost';
import { createRadialPlanes } from './radialPlanes';

export interface PolygonRoofDesign extends RafterLumber {
  sideCount: number;
  pitch: number;
  run: number;
  overhang: number;
  kingPostWidth: number;
  rafterSpacing: number;
  hipThickness: number;
  hipDepth: number;
}

/** The hip depth that covers the plumb cuts of the jacks. */
export function calculatePolygonHipDepth(
  design: Pick<PolygonRoofDesign, 'sideCount' | 'pitch' | 'rafterDepth'>,
): number {
  const { sideCount, pitch, rafterDepth } = design;
  return calculateSupportDepth(rafterDepth, pitch, calculateHipSlope(pitch, 90 - 180 / sideCount));
}

/** Side `index` faces -90° + `index` steps, and hip `index` is at the right-hand end of that side. */
function createLayout(design: PolygonRoofDesign, hipLength: number) {
  const { sideCount, run, pitch, kingPostWidth, hipThickness, rafterDepth } = design;
  const halfAngle = 180 / sideCount;
  const { roofPlanes, getPlane } = createRadialPlanes(sideCount, run, design);
  const apex: Apex = {
    count: sideCount,
    thickness: hipThickness,
    postWidth: kingPostWidth,
    firstAngle: halfAngle - 90,
  };
  const rafterStock = { thickness: design.rafterThickness, depth: rafterDepth };
  const commonLength = run / cosDegrees(pitch);
  const isPostProud =
    kingPostWidth > calculateFullPostWidth(sideCount, hipThickness) + LENGTH_TOLERANCE;

  const placeHipAt = (index: number): Member =>
    placeHip(getPlane(index), getPlane(index + 1), {
      mark: 'H',
      lineLength: hipLength,
      thickness: hipThickness,
      depth: design.hipDepth,
      head: listApexCuts(apex, index),
      rafterDepth,
    });

  function placeSide(index: number) {
    const roofPlane = getPlane(index);
    const [leftHip, rightHip] = [placeHipAt(index - 1), placeHipAt(index)];
    // The corner of a post that is wider than its hips stands between them, and stops this rafter.
    const postCorner = getPolarPoint(
      kingPostWidth / 2 / cosDegrees(halfAngle),
      2 * index * halfAngle - 90,
    );
    const centerRafter = placeRafter(roofPlane, {
      ...rafterStock,
      mark: 'C',
      kind: 'common',
      label: 'Center rafter',
      lineLength: commonLength,
      position: roofPlane.wallLength / 2,
      head: [
        getBearingPlane(leftHip, 'right'),
        getBearingPlane(rightHip, 'left'),
        ...(isPostProud ? [createPlumbPlane(postCorner, roofPlane.inward)] : []),
      ],
    });
    const jackSeries = [leftHip, rightHip].map((hip, hipOffset): JackSeries => ({
      ...rafterStock,
      roofPlane,
      hip,
      startPosition: roofPlane.wallLength / 2,
      startLineLength: commonLength,
      spacing: design.rafterSpacing,
      markPrefix: 'J',
      obstacles: isPostProud ? [getPostFlat(apex, index - 1 + hipOffset)] : [],
    }));
    return { hip: rightHip, centerRafter, jackSeries };
  }

  return { apex, roofPlanes, front: getPlane(0), placeSide };
}

/** A hip at each corner, a center rafter on each side, jacks stepping out from it, and the post. */
export function framePolygonRoof(
  design: PolygonRoofDesign,
  hipLength: number,
  unitSystem: UnitSystem,
) {
  const { apex, roofPlanes, front, placeSide } = createLayout(design, hipLength);
  const { hip, centerRafter, jackSeries } = placeSide(0);
  const post = placeKingPost(apex, [hip, centerRafter]);
  const jacksPerSide = jackSeries.reduce((total, series) => total + countJacks(series), 0);

  function placeMembers(): Member[] {
    const sides = roofPlanes.map((_, index) => placeSide(index));
    return [
      ...sides.map((side) => side.centerRafter),
      ...sides.map((side) => side.hip),
      ...sides.flatMap((side) => side.jackSeries.flatMap(placeJacks)),
      ...post.members,
    ];
  }

  const frame = buildFrame({
    roofPlanes,
    lumber: design,
    unitSystem,
    memberCount: design.sideCount * (2 + jacksPerSide) + post.members.length,
    placeMembers,
    context: [...placePlates(roofPlanes, design.plateWidth), ...post.context],
    hasRoomForStock: design.run > design.plateWidth,
    cutListNotices: [
      ...listDepthNotices('hip', design.hipDepth, calculatePolygonHipDepth(design)),
      ...post.notices,
    ],
  });
  const cutLengths = { common: findCutLength(centerRafter), hip: findCutLength(hip) };
  return { ...frame, apex, front, cutLengths };
}
