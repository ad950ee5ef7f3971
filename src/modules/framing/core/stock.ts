import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane, Vector3 } from '../../../models/Geometry';
import type { Face, LumberSize, Stock } from '../../../models/Member';
import {
  createPlane,
  crossProduct,
  dotProduct,
  movePoint,
  normalizeVector,
  scaleVector,
  subtractVectors,
  VERTICAL,
} from '../../geometry';

export type End = 'foot' | 'head';

interface StockPlacement extends LumberSize {
  /** Two points on the center line of the top edge. */
  from: Vector3;
  to: Vector3;
  /** The side that the top edge faces. The default stands the faces plumb; a post needs another. */
  up?: Vector3;
  /** The defaults are square cuts at `from` and at `to`. */
  foot?: Plane[];
  head?: Plane[];
}

export function placeStock(placement: StockPlacement): Stock {
  const { from, to, thickness, depth, up = VERTICAL } = placement;
  const axis = normalizeVector(subtractVectors(to, from));
  const across = normalizeVector(crossProduct(up, axis));
  return {
    origin: from,
    axis,
    across,
    up: crossProduct(axis, across),
    thickness,
    depth,
    foot: placement.foot ?? [createPlane(from, scaleVector(axis, -1))],
    head: placement.head ?? [createPlane(to, axis)],
  };
}

/** The cut of a piece that bears on one face of `support`. */
export function getBearingPlane(support: Stock, face: Face): Plane {
  const normal = scaleVector(support.across, face === 'left' ? -1 : 1);
  return { normal, offset: dotProduct(normal, support.origin) - support.thickness / 2 };
}

/**
 * The distance along the axis from `origin` to one end of the top edge, `sideOffset` to the left of
 * the center line.
 */
export function getEndStation(stock: Stock, end: End, sideOffset: number): number {
  const { origin, axis, across } = stock;
  const sign = end === 'head' ? 1 : -1;
  let reach = Infinity;
  for (const { normal, offset } of stock[end]) {
    const clearance = offset - dotProduct(normal, origin) - sideOffset * dotProduct(normal, across);
    reach = Math.min(reach, clearance / Math.abs(dotProduct(normal, axis)));
  }
  return sign * reach;
}

/** The ends of the center line of the top edge: foot, then head. */
export function getCenterLine(stock: Stock): [Vector3, Vector3] {
  return [
    movePoint(stock.origin, stock.axis, getEndStation(stock, 'foot', 0)),
    movePoint(stock.origin, stock.axis, getEndStation(stock, 'head', 0)),
  ];
}

/** The station of the short point of the head. */
export function getShortPointStation(stock: Stock): number {
  const halfThickness = stock.thickness / 2;
  return Math.min(
    getEndStation(stock, 'head', halfThickness),
    getEndStation(stock, 'head', -halfThickness),
  );
}

/** Whether the cuts leave some length on the top of both faces. */
export function hasLength(stock: Stock): boolean {
  return [stock.thickness / 2, -stock.thickness / 2].every(
    (sideOffset) =>
      getEndStation(stock, 'head', sideOffset) - getEndStation(stock, 'foot', sideOffset) >
      LENGTH_TOLERANCE,
  );
}

/** The face that is longer at the head, or else at the foot. A symmetric piece has no hand. */
export function findHand(stock: Stock): Face | undefined {
  const halfThickness = stock.thickness / 2;
  const getLeftExcess = (end: End) =>
    getEndStation(stock, end, halfThickness) - getEndStation(stock, end, -halfThickness);
  const headExcess = getLeftExcess('head');
  const excess = Math.abs(headExcess) > LENGTH_TOLERANCE ? headExcess : -getLeftExcess('foot');
  if (Math.abs(excess) <= LENGTH_TOLERANCE) return undefined;
  return excess > 0 ? 'left' : 'right';
}
