import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { Frame, RoofPlane } from '../../../models/Frame';
import type { Member, Stock } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { cosDegrees, createPlumbPlane, solveHipCorner } from '../../geometry';
import {
  buildFrame,
  calculateSupportDepth,
  countJacks,
  countSteps,
  findCutLength,
  getBearingPlane,
  listDepthNotices,
  placeJacks,
  placePlates,
  placeRafter,
  placeRidge,
  selectStockDepth,
} from '../core';
import { type HipEnd, type JackNaming, placeHipEnd, placeRaisedPlate } from './hipEnd';
import { createHipRoofPlanes, type HipRoofDesign, type HipRoofPlanes } from './hipRoofPlanes';

export interface HipRoof extends Frame {
  planes: HipRoofPlanes;
  /** A length is absent when its piece cannot be cut. */
  cutLengths: Record<'common' | 'kingCommon' | 'hip' | 'ridge', number | undefined>;
}

type DepthInputs = Pick<HipRoofDesign, 'mainPitch' | 'adjacentPitch' | 'rafterDepth'>;

function calculateMinimumDepths({ mainPitch, adjacentPitch, rafterDepth }: DepthInputs) {
  const steepPitch = Math.max(mainPitch, adjacentPitch);
  const { hipPlumbAngle } = solveHipCorner(mainPitch, adjacentPitch, 90);
  return {
    hip: calculateSupportDepth(rafterDepth, steepPitch, hipPlumbAngle),
    ridge: calculateSupportDepth(rafterDepth, steepPitch),
  };
}

/** The typed depths, or else the smallest stock that covers the deepest plumb cut. */
export function resolveHipRoofDepths(
  given: DepthInputs & { hipDepth?: number; ridgeDepth?: number },
  unitSystem: UnitSystem,
): Pick<HipRoofDesign, 'hipDepth' | 'ridgeDepth'> {
  const minimums = calculateMinimumDepths(given);
  return {
    hipDepth: given.hipDepth ?? selectStockDepth(minimums.hip, unitSystem),
    ridgeDepth: given.ridgeDepth ?? selectStockDepth(minimums.ridge, unitSystem),
  };
}

/** The x of the end pairs of commons. Pairs that would overlap become one, in the middle. */
function locateEndPairs({ adjacentRun, buildingLength, rafterThickness }: HipRoofDesign) {
  if (buildingLength === undefined) return { first: adjacentRun, last: adjacentRun };
  const isMerged = buildingLength - 2 * adjacentRun < rafterThickness - LENGTH_TOLERANCE;
  const first = isMerged ? buildingLength / 2 : adjacentRun;
  return { first, last: buildingLength - first };
}

function placeContext(
  design: HipRoofDesign,
  planes: RoofPlane[],
  [left, right]: HipEnd[],
): Stock[] {
  const lowerPlanes = planes.map((roofPlane) => ({ ...roofPlane, plateHeight: 0 }));
  // In the order of `planes`: the hips where each wall starts and ends.
  const cornerHips = [
    [left?.hips[1], right?.hips[0]],
    [right?.hips[1], left?.hips[0]],
    left?.hips,
    right?.hips,
  ];
  const raisedPlates = planes.flatMap((roofPlane, index) =>
    roofPlane.plateHeight > LENGTH_TOLERANCE
      ? placeRaisedPlate(roofPlane, design.plateWidth, cornerHips[index] ?? [])
      : [],
  );
  return [...placePlates(lowerPlanes, design.plateWidth), ...raisedPlates];
}

function listCutListNotices(design: HipRoofDesign, isPairMoved: boolean): Notice[] {
  const minimums = calculateMinimumDepths(design);
  const infoCodes = [
    ...(design.buildingLength === undefined ? ['oneHipEnd'] : []),
    ...(isPairMoved ? ['endPairsMerged'] : []),
  ];
  return [
    ...infoCodes.map((code): Notice => ({ code, parameters: {}, level: 'info', scope: 'cutList' })),
    ...listDepthNotices('hip', design.hipDepth, minimums.hip),
    ...(design.ridgeThickness > 0
      ? listDepthNotices('ridge', design.ridgeDepth, minimums.ridge)
      : []),
  ];
}

