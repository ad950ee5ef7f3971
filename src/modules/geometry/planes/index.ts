export { clipPolygon, createRectangle, type HalfPlane } from './clipPolygon';
export { BOX_FACES, clipPolyhedron, type Polyhedron } from './clipPolyhedron';
export * from './planes';
