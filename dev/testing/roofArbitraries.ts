import fc from 'fast-check';

import type { Calculation, Quantities } from '../../src/models/Calculation';
import type { Frame } from '../../src/models/Frame';
import type { CutListEntry } from '../../src/models/Member';
import { calculate } from '../../src/modules/calculators';
import { calculateValid } from './calculatorCases';

/** The slope angle of a pitch of `rise` in 12. */
export function toPitch(rise: number): number {
  return (Math.atan(rise / 12) * 180) / Math.PI;
}

/** Lengths in sixteenths of an inch. */
export function createLengths(minimum: number, maximum: number) {
  return fc.integer({ min: minimum * 16, max: maximum * 16 }).map((ticks) => ticks / 16);
}

export const pitchArbitrary = fc.integer({ min: 2, max: 96 }).map((halves) => toPitch(halves / 2));

export const overhangArbitrary = fc.oneof(fc.constant(0), createLengths(0, 30));

/** Each size is sometimes left to its default, which differs in metric. */
const lumberArbitrary = fc.record(
  {
    rafterSpacing: fc.constantFrom(12, 16, 19.2, 24),
    rafterThickness: fc.constantFrom(1.5, 1.75, 3.5),
    rafterDepth: fc.constantFrom(3.5, 5.5, 7.25, 11.25),
    hipThickness: fc.constantFrom(1.5, 3, 3.5),
    ridgeThickness: fc.constantFrom(0, 0.75, 1.5, 3.5),
    plateWidth: fc.constantFrom(3.5, 5.5),
  },
  { requiredKeys: [] },
);

export function calculateRoof(calculatorId: string, inputs: Quantities): Calculation {
  return calculateValid({ calculatorId, inputs, unitSystem: 'imperialFraction' });
}

export function getEntry({ cutList }: Calculation, mark: string): CutListEntry {
  const entry = cutList.find((candidate) => candidate.mark === mark);
  if (!entry) throw new Error(`The cut list has no entry with the mark "${mark}".`);
  return entry;
}

/** Runs `check` on random roofs of any lumber, in both unit systems, that have a cut list. */
export function checkRandomFrames(
  variant: { calculatorId: string; variant?: string },
  inputsArbitrary: fc.Arbitrary<Quantities>,
  check: (frame: Frame, calculation: Calculation) => void,
  numRuns = 20,
): void {
  const unitSystems = fc.constantFrom('imperialFraction' as const, 'metric' as const);
  fc.assert(
    fc.property(inputsArbitrary, lumberArbitrary, unitSystems, (inputs, lumber, unitSystem) => {
      const result = calculate({ ...variant, inputs: { ...lumber, ...inputs }, unitSystem });
      fc.pre(result.status === 'ok' && result.members.length > 0);
      check(result.solution as unknown as Frame, result);
    }),
    { numRuns },
  );
}
