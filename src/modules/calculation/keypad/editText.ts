export type TextEdit =
  /** A digit, a decimal point, a slash or a space. */
  | { type: 'insert'; text: string }
  /** A whole fraction, such as `3/8`. */
  | { type: 'fraction'; text: string }
  | { type: 'unit'; text: string }
  | { type: 'backspace' }
  | { type: 'clear' };

/** Longer than any valid entry, such as `999' 11-31/32"`. */
const MAX_TEXT_LENGTH = 20;

const TRAILING_FRACTION = /[- ]?\d+\/\d+$/;
const TRAILING_METRIC_UNIT = / ?(mm|cm|m)$/;

function insertCharacter(text: string, character: string): string {
  if (character === ' ' && (text === '' || text.endsWith(' '))) return text;
  // The gap keeps `11' 1` from reading as `11'1`.
  const needsGap = /['°]$/.test(text) && /[\d.]/.test(character);
  return needsGap ? `${text} ${character}` : text + character;
}

/** The fraction replaces an earlier one, and goes inside a closing inch mark. */
function insertFraction(text: string, fraction: string): string {
  const inchMark = text.endsWith('"') ? '"' : '';
  const whole = text.replace(/"$/, '').replace(TRAILING_FRACTION, '').trimEnd();
  if (whole === '') return fraction + inchMark;
  return `${whole}${/\d$/.test(whole) ? '-' : ' '}${fraction}${inchMark}`;
}

/** A unit needs a number before it, and replaces a unit that already follows that number. */
function insertUnit(text: string, unit: string): string {
  const number = text
    .trimEnd()
    .replace(TRAILING_METRIC_UNIT, '')
    .replace(/['"°]$/, '');
  if (number === '') return text;
  return /^[a-z]/.test(unit) ? `${number} ${unit}` : number + unit;
}

function deleteLastKey(text: string): string {
  return TRAILING_METRIC_UNIT.test(text)
    ? text.replace(TRAILING_METRIC_UNIT, '')
    : text.slice(0, -1);
}

/** Applies one key to the end of a number's text. */
export function editText(text: string, edit: TextEdit): string {
  switch (edit.type) {
    case 'insert':
      return text.length < MAX_TEXT_LENGTH ? insertCharacter(text, edit.text) : text;
    case 'fraction':
      return insertFraction(text, edit.text);
    case 'unit':
      return insertUnit(text, edit.text);
    case 'backspace':
      return deleteLastKey(text);
    case 'clear':
      return '';
  }
}
