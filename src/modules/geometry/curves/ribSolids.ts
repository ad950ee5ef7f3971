import { RIB_INNER_SCALE, SOLID_SEGMENT_COUNT } from '../../../constants/curves';
import type { Curve } from '../../../models/Curve';
import type { Plane, Point, Solid, Vector3 } from '../../../models/Geometry';
import { clipPolyhedron } from '../planes';
import { getCrossProduct, movePoint, scaleVector } from '../vectors';
import { divideCurve } from './sampling';

/** Positions a flat outline in space. The axes are perpendicular unit vectors. */
interface PrismPlacement {
  origin: Vector3;
  xAxis: Vector3;
  yAxis: Vector3;
  /** Centered on the plane of the axes. */
  thickness: number;
  /** Only what lies behind every one of these planes is kept. */
  cuts?: Plane[];
  mark?: string;
}

function placePoint({ origin, xAxis, yAxis }: PrismPlacement, { x, y }: Point): Vector3 {
  return movePoint(movePoint(origin, xAxis, x), yAxis, y);
}

/** The faces of a prism whose vertices are its front outline and then its back outline. */
function listPrismFaces(cornerCount: number): number[][] {
  const front = Array.from({ length: cornerCount }, (_value, index) => index);
  const back = front.map((index) => 2 * cornerCount - 1 - index);
  const sides = front.map((start) => {
    const end = (start + 1) % cornerCount;
    return [end, start, start + cornerCount, end + cornerCount];
  });
  return [front, back, ...sides];
}

/**
 * A convex, counterclockwise `outline` given a thickness. Its first edge serves as the center line.
 * The list is empty when the cuts leave nothing.
 */
export function buildPrismSolids(outline: Point[], placement: PrismPlacement): Solid[] {
  const { xAxis, yAxis, thickness, cuts = [], mark } = placement;
  const normal = getCrossProduct(xAxis, yAxis);
  const corners = outline.map((point) => placePoint(placement, point));
  const vertices = [thickness / 2, -thickness / 2].flatMap((offset) =>
    corners.map((corner) => movePoint(corner, normal, offset)),
  );
  const prism = clipPolyhedron({ vertices, faces: listPrismFaces(outline.length) }, cuts);
  const [start, end] = corners;
  return start && end && prism.vertices.length > 0
    ? [{ ...prism, mark, centerLine: [start, end] }]
    : [];
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

interface RibOptions {
  /** The inner edge is the outer one scaled toward the origin by this factor. */
  innerScale?: number;
  segmentCount?: number;
}

/** A chain of prisms inside `curve`, which runs clockwise around the origin from crown to foot. */
export function buildHalfRib(
  curve: Curve,
  placement: PrismPlacement,
  { innerScale = RIB_INNER_SCALE, segmentCount = SOLID_SEGMENT_COUNT }: RibOptions = {},
): Solid[] {
  const points = divideCurve(curve, segmentCount);
  return points.flatMap((lower, index) => {
    const upper = points[index - 1];
    if (!upper) return [];
    const outline = [lower, upper, scalePoint(upper, innerScale), scalePoint(lower, innerScale)];
    return buildPrismSolids(outline, placement);
  });
}

/** `buildHalfRib` and its mirror image across the y axis. */
export function buildRib(curve: Curve, placement: PrismPlacement, options?: RibOptions): Solid[] {
  return [
    ...buildHalfRib(curve, placement, options),
    ...buildHalfRib(curve, { ...placement, xAxis: scaleVector(placement.xAxis, -1) }, options),
  ];
}
