import fc from 'fast-check';

import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import {
  checkRandomFrames,
  createLengths,
  overhangArbitrary,
  pitchArbitrary,
} from '../../../../dev/testing/roofArbitraries';

const ridgeLineArbitrary = fc.oneof(
  fc.constant(undefined),
  createLengths(0, 4),
  createLengths(0, 48),
);

// The longer of the two runs is chosen, so that very unequal pitches still give a small frame.
const inputsArbitrary = fc
  .tuple(
    pitchArbitrary,
    pitchArbitrary,
    createLengths(48, 108),
    overhangArbitrary,
    ridgeLineArbitrary,
  )
  .map(([mainPitch, adjacentPitch, longerRun, overhang, ridgeLine]) => {
    const [mainSlope, adjacentSlope] = [mainPitch, adjacentPitch].map((pitch) =>
      Math.tan((pitch * Math.PI) / 180),
    );
    const eaveRise = (longerRun + overhang) * Math.min(mainSlope, adjacentSlope);
    const adjacentRun = eaveRise / adjacentSlope - overhang;
    return {
      mainPitch,
      adjacentPitch,
      mainRun: eaveRise / mainSlope - overhang,
      overhang,
      ...(ridgeLine !== undefined && { buildingLength: 2 * adjacentRun + ridgeLine }),
    };
  });

test.each(FRAME_INVARIANTS)('an irregular hip roof %s', (_name, findViolations) => {
  checkRandomFrames({ calculatorId: 'irregular-hip' }, inputsArbitrary, (frame) => {
    expect(findViolations(frame)).toEqual([]);
  });
});
