import { calculate, listCalculators, resolveCompleteInputs } from '.';

const SIX_IN_TWELVE = 26.565051177;

function calculateHip(inputs, unitSystem = 'imperialFraction') {
  return calculate({ calculatorId: 'equal-hip', inputs, unitSystem });
}

function listErrors(result) {
  return result.errors.map(({ inputKey, code }) => `${inputKey}: ${code}`);
}

test('lists 17 calculators in eight families', () => {
  const families = listCalculators().map(({ family }) => family);
  expect([families.length, new Set(families).size]).toEqual([17, 8]);
});

test.each([
  [{ calculatorId: 'mansard' }],
  [{ calculatorId: 'groin-vault', variant: 'fan' }],
  [{ calculatorId: 'groin-vault', variant: 'constructor' }],
])('refuses the unknown calculator or variant %j', (reference) => {
  const result = calculate({ ...reference, inputs: {}, unitSystem: 'metric' });
  expect(result.errors).toEqual([expect.objectContaining({ code: 'unknownCalculator' })]);
});

test('reports every missing required input', () => {
  expect(listErrors(calculateHip({}))).toEqual(['pitch: required', 'run: required']);
});

test.each([
  [{ run: 0 }, 'run: notPositive'],
  [{ run: -1 }, 'run: notPositive'],
  [{ run: NaN }, 'run: notFinite'],
  [{ run: 12001 }, 'run: lengthTooLarge'],
  [{ pitch: 76 }, 'pitch: pitchTooSteep'],
  [{ overhang: -1 }, 'overhang: negative'],
  [{ rafterSpacing: 3.9 }, 'rafterSpacing: lengthTooSmall'],
  [{ span: 288 }, 'span: conflictingAlternatives'],
])('refuses %j', (change, expectedError) => {
  const result = calculateHip({ pitch: SIX_IN_TWELVE, run: 144, ...change });
  expect(listErrors(result)).toEqual([expectedError]);
});

test('accepts a pitch of exactly 48/12', () => {
  const pitch = (Math.atan2(48, 12) * 180) / Math.PI;
  expect(calculateHip({ pitch, run: 144 }).status).toBe('ok');
});

test('stores the span as typed, without the run that follows from it', () => {
  const { resolvedInputs } = calculateHip({ pitch: SIX_IN_TWELVE, span: 288 });
  expect([resolvedInputs.span, resolvedInputs.run]).toEqual([288, undefined]);
});

test('stores the hip depth that it chose', () => {
  expect(calculateHip({ pitch: SIX_IN_TWELVE, run: 144 }).resolvedInputs.hipDepth).toBe(7.25);
});

test('does not store the default seat length', () => {
  const { resolvedInputs } = calculateHip({ pitch: SIX_IN_TWELVE, run: 144 });
  expect(resolvedInputs).not.toHaveProperty('seatLength');
});

test('does not store a key that the calculator lacks', () => {
  const { resolvedInputs } = calculateHip({ pitch: SIX_IN_TWELVE, run: 144, sideCount: 8 });
  expect(resolvedInputs).not.toHaveProperty('sideCount');
});

test('takes the metric default spacing in metric', () => {
  const { resolvedInputs } = calculateHip({ pitch: SIX_IN_TWELVE, run: 144 }, 'metric');
  expect(resolvedInputs.rafterSpacing * 25.4).toBeCloseTo(600);
});

test('converts a run to a span while the pitch is still empty', () => {
  const request = { calculatorId: 'equal-hip', inputs: { run: 144 }, unitSystem: 'metric' };
  expect(resolveCompleteInputs(request).span).toBe(288);
});
