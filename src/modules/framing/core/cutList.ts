import { STOCK_LENGTHS } from '../../../constants/framing';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type {
  Birdsmouth,
  CutListEntry,
  EndCut,
  LengthBasis,
  Member,
  PieceOutlines,
} from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { asinDegrees, atan2Degrees, getDotProduct } from '../../geometry';
import { getUnitFamily } from '../../units';
import {
  type Facet,
  findLongPoint,
  listFacets,
  measureCheek,
  measureLevelCutDrops,
} from './measureEnd';
import { buildOutlines } from './outlines';
import { type End, findHand, getEndStations } from './stock';

/** The members of one mark. */
type Pieces = [Member, ...Member[]];

/** The shortest length sold that holds `length`. */
export function selectStockLength(length: number, unitSystem: UnitSystem): number {
  const { shortest, step } = STOCK_LENGTHS[getUnitFamily(unitSystem)];
  return shortest + step * Math.max(0, Math.ceil((length - shortest - LENGTH_TOLERANCE) / step));
}

/** Along the top edge, from the long point of the head to the heel line or else to the foot. */
export function measureCutLength(member: Member): number {
  const getLongPoint = (end: End) => findLongPoint(listFacets(member, end), end).station;
  return getLongPoint('head') - (member.birdsmouth ? 0 : getLongPoint('foot'));
}

function measureEndCut(member: Member, end: End, facets: Facet[], headStation: number): EndCut {
  const { left, right } = getEndStations(member, end);
  const longPoint = findLongPoint(facets, end);
  return {
    cheeks: facets.map((facet) => measureCheek(member, facet)),
    longPointMark: headStation - longPoint.station,
    longPointOffset: member.thickness / 2 - longPoint.sideOffset,
    leftMark: headStation - left,
    rightMark: headStation - right,
    levelCutDrops: measureLevelCutDrops(member, facets),
  };
}

function measureBirdsmouth(member: Member, { seatLine }: PieceOutlines): Birdsmouth | undefined {
  if (!member.birdsmouth) return undefined;
  const [corner, seatEnd] = seatLine ?? [];
  return {
    heightAbovePlate: member.origin.z - member.birdsmouth.plateHeight,
    seatLength: corner && seatEnd ? Math.hypot(seatEnd.x - corner.x, seatEnd.y - corner.y) : 0,
    tailRipDepth: member.birdsmouth.tailDepth,
  };
}

function measureEdgeBevel({ edgeCuts = [], across }: Member): CutListEntry['edgeBevel'] {
  const [edgeCut] = edgeCuts;
  if (!edgeCut || edgeCuts.length > 1) return undefined;
  const lean = getDotProduct(edgeCut.normal, across);
  return { sawBevelAngle: asinDegrees(Math.abs(lean)), shortFace: lean > 0 ? 'left' : 'right' };
}

function getLengthBasis(member: Member, endCuts: EndCut[]): LengthBasis {
  if (member.birdsmouth) return 'longPointToHeel';
  if (member.kind === 'tailJack') return 'longPointToTail';
  const isSquare = endCuts.every(({ cheeks }) =>
    cheeks.every(({ line, shortFace }) => line === 'square' && !shortFace),
  );
  return isSquare ? 'endToEnd' : 'longPointToLongPoint';
}

/** The side view of one member, as in its cut list entry but with x measured from its origin. */
export function outlineMember(member: Member): PieceOutlines {
  return buildOutlines(member, [...listFacets(member, 'head'), ...listFacets(member, 'foot')], 0);
}

/** Measures one piece for all, and counts the hands. */
export function measurePieces(pieces: Pieces, unitSystem: UnitSystem): CutListEntry {
  // A symmetric piece is its own mirror image, so none of its mark has a hand.
  const hands = findHand(pieces[0]) ? pieces.map(findHand) : [];
  const member = pieces[hands.indexOf('right')] ?? pieces[0];
  const headFacets = listFacets(member, 'head');
  const footFacets = listFacets(member, 'foot');
  const headStation = findLongPoint(headFacets, 'head').station;
  const head = measureEndCut(member, 'head', headFacets, headStation);
  const foot = measureEndCut(member, 'foot', footFacets, headStation);
  const outlines = buildOutlines(member, [...headFacets, ...footFacets], headStation);
  const stations = outlines.face.map(({ x }) => x);
  const blankLength = Math.max(...stations) - Math.min(...stations);
  const cutLength = member.birdsmouth ? headStation : foot.longPointMark;
  const shortPointMark = Math.max(head.leftMark, head.rightMark);
  const { axis } = member;
  return {
    mark: member.mark,
    kind: member.kind,
    label: member.label,
    thickness: member.thickness,
    depth: member.depth,
    quantity: pieces.length,
    leftCount: hands.filter((hand) => hand === 'left').length,
    rightCount: hands.filter((hand) => hand === 'right').length,
    hand: hands.includes('right') ? 'right' : hands[0],
    slopeAngle: atan2Degrees(axis.z, Math.hypot(axis.x, axis.y)),
    roofPitch: member.roofPitch,
    lineLength: member.lineLength,
    cutLength,
    lengthBasis: getLengthBasis(member, [head, foot]),
    shortPointLength: shortPointMark > LENGTH_TOLERANCE ? cutLength - shortPointMark : undefined,
    tailLength: Math.max(0, foot.longPointMark - cutLength),
    overallLength: foot.longPointMark,
    blankLength,
    stockLength: selectStockLength(blankLength, unitSystem),
    head,
    foot,
    birdsmouth: measureBirdsmouth(member, outlines),
    edgeBevel: measureEdgeBevel(member),
    needsWallRelief: member.relief !== undefined,
    outlines,
  };
}

/** In the order that the marks first appear. */
export function groupByMark(members: Member[]): Pieces[] {
  const piecesByMark = new Map<string, Pieces>();
  for (const member of members) {
    const pieces = piecesByMark.get(member.mark);
    if (pieces) pieces.push(member);
    else piecesByMark.set(member.mark, [member]);
  }
  return [...piecesByMark.values()];
}
