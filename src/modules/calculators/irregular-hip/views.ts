import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Annotation, Drawing } from '../../../models/Drawing';
import type { DrawingView } from '../../../models/Solver';
import {
  createDimension,
  drawBreakLine,
  drawFrameElevation,
  drawHipSection,
  drawSlopeTriangle,
  mergeDrawings,
  type RafterDetail,
} from '../../drawing';
import { placeHipStock, solveHipCorner, tanDegrees } from '../../geometry';
import type { StickDrawer } from '../corner/stickDrawers';
import { createStickView, MAIN_AND_ADJACENT } from '../corner/stickView';
import { createDetailView, getHipSection, getRidgeSection, HIP_DRAWERS } from '../roof/detailView';
import { drawHipRoofPlan, locateHipHeel } from '../roof/hipRoofPlan';
import type { IrregularHipInputs } from './inputs';
import type { IrregularHipSolution } from './solver';

type View = DrawingView<IrregularHipInputs, IrregularHipSolution>;

const PLAN_OPTIONS = {
  runKey: 'mainRun',
  planAngleKey: 'mainPlanAngle',
  jackDifferenceKey: 'mainJackDifference',
  isHipLabeled: false,
};

const drawPlan: View['buildDrawing'] = (inputs, roof, selectedKey) => {
  const { mainRun, adjacentRun, span, rafterSpacing } = inputs;
  const isPermanent = selectedKey === undefined;
  const { front } = roof.planes;
  const heel = locateHipHeel(roof);
  const peak = { x: adjacentRun, y: mainRun };
  const mainCenter = { x: Math.max(adjacentRun, front.wallLength / 2), y: 1.5 * mainRun };
  const jackStep = rafterSpacing * tanDegrees(roof.values.adjacentPlanAngle);
  const kingExcess = [peak, { x: Math.max(0, peak.x - jackStep), y: peak.y }];
  const annotations: Annotation[] = [
    { type: 'callout', key: 'adjacentJackDifference', points: kingExcess },
    {
      type: 'callout',
      key: 'mainPitch',
      points: [
        { ...mainCenter, y: span },
        { ...mainCenter, y: mainRun },
      ],
      isPermanent,
    },
    {
      type: 'callout',
      key: 'adjacentPitch',
      points: [{ x: 0, y: mainRun }, peak],
      isPermanent,
    },
    {
      type: 'angle',
      key: 'adjacentPlanAngle',
      vertex: heel,
      from: { x: heel.x, y: mainRun },
      to: peak,
    },
    ...createDimension('adjacentRun', [{ x: 0, y: span }, peak], 'top', true),
    ...createDimension('hipCornerOffset', [front.from, heel], heel.x > heel.y ? 'bottom' : 'left'),
  ];
  return mergeDrawings(drawHipRoofPlan(inputs, roof, PLAN_OPTIONS, selectedKey), {
    shapes: [],
    annotations,
  });
};

/** The size of the zigzag across a shortened elevation, as a share of its height. */
const ZIGZAG_RATIO = 0.06;

/** Seen from the side, a whole building would dwarf its hip end, so the frame stops at a break line. */
function drawHipEndElevation(
  { adjacentRun }: IrregularHipInputs,
  roof: IrregularHipSolution,
  selectedKey: string | undefined,
): Drawing {
  const { front, left, right } = roof.planes;
  const { shapes, annotations } = drawFrameElevation(roof, left, { selectedKey });
  const x = Math.min(1.5 * adjacentRun, right ? front.wallLength / 2 : front.wallLength);
  const ridgeHeight = front.heightAbovePlate + roof.values.rise;
  // Only the ridge and the plates cross the break, and they are level.
  const nearShapes = shapes
    .filter(({ points }) => points.some((point) => point.x < x))
    .map((shape) => ({
      ...shape,
      points: shape.points.map((point) => ({ x: Math.min(point.x, x), y: point.y })),
    }));
  const breakLine = drawBreakLine({ x, y: 0 }, { x, y: ridgeHeight }, ZIGZAG_RATIO * ridgeHeight);
  return { shapes: [...nearShapes, breakLine], annotations };
}

/** Looks along the main wall, or along the end wall while something of that side is selected. */
const drawElevation: View['buildDrawing'] = (inputs, roof, selectedKey) => {
  const isAdjacent = /^(adjacent|K$|A\d)/.test(selectedKey ?? '');
  const side = isAdjacent ? 'adjacent' : 'main';
  const roofPlane = isAdjacent ? roof.planes.left : roof.planes.front;
  const { values } = roof;
  return mergeDrawings(
    isAdjacent
      ? drawHipEndElevation(inputs, roof, selectedKey)
      : drawFrameElevation(roof, roofPlane, { selectedKey }),
    drawSlopeTriangle(roofPlane, {
      run: inputs[`${side}Run`],
      keys: {
        pitch: `${side}Pitch`,
        run: `${side}Run`,
        rise: isAdjacent ? undefined : 'rise',
        lineLength: `${side}CommonLength`,
        tailLength: `${side}TailLength`,
      },
      cutLengths: { [`${side}CommonCutLength`]: values[`${side}CommonCutLength`] },
      heights: isAdjacent ? {} : { ridgeHeight: values.ridgeHeight },
    }),
  );
};

/** The steeper side has the raised plate and the typed seat, so it shows unless the other is selected. */
function getDetail(inputs: IrregularHipInputs, selectedKey: string | undefined): RafterDetail {
  const { mainPitch, adjacentPitch, overhang } = inputs;
  const [steepSide, shallowSide] =
    mainPitch > adjacentPitch ? (['main', 'adjacent'] as const) : (['adjacent', 'main'] as const);
  const side = selectedKey?.startsWith(shallowSide) ? shallowSide : steepSide;
  const pitch = inputs[`${side}Pitch`];
  return {
    pitch,
    overhang,
    lumber: inputs,
    ridge: getRidgeSection(inputs),
    hip: getHipSection(inputs),
    seatKeys: [`${side}SeatLength`, ...(side === steepSide ? ['seatLength'] : [])],
    tailKey: `${side}TailLength`,
    plateRaise: overhang * (tanDegrees(pitch) - tanDegrees(Math.min(mainPitch, adjacentPitch))),
    caption: STICK_CAPTIONS[`${side}Side`],
  };
}

const drawShiftedHip: StickDrawer = ({ getValue }) => {
  const corner = solveHipCorner(getValue('mainPitch'), getValue('adjacentPitch'), 90);
  return drawHipSection(placeHipStock(corner, getValue('hipThickness')));
};

export const views: View[] = [
  {
    id: 'plan',
    label: 'Plan',
    description:
      'The roof from above: {mainPitch} along the ridge and {adjacentPitch} at the hip end.',
    buildDrawing: drawPlan,
  },
  {
    id: 'elevation',
    label: 'Elevation',
    description:
      'The roof from the side of a common rafter. It rises {rise} over a main run of {mainRun}.',
    buildDrawing: drawElevation,
  },
  createDetailView(
    getDetail,
    createStickView({
      sides: MAIN_AND_ADJACENT,
      drawers: { ...HIP_DRAWERS, hipDrop: drawShiftedHip, hipShift: drawShiftedHip },
    }),
  ),
];
