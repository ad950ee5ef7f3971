import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { RoofPlane } from '../../../models/Frame';
import type { Plane } from '../../../models/Geometry';
import type { Face, Member, Stock } from '../../../models/Member';
import { cosDegrees, flipPlane } from '../../geometry';
import { getBearingPlane, type JackSeries, placeHip, placePlate, placeRafter } from '../core';
import type { HipRoofDesign } from './hipRoofPlanes';

/** How the jacks of the main and the adjacent sides are marked and named. */
export type JackNaming = Record<'main' | 'adjacent', Pick<JackSeries, 'markPrefix' | 'sideLabel'>>;

/** The three planes of one end, in counterclockwise order. */
interface HipEndSite {
  before: RoofPlane;
  end: RoofPlane;
  after: RoofPlane;
  /** The outer faces of the pair of side commons, where the ridge also ends. */
  pairFace: Plane;
  hipLength: number;
  jackNaming: JackNaming;
}

export interface HipEnd {
  kingCommon: Member;
  /** At the left and at the right corner of the end wall, as seen from outdoors. */
  hips: [Member, Member];
  mainJacks: JackSeries[];
  adjacentJacks: JackSeries[];
}

export function placeHipEnd(design: HipRoofDesign, site: HipEndSite): HipEnd {
  const { mainPitch, adjacentPitch, mainRun, adjacentRun, rafterDepth } = design;
  const { before, end, after, pairFace, jackNaming } = site;
  const rafterSize = { thickness: design.rafterThickness, depth: rafterDepth };
  const kingRun = pairFace.offset - end.wall.offset;
  const commonRun = mainRun - design.ridgeThickness / 2;
  const isCutLikeCommon =
    mainPitch === adjacentPitch && Math.abs(kingRun - commonRun) <= LENGTH_TOLERANCE;
  const kingCommon = placeRafter(end, {
    ...rafterSize,
    mark: isCutLikeCommon ? 'C' : 'K',
    kind: 'common',
    label: isCutLikeCommon ? 'Common' : 'King common',
    lineLength: adjacentRun / cosDegrees(adjacentPitch),
    position: mainRun,
    head: [pairFace],
  });

  const placeCornerHip = (left: RoofPlane, right: RoofPlane, kingFace: Face) =>
    placeHip(left, right, {
      mark: 'H',
      lineLength: site.hipLength,
      thickness: design.hipThickness,
      depth: design.hipDepth,
      head: [pairFace, getBearingPlane(kingCommon, kingFace)],
      rafterDepth,
    });
  const leftHip = placeCornerHip(before, end, 'left');
  const rightHip = placeCornerHip(end, after, 'right');

  const jackStock = { ...rafterSize, spacing: design.rafterSpacing };
  const mainJacks = {
    ...jackStock,
    ...jackNaming.main,
    startLineLength: mainRun / cosDegrees(mainPitch),
  };
  return {
    kingCommon,
    hips: [leftHip, rightHip],
    mainJacks: [
      {
        ...mainJacks,
        roofPlane: before,
        hip: leftHip,
        startPosition: before.wallLength - adjacentRun,
        obstacles: [getBearingPlane(kingCommon, 'left')],
      },
      {
        ...mainJacks,
        roofPlane: after,
        hip: rightHip,
        startPosition: adjacentRun,
        obstacles: [getBearingPlane(kingCommon, 'right')],
      },
    ],
    adjacentJacks: [leftHip, rightHip].map((hip) => ({
      ...jackStock,
      ...jackNaming.adjacent,
      roofPlane: end,
      hip,
      startPosition: mainRun,
      startLineLength: kingCommon.lineLength,
      obstacles: [pairFace],
    })),
  };
}

/** The blocking that raises a steeper side's plate. It stops under the hip at each end. */
export function placeRaisedPlate(
  roofPlane: RoofPlane,
  plateWidth: number,
  [startHip, endHip]: (Stock | undefined)[],
): Stock {
  const plate = placePlate(roofPlane, plateWidth);
  return {
    ...plate,
    depth: roofPlane.plateHeight,
    foot: [...plate.foot, ...(startHip ? [flipPlane(getBearingPlane(startHip, 'left'))] : [])],
    head: [...plate.head, ...(endHip ? [flipPlane(getBearingPlane(endHip, 'right'))] : [])],
  };
}
