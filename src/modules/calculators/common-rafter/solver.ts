import type { GivenRafterLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { calculateSupportDepth, resolveSeat, selectStockDepth } from '../../framing';
import { cosDegrees } from '../../geometry';
import { getCommonRafterValues, resolveRun } from '../roof/commonRafterValues';
import { frameGableRoof } from './gableRoof';

export interface CommonRafterGiven extends GivenRafterLumber {
  pitch: number;
  run?: number;
  span?: number;
  buildingLength?: number;
  overhang: number;
  rafterSpacing: number;
  ridgeThickness: number;
  ridgeDepth?: number;
}

export type CommonRafterInputs = ReturnType<typeof resolveInputs>;
export type CommonRafterSolution = ReturnType<typeof calculateSolution>;

export function resolveInputs(given: CommonRafterGiven, unitSystem: UnitSystem) {
  const minimumDepth = calculateSupportDepth(given.rafterDepth, given.pitch);
  return {
    ...given,
    ...resolveRun(given),
    ...resolveSeat(given, given.pitch),
    ridgeDepth: given.ridgeDepth ?? selectStockDepth(minimumDepth, unitSystem),
  };
}

export function calculateSolution(inputs: CommonRafterInputs, unitSystem: UnitSystem) {
  const { pitch, span, overhang, buildingLength } = inputs;
  const roof = frameGableRoof(inputs, unitSystem);
  return {
    ...roof,
    values: {
      ...getCommonRafterValues(inputs, roof.commonCutLength),
      roofArea: buildingLength && (buildingLength * (span + 2 * overhang)) / cosDegrees(pitch),
    },
  };
}
