import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { DrawingView } from '../../../models/Solver';
import { HOUSE_WALL_DRAWERS } from '../bay/houseWallDrawers';
import type { CornerSolution } from '../corner/cornerPlanView';
import { createStickView } from '../corner/stickView';
import { drawBayPlan } from './bayPlan';

export interface BayAnglesInputs {
  pitch: number;
  sidePitch: number;
  wallAngle: number;
}

export const planView: DrawingView<BayAnglesInputs, CornerSolution> = {
  id: 'plan',
  label: 'Plan',
  description:
    'The bay from above. Its sides meet the house at {wallAngle}, and each hip runs {frontPlanAngle} from the front wall.',
  buildDrawing: ({ wallAngle }, { corner }) => drawBayPlan(wallAngle, corner.main.planAngle),
};

export const stickView = createStickView({
  sides: [
    { prefix: 'front', name: STICK_CAPTIONS.frontSide },
    { prefix: 'side', name: STICK_CAPTIONS.baySide },
  ],
  drawers: HOUSE_WALL_DRAWERS,
});
