import { act, renderHook } from '@testing-library/react-native';

import { createBeam } from '../../../dev/drawings/createBeam';
import type { Solid } from '../../models/Geometry';
import { buildPartitionTree } from '../drawing';
import { usePartitionTree } from './usePartitionTree';

function createJoists(count: number): Solid[] {
  return Array.from({ length: count }, (_, index) =>
    createBeam({ x: index * 16, y: 0, z: 0 }, { x: index * 16, y: 144, z: 0 }, 2),
  );
}

function renderTree(solids: Solid[]) {
  return renderHook(usePartitionTree, { initialProps: solids });
}

test('orders a small frame in its first render', () => {
  expect(renderTree(createJoists(20)).result.current).toBeDefined();
});

test('orders a frame of a usual size only after its first render', () => {
  const solids = createJoists(200);
  const { result } = renderTree(solids);
  expect(result.current).toBeUndefined();

  act(() => jest.runAllTimers());

  expect(result.current).toEqual(buildPartitionTree(solids));
});

test("never returns the previous frame's order for new solids", () => {
  const { result, rerender } = renderTree(createJoists(500));
  act(() => jest.runAllTimers());

  rerender(createJoists(501));

  expect(result.current).toBeUndefined();
});
