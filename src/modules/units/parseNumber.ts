import type { ParseResult } from '../../models/ParseResult';
import { parseSignedText } from './normalizeText';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/;
const SEVERAL_NUMBERS = /^[\d./]+([ -]+[\d./]+)+$/;

function parseFraction(whole: number, numerator: number, denominator: number): ParseResult {
  if (denominator === 0) return { ok: false, reason: 'zeroDenominator' };
  if (numerator >= denominator) return { ok: false, reason: 'improperFraction' };
  return { ok: true, value: whole + numerator / denominator };
}

/** Reads normalized text that is one unsigned decimal, fraction or mixed number. */
export function parseAmount(text: string): ParseResult {
  if (AMBIGUOUS_COMMA.test(text)) return { ok: false, reason: 'ambiguousComma' };
  if (DECIMAL.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };
  if (COMMA_GROUPED.test(text)) return { ok: true, value: Number(text.replace(/,/g, '')) };
  const fraction = FRACTION.exec(text);
  if (fraction) {
    return parseFraction(Number(fraction[1] ?? 0), Number(fraction[2]), Number(fraction[3]));
  }
  return { ok: false, reason: SEVERAL_NUMBERS.test(text) ? 'missingUnit' : 'unreadable' };
}

/** Reads a number that has no unit, such as a count. */
export function parseNumber(text: string): ParseResult {
  const result = parseSignedText(text, parseAmount);
  return !result.ok && result.reason === 'missingUnit'
    ? { ok: false, reason: 'unreadable' }
    : result;
}
