import { FACE_CAPTIONS, STICK_CAPTIONS } from '../../../constants/stickCaptions';
import {
  drawBacking,
  drawFaceAngle,
  drawHipHousing,
  drawPurlinLip,
  FACE_DIRECTIONS,
} from '../../drawing';
import { createSawBevelDrawer, FROM_SQUARE, type StickDrawer } from '../corner/stickDrawers';

const drawBevelOnHipTop = createSawBevelDrawer(FACE_CAPTIONS.sawOnTop('hip'));

/** By output key, without a side's prefix. Each hip rises toward the right. */
export const TIMBER_DRAWERS: Record<string, StickDrawer> = {
  purlinHousingAngle: ({ key, value, getValue }) =>
    drawFaceAngle({
      ...FROM_SQUARE,
      key,
      faceName: FACE_CAPTIONS.side('hip'),
      rotation: value,
      slope: getValue('hipPlumbAngle'),
      rightEndName: STICK_CAPTIONS.peak,
    }),
  purlinHousingTopAngle: ({ key, value, sideName }) =>
    drawFaceAngle({
      ...FROM_SQUARE,
      key,
      faceName: FACE_CAPTIONS.topEdge('hip'),
      rotation: value,
      lowerEdgeName: sideName,
      rightEndName: STICK_CAPTIONS.peak,
    }),
  hipFootSideCutAngle: ({ key, value, sideName }) =>
    drawFaceAngle({
      key,
      faceName: FACE_CAPTIONS.topEdge('hip'),
      referenceDirection: FACE_DIRECTIONS.right,
      referenceName: STICK_CAPTIONS.edge,
      rotation: -value,
      wasteEnd: 'left',
      lowerEdgeName: sideName,
      leftEndName: STICK_CAPTIONS.foot,
    }),
  hipPeakHousingAngle: ({ key, value, getValue }) =>
    drawHipHousing({
      key,
      angle: value,
      slope: getValue('pitch'),
      faceName: STICK_CAPTIONS.commonSide,
    }),
  hipFootHousingAngle: ({ key, value }) =>
    drawHipHousing({ key, angle: value, slope: 0, faceName: STICK_CAPTIONS.eaveFace }),
  plumbBackingAngle: ({ key, value, sideName, getOppositeValue }) =>
    drawBacking({
      key,
      angle: value,
      oppositeAngle: getOppositeValue('plumbBackingAngle'),
      faceName: FACE_CAPTIONS.plumbEnd('hip'),
      referenceName: STICK_CAPTIONS.level,
      sideName,
    }),
  purlinFaceAngle: ({ key, value }) =>
    drawFaceAngle({
      ...FROM_SQUARE,
      key,
      faceName: STICK_CAPTIONS.purlinSide,
      rotation: value,
      wasteEnd: 'left',
    }),
  purlinLipAngle: ({ key, value, getValue }) =>
    drawPurlinLip({ key, lipAngle: value, faceAngle: getValue('purlinFaceAngle') }),
  hipPeakSawBevelAngle: drawBevelOnHipTop,
  hipFootSawBevelAngle: drawBevelOnHipTop,
  housingTopSawBevelAngle: drawBevelOnHipTop,
  purlinSawBevelAngle: createSawBevelDrawer(FACE_CAPTIONS.sawOnSide('purlin')),
};
