import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { LayoutRun, Member } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { calculateHipSlope } from '../../geometry';
import {
  buildFrame,
  calculateSupportDepth,
  countJacks,
  findCutLength,
  listDepthNotices,
  listPlateRuns,
  listSupportMarks,
  placeJacks,
} from '../core';
import { placeBayFront } from './bayFront';
import { type BayRoofDesign, createBayPlanes, placeBayPlates } from './bayPlanes';
import { type BayLineLengths, placeBaySide } from './baySide';

export type BayRoof = ReturnType<typeof frameBayRoof>;

/** The depths that cover the plumb cuts. Hips and wall rafters share a size. */
export function calculateBayDepths(
  design: Pick<BayRoofDesign, 'pitch' | 'wallAngle' | 'rafterDepth'>,
) {
  const { pitch, wallAngle, rafterDepth } = design;
  const flattestSlope = calculateHipSlope(pitch, Math.min(wallAngle, 90 - wallAngle / 2));
  return {
    hip: calculateSupportDepth(rafterDepth, pitch, flattestSlope),
    ledger: calculateSupportDepth(rafterDepth, pitch),
  };
}

export function frameBayRoof(
  design: BayRoofDesign,
  lengths: BayLineLengths,
  unitSystem: UnitSystem,
) {
  const planes = createBayPlanes(design);
  const left = placeBaySide(design, planes, 'left', lengths);
  const right = placeBaySide(design, planes, 'right', lengths);
  const front = placeBayFront(design, planes, [left.hip, right.hip]);
  const ledgers = front.ledger ? [front.ledger] : [];
  const beams = [left.hip, right.hip, left.wallRafter, right.wallRafter];
  const sideRafters = [...left.sideRafters, ...right.sideRafters];
  const jackSeries = [...front.jackSeries, ...left.jackSeries, ...right.jackSeries];
  const jackCount = jackSeries.reduce((total, series) => total + countJacks(series), 0);
  const depths = calculateBayDepths(design);

  // A front jack that straddles the end of the ledger has its center line on the ledger.
  const limitLineLength = (jack: Member): Member =>
    jack.kind === 'jack'
      ? { ...jack, lineLength: Math.min(jack.lineLength, front.commonLength) }
      : jack;

  const frame = buildFrame({
    roofPlanes: [planes.left, planes.front, planes.right],
    lumber: design,
    unitSystem,
    memberCount: front.commonCount + beams.length + sideRafters.length + jackCount + ledgers.length,
    placeMembers: () => [
      ...Array.from({ length: front.commonCount }, (_, index) => front.placeCommonAt(index)),
      ...beams,
      ...sideRafters,
      ...jackSeries.flatMap(placeJacks).map(limitLineLength),
      ...ledgers,
    ],
    context: placeBayPlates(planes, design.plateWidth),
    hasRoomForStock:
      design.projection > design.plateWidth &&
      design.rafterSpacing >= design.hipThickness + design.rafterThickness / 2,
    cutListNotices: [
      ...listDepthNotices('hip', design.hipDepth, depths.hip),
      ...ledgers.flatMap(({ depth }) => listDepthNotices('ledger', depth, depths.ledger)),
    ],
  });
  const cutLengths = {
    common: front.hasFullCommon ? findCutLength(front.placeCommonAt(0)) : undefined,
    hip: findCutLength(left.hip),
    wallRafter: findCutLength(left.wallRafter),
    ledger: front.ledger && findCutLength(front.ledger),
  };
  return { ...frame, planes, cutLengths };
}

/** The right side is given, because its wall starts at the front corner, where a tape can hook. */
export function listBayLayoutRuns({ planes, members }: BayRoof): LayoutRun[] {
  const listMarks = (mark: string, face: 'left' | 'right', hookEnd: 'head' | 'foot') => {
    const support = members.find((member) => member.mark === mark);
    return support ? listSupportMarks(support, face, hookEnd, members) : [];
  };
  return [
    ...listPlateRuns({ title: 'Front plate', note: LAYOUT_NOTES.plate }, planes.front, members),
    ...listPlateRuns({ title: 'Side plates', note: LAYOUT_NOTES.baySide }, planes.right, members),
    { title: 'Ledger', note: LAYOUT_NOTES.ledger, marks: listMarks('L', 'right', 'foot') },
    { title: 'Hips, front face', note: LAYOUT_NOTES.hip, marks: listMarks('H', 'right', 'head') },
    { title: 'Hips, side face', note: LAYOUT_NOTES.hip, marks: listMarks('H', 'left', 'head') },
    { title: 'Wall rafters', note: LAYOUT_NOTES.hip, marks: listMarks('W', 'right', 'head') },
  ].filter(({ marks }) => marks.length > 0);
}
