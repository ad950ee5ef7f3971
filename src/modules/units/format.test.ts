import fc from 'fast-check';

import typedInputs from '../../../dev/fixtures/typedInputs.json';
import {
  formatAngle,
  formatArea,
  formatInches,
  formatLength,
  formatLumberSize,
  formatPitch,
  formatQuantity,
  formatSquarePair,
  formatStockLength,
  roundLength,
  toSpokenText,
} from '.';

const SIXTEENTHS = { unitSystem: 'imperialFraction', fractionDenominator: 16 };
const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };

test.each(typedInputs.formatLength)('shows $inches inches as $expectedText', (row) => {
  expect(formatLength(row.inches, row)).toBe(row.expectedText);
});

test.each(typedInputs.formatAngle)('shows $degrees degrees as $expectedText', (row) => {
  expect(formatAngle(row.degrees, row.angleFormat)).toBe(row.expectedText);
});

test('shows only reduced proper fractions, and under 12 inches after feet', () => {
  const fraction = '(1/2|[13]/4|[1357]/8|([13579]|1[135])/16)';
  const pattern = new RegExp(`^(([1-9]\\d*' )?(\\d|1[01])(-${fraction})?|${fraction})"$`);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 12000, noNaN: true }), (inches) => {
      expect(formatLength(inches, SIXTEENTHS)).toMatch(pattern);
    }),
  );
});

test.each([
  [formatLength(-0.0001, { unitSystem: 'imperialDecimal' }), '0.000"'],
  [formatLength(-0.001, METRIC), '0 mm'],
  [formatAngle(-0.001, 'decimal'), '0.00°'],
  [formatAngle(-0.001, 'dms'), `0° 00'`],
])('shows no sign on %s, which rounds to zero', (text, expectedText) => {
  expect(text).toBe(expectedText);
});

test.each(['length', 'area', 'pitch', 'angle', 'count'])('shows a dash for a NaN %s', (kind) => {
  expect(formatQuantity(kind, NaN, { ...SIXTEENTHS, angleFormat: 'decimal' })).toBe('—');
});

test('shows a dash for an infinite length', () => {
  expect(formatLength(Infinity, SIXTEENTHS)).toBe('—');
});

test('shows plain inches for the tape', () => {
  expect(formatInches(133.8125, SIXTEENTHS)).toBe('133-13/16"');
});

test('rounds a minimum up to a length that can be shown', () => {
  expect(roundLength(60.01, 'up', SIXTEENTHS)).toBe(60.0625);
});

test('keeps a minimum that is already a whole millimeter', () => {
  expect(formatLength(roundLength(6600 / 25.4, 'up', METRIC), METRIC)).toBe('6600 mm');
});

test('rounds a maximum down to a length that can be shown', () => {
  expect(roundLength(60.06, 'down', SIXTEENTHS)).toBe(60);
});

test.each([
  ['risePer12', '6/12'],
  ['risePer1000', '500/1000'],
  ['degrees', '26.57°'],
])('shows a pitch in %s', (pitchUnit, expectedText) => {
  expect(formatPitch(26.565051177, pitchUnit, 'decimal')).toBe(expectedText);
});

test.each([
  [26.565051177, SIXTEENTHS, '6 and 12'],
  [63.434948823, SIXTEENTHS, '24 and 12'],
  [67.5, SIXTEENTHS, '12 and 5'],
  [26.565051177, METRIC, '150 and 300'],
])('sets %d degrees on a framing square', (degrees, settings, expectedText) => {
  expect(formatSquarePair(degrees, settings)).toBe(expectedText);
});

test.each([
  [1.5, 7.25, SIXTEENTHS, '2×8'],
  [1.75, 9.5, SIXTEENTHS, '1-3/4" × 9-1/2"'],
  [45 / 25.4, 145 / 25.4, METRIC, '45×145'],
])('names %d by %d inch lumber', (thickness, depth, settings, expectedText) => {
  expect(formatLumberSize(thickness, depth, settings)).toBe(expectedText);
});

test.each([
  [168, SIXTEENTHS, `14'`],
  [4200 / 25.4, METRIC, '4.2 m'],
])('names a stick of %d inches', (inches, settings, expectedText) => {
  expect(formatStockLength(inches, settings)).toBe(expectedText);
});

test.each([
  [17280, SIXTEENTHS, '120 sq ft'],
  [24, SIXTEENTHS, '24 sq in'],
  [17280, METRIC, '11.15 m²'],
])('shows an area of %d square inches', (squareInches, settings, expectedText) => {
  expect(formatArea(squareInches, settings)).toBe(expectedText);
});

test.each([
  [`11' 1-13/16"`, '11 feet 1 and 13 sixteenths inches'],
  [`11' 0-1/8"`, '11 feet 1 eighth of an inch'],
  [`1' 0"`, '1 foot'],
  [`-1' 1"`, 'minus 1 foot 1 inch'],
  [`26° 04'`, '26 degrees 4 minutes'],
  ['6/12 · 2×6 at 600 mm', '6 in 12 · 2 by 6 at 600 millimeters'],
  ['—', 'not possible'],
])('speaks %s as words', (text, expectedText) => {
  expect(toSpokenText(text)).toBe(expectedText);
});
