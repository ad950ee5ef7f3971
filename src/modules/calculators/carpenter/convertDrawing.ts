import { MILLIMETERS_PER_INCH } from '../../../constants/units';
import type { Drawing, Shape } from '../../../models/Drawing';
import { LENGTH_DISPLAY_UNITS, PITCH_DISPLAY_UNITS } from '../../../models/Quantity';
import { cosDegrees, sinDegrees } from '../../geometry';

export interface ConvertInputs {
  length?: number;
  pitch?: number;
}

/** The graduations of each edge of the rule, finest first, in inches. */
const IMPERIAL_STEPS = [1 / 16, 1 / 4, 1, 12, 120, 1200];
const METRIC_STEPS = [1, 10, 100, 1000, 10000].map((step) => step / MILLIMETERS_PER_INCH);
const MAX_TICK_COUNT = 50;

/** Fractions of the rule's length. */
const RULE_WIDTH = 0.12;
const TICK_LENGTH = 0.04;
const SLOPE_LENGTH = 0.6;

function drawTicks(length: number, steps: number[], edgeY: number, tipY: number): Shape[] {
  const step = steps.find((candidate) => length / candidate <= MAX_TICK_COUNT) ?? length;
  return Array.from({ length: Math.floor(length / step) }, (_, index) => ({
    role: 'rafter',
    points: [edgeY, tipY].map((y) => ({ x: (index + 1) * step, y })),
  }));
}

/** A rule below the x axis, with imperial graduations on top and metric ones underneath. */
function drawRule(length: number): Drawing {
  const bottom = -2 * RULE_WIDTH * length;
  const top = -RULE_WIDTH * length;
  const from = { x: 0, y: bottom };
  const to = { x: length, y: bottom };
  return {
    shapes: [
      {
        role: 'stock',
        points: [from, to, { x: length, y: top }, { x: 0, y: top }],
        isClosed: true,
        keys: [...LENGTH_DISPLAY_UNITS],
      },
      ...drawTicks(length, IMPERIAL_STEPS, top, top - TICK_LENGTH * length),
      ...drawTicks(length, METRIC_STEPS, bottom, bottom + TICK_LENGTH * length),
    ],
    annotations: [
      { type: 'dimension', key: 'length', from, to, side: 'bottom', isPermanent: true },
    ],
  };
}

function drawSlope(pitch: number, slopeLength: number): Drawing {
  const foot = { x: 0, y: 0 };
  const corner = { x: slopeLength * cosDegrees(pitch), y: 0 };
  const peak = { x: corner.x, y: slopeLength * sinDegrees(pitch) };
  return {
    shapes: [
      { role: 'surface', points: [foot, corner, peak], isClosed: true },
      { role: 'guide', points: [foot, corner, peak] },
      {
        role: 'beam',
        points: [foot, peak],
        keys: [...PITCH_DISPLAY_UNITS, 'pitch', 'slopeFactor'],
      },
    ],
    annotations: [
      { type: 'angle', key: 'pitch', vertex: foot, from: corner, to: peak, isPermanent: true },
    ],
  };
}

export function drawConversion({ length, pitch }: ConvertInputs): Drawing {
  const drawings = [
    ...(length === undefined ? [] : [drawRule(length)]),
    ...(pitch === undefined ? [] : [drawSlope(pitch, SLOPE_LENGTH * (length ?? 12))]),
  ];
  return {
    shapes: drawings.flatMap(({ shapes }) => shapes),
    annotations: drawings.flatMap(({ annotations }) => annotations),
  };
}
