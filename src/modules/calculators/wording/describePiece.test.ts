import { calculateRoof, getEntry, toPitch } from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { describePiece } from '..';

const pitch = toPitch(8);
const bay = calculateRoof('bay-hip', { pitch, frontWidth: 72, projection: 30, overhang: 12 });

test('gives a single piece no hand in its quantity', () => {
  expect(describePiece(getEntry(bay, 'L'), DEFAULT_SETTINGS).quantity).toBe('1 piece');
});
