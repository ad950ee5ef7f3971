import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane, Solid, Vector3 } from '../../../models/Geometry';
import { movePoint, subtractVectors } from '../vectors';
import { getSignedDistance } from './planes';

export type Polyhedron = Pick<Solid, 'vertices' | 'faces'>;

/** The faces of a box whose vertices are one end, counterclockwise from inside, and then the other. */
export const BOX_FACES = [
  [3, 2, 1, 0],
  [4, 5, 6, 7],
  [0, 1, 5, 4],
  [1, 2, 6, 5],
  [2, 3, 7, 6],
  [3, 0, 4, 7],
];

const EMPTY_POLYHEDRON: Polyhedron = { vertices: [], faces: [] };

/** Closes the hole that a cut leaves: the edges that only one face has, traversed in reverse. */
function buildCap(faces: number[][], isOnPlane: boolean[]): number[] {
  const edges: [number, number][] = [];
  for (const face of faces) {
    face.forEach((start, position) => {
      const end = face[(position + 1) % face.length] ?? start;
      if (isOnPlane[start] && isOnPlane[end]) edges.push([start, end]);
    });
  }
  const startByEnd = new Map(edges.map(([start, end]) => [end, start]));
  const cap: number[] = [];
  let index = edges[0]?.[0];
  while (index !== undefined && !cap.includes(index)) {
    cap.push(index);
    index = startByEnd.get(index);
  }
  return cap;
}

function clipByPlane(polyhedron: Polyhedron, plane: Plane): Polyhedron {
  const distances = polyhedron.vertices.map((vertex) => getSignedDistance(plane, vertex));
  if (distances.every((distance) => distance >= -LENGTH_TOLERANCE)) return EMPTY_POLYHEDRON;
  if (distances.every((distance) => distance <= LENGTH_TOLERANCE)) return polyhedron;

  const vertices: Vector3[] = [];
  const isOnPlane: boolean[] = [];
  const addVertex = (vertex: Vector3, distance: number) => {
    isOnPlane.push(distance >= -LENGTH_TOLERANCE);
    return vertices.push(vertex) - 1;
  };
  const corners = polyhedron.vertices.map((vertex, index) => {
    const distance = distances[index] ?? 0;
    const keptIndex = distance <= LENGTH_TOLERANCE ? addVertex(vertex, distance) : undefined;
    return { vertex, index, distance, keptIndex };
  });
  type Corner = (typeof corners)[number];

  // Two faces share each edge, and must share the vertex where the plane crosses it.
  const crossingIndexes = new Map<number, number>();
  const findCrossing = (inside: Corner, outside: Corner) => {
    if (inside.distance >= -LENGTH_TOLERANCE || outside.keptIndex !== undefined) return undefined;
    const edgeKey = inside.index * corners.length + outside.index;
    if (!crossingIndexes.has(edgeKey)) {
      const ratio = inside.distance / (inside.distance - outside.distance);
      const edge = subtractVectors(outside.vertex, inside.vertex);
      crossingIndexes.set(edgeKey, addVertex(movePoint(inside.vertex, edge, ratio), 0));
    }
    return crossingIndexes.get(edgeKey);
  };

  const faces: number[][] = [];
  for (const face of polyhedron.faces) {
    const clippedFace: number[] = [];
    let previous = corners[face[face.length - 1] ?? 0];
    for (const index of face) {
      const corner = corners[index];
      if (!previous || !corner) continue;
      const crossing = findCrossing(previous, corner) ?? findCrossing(corner, previous);
      if (crossing !== undefined) clippedFace.push(crossing);
      if (corner.keptIndex !== undefined) clippedFace.push(corner.keptIndex);
      previous = corner;
    }
    if (clippedFace.some((index) => !isOnPlane[index])) faces.push(clippedFace);
  }
  return { vertices, faces: [...faces, buildCap(faces, isOnPlane)] };
}

/** The part of a convex polyhedron behind every plane. Without volume, it has no vertices. */
export function clipPolyhedron(polyhedron: Polyhedron, planes: Plane[]): Polyhedron {
  return planes.reduce(clipByPlane, polyhedron);
}
