import fc from 'fast-check';

import { MAX_PITCH } from '../../src/constants/limits';
import type { Quantities } from '../../src/models/Calculation';
import type { Vector3 } from '../../src/models/Geometry';
import { prefixKey } from '../../src/modules/calculators/engine/sideKeys';
import {
  asinDegrees,
  atan2Degrees,
  atanDegrees,
  cosDegrees,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  sinDegrees,
} from '../../src/modules/geometry';

export const UP: Vector3 = { x: 0, y: 0, z: 1 };

/** In hundredths of a degree. */
export function createAngleArbitrary(minimum: number, maximum: number) {
  return fc
    .integer({ min: Math.ceil(100 * minimum), max: Math.floor(100 * maximum) })
    .map((hundredths) => hundredths / 100);
}

export const pitchArbitrary = createAngleArbitrary(1, MAX_PITCH);

/** A roof plane through the origin, as unit vectors. */
export interface RoofVectors {
  /** Along the wall, away from the corner. */
  eave: Vector3;
  /** Level and square to the wall, into the building. */
  inward: Vector3;
  /** Up a common rafter. */
  rafter: Vector3;
  normal: Vector3;
}

function createLevelVector(bearing: number): Vector3 {
  return { x: cosDegrees(bearing), y: sinDegrees(bearing), z: 0 };
}

function orientVector(vector: Vector3, reference: Vector3): Vector3 {
  return normalizeVector(scaleVector(vector, getDotProduct(vector, reference) < 0 ? -1 : 1));
}

function createRoof(pitch: number, eaveBearing: number, inwardBearing: number): RoofVectors {
  const eave = createLevelVector(eaveBearing);
  const inward = createLevelVector(inwardBearing);
  const rafter = { ...scaleVector(inward, cosDegrees(pitch)), z: sinDegrees(pitch) };
  return { eave, inward, rafter, normal: orientVector(getCrossProduct(eave, rafter), UP) };
}

/** Two roof planes over walls that leave the origin along the x axis and at `cornerAngle` to it. */
export function createCornerRoofs(firstPitch: number, secondPitch: number, cornerAngle: number) {
  return {
    first: createRoof(firstPitch, 0, 90),
    second: createRoof(secondPitch, cornerAngle, cornerAngle - 90),
  };
}

/** The axes of a timber with plumb sides that lies where `roof` meets another plane. */
export function createHipAxes(roof: RoofVectors, otherNormal: Vector3) {
  const length = orientVector(getCrossProduct(roof.normal, otherNormal), UP);
  const side = orientVector(getCrossProduct(length, UP), roof.eave);
  return { length, side, top: orientVector(getCrossProduct(side, length), UP) };
}

/**
 * The line that a cutting plane leaves on the face spanned by `reference` and `toward`, as its angle
 * from `reference`, positive toward `toward`.
 */
export function measureTrace(planeNormal: Vector3, reference: Vector3, toward: Vector3): number {
  const trace = getCrossProduct(planeNormal, getCrossProduct(reference, toward));
  return atanDegrees(getDotProduct(trace, toward) / getDotProduct(trace, reference));
}

/** The tilt from square of a blade in the cutting plane, with the saw riding on the given face. */
export function measureBevel(planeNormal: Vector3, faceNormal: Vector3): number {
  return asinDegrees(getDotProduct(planeNormal, faceNormal));
}

export function reverseVector(vector: Vector3): Vector3 {
  return scaleVector(vector, -1);
}

/** The hip corner angles of `roof`'s side, by unprefixed output key, from the planes alone. */
export function measureCornerAngles(roof: RoofVectors, otherNormal: Vector3) {
  const { eave, inward, rafter, normal } = roof;
  const hip = createHipAxes(roof, otherNormal);
  const hipRun = normalizeVector({ ...hip.length, z: 0 });
  const down = reverseVector(hip.top);
  // The angle between two plumb planes, past 90° once the hip leans past square.
  const measurePlumbBevel = (first: Vector3, second: Vector3) => 90 - measureBevel(first, second);
  return {
    planAngle: atan2Degrees(getDotProduct(hip.length, inward), getDotProduct(hip.length, eave)),
    hipPlumbAngle: measureTrace(hipRun, down, reverseVector(hip.length)),
    hipLevelAngle: measureTrace(UP, down, hip.length),
    backingAngle: measureTrace(normal, hip.side, down),
    hipSideCutAngle: measureTrace(eave, hip.length, reverseVector(hip.side)),
    hipSawBevelAngle: measurePlumbBevel(hipRun, eave),
    commonPlumbAngle: measureTrace(inward, normal, rafter),
    commonLevelAngle: measureTrace(UP, normal, reverseVector(rafter)),
    jackSideCutAngle: measureTrace(hip.side, rafter, eave),
    jackSawBevelAngle: measurePlumbBevel(hip.side, reverseVector(inward)),
    sheathingAngle: atan2Degrees(
      getDotProduct(hip.length, rafter),
      getDotProduct(hip.length, eave),
    ),
  };
}

const SHARED_KEYS = ['hipPlumbAngle', 'hipLevelAngle'];

/** The measured angles that differ from `values`, whose keys have the side's `prefix`. */
export function listMismatches(values: Quantities, measured: Quantities, prefix = '') {
  return Object.entries(measured)
    .map(([name, expected]) => {
      const key = prefix === '' || SHARED_KEYS.includes(name) ? name : prefixKey(prefix, name);
      return { key, expected, actual: values[key] ?? NaN };
    })
    .filter(({ expected, actual }) => !(Math.abs(actual - expected) < 1e-5));
}
