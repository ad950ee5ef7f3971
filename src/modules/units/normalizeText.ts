import { MAX_VALUE_TEXT_LENGTH } from '../../constants/limits';
import type { ParseResult } from '../../models/ParseResult';

const FRACTION_GLYPHS = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+/g;
const FULL_WIDTH_CHARACTERS = /[！-～]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/**
 * Rewrites what keyboards and word processors substitute as plain ASCII. NFKC is applied only to
 * chosen characters: over the whole text it would turn `6⅜` into `63/8` and `12²` into `122`.
 */
function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FRACTION_GLYPHS, (glyph) => ` ${glyph.normalize('NFKC')}`)
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(/[‘’′´`ʼ]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[‐-—−]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/[º˚]/g, '°')
    .replace(/\s+/g, ' ')
    .replace(/ ?\/ ?/g, '/')
    .trim()
    .toLowerCase();
}

/** Normalizes `text`, reads its magnitude with `parseMagnitude`, and applies a leading minus sign. */
export function parseSignedText(
  text: string,
  parseMagnitude: (normalizedText: string) => ParseResult,
): ParseResult {
  if (text.trim().length > MAX_VALUE_TEXT_LENGTH) return { ok: false, reason: 'tooLong' };
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { ok: false, reason: 'empty' };
  if (!normalizedText.startsWith('-')) return parseMagnitude(normalizedText);
  // Subtracting from zero avoids a negative zero.
  return mapValue(parseMagnitude(normalizedText.slice(1).trim()), (value) => 0 - value);
}

export function mapValue(result: ParseResult, convert: (value: number) => number): ParseResult {
  return result.ok ? { ok: true, value: convert(result.value) } : result;
}
