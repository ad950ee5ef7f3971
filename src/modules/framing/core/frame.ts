import { MAX_MEMBER_COUNT } from '../../../constants/limits';
import { LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { Notice } from '../../../models/Calculation';
import type { Frame, RafterLumber, RoofPlane } from '../../../models/Frame';
import type { Member, Stock } from '../../../models/Member';
import type { UnitSystem } from '../../../models/Settings';
import { groupByMark, measureCutLength, measurePieces } from './cutList';
import { listSeatNotices } from './seat';
import { getShortPointStation, hasLength } from './stock';

interface FramePlan {
  roofPlanes: RoofPlane[];
  lumber: RafterLumber & { rafterSpacing?: number };
  unitSystem: UnitSystem;
  /** Counted without placing any member, so that an oversized frame costs nothing. */
  memberCount: number;
  /** In the order of the cut list. */
  placeMembers: () => Member[];
  context: Stock[];
  /** False when the roof has a reason of its own that the stock is too large. */
  hasRoomForStock?: boolean;
  /** Kept only when there is a cut list. */
  cutListNotices?: Notice[];
}

/** Whether the cuts leave a whole piece, with wood above its birdsmouth and up the roof from it. */
export function canBeCut(member: Member): boolean {
  if (!hasLength(member)) return false;
  if (!member.birdsmouth) return true;
  return (
    member.origin.z - member.birdsmouth.plateHeight > LENGTH_TOLERANCE &&
    getShortPointStation(member) > LENGTH_TOLERANCE
  );
}

/** The cut length as a result, which is left out when the stock is too large for the roof. */
export function findCutLength(member: Member): number | undefined {
  return canBeCut(member) ? measureCutLength(member) : undefined;
}

/** Places the members and measures them, or says in a notice why the cut list is empty. */
export function buildFrame(plan: FramePlan): Frame {
  const { roofPlanes, lumber, context, hasRoomForStock = true, cutListNotices = [] } = plan;
  const seatNotices = listSeatNotices(
    lumber,
    roofPlanes.map(({ pitch }) => pitch),
  );
  const createEmptyFrame = (code: string, parameters: Notice['parameters']): Frame => ({
    roofPlanes,
    members: [],
    context: [],
    cutList: [],
    notices: [{ code, parameters, level: 'warning', scope: 'cutList' }, ...seatNotices],
  });

  if (plan.memberCount > MAX_MEMBER_COUNT) {
    return createEmptyFrame('tooManyMembers', { maximum: MAX_MEMBER_COUNT });
  }
  const fitsSpacing = lumber.rafterThickness <= (lumber.rafterSpacing ?? Infinity);
  const members = hasRoomForStock && fitsSpacing ? plan.placeMembers() : [];
  const pieceGroups = groupByMark(members);
  if (members.length === 0 || !pieceGroups.every(([piece]) => canBeCut(piece))) {
    return createEmptyFrame('stockTooLarge', {});
  }
  const cutList = pieceGroups.map((pieces) => measurePieces(pieces, plan.unitSystem));
  // At a vanishing pitch, a cut can lie parallel to its piece, which then has no measurable length.
  if (!cutList.every(({ cutLength }) => cutLength > 0))
    return createEmptyFrame('stockTooLarge', {});
  return { roofPlanes, members, context, cutList, notices: [...seatNotices, ...cutListNotices] };
}
