import fc from 'fast-check';

import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import {
  checkRandomFrames,
  createLengths,
  overhangArbitrary,
  pitchArbitrary,
} from '../../../../dev/testing/roofArbitraries';

const inputsArbitrary = fc.record(
  {
    pitch: pitchArbitrary,
    run: createLengths(12, 240),
    overhang: overhangArbitrary,
    buildingLength: fc.oneof(createLengths(1, 8), createLengths(8, 120)),
  },
  { requiredKeys: ['pitch', 'run', 'overhang'] },
);

test.each(FRAME_INVARIANTS)('a gable roof %s', (_name, findViolations) => {
  checkRandomFrames({ calculatorId: 'common-rafter' }, inputsArbitrary, (frame) => {
    expect(findViolations(frame)).toEqual([]);
  });
});
