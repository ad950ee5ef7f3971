import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { formatLength } from '../../units';
import { describeFailure, describeOtherForms, evaluateExpression, formatOperand } from '..';

function formatResult(text, unitSystem = 'imperialFraction') {
  const evaluation = evaluateExpression(text, unitSystem);
  if (!evaluation.ok) return evaluation.reason;
  return formatOperand(evaluation, { ...DEFAULT_SETTINGS, unitSystem });
}

test.each([
  [`12' 6-3/8" + 3' 8-1/2"`, `16' 2-7/8"`],
  [`6' 5-3/8" ÷ 2`, `3' 2-11/16"`],
  ['4 1/2 + 9', '13-1/2'],
  [`3 × 16"`, `4' 0"`],
  [`2' − 3'`, `-1' 0"`],
  [`-2' × -2`, `4' 0"`],
  [`1 m + 1'`, `4' 3-3/8"`],
  [`12' * 2 / 3`, `8' 0"`],
  [`12'/2`, `6' 0"`],
  ['10 ÷ 3', '3.3333'],
])('%s gives %s', (text, expected) => {
  expect(formatResult(text)).toBe(expected);
});

test.each([
  [`1' + 2' × 3`, `7' 0"`],
  [`10' − 2' − 3'`, `5' 0"`],
  [`12' ÷ 2 × 3`, `18' 0"`],
])('applies normal precedence to %s', (text, expected) => {
  expect(formatResult(text)).toBe(expected);
});

test.each([
  ['6-3/8', 6.375],
  ['6‑3/8', 6.375],
  ['6-⅜', 6.375],
  [`12'-6"`, 150],
  [`12'-6-3/8"`, 150.375],
])('reads the hyphen in %s as part of one length', (text, value) => {
  expect(evaluateExpression(text, 'imperialFraction')).toMatchObject({ value });
});

test.each([
  ['6 - 3/8', 5.625],
  ['6−3/8', 5.625],
  ['10-3', 7],
  ['6-3/8-1/4', 6.125],
  [`12' - 6"`, 138],
  [`12'-3'`, 108],
  [`12'-10' 6"`, 18],
])('reads the dash in %s as a minus', (text, value) => {
  expect(evaluateExpression(text, 'imperialFraction')).toMatchObject({ value });
});

test.each([
  [`10' × 12'`, '120 sq ft'],
  [`12' ÷ 16"`, '9'],
  [`96 ÷ 16"`, '6'],
  [`12' ÷ 16" + 1`, '10'],
  [`10' × 12' ÷ 8'`, `15' 0"`],
])('gives %s the right kind of result', (text, expected) => {
  expect(formatResult(text)).toBe(expected);
});

test.each([
  ['imperialFraction', `1' + 6`, `1' 6"`],
  ['metric', '2.4 m + 450', '2850 mm'],
])('adds a bare number to a length in the unit of %s', (unitSystem, text, expected) => {
  expect(formatResult(text, unitSystem)).toBe(expected);
});

test('rounds nothing between steps', () => {
  expect(formatResult(`10' ÷ 7 × 7`)).toBe(`10' 0"`);
});

test.each([
  [`6' ÷ 0`, 'divisionByZero'],
  [`6' ÷ 0"`, 'divisionByZero'],
  [`2' + 3' × 4'`, 'lengthWithArea'],
  [`3' × 4' − 2`, 'numberWithArea'],
  [`8' ÷ 2' + 3"`, 'ratioWithLength'],
  [`2' × 3' × 4'`, 'volume'],
  [`8' ÷ 2' ÷ 2'`, 'ratioByLength'],
  ['999999 × 999999', 'resultTooLarge'],
  ['2 + × 3', 'missingOperand'],
  ['2 +', 'missingOperand'],
  ['63/16 + 1', 'improperFraction'],
  ['', 'empty'],
])('refuses %s with the reason %s', (text, reason) => {
  expect(evaluateExpression(text, 'imperialFraction')).toEqual({ ok: false, reason });
});

test('adds any two displayed lengths exactly', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 20000 }).map((sixteenths) => sixteenths / 16);
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (first, second) => {
      const text = [first, second]
        .map((inches) => formatLength(inches, DEFAULT_SETTINGS))
        .join(' + ');
      expect(evaluateExpression(text, 'imperialFraction')).toEqual({
        ok: true,
        kind: 'length',
        value: first + second,
      });
    }),
  );
});

test('gives a finite result or a message for any keys', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...`0123456789.-/ '"m+−×÷`), { maxLength: 14 });
  fc.assert(
    fc.property(keysArbitrary, (keys) => {
      const evaluation = evaluateExpression(keys.join(''), 'imperialFraction');
      const text = evaluation.ok
        ? formatOperand(evaluation, DEFAULT_SETTINGS)
        : describeFailure(evaluation);
      expect(text).toMatch(evaluation.ok ? /^-?\d/ : /\.$/);
    }),
    { numRuns: 500 },
  );
});

test('also shows a length in inches, decimals and millimeters', () => {
  expect(describeOtherForms({ kind: 'length', value: 194.875 }, DEFAULT_SETTINGS)).toBe(
    '194-7/8" · 194.875" · 4949.8 mm',
  );
});
