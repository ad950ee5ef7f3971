import { MAX_SYNCHRONOUS_SOLID_COUNT } from '../../constants/frameView';
import type { Solid } from '../../models/Geometry';
import { buildPartitionTreeInSteps, type PartitionNode } from '../drawing';
import { useSlicedResult } from './useSlicedResult';

/** Undefined while the tree is still being built. */
export function usePartitionTree(solids: Solid[]): PartitionNode | undefined {
  const isCheap = solids.length <= MAX_SYNCHRONOUS_SOLID_COUNT;
  return useSlicedResult(solids, buildPartitionTreeInSteps, isCheap);
}
