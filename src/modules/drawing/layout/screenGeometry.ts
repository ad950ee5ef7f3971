import type { LabelBox } from '../../../models/FigureLayout';
import type { Point } from '../../../models/Geometry';
import { cosDegrees, sinDegrees } from '../../geometry';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns `point + distance × direction`. */
export function offsetPoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** A unit vector. It points along x when the points coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to);
  if (distance === 0) return { x: 1, y: 0 };
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function projectOnAxis(point: Point, axis: Point): number {
  return point.x * axis.x + point.y * axis.y;
}

/** Every bound is NaN when a coordinate is. */
export function getBounds(points: Point[]): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (Number.isNaN(x + y)) return { minX: NaN, minY: NaN, maxX: NaN, maxY: NaN };
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

export function getCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

function getBoxAxes({ rotation }: LabelBox): [Point, Point] {
  const cosine = cosDegrees(rotation);
  const sine = sinDegrees(rotation);
  return [
    { x: cosine, y: sine },
    { x: -sine, y: cosine },
  ];
}

/** Half the length of the box's projection on the unit vector `axis`. */
export function getBoxRadius(box: LabelBox, axis: Point): number {
  if (box.rotation === 0) return (Math.abs(axis.x) * box.width + Math.abs(axis.y) * box.height) / 2;
  const [along, across] = getBoxAxes(box);
  return (
    (Math.abs(projectOnAxis(along, axis)) * box.width +
      Math.abs(projectOnAxis(across, axis)) * box.height) /
    2
  );
}

/** The top left and bottom right corners of the upright rectangle around the box. */
export function getBoxExtent(box: LabelBox): [Point, Point] {
  const radii = { x: getBoxRadius(box, { x: 1, y: 0 }), y: getBoxRadius(box, { x: 0, y: 1 }) };
  return [offsetPoint(box.center, radii, -1), offsetPoint(box.center, radii, 1)];
}

export function doBoxesOverlap(first: LabelBox, second: LabelBox): boolean {
  const offset = { x: second.center.x - first.center.x, y: second.center.y - first.center.y };
  const reach = (first.width + first.height + second.width + second.height) / 2;
  if (Math.abs(offset.x) > reach || Math.abs(offset.y) > reach) return false;
  return [...getBoxAxes(first), ...getBoxAxes(second)].every(
    (axis) =>
      Math.abs(projectOnAxis(offset, axis)) <
      getBoxRadius(first, axis) + getBoxRadius(second, axis),
  );
}

/** `box` must be upright. */
export function doesSegmentCrossBox(from: Point, to: Point, box: LabelBox): boolean {
  const halfX = (to.x - from.x) / 2;
  const offsetX = from.x + halfX - box.center.x;
  if (Math.abs(offsetX) > box.width / 2 + Math.abs(halfX)) return false;
  const halfY = (to.y - from.y) / 2;
  const offsetY = from.y + halfY - box.center.y;
  if (Math.abs(offsetY) > box.height / 2 + Math.abs(halfY)) return false;
  return (
    Math.abs(offsetX * halfY - offsetY * halfX) <=
    (box.width * Math.abs(halfY) + box.height * Math.abs(halfX)) / 2
  );
}
