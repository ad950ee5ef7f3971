import type { Station } from '../../../models/Drawing';
import type { Polyline } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { createBox, getPreferredBox, measureLabel } from './marks';
import type { LabelRequest, Mark, MarkContext } from './marks';
import {
  doBoxesOverlap,
  getBoxExtent,
  getBoxRadius,
  getCenter,
  getDirection,
  getDistance,
  offsetPoint,
  projectOnAxis,
} from './screenGeometry';

const STRIDES = [1, 2, 5, 10, 20, 50];
const MAXIMUM_STRIDE = 100;
const MAXIMUM_SAMPLE_COUNT = 12;
const MINIMUM_DOT_SPACING = 7;
const LABEL_GAP = 4;
/** A crowded end of a curve loses a few numbers rather than thinning the whole curve. */
const TOLERATED_COLLISION_RATIO = 0.2;

function buildDot(point: Point): Polyline {
  // A round cap draws the dot. Some renderers skip a line of zero length.
  return { points: [point, { x: point.x + 0.01, y: point.y }] };
}

/** Square to the curve through the neighboring stations, and away from the drawing's center. */
function getOutwardNormal(points: Point[], index: number, point: Point, center: Point): Point {
  const tangent = getDirection(points[index - 1] ?? point, points[index + 1] ?? point);
  const normal = { x: tangent.y, y: -tangent.x };
  // The tolerance keeps the numbers on one side of a straight line through the center.
  const isInward = projectOnAxis(point, normal) < projectOnAxis(center, normal) - 1;
  return isInward ? { x: -normal.x, y: -normal.y } : normal;
}

/** The smallest stride at which few neighbors collide. */
function findStride(
  count: number,
  hasCollision: (first: number, second: number) => boolean,
): number {
  const isSparse = (stride: number) => {
    const pairCount = Math.floor((count - 1) / stride);
    const sampleCount = Math.min(pairCount, MAXIMUM_SAMPLE_COUNT);
    const toleratedCount = TOLERATED_COLLISION_RATIO * sampleCount;
    let collisionCount = 0;
    for (let sample = 0; sample < sampleCount && collisionCount <= toleratedCount; sample += 1) {
      const index = Math.floor((sample * pairCount) / sampleCount) * stride;
      if (hasCollision(index, index + stride)) collisionCount += 1;
    }
    return collisionCount <= toleratedCount;
  };
  return STRIDES.find(isSparse) ?? MAXIMUM_STRIDE;
}

/** `stations` are in order along their curves. */
export function buildStationMarks(stations: Station[], context: MarkContext): Mark[] {
  const points = stations.map(({ point }) => context.toScreen(point));
  const center = getCenter(context.bounds);
  const requestLabel = (index: number): LabelRequest | undefined => {
    const station = stations[index];
    const point = points[index];
    if (!station || !point) return undefined;
    const content = measureLabel(station, context);
    const normal = getOutwardNormal(points, index, point, center);
    const distance = getBoxRadius(createBox(content, point), normal) + LABEL_GAP;
    return {
      content,
      positions: [{ center: offsetPoint(point, normal, distance), rotation: 0 }],
      anchor: content.role === 'selected' ? point : undefined,
    };
  };

  const labelStride = findStride(stations.length, (firstIndex, secondIndex) => {
    const first = requestLabel(firstIndex);
    const second = requestLabel(secondIndex);
    return !!first && !!second && doBoxesOverlap(getPreferredBox(first), getPreferredBox(second));
  });
  const dotStride = findStride(
    stations.length,
    (first, second) =>
      getDistance(points[first] ?? center, points[second] ?? center) < MINIMUM_DOT_SPACING,
  );
  // Every number needs its dot, and dots must stay evenly spaced.
  const alignedDotStride = labelStride % dotStride === 0 ? dotStride : labelStride;

  const marks: Mark[] = [];
  points.forEach((point, index) => {
    const isSelected = stations[index]?.key === context.selectedKey;
    if (!isSelected && index % alignedDotStride !== 0) return;
    const isNumbered = index % labelStride === 0;
    const label = isNumbered || isSelected ? requestLabel(index) : undefined;
    marks.push({
      paths: [{ role: isSelected ? 'selectedDot' : 'dot', polylines: [buildDot(point)] }],
      label,
      extent: label && isNumbered ? getBoxExtent(getPreferredBox(label)) : [],
    });
  });
  return marks;
}
