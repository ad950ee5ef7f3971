import { INCHES_PER_FOOT, MILLIMETERS_PER_INCH } from '../../../constants/units';
import type { DisplayUnit, OutputDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { tanDegrees } from '../../geometry';
import {
  formatAngle,
  formatInches,
  formatLength,
  formatNumber,
  formatPitch,
  formatQuantity,
} from '../../units';

type Formatter = (value: number, settings: DisplaySettings) => string;

/** Each takes inches or degrees. */
const FORMATTERS: Record<DisplayUnit, Formatter> = {
  feetAndInches: (inches, settings) =>
    formatLength(inches, { ...settings, unitSystem: 'imperialFraction' }),
  inches: (inches, settings) =>
    formatInches(inches, { ...settings, unitSystem: 'imperialFraction' }),
  decimalInches: (inches, settings) =>
    formatInches(inches, { ...settings, unitSystem: 'imperialDecimal' }),
  decimalFeet: (inches) => `${formatNumber(inches / INCHES_PER_FOOT)}'`,
  yards: (inches) => `${formatNumber(inches / (3 * INCHES_PER_FOOT))} yd`,
  millimeters: (inches) => `${formatNumber(inches * MILLIMETERS_PER_INCH, 1)} mm`,
  centimeters: (inches) => `${formatNumber((inches * MILLIMETERS_PER_INCH) / 10, 2)} cm`,
  meters: (inches) => `${formatNumber((inches * MILLIMETERS_PER_INCH) / 1000)} m`,
  risePer12: (degrees) => formatPitch(degrees, 'risePer12', 'decimal'),
  risePer1000: (degrees) => formatPitch(degrees, 'risePer1000', 'decimal'),
  degrees: (degrees) => formatAngle(degrees, 'decimal'),
  degreesAndMinutes: (degrees) => formatAngle(degrees, 'dms'),
  percent: (degrees) => `${formatNumber(100 * tanDegrees(degrees), 2)}%`,
};

export function formatInUnit(unit: DisplayUnit, value: number, settings: DisplaySettings): string {
  return FORMATTERS[unit](value, settings);
}

/** In the output's own unit if it has one, and otherwise in the user's. */
export function formatOutput(output: OutputDef, value: number, settings: DisplaySettings): string {
  return output.displayUnit
    ? formatInUnit(output.displayUnit, value, settings)
    : formatQuantity(output.kind, value, settings);
}
