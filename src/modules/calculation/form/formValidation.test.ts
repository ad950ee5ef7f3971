import { applyActions, focusField, NEXT, openForm } from '../../../../dev/testing/formActions';
import { listCalculators } from '../../calculators';
import type { FormState } from './formState';
import { validateForm } from './formValidation';

const VALID_FORM = applyActions(openForm(), '6', NEXT, `12'`);

function listErrors(state: FormState): string[] {
  return Object.values(validateForm(state).messages).flatMap((message) =>
    message?.tone === 'error' ? message.text : [],
  );
}

test.each(
  listCalculators().flatMap(({ id, variants }) => variants.map((variant) => [id, variant.id])),
)('shows no error on %s (%s) when it opens', (calculatorId, variant) => {
  expect(listErrors(openForm({ calculatorId, variant }))).toEqual([]);
});

test('cannot calculate while a required field is empty', () => {
  expect(validateForm(applyActions(openForm(), '6')).canCalculate).toBe(false);
});

test('can calculate from text that is not yet committed', () => {
  expect(validateForm(VALID_FORM).canCalculate).toBe(true);
});

test('shows the error of an empty required field once it is left', () => {
  expect(listErrors(applyActions(openForm(), NEXT))).toEqual(['Enter a value greater than 0']);
});

test('shows a value past its limit at once', () => {
  expect(listErrors(applyActions(openForm(), '49'))).toEqual([
    'Pitch is capped at 48/12, about 76°',
  ]);
});

test("keeps a field's error while digits are typed in another", () => {
  const conflict = applyActions(VALID_FORM, focusField('buildingLength'), `20'`);
  const state = applyActions(conflict, focusField('pitch'), '8');
  expect(validateForm(state).messages.buildingLength?.tone).toBe('error');
});

test('shows a conflict between fields at once, with its limit', () => {
  const state = applyActions(VALID_FORM, focusField('buildingLength'), `20'`);
  expect(validateForm(state).messages.buildingLength?.text).toContain(`24' 0"`);
});

describe('a number that more digits could make valid', () => {
  const state = applyActions(VALID_FORM, focusField('buildingLength'), '3');

  test('shows no error while it is being typed', () => {
    expect(listErrors(state)).toEqual([]);
  });

  test('disables Calculate', () => {
    expect(validateForm(state).canCalculate).toBe(false);
  });

  test('shows its error when the typing stops', () => {
    expect(listErrors(applyActions(state, { type: 'idle' }))).toHaveLength(1);
  });
});

describe('unreadable text', () => {
  const state = applyActions(VALID_FORM, focusField('overhang'), '63/16');

  test('disables Calculate', () => {
    expect(validateForm(state).canCalculate).toBe(false);
  });

  test('is no error while it is being typed', () => {
    expect(listErrors(state)).toEqual([]);
  });

  test('is explained in a note when the typing stops', () => {
    const { messages } = validateForm(applyActions(state, { type: 'idle' }));
    expect(messages.overhang?.tone).toBe('note');
  });

  test('is quoted with the cause once it is committed', () => {
    expect(listErrors(applyActions(state, NEXT))).toEqual([
      expect.stringMatching(/^Couldn't read “63\/16”\. That fraction is one or more/),
    ]);
  });

  test('is forgotten at the next key', () => {
    expect(listErrors(applyActions(state, NEXT, '6'))).toEqual([]);
  });
});

describe('a form that takes any two fields', () => {
  const state = applyActions(openForm({ calculatorId: 'carpenter', variant: 'triangle' }), '3');

  test('asks for the second without an error', () => {
    const messages = Object.values(validateForm(applyActions(state, NEXT)).messages);
    expect(messages.filter(Boolean)).toEqual([expect.objectContaining({ tone: 'note' })]);
  });

  test('can calculate from two', () => {
    expect(validateForm(applyActions(state, NEXT, '4')).canCalculate).toBe(true);
  });
});
