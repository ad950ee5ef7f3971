import { calculateValid, listVariantCases } from '../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../models/Settings';
import { formatLength } from '../units';
import { buildPieceFigure, describePieceMarks, describeSawCuts } from '.';

const hipRoof = calculateValid({
  calculatorId: 'equal-hip',
  inputs: { pitch: 26.565051177, run: 144, buildingLength: 432, overhang: 18, rafterSpacing: 24 },
  unitSystem: 'imperialFraction',
});

const pieceCases = listVariantCases().flatMap(({ name, exampleRequest }) =>
  calculateValid(exampleRequest)
    .cutList.filter(
      (entry, index, entries) => entries.findIndex(({ label }) => label === entry.label) === index,
    )
    .map((entry) => [name, entry.label, entry]),
);

function findEntry(mark) {
  return hipRoof.cutList.find((entry) => entry.mark === mark);
}

function listMarks(mark) {
  const marks = describePieceMarks(findEntry(mark), DEFAULT_SETTINGS);
  return Object.fromEntries(marks.map(({ label, text }) => [label, text]));
}

function listSlopes(polygon) {
  return polygon.map((point, index) => {
    const previous = polygon.at(index - 1);
    return Math.atan2(point.y - previous.y, point.x - previous.x).toFixed(6);
  });
}

test.each(pieceCases)('labels the drawing of %s, %s with its cut length', (_, __, entry) => {
  expect(buildPieceFigure(entry, DEFAULT_SETTINGS).labels.cutLength).toBe(
    formatLength(entry.cutLength, DEFAULT_SETTINGS),
  );
});

test('keeps the angle of every cut when it shortens a piece', () => {
  const entry = findEntry('J1');
  const [face] = buildPieceFigure(entry, DEFAULT_SETTINGS).drawing.shapes;
  expect(listSlopes(face.points)).toEqual(listSlopes(entry.outlines.face));
});

test('ends the cut length dimension on the heel line', () => {
  const { shapes, annotations } = buildPieceFigure(findEntry('J1'), DEFAULT_SETTINGS).drawing;
  const [heelTop] = shapes.find(({ role }) => role === 'layoutLine').points;
  expect(annotations.find(({ key }) => key === 'cutLength').from.x).toBeCloseTo(heelTop.x, 8);
});

test('gives the marks of a 6/12 jack', () => {
  expect(listMarks('J1')).toEqual({
    'Framing square': '6 and 12',
    'Height above plate': '4-5/8"',
    Seat: '3-1/16"',
    Tail: `1' 8-1/8"`,
    Overall: `12' 9-15/16"`,
    'Short point': `11' 0-1/8"`,
  });
});

test('marks the top cut of a hip on both faces', () => {
  // Half the thickness in plan, measured up the 19.47° slope: 0.75 ÷ cos(19.47°).
  expect(listMarks('H')['Top cut, both faces']).toBe('13/16"');
});

test('sets the saw once for each end of a jack', () => {
  const cuts = describeSawCuts(findEntry('J1'), DEFAULT_SETTINGS);
  expect(cuts.map(({ name, miter, bevel }) => [name, miter, bevel])).toEqual([
    ['Top cut', '26.57°', '45.00°'],
    ['Tail cut', '26.57°', '0.00°'],
  ]);
});

test('sets the saw once for a common, whose ends are alike', () => {
  const cuts = describeSawCuts(findEntry('C'), DEFAULT_SETTINGS);
  expect(cuts.map(({ name }) => name)).toEqual(['Both ends']);
});
