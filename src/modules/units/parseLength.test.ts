import fc from 'fast-check';

import typedInputs from '../../../dev/fixtures/typedInputs.json';
import { formatLength, parseLength } from '.';

const readableRows = typedInputs.parseLength.filter((row) => row.expectedInches !== null);
const refusedRows = typedInputs.parseLength.filter((row) => row.expectedInches === null);

test.each(readableRows)('reads $text in $unitSystem', ({ text, unitSystem, expectedInches }) => {
  expect(parseLength(text, unitSystem)).toEqual({
    ok: true,
    value: expect.closeTo(expectedInches, 8),
  });
});

test.each(refusedRows)('refuses $text in $unitSystem', ({ text, unitSystem }) => {
  expect(parseLength(text, unitSystem).ok).toBe(false);
});

test.each([
  [`12' - 6 1/2"`, 150.5],
  [`12'–6½”`, 150.5],
  [`12'-3/8`, 144.375],
  ['12 feet, 6 inches', 150],
  ['12 ft. 6 in.', 150],
  ['12ft6in', 150],
  [`12' 6" 3/8"`, 150.375],
  [`12\u00A0ft\t6`, 150],
  [`6³⁄₁₆"`, 6.1875],
  ['6 - 3 / 8', 6.375],
  ['１２＇', 144],
  [`\u200E12'`, 144],
  [`12 1/2'`, 150],
  ['12.', 12],
  ['0,125', 0.125],
  ['1,200.5', 1200.5],
  ['2 yd 1 ft', 84],
  ['2 540 mm', 100],
  ['2 m 540 mm', 100],
  ['2,54 metres', 100],
  ['2.540 m', 100],
  [`-1' 2-1/2"`, -14.5],
])('reads %s as %d inches', (text, expectedInches) => {
  expect(parseLength(text, 'imperialFraction')).toEqual({
    ok: true,
    value: expect.closeTo(expectedInches, 8),
  });
});

test.each([
  ['  ', 'empty'],
  ['1'.repeat(61), 'tooLong'],
  ['2,400 mm', 'ambiguousComma'],
  [`12' 63/16"`, 'improperFraction'],
  ['2.400 mm', 'ambiguousPoint'],
  ['4/4', 'improperFraction'],
  ['6 3/0', 'zeroDenominator'],
  ['12-6', 'missingUnit'],
  ['12 6 3/8', 'missingUnit'],
  ['3 m 82', 'missingUnit'],
  [`12' 6'`, 'unitOrder'],
  [`6" 3"`, 'unitOrder'],
  [`6 1/2" 1/2`, 'unitOrder'],
  [`6.5" 1/2`, 'unitOrder'],
  [`12' 20 mm`, 'unitOrder'],
  ['12ft.6in', 'unreadable'],
  ['12²', 'unreadable'],
  [`12'-`, 'unreadable'],
  [`12'--6"`, 'unreadable'],
  ['-', 'unreadable'],
  ['0x10', 'unreadable'],
  ['Infinity', 'unreadable'],
])('refuses %s as %s', (text, reason) => {
  expect(parseLength(text, 'imperialFraction')).toEqual({ ok: false, reason });
});

test.each([
  ['imperialFraction', 1 / 64],
  ['imperialDecimal', 0.0005],
  ['metric', 0.5 / 25.4],
])('reads any length shown in %s to within half a tick', (unitSystem, halfTick) => {
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), (scaledInches) => {
      const inches = scaledInches / 9973;
      const text = formatLength(inches, { unitSystem, fractionDenominator: 32 });
      expect(Math.abs(parseLength(text, unitSystem).value - inches)).toBeLessThan(halfTick + 1e-9);
    }),
  );
});

test('returns a finite length or a refusal for any text', () => {
  const unit = fc.constantFrom(...'0123456789 .,/-\'"ftinm½');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const result = parseLength(text, 'metric');
      expect(result.ok ? Number.isFinite(result.value) : result.reason).toBeTruthy();
    }),
    { numRuns: 2000 },
  );
});
