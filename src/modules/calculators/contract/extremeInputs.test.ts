import fc from 'fast-check';

import { createExtremeRequests, listVariantCases } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import {
  buildFigure,
  buildLayoutRuns,
  buildSolids,
  calculate,
  describeMessage,
  describeResults,
  describeSteps,
  listViews,
  summarizeInputs,
} from '..';

describe.each(listVariantCases())('$name', (variantCase) => {
  const { definition } = variantCase;

  function checkExtremeResults(check) {
    fc.assert(
      fc.property(createExtremeRequests(variantCase), (request) => check(calculate(request))),
      { numRuns: 150 },
    );
  }

  test('words every refusal and notice of extreme inputs', () => {
    checkExtremeResults((result) => {
      const messages = result.status === 'ok' ? result.notices : result.errors;
      const texts = messages.map((message) =>
        describeMessage(definition, message, DEFAULT_SETTINGS),
      );
      expect(texts.join(' ')).not.toMatch(/[{}]|NaN|Infinity/);
    });
  });

  test('points every refusal at one of its inputs', () => {
    const inputKeys = definition.inputs.map(({ key }) => key);
    checkExtremeResults(({ errors = [] }) => {
      expect(errors.filter(({ inputKey }) => !inputKeys.includes(inputKey))).toEqual([]);
    });
  });

  test('describes and draws the results of extreme inputs without throwing', () => {
    checkExtremeResults((result) => {
      if (result.status !== 'ok') return;
      expect(() => {
        describeResults(result, DEFAULT_SETTINGS);
        describeSteps(result, DEFAULT_SETTINGS);
        summarizeInputs(result, DEFAULT_SETTINGS);
        for (const { id } of listViews(result.request)) buildFigure(result, id, DEFAULT_SETTINGS);
        buildSolids(result);
        buildLayoutRuns(result);
      }).not.toThrow();
    });
  });

  test('lists only pieces of positive, finite length', () => {
    checkExtremeResults(({ cutList = [] }) => {
      const impossiblePieces = cutList.filter(
        ({ cutLength, stockLength }) => !(cutLength > 0 && Number.isFinite(stockLength)),
      );
      expect(impossiblePieces).toEqual([]);
    });
  });
});
