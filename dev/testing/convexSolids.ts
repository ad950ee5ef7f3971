import type { Plane, Solid, Vector3 } from '../../src/models/Geometry';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getMagnitude,
  movePoint,
  normalizeVector,
  subtractVectors,
} from '../../src/modules/geometry/vectors';

// These routines read only vertices and faces, and share no clipping code with the app.

export interface SolidFace extends Plane {
  corners: Vector3[];
}

export interface ConvexSolid {
  vertices: Vector3[];
  faces: SolidFace[];
  /** The extent along x, y and z. */
  bounds: [number, number][];
}

const AXES = [
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 },
];

/** A face with less area than this, in square inches, has no reliable normal. */
const MIN_FACE_AREA = 1e-6;

function listEdges(corners: Vector3[]): [Vector3, Vector3][] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length] ?? corner]);
}

/** Normal to the polygon, and as long as twice its area. */
function getAreaVector(corners: Vector3[]): Vector3 {
  const [first = { x: 0, y: 0, z: 0 }] = corners;
  return listEdges(corners)
    .map(([from, to]) => getCrossProduct(subtractVectors(from, first), subtractVectors(to, first)))
    .reduce(addVectors, { x: 0, y: 0, z: 0 });
}

export function getArea(corners: Vector3[]): number {
  return getMagnitude(getAreaVector(corners)) / 2;
}

export function getExtent(vertices: Vector3[], axis: Vector3): [number, number] {
  const distances = vertices.map((vertex) => getDotProduct(vertex, axis));
  return [Math.min(...distances), Math.max(...distances)];
}

export function toConvexSolid({ vertices, faces }: Pick<Solid, 'vertices' | 'faces'>): ConvexSolid {
  return {
    vertices,
    bounds: AXES.map((axis) => getExtent(vertices, axis)),
    faces: faces
      .map((indexes) => indexes.flatMap((index) => vertices[index] ?? []))
      .filter((corners) => getArea(corners) > MIN_FACE_AREA)
      .map((corners) => {
        const normal = normalizeVector(getAreaVector(corners));
        return { corners, normal, offset: getExtent(corners, normal)[0] };
      }),
  };
}

/** Whether the faces close the solid, and face outward with every vertex behind them. */
export function isClosedAndConvex({ vertices, faces }: ConvexSolid, tolerance: number): boolean {
  const areaSum = faces.map(({ corners }) => getAreaVector(corners)).reduce(addVectors);
  return (
    getMagnitude(areaSum) < tolerance &&
    faces.every(({ normal, offset }) => getExtent(vertices, normal)[1] <= offset + tolerance)
  );
}

function getSharedLength(first: [number, number], second: [number, number]): number {
  return Math.min(first[1] - second[0], second[1] - first[0]);
}

function areBoundsNear(first: ConvexSolid, second: ConvexSolid, gap: number): boolean {
  return first.bounds.every(
    (extent, index) => getSharedLength(extent, second.bounds[index] ?? extent) > -gap,
  );
}

function listEdgeDirections({ faces }: ConvexSolid): Vector3[] {
  return faces.flatMap(({ corners }) =>
    listEdges(corners).map(([from, to]) => normalizeVector(subtractVectors(to, from))),
  );
}

/** The separating axis test: whether parting the solids takes a move longer than `tolerance`. */
export function areOverlapping(
  first: ConvexSolid,
  second: ConvexSolid,
  tolerance: number,
): boolean {
  if (!areBoundsNear(first, second, -tolerance)) return false;
  const isSeparating = (axis: Vector3) =>
    getSharedLength(getExtent(first.vertices, axis), getExtent(second.vertices, axis)) <= tolerance;
  if ([...first.faces, ...second.faces].some(({ normal }) => isSeparating(normal))) return false;
  const secondDirections = listEdgeDirections(second);
  return !listEdgeDirections(first).some((direction) =>
    secondDirections
      .map((other) => getCrossProduct(direction, other))
      .some((axis) => getMagnitude(axis) > 1e-6 && isSeparating(normalizeVector(axis))),
  );
}

function clipCorners(corners: Vector3[], { normal, offset }: Plane): Vector3[] {
  return listEdges(corners).flatMap(([from, to]) => {
    const [start, end] = [getDotProduct(from, normal) - offset, getDotProduct(to, normal) - offset];
    const crossing = movePoint(from, subtractVectors(to, from), start / (start - end));
    return [...(start <= 0 ? [from] : []), ...(start * end < 0 ? [crossing] : [])];
  });
}

/** Whether some area of `face`, pushed out by `tolerance`, is inside `solid`. */
export function isTouching(face: SolidFace, solid: ConvexSolid, tolerance: number): boolean {
  const pushed = face.corners.map((corner) => movePoint(corner, face.normal, tolerance));
  const isBeside = solid.faces.some(({ normal, offset }) =>
    pushed.every((corner) => getDotProduct(corner, normal) > offset),
  );
  return !isBeside && getArea(solid.faces.reduce(clipCorners, pushed)) > 0;
}
