import { SCREEN_SEGMENT_COUNT, TEMPLATE_CHORD_ERROR } from '../../../constants/curves';
import type { Arch, Curve } from '../../../models/Curve';
import type { Drawing } from '../../../models/Drawing';
import type { Point } from '../../../models/Geometry';
import { divideCurve, flattenCurve } from '../../geometry';

export function traceCurve(curve: Curve): Point[] {
  return divideCurve(curve, SCREEN_SEGMENT_COUNT);
}

/** Joins a right half that starts on the center line to its mirror image, from left to right. */
export function mirrorHalf(rightHalf: Point[], centerX = 0): Point[] {
  const leftHalf = rightHalf.slice(1).map(({ x, y }) => ({ x: centerX - x, y }));
  return [...leftHalf.reverse(), ...rightHalf.map(({ x, y }) => ({ x: centerX + x, y }))];
}

/** The whole arch, with its left foot at the origin. */
export function traceArchFromFoot(arch: Arch): Point[] {
  return mirrorHalf(traceCurve(arch.getPoint), arch.halfWidth);
}

/** The closed outline of `arch` and its reflection in the base line, centered on the origin. */
export function traceOval(arch: Arch): Point[] {
  const upperHalf = mirrorHalf(traceCurve(arch.getPoint));
  const lowerHalf = upperHalf.slice(1, -1).map(({ x, y }) => ({ x, y: -y }));
  return [...upperHalf, ...lowerHalf.reverse()];
}

/**
 * A full-size pattern of the right half of a symmetrical curve, with its base and center lines.
 * `curve` starts on the center line. Where it ends above the base, a straight side joins them.
 */
export function drawTemplate(curve: Curve): Drawing {
  const origin = { x: 0, y: 0 };
  const end = curve(1);
  const foot = { x: end.x, y: 0 };
  const points = flattenCurve(curve, TEMPLATE_CHORD_ERROR);
  return {
    shapes: [
      { role: 'guide', points: [origin, foot] },
      { role: 'guide', points: [origin, curve(0)] },
      { role: 'beam', points: end.y > 0 ? [...points, foot] : points },
    ],
    annotations: [],
  };
}
