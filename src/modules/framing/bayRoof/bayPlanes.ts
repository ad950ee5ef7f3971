import type { RoofLumber } from '../../../models/Frame';
import type { Stock } from '../../../models/Member';
import { createPlumbPlane, tanDegrees } from '../../geometry';
import { createRoofPlane, placePlates } from '../core';

export interface BayRoofDesign extends RoofLumber {
  pitch: number;
  frontWidth: number;
  projection: number;
  wallAngle: number;
  overhang: number;
}

export type BayPlanes = ReturnType<typeof createBayPlanes>;

/** Along the front wall, from a corner to the point under the top of its hip. */
export function calculateHipSetback(
  design: Pick<BayRoofDesign, 'projection' | 'wallAngle'>,
): number {
  return design.projection * tanDegrees(design.wallAngle / 2);
}

/** The front wall is centered on the origin, and the house wall is at `y = projection`. */
export function createBayPlanes(design: BayRoofDesign) {
  const { frontWidth, projection, wallAngle } = design;
  const frontX = frontWidth / 2;
  const houseX = frontX + projection / tanDegrees(wallAngle);
  const [leftEnd, leftCorner] = [
    { x: -houseX, y: projection },
    { x: -frontX, y: 0 },
  ];
  const [rightCorner, rightEnd] = [
    { x: frontX, y: 0 },
    { x: houseX, y: projection },
  ];
  return {
    left: createRoofPlane({ ...design, from: leftEnd, to: leftCorner }),
    front: createRoofPlane({ ...design, from: leftCorner, to: rightCorner }),
    right: createRoofPlane({ ...design, from: rightCorner, to: rightEnd }),
    /** Its normal points into the house. */
    house: createPlumbPlane(leftEnd, { x: 0, y: 1 }),
  };
}

/** The three plates, with the side ones cut to the house wall. */
export function placeBayPlates(
  { left, front, right, house }: BayPlanes,
  plateWidth: number,
): Stock[] {
  return placePlates([left, front, right], plateWidth).map((plate, index) => ({
    ...plate,
    foot: index === 0 ? [house] : plate.foot,
    head: index === 2 ? [house] : plate.head,
  }));
}
