import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Plane } from '../../../models/Geometry';
import type { LumberSize, Member, Stock } from '../../../models/Member';
import { getRoofPoint, placeStock } from '../../framing';
import {
  createPlumbPlane,
  getCrossProduct,
  flipPlane,
  getMagnitude,
  movePoint,
  scaleVector,
  subtractVectors,
} from '../../geometry';
import type { DormerInputs } from './inputs';
import { createCrossPlane, type DormerSide, type DormerSite } from './site';

/** How much of the main roof is drawn around the dormer, and its sheathing, in inches. */
const MAIN_ROOF_MARGIN = 12;
const SHEATHING_THICKNESS = 0.5;

export function measureValleyLine({ peak, right }: DormerSite): number {
  return getMagnitude(subtractVectors(peak, right.valleyFoot));
}

/** Centered on the valley line, from the trimmer at the wall line to the ridge and the header. */
export function placeValley(
  inputs: DormerInputs,
  site: DormerSite,
  side: DormerSide,
  ridgeFace: Plane,
): Member {
  const stock = placeStock({
    from: side.valleyFoot,
    to: site.peak,
    thickness: inputs.hipThickness,
    depth: inputs.hipDepth,
    foot: [flipPlane(side.roofPlane.wall)],
    head: [ridgeFace, createCrossPlane(site.peak.y, 1)],
  });
  return {
    ...stock,
    mark: 'V',
    kind: 'valley',
    label: 'Valley',
    roofPitch: Math.min(inputs.mainPitch, inputs.dormerPitch),
    lineLength: measureValleyLine(site),
  };
}

/**
 * Flat on the main roof from `start` in y, with its outer edge on the valley line. That edge is its
 * top edge, and is beveled into the dormer's plane.
 */
export function placeSleeper(
  inputs: DormerInputs,
  site: DormerSite,
  side: DormerSide,
  start: number,
): Member {
  const { hipThickness: thickness, hipDepth: depth } = inputs;
  const { sign, valleyFoot, roofPlane } = side;
  const { normal } = site.main.surface;
  const stock = placeStock({
    from: movePoint(valleyFoot, normal, thickness / 2),
    to: movePoint(site.peak, normal, thickness / 2),
    up: scaleVector(getCrossProduct(subtractVectors(site.peak, valleyFoot), normal), sign),
    thickness,
    depth,
    foot: [roofPlane.eave, createCrossPlane(start, -1)],
    head: [createPlumbPlane(site.peak, roofPlane.inward)],
  });
  const identity = { mark: 'S', kind: 'sleeper', label: 'Sleeper' } as const;
  return {
    ...stock,
    ...identity,
    lineLength: measureValleyLine(site),
    edgeCuts: [roofPlane.surface],
  };
}

/** The boards that a notice asks for beside a sleeper that is narrower than `minimumWidth`. */
export function placeFillers(sleepers: Stock[], minimumWidth: number): Stock[] {
  return sleepers
    .filter(({ depth }) => depth < minimumWidth - LENGTH_TOLERANCE)
    .map((sleeper) => ({
      ...sleeper,
      origin: movePoint(sleeper.origin, sleeper.up, -sleeper.depth),
      depth: minimumWidth - sleeper.depth,
    }));
}

/** A strip of the main roof that runs up its slope past both ends of the dormer. */
function placeMainStrip(
  inputs: DormerInputs,
  site: DormerSite,
  x: number,
  size: LumberSize,
): Stock {
  const { setback, mainRun, dormerWidth } = inputs;
  const startRun = setback - MAIN_ROOF_MARGIN;
  const endRun = Math.min(mainRun, setback + site.peak.y + MAIN_ROOF_MARGIN);
  return placeStock({
    ...size,
    from: getRoofPoint(site.main, dormerWidth / 2 + x, startRun),
    to: getRoofPoint(site.main, dormerWidth / 2 + x, endRun),
    foot: [createCrossPlane(startRun - setback, -1)],
    head: [createCrossPlane(endRun - setback, 1)],
  });
}

/** The two trimmers and the header that frame the opening for valleys. */
export function placeOpening(inputs: DormerInputs, site: DormerSite): Stock[] {
  const { dormerWidth, rafterThickness: thickness, hipDepth: depth } = inputs;
  const getHeaderEnd = (x: number) => ({ x, y: site.peak.y + thickness / 2, z: site.peak.z });
  return [
    ...[1, -1].map((sign) =>
      placeMainStrip(inputs, site, (sign * (dormerWidth + thickness)) / 2, { thickness, depth }),
    ),
    placeStock({
      from: getHeaderEnd(-dormerWidth / 2),
      to: getHeaderEnd(dormerWidth / 2),
      thickness,
      depth,
    }),
  ];
}

/** The sheathing that sleepers lie on. */
export function placeDeck(inputs: DormerInputs, site: DormerSite): Stock {
  const width = inputs.dormerWidth + 2 * (inputs.overhang + MAIN_ROOF_MARGIN);
  return placeMainStrip(inputs, site, 0, { thickness: width, depth: SHEATHING_THICKNESS });
}
