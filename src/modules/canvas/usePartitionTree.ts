import { useEffect, useMemo, useState } from 'react';

import type { Solid } from '../../models/Geometry';
import { buildPartitionTree, buildPartitionTreeInSteps, type PartitionNode } from '../drawing';

/** Above this many solids, building the tree in one task would delay touches. */
const MAX_SYNCHRONOUS_SOLID_COUNT = 400;
const TIME_SLICE_MS = 12;

/** Undefined while the tree of a large frame is still being built. */
export function usePartitionTree(solids: Solid[]): PartitionNode | undefined {
  const synchronousTree = useMemo(
    () => (solids.length <= MAX_SYNCHRONOUS_SOLID_COUNT ? buildPartitionTree(solids) : undefined),
    [solids],
  );
  const [deferred, setDeferred] = useState<{ solids: Solid[]; tree: PartitionNode }>();

  useEffect(() => {
    if (synchronousTree) return undefined;
    const steps = buildPartitionTreeInSteps(solids);
    let timer = setTimeout(function runTimeSlice() {
      const deadline = Date.now() + TIME_SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < deadline) step = steps.next();
      if (step.done) setDeferred({ solids, tree: step.value });
      else timer = setTimeout(runTimeSlice, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [solids, synchronousTree]);

  return synchronousTree ?? (deferred?.solids === solids ? deferred.tree : undefined);
}
