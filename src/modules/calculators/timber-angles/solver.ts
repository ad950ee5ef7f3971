import type { Solver } from '../../../models/Solver';
import { type RoofSide, solveHipCorner, solveTimberSide } from '../../geometry';
import { cornerPlanView, type CornerSolution } from '../corner/cornerPlanView';
import { getSideAngles, listLeaningNotices } from '../corner/cornerValues';
import { createStickView, MAIN_AND_ADJACENT } from '../corner/stickView';
import { prefixValues } from '../engine/sideKeys';
import { TIMBER_DRAWERS } from './timberDrawers';

interface TimberAnglesGiven {
  mainPitch: number;
  adjacentPitch?: number;
  cornerAngle: number;
}

function getTimberAngles(side: RoofSide) {
  return { ...getSideAngles(side), ...solveTimberSide(side) };
}

export const solver: Solver<TimberAnglesGiven, Required<TimberAnglesGiven>, CornerSolution> = {
  resolveInputs: (given) => ({ ...given, adjacentPitch: given.adjacentPitch ?? given.mainPitch }),
  calculateSolution({ mainPitch, adjacentPitch, cornerAngle }) {
    const corner = solveHipCorner(mainPitch, adjacentPitch, cornerAngle);
    const { main, adjacent, ...hipAngles } = corner;
    return {
      corner,
      values: {
        ...hipAngles,
        ...prefixValues('main', getTimberAngles(main)),
        ...prefixValues('adjacent', getTimberAngles(adjacent)),
      },
      notices: listLeaningNotices({ main, adjacent }),
    };
  },
  views: [cornerPlanView, createStickView({ sides: MAIN_AND_ADJACENT, drawers: TIMBER_DRAWERS })],
};
