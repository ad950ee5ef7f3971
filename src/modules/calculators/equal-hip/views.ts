import { METRIC_SHEET_WIDTH, SHEET_WIDTH } from '../../../constants/framing';
import type { DrawingView } from '../../../models/Solver';
import { drawSheetCut } from '../../drawing';
import { createStickView } from '../corner/stickView';
import { drawCommonRafterElevation } from '../roof/commonRafterElevation';
import { createDetailView, getHipSection, getRidgeSection, HIP_DRAWERS } from '../roof/detailView';
import { drawHipRoofPlan } from '../roof/hipRoofPlan';
import { type EqualHipInputs, type EqualHipSolution, toHipRoofDesign } from './solver';

const PLAN_KEYS = { runKey: 'run', planAngleKey: 'planAngle', jackDifferenceKey: 'jackDifference' };

const stickView = createStickView({
  drawers: {
    ...HIP_DRAWERS,
    sheathingOffset: ({ key, value }) => drawSheetCut(key, value, SHEET_WIDTH),
    metricSheathingOffset: ({ key, value }) => drawSheetCut(key, value, METRIC_SHEET_WIDTH),
  },
});

export const views: DrawingView<EqualHipInputs, EqualHipSolution>[] = [
  {
    id: 'plan',
    label: 'Plan',
    description: 'The hip roof from above, with a run of {run} and hips {hipLength} long.',
    buildDrawing: (inputs, solution, selectedKey) =>
      drawHipRoofPlan(
        toHipRoofDesign(inputs),
        solution,
        { ...PLAN_KEYS, isHipLabeled: selectedKey === undefined },
        selectedKey,
      ),
  },
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'The roof from its end. It rises {rise} over a run of {run}.',
    buildDrawing: ({ run }, solution, selectedKey) =>
      drawCommonRafterElevation(solution, solution.planes.front, run, selectedKey),
  },
  createDetailView(
    (inputs: EqualHipInputs) => ({
      ridge: getRidgeSection(inputs),
      hip: getHipSection(inputs),
      pitch: inputs.pitch,
      overhang: inputs.overhang,
      lumber: inputs,
      tailKey: 'tailLength',
    }),
    stickView,
  ),
];
