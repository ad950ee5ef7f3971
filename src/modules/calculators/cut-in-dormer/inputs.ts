import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRoofLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import { calculateSupportDepth, resolveSeat, selectStockDepth, validateSeat } from '../../framing';
import { sinDegrees, solveHipCorner, tanDegrees } from '../../geometry';
import { resolveRun } from '../roof/commonRafterValues';

/** What the jacks bear on: a valley rafter, or a board laid flat on the main roof. */
export type JackSupport = 'valley' | 'sleeper';

/** The support's size is `hipThickness` by `hipDepth`. A sleeper's depth is its width. */
export interface DormerGiven extends GivenRoofLumber {
  mainPitch: number;
  dormerPitch: number;
  dormerWidth: number;
  mainRun?: number;
  span?: number;
  setback: number;
  wallHeight: number;
  overhang: number;
}

export type DormerInputs = ReturnType<typeof resolveInputs>;

/** The acute angle between the two roof planes. */
export function calculateDihedralAngle({ mainPitch, dormerPitch }: DormerGiven): number {
  const { main, adjacent } = solveHipCorner(mainPitch, dormerPitch, 90);
  return main.backingAngle + adjacent.backingAngle;
}

/** The width of a sleeper that its bevel takes. */
export function calculateBevelWidth(given: DormerGiven): number {
  return given.hipThickness / tanDegrees(calculateDihedralAngle(given));
}

/** The depth of a valley that covers a jack's plumb cut, or the width of a sleeper under its level cut. */
export function calculateMinimumSupportDepth(support: JackSupport, given: DormerGiven): number {
  const { mainPitch, dormerPitch, rafterDepth } = given;
  if (support === 'sleeper') {
    return calculateBevelWidth(given) + rafterDepth / sinDegrees(calculateDihedralAngle(given));
  }
  const { hipPlumbAngle } = solveHipCorner(mainPitch, dormerPitch, 90);
  return calculateSupportDepth(rafterDepth, dormerPitch, hipPlumbAngle);
}

export function resolveInputs(support: JackSupport, given: DormerGiven, unitSystem: UnitSystem) {
  const { run: mainRun, span } = resolveRun({ run: given.mainRun, span: given.span });
  const minimumRidgeDepth = calculateSupportDepth(given.rafterDepth, given.dormerPitch);
  return {
    ...given,
    ...resolveSeat(given, given.dormerPitch),
    mainRun,
    span,
    hipDepth:
      given.hipDepth ?? selectStockDepth(calculateMinimumSupportDepth(support, given), unitSystem),
    ridgeDepth: given.ridgeDepth ?? selectStockDepth(minimumRidgeDepth, unitSystem),
  };
}

/** Heights above the main roof's surface: over the main wall, or at the dormer's face. */
export function calculateHeights(inputs: DormerInputs) {
  const mainSlope = tanDegrees(inputs.mainPitch);
  const dormerRise = (inputs.dormerWidth / 2) * tanDegrees(inputs.dormerPitch);
  const faceHeight = inputs.wallHeight + inputs.heightAbovePlate + dormerRise;
  return {
    dormerRise,
    faceHeight,
    dormerRidgeHeight: inputs.setback * mainSlope + faceHeight,
    mainRidgeHeight: inputs.mainRun * mainSlope,
  };
}

export function validateInputs(inputs: DormerInputs): InputError[] {
  const seatErrors = validateSeat(inputs, [inputs.dormerPitch]);
  const { dormerRidgeHeight, mainRidgeHeight } = calculateHeights(inputs);
  if (seatErrors.length > 0 || dormerRidgeHeight < mainRidgeHeight - LENGTH_TOLERANCE)
    return seatErrors;
  const minimum = dormerRidgeHeight / tanDegrees(inputs.mainPitch);
  return [
    { inputKey: 'dormerWidth', code: 'dormerRidgeTooHigh', parameters: {} },
    { inputKey: 'mainRun', code: 'mainRunTooShort', parameters: { minimum } },
  ];
}
