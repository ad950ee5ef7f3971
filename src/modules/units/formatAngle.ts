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

/**
 * The two framing square figures whose ratio is the tangent of `degrees`: `6 and 12`. When the
 * first would run off the blade, it is held at 12 and the second shrinks.
 */
export function formatSquarePair(
  degrees: number,
  settings: Pick<Settings, 'unitSystem' | 'fractionDenominator'>,
): string {
  if (!Number.isFinite(degrees)) return NOT_FINITE_TEXT;
  const isMetric = settings.unitSystem === 'metric';
  const base = isMetric ? SQUARE_BASE.metric : SQUARE_BASE.imperial;
  const denominator = isMetric ? 1 : settings.fractionDenominator;
  const formatFigure = (figure: number) =>
    formatMixedNumber(roundToTicks(figure, denominator).ticks, denominator);
  const ratio = Math.abs(tanDegrees(degrees));
  return Number(formatFixed(ratio, 6)) <= MAX_SQUARE_RATIO
    ? `${formatFigure(base * ratio)} and ${base}`
    : `${base} and ${formatFigure(base / ratio)}`;
}
