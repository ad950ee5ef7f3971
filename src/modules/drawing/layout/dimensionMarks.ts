import type { Dimension } from '../../../models/Drawing';
import type { Polyline, Size } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { atan2Degrees } from '../../geometry';
import { findFreeOffset, type Lane } from './lanes';
import { LABEL_EDGE_GAP, createBox, measureLabel, positionLabel } from './marks';
import type { LabelContent, LabelPosition, LabelRequest, Mark, MarkContext } from './marks';
import {
  getBoxExtent,
  getCenter,
  getDirection,
  offsetPoint,
  projectOnAxis,
} from './screenGeometry';

const TICK_RADIUS = 3.5;
const EXTENSION_GAP = 3;
const LANE_GAP = 3;
/** The least line that stays visible on each side of text in a gap. */
const MINIMUM_STUB_LENGTH = 4;

const SIDE_NORMALS = {
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

/** Points away from what is measured. */
function getNormal({ side }: Dimension, from: Point, to: Point): Point {
  if (side !== 'aligned') return SIDE_NORMALS[side];
  const direction = getDirection(from, to);
  return { x: direction.y, y: -direction.x };
}

/** Across `normal`, in the direction that text reads: rightward, or upward when vertical. */
function getReadingAxis(normal: Point): Point {
  const isReversed = Math.abs(normal.y) < 1e-6 ? normal.x > 0 : normal.y > 0;
  return isReversed ? { x: normal.y, y: -normal.x } : { x: -normal.y, y: normal.x };
}

/** Text centers along the line: in its gap if that fits, else past either end, the inner first. */
function listTextStations(
  start: number,
  end: number,
  textWidth: number,
  drawingMiddle: number,
): [number, ...number[]] {
  const middle = (start + end) / 2;
  const slack = (end - start - textWidth) / 2 - MINIMUM_STUB_LENGTH;
  if (slack >= 0) return [middle, middle - slack / 2, middle + slack / 2];
  const before = start - TICK_RADIUS - textWidth / 2;
  const after = end + TICK_RADIUS + textWidth / 2;
  return middle > drawingMiddle + 1 ? [before, after] : [after, before];
}

/** Whether both ends of level or vertical text at `position` stay inside the viewport. */
function fitsViewport(
  { width }: LabelContent,
  { center, rotation }: LabelPosition,
  viewport: Size,
): boolean {
  const [middle, length] =
    rotation === 0 ? [center.x, viewport.width] : [center.y, viewport.height];
  return Math.min(middle, length - middle) >= width / 2 + LABEL_EDGE_GAP;
}

function buildTick(point: Point, axis: Point): Polyline {
  const slash = { x: axis.x + axis.y, y: axis.y - axis.x };
  return {
    points: [offsetPoint(point, slash, -TICK_RADIUS), offsetPoint(point, slash, TICK_RADIUS)],
  };
}

/** Puts the dimension in the nearest lane that `occupiedLanes` leave free. */
export function buildDimensionMark(
  dimension: Dimension,
  context: MarkContext,
  occupiedLanes: Lane[],
): Mark & { lane: Lane } {
  const { bounds } = context;
  const from = context.toScreen(dimension.from);
  const to = context.toScreen(dimension.to);
  const normal = getNormal(dimension, from, to);
  const axis = getReadingAxis(normal);
  const content = measureLabel(dimension, context);

  const start = Math.min(projectOnAxis(from, axis), projectOnAxis(to, axis));
  const end = Math.max(projectOnAxis(from, axis), projectOnAxis(to, axis));
  const drawingMiddle = projectOnAxis(getCenter(bounds), axis);
  const [station, ...otherStations] = listTextStations(start, end, content.width, drawingMiddle);

  const outerCorner = {
    x: normal.x > 0 ? bounds.maxX : bounds.minX,
    y: normal.y > 0 ? bounds.maxY : bounds.minY,
  };
  const edgeOffset = projectOnAxis(dimension.side === 'aligned' ? from : outerCorner, normal);
  const lane = {
    normal,
    offset: edgeOffset + content.height / 2 + 2 * LANE_GAP,
    start: Math.min(start, station - content.width / 2),
    end: Math.max(end, station + content.width / 2),
  };
  lane.offset = findFreeOffset(lane, occupiedLanes, content.height + LANE_GAP);

  const origin = offsetPoint({ x: 0, y: 0 }, normal, lane.offset);
  const getLinePoint = (distance: number) => offsetPoint(origin, axis, distance);
  const ends = [getLinePoint(start), getLinePoint(end)];
  const middle = getLinePoint((start + end) / 2);
  const rotation = atan2Degrees(axis.y, axis.x);
  const onLine = { center: getLinePoint(station), rotation };
  const alongLine = otherStations.map((distance) => ({ center: getLinePoint(distance), rotation }));
  const outside = positionLabel(content, middle, normal, TICK_RADIUS + 1);
  // Text that misses the gap of a vertical line reads better upright, if no lane is further out.
  const prefersUpright =
    normal.y === 0 && !dimension.isPermanent && (station < start || station > end);
  // The drawing makes room for text outside the line only when that is the one position left.
  const needsMargin =
    (prefersUpright || normal.x === 0) &&
    content.role === 'selected' &&
    ![onLine, ...alongLine].some((position) => fitsViewport(content, position, context.viewport));
  const label: LabelRequest = {
    content,
    anchor: middle,
    positions:
      prefersUpright || needsMargin
        ? [outside, onLine, ...alongLine]
        : [onLine, ...alongLine, outside],
  };
  const extensions = [from, to].map((point) => ({
    points: [
      offsetPoint(point, normal, EXTENSION_GAP),
      offsetPoint(getLinePoint(projectOnAxis(point, axis)), normal, TICK_RADIUS),
    ],
  }));
  return {
    lane,
    label,
    extent: [
      ...ends.map((point) => offsetPoint(point, normal, content.height / 2)),
      ...(needsMargin ? getBoxExtent(createBox(content, outside.center)) : []),
    ],
    paths: [
      { role: 'extension', polylines: extensions },
      {
        role: content.role === 'selected' ? 'selectedDimension' : 'dimension',
        polylines: [{ points: ends }, ...ends.map((point) => buildTick(point, axis))],
      },
    ],
  };
}
