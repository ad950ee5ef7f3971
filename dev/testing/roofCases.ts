import fc from 'fast-check';

import type { Quantities } from '../../src/models/Calculation';
import { tanDegrees } from '../../src/modules/geometry';
import { createLengths, overhangArbitrary, pitchArbitrary } from './roofArbitraries';

/** The ridge line is absent, shorter than a few rafters are thick, or of a usual length. */
function createRidgeLines(maximum: number) {
  return fc.oneof(fc.constant(undefined), createLengths(0, 4), createLengths(0, maximum));
}

const gableArbitrary = fc.record(
  {
    pitch: pitchArbitrary,
    run: createLengths(12, 240),
    overhang: overhangArbitrary,
    buildingLength: fc.oneof(createLengths(1, 8), createLengths(8, 120)),
  },
  { requiredKeys: ['pitch', 'run', 'overhang'] },
);

const equalHipArbitrary = fc
  .tuple(pitchArbitrary, createLengths(24, 96), overhangArbitrary, createRidgeLines(72))
  .map(([pitch, run, overhang, ridgeLine]) => ({
    pitch,
    run,
    overhang,
    ...(ridgeLine !== undefined && { buildingLength: 2 * run + ridgeLine }),
  }));

// The longer of the two runs is chosen, so that very unequal pitches still give a small frame.
const irregularHipArbitrary = fc
  .tuple(
    pitchArbitrary,
    pitchArbitrary,
    createLengths(48, 108),
    overhangArbitrary,
    createRidgeLines(48),
  )
  .map(([mainPitch, adjacentPitch, longerRun, overhang, ridgeLine]) => {
    const eaveRise = (longerRun + overhang) * tanDegrees(Math.min(mainPitch, adjacentPitch));
    const adjacentRun = eaveRise / tanDegrees(adjacentPitch) - overhang;
    return {
      mainPitch,
      adjacentPitch,
      mainRun: eaveRise / tanDegrees(mainPitch) - overhang,
      overhang,
      ...(ridgeLine !== undefined && { buildingLength: 2 * adjacentRun + ridgeLine }),
    };
  });

export const polygonArbitrary = fc.record(
  {
    sideCount: fc.integer({ min: 3, max: 16 }),
    pitch: pitchArbitrary,
    run: createLengths(30, 72),
    overhang: overhangArbitrary,
    kingPostWidth: fc.oneof(fc.constant(0), createLengths(0.5, 20)),
  },
  { requiredKeys: ['sideCount', 'pitch', 'run'] },
);

export const towerArbitrary = fc.record(
  {
    radius: createLengths(36, 120),
    pitch: pitchArbitrary,
    rafterCount: fc.integer({ min: 3, max: 64 }),
    overhang: overhangArbitrary,
    kingPostWidth: fc.oneof(fc.constant(0), createLengths(0.5, 30)),
  },
  { requiredKeys: ['radius', 'pitch', 'rafterCount'] },
);

// The ledger line is absent, shorter than the lumber is thick, or of a usual length.
export const bayArbitrary = fc
  .record({
    pitch: pitchArbitrary,
    projection: createLengths(10, 60),
    wallAngle: fc.oneof(fc.constantFrom(30, 45, 60, 90), fc.integer({ min: 10, max: 90 })),
    overhang: overhangArbitrary,
    ledgerLine: fc.oneof(fc.constant(0), createLengths(0, 5), createLengths(5, 80)),
  })
  .map(({ ledgerLine, ...inputs }) => ({
    ...inputs,
    frontWidth: ledgerLine + 2 * inputs.projection * tanDegrees(inputs.wallAngle / 2),
  }));

const dormerArbitrary = fc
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

interface RoofCase {
  name: string;
  reference: { calculatorId: string; variant?: string };
  inputsArbitrary: fc.Arbitrary<Quantities>;
  /** How many roofs the slow checks of the solids try. */
  runCount: number;
}

function createRoofCase(
  name: string,
  inputsArbitrary: RoofCase['inputsArbitrary'],
  runCount = 20,
): RoofCase {
  const [calculatorId = '', variant] = name.split(' ');
  return { name, reference: { calculatorId, variant }, inputsArbitrary, runCount };
}

/** Random inputs for every kind of framed roof, for `describe.each`. */
export const ROOF_CASES = [
  createRoofCase('common-rafter', gableArbitrary),
  createRoofCase('equal-hip', equalHipArbitrary),
  createRoofCase('irregular-hip', irregularHipArbitrary),
  createRoofCase('polygon', polygonArbitrary),
  createRoofCase('round-tower', towerArbitrary, 12),
  createRoofCase('bay-hip', bayArbitrary, 40),
  createRoofCase('cut-in-dormer valley', dormerArbitrary),
  createRoofCase('cut-in-dormer sleeper', dormerArbitrary),
];
