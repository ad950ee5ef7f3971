import { STOCK_DEPTHS } from '../../../constants/lumber';
import type { PitchUnit } from '../../../models/Quantity';
import type { DisplaySettings } from '../../../models/Settings';
import { parsePitch } from '../../units';
import {
  BACKSPACE_KEY,
  CLEAR_KEY,
  createFractionKey,
  createUnitKey,
  DIGIT_ROWS,
  EIGHTH_KEYS,
  getLengthUnitKeys,
  POINT_KEY,
  SLASH_KEY,
  SPACE_KEY,
  ZERO_KEY,
  type KeyDef,
} from '../keypad/keyDefs';
import { formatStockDepth } from './fieldText';
import type { KeypadCommand } from './formReducer';
import type { Field } from './formState';

type FormKey = KeyDef<KeypadCommand>;

export interface FormKeys {
  shortcuts: FormKey[];
  rows: FormKey[][];
}

const COMMON_PITCHES: Record<PitchUnit, string[]> = {
  risePer12: ['4/12', '5/12', '6/12', '8/12', '10/12', '12/12'],
  risePer1000: ['250', '300', '400', '500', '600', '750', '1000'],
  degrees: ['22.5°', '25°', '30°', '35°', '40°', '45°'],
};

const NEXT_KEY: FormKey = { label: 'Next', tone: 'command', command: { type: 'next' } };
const COMMAND_KEYS = [BACKSPACE_KEY, CLEAR_KEY, NEXT_KEY];
const DEGREE_KEY = createUnitKey('°', 'Degrees');
const MINUTE_KEY = createUnitKey('min', 'Minutes', "'");
const HALF_KEY: FormKey = { ...createFractionKey('1/2'), tone: 'unit' };

function createChoiceKey(label: string, value: number): FormKey {
  return { label, tone: 'shortcut', command: { type: 'choose', value } };
}

function listPitchKeys(pitchUnit: PitchUnit): FormKey[] {
  return COMMON_PITCHES[pitchUnit].flatMap((label) => {
    const parsed = parsePitch(label, pitchUnit);
    return parsed.ok ? [createChoiceKey(label, parsed.value)] : [];
  });
}

function listLengthShortcuts({ input }: Field, settings: DisplaySettings): FormKey[] {
  const isMetric = settings.unitSystem === 'metric';
  if (input.offersAllUnits) {
    const otherKeys = isMetric
      ? [...getLengthUnitKeys('imperialFraction'), SPACE_KEY]
      : [...getLengthUnitKeys('metric'), ...['1/4', '1/2', '3/4'].map(createFractionKey)];
    return otherKeys.map((keyDef) => ({ ...keyDef, tone: 'shortcut' }));
  }
  if (!input.offersStockDepths) return isMetric ? [] : EIGHTH_KEYS;
  return STOCK_DEPTHS[isMetric ? 'metric' : 'imperial'].map((depth) =>
    createChoiceKey(formatStockDepth(depth, settings), depth),
  );
}

/** Digits and commands keep their positions. A neighbor widens where a field needs fewer keys. */
function arrangeRows(unitKeys: FormKey[], separatorKeys: FormKey[]): FormKey[][] {
  const digitRows = COMMAND_KEYS.map((commandKey, index) => {
    const unitKey = unitKeys[index];
    const sideKeys = unitKey ? [unitKey, commandKey] : [{ ...commandKey, columnSpan: 2 }];
    return [...(DIGIT_ROWS[index] ?? []), ...sideKeys];
  });
  return [...digitRows, [{ ...ZERO_KEY, columnSpan: 3 - separatorKeys.length }, ...separatorKeys]];
}

export function getFormKeys(field: Field, settings: DisplaySettings): FormKeys {
  switch (field.input.kind) {
    case 'length':
      return {
        shortcuts: listLengthShortcuts(field, settings),
        rows: arrangeRows(
          getLengthUnitKeys(settings.unitSystem),
          settings.unitSystem === 'metric' ? [POINT_KEY] : [POINT_KEY, SPACE_KEY],
        ),
      };
    case 'pitch':
      return {
        shortcuts: listPitchKeys(field.pitchUnit),
        rows: arrangeRows(
          [DEGREE_KEY, field.pitchUnit === 'degrees' ? MINUTE_KEY : HALF_KEY, SLASH_KEY],
          [POINT_KEY, SPACE_KEY],
        ),
      };
    case 'angle':
      return { shortcuts: [], rows: arrangeRows([DEGREE_KEY, MINUTE_KEY], [POINT_KEY]) };
    case 'ratio':
      return { shortcuts: [], rows: arrangeRows([], [POINT_KEY]) };
    case 'count':
      return { shortcuts: [], rows: arrangeRows([], []) };
  }
}
