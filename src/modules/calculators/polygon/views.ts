import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import { createDimension, drawFramePlan, drawInscribedCircle, mergeDrawings } from '../../drawing';
import { getPolarPoint, listPolygonCorners, tanDegrees } from '../../geometry';
import { addApexDetail } from '../roof/apexDetailView';
import { drawCommonRafterElevation } from '../roof/commonRafterElevation';
import { createDetailView, getHipSection } from '../roof/detailView';
import type { PolygonInputs, PolygonSolution } from './solver';

const CENTER = { x: 0, y: 0 };

function annotateHip(
  { overhang, run, rafterSpacing }: PolygonInputs,
  { front, values }: PolygonSolution,
  selectedKey: string | undefined,
): Annotation[] {
  const heel = front.from;
  const eaveScale = (run + overhang) / run;
  const eaveCorner = { x: heel.x * eaveScale, y: heel.y * eaveScale };
  const jackStep = rafterSpacing * tanDegrees(values.planAngle);
  // The step can pass the eave, where it would shrink the drawing even while hidden.
  const jackStepMarks: Annotation[] =
    selectedKey === 'jackDifference'
      ? [{ type: 'callout', key: selectedKey, points: [CENTER, { x: 0, y: -jackStep }] }]
      : [];
  return [
    ...jackStepMarks,
    {
      type: 'callout',
      key: 'hipLength',
      points: [heel, CENTER],
      isPermanent: selectedKey === undefined,
    },
    { type: 'callout', key: 'hipCutLength', points: [heel, CENTER] },
    { type: 'callout', key: 'hipTailLength', points: [eaveCorner, heel] },
    { type: 'callout', key: 'hipPlanLength', points: [front.to, CENTER] },
    { type: 'angle', key: 'planAngle', vertex: heel, from: front.to, to: CENTER },
  ];
}

function drawPolygonPlan(
  inputs: PolygonInputs,
  solution: PolygonSolution,
  selectedKey: string | undefined,
): Drawing {
  const { sideCount, run, overhang, rafterSpacing } = inputs;
  const { from, to } = solution.front;
  const eaveCorners = listPolygonCorners(sideCount, run + overhang);
  const plan = drawFramePlan(solution, {
    outline: eaveCorners,
    roofLines: eaveCorners.map((corner) => [corner, CENTER]),
    selectedKey,
  });
  const wallMiddle = { x: 0, y: -run };
  const nextWallMiddle = getPolarPoint(run, 360 / sideCount - 90);
  const walls = listPolygonCorners(sideCount, run);
  const rightCorner = walls.reduce((best, corner) => (corner.x > best.x ? corner : best));
  const sides: Shape = { role: 'beam', isClosed: true, points: walls, keys: ['sideCount'] };
  return mergeDrawings(plan, {
    shapes: [
      ...(selectedKey === 'sideCount' ? [sides] : []),
      ...(selectedKey === 'span' ? drawInscribedCircle(sideCount, run) : []),
    ],
    annotations: [
      ...createDimension('run', [wallMiddle, CENTER], 'right', true),
      ...createDimension('span', [wallMiddle, { x: 0, y: run }], 'right'),
      ...createDimension('sideLength', [from, to], 'bottom', true),
      ...createDimension('overhang', [{ x: to.x, y: -run - overhang }, to], 'right'),
      ...createDimension('rafterSpacing', [wallMiddle, { x: rafterSpacing, y: -run }], 'bottom'),
      { type: 'angle', key: 'cornerAngle', vertex: to, from, to: nextWallMiddle },
      { type: 'callout', key: 'cornerRadius', points: [rightCorner, CENTER] },
      ...annotateHip(inputs, solution, selectedKey),
    ],
  });
}

type PolygonView = DrawingView<PolygonInputs, PolygonSolution>;

export const planView: PolygonView = {
  id: 'plan',
  label: 'Plan',
  description: 'The roof from above, with sides {sideLength} long and hips {hipLength} long.',
  buildDrawing: drawPolygonPlan,
};

export const sectionViews: PolygonView[] = [
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'The roof from the side. It rises {rise} over a run of {run}.',
    buildDrawing: ({ run }, solution, selectedKey) =>
      drawCommonRafterElevation(solution, solution.front, run, selectedKey),
  },
  addApexDetail(
    createDetailView((inputs: PolygonInputs) => ({
      hip: getHipSection(inputs),
      pitch: inputs.pitch,
      overhang: inputs.overhang,
      lumber: inputs,
      tailKey: 'tailLength',
    })),
  ),
];
