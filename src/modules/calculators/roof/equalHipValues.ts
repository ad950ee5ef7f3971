import {
  calculateJackDifference,
  cosDegrees,
  type HipCorner,
  placeHipStock,
  sinDegrees,
} from '../../geometry';
import { getSideAngles } from '../corner/cornerValues';

interface EqualHipInputs {
  run: number;
  overhang: number;
  rafterSpacing: number;
  hipThickness: number;
  heightAbovePlate: number;
}

/** The angles and line lengths of a hip between two planes of one pitch, at any corner angle. */
export function getEqualHipValues(inputs: EqualHipInputs, corner: HipCorner) {
  const { run, overhang, heightAbovePlate } = inputs;
  const { hipPlumbAngle, hipLevelAngle, main: side } = corner;
  const { hipDrop } = placeHipStock(corner, inputs.hipThickness);
  const planLengthPerRun = 1 / sinDegrees(side.planAngle);
  const lengthPerRun = planLengthPerRun / cosDegrees(hipPlumbAngle);
  return {
    ...getSideAngles(side),
    hipPlumbAngle,
    hipLevelAngle,
    hipPlanLength: run * planLengthPerRun,
    hipLength: run * lengthPerRun,
    hipTailLength: overhang * lengthPerRun,
    hipDrop,
    hipHeightAbovePlate: heightAbovePlate > hipDrop ? heightAbovePlate - hipDrop : undefined,
    jackDifference: calculateJackDifference(side, inputs.rafterSpacing),
  };
}
