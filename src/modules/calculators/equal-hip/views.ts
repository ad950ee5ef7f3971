import type { DrawingView } from '../../../models/Solver';
import { drawCommonRafterElevation } from '../roof/commonRafterElevation';
import { createDetailView, getHipSection, getRidgeSection } from '../roof/detailView';
import { drawHipRoofPlan } from '../roof/hipRoofPlan';
import { type EqualHipInputs, type EqualHipSolution, toHipRoofDesign } from './solver';

const PLAN_KEYS = {
  run: 'run',
  span: 'span',
  planAngle: 'planAngle',
  keysByMark: { J1: ['jackDifference'], J2: ['jackDifference'], R: ['ridgeLength'] },
};

export const views: DrawingView<EqualHipInputs, EqualHipSolution>[] = [
  {
    id: 'plan',
    label: 'Plan',
    description: 'The hip roof from above, with a run of {run} and hips {hipLength} long.',
    draw: (inputs, solution, selectedKey) =>
      drawHipRoofPlan(toHipRoofDesign(inputs), solution, PLAN_KEYS, selectedKey),
  },
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'The roof from its end. It rises {rise} over a run of {run}.',
    draw: ({ run }, solution, selectedKey) =>
      drawCommonRafterElevation(solution, solution.planes.front, run, selectedKey),
  },
  createDetailView((inputs: EqualHipInputs) => ({
    ridge: getRidgeSection(inputs),
    hip: getHipSection(inputs),
    pitch: inputs.pitch,
    overhang: inputs.overhang,
    lumber: inputs,
    tailKey: 'tailLength',
  })),
];
