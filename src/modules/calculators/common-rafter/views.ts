import type { Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import { createDimension, drawFramePlan, mergeDrawings } from '../../drawing';
import { createRectangle } from '../../geometry';
import { drawCommonRafterElevation } from '../roof/commonRafterElevation';
import { createDetailView, getRidgeSection } from '../roof/detailView';
import type { CommonRafterInputs, CommonRafterSolution } from './solver';

function drawPlan(
  inputs: CommonRafterInputs,
  roof: CommonRafterSolution,
  selectedKey: string | undefined,
): Drawing {
  const { run, span, overhang, buildingLength, rafterSpacing } = inputs;
  const { from: frontLeft, to: frontRight, wallLength: length } = roof.front;
  const ridgeEnd = { x: length, y: run };
  const ridgeLine = [{ x: 0, y: run }, ridgeEnd];
  const plan = drawFramePlan(roof, {
    outline: createRectangle(0, -overhang, length, span + overhang),
    roofLines: [ridgeLine],
    selectedKey,
  });
  const bayStart = { x: buildingLength ? rafterSpacing : length / 2, y: 0 };
  const bayEnd = { x: bayStart.x + rafterSpacing, y: 0 };
  return mergeDrawings(plan, {
    shapes: roof.cutList.some(({ kind }) => kind === 'ridge')
      ? []
      : [{ role: 'guide', points: ridgeLine }],
    annotations: [
      ...createDimension('run', [frontRight, ridgeEnd], 'right', true),
      ...(buildingLength
        ? createDimension('buildingLength', [frontLeft, frontRight], 'bottom', true)
        : []),
      ...createDimension('rafterSpacing', [bayStart, bayEnd], 'bottom'),
    ],
  });
}

function drawElevation(
  { run, span }: CommonRafterInputs,
  roof: CommonRafterSolution,
  selectedKey: string | undefined,
): Drawing {
  return mergeDrawings(drawCommonRafterElevation(roof, roof.front, run, selectedKey), {
    shapes: [],
    annotations: createDimension(
      'span',
      [
        { x: 0, y: 0 },
        { x: span, y: 0 },
      ],
      'bottom',
    ),
  });
}

export const views: DrawingView<CommonRafterInputs, CommonRafterSolution>[] = [
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'A pair of common rafters, rising {rise} over a run of {run}.',
    buildDrawing: drawElevation,
  },
  {
    id: 'plan',
    label: 'Plan',
    description: 'The gable roof from above, with a run of {run}.',
    buildDrawing: drawPlan,
  },
  createDetailView((inputs: CommonRafterInputs) => ({
    pitch: inputs.pitch,
    overhang: inputs.overhang,
    lumber: inputs,
    ridge: getRidgeSection(inputs),
    tailKey: 'tailLength',
  })),
];
