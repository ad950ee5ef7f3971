import type { Point } from '../../../models/Geometry';
import { createEllipticalArch } from './arches';
import { accumulateLengths, divideCurve } from './sampling';

/** Each iteration doubles the correct digits; the flattest ellipse allowed needs seven. */
const MEAN_ITERATION_COUNT = 10;

const QUADRANT_SEGMENT_COUNT = 1024;

/** The exact perimeter, by the arithmetic-geometric mean of the semi-axes. */
export function calculateEllipsePerimeter(semiAxisA: number, semiAxisB: number): number {
  let arithmeticMean = semiAxisA;
  let geometricMean = semiAxisB;
  let sum = (semiAxisA ** 2 + semiAxisB ** 2) / 2;
  for (let iteration = 0; iteration < MEAN_ITERATION_COUNT; iteration++) {
    sum -= 2 ** iteration * ((arithmeticMean - geometricMean) / 2) ** 2;
    [arithmeticMean, geometricMean] = [
      (arithmeticMean + geometricMean) / 2,
      Math.sqrt(arithmeticMean * geometricMean),
    ];
  }
  return (2 * Math.PI * sum) / arithmeticMean;
}

/** The fraction of a curve that lies at `distance`, given the distances to its equal fractions. */
function findFraction(distances: number[], distance: number): number {
  let low = 0;
  let high = distances.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if ((distances[middle] ?? 0) <= distance) low = middle;
    else high = middle;
  }
  const [start = 0, end = 0] = distances.slice(low, high + 1);
  return (low + (distance - start) / (end - start)) / (distances.length - 1);
}

/** Negates without producing -0. */
function negateNumber(value: number): number {
  return 0 - value;
}

/** `count` points equally spaced along an ellipse, counterclockwise from (`semiAxisA`, 0). */
export function divideEllipse(semiAxisA: number, semiAxisB: number, count: number): Point[] {
  const quadrant = createEllipticalArch(semiAxisA, semiAxisB).getPoint;
  const distances = accumulateLengths(divideCurve(quadrant, QUADRANT_SEGMENT_COUNT));
  const quadrantLength = distances.at(-1) ?? 0;

  return Array.from({ length: count }, (_value, index) => {
    // Each point mirrors one in the first quadrant, so that opposite points match exactly.
    const upperIndex = Math.min(index, count - index);
    const quadrantsFromCrown = (count - 4 * upperIndex) / count;
    const distance = Math.abs(quadrantsFromCrown) * quadrantLength;
    const { x, y } = quadrant(findFraction(distances, distance));
    return {
      x: quadrantsFromCrown < 0 ? negateNumber(x) : x,
      y: index > upperIndex ? negateNumber(y) : y,
    };
  });
}
