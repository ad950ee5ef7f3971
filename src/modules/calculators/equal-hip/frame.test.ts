import fc from 'fast-check';

import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import {
  checkRandomFrames,
  createLengths,
  overhangArbitrary,
  pitchArbitrary,
} from '../../../../dev/testing/roofArbitraries';

// The ridge line is absent, shorter than a few rafters are thick, or of a usual length.
const ridgeLineArbitrary = fc.oneof(
  fc.constant(undefined),
  createLengths(0, 4),
  createLengths(0, 72),
);

const inputsArbitrary = fc
  .tuple(pitchArbitrary, createLengths(24, 96), overhangArbitrary, ridgeLineArbitrary)
  .map(([pitch, run, overhang, ridgeLine]) => ({
    pitch,
    run,
    overhang,
    ...(ridgeLine !== undefined && { buildingLength: 2 * run + ridgeLine }),
  }));

test.each(FRAME_INVARIANTS)('an equal-pitch hip roof %s', (_name, findViolations) => {
  checkRandomFrames({ calculatorId: 'equal-hip' }, inputsArbitrary, (frame) => {
    expect(findViolations(frame)).toEqual([]);
  });
});
