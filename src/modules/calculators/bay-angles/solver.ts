import type { Solver } from '../../../models/Solver';
import { solveHipCorner, solveRoofSide } from '../../geometry';
import { getHouseWallAngles, meetsWallRafter } from '../bay/houseWallAngles';
import type { CornerSolution } from '../corner/cornerPlanView';
import { getSideAngles, listLeaningNotices } from '../corner/cornerValues';
import { prefixValues } from '../engine/sideKeys';
import { type BayAnglesInputs, planView, stickView } from './views';

type BayAnglesGiven = Omit<BayAnglesInputs, 'sidePitch'> & { sidePitch?: number };

export const solver: Solver<BayAnglesGiven, BayAnglesInputs, CornerSolution> = {
  resolveInputs: (given) => ({ ...given, sidePitch: given.sidePitch ?? given.pitch }),
  calculateSolution({ pitch, sidePitch, wallAngle }) {
    const corner = solveHipCorner(pitch, sidePitch, 180 - wallAngle);
    const { main: front, adjacent: side, ...hipAngles } = corner;
    const houseWallAngles = getHouseWallAngles(corner, wallAngle);
    return {
      corner,
      values: {
        ...hipAngles,
        ...prefixValues('front', getSideAngles(front)),
        ...prefixValues('side', getSideAngles(side)),
        ...houseWallAngles,
        wallRafterLevelAngle: 90 - houseWallAngles.wallRafterPlumbAngle,
        ...(meetsWallRafter(wallAngle) && {
          wallRafterSideCutAngle: solveRoofSide(sidePitch, wallAngle).hipSideCutAngle,
          wallRafterSawBevelAngle: wallAngle,
        }),
      },
      notices: listLeaningNotices({ front, side }),
    };
  },
  views: [planView, stickView],
};
