import type { Solution } from '../../../models/Calculation';
import type { Frame } from '../../../models/Frame';
import type { DrawingView } from '../../../models/Solver';
import { drawApexPlan } from '../../drawing';
import type { Apex } from '../../framing';

const APEX_KEYS = ['kingPostWidth', 'topMiterAngle', 'K'];

/** Makes a detail view show the peak from above while the post or its miter is selected. */
export function addApexDetail<Inputs>(
  detailView: DrawingView<Inputs>,
): DrawingView<Inputs, Solution & Frame & { apex: Apex }> {
  return {
    ...detailView,
    buildDrawing: (inputs, solution, selectedKey) =>
      selectedKey !== undefined && APEX_KEYS.includes(selectedKey)
        ? drawApexPlan(solution.apex, solution.members)
        : detailView.buildDrawing(inputs, solution, selectedKey),
  };
}
