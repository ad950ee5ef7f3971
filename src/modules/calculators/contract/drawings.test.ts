import fc from 'fast-check';

import {
  calculateValid,
  createUsualRequests,
  listVariantCases,
} from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import {
  buildFigure,
  buildGuideFigure,
  buildSolids,
  calculate,
  findViewId,
  getVariant,
  listViewTabs,
  listViews,
} from '..';
import { drawView, hasKey } from '../figures';
import { findKeyedQuantity } from '../wording/describeAnnotation';

function measureDimension({ from, to, side }) {
  if (side === 'aligned') return Math.hypot(to.x - from.x, to.y - from.y);
  return Math.abs(side === 'top' || side === 'bottom' ? to.x - from.x : to.y - from.y);
}

function measureAngle({ vertex, from, to }) {
  const [first, second] = [from, to].map(({ x, y }) => Math.atan2(y - vertex.y, x - vertex.x));
  return (Math.abs(Math.atan2(Math.sin(first - second), Math.cos(first - second))) * 180) / Math.PI;
}

const MEASURERS = { dimension: measureDimension, angle: measureAngle };

function findMismeasuredAnnotations(definition, calculation, selectedKey) {
  return getVariant(calculation.request)
    .solver.views.flatMap((view) => drawView(calculation, view, selectedKey).annotations)
    .filter(({ type, text }) => type in MEASURERS && text === undefined)
    .map((annotation) => ({
      key: annotation.key,
      value: findKeyedQuantity(definition, calculation, annotation.key)?.value,
      measured: MEASURERS[annotation.type](annotation),
    }))
    .filter(({ value, measured }) => !(Math.abs(Math.abs(value) - measured) < 1e-4));
}

describe.each(listVariantCases())('$name', (variantCase) => {
  const { definition, exampleRequest } = variantCase;

  test('draws each dimension and angle at the value that labels it', () => {
    const selectedKeys = [
      ...definition.outputs.map(({ key }) => key),
      ...definition.tables.map(({ key }) => `${key}.1`),
    ];
    fc.assert(
      fc.property(createUsualRequests(variantCase), (request) => {
        const result = calculate(request);
        fc.pre(result.status === 'ok');
        expect(
          selectedKeys.flatMap((key) => findMismeasuredAnnotations(definition, result, key)),
        ).toEqual([]);
      }),
      { numRuns: 8 },
    );
  });

  test('shows each input in the guide of an empty form', () => {
    const emptyRequest = { ...exampleRequest, inputs: {} };
    const unmarkedInputs = definition.inputs.filter(
      ({ key }) => !hasKey(buildGuideFigure(emptyRequest, key).drawing, key),
    );
    expect(unmarkedInputs.map(({ key }) => key)).toEqual([]);
  });

  test('highlights each result in some view', () => {
    const calculation = calculateValid(exampleRequest);
    const [firstView] = listViews(exampleRequest);
    const isHighlighted = (key) => {
      const viewId = findViewId(calculation, key, firstView.id);
      return hasKey(buildFigure(calculation, viewId, DEFAULT_SETTINGS, key).drawing, key);
    };
    expect(Object.keys(calculation.values).filter((key) => !isHighlighted(key))).toEqual([]);
  });

  test('offers the 3-D view only when it has solids', () => {
    const calculation = calculateValid(exampleRequest);
    const hasFrameTab = listViewTabs(calculation).some(({ id }) => id === '3d');
    expect(hasFrameTab).toBe(buildSolids(calculation).length > 0);
  });

  test('draws shapes in every view', () => {
    const calculation = calculateValid(exampleRequest);
    const { views } = getVariant(exampleRequest).solver;
    const shapeCounts = views.map((view) => drawView(calculation, view).shapes.length);
    expect(Math.min(...shapeCounts, views.length)).toBeGreaterThan(0);
  });
});
