import { ANGLE_TOLERANCE } from '../../../constants/tolerances';
import type { Cheek, CutListEntry, EndCut } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { formatAngle, formatSquarePair } from '../../units';
import { describeSteepBevel } from './describeSteepBevel';

/** One setting of the saw. */
export interface SawCut {
  /** `Top cut, both cheeks`. */
  name: string;
  /** On the face, from square. */
  miter: string;
  /** Blade tilt from square. */
  bevel: string;
  /** On the top edge, from the length. Absent without a bevel. */
  sideCut: { text: string; squarePair: string } | undefined;
  /** How to cut a bevel that is over 45°. */
  bevelNote: string | undefined;
}

function isSameSetting(first: Cheek, second: Cheek): boolean {
  return (
    Math.abs(first.miterAngle - second.miterAngle) < ANGLE_TOLERANCE &&
    Math.abs(first.sawBevelAngle - second.sawBevelAngle) < ANGLE_TOLERANCE
  );
}

/** A side cut is measured from the length, so it follows the second figure, unlike a plumb cut. */
function describeSideCutPair(sideCutAngle: number, settings: DisplaySettings): string {
  const pair = formatSquarePair(sideCutAngle, settings);
  const [, secondFigure] = pair.split(' and ');
  return `${pair}, mark on the ${secondFigure}`;
}

function describeCheek(name: string, cheek: Cheek, settings: DisplaySettings): SawCut {
  return {
    name,
    miter: formatAngle(cheek.miterAngle, settings.angleFormat),
    bevel: formatAngle(cheek.sawBevelAngle, settings.angleFormat),
    sideCut: cheek.shortFace && {
      text: formatAngle(cheek.sideCutAngle, settings.angleFormat),
      squarePair: describeSideCutPair(cheek.sideCutAngle, settings),
    },
    bevelNote: describeSteepBevel(cheek.sawBevelAngle, settings),
  };
}

function nameCheek(cheek: Cheek, cheeks: Cheek[]): string {
  const { shortFace, line } = cheek;
  if (cheeks.some((other) => other.line !== line)) return `${line} line`;
  if (!shortFace) return 'flat';
  const isOnlyOneOnFace = cheeks.filter((other) => other.shortFace === shortFace).length === 1;
  return isOnlyOneOnFace ? `${shortFace} cheek` : `${shortFace} cheek ${cheeks.indexOf(cheek) + 1}`;
}

function describeEnd(endName: string, { cheeks }: EndCut, settings: DisplaySettings): SawCut[] {
  const [first, second] = cheeks;
  if (first && !second) {
    return [describeCheek(first.line === 'level' ? `${endName}, level` : endName, first, settings)];
  }
  if (first && second && cheeks.length === 2 && isSameSetting(first, second)) {
    return [describeCheek(`${endName}, both cheeks`, first, settings)];
  }
  return cheeks.map((cheek) =>
    describeCheek(`${endName}, ${nameCheek(cheek, cheeks)}`, cheek, settings),
  );
}

/** The words for a piece's two ends, by how it is measured and whether it slopes. */
export function nameEnds(entry: CutListEntry): { head: string; foot: string } {
  if (entry.slopeAngle < ANGLE_TOLERANCE) return { head: 'First end', foot: 'Other end' };
  const hasTail = entry.birdsmouth !== undefined || entry.lengthBasis === 'longPointToTail';
  return { head: 'Top cut', foot: hasTail ? 'Tail cut' : 'Bottom cut' };
}

/** The head's settings, then the foot's unless they are the same. */
export function describeSawCuts(entry: CutListEntry, settings: DisplaySettings): SawCut[] {
  const { head, foot } = entry;
  const names = nameEnds(entry);
  const hasSameEnds =
    head.cheeks.length === foot.cheeks.length &&
    head.cheeks.every((cheek) => foot.cheeks.every((other) => isSameSetting(cheek, other)));
  return hasSameEnds
    ? describeEnd('Both ends', head, settings)
    : [...describeEnd(names.head, head, settings), ...describeEnd(names.foot, foot, settings)];
}
