import { MAX_SYNCHRONOUS_MEMBER_COUNT } from '../../constants/frameView';
import type { Calculation } from '../../models/Calculation';
import type { Solid } from '../../models/Geometry';
import { buildSolidsInSteps } from '../calculators';
import type { Steps } from '../drawing';
import { useSlicedResult } from './useSlicedResult';

const NO_SOLIDS: Solid[] = [];

function* buildOptionalSolids(calculation: Calculation | undefined): Steps<Solid[]> {
  return calculation ? yield* buildSolidsInSteps(calculation) : NO_SOLIDS;
}

/** Empty without a `calculation`, and while the solids of a large frame are still being built. */
export function useSolids(calculation: Calculation | undefined): Solid[] {
  const isCheap = (calculation?.members.length ?? 0) <= MAX_SYNCHRONOUS_MEMBER_COUNT;
  return useSlicedResult(calculation, buildOptionalSolids, isCheap) ?? NO_SOLIDS;
}
