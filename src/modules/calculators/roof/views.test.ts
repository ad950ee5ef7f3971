import { calculateRoof, toPitch } from '../../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { buildFigure, findViewId, getVariant } from '..';
import { hasKey } from '../figures';

function calculateExample(calculatorId, changes = {}) {
  const { exampleInputs } = getVariant({ calculatorId }).definition;
  return calculateRoof(calculatorId, { ...exampleInputs, ...changes });
}

function draw(calculation, viewId, selectedKey) {
  return buildFigure(calculation, viewId, DEFAULT_SETTINGS, selectedKey).drawing;
}

describe.each(['equal-hip', 'irregular-hip', 'common-rafter', 'cut-in-dormer'])(
  '%s',
  (calculatorId) => {
    const roof = calculateExample(calculatorId);

    test('pictures every result', () => {
      const isPictured = (key) => hasKey(draw(roof, findViewId(roof, key, 'plan'), key), key);
      expect(Object.keys(roof.values).filter((key) => !isPictured(key))).toEqual([]);
    });

    test('keys one line of the plan to each piece', () => {
      const { shapes } = draw(roof, 'plan');
      const counts = roof.cutList.map(
        ({ mark }) => shapes.filter(({ keys }) => keys?.includes(mark)).length,
      );
      expect(counts).toEqual(roof.cutList.map(({ quantity }) => quantity));
    });

    test('draws the roof lines in the plan of a frame that cannot be built', () => {
      const emptyRoof = calculateExample(calculatorId, { rafterThickness: 20 });
      expect(draw(emptyRoof, 'plan').shapes.map(({ role }) => role)).toContain('beam');
    });
  },
);

test('draws one pair of commons in the elevation of a long gable', () => {
  const { shapes } = draw(calculateExample('common-rafter'), 'elevation');
  expect(shapes.filter(({ keys }) => keys?.includes('C'))).toHaveLength(2);
});

test('draws the corner of the birdsmouth on the corner of the plate', () => {
  const { shapes } = draw(calculateExample('equal-hip', { pitch: toPitch(10) }), 'detail');
  expect(shapes.find(({ role }) => role === 'stock').points).toContainEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});
