import type { Drawing } from '../../../models/Drawing';
import { tanDegrees } from '../../geometry';
import { createCaption, drawMeasuredLine, mergeDrawings } from './angleMark';
import { ORIGIN } from './polar';

interface Backing {
  key: string;
  /** Down from the reference line toward the right edge. A negative backing rises toward it. */
  angle: number;
  /** The other side's backing. Without it, the bevel crosses the whole top edge. */
  oppositeAngle?: number | undefined;
  faceName: string;
  referenceName: string;
  sideName?: string | undefined;
}

const BEVEL_WIDTH = 2.5;
const SIDE_HEIGHT = 3;
const LINE_LENGTH = 6;

/** The end of a stick, with the bevel that brings its top edge into the roof plane. */
export function drawBacking(backing: Backing): Drawing {
  const { key, angle, oppositeAngle, sideName } = backing;
  const rightCorner = { x: BEVEL_WIDTH, y: -BEVEL_WIDTH * tanDegrees(angle) };
  const leftCorner =
    oppositeAngle === undefined
      ? ORIGIN
      : { x: -BEVEL_WIDTH, y: -BEVEL_WIDTH * tanDegrees(oppositeAngle) };
  const top = Math.max(0, leftCorner.y, rightCorner.y);
  const bottom = Math.min(0, leftCorner.y, rightCorner.y) - SIDE_HEIGHT;
  const [left, right] = [leftCorner.x, rightCorner.x];

  const end: Drawing = {
    shapes: [
      {
        role: 'guide',
        points: [leftCorner, { x: left, y: top }, { x: right, y: top }, rightCorner],
      },
      {
        role: 'stock',
        points: [{ x: left, y: bottom }, { x: right, y: bottom }, rightCorner, ORIGIN, leftCorner],
        isClosed: true,
      },
    ],
    annotations: [
      createCaption('face', backing.faceName, { x: (left + right) / 2, y: bottom }, -90),
      ...(sideName ? [createCaption('side', sideName, { x: right, y: bottom + 1 }, 0)] : []),
    ],
  };
  const bevel = drawMeasuredLine({
    key,
    vertex: ORIGIN,
    referenceDirection: 0,
    referenceLength: LINE_LENGTH,
    referenceName: backing.referenceName,
    nameDirection: angle < 0 ? -90 : 90,
    lineDirection: -angle,
    lineLength: LINE_LENGTH,
  });
  return mergeDrawings(bevel, end);
}
