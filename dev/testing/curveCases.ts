import fc from 'fast-check';

import type { CalculationRequest, Quantities } from '../../src/models/Calculation';
import type { Point } from '../../src/models/Geometry';
import { DEFAULT_SETTINGS, type UnitSystem } from '../../src/models/Settings';
import { describeMessage, getVariant, validateRequest } from '../../src/modules/calculators';

/** From 1" to 100', in sixteenths. */
export const lengthArbitrary = fc.integer({ min: 16, max: 19200 }).map((ticks) => ticks / 16);

/** From 0.01 to 1. */
export const fractionArbitrary = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100);

export const stepCountArbitrary = fc.integer({ min: 2, max: 200 });

export function createRequest(
  calculatorId: string,
  inputs: Quantities,
  variant?: string,
): CalculationRequest {
  return { calculatorId, variant, inputs, unitSystem: 'imperialFraction' };
}

/** The text of each refusal, by the key of the field that shows it. */
export function describeRefusals(
  request: CalculationRequest,
  unitSystem: UnitSystem = 'imperialFraction',
): Record<string, string> {
  const { definition } = getVariant(request);
  const settings = { ...DEFAULT_SETTINGS, unitSystem };
  return Object.fromEntries(
    validateRequest(request).map((error) => [
      error.inputKey,
      describeMessage(definition, error, settings),
    ]),
  );
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The length of a fine polyline through `getPoint`, from the parameter `start` to `end`. */
export function measureFinePolyline(
  getPoint: (parameter: number) => Point,
  [start, end]: [number, number],
  segmentCount = 20000,
): number {
  const stepSize = (end - start) / segmentCount;
  let length = 0;
  let previous = getPoint(start);
  for (let index = 1; index <= segmentCount; index++) {
    const point = getPoint(start + index * stepSize);
    length += measureDistance(previous, point);
    previous = point;
  }
  return length;
}

/** The circle through three points, from the perpendicular bisectors of two chords. */
export function findCircle(a: Point, b: Point, c: Point): { center: Point; radius: number } {
  const [bx, by, cx, cy] = [b.x - a.x, b.y - a.y, c.x - a.x, c.y - a.y];
  const determinant = 2 * (bx * cy - by * cx);
  const center = {
    x: a.x + (cy * (bx ** 2 + by ** 2) - by * (cx ** 2 + cy ** 2)) / determinant,
    y: a.y + (bx * (cx ** 2 + cy ** 2) - cx * (bx ** 2 + by ** 2)) / determinant,
  };
  return { center, radius: measureDistance(center, a) };
}

/** The largest magnitude among `errors`. It is NaN if any is, and so fails every comparison. */
export function findLargestError(errors: number[]): number {
  return errors.length > 0 ? Math.max(...errors.map(Math.abs)) : NaN;
}
