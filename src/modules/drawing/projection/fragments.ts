import type { Plane, Solid, Vector3 } from '../../../models/Geometry';
import { getDotProduct, movePoint, subtractVectors } from '../../geometry';
import { measureBoundingBox, type BoundingBox } from './boundingBox';

/** Members that overlap by less than this, in inches, only touch. */
const PLANE_TOLERANCE = 0.002;
const MINIMUM_FACE_AREA = 1e-6;

/** A convex polygon on its plane, whose normal points out of the solid. */
export interface Face extends Plane {
  points: Vector3[];
  /** In square inches, before any cut by the partition. */
  area: number;
  mark: string | undefined;
}

/** The part of one solid's surface that lies in one cell of the partition. */
export interface Fragment {
  faces: Face[];
  /** Points whose convex hull holds the faces. */
  vertices: Vector3[];
  /** Of the whole solid. */
  bounds: BoundingBox;
}

export type Partition = Record<'front' | 'back', Fragment[]>;

export type PlaneSide = 'front' | 'back' | 'both';

/** Returns undefined for a face of no area, which has no plane. */
function createFace(points: Vector3[], mark: string | undefined): Face | undefined {
  let previous = points[points.length - 1];
  if (!previous) return undefined;
  // Newell's method, which tolerates repeated and collinear points.
  let x = 0;
  let y = 0;
  let z = 0;
  for (const point of points) {
    x += (previous.y - point.y) * (previous.z + point.z);
    y += (previous.z - point.z) * (previous.x + point.x);
    z += (previous.x - point.x) * (previous.y + point.y);
    previous = point;
  }
  const doubleArea = Math.sqrt(x * x + y * y + z * z);
  if (doubleArea < 2 * MINIMUM_FACE_AREA) return undefined;
  const normal = { x: x / doubleArea, y: y / doubleArea, z: z / doubleArea };
  return { normal, offset: getDotProduct(normal, previous), points, area: doubleArea / 2, mark };
}

export function createFragment({ faces, vertices, mark }: Solid): Fragment {
  const getPoints = (indexes: number[]) =>
    indexes.map((index) => vertices[index]).filter((point) => point !== undefined);
  return {
    vertices,
    bounds: measureBoundingBox(vertices),
    faces: faces
      .map((indexes) => createFace(getPoints(indexes), mark))
      .filter((face) => face !== undefined),
  };
}

/** Points that all lie on the plane count as behind it. */
function classifyPoints(points: Vector3[], { normal, offset }: Plane): PlaneSide {
  const { x, y, z } = normal;
  const frontLimit = offset + PLANE_TOLERANCE;
  const backLimit = offset - PLANE_TOLERANCE;
  let hasFront = false;
  let hasBack = false;
  // The innermost loop of the build: an index and inline arithmetic are much faster without a JIT.
  for (let index = 0, point = points[0]; point; point = points[++index]) {
    const distance = point.x * x + point.y * y + point.z * z;
    if (distance > frontLimit) hasFront = true;
    else if (distance < backLimit) hasBack = true;
    if (hasFront && hasBack) return 'both';
  }
  return hasFront ? 'front' : 'back';
}

/** Most fragments are far from a plane, which their bounding box shows without reading a vertex. */
export function classifyFragment({ bounds, vertices }: Fragment, plane: Plane): PlaneSide {
  const { x, y, z } = plane.normal;
  const { min, max } = bounds;
  const leastOffset =
    x * (x > 0 ? min.x : max.x) + y * (y > 0 ? min.y : max.y) + z * (z > 0 ? min.z : max.z);
  if (leastOffset > plane.offset + PLANE_TOLERANCE) return 'front';
  const greatestOffset =
    x * (x > 0 ? max.x : min.x) + y * (y > 0 ? max.y : min.y) + z * (z > 0 ? max.z : min.z);
  if (greatestOffset <= plane.offset + PLANE_TOLERANCE) return 'back';
  return classifyPoints(vertices, plane);
}

function splitFace(face: Face, plane: Plane): { front: Face; back: Face } {
  const front: Vector3[] = [];
  const back: Vector3[] = [];
  face.points.forEach((point, index) => {
    const next = face.points[index + 1] ?? face.points[0] ?? point;
    const distance = getDotProduct(plane.normal, point) - plane.offset;
    const nextDistance = getDotProduct(plane.normal, next) - plane.offset;
    if (distance >= 0) front.push(point);
    if (distance <= 0) back.push(point);
    if (distance * nextDistance >= 0) return;
    const fraction = distance / (distance - nextDistance);
    const crossing = movePoint(point, subtractVectors(next, point), fraction);
    front.push(crossing);
    back.push(crossing);
  });
  return { front: { ...face, points: front }, back: { ...face, points: back } };
}

/** Adds each fragment to its side of `plane` in `partition`, cutting those that cross it. */
export function partitionFragments(
  fragments: Fragment[],
  plane: Plane,
  partition: Partition,
): void {
  for (const fragment of fragments) {
    const side = classifyFragment(fragment, plane);
    if (side !== 'both') {
      partition[side].push(fragment);
      continue;
    }
    const { bounds } = fragment;
    const halves: Record<'front' | 'back', Fragment> = {
      front: { faces: [], vertices: [], bounds },
      back: { faces: [], vertices: [], bounds },
    };
    const addFace = (half: Fragment, face: Face) => {
      half.faces.push(face);
      for (const point of face.points)
        if (!half.vertices.includes(point)) half.vertices.push(point);
    };
    for (const face of fragment.faces) {
      const faceSide = classifyPoints(face.points, plane);
      if (faceSide === 'both') {
        const { front, back } = splitFace(face, plane);
        addFace(halves.front, front);
        addFace(halves.back, back);
      } else {
        addFace(halves[faceSide], face);
      }
    }
    if (halves.front.faces.length > 0) partition.front.push(halves.front);
    if (halves.back.faces.length > 0) partition.back.push(halves.back);
  }
}
