import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import { clipPolygon, cosDegrees, createRectangle, sinDegrees } from '../../geometry';
import { createCaption, drawMeasuredLine, mergeDrawings } from './angleMark';
import { offsetPoint, ORIGIN } from './polar';

interface SawBevel {
  key: string;
  bevel: number;
  /** Names the face that the saw's shoe rides on. */
  faceName: string;
}

const STOCK_THICKNESS = 3;
const STOCK_LENGTH = 9;
const MAX_CUT_LENGTH = 9;
const SHOE_THICKNESS = 0.25;
const BLADE_OVERRUN = 1;

/** The stick in section, seen along the pencil line, with the saw's shoe on top and its blade tilted. */
export function drawSawBevel({ key, bevel, faceName }: SawBevel): Drawing {
  // A bevel past 90° is the same plane as a blade tilted the other way.
  const isPastLevel = bevel > 90;
  const tilt = isPastLevel ? bevel - 180 : bevel;
  const bladeDirection = -90 + tilt;
  const cutLength = Math.min(STOCK_THICKNESS / cosDegrees(tilt), MAX_CUT_LENGTH);
  const cutRun = cutLength * sinDegrees(tilt);
  const left = Math.min(0, cutRun) - STOCK_LENGTH;
  const section = createRectangle(left, -STOCK_THICKNESS, Math.max(0, cutRun) + 1.5, 0);
  const shoe = createRectangle(-STOCK_LENGTH / 2, 0, 1, SHOE_THICKNESS);
  const clipSection = (direction: number) =>
    clipPolygon(section, [{ ...offsetPoint(ORIGIN, direction, -1), offset: 0 }]);

  const saw: Drawing = {
    shapes: [
      { role: 'guide', points: clipSection(bladeDirection + 90), isClosed: true },
      { role: 'stock', points: clipSection(bladeDirection - 90), isClosed: true },
      { role: 'wall', points: shoe, isClosed: true },
      {
        role: 'beam',
        points: [
          offsetPoint(ORIGIN, bladeDirection, -2 * BLADE_OVERRUN),
          offsetPoint(ORIGIN, bladeDirection, cutLength + BLADE_OVERRUN),
        ],
        keys: [key],
      },
    ],
    annotations: [
      createCaption('face', faceName, { x: left + STOCK_LENGTH / 2, y: -STOCK_THICKNESS / 2 }),
      createCaption(
        'blade',
        STICK_CAPTIONS.blade,
        offsetPoint(ORIGIN, bladeDirection, -2 * BLADE_OVERRUN),
        bladeDirection + 180,
      ),
    ],
  };
  const measuredLine = drawMeasuredLine({
    key,
    vertex: ORIGIN,
    referenceDirection: -90,
    referenceLength: STOCK_THICKNESS + BLADE_OVERRUN,
    referenceName: STICK_CAPTIONS.square,
    lineDirection: -90 + bevel,
    lineLength: isPastLevel ? 2 * BLADE_OVERRUN : cutLength,
  });
  return mergeDrawings(measuredLine, saw);
}
