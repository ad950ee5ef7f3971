import { calculateValid } from '../../../../dev/testing/calculatorCases';
import type { Calculation, Quantities } from '../../../models/Calculation';
import { DEFAULT_SETTINGS } from '../../../models/Settings';
import { buildLayoutRuns, listCalculators } from '../../calculators';
import { findTableHeaderIndex } from './listItem';
import { listItems, listTabs } from './resultsItems';

/** On a 390-point phone. */
const CELLS_WIDTH = 302;
const SIX_IN_TWELVE = (Math.atan(6 / 12) * 180) / Math.PI;

function calculateImperial(calculatorId: string, inputs: Quantities, variant?: string) {
  return calculateValid({ calculatorId, variant, inputs, unitSystem: 'imperialFraction' });
}

function listTabLabels(calculation: Calculation): string[] {
  return listTabs(calculation).map(({ label }) => label);
}

describe('a hip roof', () => {
  const roof = calculateImperial('equal-hip', {
    pitch: SIX_IN_TWELVE,
    run: 144,
    buildingLength: 432,
    rafterSpacing: 24,
  });
  const items = listItems(roof, 'cutList', DEFAULT_SETTINGS, CELLS_WIDTH);

  test('has a cut list and no table', () => {
    expect(listTabLabels(roof)).toEqual(['Results', 'Cut list', 'Steps']);
  });

  test('lists every piece once', () => {
    const marks = items.filter(({ type }) => type === 'piece').map(({ key }) => key);
    expect(marks.sort()).toEqual(roof.cutList.map(({ mark }) => mark).sort());
  });

  test('heads the pieces with what their lengths are measured between', () => {
    expect(items.find(({ type }) => type === 'heading')).toMatchObject({
      title: 'Long point to heel line',
    });
  });

  test('follows the pieces with the lumber order and the layout marks', () => {
    const titles = items.flatMap((item) => (item.type === 'heading' ? item.title : []));
    expect(titles.slice(-2)).toEqual(['Lumber order', 'Layout marks']);
  });

  test('lists every layout mark once', () => {
    const marks = items.flatMap((item) => (item.type === 'layoutMarks' ? item.marks : []));
    expect(marks.map(({ label }) => label)).toEqual(
      buildLayoutRuns(roof).flatMap((run) => run.marks.map(({ mark }) => mark)),
    );
  });

  test('ends its steps with the related entries', () => {
    expect(listItems(roof, 'steps', DEFAULT_SETTINGS, CELLS_WIDTH).at(-1)?.type).toBe(
      'relatedEntries',
    );
  });
});

describe('a roof too small for its lumber', () => {
  const roof = calculateImperial('equal-hip', { pitch: SIX_IN_TWELVE, run: 1 });

  test('keeps its cut list tab', () => {
    expect(listTabLabels(roof)).toContain('Cut list');
  });

  test('says there why the list is empty', () => {
    expect(listItems(roof, 'cutList', DEFAULT_SETTINGS, CELLS_WIDTH)).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('lumber is too big') }),
    );
  });
});

describe('an ellipse', () => {
  const ellipse = calculateImperial('ellipse-xy', { semiAxisA: 60, semiAxisB: 36, stepCount: 200 });

  test('has a table and no cut list', () => {
    expect(listTabLabels(ellipse)).toEqual(['Results', 'Table', 'Steps']);
  });

  test('numbers its stations from 1, under the keys that the drawing uses', () => {
    expect(listItems(ellipse, 'tables', DEFAULT_SETTINGS, CELLS_WIDTH).at(-1)).toMatchObject({
      key: 'ordinates.200',
      number: 201,
    });
  });
});

describe('a table of four columns', () => {
  const vault = calculateImperial('groin-vault', { span: 120, stepCount: 40 });

  test('repeats its header every ten rows', () => {
    const items = listItems(vault, 'tables', DEFAULT_SETTINGS, 400);
    expect(items[12]).toMatchObject({ type: 'tableHeader', key: 'header.groin.10' });
  });

  test('finds the nearest header above a station', () => {
    const items = listItems(vault, 'tables', DEFAULT_SETTINGS, 400);
    expect(findTableHeaderIndex(items, 15)).toBe(12);
  });

  test('has no header above a station whose cells carry their labels', () => {
    const items = listItems(vault, 'tables', DEFAULT_SETTINGS, 232);
    expect(findTableHeaderIndex(items, 15)).toBeUndefined();
  });

  test('wraps into two lines of two on a narrow phone', () => {
    const items = listItems(vault, 'tables', DEFAULT_SETTINGS, 232);
    expect(items[1]).toMatchObject({ columns: { widthRatios: [0.5, 0.5, 0.5, 0.5] } });
  });
});

test.each(
  listCalculators().flatMap(({ id, variants }) =>
    variants.filter(({ panel }) => panel === 'form').map((variant) => ({ id, variant })),
  ),
)('gives each row of $id ($variant.id) its own key', ({ id, variant }) => {
  const calculation = calculateImperial(id, variant.exampleInputs, variant.id);
  for (const { value: tab } of listTabs(calculation)) {
    const keys = listItems(calculation, tab, DEFAULT_SETTINGS, CELLS_WIDTH).map(({ key }) => key);
    expect(keys).toEqual([...new Set(keys)]);
  }
});
