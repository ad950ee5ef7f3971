import { METRIC_SHEET_WIDTH, SHEET_WIDTH } from '../../../constants/framing';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRoofLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { frameHipRoof, resolveHipRoofDepths, resolveSeat, validateSeat } from '../../framing';
import { cosDegrees, solveHipCorner, tanDegrees } from '../../geometry';
import { getCommonRafterValues, resolveRun } from '../roof/commonRafterValues';
import { getEqualHipValues } from '../roof/equalHipValues';

export interface EqualHipGiven extends GivenRoofLumber {
  pitch: number;
  run?: number;
  span?: number;
  buildingLength?: number;
  overhang: number;
}

export type EqualHipInputs = ReturnType<typeof resolveInputs>;
export type EqualHipSolution = ReturnType<typeof calculateSolution>;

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

export function validateInputs(inputs: EqualHipInputs): InputError[] {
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

export function calculateSolution(inputs: EqualHipInputs, unitSystem: UnitSystem) {
  const { pitch, span, buildingLength, overhang } = inputs;
  const hipValues = getEqualHipValues(inputs, solveHipCorner(pitch, pitch, 90));
  const roof = frameHipRoof(toHipRoofDesign(inputs), {
    hipLength: hipValues.hipLength,
    jackNaming: JACK_NAMING,
    unitSystem,
  });
  return {
    ...roof,
    values: {
      ...hipValues,
      ...getCommonRafterValues(inputs, roof.cutLengths.common),
      hipCutLength: roof.cutLengths.hip,
      ridgeLength: roof.cutLengths.ridge,
      roofArea:
        buildingLength &&
        ((buildingLength + 2 * overhang) * (span + 2 * overhang)) / cosDegrees(pitch),
      sheathingOffset: SHEET_WIDTH / tanDegrees(hipValues.sheathingAngle),
      metricSheathingOffset: METRIC_SHEET_WIDTH / tanDegrees(hipValues.sheathingAngle),
    },
  };
}
