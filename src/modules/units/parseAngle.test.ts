import typedInputs from '../../../dev/fixtures/typedInputs.json';
import { parseAngle, parseNumber, parsePitch } from '.';

const SIX_IN_TWELVE = 26.565051177;

const readableRows = typedInputs.parsePitch.filter((row) => row.expectedDegrees !== null);
const refusedRows = typedInputs.parsePitch.filter((row) => row.expectedDegrees === null);

test.each(readableRows)('reads $text as $pitchUnit', ({ text, pitchUnit, expectedDegrees }) => {
  expect(parsePitch(text, pitchUnit)).toEqual({
    ok: true,
    value: expect.closeTo(expectedDegrees, 8),
  });
});

test.each(refusedRows)('refuses $text as $pitchUnit', ({ text, pitchUnit }) => {
  expect(parsePitch(text, pitchUnit).ok).toBe(false);
});

test.each(['6 / 12', '6-12', '6 ON 12', '6in12', '6" in 12"', '1:2', '500/1000', '50%'])(
  'reads %s as 6/12 whatever the pitch unit',
  (text) => {
    expect(parsePitch(text, 'degrees').value).toBeCloseTo(SIX_IN_TWELVE, 8);
  },
);

test.each(['6 and 12', '6 to 12', '6"/ft', '6 inches per foot', '6/12 pitch'])(
  'reads the wording %s as 6/12',
  (text) => {
    expect(parsePitch(text, 'degrees').value).toBeCloseTo(SIX_IN_TWELVE, 8);
  },
);

test.each(['7.5/12', '7-1/2/12', '7 1/2 in 12', '7½:12'])('reads %s as 7-1/2 in 12', (text) => {
  expect(parsePitch(text, 'risePer12').value).toBeCloseTo(32.005383208, 8);
});

test.each([
  ['1/4', 'ambiguousPitch'],
  ['1/4 pitch', 'ambiguousPitch'],
  ['6/12°', 'unreadablePitch'],
  ['6 12', 'unreadablePitch'],
  ['6:0', 'zeroDenominator'],
  [`26° 75'`, 'unreadableAngle'],
  ['steep', 'unreadablePitch'],
])('refuses the pitch %s as %s', (text, reason) => {
  expect(parsePitch(text, 'risePer12')).toEqual({ ok: false, reason });
});

test.each([
  ['135', 135],
  ['22,5°', 22.5],
  ['22 1/2 deg', 22.5],
  ['22º30', 22.5],
  ['22° 30′ 36″', 22.51],
])('reads the angle %s', (text, expectedDegrees) => {
  expect(parseAngle(text).value).toBeCloseTo(expectedDegrees, 8);
});

test('refuses a length as an angle', () => {
  expect(parseAngle(`12'`)).toEqual({ ok: false, reason: 'unreadableAngle' });
});

test('reads a count surrounded by spaces', () => {
  expect(parseNumber(' 8 ')).toEqual({ ok: true, value: 8 });
});

test('refuses two numbers as a count', () => {
  expect(parseNumber('1 6')).toEqual({ ok: false, reason: 'unreadable' });
});
