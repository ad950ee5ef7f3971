import type { Size } from '../../src/models/FigureLayout';
import type { Camera, ProjectedFace } from '../../src/models/FrameView';
import type { Point, Solid, Vector3 } from '../../src/models/Geometry';
import {
  buildPartitionTree,
  createProjector,
  measureRotatingFrame,
  projectFaces,
} from '../../src/modules/drawing';
import {
  getCrossProduct,
  getDotProduct,
  movePoint,
  scaleVector,
  subtractVectors,
} from '../../src/modules/geometry';

const VIEWPORT: Size = { width: 800, height: 800 };
/** Two surfaces nearer to each other than this, in inches, may be drawn in either order. */
const DEPTH_TOLERANCE = 0.05;
const BOUNDS_MARGIN = 0.01;
/** Unequal weights keep the sampled points off the edges that symmetric frames share. */
const VERTEX_WEIGHTS = [0.37, 0.11, 0.29, 0.23, 0.17, 0.41, 0.13];

type Triangle = [Vector3, Vector3, Vector3];

function triangulateSolid({ faces, vertices }: Solid): Triangle[] {
  return faces.flatMap((indexes) => {
    const [first, ...rest] = indexes.flatMap((index) => vertices[index] ?? []);
    return rest.flatMap((point, index): Triangle[] => {
      const next = rest[index + 1];
      return first && next ? [[first, point, next]] : [];
    });
  });
}

/** Möller–Trumbore. The distance along `direction` to the triangle, or -Infinity on a miss. */
function intersectTriangle(origin: Vector3, direction: Vector3, [a, b, c]: Triangle): number {
  const firstEdge = subtractVectors(b, a);
  const secondEdge = subtractVectors(c, a);
  const p = getCrossProduct(direction, secondEdge);
  const determinant = getDotProduct(firstEdge, p);
  if (Math.abs(determinant) < 1e-9) return -Infinity;
  const offset = subtractVectors(origin, a);
  const q = getCrossProduct(offset, firstEdge);
  const u = getDotProduct(offset, p) / determinant;
  const v = getDotProduct(direction, q) / determinant;
  const isHit = u >= -1e-6 && v >= -1e-6 && u + v <= 1 + 1e-6;
  return isHit ? getDotProduct(secondEdge, q) / determinant : -Infinity;
}

function getInteriorPoint(vertices: Vector3[], sampleIndex: number): Vector3 {
  let sum = { x: 0, y: 0, z: 0 };
  let totalWeight = 0;
  vertices.forEach((vertex, index) => {
    const weight = (VERTEX_WEIGHTS[(index + sampleIndex * 3) % VERTEX_WEIGHTS.length] ?? 1) ** 4;
    sum = movePoint(sum, vertex, weight);
    totalWeight += weight;
  });
  return scaleVector(sum, 1 / totalWeight);
}

/** A ray can hit only a solid whose bounding rectangle on the screen holds it. */
function isWithinBounds({ x, y }: Point, points: Point[]): boolean {
  return (
    points.some((point) => point.x <= x + BOUNDS_MARGIN) &&
    points.some((point) => point.x >= x - BOUNDS_MARGIN) &&
    points.some((point) => point.y <= y + BOUNDS_MARGIN) &&
    points.some((point) => point.y >= y - BOUNDS_MARGIN)
  );
}

function isCovering({ points }: ProjectedFace, { x, y }: Point): boolean {
  const sides = points.map((start, index) => {
    const end = points[(index + 1) % points.length] ?? start;
    return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  });
  // Faces that are turned to the camera wind counterclockwise, which is negative with y down.
  return sides.every((side) => side <= 1e-9) && sides.some((side) => side < -1e-9);
}

/**
 * Casts rays through every solid toward the camera, and compares the nearest solid on each with
 * the face that is painted last there. Returns a line for each disagreement.
 */
export function listOrderFaults(frame: Solid[], camera: Camera, raysPerSolid: number): string[] {
  const solids = frame.map((solid, index) => ({ ...solid, mark: String(index) }));
  const projector = createProjector(measureRotatingFrame(solids), VIEWPORT, camera);
  const frontToBack = projectFaces(buildPartitionTree(solids), projector).reverse();
  const meshes = solids.map((solid) => ({
    triangles: triangulateSolid(solid),
    outline: solid.vertices.map(projector.projectPoint),
  }));

  return solids
    .flatMap(({ vertices }) =>
      Array.from({ length: raysPerSolid }, (_, index) => getInteriorPoint(vertices, index)),
    )
    .flatMap((origin) => {
      const screenPoint = projector.projectPoint(origin);
      const depths = meshes.map(({ triangles, outline }) =>
        isWithinBounds(screenPoint, outline)
          ? Math.max(
              ...triangles.map((triangle) =>
                intersectTriangle(origin, projector.toCamera, triangle),
              ),
            )
          : -Infinity,
      );
      const nearestDepth = Math.max(...depths);
      const paintedIndex = Number(
        frontToBack.find(
          (face) => isWithinBounds(screenPoint, face.points) && isCovering(face, screenPoint),
        )?.mark,
      );
      const isCorrect = (depths[paintedIndex] ?? -Infinity) >= nearestDepth - DEPTH_TOLERANCE;
      return isCorrect ? [] : `solid ${paintedIndex} hides solid ${depths.indexOf(nearestDepth)}`;
    });
}
