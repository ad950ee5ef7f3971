import type { PitchUnit } from '../../models/Quantity';
import type { AngleFormat, Settings, UnitSystem } from '../../models/Settings';
import { tanDegrees } from '../geometry';
import {
  formatFixed,
  formatMixedNumber,
  formatNumber,
  NOT_FINITE_TEXT,
  roundToTicks,
} from './formatNumber';

const MINUTES_PER_DEGREE = 60;

/** The fixed figure on a framing square, whose blade is twice as long: 24 inches or 600 mm. */
const SQUARE_BASE = { imperial: 12, metric: 300 };
const MAX_SQUARE_RATIO = 2;
/** The tongue is 16 inches or 400 mm. */
const TONGUE_RATIO = 4 / 3;
/** Both figures of a hip's pair are rounded, so neither is rounded more coarsely than this. */
const MIN_HIP_PAIR_DENOMINATOR = 16;

type SquareSettings = Pick<Settings, 'unitSystem' | 'fractionDenominator'>;

export function formatAngle(degrees: number, angleFormat: AngleFormat): string {
  if (!Number.isFinite(degrees)) return NOT_FINITE_TEXT;
  if (angleFormat === 'decimal') return `${formatFixed(degrees, 2)}°`;
  const { sign, ticks } = roundToTicks(degrees, MINUTES_PER_DEGREE);
  const minutes = String(ticks % MINUTES_PER_DEGREE).padStart(2, '0');
  return `${sign}${Math.floor(ticks / MINUTES_PER_DEGREE)}° ${minutes}'`;
}

export function getDefaultPitchUnit(unitSystem: UnitSystem): PitchUnit {
  return unitSystem === 'metric' ? 'degrees' : 'risePer12';
}

export function formatPitch(
  degrees: number,
  pitchUnit: PitchUnit,
  angleFormat: AngleFormat,
): string {
  if (!Number.isFinite(degrees)) return NOT_FINITE_TEXT;
  switch (pitchUnit) {
    case 'degrees':
      return formatAngle(degrees, angleFormat);
    case 'risePer12':
      return `${formatNumber(12 * tanDegrees(degrees), 3)}/12`;
    case 'risePer1000':
      return `${formatNumber(1000 * tanDegrees(degrees), 1)}/1000`;
  }
}

function formatSquareFigures(
  ratios: number[],
  { unitSystem }: SquareSettings,
  denominator: number,
) {
  const isMetric = unitSystem === 'metric';
  const base = isMetric ? SQUARE_BASE.metric : SQUARE_BASE.imperial;
  const ticksPerUnit = isMetric ? 1 : denominator;
  return ratios
    .map((ratio) => formatMixedNumber(roundToTicks(base * ratio, ticksPerUnit).ticks, ticksPerUnit))
    .join(' and ');
}

function isAtMost(ratio: number, limit: number): boolean {
  return ratio <= limit + 1e-6;
}

/**
 * The two framing square figures whose ratio is the tangent of `degrees`: `6 and 12`. When the
 * first would run off the blade, it is held at 12 and the second shrinks.
 */
export function formatSquarePair(degrees: number, settings: SquareSettings): string {
  if (!Number.isFinite(degrees)) return NOT_FINITE_TEXT;
  const ratio = Math.abs(tanDegrees(degrees));
  const ratios = isAtMost(ratio, MAX_SQUARE_RATIO) ? [ratio, 1] : [1, 1 / ratio];
  return formatSquareFigures(ratios, settings, settings.fractionDenominator);
}

/**
 * The pair of a hip's plumb or level cut at `degrees`, from the unit rise of `roofPitch` and the
 * hip's unit run: `6 and 17`, or `17 and 6`. When those do not fit on a square, it is the plain pair.
 */
export function formatHipSquarePair(
  degrees: number,
  cut: 'plumb' | 'level',
  roofPitch: number,
  settings: SquareSettings,
): string {
  const rise = tanDegrees(roofPitch);
  const ratio = tanDegrees(degrees);
  const ratios = cut === 'plumb' ? [rise, rise / ratio] : [rise * ratio, rise];
  const fitsSquare =
    isAtMost(Math.max(...ratios), MAX_SQUARE_RATIO) && isAtMost(Math.min(...ratios), TONGUE_RATIO);
  if (!fitsSquare) return formatSquarePair(degrees, settings);
  const denominator = Math.max(settings.fractionDenominator, MIN_HIP_PAIR_DENOMINATOR);
  return formatSquareFigures(ratios, settings, denominator);
}
