import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Drawing } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { cosDegrees, createRectangle, tanDegrees } from '../../geometry';
import { createCaption, drawMeasuredLine, mergeDrawings } from './angleMark';
import { offsetPoint, ORIGIN, rotatePoint } from './polar';

interface HipHousing {
  key: string;
  /** The slope of the hip's underside across the face. */
  angle: number;
  /** The slope of the timber that receives the hip. */
  slope: number;
  faceName: string;
}

const TIMBER_DEPTH = 6;
const HOUSING_WIDTH = 4;
const LOWER_END_LENGTH = 9;
const UPPER_END_LENGTH = 4;
const REFERENCE_LENGTH = 6;

/** A plumb face with the pocket that takes the hip: plumb sides, and a bottom measured from level. */
export function drawHipHousing({ key, angle, slope, faceName }: HipHousing): Drawing {
  const halfDepth = TIMBER_DEPTH / 2;
  const projectToTopEdge = ({ x }: Point) => ({
    x,
    y: x * tanDegrees(slope) + halfDepth / cosDegrees(slope),
  });
  const start = offsetPoint(ORIGIN, angle, -HOUSING_WIDTH / 2);
  const end = offsetPoint(ORIGIN, angle, HOUSING_WIDTH / 2);
  const left = -HOUSING_WIDTH / 2 - LOWER_END_LENGTH;
  const right = rotatePoint(projectToTopEdge(end), -slope).x + UPPER_END_LENGTH;
  const face = createRectangle(left, -halfDepth, right, halfDepth);
  const captionPoint = { x: left + LOWER_END_LENGTH / 2, y: 0 };

  const timber: Drawing = {
    shapes: [
      { role: 'stock', points: face.map((point) => rotatePoint(point, slope)), isClosed: true },
      { role: 'rafter', points: [projectToTopEdge(start), start, end, projectToTopEdge(end)] },
    ],
    annotations: [createCaption('face', faceName, rotatePoint(captionPoint, slope))],
  };
  const bottom = drawMeasuredLine({
    key,
    vertex: start,
    referenceDirection: 0,
    referenceLength: REFERENCE_LENGTH,
    referenceName: STICK_CAPTIONS.level,
    nameDirection: angle < 0 ? 90 : -90,
    lineDirection: angle,
    lineLength: HOUSING_WIDTH,
  });
  return mergeDrawings(bottom, timber);
}
