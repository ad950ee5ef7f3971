import type { CircularArch } from '../../../models/Curve';
import { toDegrees } from '../trigonometry';
import { pinArchEnds } from './arches';

/** How far a circle falls below its top at `offset`. This form keeps its digits on a flat arc. */
function getSagitta(radius: number, offset: number): number {
  return offset ** 2 / (radius + Math.sqrt(Math.max(0, radius ** 2 - offset ** 2)));
}

/** One circular arc. `rise` is at most `halfWidth`. */
export function createSegmentalArch(halfWidth: number, rise: number): CircularArch {
  const arcRadius = (halfWidth ** 2 + rise ** 2) / (2 * rise);
  const halfRadians = 2 * Math.atan(rise / halfWidth);
  const getHeight = (offset: number) => rise - getSagitta(arcRadius, offset);
  return pinArchEnds<CircularArch>({
    halfWidth,
    rise,
    arcRadius,
    arcAngle: toDegrees(2 * halfRadians),
    arcLength: 2 * halfRadians * arcRadius,
    getHeight,
    getPoint: (fraction) => {
      const x = arcRadius * Math.sin(fraction * halfRadians);
      return { x, y: getHeight(x) };
    },
    getOffset: (height) => {
      if (height <= 0) return halfWidth;
      const sagitta = Math.max(0, rise - height);
      return Math.sqrt(sagitta * (2 * arcRadius - sagitta));
    },
  });
}

/**
 * Each half is a convex arc from the crown, then the same arc turned over, which ends level at the
 * foot. They reverse at half of `halfWidth` and half of `rise`. `rise` is at most `halfWidth`.
 */
export function createEyebrowArch(halfWidth: number, rise: number): CircularArch {
  const crown = createSegmentalArch(halfWidth / 2, rise / 2);
  const reversalHeight = crown.rise;
  return pinArchEnds<CircularArch>({
    halfWidth,
    rise,
    arcRadius: crown.arcRadius,
    arcAngle: crown.arcAngle / 2,
    arcLength: 2 * crown.arcLength,
    getHeight: (offset) =>
      offset <= crown.halfWidth
        ? reversalHeight + crown.getHeight(offset)
        : reversalHeight - crown.getHeight(halfWidth - offset),
    getPoint: (fraction) => {
      const isConvex = fraction <= 0.5;
      const { x, y } = crown.getPoint(2 * (isConvex ? fraction : 1 - fraction));
      return isConvex ? { x, y: reversalHeight + y } : { x: halfWidth - x, y: reversalHeight - y };
    },
    getOffset: (height) =>
      height >= reversalHeight
        ? crown.getOffset(height - reversalHeight)
        : halfWidth - crown.getOffset(reversalHeight - height),
  });
}
