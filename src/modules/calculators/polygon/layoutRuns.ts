import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { LayoutRun } from '../../../models/Member';
import { listPlateRuns, listSupportMarks } from '../../framing';
import type { PolygonSolution } from './solver';

export function listPolygonLayoutRuns({ front, members }: PolygonSolution): LayoutRun[] {
  const hip = members.find(({ kind }) => kind === 'hip');
  return [
    ...listPlateRuns({ title: 'Each plate', note: LAYOUT_NOTES.plate }, front, members),
    {
      title: 'Hips, both faces',
      note: LAYOUT_NOTES.hip,
      marks: hip ? listSupportMarks(hip, 'left', 'head', members) : [],
    },
  ].filter(({ marks }) => marks.length > 0);
}
