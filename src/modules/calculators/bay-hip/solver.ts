import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRoofLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import {
  calculateBayDepths,
  calculateHipSetback,
  frameBayRoof,
  resolveSeat,
  selectStockDepth,
  validateSeat,
} from '../../framing';
import { cosDegrees, sinDegrees, solveHipCorner } from '../../geometry';
import { getHouseWallAngles } from '../bay/houseWallAngles';
import { getCommonRafterValues } from '../roof/commonRafterValues';
import { getEqualHipValues } from '../roof/equalHipValues';

export interface BayHipGiven extends GivenRoofLumber {
  pitch: number;
  frontWidth: number;
  projection: number;
  wallAngle: number;
  overhang: number;
}

export type BayHipInputs = ReturnType<typeof resolveInputs>;
export type BayHipSolution = ReturnType<typeof calculateSolution>;

export function resolveInputs(given: BayHipGiven, unitSystem: UnitSystem) {
  const depths = calculateBayDepths(given);
  return {
    ...given,
    ...resolveSeat(given, given.pitch),
    run: given.projection,
    hipDepth: given.hipDepth ?? selectStockDepth(depths.hip, unitSystem),
    ridgeDepth: given.ridgeDepth ?? selectStockDepth(depths.ledger, unitSystem),
  };
}

export function validateInputs(inputs: BayHipInputs): InputError[] {
  const minimum = 2 * calculateHipSetback(inputs);
  const widthErrors =
    inputs.frontWidth < minimum - LENGTH_TOLERANCE
      ? [{ inputKey: 'frontWidth', code: 'frontTooNarrow', parameters: { minimum } }]
      : [];
  return [...widthErrors, ...validateSeat(inputs, [inputs.pitch])];
}

export function calculateSolution(inputs: BayHipInputs, unitSystem: UnitSystem) {
  const { pitch, frontWidth, projection, wallAngle } = inputs;
  const corner = solveHipCorner(pitch, pitch, 180 - wallAngle);
  // The hip bears on the house wall, and its bevel there is `hipHouseBevelAngle`.
  const hipValues = { ...getEqualHipValues(inputs, corner), hipSawBevelAngle: undefined };
  const houseWallAngles = getHouseWallAngles(corner, wallAngle);
  const sideWallLength = projection / sinDegrees(wallAngle);
  const wallRafterLength = sideWallLength / cosDegrees(houseWallAngles.wallRafterPlumbAngle);
  const lineLengths = { hipLength: hipValues.hipLength, wallRafterLength };
  const roof = frameBayRoof(inputs, lineLengths, unitSystem);
  return {
    ...roof,
    values: {
      ...hipValues,
      ...houseWallAngles,
      ...getCommonRafterValues(inputs, roof.cutLengths.common),
      sideWallLength,
      openingWidth: frontWidth + 2 * sideWallLength * cosDegrees(wallAngle),
      wallRafterLength,
      ledgerLength: Math.max(0, frontWidth - 2 * calculateHipSetback(inputs)),
      hipCutLength: roof.cutLengths.hip,
      wallRafterCutLength: roof.cutLengths.wallRafter,
      ledgerCutLength: roof.cutLengths.ledger,
    },
  };
}
