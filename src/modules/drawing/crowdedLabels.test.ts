import { listCoveredLines } from '../../../dev/drawings/layoutFaults';
import { calculateRoof, toPitch } from '../../../dev/testing/roofArbitraries';
import { DEFAULT_SETTINGS } from '../../models/Settings';
import { buildFigure, buildGuideFigure, getVariant } from '../calculators';
import { layoutFigure } from '.';

const CARD = { width: 358, height: 240 };
const LARGE_TEXT_GUIDE = { width: 288, height: 130, fontScale: 1.6 };
const SMALL_GUIDE = { width: 288, height: 112, fontScale: 1.2 };

describe.each(['common-rafter', 'equal-hip', 'octagon', 'bay-hip'])('%s', (calculatorId) => {
  test.each([1, 48])('keeps the label of a %d/12 pitch off the lines of its elevation', (rise) => {
    const { exampleInputs } = getVariant({ calculatorId }).definition;
    const roof = calculateRoof(calculatorId, { ...exampleInputs, pitch: toPitch(rise) });
    const layout = layoutFigure(buildFigure(roof, 'elevation', DEFAULT_SETTINGS), CARD);
    expect(listCoveredLines(layout, 'pitch')).toEqual([]);
  });
});

test.each(['irregular-hip-angles', 'timber-angles'])(
  'keeps “Adjacent pitch” off the corner of the %s guide at large text',
  (calculatorId) => {
    const request = { calculatorId, inputs: {}, unitSystem: 'imperialFraction' };
    const layout = layoutFigure(buildGuideFigure(request, 'adjacentPitch'), LARGE_TEXT_GUIDE);
    expect(listCoveredLines(layout, 'adjacentPitch')).toEqual([]);
  },
);

test('puts a label below a dimension line that it would hide', () => {
  const request = { calculatorId: 'equal-hip', inputs: {}, unitSystem: 'imperialFraction' };
  const { labels, paths } = layoutFigure(buildGuideFigure(request, 'buildingLength'), SMALL_GUIDE);
  const [line] = paths.find(({ role }) => role === 'selectedDimension').polylines;
  const label = labels.find(({ key }) => key === 'buildingLength');

  expect(label.center.y - label.height / 2).toBeGreaterThan(line.points[0].y);
});
