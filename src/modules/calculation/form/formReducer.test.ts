import { applyActions, focusField, NEXT, openForm } from '../../../../dev/testing/formActions';
import { FORM_MESSAGES } from '../../../constants/formMessages';
import { DEFAULT_SETTINGS, type Settings } from '../../../models/Settings';
import { resolveCompleteInputs } from '../../calculators';
import { resumeForm, type FormAction } from './formReducer';
import { buildRequest } from './formState';
import { describeForm } from './formView';

const METRIC: Settings = { ...DEFAULT_SETTINGS, unitSystem: 'metric' };
const SIX_IN_TWELVE = (Math.atan(6 / 12) * 180) / Math.PI;
/** No unit system shows this run exactly. */
const STORED_INPUTS = { pitch: SIX_IN_TWELVE, run: 144.0123 };
const TO_SPAN: FormAction = { type: 'selectAlternative', fieldKey: 'run', inputKey: 'span' };
const TO_HEIGHT_ABOVE_PLATE: FormAction = {
  type: 'selectAlternative',
  fieldKey: 'seatLength',
  inputKey: 'heightAbovePlate',
};

describe('focus', () => {
  test('starts on the first required field', () => {
    expect(openForm().focusedKey).toBe('pitch');
  });

  test('moves on with Next, which commits the text', () => {
    const state = applyActions(openForm(), '6', NEXT);
    expect(state.focusedKey).toBe('run');
    expect(buildRequest(state).inputs.pitch).toBeCloseTo(SIX_IN_TWELVE, 9);
  });

  test('commits the text when another field is tapped', () => {
    const state = applyActions(openForm(), focusField('run'), `12'`, focusField('overhang'));
    expect(buildRequest(state).inputs).toEqual({ run: 144 });
  });

  test('skips the collapsed lumber fields', () => {
    expect(applyActions(openForm(), focusField('overhang'), NEXT).focusedKey).toBe('pitch');
  });

  test('goes to the first lumber field when the lumber opens', () => {
    expect(applyActions(openForm(), { type: 'toggleLumber' }).focusedKey).toBe('rafterSpacing');
  });

  test('goes to the field with the error on request', () => {
    const state = openForm({ inputs: { ...STORED_INPUTS, buildingLength: 120 } });
    expect(applyActions(state, { type: 'focusError' }).focusedKey).toBe('buildingLength');
  });

  test('moves on after a common pitch is chosen', () => {
    const state = applyActions(openForm(), { type: 'choose', value: SIX_IN_TWELVE });
    expect(describeForm(state)).toMatchObject({
      focusedKey: 'run',
      fields: { pitch: { text: '6' } },
    });
  });
});

describe('a filled field', () => {
  const state = applyActions(openForm({ inputs: STORED_INPUTS }), focusField('run'));

  test('is replaced by a new number', () => {
    expect(applyActions(state, `10'`).draft).toBe(`10'`);
  });

  test('is replaced by the first digit from a hardware keyboard', () => {
    const action: FormAction = { type: 'changeText', fieldKey: 'run', text: `12' 0"9` };
    expect(applyActions(state, action).draft).toBe('9');
  });

  test('is edited by backspace', () => {
    expect(applyActions(state, { type: 'backspace' }).draft).toBe(`12' 0`);
  });

  test('is emptied by Clear', () => {
    expect(buildRequest(applyActions(state, { type: 'clear' }, NEXT)).inputs.run).toBeUndefined();
  });

  test('takes the unit that its bare number lacked', () => {
    const corrected = applyActions(state, '12', NEXT, focusField('run'), `'`, NEXT);
    expect(buildRequest(corrected).inputs.run).toBe(144);
  });

  test('keeps its exact value when it is only visited', () => {
    expect(buildRequest(applyActions(state, NEXT, NEXT)).inputs).toEqual(STORED_INPUTS);
  });

  test('keeps its exact value when the units change', () => {
    const metricState = applyActions(state, { type: 'changeSettings', settings: METRIC }, NEXT);
    expect(buildRequest(metricState).inputs).toEqual(STORED_INPUTS);
  });

  test('gets its value back after unreadable text', () => {
    expect(buildRequest(applyActions(state, '1.2.3', NEXT)).inputs).toEqual(STORED_INPUTS);
  });

  test('keeps the focus after unreadable text', () => {
    expect(applyActions(state, '1.2.3', NEXT).focusedKey).toBe('run');
  });
});

