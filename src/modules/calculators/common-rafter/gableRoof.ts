import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { Frame, RafterLumber, RoofPlane } from '../../../models/Frame';
import type { LayoutRun, Member } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import {
  buildFrame,
  calculateSupportDepth,
  countSteps,
  createRoofPlane,
  findCutLength,
  getBearingPlane,
  listDepthNotices,
  listPlateRuns,
  listSupportMarks,
  placePlates,
  placeRafter,
  placeRidge,
} from '../../framing';
import { cosDegrees } from '../../geometry';

interface GableRoofDesign extends RafterLumber {
  pitch: number;
  run: number;
  /** Without it, one pair of rafters is framed. */
  buildingLength?: number;
  overhang: number;
  rafterSpacing: number;
  ridgeThickness: number;
  ridgeDepth: number;
}

interface GableRoof extends Frame {
  front: RoofPlane;
  commonCutLength: number | undefined;
}

const ONE_PAIR_NOTICE: Notice = {
  code: 'onePair',
  parameters: {},
  level: 'info',
  scope: 'cutList',
};

/**
 * The end pairs are flush with the gables. The others are centered on multiples of the spacing, so
 * that sheathing joints land on them. Pairs that would overlap become one.
 */
function layOutPairs(
  { buildingLength, rafterSpacing, rafterThickness }: GableRoofDesign,
  wallLength: number,
) {
  const first = rafterThickness / 2;
  const last = wallLength - first;
  if (buildingLength === undefined || last - first < rafterThickness - LENGTH_TOLERANCE) {
    return { pairCount: 1, getCenter: () => wallLength / 2 };
  }
  const skippedCount = countSteps(first + rafterThickness, rafterSpacing);
  const stepCount = countSteps(last - rafterThickness + 2 * LENGTH_TOLERANCE, rafterSpacing);
  const pairCount = Math.max(0, stepCount - skippedCount) + 2;
  const getCenter = (index: number) => {
    if (index === 0) return first;
    return index === pairCount - 1 ? last : (index + skippedCount) * rafterSpacing;
  };
  return { pairCount, getCenter };
}

/** The front left corner is the origin, and the ridge runs along x. */
export function frameGableRoof(design: GableRoofDesign, unitSystem: UnitSystem): GableRoof {
  const { pitch, run, buildingLength, overhang, heightAbovePlate, ridgeThickness, ridgeDepth } =
    design;
  // A single pair stands on a piece of wall as long as its run, which is only drawn.
  const length = buildingLength ?? run;
  const slope = { pitch, heightAbovePlate, overhang };
  const front = createRoofPlane({ ...slope, from: { x: 0, y: 0 }, to: { x: length, y: 0 } });
  const back = createRoofPlane({
    ...slope,
    from: { x: length, y: 2 * run },
    to: { x: 0, y: 2 * run },
  });

  const ridge: Member = {
    ...placeRidge(front, {
      run,
      start: 0,
      end: length,
      thickness: ridgeThickness,
      depth: ridgeDepth,
    }),
    mark: 'R',
    kind: 'ridge',
    label: 'Ridge',
    lineLength: length,
  };
  const ridges = ridgeThickness > 0 ? [ridge] : [];
  const listedRidges = buildingLength === undefined ? [] : ridges;

  const placeCommon = (roofPlane: RoofPlane, x: number) =>
    placeRafter(roofPlane, {
      mark: 'C',
      kind: 'common',
      label: 'Common',
      lineLength: run / cosDegrees(pitch),
      thickness: design.rafterThickness,
      depth: design.rafterDepth,
      position: roofPlane === front ? x : length - x,
      head: [getBearingPlane(ridge, roofPlane === front ? 'right' : 'left')],
    });
  const { pairCount, getCenter } = layOutPairs(design, length);
  const placePair = (_: unknown, index: number) =>
    [front, back].map((roofPlane) => placeCommon(roofPlane, getCenter(index)));

  const minimumDepth = calculateSupportDepth(design.rafterDepth, pitch);
  const frame = buildFrame({
    roofPlanes: [front, back],
    lumber: design,
    unitSystem,
    memberCount: 2 * pairCount + listedRidges.length,
    placeMembers: () => [...Array.from({ length: pairCount }, placePair).flat(), ...listedRidges],
    context: [
      ...placePlates([front, back], design.plateWidth),
      ...(buildingLength === undefined ? ridges : []),
    ],
    hasRoomForStock:
      run - ridgeThickness / 2 >= design.plateWidth && length >= design.rafterThickness,
    cutListNotices: [
      ...(buildingLength === undefined ? [ONE_PAIR_NOTICE] : []),
      ...(ridgeThickness > 0 ? listDepthNotices('ridge', ridgeDepth, minimumDepth) : []),
    ],
  });
  return { ...frame, front, commonCutLength: findCutLength(placeCommon(front, 0)) };
}

export function listGableLayoutRuns({ front, members }: GableRoof): LayoutRun[] {
  const ridge = members.find(({ kind }) => kind === 'ridge');
  const runs = [
    ...listPlateRuns({ title: 'Plates', note: LAYOUT_NOTES.sidePlates }, front, members),
    {
      title: 'Ridge',
      note: LAYOUT_NOTES.ridge,
      marks: ridge ? listSupportMarks(ridge, 'right', 'foot', members) : [],
    },
  ];
  // A single pair has no layout.
  return runs.filter(({ marks }) => marks.length > 1);
}
