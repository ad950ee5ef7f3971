import { applyActions, focusField, NEXT, openForm } from '../../../../dev/testing/formActions';
import { DEFAULT_SETTINGS, type Settings } from '../../../models/Settings';
import type { FormState } from './formState';
import { describeForm } from './formView';

const METRIC: Settings = { ...DEFAULT_SETTINGS, unitSystem: 'metric' };

function listKeyLabels(state: FormState): string[] {
  const { keys } = describeForm(state);
  return [...(keys?.shortcuts ?? []), ...(keys?.rows.flat() ?? [])].map(({ label }) => label);
}

describe('the echo', () => {
  test.each([
    ['feet as inches', 'run', `12'`, '144"'],
    ['a bare number as feet and inches', 'run', '150', `12' 6"`],
    ['a rise as degrees', 'pitch', '6', '26.57°'],
    ['a stock depth as its nominal size', 'rafterDepth', '7.25', '2×8'],
  ])('shows %s', (_name, fieldKey, text, expectedEcho) => {
    const state = applyActions(openForm(), focusField(fieldKey), text);
    expect(describeForm(state).fields[fieldKey]?.echo).toBe(expectedEcho);
  });

  test('shows metric degrees as a rise', () => {
    const state = applyActions(openForm({ settings: METRIC }), '45');
    expect(describeForm(state).fields.pitch?.echo).toBe('1000/1000');
  });

  test('does not show the earlier value beside unreadable text', () => {
    const state = applyActions(openForm({ inputs: { run: 144 } }), focusField('run'), '1/');
    expect(describeForm(state).fields.run?.echo).toBeUndefined();
  });
});

describe('a placeholder', () => {
  test('shows the default in the current units', () => {
    const { fields } = describeForm(openForm({ settings: METRIC }));
    expect(fields.rafterSpacing?.placeholder).toBe('600 mm');
  });

  test('follows the input that its default comes from', () => {
    const state = applyActions(openForm({ calculatorId: 'groin-vault' }), `10'`);
    expect(describeForm(state).fields.crossSpan?.placeholder).toBe(`10' 0"`);
  });

  test('says Auto until that input is known', () => {
    const { fields } = describeForm(openForm({ calculatorId: 'groin-vault' }));
    expect(fields.crossSpan?.placeholder).toBe('Auto');
  });

  test('says Optional when there is no default', () => {
    expect(describeForm(openForm()).fields.buildingLength?.placeholder).toBe('Optional');
  });
});

describe('the keypad', () => {
  test('has feet, inches and eighths for an imperial length', () => {
    expect(listKeyLabels(applyActions(openForm(), NEXT))).toEqual(
      expect.arrayContaining(['ft', 'in', '/', 'space', '3/8']),
    );
  });

  test('has metric units instead for a metric length', () => {
    const labels = listKeyLabels(applyActions(openForm({ settings: METRIC }), NEXT));
    expect(labels).toEqual(expect.arrayContaining(['mm', 'm']));
    expect(labels).not.toContain('ft');
  });

  test('has both kinds of unit for a length to convert', () => {
    const state = openForm({ calculatorId: 'carpenter', variant: 'convert' });
    expect(listKeyLabels(state)).toEqual(expect.arrayContaining(['ft', 'mm']));
  });

  test('has common pitches for a pitch', () => {
    expect(listKeyLabels(openForm())).toContain('6/12');
  });

  test('has the nominal sizes for a depth', () => {
    const { keys } = describeForm(applyActions(openForm(), focusField('rafterDepth')));
    expect(keys?.shortcuts.map(({ label }) => label).join(' ')).toBe('2×4 2×6 2×8 2×10 2×12');
  });

  test('has digits alone for a count', () => {
    const state = applyActions(openForm({ calculatorId: 'ellipse-xy' }), focusField('stepCount'));
    expect(listKeyLabels(state).filter((label) => !/^\d$/.test(label))).toEqual([
      'Backspace',
      'Clear',
      'Next',
    ]);
  });
});

test('opens the lumber to show an error there', () => {
  expect(describeForm(openForm({ inputs: { rafterSpacing: 2 } })).isLumberExpanded).toBe(true);
});

test('puts a depth beside its own thickness', () => {
  expect(describeForm(openForm()).lumberRows).toContainEqual(['rafterThickness', 'rafterDepth']);
});
