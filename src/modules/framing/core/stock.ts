import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane, Vector3 } from '../../../models/Geometry';
import type { Face, LumberSize, Stock } from '../../../models/Member';
import {
  createPlane,
  getCrossProduct,
  getDotProduct,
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
  const across = normalizeVector(getCrossProduct(up, axis));
  return {
    origin: from,
    axis,
    across,
    up: getCrossProduct(axis, across),
    thickness,
    depth,
    foot: placement.foot ?? [createPlane(from, scaleVector(axis, -1))],
    head: placement.head ?? [createPlane(to, axis)],
  };
}

/** The cut of a piece that bears on one face of `support`. */
export function getBearingPlane(support: Stock, face: Face): Plane {
  const normal = scaleVector(support.across, face === 'left' ? -1 : 1);
  return { normal, offset: getDotProduct(normal, support.origin) - support.thickness / 2 };
}

// The next two run for every member of every frame. Without a JIT, an index and inline arithmetic
// are much faster than an iterator and calls.

/** Distances along the axis from `origin` to one end of the top edge, at each face. */
export function getEndStations(stock: Stock, end: End): Record<Face, number> {
  const { origin, axis, across, thickness, [end]: cuts } = stock;
  let left = Infinity;
  let right = Infinity;
  for (let index = 0, cut = cuts[0]; cut; cut = cuts[++index]) {
    const { x, y, z } = cut.normal;
    const closingRate = Math.abs(x * axis.x + y * axis.y + z * axis.z);
    const gap = cut.offset - x * origin.x - y * origin.y - z * origin.z;
    const skew = ((x * across.x + y * across.y + z * across.z) * thickness) / 2;
    left = Math.min(left, (gap - skew) / closingRate);
    right = Math.min(right, (gap + skew) / closingRate);
  }
  return end === 'head' ? { left, right } : { left: -left, right: -right };
}

/** The distance from `origin` along the center line of the top edge to the nearest of `cuts`. */
function getCenterReach({ origin, axis }: Stock, cuts: Plane[]): number {
  let reach = Infinity;
  for (let index = 0, cut = cuts[0]; cut; cut = cuts[++index]) {
    const { x, y, z } = cut.normal;
    const gap = cut.offset - x * origin.x - y * origin.y - z * origin.z;
    reach = Math.min(reach, gap / Math.abs(x * axis.x + y * axis.y + z * axis.z));
  }
  return reach;
}

/** The ends of the center line of the top edge: foot, then head. */
export function getCenterLine(stock: Stock): [Vector3, Vector3] {
  const { origin, axis, foot, head } = stock;
  return [
    movePoint(origin, axis, -getCenterReach(stock, foot)),
    movePoint(origin, axis, getCenterReach(stock, head)),
  ];
}

/** The station of the short point of the head. */
export function getShortPointStation(stock: Stock): number {
  const { left, right } = getEndStations(stock, 'head');
  return Math.min(left, right);
}

/** Whether the cuts leave some length on the top of both faces. */
export function hasLength(stock: Stock): boolean {
  const head = getEndStations(stock, 'head');
  const foot = getEndStations(stock, 'foot');
  return Math.min(head.left - foot.left, head.right - foot.right) > LENGTH_TOLERANCE;
}

function findLongerFace(stock: Stock, end: End): Face | undefined {
  const { left, right } = getEndStations(stock, end);
  if (Math.abs(left - right) <= LENGTH_TOLERANCE) return undefined;
  const leftExcess = end === 'head' ? left - right : right - left;
  return leftExcess > 0 ? 'left' : 'right';
}

/** A beveled level cut may leave the top edge symmetric, and show only on the bottom edge. */
function findLongerFaceBelow(stock: Stock): Face | undefined {
  if (stock.foot.length < 2) return undefined;
  const origin = movePoint(stock.origin, stock.up, -stock.depth);
  return findLongerFace({ ...stock, origin }, 'foot');
}

/** The face that a single bevel along the top edge leaves wider. */
function findWiderFace({ edgeCuts, across }: Stock): Face | undefined {
  const [edgeCut, otherCut] = edgeCuts ?? [];
  if (!edgeCut || otherCut) return undefined;
  return getDotProduct(edgeCut.normal, across) > 0 ? 'right' : 'left';
}

/**
 * The face that is longer at the head, or else at the foot, or else wider. A symmetric piece has
 * no hand.
 */
export function findHand(stock: Stock): Face | undefined {
  return (
    findLongerFace(stock, 'head') ??
    findLongerFace(stock, 'foot') ??
    findLongerFaceBelow(stock) ??
    findWiderFace(stock)
  );
}
