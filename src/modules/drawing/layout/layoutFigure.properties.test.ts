import fc from 'fast-check';

import { figureArbitrary, viewportArbitrary } from '../../../../dev/drawings/figureArbitraries';
import { listClippedParts, listOverlappingLabels } from '../../../../dev/drawings/layoutFaults';
import type { Figure } from '../../../models/Drawing';
import type { FigureLayout } from '../../../models/FigureLayout';
import { layoutFigure } from './layoutFigure';

function assertForAnyLayout(check: (layout: FigureLayout, figure: Figure) => void): void {
  const property = fc.property(figureArbitrary, viewportArbitrary, (figure, viewport) =>
    check(layoutFigure(figure, viewport), figure),
  );
  fc.assert(property, { numRuns: 300 });
}

test('no label overlaps another', () => {
  assertForAnyLayout((layout) => expect(listOverlappingLabels(layout)).toEqual([]));
});

test('no label or line leaves the viewport', () => {
  assertForAnyLayout((layout) => expect(listClippedParts(layout)).toEqual([]));
});

test('the selected label is always drawn', () => {
  assertForAnyLayout(({ labels }, { selectedKey }) =>
    expect(labels).toContainEqual(expect.objectContaining({ key: selectedKey, role: 'selected' })),
  );
});

test('no text is upside down', () => {
  assertForAnyLayout(({ labels }) =>
    expect(labels.filter(({ rotation }) => Math.abs(rotation) > 90.001)).toEqual([]),
  );
});

test('the drawing keeps its true proportion', () => {
  assertForAnyLayout(({ paths }, { drawing }) => {
    const [first, , third] = paths.find(({ role }) => role === 'wall')?.polylines[0]?.points ?? [];
    const size = drawing.shapes[0]?.points[2];
    if (!first || !third || !size) throw new Error('The layout has no wall.');
    const scaleX = (third.x - first.x) / size.x;
    const scaleY = (first.y - third.y) / size.y;
    expect(scaleX / scaleY).toBeCloseTo(1, 6);
  });
});
