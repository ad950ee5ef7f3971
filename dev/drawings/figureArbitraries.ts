import fc from 'fast-check';

import type { Annotation, Figure } from '../../src/models/Drawing';
import type { Point } from '../../src/models/Geometry';

const SAMPLE_TEXTS = [
  '4"',
  `12' 0"`,
  `999' 11-31/32"`,
  '26°34′',
  '304,800 mm',
  'Height above plate',
];

function createAnnotations(width: number, height: number) {
  const fraction = fc.oneof(
    fc.constantFrom(0, 0.5, 1),
    fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
  );
  const point = fc.tuple(fraction, fraction).map(([x, y]) => ({ x: x * width, y: y * height }));
  const side = fc.constantFrom('top', 'bottom', 'left', 'right', 'aligned');
  const geometry = fc.oneof(
    fc.record({ type: fc.constant('dimension'), from: point, to: point, side }),
    fc.record({ type: fc.constant('callout'), points: fc.tuple(point, point) }),
    fc.record({ type: fc.constant('angle'), vertex: point, from: point, to: point }),
    fc.record({ type: fc.constantFrom('caption', 'station'), point }),
  );
  const base = fc.record({ text: fc.constantFrom(...SAMPLE_TEXTS), isPermanent: fc.boolean() });
  return fc
    .array(fc.tuple(geometry, base), { minLength: 1, maxLength: 10 })
    .map((pairs) =>
      pairs.map(([shape, text], index): Annotation => ({ ...shape, ...text, key: `key${index}` })),
    );
}

export function createRectangle(width: number, height: number): Point[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** A wall of `width` by `height` inches with `annotations` on it. */
export function createWallFigure(
  width: number,
  height: number,
  annotations: Annotation[] = [],
  selectedKey?: string,
): Figure {
  const shapes = [
    { role: 'wall' as const, points: createRectangle(width, height), isClosed: true },
  ];
  return { drawing: { shapes, annotations }, labels: {}, selectedKey, description: 'Plan' };
}

const sideLength = fc.oneof(fc.constantFrom(1, 12, 48, 12000), fc.integer({ min: 1, max: 12000 }));

/** Any proportion from a sliver to a square, with up to ten annotations and the first selected. */
export const figureArbitrary = fc
  .tuple(sideLength, sideLength)
  .chain(([width, height]) =>
    createAnnotations(width, height).map((annotations) =>
      createWallFigure(width, height, annotations, 'key0'),
    ),
  );

/** From the form's guide on the smallest phone to a tablet's full screen. */
export const viewportArbitrary = fc.record({
  width: fc.oneof(fc.constant(288), fc.integer({ min: 288, max: 1200 })),
  height: fc.oneof(fc.constant(130), fc.integer({ min: 130, max: 1200 })),
  fontScale: fc.constantFrom(1, 1.3, 2),
});
