import { STICK_CAPTIONS } from '../../../constants/stickCaptions';
import type { Annotation, Drawing, Shape } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { tanDegrees } from '../../geometry';

/** The calculator takes no lengths, so the plan has these proportions and the true angles. */
const PROJECTION = 30;
const MIN_HALF_LEDGER = 14;
const HOUSE_MARGIN = 8;
const CAPTION_OFFSET = 5;

interface HalfBay {
  /** Where the front and side walls meet. */
  corner: Point;
  /** Where the hip meets the house. */
  peak: Point;
  /** Where the side wall meets the house. */
  heel: Point;
}

function mirrorPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** The right half, with the front wall on the x axis. */
function locateHalfBay(wallAngle: number, frontPlanAngle: number): HalfBay {
  const hipInset = PROJECTION / tanDegrees(frontPlanAngle);
  const cornerX = MIN_HALF_LEDGER + Math.max(hipInset, 0);
  return {
    corner: { x: cornerX, y: 0 },
    peak: { x: cornerX - hipInset, y: PROJECTION },
    heel: { x: cornerX + PROJECTION / tanDegrees(wallAngle), y: PROJECTION },
  };
}

/** The longest rafter of the side plane: square to the side wall, up to the hip or the house. */
function locateSideRafter({ corner, peak, heel }: HalfBay): Point[] {
  const wall = { x: heel.x - corner.x, y: heel.y - corner.y };
  const peakFraction =
    ((peak.x - corner.x) * wall.x + (peak.y - corner.y) * wall.y) / (wall.x ** 2 + wall.y ** 2);
  const footFraction = Math.min(Math.max(peakFraction, 0.2), 0.8);
  const top =
    footFraction < peakFraction
      ? interpolatePoint(corner, peak, footFraction / peakFraction)
      : interpolatePoint(heel, peak, (1 - footFraction) / (1 - peakFraction));
  return [interpolatePoint(corner, heel, footFraction), top];
}

function drawHalfBay(half: HalfBay): Shape[] {
  const { corner, peak, heel } = half;
  const center = { x: 0, y: 0 };
  const ledgerCenter = { x: 0, y: PROJECTION };
  return [
    { role: 'surface', points: [center, corner, heel, ledgerCenter], isClosed: true },
    { role: 'wall', points: [center, corner, heel] },
    { role: 'wall', points: [ledgerCenter, { x: heel.x + HOUSE_MARGIN, y: PROJECTION }] },
    { role: 'rafter', points: locateSideRafter(half) },
    { role: 'beam', points: [corner, peak] },
    { role: 'beam', points: [heel, peak] },
  ];
}

function listAnnotations(half: HalfBay): Annotation[] {
  const { corner, peak, heel } = half;
  const center = { x: 0, y: 0 };
  const frontCommon = [center, { x: 0, y: PROJECTION }];
  const sideRafter = locateSideRafter(half).map(mirrorPoint);
  const housePoint = { x: 0, y: PROJECTION + CAPTION_OFFSET };
  const frontPoint = { x: 0, y: -CAPTION_OFFSET };
  return [
    { type: 'angle', key: 'wallAngle', vertex: heel, from: peak, to: corner, isPermanent: true },
    { type: 'angle', key: 'cornerAngle', vertex: corner, from: center, to: heel },
    { type: 'angle', key: 'frontPlanAngle', vertex: corner, from: center, to: peak },
    { type: 'angle', key: 'sidePlanAngle', vertex: corner, from: heel, to: peak },
    { type: 'callout', key: 'pitch', points: frontCommon, isPermanent: true },
    { type: 'callout', key: 'sidePitch', points: sideRafter, isPermanent: true },
    {
      type: 'caption',
      key: 'house',
      text: STICK_CAPTIONS.houseWall,
      point: housePoint,
      isPermanent: true,
    },
    {
      type: 'caption',
      key: 'front',
      text: STICK_CAPTIONS.frontWall,
      point: frontPoint,
      isPermanent: true,
    },
  ];
}

export function drawBayPlan(wallAngle: number, frontPlanAngle: number): Drawing {
  const half = locateHalfBay(wallAngle, frontPlanAngle);
  const rightShapes = drawHalfBay(half);
  const leftShapes = rightShapes.map((shape) => ({
    ...shape,
    points: shape.points.map(mirrorPoint),
  }));
  return { shapes: [...rightShapes, ...leftShapes], annotations: listAnnotations(half) };
}
