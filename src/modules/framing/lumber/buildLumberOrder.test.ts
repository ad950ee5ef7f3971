import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { buildLumberOrder } from '.';

const HIP_ROOF = { pitch: 26.565051177, run: 144, buildingLength: 432, overhang: 18 };

function orderRoof(inputs, unitSystem = 'imperialFraction') {
  const { cutList } = calculateValid({ calculatorId: 'equal-hip', inputs, unitSystem });
  const order = buildLumberOrder(cutList, unitSystem);
  return { cutList, order, patterns: order.flatMap(({ patterns }) => patterns) };
}

function checkRandomRoofs(check) {
  const inputs = fc.record({
    pitch: fc.integer({ min: 5, max: 70 }),
    run: fc.integer({ min: 30, max: 200 }),
    overhang: fc.integer({ min: 0, max: 30 }),
    rafterSpacing: fc.constantFrom(12, 16, 24),
  });
  const unitSystem = fc.constantFrom('imperialFraction', 'metric');
  fc.assert(
    fc.property(inputs, unitSystem, (...roof) => check(orderRoof(...roof))),
    { numRuns: 50 },
  );
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function getOrderedLength(order) {
  return sumValues(order.map(({ count, stockLength }) => count * stockLength));
}

function getUnnestedLength(cutList) {
  return sumValues(cutList.map(({ quantity, stockLength }) => quantity * stockLength));
}

test('cuts every piece exactly once', () => {
  checkRandomRoofs(({ cutList, patterns }) => {
    const orderedMarks = patterns.flatMap(({ count, marks }) => Array(count).fill(marks).flat());
    const neededMarks = cutList.flatMap(({ quantity, mark }) => Array(quantity).fill(mark));
    expect(orderedMarks.sort()).toEqual(neededMarks.sort());
  });
});

test('fits the outlines of its pieces on each stick, with a kerf between them', () => {
  checkRandomRoofs(({ cutList, patterns }) => {
    const measureOutline = (mark) => {
      const xs = cutList.find((entry) => entry.mark === mark).outlines.face.map(({ x }) => x);
      return Math.max(...xs) - Math.min(...xs);
    };
    const overfullPatterns = patterns.filter(
      ({ marks, stockLength }) =>
        sumValues(marks.map(measureOutline)) + (marks.length - 1) / 8 > stockLength + 1e-6,
    );
    expect(overfullPatterns).toEqual([]);
  });
});

test('cuts a piece only from a stick of its own size', () => {
  checkRandomRoofs(({ cutList, order }) => {
    const depthsByMark = Object.fromEntries(cutList.map(({ mark, depth }) => [mark, depth]));
    const mixedLines = order.filter(({ depth, patterns }) =>
      patterns.some(({ marks }) => marks.some((mark) => depthsByMark[mark] !== depth)),
    );
    expect(mixedLines).toEqual([]);
  });
});

test('never orders more than one stick a piece would', () => {
  checkRandomRoofs(({ cutList, order }) => {
    expect(getOrderedLength(order)).toBeLessThanOrEqual(getUnnestedLength(cutList) + 1e-6);
  });
});

test(`orders less for a 24' × 36' hip roof than one stick a piece would`, () => {
  const { cutList, order } = orderRoof(HIP_ROOF);
  expect(getOrderedLength(order)).toBeLessThan(getUnnestedLength(cutList));
});

test(`flags only the sticks that are longer than 24'`, () => {
  const { order } = orderRoof({ ...HIP_ROOF, run: 192 });
  const flaggedLines = order.filter(({ isOverlength }) => isOverlength);
  expect(flaggedLines.flatMap(({ patterns }) => patterns.map(({ marks }) => marks[0]))).toEqual([
    'H',
  ]);
});
