import { calculateRoof, toPitch } from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { buildFigure, getVariant } from '..';

function calculateExample(calculatorId, changes = {}) {
  const { exampleInputs } = getVariant({ calculatorId }).definition;
  return calculateRoof(calculatorId, { ...exampleInputs, ...changes });
}

function drawFigure(calculation, viewId, selectedKey) {
  return buildFigure(calculation, viewId, DEFAULT_SETTINGS, selectedKey).drawing;
}

describe.each(['equal-hip', 'irregular-hip', 'common-rafter', 'cut-in-dormer'])(
  '%s',
  (calculatorId) => {
    const roof = calculateExample(calculatorId);

    test('keys one line of the plan to each piece', () => {
      const { shapes } = drawFigure(roof, 'plan');
      const counts = roof.cutList.map(
        ({ mark }) => shapes.filter(({ keys }) => keys?.includes(mark)).length,
      );
      expect(counts).toEqual(roof.cutList.map(({ quantity }) => quantity));
    });

    test('draws the roof lines in the plan of a frame that cannot be built', () => {
      const emptyRoof = calculateExample(calculatorId, { rafterThickness: 20 });
      expect(drawFigure(emptyRoof, 'plan').shapes.map(({ role }) => role)).toContain('beam');
    });
  },
);

test('draws one pair of commons in the elevation of a long gable', () => {
  const { shapes } = drawFigure(calculateExample('common-rafter'), 'elevation');
  expect(shapes.filter(({ keys }) => keys?.includes('C'))).toHaveLength(2);
});

test('marks the plan of a hip roof with no building length as of any length', () => {
  const roof = calculateRoof('equal-hip', { pitch: toPitch(6), run: 144 });
  expect(drawFigure(roof, 'plan').annotations.map(({ text }) => text)).toContain('Any length');
});

test('draws only the hip end of a long roof in its adjacent elevation', () => {
  const roof = calculateExample('irregular-hip', { buildingLength: 2400 });
  const { shapes } = drawFigure(roof, 'elevation', 'adjacentCommonLength');
  const farthestX = Math.max(...shapes.flatMap(({ points }) => points.map(({ x }) => x)));
  expect(farthestX).toBeLessThan(2 * roof.values.adjacentRun);
});

test('draws the corner of the birdsmouth on the corner of the plate', () => {
  const { shapes } = drawFigure(calculateExample('equal-hip', { pitch: toPitch(10) }), 'detail');
  expect(shapes.find(({ role }) => role === 'stock').points).toContainEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});
