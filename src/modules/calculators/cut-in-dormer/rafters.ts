import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane } from '../../../models/Geometry';
import type { Member } from '../../../models/Member';
import { countSteps, getRoofPoint, placeRafter } from '../../framing';
import {
  cosDegrees,
  flipPlane,
  getSignedDistance,
  movePoint,
  tanDegrees,
  VERTICAL,
} from '../../geometry';
import type { DormerInputs } from './inputs';
import type { DormerSide, DormerSite } from './site';

// Pair `index` has its near face `index` spacings behind the dormer's face.

/** The number of pairs that end at or before `limit` in y. */
export function countPairs(
  { rafterSpacing, rafterThickness }: DormerInputs,
  limit: number,
): number {
  const distance = limit - rafterThickness + 2 * LENGTH_TOLERANCE;
  return distance > LENGTH_TOLERANCE ? countSteps(distance, rafterSpacing) + 1 : 0;
}

export function getFarFace(
  { rafterSpacing, rafterThickness }: DormerInputs,
  index: number,
): number {
  return index * rafterSpacing + rafterThickness;
}

function getPlacement(inputs: DormerInputs, { sign, roofPlane }: DormerSide, index: number) {
  const { rafterThickness: thickness, rafterDepth: depth } = inputs;
  const center = getFarFace(inputs, index) - thickness / 2;
  return { thickness, depth, position: sign > 0 ? center : roofPlane.wallLength - center };
}

type TailCut = 'whole' | 'onRoof' | 'none';

const COMMON_LABELS: Record<TailCut, string> = {
  whole: 'Common',
  onRoof: 'Common, tail on the roof',
  none: 'Common, no tail',
};

/** A tail that would reach the main roof is cut to sit on it. Where that roof is above the plate, there is none. */
export function classifyTail(inputs: DormerInputs, site: DormerSite, index: number): TailCut {
  const { overhang, rafterDepth, dormerPitch } = inputs;
  const farFace = getFarFace(inputs, index);
  if (overhang === 0) return 'whole';
  if (farFace > site.plateReach + LENGTH_TOLERANCE) return 'none';
  const tailTop = getRoofPoint(site.right.roofPlane, farFace, -overhang);
  const tailBottom = movePoint(tailTop, VERTICAL, -rafterDepth / cosDegrees(dormerPitch));
  return getSignedDistance(site.main.surface, tailBottom) < -LENGTH_TOLERANCE ? 'onRoof' : 'whole';
}

interface CommonPlacement {
  index: number;
  mark: string;
  tailCut: TailCut;
  ridgeFace: Plane;
}

export function placeCommon(
  inputs: DormerInputs,
  site: DormerSite,
  side: DormerSide,
  placement: CommonPlacement,
): Member {
  const { index, mark, tailCut, ridgeFace } = placement;
  const { eave, wall } = side.roofPlane;
  const common = placeRafter(side.roofPlane, {
    ...getPlacement(inputs, side, index),
    mark,
    kind: 'common',
    label: COMMON_LABELS[tailCut],
    lineLength: inputs.dormerWidth / 2 / cosDegrees(inputs.dormerPitch),
    head: [ridgeFace],
  });
  const feet = {
    whole: [eave],
    onRoof: [eave, flipPlane(site.main.surface)],
    none: [flipPlane(wall)],
  };
  return { ...common, foot: feet[tailCut] };
}

/** The mark of each pair of commons. Every tail that sits on the main roof is cut differently. */
export function listCommonMarks(tailCuts: TailCut[]): string[] {
  let markCount = 0;
  return tailCuts.map((tailCut, index) => {
    if (tailCut === 'onRoof' || tailCut !== tailCuts[index - 1]) markCount += 1;
    return markCount === 1 ? 'C' : `C${markCount}`;
  });
}

interface JackPlacement {
  index: number;
  mark: string;
  ridgeFace: Plane;
  supportFace: Plane;
  /** The plumb cut that stops a jack which would otherwise run past the end of its support. */
  outerLimit: Plane;
}

export function placeValleyJack(
  inputs: DormerInputs,
  site: DormerSite,
  side: DormerSide,
  placement: JackPlacement,
): Member {
  const { index, mark, ridgeFace, supportFace, outerLimit } = placement;
  const { mainPitch, dormerPitch, rafterThickness } = inputs;
  const distanceToPeak = site.peak.y - getFarFace(inputs, index) + rafterThickness / 2;
  const runToValley = (distanceToPeak * tanDegrees(mainPitch)) / tanDegrees(dormerPitch);
  return placeRafter(side.roofPlane, {
    ...getPlacement(inputs, side, index),
    mark,
    kind: 'jack',
    label: 'Valley jack',
    lineLength: Math.min(runToValley, outerLimit.offset) / cosDegrees(dormerPitch),
    head: [ridgeFace],
    foot: [supportFace, outerLimit],
  });
}
