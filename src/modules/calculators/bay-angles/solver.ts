import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import type { Solver } from '../../../models/Solver';
import {
  atanDegrees,
  calculateHipSlope,
  cosDegrees,
  solveHipCorner,
  solveRoofSide,
  tanDegrees,
} from '../../geometry';
import type { CornerSolution } from '../corner/cornerPlanView';
import { getSideAngles, listLeaningNotices } from '../corner/cornerValues';
import { prefixValues } from '../engine/sideKeys';
import { type BayAnglesInputs, planView, stickView } from './views';

type BayAnglesGiven = Omit<BayAnglesInputs, 'sidePitch'> & { sidePitch?: number };

/** The side cut of a member at `slope` against a plumb face that lies at `faceAngle` to it in plan. */
function calculateSideCut(slope: number, faceAngle: number): number {
  return atanDegrees(cosDegrees(slope) * tanDegrees(faceAngle));
}

/** The rafter against the house is a hip of the side plane whose plan angle is `wallAngle`. */
function solveWallRafter({ sidePitch, wallAngle }: BayAnglesInputs, frontPlanAngle: number) {
  const slope = calculateHipSlope(sidePitch, wallAngle);
  const side = solveRoofSide(sidePitch, wallAngle);
  // On a square bay the side's rafters are parallel to the wall rafter, and none meets it.
  const meetsSideRafters = wallAngle < 90 - ANGLE_TOLERANCE;
  return {
    wallRafterPlumbAngle: slope,
    wallRafterLevelAngle: 90 - slope,
    wallRafterBackingAngle: side.backingAngle,
    wallRafterHipCutAngle: calculateSideCut(slope, frontPlanAngle),
    wallRafterHipBevelAngle: 90 - frontPlanAngle,
    wallSheathingAngle: side.sheathingAngle,
    ...(meetsSideRafters && {
      wallRafterSideCutAngle: side.hipSideCutAngle,
      wallRafterSawBevelAngle: side.planAngle,
      wallJackSideCutAngle: side.jackSideCutAngle,
      wallJackSawBevelAngle: side.jackSawBevelAngle,
    }),
  };
}

export const solver: Solver<BayAnglesGiven, BayAnglesInputs, CornerSolution> = {
  resolveInputs: (given) => ({ ...given, sidePitch: given.sidePitch ?? given.pitch }),
  solve(inputs) {
    const cornerAngle = 180 - inputs.wallAngle;
    const corner = solveHipCorner(inputs.pitch, inputs.sidePitch, cornerAngle);
    const { main: front, adjacent: side, ...hipAngles } = corner;
    return {
      corner,
      values: {
        cornerAngle,
        ...hipAngles,
        // The house wall is parallel to the front wall, so the hip meets both at the same angle.
        hipHouseCutAngle: calculateSideCut(corner.hipPlumbAngle, front.planAngle),
        hipHouseBevelAngle: 90 - front.planAngle,
        ...prefixValues('front', getSideAngles(front)),
        ...prefixValues('side', getSideAngles(side)),
        ...solveWallRafter(inputs, front.planAngle),
      },
      notices: listLeaningNotices({ front, side }),
    };
  },
  views: [planView, stickView],
};
