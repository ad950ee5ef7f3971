import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { createRequest, describeRefusals } from '../../../../dev/testing/curveCases';
import { MAX_RIB_ORDINATE_COUNT, MAX_TABULATED_RIB_COUNT } from '../../../constants/curves';
import type { Quantities } from '../../../models/Calculation';

describe.each(['barrel-dormer', 'eyebrow-dormer'])('%s', (calculatorId) => {
  const createDormerRequest = (changes: Quantities) =>
    createRequest(calculatorId, { width: 72, rise: 24, mainPitch: 45, ...changes });

  test('refuses a rise over half the width with the greatest rise', () => {
    expect(describeRefusals(createDormerRequest({ rise: 37 }))).toEqual({
      rise: `Enter a rise of at most 3' 0", half the width.`,
    });
  });

  test('accepts a rise of exactly half the width', () => {
    expect(describeRefusals(createDormerRequest({ rise: 36 }))).toEqual({});
  });

  test('refuses a dormer as steep as the main roof with that pitch', () => {
    expect(describeRefusals(createDormerRequest({ dormerPitch: 45 }))).toEqual({
      dormerPitch: 'The dormer would never meet the main roof. Enter less than 12/12.',
    });
  });

  test('refuses a valley longer than the length limit, and names it', () => {
    expect(describeRefusals(createDormerRequest({ dormerPitch: 44.99 }))).toEqual({
      dormerPitch: expect.stringContaining(`more than 1000' 0"`),
    });
  });

  test('refuses more ribs than the member limit with the least spacing', () => {
    const request = createDormerRequest({ mainPitch: 0.14, rafterSpacing: 4 });
    expect(describeRefusals(request)).toEqual({
      rafterSpacing: expect.stringMatching(/more than 2,?000 ribs.+at least 4-15\/16"/),
    });
  });

  test('gives no notice for a usual dormer', () => {
    expect(calculateValid(createDormerRequest({})).notices).toEqual([]);
  });

  describe('with 200 steps and over 100 ribs', () => {
    const request = createDormerRequest({ dormerPitch: 44.7, stepCount: 200 });

    test('bounds the rib ordinates table', () => {
      const { ribOrdinates = [] } = calculateValid(request).tables;
      expect(ribOrdinates.length).toBeLessThanOrEqual(MAX_RIB_ORDINATE_COUNT);
    });

    test('says how that table was shortened', () => {
      expect(calculateValid(request).notices).toMatchObject([
        { code: 'ribStepsReduced', parameters: { stepCount: 12 } },
        { code: 'ribOrdinatesTruncated', parameters: { maximum: MAX_TABULATED_RIB_COUNT } },
      ]);
    });
  });
});
