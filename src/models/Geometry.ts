/** A point of a drawing, in inches, with y up. */
export interface Point {
  x: number;
  y: number;
}

/** A point or direction in a roof, in inches: x and y in plan, z up. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** The points `p` with `dot(normal, p) = offset`. `normal` has unit length. */
export interface Plane {
  normal: Vector3;
  offset: number;
}

/** A convex polyhedron of the 3-D view. A notched or curved piece is several solids with one mark. */
export interface Solid {
  /** The mark of the piece. Absent on context, such as wall plates, which cannot be selected. */
  mark?: string;
  vertices: Vector3[];
  /** Vertex indexes of each face, counterclockwise as seen from outside. */
  faces: number[][];
  /** Drawn instead of the faces while a large frame is dragged. */
  centerLine: [Vector3, Vector3];
}
