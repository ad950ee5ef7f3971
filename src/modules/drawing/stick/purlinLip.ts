import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import { createCaption, drawMeasuredLine, mergeDrawings } from './angleMark';
import { offsetPoint, ORIGIN } from './polar';

interface PurlinLip {
  key: string;
  lipAngle: number;
  /** The cut against the hip's side, from square. */
  faceAngle: number;
}

const FACE_CUT_LENGTH = 4;
const LIP_LENGTH = 4.5;
const TIP_DEPTH = 0.75;
const STOCK_LENGTH = 10;

/** The side of a purlin that is deeper than the hip, with the lip that passes under it. */
export function drawPurlinLip({ key, lipAngle, faceAngle }: PurlinLip): Drawing {
  const shoulder = offsetPoint(ORIGIN, 90 + faceAngle, FACE_CUT_LENGTH);
  const tip = offsetPoint(ORIGIN, 180 + lipAngle, LIP_LENGTH);
  const bottom = Math.min(tip.y, 0) - TIP_DEPTH;
  const outline = [
    ORIGIN,
    tip,
    { x: tip.x, y: bottom },
    { x: STOCK_LENGTH, y: bottom },
    { x: STOCK_LENGTH, y: shoulder.y },
    shoulder,
  ];
  const captionPoint = { x: 0.6 * STOCK_LENGTH, y: (shoulder.y + bottom) / 2 };

  const purlin: Drawing = {
    shapes: [{ role: 'stock', points: outline, isClosed: true }],
    annotations: [createCaption('face', STICK_CAPTIONS.purlinSide, captionPoint)],
  };
  const lip = drawMeasuredLine({
    key,
    vertex: ORIGIN,
    referenceDirection: 180,
    referenceLength: LIP_LENGTH + 2,
    referenceName: STICK_CAPTIONS.length,
    nameDirection: lipAngle < 0 ? -90 : 90,
    lineDirection: 180 + lipAngle,
    lineLength: LIP_LENGTH,
  });
  return mergeDrawings(lip, purlin);
}
