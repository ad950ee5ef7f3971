import { ANGLE_TOLERANCE, LENGTH_TOLERANCE } from '../../../constants/tolerances';
import type { CutListEntry, EndCut } from '../../../models/Member';
import type { DisplaySettings } from '../../../models/Settings';
import { formatAngle, formatHipSquarePair, formatLength, formatSquarePair } from '../../units';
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

/** The faces that an end with several cuts leaves short of its long point. */
function listFaceMarks(entry: CutListEntry, endName: string, end: EndCut): LengthMark[] {
  const hint = describeHook(entry);
  const isSymmetric = Math.abs(end.leftMark - end.rightMark) < LENGTH_TOLERANCE;
  const marks = isSymmetric
    ? [{ label: `${endName}, both faces`, hint, length: end.leftMark }]
    : [
        { label: `${endName}, left face`, hint, length: end.leftMark },
        { label: `${endName}, right face`, hint, length: end.rightMark },
      ];
  return marks.filter(({ length }) => Math.abs(length - end.longPointMark) > LENGTH_TOLERANCE);
}

/** Where two cheeks meet, when that is neither on a face nor on the center line. */
function listPointMarks({ thickness }: CutListEntry, endName: string, end: EndCut): LengthMark[] {
  const isImplied = [0, thickness / 2, thickness].some(
    (offset) => Math.abs(end.longPointOffset - offset) < LENGTH_TOLERANCE,
  );
  if (isImplied || end.cheeks.some(({ shortFace }) => !shortFace)) return [];
  const hint = 'Across the top edge from the left face';
  return [{ label: `${endName}, point`, hint, length: end.longPointOffset }];
}

function listLevelCutMarks({ levelCutDrops = { left: 0, right: 0 } }: EndCut): LengthMark[] {
  return Object.entries(levelCutDrops)
    .filter(([, length]) => length > LENGTH_TOLERANCE)
    .map(([face, length]) => ({
      label: `Level line, ${face} face`,
      hint: 'Down the lower end’s plumb line from the top edge',
      length,
    }));
}

/** The marks of an end with several cuts, which no single length describes. */
function listCheekMarks(entry: CutListEntry, endName: string, end: EndCut): LengthMark[] {
  if (end.cheeks.length < 2) return [];
  return [
    ...listFaceMarks(entry, endName, end),
    ...listPointMarks(entry, endName, end),
    ...listLevelCutMarks(end),
  ];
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

function describeSquare(
  { kind, slopeAngle, roofPitch }: CutListEntry,
  settings: DisplaySettings,
): PieceMark[] {
  // A sleeper lies flat on the main roof, so its slope gives none of its cuts.
  if (kind === 'sleeper') return [];
  if (slopeAngle < ANGLE_TOLERANCE || slopeAngle > 90 - ANGLE_TOLERANCE) return [];
  const text =
    roofPitch === undefined
      ? formatSquarePair(slopeAngle, settings)
      : formatHipSquarePair(slopeAngle, 'plumb', roofPitch, settings);
  const [rise, run] = text.split(' and ');
  return [{ label: 'Framing square', hint: `Plumb on the ${rise}, level on the ${run}`, text }];
}

function describeEdgeBevel({ edgeBevel }: CutListEntry, settings: DisplaySettings): PieceMark[] {
  if (!edgeBevel) return [];
  return [
    {
      label: 'Rip the top edge',
      hint: `Blade tilt from square, after the end cuts. The ${edgeBevel.shortFace} face ends up narrower, and faces the sky`,
      text: formatAngle(edgeBevel.sawBevelAngle, settings.angleFormat),
    },
  ];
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
    ...describeEdgeBevel(entry, settings),
  ];
}
