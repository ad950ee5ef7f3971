import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { clipPolygon, cosDegrees, createRectangle, sinDegrees, tanDegrees } from '../../geometry';
import { createCaption, drawMeasuredLine, mergeDrawings } from './angleMark';
import { offsetPoint, ORIGIN, rotatePoint } from './polar';

/** Directions on a face whose length runs along the x axis. */
export const FACE_DIRECTIONS = { right: 0, left: 180, square: -90 } as const;

interface FaceAngle {
  key: string;
  faceName: string;
  referenceDirection: number;
  referenceName: string;
  /** From the reference line to the pencil line, counterclockwise. */
  rotation: number;
  /** The end that is sawn off. A housing line has none. */
  wasteEnd?: 'left' | 'right';
  /** The stick is drawn at this slope, so that plumb and level look it. */
  slope?: number;
  lowerEdgeName?: string | undefined;
  leftEndName?: string;
  rightEndName?: string;
}

const MAX_FACE_WIDTH = 5;
const MIN_FACE_WIDTH = 1.5;
/** A line that runs almost along the stick gets a narrower face, and past that is cut short. */
const MAX_HALF_RUN = 7;
const WASTE_LENGTH = 1.5;
const STOCK_LENGTH = 8;
const REFERENCE_OVERRUN = 0.5;

function drawStock(face: Point[], lineDirection: number, wasteEnd: FaceAngle['wasteEnd']): Shape[] {
  if (!wasteEnd) return [{ role: 'stock', points: face, isClosed: true }];
  const normal = offsetPoint(ORIGIN, lineDirection + 90, 1);
  const opposite = { x: -normal.x, y: -normal.y };
  const pointsToWaste = normal.x > 0 === (wasteEnd === 'right');
  const clipFace = (removedSide: Point) => clipPolygon(face, [{ ...removedSide, offset: 0 }]);
  return [
    { role: 'guide', points: clipFace(pointsToWaste ? opposite : normal), isClosed: true },
    { role: 'stock', points: clipFace(pointsToWaste ? normal : opposite), isClosed: true },
  ];
}

function createCaptions(
  angle: FaceAngle,
  left: number,
  right: number,
  width: number,
): Annotation[] {
  const { slope = 0 } = angle;
  const stockX = angle.wasteEnd === 'left' ? right - STOCK_LENGTH / 2 : left + STOCK_LENGTH / 2;
  const captions = [
    { key: 'face', text: angle.faceName, point: { x: stockX, y: 0 } },
    {
      key: 'lowerEdge',
      text: angle.lowerEdgeName,
      point: { x: stockX, y: -width / 2 },
      direction: slope - 90,
    },
    { key: 'leftEnd', text: angle.leftEndName, point: { x: left, y: 0 }, direction: slope + 180 },
    { key: 'rightEnd', text: angle.rightEndName, point: { x: right, y: 0 }, direction: slope },
  ];
  return captions.flatMap(({ key, text, point, direction }) =>
    text ? [createCaption(key, text, rotatePoint(point, slope), direction)] : [],
  );
}

/** One face of a stick, seen straight on, with a line across it at its true angle. */
export function drawFaceAngle(angle: FaceAngle): Drawing {
  const { referenceDirection, wasteEnd, slope = 0 } = angle;
  const lineDirection = referenceDirection + angle.rotation;
  const runPerInch = Math.abs(cosDegrees(lineDirection));
  const fittingWidth = 2 * MAX_HALF_RUN * Math.abs(tanDegrees(lineDirection));
  const width = Math.min(Math.max(fittingWidth, MIN_FACE_WIDTH), MAX_FACE_WIDTH);
  const halfLength = Math.min(
    width / 2 / Math.abs(sinDegrees(lineDirection)),
    MAX_HALF_RUN / runPerInch,
  );
  const halfRun = halfLength * runPerInch;
  const left = -halfRun - (wasteEnd === 'left' ? WASTE_LENGTH : STOCK_LENGTH);
  const right = halfRun + (wasteEnd === 'right' ? WASTE_LENGTH : STOCK_LENGTH);
  const face = createRectangle(left, -width / 2, right, width / 2);
  const isFromSquare = referenceDirection === FACE_DIRECTIONS.square;
  const outwardDirection = sinDegrees(lineDirection) > 0 ? -90 : 90;

  const stock: Drawing = {
    shapes: drawStock(face, lineDirection, wasteEnd).map((shape) => ({
      ...shape,
      points: shape.points.map((point) => rotatePoint(point, slope)),
    })),
    annotations: createCaptions(angle, left, right, width),
  };
  const line = drawMeasuredLine({
    key: angle.key,
    vertex: offsetPoint(ORIGIN, lineDirection + slope, -halfLength),
    referenceDirection: referenceDirection + slope,
    referenceLength: isFromSquare ? width + REFERENCE_OVERRUN : MAX_FACE_WIDTH,
    referenceName: angle.referenceName,
    nameDirection: isFromSquare ? undefined : outwardDirection + slope,
    lineDirection: lineDirection + slope,
    lineLength: 2 * halfLength,
  });
  return mergeDrawings(line, stock);
}
