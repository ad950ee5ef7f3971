import fc from 'fast-check';

import { fractionArbitrary, lengthArbitrary } from '../../../../dev/testing/curveCases';
import type { Curve } from '../../../models/Curve';
import type { Point } from '../../../models/Geometry';
import {
  createEllipticalArch,
  createEyebrowArch,
  createGothicArch,
  createParabolicArch,
} from '../../geometry';
import { drawTemplate } from './outlines';

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx ** 2 + dy ** 2);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * dx - point.x, start.y + fraction * dy - point.y);
}

function getTemplatePoints(curve: Curve): Point[] {
  return drawTemplate(curve).shapes.flatMap(({ role, points }) => (role === 'beam' ? points : []));
}

const archArbitrary = fc
  .tuple(lengthArbitrary, lengthArbitrary, fractionArbitrary)
  .chain(([halfWidth, rise, ratio]) =>
    fc.constantFrom(
      createEllipticalArch(halfWidth, rise),
      createParabolicArch(halfWidth, rise),
      createGothicArch(halfWidth, halfWidth / ratio),
      createEyebrowArch(halfWidth, halfWidth * ratio),
    ),
  );

test('a template passes within 1/128" of every point of its curve', () => {
  const offsetArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(archArbitrary, fractionArbitrary, offsetArbitrary, (arch, fraction, offset) => {
      const x = (fraction - offset / 100) * arch.halfWidth;
      const point = { x, y: arch.getHeight(x) };
      const points = getTemplatePoints(arch.getPoint);
      const distances = points
        .slice(1)
        .map((end, index) => measureDistanceToSegment(point, points[index] ?? end, end));
      expect(Math.min(...distances)).toBeLessThan(1 / 128);
    }),
  );
});

test('a template has a base line and a center line as guides', () => {
  const { shapes } = drawTemplate(createEllipticalArch(60, 36).getPoint);
  expect(shapes.filter(({ role }) => role === 'guide').map(({ points }) => points)).toEqual([
    [
      { x: 0, y: 0 },
      { x: 60, y: 0 },
    ],
    [
      { x: 0, y: 0 },
      { x: 0, y: 36 },
    ],
  ]);
});

test('a curve that ends above the base line is joined to it by a plumb side', () => {
  const points = getTemplatePoints((fraction) => ({ x: 36 * fraction, y: 42 - 24 * fraction }));
  expect(points.slice(-2)).toEqual([
    { x: 36, y: 18 },
    { x: 36, y: 0 },
  ]);
});
