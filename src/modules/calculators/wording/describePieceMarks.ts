import { ANGLE_TOLERANCE, LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { CutListEntry, EndCut } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { formatLength, formatSquarePair } from '../../units';
import { nameEnds } from './describeSawCuts';

/** One thing to lay out on the board. */
export interface PieceMark {
  label: string;
  hint: string;
  text: string;
}

interface LengthMark {
  label: string;
  hint: string;
  length: number;
}

function listBirdsmouthMarks({ birdsmouth, tailLength, overallLength }: CutListEntry) {
  if (!birdsmouth) return [];
  const marks: LengthMark[] = [
    {
      label: 'Height above plate',
      hint: 'Down the heel line from the top edge',
      length: birdsmouth.heightAbovePlate,
    },
    { label: 'Seat', hint: 'Level, in from the heel line', length: birdsmouth.seatLength },
  ];
  if (tailLength > LENGTH_TOLERANCE) {
    marks.push(
      { label: 'Tail', hint: 'Heel line to the tail’s long point', length: tailLength },
      { label: 'Overall', hint: 'Long point to the tail’s long point', length: overallLength },
    );
  }
  if (birdsmouth.tailRipDepth !== undefined && tailLength > LENGTH_TOLERANCE) {
    marks.push({
      label: 'Rip the tail to',
      hint: 'Square from the top edge, to match the other tails',
      length: birdsmouth.tailRipDepth,
    });
  }
  return marks;
}

/** Every mark along the top edge is taken from one point, so that the tape is hooked once. */
function describeHook(entry: CutListEntry): string {
  return `Along the top edge, from the ${nameEnds(entry).head.toLowerCase()}’s long point`;
}

/** The marks of an end with two cheeks, which no single length describes. */
function listCheekMarks(entry: CutListEntry, endName: string, end: EndCut): LengthMark[] {
  const { thickness } = entry;
  const isPointed =
    end.longPointOffset > LENGTH_TOLERANCE && end.longPointOffset < thickness - LENGTH_TOLERANCE;
  if (!isPointed || !end.cheeks.some(({ shortFace }) => shortFace)) return [];
  const hint = describeHook(entry);
  const isSymmetric = Math.abs(end.leftMark - end.rightMark) < LENGTH_TOLERANCE;
  const faceMarks = isSymmetric
    ? [{ label: `${endName}, both faces`, hint, length: end.leftMark }]
    : [
        { label: `${endName}, left face`, hint, length: end.leftMark },
        { label: `${endName}, right face`, hint, length: end.rightMark },
      ];
  if (Math.abs(end.longPointOffset - thickness / 2) < LENGTH_TOLERANCE) return faceMarks;
  const pointMark = {
    label: `${endName}, point`,
    hint: 'Across the top edge from the left face',
    length: end.longPointOffset,
  };
  return [...faceMarks, pointMark];
}

function listShortPointMarks(entry: CutListEntry): LengthMark[] {
  const { head, foot, birdsmouth, shortPointLength } = entry;
  const marks: LengthMark[] = [];
  if (head.cheeks.length === 1 && shortPointLength !== undefined) {
    const hint = birdsmouth ? 'To heel line' : 'To the long point of the far end';
    marks.push({ label: 'Short point', hint, length: shortPointLength });
  }
  const footShortFace = foot.cheeks[0]?.shortFace;
  if (foot.cheeks.length === 1 && footShortFace) {
    marks.push({
      label: `${nameEnds(entry).foot}, short point on the ${footShortFace}`,
      hint: describeHook(entry),
      length: Math.min(foot.leftMark, foot.rightMark),
    });
  }
  return marks;
}

function describeSquare({ slopeAngle }: CutListEntry, settings: DisplaySettings): PieceMark[] {
  if (slopeAngle < ANGLE_TOLERANCE || slopeAngle > 90 - ANGLE_TOLERANCE) return [];
  const text = formatSquarePair(slopeAngle, settings);
  const [rise, run] = text.split(' and ');
  return [{ label: 'Framing square', hint: `Plumb on the ${rise}, level on the ${run}`, text }];
}

/** Everything on a cut card besides the length and the saw's settings. */
export function describePieceMarks(entry: CutListEntry, settings: DisplaySettings): PieceMark[] {
  const names = nameEnds(entry);
  const lengthMarks = [
    ...listBirdsmouthMarks(entry),
    ...listShortPointMarks(entry),
    ...listCheekMarks(entry, names.head, entry.head),
    ...listCheekMarks(entry, names.foot, entry.foot),
  ];
  return [
    ...describeSquare(entry, settings),
    ...lengthMarks.map(({ label, hint, length }) => ({
      label,
      hint,
      text: formatLength(length, settings),
    })),
  ];
}