test('reads a bare number in the units that it was typed in', () => {
  const state = applyActions(openForm(), focusField('run'), '100', {
    type: 'changeSettings',
    settings: METRIC,
  });
  expect(describeForm(state).fields.run?.text).toBe('2540 mm');
});

test('converts the pitch when its unit changes', () => {
  const state = applyActions(openForm(), '6', {
    type: 'selectPitchUnit',
    fieldKey: 'pitch',
    pitchUnit: 'risePer1000',
  });
  expect(describeForm(state).fields.pitch?.text).toBe('500');
});

describe('switching to an alternative', () => {
  test('converts a run to its span before the pitch is known', () => {
    const state = applyActions(openForm(), focusField('run'), `12'`, TO_SPAN);
    expect(buildRequest(state).inputs).toEqual({ span: 288 });
  });

  test('leaves an empty field empty', () => {
    const { fields } = describeForm(applyActions(openForm(), TO_SPAN));
    expect(fields.run).toMatchObject({ label: 'Span', text: '' });
  });

  test('keeps the same birdsmouth', () => {
    const inputs = { ...STORED_INPUTS, seatLength: 3 };
    const request = buildRequest(applyActions(openForm({ inputs }), TO_HEIGHT_ABOVE_PLATE));
    expect(request.inputs.seatLength).toBeUndefined();
    expect(resolveCompleteInputs(request).seatLength).toBeCloseTo(3, 9);
  });

  test('is refused while the conversion lacks an input', () => {
    const state = applyActions(openForm({ inputs: { seatLength: 3 } }), TO_HEIGHT_ABOVE_PLATE);
    expect(describeForm(state).fields.seatLength).toMatchObject({
      text: '3"',
      message: { text: FORM_MESSAGES.cannotConvert },
    });
  });

  test('reopens a record on the alternative that it stored', () => {
    const { fields } = describeForm(openForm({ inputs: { span: 288 } }));
    expect(fields.run).toMatchObject({ label: 'Span', text: `24' 0"` });
  });
});

describe('another variant', () => {
  const gothic = openForm({
    calculatorId: 'groin-vault',
    variant: 'gothic',
    inputs: { span: 120, arcRadius: 90 },
  });
  const barrel = applyActions(gothic, { type: 'selectVariant', variant: 'barrel' });

  test('takes only the fields that it shares', () => {
    expect(buildRequest(barrel).inputs).toEqual({ span: 120 });
  });

  test('loses nothing on the way back', () => {
    const state = applyActions(barrel, { type: 'selectVariant', variant: 'gothic' });
    expect(buildRequest(state)).toEqual(buildRequest(gothic));
  });
});

test('resets to the form as first opened', () => {
  const state = applyActions(openForm({ inputs: { overhang: 18 } }), '6', NEXT, { type: 'reset' });
  expect(state).toEqual(openForm());
});

describe('a resumed form', () => {
  function resumeWithEntry(fieldKey: string) {
    return describeForm(
      resumeForm(openForm(), applyActions(openForm(), focusField(fieldKey), '3')),
    );
  }

  test('opens the lumber to show a typed seat, which the summary omits', () => {
    expect(resumeWithEntry('seatLength').isLumberExpanded).toBe(true);
  });

  test('keeps the lumber collapsed for a typed size, which the summary shows', () => {
    expect(resumeWithEntry('rafterThickness').isLumberExpanded).toBe(false);
  });
});
