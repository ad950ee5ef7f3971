import { applyActions, focusField, NEXT, openForm } from '../../../../dev/testing/formActions';
import type { SettingsStore } from '../../../models/Services';
import {
  getStorageKey,
  mergeEditedInputs,
  omitFormInputs,
  readRememberedInputs,
} from './rememberedInputs';

function createStore(getItem: SettingsStore['getItem']): SettingsStore {
  return { getItem, setItem: () => Promise.resolve() };
}

test('remembers a typed overhang, but not the pitch', () => {
  const state = applyActions(openForm(), '6', focusField('overhang'), '18', NEXT);
  expect(mergeEditedInputs({}, state)).toEqual({ overhang: 18 });
});

test('forgets a size that was cleared', () => {
  const remembered = { overhang: 18 };
  const opened = applyActions(openForm({ inputs: remembered }), focusField('overhang'));
  expect(mergeEditedInputs(remembered, applyActions(opened, { type: 'clear' }, NEXT))).toEqual({});
});

test('does not take the sizes of a reopened record', () => {
  const state = openForm({ inputs: { rafterSpacing: 12 } });
  expect(mergeEditedInputs({ rafterSpacing: 24 }, state)).toEqual({ rafterSpacing: 24 });
});

test('keeps, on a reset, the sizes that the calculator does not show', () => {
  const state = openForm({ calculatorId: 'common-rafter' });
  expect(omitFormInputs({ overhang: 18, hipDepth: 9.25 }, state)).toEqual({ hipDepth: 9.25 });
});

test('keeps metric sizes apart from imperial ones', () => {
  expect(getStorageKey('metric')).not.toBe(getStorageKey('imperialFraction'));
});

test('shares sizes between the two imperial systems', () => {
  expect(getStorageKey('imperialDecimal')).toBe(getStorageKey('imperialFraction'));
});

test.each(['{', '[1]', '{"overhang":"18"}'])(
  'reads the stored text %s as nothing',
  async (json) => {
    const store = createStore(() => Promise.resolve(json));
    await expect(readRememberedInputs(store, 'key')).resolves.toEqual({});
  },
);

test('reads nothing when the store fails', async () => {
  const store = createStore(() => Promise.reject(new Error('getItem failed')));
  await expect(readRememberedInputs(store, 'key')).resolves.toEqual({});
});
