export { clipPolygon, createRectangle, type HalfPlane } from './clipPolygon';
export { clipPolyhedron, type Polyhedron } from './clipPolyhedron';
export * from './planes';
