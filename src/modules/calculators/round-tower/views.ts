import type { Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import {
  createDimension,
  drawFrameElevation,
  drawFramePlan,
  drawSlopeTriangle,
  mergeDrawings,
} from '../../drawing';
import { getPolarPoint, listPolygonCorners } from '../../geometry';
import { CORNER_DRAWERS } from '../corner/stickDrawers';
import { createStickView } from '../corner/stickView';
import { addApexDetail } from '../roof/apexDetailView';
import { createDetailView } from '../roof/detailView';
import { drawPattern } from './drawPattern';
import type { RoundTowerInputs, RoundTowerSolution } from './solver';

const CENTER = { x: 0, y: 0 };
const CIRCLE_SEGMENTS = 72;
const BAY_ARC_SEGMENTS = 16;

function drawPlan(
  { radius, overhang, rafterCount }: RoundTowerInputs,
  solution: RoundTowerSolution,
  selectedKey: string | undefined,
): Drawing {
  // The first bay is centered at the bottom, so that its chord is level.
  const rotation = -180 / rafterCount;
  const getPlatePoint = (bayCount: number) =>
    getPolarPoint(radius, (bayCount * 360) / rafterCount - 90 + rotation);
  const plan = drawFramePlan(solution, {
    outline: listPolygonCorners(CIRCLE_SEGMENTS, radius + overhang),
    roofLines: Array.from({ length: rafterCount }, (_, index) => [getPlatePoint(index), CENTER]),
    rotation,
    keysByMark: { C: ['rafterCount'] },
    selectedKey,
  });
  const [heel, nextHeel] = [getPlatePoint(0), getPlatePoint(1)];
  const bayArc = Array.from({ length: BAY_ARC_SEGMENTS + 1 }, (_, index) =>
    getPlatePoint(index / BAY_ARC_SEGMENTS),
  );
  return mergeDrawings(plan, {
    shapes: [],
    annotations: [
      ...createDimension('radius', [CENTER, { x: 0, y: radius }], 'right', true),
      ...createDimension(
        'overhang',
        [
          { x: radius, y: 0 },
          { x: radius + overhang, y: 0 },
        ],
        'bottom',
      ),
      ...createDimension('rafterChordSpacing', [heel, nextHeel], 'bottom', true),
      { type: 'callout', key: 'rafterArcSpacing', points: bayArc },
    ],
  });
}

function drawElevation(
  { radius }: RoundTowerInputs,
  solution: RoundTowerSolution,
  selectedKey: string | undefined,
): Drawing {
  return mergeDrawings(
    drawFrameElevation(solution, solution.front, { selectedKey }),
    drawSlopeTriangle(solution.front, {
      run: radius,
      keys: {
        pitch: 'pitch',
        run: 'radius',
        rise: 'rise',
        lineLength: 'slantLength',
        tailLength: 'tailLength',
      },
      cutLengths: { commonCutLength: solution.cutLength },
    }),
  );
}

const stickView = createStickView({
  drawers: {
    plumbAngle: CORNER_DRAWERS.commonPlumbAngle,
    levelAngle: CORNER_DRAWERS.commonLevelAngle,
    topSawBevelAngle: CORNER_DRAWERS.jackSawBevelAngle,
  },
});

export const views: DrawingView<RoundTowerInputs, RoundTowerSolution>[] = [
  {
    id: 'plan',
    label: 'Plan',
    description: 'The cone from above: {rafterCount} rafters on a radius of {radius}.',
    buildDrawing: drawPlan,
  },
  {
    id: 'elevation',
    label: 'Elevation',
    description: 'The cone from the side. It rises {rise}, and its slope is {slantLength} long.',
    buildDrawing: drawElevation,
  },
  {
    id: 'pattern',
    label: 'Pattern',
    description:
      'The sheathing laid flat: {flatPatternAngle} of a circle of radius {patternRadius}.',
    buildDrawing: drawPattern,
  },
  addApexDetail(
    createDetailView(
      (inputs: RoundTowerInputs) => ({
        pitch: inputs.pitch,
        overhang: inputs.overhang,
        lumber: inputs,
        tailKey: 'tailLength',
      }),
      stickView,
    ),
  ),
];
