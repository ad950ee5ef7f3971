import type { RoofLumber, RoofPlane } from '../../../models/Frame';
import type { Point } from '../../../models/Geometry';
import { tanDegrees } from '../../geometry';
import { createRoofPlane } from '../core';

/** A hip roof over a rectangle. The main sides run along the ridge, and the adjacent sides are its ends. */
export interface HipRoofDesign extends RoofLumber {
  mainPitch: number;
  adjacentPitch: number;
  mainRun: number;
  adjacentRun: number;
  /** Without it, only the left end is framed. */
  buildingLength?: number | undefined;
  overhang: number;
}

/** The front left corner is the origin, and the ridge runs along x. The lower plates are at z = 0. */
export interface HipRoofPlanes {
  front: RoofPlane;
  back: RoofPlane;
  left: RoofPlane;
  right: RoofPlane | undefined;
}

/** How far an unfinished roof is drawn past its hip end, as a fraction of the main run. */
const OPEN_END_RATIO = 0.5;

export function createHipRoofPlanes(design: HipRoofDesign): HipRoofPlanes {
  const { mainPitch, adjacentPitch, mainRun, buildingLength, overhang, heightAbovePlate } = design;
  const length = buildingLength ?? design.adjacentRun + mainRun * OPEN_END_RATIO;
  const span = 2 * mainRun;
  const shallowSlope = tanDegrees(Math.min(mainPitch, adjacentPitch));
  // A steeper tail falls farther over the same overhang, so its plate rises to keep the fascia level.
  const createSide = (from: Point, to: Point, pitch: number) => {
    const plateHeight = overhang * (tanDegrees(pitch) - shallowSlope);
    return createRoofPlane({ from, to, pitch, plateHeight, heightAbovePlate, overhang });
  };
  return {
    front: createSide({ x: 0, y: 0 }, { x: length, y: 0 }, mainPitch),
    back: createSide({ x: length, y: span }, { x: 0, y: span }, mainPitch),
    left: createSide({ x: 0, y: span }, { x: 0, y: 0 }, adjacentPitch),
    right:
      buildingLength === undefined
        ? undefined
        : createSide({ x: length, y: 0 }, { x: length, y: span }, adjacentPitch),
  };
}
