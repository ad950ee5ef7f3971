import { MAX_ORDINATE_LINE_COUNT } from '../../../constants/curves';
import { findSelectedRow } from './stationKeys';
import { drawOrdinates } from './stations';

const ROWS = [
  { x: 0, height: 24 },
  { x: 18, height: 20 },
  { x: 36, height: 0 },
];

function drawRows(selectedKey?: string, rows = ROWS) {
  return drawOrdinates({ tableKey: 'valley', rows, columns: ['x', 'height'], selectedKey });
}

test('draws only one station for each row while none is selected', () => {
  expect(drawRows().annotations).toMatchObject([
    { type: 'station', key: 'valley.0', point: { x: 0, y: 24 } },
    { type: 'station', key: 'valley.1', point: { x: 18, y: 20 } },
    { type: 'station', key: 'valley.2', point: { x: 36, y: 0 } },
  ]);
});

test('dimensions the selected station under the keys of its cells', () => {
  const dimensions = drawRows('valley.1').annotations.filter(({ type }) => type === 'dimension');
  expect(dimensions).toMatchObject([
    { key: 'valley.1.x', from: { x: 0, y: 0 }, to: { x: 18, y: 0 } },
    { key: 'valley.1.height', from: { x: 18, y: 0 }, to: { x: 18, y: 20 } },
  ]);
});

test('limits the ordinate lines of a long table', () => {
  const rows = Array.from({ length: 201 }, (_value, x) => ({ x, height: 1 }));
  expect(drawRows(undefined, rows).shapes.length).toBeLessThanOrEqual(MAX_ORDINATE_LINE_COUNT);
});

test.each(['ribs.1', 'valley.3', 'valley', undefined])('%s selects no valley row', (key) => {
  expect(findSelectedRow('valley', ROWS, key)).toBeUndefined();
});
