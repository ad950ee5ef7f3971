import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import {
  atanDegrees,
  calculateHipSlope,
  cosDegrees,
  type HipCorner,
  solveRoofSide,
  tanDegrees,
} from '../../geometry';

/** The side cut of a member at `slope` against a plumb face that lies at `faceAngle` to it in plan. */
function calculateSideCut(slope: number, faceAngle: number): number {
  return atanDegrees(cosDegrees(slope) * tanDegrees(faceAngle));
}

/** On a square bay the side's rafters are parallel to the wall rafter, and none meets it. */
export function meetsWallRafter(wallAngle: number): boolean {
  return wallAngle < 90 - ANGLE_TOLERANCE;
}

/**
 * The outputs of `catalogs/bay.json`: the cuts where a bay meets the house. The main side of
 * `corner` is the front. The wall rafter is a hip of the side plane whose plan angle is `wallAngle`.
 */
export function getHouseWallAngles(corner: HipCorner, wallAngle: number) {
  const frontPlanAngle = corner.main.planAngle;
  const slope = calculateHipSlope(corner.adjacent.pitch, wallAngle);
  const side = solveRoofSide(corner.adjacent.pitch, wallAngle);
  return {
    cornerAngle: 180 - wallAngle,
    // The house wall is parallel to the front wall, so the hip meets both at the same angle.
    hipHouseCutAngle: calculateSideCut(corner.hipPlumbAngle, frontPlanAngle),
    hipHouseBevelAngle: 90 - frontPlanAngle,
    wallRafterPlumbAngle: slope,
    wallRafterBackingAngle: side.backingAngle,
    wallRafterHipCutAngle: calculateSideCut(slope, frontPlanAngle),
    wallRafterHipBevelAngle: 90 - frontPlanAngle,
    wallSheathingAngle: side.sheathingAngle,
    ...(meetsWallRafter(wallAngle) && {
      wallJackSideCutAngle: side.jackSideCutAngle,
      wallJackSawBevelAngle: side.jackSawBevelAngle,
    }),
  };
}
