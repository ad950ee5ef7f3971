import { HIP_PLAN_CAPTIONS } from '../../../constants/stickCaptions';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { createDimension, drawBreakLine, drawFramePlan, mergeDrawings } from '../../drawing';
import { type HipRoof, type HipRoofDesign } from '../../framing';
import { createRectangle, intersectPlanes } from '../../geometry';

/** The size of the zigzag across an open end, as a share of the run. */
const ZIGZAG_RATIO = 0.09;

/** What differs between the hip roof calculators. */
interface HipRoofPlanOptions {
  runKey: string;
  planAngleKey: string;
  jackDifferenceKey: string;
  /** Whether the hip's length shows without being selected. */
  isHipLabeled: boolean;
}

/** Where the front left hip crosses the outside of the higher plate. */
export function locateHipHeel({ planes: { front, left } }: HipRoof): Point {
  const { wall } = left.plateHeight > front.plateHeight ? left : front;
  const { x, y } = intersectPlanes(front.surface, left.surface, wall);
  return { x, y };
}

function annotateHip(
  design: HipRoofDesign,
  roof: HipRoof,
  options: HipRoofPlanOptions,
): Annotation[] {
  const { overhang, adjacentRun, mainRun, rafterSpacing } = design;
  const heel = locateHipHeel(roof);
  const peak = { x: adjacentRun, y: mainRun };
  const eaveCorner = { x: -overhang, y: -overhang };
  const alongWall = { x: peak.x, y: heel.y };
  const jackStep = (rafterSpacing * (mainRun + overhang)) / (adjacentRun + overhang);
  const commonExcess = [peak, { x: peak.x, y: Math.max(0, peak.y - jackStep) }];
  return [
    { type: 'callout', key: options.jackDifferenceKey, points: commonExcess },
    { type: 'callout', key: 'hipLength', points: [heel, peak], isPermanent: options.isHipLabeled },
    { type: 'callout', key: 'hipCutLength', points: [heel, peak] },
    { type: 'callout', key: 'hipTailLength', points: [eaveCorner, heel] },
    { type: 'callout', key: 'hipPlanLength', points: [heel, peak] },
    { type: 'angle', key: options.planAngleKey, vertex: heel, from: alongWall, to: peak },
  ];
}

/** A roof with no length given is drawn `length` long, and dashed past a break line at its middle. */
function drawOpenEnd({ mainRun, adjacentRun, overhang }: HipRoofDesign, length: number): Drawing {
  const [breakX, span] = [length / 2, 2 * mainRun];
  const farPeak = { x: length - adjacentRun, y: mainRun };
  const frontCorner = { x: length, y: 0 };
  const dashedLines = [
    [{ x: breakX, y: 0 }, frontCorner, { x: length, y: span }, { x: breakX, y: span }],
    [{ x: length + overhang, y: -overhang }, farPeak, { x: length + overhang, y: span + overhang }],
    [{ x: adjacentRun, y: mainRun }, farPeak],
  ];
  return {
    shapes: [
      ...dashedLines.map((points): Shape => ({ role: 'guide', points })),
      drawBreakLine(
        { x: breakX, y: -overhang },
        { x: breakX, y: span + overhang },
        ZIGZAG_RATIO * mainRun,
      ),
    ],
    annotations: [
      {
        type: 'dimension',
        key: 'anyLength',
        text: HIP_PLAN_CAPTIONS.anyLength,
        from: { x: 0, y: 0 },
        to: frontCorner,
        side: 'bottom',
        isPermanent: true,
      },
    ],
  };
}

export function drawHipRoofPlan(
  design: HipRoofDesign,
  roof: HipRoof,
  options: HipRoofPlanOptions,
  selectedKey: string | undefined,
): Drawing {
  const { mainRun, adjacentRun, overhang, rafterSpacing } = design;
  const { front, right } = roof.planes;
  const length = front.wallLength;
  const span = 2 * mainRun;
  const eaveEnd = right ? length + overhang : length;
  const ridgeStart = { x: adjacentRun, y: mainRun };
  const ridgeEnd = { x: right ? length - adjacentRun : length, y: mainRun };
  const traceHips = (x: number, peak: Point) => [
    { x, y: -overhang },
    peak,
    { x, y: span + overhang },
  ];
  const plan = drawFramePlan(roof, {
    outline: createRectangle(-overhang, -overhang, eaveEnd, span + overhang),
    roofLines: [
      traceHips(-overhang, ridgeStart),
      [ridgeStart, ridgeEnd],
      right ? traceHips(eaveEnd, ridgeEnd) : [],
    ],
    keysByMark: { R: ['ridgeLength'] },
    selectedKey,
  });

  const farX = right ? length : 2 * length;
  const frontRight = { x: farX, y: 0 };
  const frontCommon = { x: adjacentRun, y: 0 };
  const firstJack = { x: adjacentRun - rafterSpacing, y: 0 };
  // A spacing wider than the hip end would widen the drawing even while it is hidden.
  const hasSpacing = selectedKey === 'rafterSpacing';
  const halfRidge = (roof.cutLengths.ridge ?? 0) / 2;
  const getRidgePoint = (offset: number) => ({ x: length / 2 + offset, y: mainRun });
  return mergeDrawings(plan, ...(right ? [] : [drawOpenEnd(design, farX)]), {
    shapes: [],
    annotations: [
      ...createDimension(options.runKey, [frontRight, { x: farX, y: mainRun }], 'right', true),
      ...createDimension('span', [frontRight, { x: farX, y: span }], 'right'),
      ...(right ? createDimension('buildingLength', [front.from, frontRight], 'bottom', true) : []),
      ...createDimension('overhang', [{ x: farX, y: -overhang }, frontRight], 'right'),
      ...(hasSpacing ? createDimension('rafterSpacing', [firstJack, frontCommon], 'bottom') : []),
      ...createDimension(
        'ridgeLength',
        [getRidgePoint(-halfRidge), getRidgePoint(halfRidge)],
        'top',
      ),
      ...annotateHip(design, roof, options),
    ],
  });
}
