import type { UnitSystem } from '../../../models/Settings';
import type { TextEdit } from './editText';

export interface KeyDef<Command> {
  label: string;
  /** For screen readers, when the label is a symbol or an abbreviation. */
  spokenLabel?: string;
  /** Drawn instead of the label. */
  icon?: 'backspace';
  tone: 'digit' | 'operator' | 'unit' | 'command' | 'shortcut';
  columnSpan?: number;
  command: Command;
}

function createCharacterKey(text: string): KeyDef<TextEdit> {
  return { label: text, tone: 'digit', command: { type: 'insert', text } };
}

export function createUnitKey(label: string, spokenLabel: string, text = label): KeyDef<TextEdit> {
  return { label, spokenLabel, tone: 'unit', command: { type: 'unit', text } };
}

export function createFractionKey(text: string): KeyDef<TextEdit> {
  return { label: text, tone: 'shortcut', command: { type: 'fraction', text } };
}

export const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
].map((digits) => digits.map(createCharacterKey));

export const ZERO_KEY = createCharacterKey('0');

export const POINT_KEY: KeyDef<TextEdit> = {
  ...createCharacterKey('.'),
  spokenLabel: 'Decimal point',
};

export const SPACE_KEY: KeyDef<TextEdit> = { ...createCharacterKey(' '), label: 'space' };

export const SLASH_KEY: KeyDef<TextEdit> = {
  ...createCharacterKey('/'),
  spokenLabel: 'Fraction slash',
  tone: 'unit',
};

export const BACKSPACE_KEY: KeyDef<TextEdit> = {
  label: 'Backspace',
  icon: 'backspace',
  tone: 'command',
  command: { type: 'backspace' },
};

export const CLEAR_KEY: KeyDef<TextEdit> = {
  label: 'Clear',
  tone: 'command',
  command: { type: 'clear' },
};

export const EIGHTH_KEYS = ['1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'].map(createFractionKey);

/** The column of three keys beside the digits. */
export function getLengthUnitKeys(unitSystem: UnitSystem): KeyDef<TextEdit>[] {
  return unitSystem === 'metric'
    ? [
        createUnitKey('m', 'Meters'),
        createUnitKey('cm', 'Centimeters'),
        createUnitKey('mm', 'Millimeters'),
      ]
    : [createUnitKey('ft', 'Feet', "'"), createUnitKey('in', 'Inches', '"'), SLASH_KEY];
}
