import {
  calculateRoof,
  checkRandomFrames,
  getEntry,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { polygonArbitrary } from '../../../../dev/testing/roofCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { buildLayoutRuns, calculate, describeMessage, getVariant } from '..';

const GAZEBO = { pitch: toPitch(8), run: 72, overhang: 12 };

function checkRandomPolygons(check) {
  checkRandomFrames({ calculatorId: 'polygon' }, polygonArbitrary, check);
}

function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}

test('gives the slope of the hip that it places', () => {
  checkRandomPolygons(({ members }, { values }) => {
    const { axis } = members.find(({ kind }) => kind === 'hip');
    expect(values.hipPlumbAngle).toBeCloseTo(toDegrees(Math.asin(axis.z)), 6);
  });
});

test('gives half the angle between two roof planes as the backing', () => {
  checkRandomPolygons(({ roofPlanes }, { values }) => {
    const [first, second] = roofPlanes.map(({ surface }) => surface.normal);
    const cosine = first.x * second.x + first.y * second.y + first.z * second.z;
    expect(values.backingAngle).toBeCloseTo(toDegrees(Math.acos(cosine)) / 2, 6);
  });
});

test('gives the length of the walls that it places', () => {
  checkRandomPolygons(({ roofPlanes }, { values }) => {
    expect(values.sideLength).toBeCloseTo(roofPlanes.at(-1).wallLength, 6);
  });
});

test.each([
  ['span', 144],
  ['sideLength', 83.138438763],
  ['cornerRadius', 83.138438763],
])('finds the run of a hexagon from its %s', (key, value) => {
  const { values } = calculateRoof('polygon', { sideCount: 6, pitch: 30, [key]: value });
  expect(values.run).toBeCloseTo(72, 6);
});

test.each([2, 17, 0, -1, 4.5])('refuses %d sides', (sideCount) => {
  const request = { calculatorId: 'polygon', inputs: { ...GAZEBO, sideCount } };
  const [error] = calculate({ ...request, unitSystem: 'imperialFraction' }).errors;
  expect(describeMessage(getVariant(request).definition, error, DEFAULT_SETTINGS)).toBe(
    'Sides must be 3–16.',
  );
});

describe('an 8/12 octagon', () => {
  test('has a top miter of 22.5°', () => {
    expect(calculateRoof('octagon', GAZEBO).values.topMiterAngle).toBe(22.5);
  });

  test('has a backing of 12.26°, where the square corner’s formula gives 27.67°', () => {
    expect(calculateRoof('octagon', GAZEBO).values.backingAngle).toBeCloseTo(12.26, 2);
  });

  test('is laid out by cutting off corners whose diagonal is one side', () => {
    const { cornerCutOff, sideLength } = calculateRoof('octagon', GAZEBO).values;
    expect(Math.hypot(cornerCutOff, cornerCutOff)).toBeCloseTo(sideLength, 8);
  });

  test('has the cut list of a polygon with eight sides', () => {
    expect(calculateRoof('octagon', GAZEBO).cutList).toEqual(
      calculateRoof('polygon', { ...GAZEBO, sideCount: 8 }).cutList,
    );
  });

  test('has hips that bear square on the default post', () => {
    const { cheeks } = getEntry(calculateRoof('octagon', GAZEBO), 'H').head;
    expect(cheeks.map(({ sawBevelAngle }) => sawBevelAngle)).toEqual([0]);
  });

  test('has hips that miter against each other with no post', () => {
    const { cheeks } = getEntry(
      calculateRoof('octagon', { ...GAZEBO, kingPostWidth: 0 }),
      'H',
    ).head;
    expect(cheeks.map(({ sawBevelAngle }) => sawBevelAngle.toFixed(2))).toEqual(['67.50', '67.50']);
  });

  test('cuts J1 to the long point that the deduction formula gives', () => {
    const planAngle = (67.5 * Math.PI) / 180;
    const levelLength = 72 - (16 - 0.75) * Math.tan(planAngle) - 0.75 / Math.cos(planAngle);
    expect(getEntry(calculateRoof('octagon', GAZEBO), 'J1').cutLength).toBeCloseTo(
      (levelLength * Math.hypot(8, 12)) / 12,
      6,
    );
  });

  test('lays out its jacks either side of the center rafter', () => {
    const [plate] = buildLayoutRuns(calculateRoof('octagon', GAZEBO));
    expect(plate.marks.map(({ mark, distance }) => `${mark} ${distance.toFixed(2)}`)).toEqual([
      'J1 13.07',
      'C 29.07',
      'J1 45.07',
    ]);
  });
});
