import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createRequest,
  describeRefusals,
  findLargestError,
  lengthArbitrary,
  measureDistance,
  stepCountArbitrary,
} from '../../../../dev/testing/curveCases';
import { type EllipseInputs, solveEllipse } from './solver';

const inputsArbitrary = fc.record<EllipseInputs>({
  semiAxisA: lengthArbitrary,
  semiAxisB: lengthArbitrary,
  stepCount: stepCountArbitrary,
});

test('the string between the foci reaches every station', () => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const { values, tables } = solveEllipse(inputs);
      const { focusDistance, stringLength } = values;
      const [x, y] = inputs.semiAxisA > inputs.semiAxisB ? [focusDistance, 0] : [0, focusDistance];
      const errors = tables.ordinates.map(
        (station) =>
          measureDistance(station, { x, y }) +
          measureDistance(station, { x: -x, y: -y }) -
          stringLength,
      );
      expect(findLargestError(errors)).toBeLessThan(1e-6);
    }),
  );
});

test('the table runs exactly from (0, b) to (a, 0)', () => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const { ordinates } = solveEllipse(inputs).tables;
      expect([ordinates[0], ...ordinates.slice(inputs.stepCount)]).toEqual([
        { x: 0, y: inputs.semiAxisB },
        { x: inputs.semiAxisA, y: 0 },
      ]);
    }),
  );
});

test('the trammel’s near mark is the shorter semi-axis, whichever that is', () => {
  const { values } = solveEllipse({ semiAxisA: 20, semiAxisB: 50, stepCount: 12 });
  expect(values).toMatchObject({ trammelShortMark: 20, trammelLongMark: 50 });
});

test('takes 12 steps by default', () => {
  const { tables } = calculateValid(createRequest('ellipse-xy', { semiAxisA: 60, semiAxisB: 36 }));
  expect(tables.ordinates).toHaveLength(13);
});

test.each([0, 1, 201])('refuses %d steps with the limits', (stepCount) => {
  const request = createRequest('ellipse-xy', { semiAxisA: 60, semiAxisB: 36, stepCount });
  expect(describeRefusals(request)).toEqual({ stepCount: 'Step count must be 2–200.' });
});
