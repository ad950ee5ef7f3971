import type { RoofPlane } from '../../../models/Frame';
import type { Plane, Vector3 } from '../../../models/Geometry';
import type { Face } from '../../../models/Member';
import { createRoofPlane } from '../../framing';
import { tanDegrees } from '../../geometry';
import { calculateHeights, type DormerInputs } from './inputs';

/** One slope of the dormer, and its valley. */
export interface DormerSide {
  /** The sign of x on this side. */
  sign: 1 | -1;
  roofPlane: RoofPlane;
  /** Where the valley line crosses the wall line. */
  valleyFoot: Vector3;
  /** The faces of the ridge and of the valley or sleeper that this side's rafters bear on. */
  ridgeFace: Face;
  supportFace: Face;
}

/**
 * The origin is the middle of the dormer's face, level with the top of its plates. The main roof
 * rises along y.
 */
export interface DormerSite {
  /** Its surface passes through the top of the main wall. */
  main: RoofPlane;
  right: DormerSide;
  left: DormerSide;
  /** Where the dormer's ridge line meets the main roof. */
  peak: Vector3;
  /** The y at which the main roof is as high as the dormer's plates. */
  plateReach: number;
}

export function createSite(inputs: DormerInputs): DormerSite {
  const { mainPitch, dormerPitch: pitch, setback, wallHeight, heightAbovePlate, overhang } = inputs;
  const { dormerRise, faceHeight } = calculateHeights(inputs);
  const mainSlope = tanDegrees(mainPitch);
  const halfWidth = inputs.dormerWidth / 2;

  const createSide = (sign: 1 | -1): DormerSide => {
    const corner = { x: sign * halfWidth, y: 0 };
    const foot = { x: corner.x, y: (wallHeight + heightAbovePlate) / mainSlope };
    const [from, to] = sign > 0 ? [corner, foot] : [foot, corner];
    return {
      sign,
      roofPlane: createRoofPlane({ from, to, pitch, heightAbovePlate, overhang }),
      valleyFoot: { ...foot, z: heightAbovePlate },
      ridgeFace: sign > 0 ? 'right' : 'left',
      supportFace: sign > 0 ? 'left' : 'right',
    };
  };
  return {
    main: createRoofPlane({
      from: { x: -halfWidth, y: -setback },
      to: { x: halfWidth, y: -setback },
      pitch: mainPitch,
      plateHeight: -wallHeight - setback * mainSlope,
      heightAbovePlate: 0,
      overhang: 0,
    }),
    right: createSide(1),
    left: createSide(-1),
    peak: { x: 0, y: faceHeight / mainSlope, z: heightAbovePlate + dormerRise },
    plateReach: wallHeight / mainSlope,
  };
}

/** The plumb plane across the dormer at `y`, as the cut of an end that points along `sign` × y. */
export function createCrossPlane(y: number, sign: 1 | -1): Plane {
  return { normal: { x: 0, y: sign, z: 0 }, offset: sign * y };
}
