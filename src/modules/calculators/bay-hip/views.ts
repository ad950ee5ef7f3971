import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Annotation, Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import { createDimension, drawFramePlan, mergeDrawings } from '../../drawing';
import { intersectPlanes, tanDegrees } from '../../geometry';
import { HOUSE_WALL_DRAWERS } from '../bay/houseWallDrawers';
import { createStickView } from '../corner/stickView';
import { drawCommonRafterElevation } from '../roof/commonRafterElevation';
import { createDetailView, getHipSection, getRidgeSection, HIP_DRAWERS } from '../roof/detailView';
import type { BayHipInputs, BayHipSolution } from './solver';

/** How far the house wall is drawn past each eave, as a share of the roof's width. */
const HOUSE_WALL_MARGIN = 0.03;

function annotatePlan(
  inputs: BayHipInputs,
  { planes, values }: BayHipSolution,
  selectedKey: string | undefined,
): Annotation[] {
  const { projection, overhang, rafterSpacing } = inputs;
  const { left, front, right } = planes;
  const leftPeak = { x: -values.ledgerLength / 2, y: projection };
  const rightPeak = { x: values.ledgerLength / 2, y: projection };
  const eaveCorner = intersectPlanes(left.eave, front.eave, front.surface);
  const hip = [front.to, rightPeak];
  const wallRafter = [right.to, rightPeak];
  const jackStep = rafterSpacing * tanDegrees(values.planAngle);
  const jackStepEnd = { x: rightPeak.x, y: projection - jackStep };
  // The step can pass the eave, where it would shrink the drawing even while hidden.
  const jackStepMarks: Annotation[] =
    selectedKey === 'jackDifference'
      ? [{ type: 'callout', key: selectedKey, points: [rightPeak, jackStepEnd] }]
      : [];
  return [
    ...createDimension('frontWidth', [front.from, front.to], 'bottom', true),
    ...createDimension('projection', [front.to, right.to], 'right', true),
    ...createDimension('openingWidth', [left.from, right.to], 'top'),
    ...createDimension('ledgerLength', [leftPeak, rightPeak], 'top', true),
    ...createDimension('overhang', [{ x: front.to.x, y: -overhang }, front.to], 'right'),
    ...createDimension(
      'rafterSpacing',
      [
        { x: 0, y: 0 },
        { x: rafterSpacing, y: 0 },
      ],
      'bottom',
    ),
    { type: 'angle', key: 'wallAngle', vertex: left.from, from: left.to, to: right.to },
    { type: 'angle', key: 'cornerAngle', vertex: front.to, from: front.from, to: right.to },
    { type: 'angle', key: 'planAngle', vertex: front.from, from: front.to, to: leftPeak },
    { type: 'callout', key: 'sideWallLength', points: [left.from, left.to] },
    ...jackStepMarks,
    { type: 'callout', key: 'ledgerCutLength', points: [leftPeak, rightPeak] },
    { type: 'callout', key: 'hipPlanLength', points: hip },
    { type: 'callout', key: 'hipLength', points: hip },
    { type: 'callout', key: 'hipCutLength', points: hip },
    { type: 'callout', key: 'hipTailLength', points: [eaveCorner, front.from] },
    { type: 'callout', key: 'wallRafterLength', points: wallRafter },
    { type: 'callout', key: 'wallRafterCutLength', points: wallRafter },
  ];
}

function drawPlan(
  inputs: BayHipInputs,
  solution: BayHipSolution,
  selectedKey: string | undefined,
): Drawing {
  const { left, front, right, house } = solution.planes;
  const y = inputs.projection;
  const leftCorner = intersectPlanes(left.eave, front.eave, front.surface);
  const rightCorner = intersectPlanes(front.eave, right.eave, front.surface);
  const eaveX = intersectPlanes(right.eave, house, right.surface).x;
  const ledgerX = solution.values.ledgerLength / 2;
  const houseX = eaveX * (1 + 2 * HOUSE_WALL_MARGIN);
  const plan = drawFramePlan(solution, {
    outline: [{ x: -eaveX, y }, leftCorner, rightCorner, { x: eaveX, y }],
    roofLines: [[leftCorner, { x: -ledgerX, y }, { x: ledgerX, y }, rightCorner]],
    selectedKey,
  });
  const captionPoint = { x: -0.8 * eaveX, y: y + 3 * HOUSE_WALL_MARGIN * houseX };
  return mergeDrawings(plan, {
    shapes: [{ role: 'wall', points: [-houseX, houseX].map((x) => ({ x, y })) }],
    annotations: [
      ...annotatePlan(inputs, solution, selectedKey),
      {
        type: 'caption',
        key: 'house',
        text: STICK_CAPTIONS.houseWall,
        point: captionPoint,
        isPermanent: true,
      },
    ],
  });
}

function drawElevation(
  { projection }: BayHipInputs,
  solution: BayHipSolution,
  selectedKey: string | undefined,
): Drawing {
  const { rise, heightAbovePlate } = solution.values;
  const houseWall = [0, 1.15 * (rise + heightAbovePlate)].map((y) => ({ x: projection, y }));
  return mergeDrawings(
    drawCommonRafterElevation(
      solution,
      solution.planes.front,
      projection,
      selectedKey,
      'projection',
    ),
    { shapes: [{ role: 'wall', points: houseWall }], annotations: [] },
  );
}

export const views: DrawingView<BayHipInputs, BayHipSolution>[] = [
  {
    id: 'plan',
    label: 'Plan',
    description:
      'The bay from above: {frontWidth} across the front, and {projection} out from the house.',
    buildDrawing: drawPlan,
  },
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'The bay from the side. It rises {rise} to the house over {projection}.',
    buildDrawing: drawElevation,
  },
  createDetailView(
    (inputs: BayHipInputs) => ({
      ridge: getRidgeSection(inputs, 'Ledger'),
      hip: getHipSection(inputs),
      pitch: inputs.pitch,
      overhang: inputs.overhang,
      lumber: inputs,
      tailKey: 'tailLength',
    }),
    createStickView({ drawers: { ...HIP_DRAWERS, ...HOUSE_WALL_DRAWERS } }),
  ),
];
