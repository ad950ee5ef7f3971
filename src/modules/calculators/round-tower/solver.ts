import { MAX_PITCH } from '../../../constants/limits';
import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import type { InputError } from '../../../models/Calculation';
import type { GivenRafterLumber } from '../../../models/Frame';
import type { UnitSystem } from '../../../models/Settings';
import {
  calculateFullPostWidth,
  frameConeRoof,
  isMitered,
  resolveSeat,
  validateSeat,
} from '../../framing';
import { atan2Degrees, cosDegrees, sinDegrees, tanDegrees } from '../../geometry';
import { listSheathingCourses } from './sheathingCourses';

export interface RoundTowerGiven extends GivenRafterLumber {
  radius: number;
  rise?: number;
  pitch?: number;
  rafterCount: number;
  overhang: number;
  kingPostWidth?: number;
  courseWidth: number;
}

export type RoundTowerInputs = ReturnType<typeof resolveInputs>;
export type RoundTowerSolution = ReturnType<typeof calculateSolution>;

export function resolveInputs(given: RoundTowerGiven) {
  const { radius, rise = NaN, rafterCount, rafterThickness } = given;
  const pitch = given.pitch ?? atan2Degrees(rise, radius);
  return {
    ...given,
    ...resolveSeat(given, pitch),
    pitch,
    rise: given.pitch === undefined ? rise : radius * tanDegrees(pitch),
    kingPostWidth: given.kingPostWidth ?? calculateFullPostWidth(rafterCount, rafterThickness),
  };
}

export function validateInputs(inputs: RoundTowerInputs): InputError[] {
  if (inputs.pitch <= MAX_PITCH + ANGLE_TOLERANCE) return validateSeat(inputs, [inputs.pitch]);
  const maximum = inputs.radius * tanDegrees(MAX_PITCH);
  return [{ inputKey: 'rise', code: 'riseTooSteep', parameters: { maximum } }];
}

export function calculateSolution(inputs: RoundTowerInputs, unitSystem: UnitSystem) {
  const { radius, rise, pitch, rafterCount, overhang, seatLength, heightAbovePlate } = inputs;
  const roof = frameConeRoof(inputs, unitSystem);
  const slantLength = Math.hypot(radius, rise);
  const tailLength = overhang / cosDegrees(pitch);
  const patternRadius = slantLength + tailLength;
  const flatPatternAngle = (360 * radius) / slantLength;
  const bayPatternAngle = flatPatternAngle / rafterCount;
  const topMiterAngle = 180 / rafterCount;
  const sheathing = listSheathingCourses(patternRadius, inputs.courseWidth, bayPatternAngle);
  return {
    ...roof,
    notices: [...roof.notices, ...sheathing.notices],
    tables: { courses: sheathing.courses },
    values: {
      slantLength,
      rise,
      commonCutLength: roof.cutLength,
      tailLength,
      plumbAngle: pitch,
      levelAngle: 90 - pitch,
      topMiterAngle,
      topSawBevelAngle: isMitered(roof.apex) ? 90 - topMiterAngle : undefined,
      kingPostWidth: inputs.kingPostWidth,
      seatLength,
      heightAbovePlate,
      rafterChordSpacing: 2 * radius * sinDegrees(topMiterAngle),
      rafterArcSpacing: (2 * Math.PI * radius) / rafterCount,
      patternRadius,
      flatPatternAngle,
      bayPatternAngle,
      roofArea: Math.PI * (radius + overhang) * patternRadius,
    },
  };
}
