import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { Face, LayoutRun } from '../../../models/Member';
import { listPlateRuns, listSupportMarks } from '../core';
import type { HipRoof } from './frameHipRoof';

/** Front and back are the main sides. The ridge and both main plates hook at the left end. */
export function listHipRoofLayoutRuns({ planes, members }: HipRoof): LayoutRun[] {
  const ridge = members.find(({ kind }) => kind === 'ridge');
  // The first hip is at the back left corner, with the main side on its left.
  const hip = members.find(({ kind }) => kind === 'hip');
  const createHipRun = (title: string, face: Face) => ({
    title,
    note: LAYOUT_NOTES.hip,
    marks: hip ? listSupportMarks(hip, face, 'head', members) : [],
  });

  const mainRun = createHipRun('Hips, main side', 'left');
  const adjacentRun = createHipRun('Hips, adjacent side', 'right');
  const hasSameJacks = mainRun.marks[0]?.mark === adjacentRun.marks[0]?.mark;
  const endTitle = planes.right ? 'End plates' : 'End plate';

  const runs = [
    ...listPlateRuns(
      { title: 'Side plates', note: LAYOUT_NOTES.sidePlates },
      planes.front,
      members,
    ),
    ...listPlateRuns({ title: endTitle, note: LAYOUT_NOTES.plate }, planes.left, members),
    {
      title: 'Ridge',
      note: LAYOUT_NOTES.ridge,
      marks: ridge ? listSupportMarks(ridge, 'right', 'foot', members) : [],
    },
    ...(hasSameJacks ? [{ ...mainRun, title: 'Hips, both faces' }] : [mainRun, adjacentRun]),
  ];
  return runs.filter(({ marks }) => marks.length > 0);
}
