import type { UnitSystem } from '../../../models/Settings';
import { calculateJackDifference, cosDegrees, solveHipCorner } from '../../geometry';
import { frameDormer } from './frameDormer';
import {
  calculateDihedralAngle,
  calculateHeights,
  type DormerInputs,
  type JackSupport,
} from './inputs';
import { measureValleyLine } from './supports';

export type DormerSolution = ReturnType<typeof calculateSolution>;

export function calculateSolution(
  support: JackSupport,
  inputs: DormerInputs,
  unitSystem: UnitSystem,
) {
  const { mainPitch, dormerPitch, dormerWidth, seatLength, heightAbovePlate } = inputs;
  const { hipPlumbAngle, main, adjacent: dormer } = solveHipCorner(mainPitch, dormerPitch, 90);
  const frame = frameDormer(support, inputs, unitSystem);
  const { peak, right } = frame.site;
  const valleyCuts = {
    jackSideCutAngle: dormer.jackSideCutAngle,
    jackSawBevelAngle: dormer.jackSawBevelAngle,
  };
  const sleeperCuts = { jackSawBevelAngle: mainPitch };
  return {
    ...frame,
    values: {
      ...calculateHeights(inputs),
      ...(support === 'valley' ? valleyCuts : sleeperCuts),
      dormerCommonLength: dormerWidth / 2 / cosDegrees(dormerPitch),
      commonCutLength: frame.commonCutLength,
      tailLength: inputs.overhang / cosDegrees(dormerPitch),
      dormerRidgeLength: peak.y,
      valleyPlanLength: Math.hypot(dormerWidth / 2, peak.y - right.valleyFoot.y),
      valleyLength: measureValleyLine(frame.site),
      valleyFootDistance: right.valleyFoot.y / cosDegrees(mainPitch),
      valleyPeakDistance: peak.y / cosDegrees(mainPitch),
      faceDistance: inputs.setback / cosDegrees(mainPitch),
      jackDifference: calculateJackDifference(dormer, inputs.rafterSpacing),
      commonPlumbAngle: dormerPitch,
      commonLevelAngle: 90 - dormerPitch,
      planAngle: dormer.planAngle,
      valleyPlumbAngle: hipPlumbAngle,
      mainBackingAngle: main.backingAngle,
      dormerBackingAngle: dormer.backingAngle,
      sleeperBevelAngle: 90 - calculateDihedralAngle(inputs),
      sheathingAngle: dormer.sheathingAngle,
      seatLength,
      heightAbovePlate,
    },
  };
}
