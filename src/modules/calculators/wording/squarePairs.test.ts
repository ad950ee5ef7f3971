import {
  calculateRoof,
  checkRandomFrames,
  getEntry,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { ROOF_CASES } from '../../../../dev/testing/roofCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { describePieceMarks, describeResults } from '..';

const HIP_ROOF = { pitch: toPitch(6), run: 144 };

function getCardPair(entry, settings = DEFAULT_SETTINGS) {
  return describePieceMarks(entry, settings).find(({ label }) => label === 'Framing square').text;
}

function getResultPair(calculation, outputKey) {
  return describeResults(calculation, DEFAULT_SETTINGS)
    .flatMap(({ rows }) => rows)
    .find(({ key }) => key === outputKey).squarePair;
}

/** Reads `16-31/32`, `17` or `1/2`. */
function parseFigure(text: string): number {
  return text
    .split('-')
    .map((term) => term.split('/').map(Number))
    .reduce((total, [numerator, denominator = 1]) => total + numerator / denominator, 0);
}

test.each([
  ['a regular hip', 'equal-hip', HIP_ROOF, '6 and 17'],
  ['an octagon’s hip', 'octagon', HIP_ROOF, '6 and 13'],
  [
    'an irregular hip',
    'irregular-hip',
    { mainPitch: toPitch(12), adjacentPitch: toPitch(9), mainRun: 144 },
    '9 and 15',
  ],
  [
    'a hip too steep for the tongue',
    'equal-hip',
    { ...HIP_ROOF, pitch: toPitch(18) },
    '12-3/4 and 12',
  ],
])('sets the square for %s', (_name, calculatorId, inputs, expectedPair) => {
  expect(getCardPair(getEntry(calculateRoof(calculatorId, inputs), 'H'))).toBe(expectedPair);
});

test.each([
  [{ fractionDenominator: 32 }, '6 and 16-31/32'],
  [{ unitSystem: 'metric' }, '150 and 424'],
])('rounds a hip’s unit run as %o asks', (changes, expectedPair) => {
  const hip = getEntry(calculateRoof('equal-hip', HIP_ROOF), 'H');
  expect(getCardPair(hip, { ...DEFAULT_SETTINGS, ...changes })).toBe(expectedPair);
});

test.each([
  ['hipPlumbAngle', '6 and 17'],
  ['hipLevelAngle', '17 and 6'],
])('gives the cut card’s figures for %s in the results', (outputKey, expectedPair) => {
  expect(getResultPair(calculateRoof('equal-hip', HIP_ROOF), outputKey)).toBe(expectedPair);
});

test('gives a timber hip over 12, like every other timber angle', () => {
  const timber = calculateRoof('timber-angles', { mainPitch: toPitch(6) });
  expect(getResultPair(timber, 'hipPlumbAngle')).toBe('4-1/4 and 12');
});

test.each(ROOF_CASES)('keeps each slope of a $name within 1/16" in a foot', (roofCase) => {
  checkRandomFrames(roofCase.reference, roofCase.inputsArbitrary, ({ cutList }) => {
    for (const entry of cutList.filter(({ roofPitch }) => roofPitch !== undefined)) {
      const [rise, run] = getCardPair(entry).split(' and ').map(parseFigure);
      const error = Math.atan2(rise, run) - (entry.slopeAngle * Math.PI) / 180;
      expect(Math.abs(error) * 12).toBeLessThan(1 / 16);
    }
  });
});
