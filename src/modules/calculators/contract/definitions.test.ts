import fc from 'fast-check';

import {
  calculateValid,
  createUsualRequests,
  listVariantCases,
} from '../../../../dev/testing/calculatorCases';
import { evaluateFormula } from '../../../../dev/testing/evaluateFormula';
import { checkRandomFrames } from '../../../../dev/testing/roofArbitraries';
import { ROOF_CASES } from '../../../../dev/testing/roofCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { calculate, describeHeadline, describeSteps, getVariant, resolveCompleteInputs } from '..';
import { listPlaceholderKeys } from '../engine/placeholders';
import { applyCase } from '../wording/quantities';

function expectFormulasToMatch(calculation) {
  const { request, values, completeInputs } = calculation;
  const mismatches = getVariant(request)
    .definition.outputs.filter(({ key }) => key in values)
    .map((output) => applyCase(output, calculation))
    .map(({ key, formulaNote }) => ({
      key,
      value: values[key],
      noteValue: evaluateFormula(formulaNote, { ...completeInputs, ...values }),
    }))
    .filter(
      ({ value, noteValue }) => noteValue !== undefined && !(Math.abs(noteValue - value) < 1e-4),
    );
  expect(mismatches).toEqual([]);
}

test.each(ROOF_CASES)('the formula notes of $name hold for any lumber and length', (roofCase) => {
  const check = (_frame, calculation) => expectFormulasToMatch(calculation);
  checkRandomFrames(roofCase.reference, roofCase.inputsArbitrary, check, 150);
});

describe.each(listVariantCases())('$name', (variantCase) => {
  const { definition, exampleRequest } = variantCase;

  function checkUsualCalculations(check) {
    fc.assert(
      fc.property(createUsualRequests(variantCase), (request) => {
        const result = calculate(request);
        fc.pre(result.status === 'ok');
        check(result);
      }),
      { numRuns: 25 },
    );
  }

  test('gives a finite value for each output that is not optional', () => {
    checkUsualCalculations(({ values }) => {
      const missingOutputs = definition.outputs.filter(
        ({ key, isOptional }) => !Number.isFinite(values[key]) && !(isOptional && !(key in values)),
      );
      expect(missingOutputs.map(({ key }) => key)).toEqual([]);
    });
  });

  test('gives no value that its definition lacks', () => {
    const outputKeys = definition.outputs.map(({ key }) => key);
    checkUsualCalculations(({ values }) => {
      expect(Object.keys(values).filter((key) => !outputKeys.includes(key))).toEqual([]);
    });
  });

  test('fills every column of its tables', () => {
    checkUsualCalculations(({ tables }) => {
      const unfilledTables = definition.tables.filter(
        ({ key, columns }) =>
          !tables[key]?.every((row) => columns.every((column) => Number.isFinite(row[column.key]))),
      );
      expect(unfilledTables.map(({ key }) => key)).toEqual([]);
    });
  });

  test('uses only known quantities in its formula notes', () => {
    checkUsualCalculations(({ values, completeInputs }) => {
      const knownKeys = [...definition.inputs, ...definition.outputs]
        .map(({ key }) => key)
        .filter((key) => key in values || key in completeInputs);
      const usedKeys = definition.outputs
        .filter(({ key }) => key in values)
        .flatMap(({ formulaNote }) => listPlaceholderKeys(formulaNote));
      expect(usedKeys.filter((key) => !knownKeys.includes(key))).toEqual([]);
    });
  });

  test('has formula notes that evaluate to its values', () => {
    checkUsualCalculations(expectFormulasToMatch);
  });

  test('gives the same values from its stored inputs in either unit system', () => {
    checkUsualCalculations(({ request, resolvedInputs, values }) => {
      const unitSystem = request.unitSystem === 'metric' ? 'imperialFraction' : 'metric';
      const reopened = calculateValid({ ...request, inputs: resolvedInputs, unitSystem });
      expect([reopened.resolvedInputs, reopened.values]).toEqual([resolvedInputs, values]);
    });
  });

  test('resolves an empty form without throwing', () => {
    expect(() => resolveCompleteInputs({ ...exampleRequest, inputs: {} })).not.toThrow();
  });

  test('has a headline for a saved record', () => {
    checkUsualCalculations((calculation) => {
      expect(describeHeadline(calculation, DEFAULT_SETTINGS)?.text).toMatch(/\d/);
    });
  });

  test('names each step differently', () => {
    const steps = describeSteps(calculateValid(exampleRequest), DEFAULT_SETTINGS);
    const labels = steps.map(({ label }) => label);
    expect(labels).toEqual([...new Set(labels)]);
  });
});
