import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { evaluateFormula } from '../../../../dev/testing/evaluateFormula';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { buildFigure, calculate, describeMessage, describeSteps, getVariant } from '..';
import { applyCase } from '../wording/quantities';

const REQUEST = {
  calculatorId: 'carpenter',
  variant: 'triangle',
  unitSystem: 'imperialFraction',
} as const;
const { definition } = getVariant(REQUEST);

const TRIANGLE = { rise: 36, run: 48, diagonal: 60, pitch: 36.86989764584402 };
const PAIRS = [
  ['rise', 'run'],
  ['rise', 'diagonal'],
  ['rise', 'pitch'],
  ['run', 'diagonal'],
  ['run', 'pitch'],
  ['diagonal', 'pitch'],
];

function calculatePair(keys) {
  return calculateValid({
    ...REQUEST,
    inputs: Object.fromEntries(keys.map((key) => [key, TRIANGLE[key]])),
  });
}

function describeRefusal(inputs) {
  const [error] = calculate({ ...REQUEST, inputs }).errors;
  return [error.inputKey, describeMessage(definition, error, DEFAULT_SETTINGS)];
}

describe.each(PAIRS)('given the %s and the %s', (...keys) => {
  test('solves the 3-4-5 triangle', () => {
    expect(calculatePair(keys).values).toMatchObject({
      rise: expect.closeTo(36, 9),
      run: expect.closeTo(48, 9),
      diagonal: expect.closeTo(60, 9),
      plumbAngle: expect.closeTo(36.8699, 4),
      levelAngle: expect.closeTo(53.1301, 4),
    });
  });

  test('starts its steps from those two values', () => {
    const steps = describeSteps(calculatePair(keys), DEFAULT_SETTINGS);
    const givenKeys = steps.filter(({ formula }) => formula === 'Given').map(({ key }) => key);
    expect(givenKeys.sort()).toEqual([...keys].sort());
  });

  test('works each step from earlier steps only', () => {
    const calculation = calculatePair(keys);
    const known = { ...calculation.resolvedInputs };
    for (const { key } of describeSteps(calculation, DEFAULT_SETTINGS)) {
      const output = applyCase(
        definition.outputs.find((candidate) => candidate.key === key),
        calculation,
      );
      known[key] ??= evaluateFormula(output.formulaNote, known);
      expect(known[key]).toBeCloseTo(calculation.values[key]);
    }
  });

  test('names them in the drawing', () => {
    const { annotations } = buildFigure(calculatePair(keys), 'triangle', DEFAULT_SETTINGS).drawing;
    expect(annotations.map(({ text }) => text)).toContain(`Given: ${keys.join(' and ')}`);
  });
});

test('asks for a second value at an empty field', () => {
  expect(describeRefusal({ rise: 36 })).toEqual(['run', 'Enter any two values.']);
});

test('refuses a third value', () => {
  expect(describeRefusal({ rise: 36, run: 48, pitch: 30 })).toEqual([
    'pitch',
    'Two values fix a right triangle. Clear all but two.',
  ]);
});

test.each(['rise', 'run'])('refuses a diagonal that is no longer than the %s', (leg) => {
  expect(describeRefusal({ [leg]: 48, diagonal: 48 })).toEqual([
    'diagonal',
    `The diagonal must be longer than the ${leg}. Enter more than 4' 0".`,
  ]);
});
