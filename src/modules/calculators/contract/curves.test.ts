import fc from 'fast-check';

import {
  calculateValid,
  createExtremeRequests,
  createUsualRequests,
  listVariantCases,
} from '../../../../dev/testing/calculatorCases';
import {
  areOverlapping,
  isClosedAndConvex,
  toConvexSolid,
} from '../../../../dev/testing/convexSolids';
import type { Calculation } from '../../../models/Calculation';
import { buildSolids, calculate, findVariant, getVariant, listTemplates } from '..';
import { drawView, hasKey } from '../figures';

const TOLERANCE = 0.001;
const MAX_SOLID_COUNT = 400;

const CURVED_CASES = listVariantCases().filter(
  ({ exampleRequest }) => findVariant(exampleRequest)?.solver.templates,
);

describe.each(CURVED_CASES)('$name', (variantCase) => {
  const { definition, exampleRequest } = variantCase;

  function checkUsualResults(check: (calculation: Calculation) => void) {
    fc.assert(
      fc.property(createUsualRequests(variantCase), (request) => {
        const result = calculate(request);
        fc.pre(result.status === 'ok');
        check(result as Calculation);
      }),
      { numRuns: 5 },
    );
  }

  test('builds only closed, convex solids', () => {
    checkUsualResults((calculation) => {
      const solids = buildSolids(calculation).map(toConvexSolid);
      expect(solids.filter((solid) => !isClosedAndConvex(solid, TOLERANCE))).toEqual([]);
    });
  });

  test('builds no two solids that overlap', () => {
    checkUsualResults((calculation) => {
      const solids = buildSolids(calculation).map(toConvexSolid);
      const overlappingSolids = solids.filter((solid, index) =>
        solids.slice(index + 1).some((other) => areOverlapping(solid, other, TOLERANCE)),
      );
      expect(overlappingSolids).toHaveLength(0);
    });
  });

  test('builds a few hundred solids at most, whatever the step count', () => {
    const inputs = { ...exampleRequest.inputs, stepCount: 200 };
    const solids = buildSolids(calculateValid({ ...exampleRequest, inputs }));
    expect(solids.length).toBeLessThanOrEqual(MAX_SOLID_COUNT);
  });

  test('marks the last row of each table in some view', () => {
    const calculation = calculateValid(exampleRequest);
    const { views } = getVariant(exampleRequest).solver;
    const unmarkedKeys = Object.entries(calculation.tables)
      .map(([tableKey, rows]) => `${tableKey}.${rows.length - 1}`)
      .filter((key) => !views.some((view) => hasKey(drawView(calculation, view, key), key)));
    expect(unmarkedKeys).toEqual([]);
  });

  test('gives only finite results, cells and template points for extreme inputs', () => {
    fc.assert(
      fc.property(createExtremeRequests(variantCase), (request) => {
        const result = calculate(request);
        if (result.status !== 'ok') return;
        const cells = definition.tables.flatMap(({ key, columns }) =>
          (result.tables[key] ?? []).flatMap((row) => columns.map((column) => row[column.key])),
        );
        const coordinates = listTemplates(result)
          .flatMap(({ drawing }) => drawing.shapes.flatMap(({ points }) => points))
          .flatMap(({ x, y }) => [x, y]);
        const numbers = [...Object.values(result.values), ...cells, ...coordinates];
        expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
    );
  });
});
