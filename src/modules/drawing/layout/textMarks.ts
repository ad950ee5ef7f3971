import type { Callout, Caption } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { createBox, measureLabel } from './marks';
import type { LabelPosition, Mark, MarkContext } from './marks';
import {
  getBoxExtent,
  getBoxRadius,
  getDirection,
  getDistance,
  offsetPoint,
} from './screenGeometry';

/** The least line that stays visible on each side of a callout's pill. */
const MINIMUM_STUB_LENGTH = 10;
const CALLOUT_GAP = 5;
const CALLOUT_EXTRA_HEIGHT = 4;

function measurePolyline(points: Point[]): number {
  return points.reduce(
    (length, point, index) => length + getDistance(points[index - 1] ?? point, point),
    0,
  );
}

/** The point `distance` along the polyline, and the polyline's direction there. */
function interpolatePolyline(points: Point[], distance: number) {
  let start = points[0] ?? { x: 0, y: 0 };
  let remainingDistance = distance;
  for (const end of points.slice(1)) {
    const length = getDistance(start, end);
    if (remainingDistance <= length) {
      const direction = getDirection(start, end);
      return { point: offsetPoint(start, direction, remainingDistance), direction };
    }
    remainingDistance -= length;
    start = end;
  }
  return { point: start, direction: { x: 1, y: 0 } };
}

function positionUpright(center: Point): LabelPosition {
  return { center, rotation: 0 };
}

export function buildCalloutMark(callout: Callout, context: MarkContext): Mark {
  const points = callout.points.map(context.toScreen);
  const measured = measureLabel(callout, context);
  const content = { ...measured, height: measured.height + CALLOUT_EXTRA_HEIGHT };
  const length = measurePolyline(points);
  const { point: middle, direction } = interpolatePolyline(points, length / 2);

  const normal = { x: direction.y, y: -direction.x };
  const sideDistance = getBoxRadius(createBox(content, middle), normal) + CALLOUT_GAP;
  const onLeft = positionUpright(offsetPoint(middle, normal, sideDistance));
  const onRight = positionUpright(offsetPoint(middle, normal, -sideDistance));
  const hiddenLength = Math.min(
    content.width / Math.abs(direction.x),
    content.height / Math.abs(direction.y),
  );
  const offCenter = [0.35, 0.65].map((fraction) =>
    positionUpright(interpolatePolyline(points, length * fraction).point),
  );
  const fitsOnLine = length >= hiddenLength + 2 * MINIMUM_STUB_LENGTH;
  return {
    paths: [
      { role: content.role === 'selected' ? 'selectedLine' : 'dimension', polylines: [{ points }] },
    ],
    label: {
      content,
      anchor: middle,
      positions: fitsOnLine
        ? [positionUpright(middle), ...offCenter, onLeft, onRight]
        : [onLeft, onRight],
    },
    extent: [],
  };
}

export function buildCaptionMark(caption: Caption, context: MarkContext): Mark {
  const point = context.toScreen(caption.point);
  const content = measureLabel(caption, context);
  const shifted = [
    { x: 0, y: -content.height },
    { x: 0, y: content.height },
    { x: -content.width / 2, y: 0 },
    { x: content.width / 2, y: 0 },
  ].map((shift) => positionUpright(offsetPoint(point, shift, 1)));
  return {
    paths: [],
    label: { content, anchor: point, positions: [positionUpright(point), ...shifted] },
    // Only the height is reserved: a caption can slide sideways and still name the same thing.
    extent: getBoxExtent(createBox({ width: 0, height: content.height }, point)),
  };
}
