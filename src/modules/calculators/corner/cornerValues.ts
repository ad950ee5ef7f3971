import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { RoofSide } from '../../geometry';

/** One side's results in an angle calculator, before the side's prefix is added. */
export function getSideAngles({ pitch, ...angles }: RoofSide) {
  return {
    ...angles,
    commonPlumbAngle: pitch,
    commonLevelAngle: 90 - pitch,
    hipSawBevelAngle: angles.planAngle,
  };
}

function isLeaningPastSquare(side: RoofSide): boolean {
  return side.planAngle > 90 + ANGLE_TOLERANCE;
}

/** `sides` is keyed by prefix. The notice for `main` has the code `mainSideLeans`. */
export function listLeaningNotices(sides: Record<string, RoofSide>): Notice[] {
  return Object.entries(sides)
    .filter(([, side]) => isLeaningPastSquare(side))
    .map(([prefix, { planAngle }]) => ({
      code: `${prefix}SideLeans`,
      parameters: { planAngle },
      level: 'warning',
      scope: 'results',
    }));
}
