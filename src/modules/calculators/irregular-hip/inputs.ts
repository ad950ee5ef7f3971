import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRoofLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { resolveHipRoofDepths, resolveSharedSeat, validateSeat } from '../../framing';
import { tanDegrees } from '../../geometry';
import { resolveRun } from '../roof/commonRafterValues';

export interface IrregularHipGiven extends GivenRoofLumber {
  mainPitch: number;
  adjacentPitch: number;
  mainRun?: number;
  span?: number;
  buildingLength?: number;
  overhang: number;
}

export type IrregularHipInputs = ReturnType<typeof resolveInputs>;

export function resolveInputs(given: IrregularHipGiven, unitSystem: UnitSystem) {
  const { mainPitch, adjacentPitch, overhang } = given;
  const { run: mainRun, span } = resolveRun({ run: given.mainRun, span: given.span });
  // Both sides climb from one level fascia to one ridge.
  const slopeRatio = tanDegrees(mainPitch) / tanDegrees(adjacentPitch);
  return {
    ...given,
    mainRun,
    span,
    adjacentRun: (mainRun + overhang) * slopeRatio - overhang,
    ...resolveSharedSeat(given, [mainPitch, adjacentPitch]),
    ...resolveHipRoofDepths(given, unitSystem),
  };
}

function findPlanError(inputs: IrregularHipInputs): InputError | undefined {
  const { mainPitch, adjacentPitch, mainRun, adjacentRun, buildingLength = Infinity } = inputs;
  if (adjacentRun <= LENGTH_TOLERANCE && adjacentPitch > mainPitch && inputs.overhang > 0) {
    const mainSlope = tanDegrees(mainPitch);
    const maximum = (mainRun * mainSlope) / (tanDegrees(adjacentPitch) - mainSlope);
    return { inputKey: 'overhang', code: 'noAdjacentRun', parameters: { maximum } };
  }
  const minimum = 2 * adjacentRun;
  return buildingLength < minimum - LENGTH_TOLERANCE
    ? { inputKey: 'buildingLength', code: 'hipEndsOverlap', parameters: { minimum, adjacentRun } }
    : undefined;
}

export function validateInputs(inputs: IrregularHipInputs): InputError[] {
  const planError = findPlanError(inputs);
  const seatErrors = validateSeat(inputs, [inputs.mainPitch, inputs.adjacentPitch]);
  return planError ? [planError, ...seatErrors] : seatErrors;
}
