import fc from 'fast-check';

import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import {
  checkRandomFrames,
  createLengths,
  overhangArbitrary,
  pitchArbitrary,
} from '../../../../dev/testing/roofArbitraries';
import { tanDegrees } from '../../geometry';

const inputsArbitrary = fc
  .record({
    mainPitch: pitchArbitrary,
    dormerPitch: pitchArbitrary,
    dormerWidth: createLengths(36, 144),
    mainRun: fc.constant(6000),
    wallHeight: fc.oneof(fc.constant(0), createLengths(0, 48)),
    overhang: overhangArbitrary,
  })
  // A steep dormer in a flat roof is very long, and slow to check.
  .filter(({ mainPitch, dormerPitch }) => tanDegrees(dormerPitch) < 6 * tanDegrees(mainPitch));

describe.each(['valley', 'sleeper'])('a dormer with a %s', (variant) => {
  test.each(FRAME_INVARIANTS)('%s', (_name, findViolations) => {
    checkRandomFrames({ calculatorId: 'cut-in-dormer', variant }, inputsArbitrary, (frame) => {
      expect(findViolations(frame)).toEqual([]);
    });
  });
});
