import { unescape } from 'html-escaper';

import { calculateValid, listVariantCases } from '../../../../dev/testing/calculatorCases';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { formatLength } from '../../units';
import { renderCutSheet } from './renderCutSheet';

const HIP_ROOF = {
  name: 'Main roof',
  calculatorId: 'equal-hip',
  inputs: { pitch: 26.565051177, run: 144, buildingLength: 432, overhang: 18 },
};

function renderSheet(records, { title = 'Garage', paperSize = 'letter', ...settings } = {}) {
  const options = { settings: { ...DEFAULT_SETTINGS, ...settings }, paperSize, date: new Date() };
  return renderCutSheet({ title, records }, options);
}

/** The bold text of each body row, for each table whose title starts with `title`. */
function readTables(sheet, title) {
  return sheet
    .split('<table')
    .filter((table) => table.includes(`">${title}`))
    .map((table) =>
      table
        .slice(table.indexOf('<tbody>'), table.indexOf('</tbody>'))
        .split('<tr>')
        .slice(1)
        .map((row) => [...row.matchAll(/<b>(.*?)<\/b>/g)].map(([, text]) => unescape(text))),
    );
}

function countSticks(sheet) {
  return readTables(sheet, 'Lumber order').map((rows) =>
    rows.reduce((total, [, , count]) => total + Number(count), 0),
  );
}

describe.each(listVariantCases())('$name', ({ exampleRequest }) => {
  test.each(['imperialFraction', 'metric'])('prints the cut list’s lengths in %s', (unitSystem) => {
    const settings = { ...DEFAULT_SETTINGS, unitSystem };
    const { cutList } = calculateValid({ ...exampleRequest, unitSystem });
    expect(readTables(renderSheet([exampleRequest], settings), 'Cut list').flat()).toEqual(
      cutList.map(({ mark, cutLength }) => [mark, formatLength(cutLength, settings)]),
    );
  });

  test('prints no missing value', () => {
    expect(renderSheet([exampleRequest])).not.toMatch(/undefined|NaN|>—</);
  });
});

test.each(['title', 'name', 'note'])('keeps markup in a %s as text', (field) => {
  const text = '</title><img src=x> & "6\'"';
  const sheet = renderSheet([{ ...HIP_ROOF, [field]: text }], { [field]: text });
  expect([sheet.includes('<img'), unescape(sheet).includes(text)]).toEqual([false, true]);
});

test('always shows overhang, spacing and lumber', () => {
  expect(unescape(renderSheet([HIP_ROOF]))).toContain('18" overhang · 2×6 at 16"');
});

test('says how to cut a bevel that is over 45°', () => {
  const octagon = { calculatorId: 'octagon', inputs: { pitch: 30, run: 72 } };
  const [cutList] = renderSheet([octagon]).split('Lumber order');
  expect(cutList).toContain('set 22.50°');
});

test('sets the chosen paper size', () => {
  expect(renderSheet([HIP_ROOF], { paperSize: 'a4' })).toContain('@page { size: a4;');
});

test('gives a project one lumber order for all its records', () => {
  const [singleCount] = countSticks(renderSheet([HIP_ROOF]));
  expect(countSticks(renderSheet([HIP_ROOF, HIP_ROOF]))).toEqual([2 * singleCount]);
});

test('says that a record which no longer validates is left out of the order', () => {
  const invalidRecord = { ...HIP_ROOF, inputs: { pitch: 89, run: 144 } };
  expect(renderSheet([HIP_ROOF, invalidRecord])).toContain('no lumber in the order');
});
