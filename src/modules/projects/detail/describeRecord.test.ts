import { MAIN_ROOF } from '../../../../dev/storage/recordDrafts';
import type { CalcRecord } from '../../../models/CalcRecord';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { describeRecord } from './describeRecord';

const RECORD: CalcRecord = {
  ...MAIN_ROOF,
  id: 'main-roof',
  projectId: 'garage',
  note: '',
  createdAt: '2027-01-04T15:00:00.000Z',
  updatedAt: '2027-01-04T15:00:00.000Z',
};

test('gives the main inputs and the recomputed headline', () => {
  expect(describeRecord(RECORD, DEFAULT_SETTINGS)).toMatchObject({
    status: 'ok',
    inputs: [
      { label: 'Pitch', text: '6/12' },
      { label: 'Run', text: `12' 0"` },
    ],
    headline: { text: `13' 5"`, label: 'common' },
  });
});

test('follows the unit setting', () => {
  expect(describeRecord(RECORD, { ...DEFAULT_SETTINGS, unitSystem: 'metric' })).toMatchObject({
    headline: { text: '4089 mm' },
  });
});

test('names the input that no longer validates', () => {
  const record = { ...RECORD, inputs: { ...RECORD.inputs, run: 0 } };
  expect(describeRecord(record, DEFAULT_SETTINGS)).toMatchObject({
    status: 'invalid',
    problem: 'Run: Enter a value greater than 0',
  });
});

test.each([{ calculatorId: 'gambrel' }, { variant: 'gambrel' }])(
  'flags a record with %j as unsupported',
  (fields) => {
    expect(describeRecord({ ...RECORD, ...fields }, DEFAULT_SETTINGS).status).toBe('unsupported');
  },
);
