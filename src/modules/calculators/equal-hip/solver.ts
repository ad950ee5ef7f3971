import { METRIC_SHEET_WIDTH, SHEET_WIDTH } from '../../../constants/framing';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRafterLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { frameHipRoof, resolveHipRoofDepths, resolveSeat, validateSeat } from '../../framing';
import {
  calculateJackDifference,
  cosDegrees,
  placeHipStock,
  solveHipCorner,
  tanDegrees,
} from '../../geometry';
import { getSideAngles } from '../corner/cornerValues';
import { getCommonRafterValues, resolveRun } from '../roof/commonRafterValues';

export interface EqualHipGiven extends GivenRafterLumber {
  pitch: number;
  run?: number;
  span?: number;
  buildingLength?: number;
  overhang: number;
  rafterSpacing: number;
  hipThickness: number;
  hipDepth?: number;
  ridgeThickness: number;
  ridgeDepth?: number;
}

export type EqualHipInputs = ReturnType<typeof resolveInputs>;
export type EqualHipSolution = ReturnType<typeof solve>;

const JACK_NAMING = { main: { markPrefix: 'J' }, adjacent: { markPrefix: 'J' } };

export function resolveInputs(given: EqualHipGiven, unitSystem: UnitSystem) {
  const { pitch } = given;
  return {
    ...given,
    ...resolveRun(given),
    ...resolveSeat(given, pitch),
    ...resolveHipRoofDepths({ ...given, mainPitch: pitch, adjacentPitch: pitch }, unitSystem),
  };
}

export function validate(inputs: EqualHipInputs): InputError[] {
  const { buildingLength = Infinity, span: minimum } = inputs;
  const lengthErrors =
    buildingLength < minimum - LENGTH_TOLERANCE
      ? [{ inputKey: 'buildingLength', code: 'shorterThanSpan', parameters: { minimum } }]
      : [];
  return [...lengthErrors, ...validateSeat(inputs, [inputs.pitch])];
}

export function toHipRoofDesign(inputs: EqualHipInputs) {
  const { pitch, run } = inputs;
  return { ...inputs, mainPitch: pitch, adjacentPitch: pitch, mainRun: run, adjacentRun: run };
}

export function solve(inputs: EqualHipInputs, unitSystem: UnitSystem) {
  const { pitch, run, span, buildingLength, overhang, heightAbovePlate } = inputs;
  const corner = solveHipCorner(pitch, pitch, 90);
  const { hipPlumbAngle, hipLevelAngle, main: side } = corner;
  const { hipDrop } = placeHipStock(corner, inputs.hipThickness);
  const hipPlanLength = run * Math.SQRT2;
  const hipLength = hipPlanLength / cosDegrees(hipPlumbAngle);
  const roof = frameHipRoof(toHipRoofDesign(inputs), {
    hipLength,
    jackNaming: JACK_NAMING,
    unitSystem,
  });
  return {
    ...roof,
    values: {
      ...getSideAngles(side),
      ...getCommonRafterValues(inputs, roof.cutLengths.common),
      hipPlumbAngle,
      hipLevelAngle,
      hipPlanLength,
      hipLength,
      hipCutLength: roof.cutLengths.hip,
      hipTailLength: (overhang * Math.SQRT2) / cosDegrees(hipPlumbAngle),
      hipDrop,
      hipHeightAbovePlate: heightAbovePlate > hipDrop ? heightAbovePlate - hipDrop : undefined,
      jackDifference: calculateJackDifference(side, inputs.rafterSpacing),
      ridgeLength: roof.cutLengths.ridge,
      roofArea:
        buildingLength &&
        ((buildingLength + 2 * overhang) * (span + 2 * overhang)) / cosDegrees(pitch),
      sheathingOffset: SHEET_WIDTH / tanDegrees(side.sheathingAngle),
      metricSheathingOffset: METRIC_SHEET_WIDTH / tanDegrees(side.sheathingAngle),
    },
  };
}
