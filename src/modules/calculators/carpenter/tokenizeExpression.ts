import type { Operator, Token } from '../../../models/Arithmetic';

/** Keyboards and word processors substitute these for a hyphen. The minus sign is not among them. */
const DASHES = /[‐-—]/g;

/** The text before and after the hyphen of `6-3/8`. */
const WHOLE_NUMBER_END = /(^|[^\d./])\d+$/;
const FRACTION_START = /^(\d+[/⁄]\d|[¼-¾⅐-⅞])/;

/** The text before and after the hyphen of `12'-6"`. */
const FEET_END = /(\d ?['’′]|ft|feet|foot)$/i;
const INCHES_START = /^[\d.]+(?![\d.]| ?(['’′](?!['’])|ft|feet|foot|[cm]?m))/i;

/** A slash divides after a unit or between spaces. Elsewhere it is part of a fraction. */
const DIVIDING_SLASH = /(['"’”′″a-z] ?)\/| \/ /gi;

const OPERATORS: Operator[] = ['+', '−', '×', '÷'];

function isJoiningHyphen(before: string, after: string): boolean {
  return (
    (WHOLE_NUMBER_END.test(before) && FRACTION_START.test(after)) ||
    (FEET_END.test(before) && INCHES_START.test(after))
  );
}

function normalizeOperators(text: string): string {
  return text
    .replace(DASHES, '-')
    .replace(/[*x]/gi, '×')
    .replace(DIVIDING_SLASH, '$1÷')
    .replace(/-/g, (hyphen, index: number, whole: string) =>
      isJoiningHyphen(whole.slice(0, index), whole.slice(index + 1)) ? hyphen : '−',
    );
}

/** Splits typed or pasted text into operators and the text of the operands between them. */
export function tokenizeExpression(text: string): Token[] {
  return normalizeOperators(text)
    .split(/([+−×÷])/)
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .map((part) => {
      const operator = OPERATORS.find((candidate) => candidate === part);
      return operator ? { type: 'operator', operator } : { type: 'text', text: part };
    });
}
