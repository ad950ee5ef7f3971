import { ANGLE_TOLERANCE, LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { UnitSystem } from '../../../models/Settings';
import { calculateSeatLength, frameHipRoof } from '../../framing';
import {
  calculateJackDifference,
  cosDegrees,
  placeHipStock,
  type RoofSide,
  sinDegrees,
  solveHipCorner,
  tanDegrees,
} from '../../geometry';
import { getSideAngles } from '../corner/cornerValues';
import { prefixValues } from '../engine/sideKeys';
import { calculateRidgeHeight } from '../roof/commonRafterValues';
import type { IrregularHipInputs } from './inputs';

export type IrregularHipSolution = ReturnType<typeof calculateSolution>;

type HipPosition = Record<
  'plateHeightDifference' | 'hipCornerOffset' | 'hipShift' | 'hipDrop',
  number
>;

const JACK_NAMING = {
  main: { markPrefix: 'M', sideLabel: 'Main' },
  adjacent: { markPrefix: 'A', sideLabel: 'Adjacent' },
};

function getSideValues(
  inputs: IrregularHipInputs,
  side: RoofSide,
  run: number,
  cutLength: number | undefined,
) {
  return {
    ...getSideAngles(side),
    commonLength: run / cosDegrees(side.pitch),
    commonCutLength: cutLength,
    tailLength: inputs.overhang / cosDegrees(side.pitch),
    jackDifference: calculateJackDifference(side, inputs.rafterSpacing),
    seatLength: calculateSeatLength(inputs, side.pitch),
  };
}

function calculateRoofArea(inputs: IrregularHipInputs): number | undefined {
  const { mainPitch, adjacentPitch, adjacentRun, span, buildingLength, overhang } = inputs;
  if (buildingLength === undefined) return undefined;
  const eaveWidth = span + 2 * overhang;
  const endPlanArea = eaveWidth * (adjacentRun + overhang);
  const sidePlanArea = eaveWidth * (buildingLength + 2 * overhang) - endPlanArea;
  return sidePlanArea / cosDegrees(mainPitch) + endPlanArea / cosDegrees(adjacentPitch);
}

/** Says which plate is raised, which wall the hip lands on, and which way its stock shifts. */
function listPositionNotices(inputs: IrregularHipInputs, position: HipPosition): Notice[] {
  const { mainPitch, adjacentPitch, overhang } = inputs;
  if (Math.abs(mainPitch - adjacentPitch) < ANGLE_TOLERANCE) return [];
  const isMainSteeper = mainPitch > adjacentPitch;
  const raisedCode = isMainSteeper ? 'mainPlateRaised' : 'adjacentPlateRaised';
  const codes = [
    overhang > LENGTH_TOLERANCE ? raisedCode : 'platesLevel',
    isMainSteeper ? 'shiftTowardAdjacent' : 'shiftTowardMain',
  ];
  return codes.map((code) => ({ code, parameters: position, level: 'info', scope: 'results' }));
}

export function calculateSolution(inputs: IrregularHipInputs, unitSystem: UnitSystem) {
  const { mainPitch, adjacentPitch, mainRun, adjacentRun, overhang, heightAbovePlate } = inputs;
  const corner = solveHipCorner(mainPitch, adjacentPitch, 90);
  const { hipPlumbAngle, hipLevelAngle, main, adjacent } = corner;
  const [steep, shallow] = mainPitch > adjacentPitch ? [main, adjacent] : [adjacent, main];
  const { hipShift, hipDrop } = placeHipStock(corner, inputs.hipThickness);
  const position = {
    plateHeightDifference: overhang * (tanDegrees(steep.pitch) - tanDegrees(shallow.pitch)),
    hipCornerOffset: overhang * (tanDegrees(steep.pitch) / tanDegrees(shallow.pitch) - 1),
    hipShift,
    hipDrop,
  };
  const hipPlanLength = Math.min(mainRun, adjacentRun) / sinDegrees(steep.planAngle);
  const hipLength = hipPlanLength / cosDegrees(hipPlumbAngle);
  const roof = frameHipRoof(inputs, { hipLength, jackNaming: JACK_NAMING, unitSystem });
  const { cutLengths } = roof;
  return {
    ...roof,
    notices: [...listPositionNotices(inputs, position), ...roof.notices],
    values: {
      ...prefixValues('main', getSideValues(inputs, main, mainRun, cutLengths.common)),
      ...prefixValues(
        'adjacent',
        getSideValues(inputs, adjacent, adjacentRun, cutLengths.kingCommon),
      ),
      ...position,
      adjacentRun,
      rise: mainRun * tanDegrees(mainPitch),
      hipPlanLength,
      hipLength,
      hipCutLength: cutLengths.hip,
      hipTailLength: overhang / (sinDegrees(steep.planAngle) * cosDegrees(hipPlumbAngle)),
      hipPlumbAngle,
      hipLevelAngle,
      heightAbovePlate,
      hipHeightAbovePlate: heightAbovePlate > hipDrop ? heightAbovePlate - hipDrop : undefined,
      ridgeHeight: calculateRidgeHeight(heightAbovePlate, mainPitch, cutLengths.common),
      ridgeLength: cutLengths.ridge,
      roofArea: calculateRoofArea(inputs),
    },
  };
}
