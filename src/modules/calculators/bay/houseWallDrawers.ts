import { FACE_CAPTIONS, STICK_CAPTIONS } from '../../../constants/stickCaptions';
import { drawBacking } from '../../drawing';
import {
  createLevelCutDrawer,
  createPlumbCutDrawer,
  createSawBevelDrawer,
  createSideCutDrawer,
  drawJackSideCut,
  drawSheathingCut,
  type StickDrawer,
} from '../corner/stickDrawers';

const WALL_RAFTER = 'wall rafter';
const drawWallRafterSideCut = createSideCutDrawer(WALL_RAFTER, STICK_CAPTIONS.awayFromHouse);
const drawWallRafterBevel = createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('rafter'));

/** The stick drawings of the cuts where a bay meets the house, by output key. */
export const HOUSE_WALL_DRAWERS: Record<string, StickDrawer> = {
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
};
