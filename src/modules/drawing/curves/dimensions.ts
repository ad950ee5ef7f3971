import type { Annotation, Callout, Dimension } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';

type Side = Dimension['side'];

/** A level dimension from `fromX` to `toX`, with its extension lines starting at the height `y`. */
export function createWidthDimension(
  key: string,
  [fromX, toX]: [number, number],
  { y = 0, side = 'bottom' }: { y?: number; side?: Side } = {},
): Dimension {
  return { type: 'dimension', key, from: { x: fromX, y }, to: { x: toX, y }, side };
}

/** A plumb dimension from `fromY` to `toY`, with its extension lines starting at `x`. */
export function createHeightDimension(
  key: string,
  [fromY, toY]: [number, number],
  { x = 0, side = 'left' }: { x?: number; side?: Side } = {},
): Dimension {
  return { type: 'dimension', key, from: { x, y: fromY }, to: { x, y: toY }, side };
}

/**
 * A line from `arcPoint` toward `center`. A flat arc's center is far outside the drawing, so the line
 * stops at y = 0 or at `maxLength`.
 */
export function createRadiusCallout(
  key: string,
  arcPoint: Point,
  center: Point,
  maxLength: number,
): Callout {
  const radius = Math.hypot(center.x - arcPoint.x, center.y - arcPoint.y);
  const baseFraction = center.y < 0 ? arcPoint.y / (arcPoint.y - center.y) : 1;
  const fraction = Math.min(baseFraction, maxLength / radius);
  const end = {
    x: arcPoint.x + fraction * (center.x - arcPoint.x),
    y: arcPoint.y + fraction * (center.y - arcPoint.y),
  };
  return { type: 'callout', key, points: [end, arcPoint] };
}

export function makePermanent(annotation: Annotation): Annotation {
  return { ...annotation, isPermanent: true };
}
