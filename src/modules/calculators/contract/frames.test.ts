import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import { checkRandomFrames } from '../../../../dev/testing/roofArbitraries';
import { ROOF_CASES } from '../../../../dev/testing/roofCases';

/** A bay's rafters also bear on the house wall, which its frame has no solid for. */
function listWalls({ request, completeInputs }) {
  if (request.calculatorId !== 'bay-hip') return [];
  return [{ normal: { x: 0, y: 1, z: 0 }, offset: completeInputs.projection }];
}

describe.each(ROOF_CASES)('the $name frame', ({ reference, inputsArbitrary, runCount }) => {
  test.each(FRAME_INVARIANTS)('%s', (_name, findViolations) => {
    checkRandomFrames(
      reference,
      inputsArbitrary,
      (frame, calculation) => expect(findViolations(frame, listWalls(calculation))).toEqual([]),
      runCount,
    );
  });
});
