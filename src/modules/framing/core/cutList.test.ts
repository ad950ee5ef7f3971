import { toPitch } from '../../../../dev/testing/roofArbitraries';
import { createPlane, createPlumbPlane } from '../../geometry';
import { createRoofPlane, placeRafter, placeStock, selectStockLength } from '.';
import { measurePieces } from './cutList';

// A 9/12 slope is a 3-4-5 triangle: 80" of run is 100" of rafter.
const PITCH = toPitch(9);
const ROOF_PLANE = createRoofPlane({
  from: { x: 0, y: 0 },
  to: { x: 100, y: 0 },
  pitch: PITCH,
  heightAbovePlate: 4.625,
  overhang: 16,
});
const RAFTER = {
  mark: 'J1',
  kind: 'jack',
  label: 'Jack',
  lineLength: 100,
  thickness: 1.5,
  depth: 5.5,
  position: 0,
};

const TOP = { x: 0, y: 80 };
const SQUARE_CUT = createPlumbPlane(TOP, { x: 0, y: 1 });
const LEFT_CHEEK = createPlumbPlane(TOP, { x: -1, y: 1 });
const RIGHT_CHEEK = createPlumbPlane(TOP, { x: 1, y: 1 });

function measureRafter(cuts) {
  return measurePieces([placeRafter(ROOF_PLANE, { ...RAFTER, ...cuts })], 'imperialFraction');
}

function getArea(polygon) {
  return polygon.reduce((sum, point, index) => {
    const previous = polygon.at(index - 1);
    return sum + (previous.x * point.y - point.x * previous.y) / 2;
  }, 0);
}

describe('a rafter with a plain plumb cut', () => {
  const entry = measureRafter({ head: [SQUARE_CUT] });

  test('is measured from the top cut to the heel line, with its tail apart', () => {
    expect(entry).toMatchObject({
      lengthBasis: 'longPointToHeel',
      cutLength: expect.closeTo(100),
      tailLength: expect.closeTo(20),
      overallLength: expect.closeTo(120),
    });
  });

  test('needs stock for the lean of its plumb cuts', () => {
    expect(entry.blankLength).toBeCloseTo(120 + 5.5 * 0.75, 9);
  });

  test('has the seat that its height above the plate leaves', () => {
    expect(entry.birdsmouth.seatLength).toBeCloseTo(3, 9);
  });

  test('has a face with the birdsmouth cut out', () => {
    expect(getArea(entry.outlines.face)).toBeCloseTo(120 * 5.5 - (3 * 2.25) / 2, 9);
  });

  test('has no hand and no short point', () => {
    expect(entry).toMatchObject({ leftCount: 0, rightCount: 0, shortPointLength: undefined });
  });
});

describe('a rafter with cheeks', () => {
  test('takes its hand from the face with the long point', () => {
    expect(measureRafter({ head: [RIGHT_CHEEK] })).toMatchObject({
      hand: 'left',
      head: { leftMark: expect.closeTo(0), rightMark: expect.closeTo(1.5 / 0.8) },
    });
  });

  test('has its long point on the center line between two cheeks', () => {
    const { head } = measureRafter({ head: [RIGHT_CHEEK, LEFT_CHEEK] });
    expect(head).toMatchObject({
      longPointOffset: expect.closeTo(0.75),
      cheeks: [{ shortFace: 'left' }, { shortFace: 'right' }],
    });
  });

  test('lists no cheek for a plane that misses the wood', () => {
    const distantCut = createPlumbPlane({ x: 0, y: 90 }, { x: 0, y: 1 });
    expect(measureRafter({ head: [LEFT_CHEEK, distantCut] }).head.cheeks).toHaveLength(1);
  });

  test('is measured between long points when both ends are cut', () => {
    const valleyFace = createPlumbPlane({ x: 0, y: 40 }, { x: 1, y: -1 });
    expect(measureRafter({ head: [SQUARE_CUT], foot: [valleyFace] })).toMatchObject({
      lengthBasis: 'longPointToLongPoint',
      cutLength: expect.closeTo((40 + 0.75) / 0.8),
    });
  });

  test('has a level cut, beveled at the pitch of the roof that it sits on', () => {
    const mainRoof = createPlane({ x: 0, y: 40, z: 34.625 }, { x: 1, y: 0, z: -1 });
    expect(measureRafter({ head: [SQUARE_CUT], foot: [mainRoof] }).foot.cheeks).toMatchObject([
      { line: 'level', miterAngle: expect.closeTo(90 - PITCH), sawBevelAngle: expect.closeTo(45) },
    ]);
  });
});

test('measures square-ended stock end to end', () => {
  const stock = placeStock({
    from: { x: 0, y: 0, z: 0 },
    to: { x: 30, y: 40, z: 0 },
    thickness: 1.5,
    depth: 7.25,
  });
  const ridge = { ...stock, mark: 'R', kind: 'ridge', label: 'Ridge', lineLength: 50 };
  expect(measurePieces([ridge], 'imperialFraction')).toMatchObject({
    lengthBasis: 'endToEnd',
    cutLength: expect.closeTo(50),
  });
});

test.each([
  [10, 96],
  [144, 144],
  [144.01, 168],
])('cuts %d" from %d" stock', (length, expected) => {
  expect(selectStockLength(length, 'imperialFraction')).toBe(expected);
});

test('cuts exactly 6.6 m from 6.6 m stock', () => {
  expect(selectStockLength(6600 / 25.4, 'metric') * 25.4).toBeCloseTo(6600, 6);
});
