import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Solution } from '../../../models/Calculation';
import type { DrawingView } from '../../../models/Solver';
import { drawCornerPlan } from '../../drawing';
import type { HipCorner } from '../../geometry';

export interface CornerSolution extends Solution {
  corner: HipCorner;
}

export const cornerPlanView: DrawingView<object, CornerSolution> = {
  id: 'plan',
  label: 'Plan',
  description:
    'The corner from above. The hip runs {mainPlanAngle} from the main wall and {adjacentPlanAngle} from the adjacent wall.',
  buildDrawing: (_inputs, { corner }, selectedKey) =>
    drawCornerPlan({
      first: {
        wallName: STICK_CAPTIONS.mainWall,
        pitchKey: 'mainPitch',
        planAngleKey: 'mainPlanAngle',
        planAngle: corner.main.planAngle,
      },
      second: {
        wallName: STICK_CAPTIONS.adjacentWall,
        pitchKey: 'adjacentPitch',
        planAngleKey: 'adjacentPlanAngle',
        planAngle: corner.adjacent.planAngle,
      },
      cornerAngleKey: 'cornerAngle',
      selectedKey,
    }),
};