export function frameHipRoof(
  design: HipRoofDesign,
  options: { hipLength: number; jackNaming: JackNaming; unitSystem: UnitSystem },
): HipRoof {
  const { mainRun, adjacentRun, rafterThickness, rafterSpacing, ridgeThickness } = design;
  const planes = createHipRoofPlanes(design);
  const { front, back, left, right } = planes;
  const roofPlanes = [front, back, left, ...(right ? [right] : [])];

  const pairs = locateEndPairs(design);
  const isPairMoved = Math.abs(pairs.first - adjacentRun) > LENGTH_TOLERANCE;
  const start = pairs.first - rafterThickness / 2;
  const end = right ? pairs.last + rafterThickness / 2 : front.wallLength;
  const ridgeSize = { thickness: ridgeThickness, depth: design.ridgeDepth };
  const ridge: Member = {
    ...placeRidge(front, { ...ridgeSize, run: mainRun, start, end }),
    mark: 'R',
    kind: 'ridge',
    label: 'Ridge',
    lineLength: Math.max(0, front.wallLength - 2 * adjacentRun),
  };
  const ridges = ridgeThickness > 0 ? [ridge] : [];

  const placeEnd = (before: RoofPlane, endPlane: RoofPlane, after: RoofPlane, x: number) => {
    const pairFace = createPlumbPlane({ x, y: 0 }, endPlane.inward);
    return placeHipEnd(design, { ...options, before, end: endPlane, after, pairFace });
  };
  const leftEnd = placeEnd(back, left, front, start);
  const ends = [leftEnd, ...(right ? [placeEnd(front, right, back, end)] : [])];
  const jackSeries = [
    ...ends.flatMap(({ mainJacks }) => mainJacks),
    ...ends.flatMap(({ adjacentJacks }) => adjacentJacks),
  ];

  const placeCommon = (roofPlane: RoofPlane, x: number) =>
    placeRafter(roofPlane, {
      mark: 'C',
      kind: 'common',
      label: 'Common',
      lineLength: mainRun / cosDegrees(design.mainPitch),
      thickness: rafterThickness,
      depth: design.rafterDepth,
      position: roofPlane === front ? x : roofPlane.wallLength - x,
      head: [getBearingPlane(ridge, roofPlane === front ? 'right' : 'left')],
    });
  const clearDistance = pairs.last - pairs.first - rafterThickness + 2 * LENGTH_TOLERANCE;
  const pairCount = pairs.last > pairs.first ? countSteps(clearDistance, rafterSpacing) + 2 : 1;
  const placePair = (_: unknown, index: number) => {
    const x = index === pairCount - 1 ? pairs.last : pairs.first + index * rafterSpacing;
    return [placeCommon(front, x), placeCommon(back, x)];
  };

  const endMembers = [
    ...ends.map(({ kingCommon }) => kingCommon),
    ...ends.flatMap(({ hips }) => hips),
  ];
  const listedRidges = right ? ridges : [];
  const jackCount = jackSeries.reduce((count, series) => count + countJacks(series), 0);
  const frame = buildFrame({
    roofPlanes,
    lumber: design,
    unitSystem: options.unitSystem,
    memberCount: 2 * pairCount + endMembers.length + jackCount + listedRidges.length,
    placeMembers: () => [
      ...Array.from({ length: pairCount }, placePair).flat(),
      ...endMembers,
      ...jackSeries.flatMap(placeJacks),
      ...listedRidges,
    ],
    context: [...placeContext(design, roofPlanes, ends), ...(right ? [] : ridges)],
    hasRoomForStock: Math.min(mainRun - ridgeThickness / 2, start) >= design.plateWidth,
    cutListNotices: listCutListNotices(design, isPairMoved),
  });

  // Merged pairs change these deductions, and the notice that says so comes with the cut list.
  const isExplained = !isPairMoved || frame.cutList.length > 0;
  const findEndCutLength = (member: Member) => (isExplained ? findCutLength(member) : undefined);
  return {
    ...frame,
    planes,
    cutLengths: {
      common: findCutLength(placeCommon(front, pairs.first)),
      kingCommon: findEndCutLength(leftEnd.kingCommon),
      hip: findEndCutLength(leftEnd.hips[0]),
      ridge: right && findEndCutLength(ridge),
    },
  };
}
