import { INCHES_PER_FOOT, MILLIMETERS_PER_INCH } from '../../constants/units';
import type { ParseResult } from '../../models/ParseResult';
import type { UnitSystem } from '../../models/Settings';
import { mapValue, parseSignedText } from './normalizeText';
import { parseAmount } from './parseNumber';

interface LengthUnit {
  pattern: RegExp;
  inches: number;
  isMetric: boolean;
}

const FOOT = { pattern: /^('|ft\.?|feet|foot)$/, inches: INCHES_PER_FOOT, isMetric: false };
const INCH = { pattern: /^("|in\.?|inch|inches)$/, inches: 1, isMetric: false };
const MILLIMETER = {
  pattern: /^(mm\.?|millimet(er|re)s?)$/,
  inches: 1 / MILLIMETERS_PER_INCH,
  isMetric: true,
};
const UNITS: LengthUnit[] = [
  { pattern: /^(yds?\.?|yards?)$/, inches: 3 * INCHES_PER_FOOT, isMetric: false },
  FOOT,
  INCH,
  { pattern: /^(m\.?|met(er|re)s?)$/, inches: 1000 * MILLIMETER.inches, isMetric: true },
  { pattern: /^(cm\.?|centimet(er|re)s?)$/, inches: 10 * MILLIMETER.inches, isMetric: true },
  MILLIMETER,
];

/** An amount, its unit if it has one, and the separator before the next amount. */
const TERM = /^([\d.,/ -]+)(?:(['"]|[a-z]+\.?)(?: ?- ?(?=.)|, | )?|$)/;
/** The point in `12ft.6in` may end the abbreviation or start a decimal. */
const AMBIGUOUS_POINT = /[a-z]\.\d/;
const LONE_FRACTION = /^\d+\/\d+$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}( \d{3})+([.,]\d+)?$/;
/** As millimeters, `2.400` is far more often 2400 or 2.4 m than what it says. */
const POINT_GROUPED = /^[1-9]\d?\.\d{3}$/;

interface Term {
  amountText: string;
  unitText: string | undefined;
}

/** Returns undefined unless the terms cover the whole text. */
function splitTerms(text: string): Term[] | undefined {
  if (text === '') return [];
  const [match, amountText, unitText] = TERM.exec(text) ?? [];
  if (match === undefined || amountText === undefined) return undefined;
  const laterTerms = splitTerms(text.slice(match.length));
  return laterTerms && [{ amountText: amountText.trim(), unitText }, ...laterTerms];
}

/** The unit of a bare amount: the 6 in `12' 6`, the fraction in `6" 3/16`, or a number alone. */
function inferUnit(previousUnit: LengthUnit | undefined, unitSystem: UnitSystem) {
  if (!previousUnit) return unitSystem === 'metric' ? MILLIMETER : INCH;
  return previousUnit === FOOT || previousUnit === INCH ? INCH : undefined;
}

function canFollow(term: Term, unit: LengthUnit, previousUnit: LengthUnit, inches: number) {
  if (unit === INCH && previousUnit === INCH) {
    return Number.isInteger(inches) && LONE_FRACTION.test(term.amountText);
  }
  return unit.isMetric === previousUnit.isMetric && unit.inches < previousUnit.inches;
}

function parseTerm({ amountText }: Term, unit: LengthUnit): ParseResult {
  if (unit === MILLIMETER && POINT_GROUPED.test(amountText)) {
    return { ok: false, reason: 'ambiguousPoint' };
  }
  const isSpaceGrouped = unit.isMetric && SPACE_GROUPED.test(amountText);
  const amount = parseAmount(isSpaceGrouped ? amountText.replace(/ /g, '') : amountText);
  return mapValue(amount, (value) => value * unit.inches);
}

function sumTerms(terms: Term[], unitSystem: UnitSystem): ParseResult {
  let inches = 0;
  let previousUnit: LengthUnit | undefined;
  for (const term of terms) {
    const { unitText } = term;
    const unit = unitText
      ? UNITS.find(({ pattern }) => pattern.test(unitText))
      : inferUnit(previousUnit, unitSystem);
    if (!unit) return { ok: false, reason: unitText ? 'unreadable' : 'missingUnit' };
    if (previousUnit && !canFollow(term, unit, previousUnit, inches)) {
      return { ok: false, reason: 'unitOrder' };
    }
    const length = parseTerm(term, unit);
    if (!length.ok) return length;
    inches += length.value;
    previousUnit = unit;
  }
  return { ok: true, value: inches };
}

/** Reads a length in inches. A bare number is inches, or millimeters in metric. */
export function parseLength(text: string, unitSystem: UnitSystem): ParseResult {
  return parseSignedText(text, (normalizedText) => {
    const terms = AMBIGUOUS_POINT.test(normalizedText) ? undefined : splitTerms(normalizedText);
    return terms?.length ? sumTerms(terms, unitSystem) : { ok: false, reason: 'unreadable' };
  });
}
