import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { atan2Degrees } from '../../geometry';
import { buildFigure, findViewId, getVariant } from '..';

const CORNERS = [
  { calculatorId: 'irregular-hip-angles', inputs: { mainPitch: 33, adjacentPitch: 45 } },
  { calculatorId: 'timber-angles', inputs: { mainPitch: 33, adjacentPitch: 45 } },
  { calculatorId: 'timber-angles', inputs: { mainPitch: 45, adjacentPitch: 33, cornerAngle: 165 } },
  { calculatorId: 'timber-angles', inputs: { mainPitch: 75, adjacentPitch: 2, cornerAngle: 10 } },
  { calculatorId: 'bay-angles', inputs: { pitch: 33 } },
  { calculatorId: 'bay-angles', inputs: { pitch: 20, sidePitch: 50 } },
];

function calculateCorner(corner) {
  return calculateValid({ ...corner, unitSystem: 'imperialFraction' });
}

function drawStick(calculation, key) {
  return buildFigure(calculation, 'stick', DEFAULT_SETTINGS, key).drawing;
}

function findAngleMark({ annotations }, key) {
  return annotations.find((annotation) => annotation.type === 'angle' && annotation.key === key);
}

function getDirection(start, end) {
  return atan2Degrees(end.y - start.y, end.x - start.x);
}

/** Counterclockwise from the reference line, from −180° to 180°. */
function measureRotation({ vertex, from, to }) {
  return ((getDirection(vertex, to) - getDirection(vertex, from) + 540) % 360) - 180;
}

test.each(CORNERS)('marks every angle of $calculatorId $inputs at its true size', (corner) => {
  const calculation = calculateCorner(corner);
  const angleKeys = getVariant(corner)
    .definition.outputs.filter(({ kind }) => kind === 'angle')
    .map(({ key }) => key);
  const mismarkedKeys = angleKeys.filter((key) => {
    const viewId = findViewId(calculation, key, 'stick');
    const mark = findAngleMark(
      buildFigure(calculation, viewId, DEFAULT_SETTINGS, key).drawing,
      key,
    );
    const error = mark && Math.abs(measureRotation(mark)) - Math.abs(calculation.values[key]);
    return !(Math.abs(error) < 1e-6);
  });
  expect(mismarkedKeys).toEqual([]);
});

test('names the face, the reference line and the side of a cheek', () => {
  const { annotations } = drawStick(calculateCorner(CORNERS[0]), 'adjacentHipSideCutAngle');
  expect(annotations.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Top of the hip', 'From this edge', 'Adjacent side']),
  );
});

test.each([
  ['hipPlumbAngle', -90],
  ['hipLevelAngle', 0],
])('slopes the stick so that the line of %s points at %d°', (key, expectedDirection) => {
  const { vertex, to } = findAngleMark(drawStick(calculateCorner(CORNERS[0]), key), key);
  expect(getDirection(vertex, to)).toBeCloseTo(expectedDirection);
});

test.each(['BackingAngle', 'HipSideCutAngle', 'PurlinFaceAngle'])(
  'turns a negative %s the opposite way from a positive one',
  (suffix) => {
    const calculation = calculateCorner(CORNERS[2]);
    const [positive, negative] = [`main${suffix}`, `adjacent${suffix}`].map((key) =>
      measureRotation(findAngleMark(drawStick(calculation, key), key)),
    );
    expect(Math.sign(negative)).toBe(-Math.sign(positive));
  },
);

test('shows the hip’s plumb cut while nothing is selected', () => {
  expect(findAngleMark(drawStick(calculateCorner(CORNERS[0])), 'hipPlumbAngle')).toBeDefined();
});
