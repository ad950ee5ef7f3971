import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { createDimension, drawFramePlan, mergeDrawings } from '../../drawing';
import { countSteps, type HipRoof, type HipRoofDesign } from '../../framing';
import { createRectangle, intersectPlanes } from '../../geometry';

const MAX_OPEN_END_COMMONS = 8;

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
    ...createDimension('hipPlanLength', [heel, peak], 'aligned'),
    { type: 'angle', key: options.planAngleKey, vertex: heel, from: alongWall, to: peak },
  ];
}

/** The ridge and the next few commons of a roof whose length is not given. */
function drawOpenEnd(design: HipRoofDesign, length: number): Shape[] {
  const { mainRun, adjacentRun, overhang, rafterSpacing } = design;
  const commonCount = Math.min(
    MAX_OPEN_END_COMMONS,
    countSteps(length - adjacentRun, rafterSpacing),
  );
  const commons = Array.from({ length: commonCount }, (_, index) =>
    [-overhang, 2 * mainRun + overhang].map((y) => ({
      x: adjacentRun + (index + 1) * rafterSpacing,
      y,
    })),
  );
  const ridge = [adjacentRun, length].map((x) => ({ x, y: mainRun }));
  return [ridge, ...commons].map((points) => ({ role: 'guide', points }));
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

  const frontRight = front.to;
  const frontCommon = { x: adjacentRun, y: 0 };
  const firstJack = { x: adjacentRun - rafterSpacing, y: 0 };
  // A spacing wider than the hip end would widen the drawing even while it is hidden.
  const hasSpacing = selectedKey === 'rafterSpacing';
  const halfRidge = (roof.cutLengths.ridge ?? 0) / 2;
  const getRidgePoint = (offset: number) => ({ x: length / 2 + offset, y: mainRun });
  return mergeDrawings(plan, {
    shapes: right ? [] : drawOpenEnd(design, length),
    annotations: [
      ...createDimension(options.runKey, [frontRight, { x: length, y: mainRun }], 'right', true),
      ...createDimension('span', [frontRight, { x: length, y: span }], 'right'),
      ...(right ? createDimension('buildingLength', [front.from, frontRight], 'bottom', true) : []),
      ...createDimension('overhang', [{ x: length, y: -overhang }, frontRight], 'right'),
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
