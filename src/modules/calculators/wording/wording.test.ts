import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import {
  describeHeadline,
  describeMessage,
  describeResults,
  describeSteepBevel,
  describeSteps,
  getVariant,
  summarizeInputs,
} from '..';

const METRIC = { ...DEFAULT_SETTINGS, unitSystem: 'metric' };

const hipRoof = calculateValid({
  calculatorId: 'equal-hip',
  inputs: { pitch: 26.565051177, run: 144, buildingLength: 432, overhang: 18, rafterSpacing: 24 },
  unitSystem: 'imperialFraction',
});

function findRow(calculation, key) {
  return describeResults(calculation, DEFAULT_SETTINGS)
    .flatMap(({ rows }) => rows)
    .find((row) => row.key === key);
}

test('fills a formula note with the names of its quantities', () => {
  expect(findRow(hipRoof, 'commonLength').formulaNote).toBe('run ÷ cos(pitch)');
});

test('fills a step with the numbers of this roof', () => {
  const step = describeSteps(hipRoof, DEFAULT_SETTINGS).find(({ key }) => key === 'commonLength');
  expect(step.workedFormula).toBe(`12' 0" ÷ cos(26.57°)`);
});

test('puts a step after the step whose result it uses', () => {
  const keys = describeSteps(hipRoof, DEFAULT_SETTINGS).map(({ key }) => key);
  expect(keys.indexOf('heightAbovePlate')).toBeLessThan(keys.indexOf('ridgeHeight'));
});

test('shows a dash and the reason for a result that is not finite', () => {
  const calculation = { ...hipRoof, values: { ...hipRoof.values, hipLength: Infinity } };
  expect(findRow(calculation, 'hipLength')).toMatchObject({
    text: '—',
    formulaNote: 'Geometry not possible with these inputs.',
  });
});

test.each([
  ['imperialFraction', false],
  ['metric', true],
] as const)('in %s, has a row for the metric sheet: %s', (unitSystem, isExpected) => {
  const groups = describeResults(hipRoof, { ...DEFAULT_SETTINGS, unitSystem });
  const keys = groups.flatMap(({ rows }) => rows.map(({ key }) => key));
  expect(keys.includes('metricSheathingOffset')).toBe(isExpected);
});

test('summarizes the dimensions of a roof', () => {
  const { rows } = summarizeInputs(hipRoof, DEFAULT_SETTINGS);
  expect(rows.map(({ text }) => text)).toEqual(['6/12', `12' 0"`, `36' 0"`]);
});

test('summarizes overhang, spacing and lumber on one line', () => {
  expect(summarizeInputs(hipRoof, DEFAULT_SETTINGS).detail).toBe(
    '18" overhang · 2×6 at 24" · 2×8 hips and ridge',
  );
});

test('gives the headline in the current units', () => {
  expect(describeHeadline(hipRoof, METRIC).text).toBe('4089 mm');
});

test('rounds a minimum up in the message that names it', () => {
  const error = { code: 'lengthTooSmall', parameters: { minimum: 4 } };
  const { definition } = getVariant(hipRoof.request);
  expect(describeMessage(definition, error, METRIC)).toBe('Enter at least 102 mm');
});

test('gives the complement of a saw bevel over 45°', () => {
  expect(describeSteepBevel(67.5, DEFAULT_SETTINGS)).toContain('22.50°');
});

test('has no note for a saw bevel of 45°', () => {
  expect(describeSteepBevel(45.00000000001, DEFAULT_SETTINGS)).toBeUndefined();
});
