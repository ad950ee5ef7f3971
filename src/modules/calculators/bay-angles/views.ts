import { FACE_CAPTIONS, STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { DrawingView } from '../../../models/Solver';
import { drawBacking } from '../../drawing';
import type { CornerSolution } from '../corner/cornerPlanView';
import {
  createLevelCutDrawer,
  createPlumbCutDrawer,
  createSawBevelDrawer,
  createSideCutDrawer,
  drawJackSideCut,
  drawSheathingCut,
} from '../corner/stickDrawers';
import { createStickView } from '../corner/stickView';
import { drawBayPlan } from './bayPlan';

export interface BayAnglesInputs {
  pitch: number;
  sidePitch: number;
  wallAngle: number;
}

const WALL_RAFTER = 'wall rafter';
const drawWallRafterSideCut = createSideCutDrawer(WALL_RAFTER, STICK_CAPTIONS.awayFromHouse);
const drawWallRafterBevel = createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('rafter'));

export const planView: DrawingView<BayAnglesInputs, CornerSolution> = {
  id: 'plan',
  label: 'Plan',
  description:
    'The bay from above. Its sides meet the house at {wallAngle}, and each hip runs {frontPlanAngle} from the front wall.',
  draw: ({ wallAngle }, { corner }) => drawBayPlan(wallAngle, corner.main.planAngle),
};

export const stickView = createStickView({
  sides: [
    { prefix: 'front', name: STICK_CAPTIONS.frontSide },
    { prefix: 'side', name: STICK_CAPTIONS.baySide },
  ],
  drawers: {
    hipHouseCutAngle: createSideCutDrawer('hip', STICK_CAPTIONS.baySide),
    hipHouseBevelAngle: createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('hip')),
    wallRafterPlumbAngle: createPlumbCutDrawer(WALL_RAFTER),
    wallRafterLevelAngle: createLevelCutDrawer(WALL_RAFTER),
    wallRafterBackingAngle: ({ key, value }) =>
      drawBacking({
        key,
        angle: value,
        faceName: FACE_CAPTIONS.squareEnd(WALL_RAFTER),
        referenceName: STICK_CAPTIONS.square,
        sideName: STICK_CAPTIONS.awayFromHouse,
      }),
    wallRafterHipCutAngle: drawWallRafterSideCut,
    wallRafterHipBevelAngle: drawWallRafterBevel,
    wallRafterSideCutAngle: drawWallRafterSideCut,
    wallRafterSawBevelAngle: drawWallRafterBevel,
    wallJackSideCutAngle: drawJackSideCut,
    wallJackSawBevelAngle: createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('jack')),
    wallSheathingAngle: drawSheathingCut,
  },
});
