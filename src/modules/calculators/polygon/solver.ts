import type { InputError } from '../../../models/Calculation';
import type { GivenRafterLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import {
  calculateFullPostWidth,
  calculatePolygonHipDepth,
  framePolygonRoof,
  isMitered,
  resolveSeat,
  selectStockDepth,
  validateSeat,
} from '../../framing';
import { cosDegrees, solveHipCorner, tanDegrees } from '../../geometry';
import { getCommonRafterValues, resolveRun } from '../roof/commonRafterValues';
import { getEqualHipValues } from '../roof/equalHipValues';

export interface PolygonGiven extends GivenRafterLumber {
  sideCount: number;
  pitch: number;
  run?: number;
  span?: number;
  sideLength?: number;
  cornerRadius?: number;
  overhang: number;
  kingPostWidth?: number;
  rafterSpacing: number;
  hipThickness: number;
  hipDepth?: number;
}

export type PolygonInputs = ReturnType<typeof resolveInputs>;
export type PolygonSolution = ReturnType<typeof calculateSolution>;

function findRun(given: PolygonGiven, halfAngle: number): number {
  if (given.sideLength !== undefined) return given.sideLength / 2 / tanDegrees(halfAngle);
  if (given.cornerRadius !== undefined) return given.cornerRadius * cosDegrees(halfAngle);
  return resolveRun(given).run;
}

export function resolveInputs(given: PolygonGiven, unitSystem: UnitSystem) {
  const { sideCount, hipThickness } = given;
  const halfAngle = 180 / sideCount;
  const run = findRun(given, halfAngle);
  return {
    ...given,
    ...resolveRun({ run }),
    ...resolveSeat(given, given.pitch),
    sideLength: 2 * run * tanDegrees(halfAngle),
    cornerRadius: run / cosDegrees(halfAngle),
    kingPostWidth: given.kingPostWidth ?? calculateFullPostWidth(sideCount, hipThickness),
    hipDepth: given.hipDepth ?? selectStockDepth(calculatePolygonHipDepth(given), unitSystem),
  };
}

export function validateInputs(inputs: PolygonInputs): InputError[] {
  return validateSeat(inputs, [inputs.pitch]);
}

export function calculateSolution(inputs: PolygonInputs, unitSystem: UnitSystem) {
  const { sideCount, pitch, run, sideLength, overhang, kingPostWidth } = inputs;
  const topMiterAngle = 180 / sideCount;
  const cornerAngle = 180 - 2 * topMiterAngle;
  const hipValues = getEqualHipValues(inputs, solveHipCorner(pitch, pitch, cornerAngle));
  const roof = framePolygonRoof(inputs, hipValues.hipLength, unitSystem);
  return {
    ...roof,
    values: {
      ...hipValues,
      ...getCommonRafterValues(inputs, roof.cutLengths.common),
      hipSawBevelAngle: isMitered(roof.apex) ? hipValues.hipSawBevelAngle : undefined,
      hipCutLength: roof.cutLengths.hip,
      run,
      sideLength,
      cornerAngle,
      topMiterAngle,
      kingPostWidth,
      roofArea: (sideCount * (run + overhang) ** 2 * tanDegrees(topMiterAngle)) / cosDegrees(pitch),
    },
  };
}
