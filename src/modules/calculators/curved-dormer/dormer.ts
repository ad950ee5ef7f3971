import { MIN_RIB_HEIGHT } from '../../../constants/curves';
import type { CircularArch, Curve } from '../../../models/Curve';
import { intersectSlopes } from '../../geometry';

export interface DormerInputs {
  width: number;
  rise: number;
  mainPitch: number;
  dormerPitch: number;
  /** An eyebrow has no walls. */
  wallHeight?: number;
  rafterSpacing: number;
  stepCount: number;
}

export interface DormerExtent {
  faceHeight: number;
  closingRate: number;
  crownPlanDepth: number;
  crownSlopeDistance: number;
  ribCount: number;
}

export interface Dormer extends DormerExtent {
  arch: CircularArch;
  wallHeight: number;
  /** The right half of the face, with y up from the main roof. */
  faceCurve: Curve;
  /** The right half of the valley, with y measured up the main roof from the face. */
  valleyCurve: Curve;
}

/** How far the dormer reaches, which does not depend on the shape of its face. */
export function measureExtent(inputs: DormerInputs): DormerExtent {
  const { rise, wallHeight = 0, mainPitch, dormerPitch, rafterSpacing } = inputs;
  const slopes = intersectSlopes(mainPitch, dormerPitch);
  const faceHeight = wallHeight + rise;
  const crownPlanDepth = slopes.getPlanDepth(faceHeight);
  const lastRibDepth = slopes.getPlanDepth(faceHeight - MIN_RIB_HEIGHT);
  return {
    faceHeight,
    closingRate: slopes.closingRate,
    crownPlanDepth,
    crownSlopeDistance: slopes.getSlopeDistance(faceHeight),
    ribCount: Math.max(1, Math.ceil(lastRibDepth / rafterSpacing)),
  };
}

export function createDormer(inputs: DormerInputs, arch: CircularArch): Dormer {
  const { wallHeight = 0 } = inputs;
  const { getSlopeDistance } = intersectSlopes(inputs.mainPitch, inputs.dormerPitch);
  const faceCurve: Curve = (fraction) => {
    const { x, y } = arch.getPoint(fraction);
    return { x, y: wallHeight + y };
  };
  const valleyCurve: Curve = (fraction) => {
    const { x, y } = faceCurve(fraction);
    return { x, y: getSlopeDistance(y) };
  };
  return { ...measureExtent(inputs), arch, wallHeight, faceCurve, valleyCurve };
}
