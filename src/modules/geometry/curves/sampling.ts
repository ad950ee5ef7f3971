import type { Arch, Curve } from '../../../models/Curve';
import type { Point } from '../../../models/Geometry';

/** An even count puts a point on an eyebrow's reversal, which a chord across it would hide. */
const INITIAL_SEGMENT_COUNT = 8;

const MEASURING_SEGMENT_COUNT = 128;

/** `stepCount + 1` distances from exactly 0 to exactly `length`. */
export function divideLength(length: number, stepCount: number): number[] {
  const distances: number[] = [];
  for (let index = 0; index < stepCount; index++) distances.push((length * index) / stepCount);
  distances.push(length);
  return distances;
}

/** `segmentCount + 1` points at equal fractions of `curve`. */
export function divideCurve(curve: Curve, segmentCount: number): Point[] {
  return divideLength(1, segmentCount).map((fraction) => curve(fraction));
}

/** Points along `curve`, close enough that no chord strays from it by more than `chordError`. */
export function flattenCurve(curve: Curve, chordError: number): Point[] {
  const points = [curve(0)];
  const appendSegment = (startFraction: number, endFraction: number) => {
    const middleFraction = (startFraction + endFraction) / 2;
    const start = curve(startFraction);
    const middle = curve(middleFraction);
    const end = curve(endFraction);
    const error = Math.hypot(middle.x - (start.x + end.x) / 2, middle.y - (start.y + end.y) / 2);
    if (error > chordError) {
      appendSegment(startFraction, middleFraction);
      appendSegment(middleFraction, endFraction);
    } else {
      points.push(end);
    }
  };
  for (let index = 0; index < INITIAL_SEGMENT_COUNT; index++) {
    appendSegment(index / INITIAL_SEGMENT_COUNT, (index + 1) / INITIAL_SEGMENT_COUNT);
  }
  return points;
}

/** The distance along the polyline to each of its points. */
export function accumulateLengths(points: Point[]): number[] {
  let length = 0;
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    length += Math.hypot(point.x - previous.x, point.y - previous.y);
    return length;
  });
}

function measurePolyline(points: Point[]): number {
  return accumulateLengths(points).at(-1) ?? 0;
}

/**
 * The length along `curve`. Halving a polyline's chords removes three quarters of its shortfall,
 * so two polylines give the remainder (Richardson extrapolation).
 */
export function measureCurve(curve: Curve): number {
  const points = divideCurve(curve, MEASURING_SEGMENT_COUNT);
  const fineLength = measurePolyline(points);
  const coarseLength = measurePolyline(points.filter((_point, index) => index % 2 === 0));
  return fineLength + (fineLength - coarseLength) / 3;
}

/** The length along `arch` from foot to foot. */
export function measureArch(arch: Arch): number {
  return 2 * measureCurve(arch.getPoint);
}
