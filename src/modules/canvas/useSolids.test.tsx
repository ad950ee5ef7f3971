import { act, renderHook } from '@testing-library/react-native';

import { calculateRoof } from '../../../dev/testing/roofArbitraries';
import { buildSolids } from '../calculators';
import { useSolids } from './useSolids';

function calculateHipRoof(buildingLength: number) {
  return calculateRoof('equal-hip', { pitch: 30, run: 144, buildingLength });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('builds the solids of a usual roof in its first render', () => {
  const roof = calculateHipRoof(432);
  const { result } = renderHook(() => useSolids(roof));

  expect(result.current).toEqual(buildSolids(roof));
});

test('builds the solids of a large roof only after its first render', () => {
  const roof = calculateHipRoof(2400);
  const { result } = renderHook(() => useSolids(roof));
  expect(result.current).toEqual([]);

  act(() => jest.runAllTimers());

  expect(result.current).toEqual(buildSolids(roof));
});
