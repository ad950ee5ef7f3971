import { subDays } from 'date-fns/subDays';

import type { Backup } from '../../src/models/Backup';
import type { CalcRecord } from '../../src/models/CalcRecord';
import type { Project } from '../../src/models/Project';

type SampleRecord = Pick<CalcRecord, 'name' | 'calculatorId' | 'inputs'> &
  Partial<Pick<CalcRecord, 'variant' | 'note'>>;

interface SampleProject {
  id: string;
  name: string;
  ageInDays: number;
  records: SampleRecord[];
}

function convertRiseToDegrees(risePer12: number): number {
  return (Math.atan(risePer12 / 12) * 180) / Math.PI;
}

const SAMPLE_PROJECTS: SampleProject[] = [
  {
    id: 'sample-garage',
    name: 'Garage',
    ageInDays: 0,
    records: [
      {
        name: 'Main roof',
        calculatorId: 'equal-hip',
        inputs: { pitch: convertRiseToDegrees(6), run: 144, buildingLength: 432, overhang: 18 },
        note: 'Crown up. Fascia stock arrives Friday.',
      },
      {
        name: 'Kitchen bay',
        calculatorId: 'bay-hip',
        inputs: { pitch: convertRiseToDegrees(8), frontWidth: 72, projection: 24 },
      },
    ],
  },
  {
    id: 'sample-lake-house',
    name: 'Lake house addition, north wing and the screened porch roofs',
    ageInDays: 3,
    records: [
      {
        name: 'Master bedroom hip over the existing stair wall, second pass',
        calculatorId: 'irregular-hip',
        inputs: {
          mainPitch: convertRiseToDegrees(8),
          adjacentPitch: convertRiseToDegrees(12),
          mainRun: 238.625,
          overhang: 16,
        },
        note: 'The east wall is 3/8" out of square, so check the run at both ends before cutting the pattern rafter. Raise the plate on the steep side first.\nOrder two extra 2×10s for the hips.',
      },
      // The run is over the limit on lengths, so this record is flagged.
      {
        name: 'Boathouse',
        calculatorId: 'equal-hip',
        inputs: { pitch: convertRiseToDegrees(5), run: 14400 },
      },
      {
        name: 'Entry vault',
        calculatorId: 'groin-vault',
        variant: 'gothic',
        inputs: { span: 96, arcRadius: 72 },
      },
      // No calculator has this id, as in a backup from a later release.
      { name: 'Barn', calculatorId: 'gambrel', inputs: { span: 360 } },
    ],
  },
  {
    id: 'sample-gazebo',
    name: 'Gazebo',
    ageInDays: 20,
    records: [
      {
        name: 'Octagon roof',
        calculatorId: 'octagon',
        inputs: { pitch: convertRiseToDegrees(8), run: 72, overhang: 12 },
      },
    ],
  },
  { id: 'sample-shed', name: 'Shed', ageInDays: 400, records: [] },
];

/** Fixed, so that loading the samples again finds the same content and adds nothing. */
const CREATED_AT = '2024-01-01T12:00:00.000Z';

function createTimestamps(ageInDays: number): Pick<Project, 'createdAt' | 'updatedAt'> {
  return { createdAt: CREATED_AT, updatedAt: subDays(new Date(), ageInDays).toISOString() };
}

/** Projects with long names, notes and flagged records, for the preview and screen tests. */
export const SAMPLE_BACKUP: Backup = {
  projects: SAMPLE_PROJECTS.map(({ id, name, ageInDays }) => ({
    id,
    name,
    ...createTimestamps(ageInDays),
  })),
  records: SAMPLE_PROJECTS.flatMap((project) =>
    project.records.map((record, index) => ({
      id: `${project.id}-${index}`,
      projectId: project.id,
      note: '',
      ...record,
      ...createTimestamps(project.ageInDays + 2 * index),
    })),
  ),
  bookmarks: [],
  favorites: [],
};
