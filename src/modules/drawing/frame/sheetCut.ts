import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import { createDimension } from './slopeTriangle';

/** A sheet of sheathing, twice as long as it is wide, with `offset` cut off its top edge at the hip. */
export function drawSheetCut(key: string, offset: number, sheetWidth: number): Drawing {
  const length = 2 * sheetWidth;
  const eaveCorner = { x: 0, y: 0 };
  const wasteCorner = { x: 0, y: sheetWidth };
  const mark = { x: offset, y: sheetWidth };
  const sheet = [eaveCorner, { x: length, y: 0 }, { x: length, y: sheetWidth }, mark];
  const captionPoint = { x: length / 2, y: sheetWidth / 8 };
  return {
    shapes: [
      { role: 'guide', points: [eaveCorner, wasteCorner, mark] },
      { role: 'stock', isClosed: true, points: sheet },
      { role: 'layoutLine', points: [eaveCorner, mark] },
    ],
    annotations: [
      ...createDimension(key, [wasteCorner, mark], 'top', true),
      {
        type: 'caption',
        key: 'eaveEdge',
        text: STICK_CAPTIONS.eaveEdge,
        point: captionPoint,
        isPermanent: true,
      },
    ],
  };
}
