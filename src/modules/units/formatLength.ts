import { STOCK_DEPTHS } from '../../constants/lumber';
import { LENGTH_TOLERANCE } from '../../constants/tolerances';
import { INCHES_PER_FOOT, MILLIMETERS_PER_INCH } from '../../constants/units';
import type { Settings } from '../../models/Settings';
import {
  formatFixed,
  formatMixedNumber,
  formatNumber,
  NOT_FINITE_TEXT,
  roundToTicks,
} from './formatNumber';

type LengthSettings = Pick<Settings, 'unitSystem' | 'fractionDenominator'>;

const NOMINAL_THICKNESSES = new Map([
  [1.5, 2],
  [2.5, 3],
  [3.5, 4],
]);

/** A length as a tape reads it, without feet: `133-13/16"`. */
export function formatInches(inches: number, settings: LengthSettings): string {
  if (!Number.isFinite(inches)) return NOT_FINITE_TEXT;
  switch (settings.unitSystem) {
    case 'metric':
      return `${formatFixed(inches * MILLIMETERS_PER_INCH, 0)} mm`;
    case 'imperialDecimal':
      return `${formatFixed(inches, 3)}"`;
    case 'imperialFraction': {
      const { sign, ticks } = roundToTicks(inches, settings.fractionDenominator);
      return `${sign}${formatMixedNumber(ticks, settings.fractionDenominator)}"`;
    }
  }
}

export function formatLength(inches: number, settings: LengthSettings): string {
  const denominator = settings.fractionDenominator;
  const { sign, ticks } = roundToTicks(inches, denominator);
  const ticksPerFoot = INCHES_PER_FOOT * denominator;
  const hasFeet = Number.isFinite(ticks) && ticks >= ticksPerFoot;
  if (settings.unitSystem !== 'imperialFraction' || !hasFeet) return formatInches(inches, settings);

  const inchTicks = ticks % ticksPerFoot;
  // After feet, a lone fraction keeps its zero, so that 11' 0-1/8" is never read as 11' 1/8.
  const zeroInches = inchTicks > 0 && inchTicks < denominator ? '0-' : '';
  const feet = Math.floor(ticks / ticksPerFoot);
  return `${sign}${feet}' ${zeroInches}${formatMixedNumber(inchTicks, denominator)}"`;
}

/** Rounds a limit to a length that `formatLength` shows exactly, on the limit's allowed side. */
export function roundLength(
  inches: number,
  direction: 'up' | 'down',
  settings: LengthSettings,
): number {
  const ticksPerInch = {
    imperialFraction: settings.fractionDenominator,
    imperialDecimal: 1000,
    metric: MILLIMETERS_PER_INCH,
  }[settings.unitSystem];
  const ticks =
    direction === 'up'
      ? Math.ceil((inches - LENGTH_TOLERANCE) * ticksPerInch)
      : Math.floor((inches + LENGTH_TOLERANCE) * ticksPerInch);
  return ticks / ticksPerInch;
}

export function formatArea(squareInches: number, settings: LengthSettings): string {
  if (!Number.isFinite(squareInches)) return NOT_FINITE_TEXT;
  if (settings.unitSystem === 'metric') {
    const squareMeters = squareInches * (MILLIMETERS_PER_INCH / 1000) ** 2;
    return `${formatNumber(squareMeters, Math.abs(squareMeters) < 1 ? 6 : 2)} m²`;
  }
  const squareFeet = squareInches / INCHES_PER_FOOT ** 2;
  return Math.abs(squareFeet) < 1
    ? `${formatNumber(squareInches, 2)} sq in`
    : `${formatNumber(squareFeet, 2)} sq ft`;
}

/** A stick's length as a yard lists it: `14'` or `4.2 m`. */
export function formatStockLength(inches: number, settings: LengthSettings): string {
  return settings.unitSystem === 'metric'
    ? `${formatNumber((inches * MILLIMETERS_PER_INCH) / 1000, 1)} m`
    : `${formatNumber(inches / INCHES_PER_FOOT, 1)}'`;
}

/** The nominal size (`2×6`) of dimension lumber, and the actual size of anything else. */
export function formatLumberSize(
  thickness: number,
  depth: number,
  settings: LengthSettings,
): string {
  if (settings.unitSystem === 'metric') {
    return [thickness, depth].map((size) => formatFixed(size * MILLIMETERS_PER_INCH, 0)).join('×');
  }
  const nominalThickness = NOMINAL_THICKNESSES.get(thickness);
  return nominalThickness && STOCK_DEPTHS.imperial.includes(depth)
    ? `${nominalThickness}×${Math.ceil(depth)}`
    : `${formatInches(thickness, settings)} × ${formatInches(depth, settings)}`;
}
