import { LAYOUT_NOTES } from '../../../constants/layoutNotes';
import type { RoofPlane } from '../../../models/Frame';
import type { Face, LayoutRun } from '../../../models/Member';
import { listPlateMarks, listSupportMarks } from '../core';
import type { HipRoof } from './frameHipRoof';

/** Front and back are the main sides. The ridge and both main plates hook at the left end. */
export function listHipRoofLayoutRuns({ planes, members }: HipRoof): LayoutRun[] {
  const createPlateRun = (title: string, note: string, roofPlane: RoofPlane) => ({
    title,
    note,
    marks: listPlateMarks(roofPlane, members),
  });
  const ridge = members.find(({ kind }) => kind === 'ridge');
  // The first hip is at the back left corner, with the main side on its left.
  const hip = members.find(({ kind }) => kind === 'hip');
  const createHipRun = (title: string, face: Face) => ({
    title,
    note: LAYOUT_NOTES.hip,
    marks: hip ? listSupportMarks(hip, face, 'head', members) : [],
  });

  const runs = [
    createPlateRun('Side plates', LAYOUT_NOTES.sidePlates, planes.front),
    createPlateRun(planes.right ? 'End plates' : 'End plate', LAYOUT_NOTES.plate, planes.left),
    {
      title: 'Ridge',
      note: LAYOUT_NOTES.ridge,
      marks: ridge ? listSupportMarks(ridge, 'right', 'foot', members) : [],
    },
    ...(planes.front.pitch === planes.left.pitch
      ? [createHipRun('Hips, both faces', 'left')]
      : [createHipRun('Hips, main side', 'left'), createHipRun('Hips, adjacent side', 'right')]),
  ];
  return runs.filter(({ marks }) => marks.length > 0);
}
