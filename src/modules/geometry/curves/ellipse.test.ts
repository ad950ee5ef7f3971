import fc from 'fast-check';

import {
  findLargestError,
  lengthArbitrary,
  measureFinePolyline,
} from '../../../../dev/testing/curveCases';
import { createEllipticalArch } from './arches';
import { calculateEllipsePerimeter, divideEllipse } from './ellipse';
import { measureArch } from './sampling';

function measureArc(a: number, b: number, radians: [number, number], segmentCount?: number) {
  const getPoint = (angle: number) => ({ x: a * Math.cos(angle), y: b * Math.sin(angle) });
  return measureFinePolyline(getPoint, radians, segmentCount);
}

test('the perimeter equals the length of a fine polyline', () => {
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (a, b) => {
      expect(calculateEllipsePerimeter(a, b)).toBeCloseTo(measureArc(a, b, [0, 2 * Math.PI]), 3);
    }),
    { numRuns: 20 },
  );
});

test('the perimeter of the flattest ellipse is twice its long axis', () => {
  expect(calculateEllipsePerimeter(0.001, 12000)).toBeCloseTo(48000, 5);
});

test('measuring along the curve agrees with the exact perimeter to 0.005"', () => {
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (a, b) => {
      const halfPerimeter = calculateEllipsePerimeter(a, b) / 2;
      expect(measureArch(createEllipticalArch(a, b))).toBeCloseTo(halfPerimeter, 2);
    }),
  );
});

describe('divideEllipse', () => {
  const countArbitrary = fc.integer({ min: 4, max: 64 });

  test('puts every point on the ellipse', () => {
    fc.assert(
      fc.property(lengthArbitrary, lengthArbitrary, countArbitrary, (a, b, count) => {
        const errors = divideEllipse(a, b, count).map(({ x, y }) => Math.hypot(x / a, y / b) - 1);
        expect(findLargestError(errors)).toBeLessThan(1e-12);
      }),
    );
  });

  test('spaces the points equally, counterclockwise', () => {
    fc.assert(
      fc.property(lengthArbitrary, lengthArbitrary, countArbitrary, (a, b, count) => {
        const angles = divideEllipse(a, b, count).map(
          ({ x, y }) => (Math.atan2(y / b, x / a) + 2 * Math.PI) % (2 * Math.PI),
        );
        const spacing = calculateEllipsePerimeter(a, b) / count;
        const errors = angles.map(
          (angle, index) =>
            measureArc(a, b, [angle, angles[index + 1] ?? 2 * Math.PI], 1000) - spacing,
        );
        expect(findLargestError(errors)).toBeLessThan(0.002);
      }),
      { numRuns: 20 },
    );
  });

  test('lands exactly on the ends of both axes', () => {
    expect(divideEllipse(120, 84, 4)).toEqual([
      { x: 120, y: 0 },
      { x: 0, y: 84 },
      { x: -120, y: 0 },
      { x: 0, y: -84 },
    ]);
  });
});
