import type { Callout, Caption } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { cosDegrees, sinDegrees } from '../../geometry';
import {
  createBox,
  isLargeForDrawing,
  measureLabel,
  positionBesideDrawing,
  positionLabel,
} from './marks';
import type { LabelPosition, LabelRequest, Mark, MarkContext } from './marks';
import {
  getBoxExtent,
  getCenter,
  getDirection,
  getDistance,
  offsetPoint,
  projectOnAxis,
} from './screenGeometry';

/** The most of a callout's line that its own pill may hide. */
const MAX_HIDDEN_FRACTION = 0.6;
/** A label that spans more of the drawing than this goes beside it. */
const MAX_COVERED_FRACTION = 0.5;
const MIN_CURVE_POINT_COUNT = 5;
const LABEL_GAP = 5;
const CALLOUT_EXTRA_HEIGHT = 4;

/** A long centered caption slides sideways rather than shrink the drawing. */
const MAX_RESERVED_WIDTH = 48;

/** Where a caption may move, in multiples of its own size. Its point stays on or next to it. */
const CAPTION_SHIFTS = [
  { x: 0, y: -0.5 },
  { x: 0, y: 0.5 },
  { x: -0.25, y: 0 },
  { x: 0.25, y: 0 },
  { x: -0.5, y: 0 },
  { x: 0.5, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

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

function createUprightPosition(center: Point): LabelPosition {
  return { center, rotation: 0 };
}

export function buildCalloutMark(callout: Callout, context: MarkContext): Mark {
  const points = callout.points.map(context.toScreen);
  const measured = measureLabel(callout, context);
  const content = { ...measured, height: measured.height + CALLOUT_EXTRA_HEIGHT };
  const length = measurePolyline(points);
  const { point: middle, direction } = interpolatePolyline(points, length / 2);

  const onLeft = positionLabel(content, middle, { x: direction.y, y: -direction.x }, LABEL_GAP);
  const onRight = positionLabel(content, middle, { x: -direction.y, y: direction.x }, LABEL_GAP);
  const hiddenLength = Math.min(
    content.width / Math.abs(direction.x),
    content.height / Math.abs(direction.y),
  );
  const offCenter = [0.35, 0.65].map((fraction) =>
    createUprightPosition(interpolatePolyline(points, length * fraction).point),
  );
  // Past its inner end, a label would seem to belong to the member that the line meets there.
  const isHeadingOut =
    projectOnAxis(middle, direction) > projectOnAxis(getCenter(context.bounds), direction);
  const outward = isHeadingOut ? direction : { x: -direction.x, y: -direction.y };
  const pastEnd = positionLabel(
    content,
    offsetPoint(middle, outward, length / 2),
    outward,
    LABEL_GAP,
  );
  // A pill on a curve would hide its crown.
  const isCurve = points.length >= MIN_CURVE_POINT_COUNT;
  const isLarge = isLargeForDrawing(content, context.bounds, MAX_COVERED_FRACTION);
  const fitsOnLine = !isCurve && !isLarge && hiddenLength <= length * MAX_HIDDEN_FRACTION;
  const besideDrawing = isLarge
    ? positionBesideDrawing(content, middle, context.bounds)
    : undefined;
  const offLine: LabelRequest['positions'] = [
    onLeft,
    onRight,
    ...(besideDrawing ? [besideDrawing] : []),
    ...(isCurve ? [] : [pastEnd]),
  ];
  return {
    paths: [
      {
        role: content.role === 'selected' ? 'selectedLine' : 'calloutLine',
        polylines: [{ points }],
      },
    ],
    label: {
      content,
      anchor: middle,
      avoidsLines: !fitsOnLine,
      positions: fitsOnLine
        ? [createUprightPosition(middle), ...offCenter, onLeft, onRight]
        : offLine,
    },
    extent: besideDrawing ? getBoxExtent(createBox(content, besideDrawing.center)) : [],
  };
}

export function buildCaptionMark(caption: Caption, context: MarkContext): Mark {
  const content = measureLabel(caption, context);
  const anchor = context.toScreen(caption.point);
  const { direction } = caption;
  // The screen's y axis points down.
  const point =
    direction === undefined
      ? anchor
      : positionLabel(
          content,
          anchor,
          { x: cosDegrees(direction), y: -sinDegrees(direction) },
          LABEL_GAP,
        ).center;
  const shifted = CAPTION_SHIFTS.map(({ x, y }) =>
    createUprightPosition({ x: point.x + x * content.width, y: point.y + y * content.height }),
  );
  const reserved =
    direction === undefined
      ? { ...content, width: Math.min(content.width, MAX_RESERVED_WIDTH) }
      : content;
  return {
    paths: [],
    label: {
      content,
      anchor,
      avoidsLines: true,
      positions: [createUprightPosition(point), ...shifted],
    },
    // One that shows only while selected must not move the drawing.
    extent: caption.isPermanent ? getBoxExtent(createBox(reserved, point)) : [],
  };
}
