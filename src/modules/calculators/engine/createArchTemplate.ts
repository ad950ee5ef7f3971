import type { Arch } from '../../../models/Curve';
import type { DrawingView } from '../../../models/Solver';
import { drawTemplate } from '../../drawing';

/** The full-size template of the arch that the solution has under `id`. */
export function createArchTemplate<Id extends string>(
  id: Id,
  label: string,
  description: string,
): DrawingView<object, { arches: Record<Id, Arch> }> {
  return {
    id,
    label,
    description,
    buildDrawing: (_inputs, { arches }) => drawTemplate(arches[id].getPoint),
  };
}
