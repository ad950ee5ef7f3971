import fc from 'fast-check';

import { isClosedAndConvex, toConvexSolid } from '../../../../dev/testing/convexSolids';
import { getCrossProduct, getDotProduct } from '../vectors';
import {
  BOX_FACES,
  clipPolygon,
  clipPolyhedron,
  createPlane,
  createRectangle,
  flipPlane,
  getSignedDistance,
  intersectPlanes,
} from '.';

const SQUARE = createRectangle(0, 0, 2, 2);

const CUBE = {
  vertices: [0, 2].flatMap((z) => SQUARE.map((corner) => ({ ...corner, z }))),
  faces: BOX_FACES,
};

// Small whole numbers often put a plane exactly through a vertex, an edge or a face.
const coordinateArbitrary = fc.integer({ min: -2, max: 2 });
const vectorArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  z: coordinateArbitrary,
});
const planeArbitrary = fc
  .tuple(
    vectorArbitrary,
    vectorArbitrary.filter((normal) => getDotProduct(normal, normal) > 0),
  )
  .map(([point, normal]) => createPlane(point, normal));

function getVolume({ vertices, faces }) {
  const triangles = faces.flatMap(([first, ...others]) =>
    others
      .slice(1)
      .map((last, index) => [first, others[index], last].map((corner) => vertices[corner])),
  );
  return triangles.reduce(
    (sum, [first, second, third]) => sum + getDotProduct(first, getCrossProduct(second, third)) / 6,
    0,
  );
}

test('cuts a square along its diagonal without repeating a corner', () => {
  expect(clipPolygon(SQUARE, [{ x: 1, y: 1, offset: 2 }])).toEqual([
    { x: 0, y: 0 },
    { x: 2, y: 0 },
    { x: 0, y: 2 },
  ]);
});

test('leaves nothing of a polygon that only touches the half-plane', () => {
  expect(clipPolygon(SQUARE, [{ x: 1, y: 0, offset: 0 }])).toEqual([]);
});

test('splits a cube into two parts that add up to its volume', () => {
  fc.assert(
    fc.property(planeArbitrary, (plane) => {
      const [behind, ahead] = [plane, flipPlane(plane)].map((side) =>
        getVolume(clipPolyhedron(CUBE, [side])),
      );
      expect(behind + ahead).toBeCloseTo(8, 9);
    }),
  );
});

test('keeps a polyhedron closed through several cuts', () => {
  fc.assert(
    fc.property(fc.array(planeArbitrary, { minLength: 1, maxLength: 4 }), (planes) => {
      const clipped = clipPolyhedron(CUBE, planes);
      fc.pre(clipped.vertices.length > 0);
      expect(isClosedAndConvex(toConvexSolid(clipped), 1e-6)).toBe(true);
    }),
  );
});

test('finds the point that three planes share', () => {
  fc.assert(
    fc.property(planeArbitrary, planeArbitrary, planeArbitrary, (...planes) => {
      const [first, second, third] = planes.map(({ normal }) => normal);
      fc.pre(Math.abs(getDotProduct(first, getCrossProduct(second, third))) > 0.01);
      const point = intersectPlanes(...planes);
      expect(
        Math.max(...planes.map((plane) => Math.abs(getSignedDistance(plane, point)))),
      ).toBeLessThan(1e-9);
    }),
  );
});
