import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { LayoutRun } from '../../../models/Member';
import { listPlateRuns, listSupportMarks } from '../../framing';
import { cosDegrees } from '../../geometry';
import type { DormerFrame } from './frameDormer';

/** Up the main roof from the dormer's face, to each jack that has none of `supportMarks`. */
function listMainRoofMarks({ site, members }: DormerFrame, supportMarks: LayoutRun['marks']) {
  const markedJacks = new Set(supportMarks.map(({ mark }) => mark));
  return members
    .filter(({ kind, mark, origin }) => kind === 'jack' && origin.x > 0 && !markedJacks.has(mark))
    .map(({ mark, origin, thickness }) => ({
      mark,
      distance: (origin.y - thickness / 2) / cosDegrees(site.main.pitch),
    }));
}

/** The two sides are mirror images, so the right side's marks serve both. */
export function listLayoutRuns(dormer: DormerFrame): LayoutRun[] {
  const { members } = dormer;
  const { right } = dormer.site;
  const ridge = members.find(({ kind }) => kind === 'ridge');
  const support = members.find(({ kind }) => kind === 'valley' || kind === 'sleeper');
  const supportMarks = support ? listSupportMarks(support, right.supportFace, 'head', members) : [];
  const runs = [
    ...listPlateRuns({ title: 'Plates', note: LAYOUT_NOTES.dormerFace }, right.roofPlane, members),
    {
      title: 'Ridge',
      note: LAYOUT_NOTES.dormerFace,
      marks: ridge ? listSupportMarks(ridge, right.ridgeFace, 'foot', members) : [],
    },
    {
      title: support?.kind === 'sleeper' ? 'Sleepers' : 'Valleys',
      note: LAYOUT_NOTES.valley,
      marks: supportMarks,
    },
    {
      title: 'Main roof',
      note: LAYOUT_NOTES.mainRoof,
      marks: listMainRoofMarks(dormer, supportMarks),
    },
  ];
  return runs.filter(({ marks }) => marks.length > 0);
}
