import {
  findEdgesOffPlane,
  findGaps,
  findMismeasuredMembers,
  findOverlaps,
  findSeatsOffPlate,
} from './frameInvariants';
import { calculateRoof, toPitch } from './roofArbitraries';

const frame = calculateRoof('equal-hip', { pitch: toPitch(6), run: 48, overhang: 12 }).solution;
const ERROR = 1 / 64;

function changeFirstJack(getChanges) {
  const jack = frame.members.find(({ mark }) => mark === 'J1');
  const members = frame.members.map((member) =>
    member === jack ? { ...jack, ...getChanges(jack) } : member,
  );
  return { ...frame, members };
}

function lengthenFirstJack(distance) {
  return changeFirstJack(({ head }) => ({
    head: head.map((plane) => ({ ...plane, offset: plane.offset + distance })),
  }));
}

test('reports a jack that is 1/64" too long as an overlap', () => {
  expect(findOverlaps(lengthenFirstJack(ERROR))).toEqual([
    expect.stringMatching(/^H .* overlaps J1/),
  ]);
});

test('reports a jack that is 1/64" too short as a gap', () => {
  expect(findGaps(lengthenFirstJack(-ERROR))).toEqual([expect.stringMatching(/^J1/)]);
});

test('reports a jack that differs from the entry of its mark', () => {
  expect(findMismeasuredMembers(lengthenFirstJack(ERROR))).toContainEqual(
    expect.stringMatching(/^J1 .* cutLength/),
  );
});

test('reports a jack that stands 1/64" above the roof', () => {
  const changedFrame = changeFirstJack(({ origin }) => ({
    origin: { ...origin, z: origin.z + ERROR },
  }));
  expect(findEdgesOffPlane(changedFrame)).toEqual([expect.stringMatching(/^J1/)]);
});

test('reports a seat that is cut 1/64" above the plate', () => {
  const changedFrame = changeFirstJack(() => ({ birdsmouth: { plateHeight: ERROR } }));
  expect(findSeatsOffPlate(changedFrame)).toEqual([expect.stringMatching(/^J1/)]);
});
