import type { Face, Member } from '../../../models/Member';
import { cosDegrees, createPlumbPlane, sinDegrees, tanDegrees } from '../../geometry';
import {
  canBeCut,
  getBearingPlane,
  type JackSeries,
  placeHip,
  placeRafter,
  placeSkewedRafter,
} from '../core';
import { type BayPlanes, type BayRoofDesign, calculateHipSetback } from './bayPlanes';

export interface BayLineLengths {
  hipLength: number;
  wallRafterLength: number;
}

/** Places the hip, which runs through to the house, and the wall rafter that butts it. */
function placeSideBeams(
  design: BayRoofDesign,
  planes: BayPlanes,
  side: Face,
  lengths: BayLineLengths,
) {
  const { pitch, rafterDepth, hipThickness: thickness, hipDepth: depth } = design;
  const isLeft = side === 'left';
  const inwardSign = isLeft ? 1 : -1;
  const roofPlane = planes[side];
  // With no ledger line the two hips meet, and miter on the center line.
  const centerPlane = createPlumbPlane({ x: 0, y: 0 }, { x: inwardSign, y: 0 });
  const hip = placeHip(isLeft ? roofPlane : planes.front, isLeft ? planes.front : roofPlane, {
    mark: 'H',
    lineLength: lengths.hipLength,
    thickness,
    depth,
    head: [planes.house, centerPlane],
    rafterDepth,
  });
  const wallRafter = placeSkewedRafter(roofPlane, {
    mark: 'W',
    kind: 'wallRafter',
    label: 'Wall rafter',
    lineLength: lengths.wallRafterLength,
    thickness,
    depth,
    heel: isLeft ? roofPlane.from : roofPlane.to,
    direction: { x: inwardSign, y: 0 },
    edgeOffset: -inwardSign * thickness,
    foot: [roofPlane.eave],
    head: [getBearingPlane(hip, side)],
    tailPlumbDepth: rafterDepth / cosDegrees(pitch),
  });
  return { hip, wallRafter };
}

/**
 * One side of the bay. Its rafters step both ways from the perpendicular through the end of the
 * ledger line: toward the hip, and toward the wall rafter.
 */
export function placeBaySide(
  design: BayRoofDesign,
  planes: BayPlanes,
  side: Face,
  lengths: BayLineLengths,
) {
  const { pitch, projection, wallAngle, rafterThickness: thickness, rafterDepth: depth } = design;
  const roofPlane = planes[side];
  const { hip, wallRafter } = placeSideBeams(design, planes, side, lengths);
  const setback = calculateHipSetback(design);
  const position = side === 'left' ? roofPlane.wallLength - setback : setback;
  const lineLength = projection / cosDegrees(pitch);
  const series = {
    roofPlane,
    thickness,
    depth,
    startPosition: position,
    startLineLength: lineLength,
    spacing: design.rafterSpacing,
  };
  const hipJacks: JackSeries = { ...series, hip, markPrefix: 'SJ', sideLabel: 'Side' };

  // On a square bay, or nearly so, the wall rafter itself stands on that perpendicular.
  const wallClearance =
    projection / tanDegrees(wallAngle) - design.hipThickness / sinDegrees(wallAngle);
  if (wallClearance <= thickness)
    return { hip, wallRafter, sideRafters: [], jackSeries: [hipJacks] };

  const sideRafter: Member = placeRafter(roofPlane, {
    mark: 'S',
    kind: 'jack',
    label: 'Side rafter',
    lineLength,
    thickness,
    depth,
    position,
    head: [
      getBearingPlane(hip, side),
      getBearingPlane(wallRafter, side === 'left' ? 'right' : 'left'),
    ],
  });
  const wallJacks: JackSeries = { ...series, hip: wallRafter, markPrefix: 'WJ', sideLabel: 'Wall' };
  // On a shallow bay the hip stands almost on that perpendicular, and leaves this rafter no seat.
  const sideRafters = canBeCut(sideRafter) ? [sideRafter] : [];
  return { hip, wallRafter, sideRafters, jackSeries: [hipJacks, wallJacks] };
}
