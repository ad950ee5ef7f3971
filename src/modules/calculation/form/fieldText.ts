import { STOCK_DEPTHS } from '../../../constants/lumber';
import type { DisplaySettings } from '../../../models/Settings';
import {
  formatAngle,
  formatInches,
  formatLength,
  formatLumberSize,
  formatNumber,
  formatPitch,
  parseAngle,
  parseLength,
  parseNumber,
  parsePitch,
} from '../../units';
import type { Field } from './formState';

/** Stock depths are named after the two-by that has them. */
const TWO_BY_THICKNESS = 1.5;

export function parseFieldText(field: Field, text: string, settings: DisplaySettings) {
  switch (field.input.kind) {
    case 'length':
      return parseLength(text, settings.unitSystem);
    case 'pitch':
      return parsePitch(text, field.pitchUnit);
    case 'angle':
      return parseAngle(text);
    case 'count':
    case 'ratio':
      return parseNumber(text);
  }
}

export function formatFieldValue(field: Field, value: number, settings: DisplaySettings): string {
  switch (field.input.kind) {
    case 'length':
      // Framers give spacing, lumber and overhang in inches: 16", not 1' 4".
      return field.definition.section === 'lumber' || field.definition.isRemembered
        ? formatInches(value, settings)
        : formatLength(value, settings);
    case 'pitch':
      // The chip beside the text already shows the unit.
      return formatPitch(value, field.pitchUnit, settings.angleFormat).replace(/(\/\d+|°)$/, '');
    case 'angle':
      return formatAngle(value, settings.angleFormat);
    case 'count':
    case 'ratio':
      return formatNumber(value);
  }
}

export function getCommittedText(field: Field, settings: DisplaySettings): string {
  if (field.value === undefined) return '';
  return field.typedText ?? formatFieldValue(field, field.value, settings);
}

export function formatStockDepth(depth: number, settings: DisplaySettings): string {
  return settings.unitSystem === 'metric'
    ? formatInches(depth, settings).replace(' mm', '')
    : formatLumberSize(TWO_BY_THICKNESS, depth, settings);
}

function formatOtherForm(field: Field, value: number, text: string, settings: DisplaySettings) {
  const isMetric = settings.unitSystem === 'metric';
  switch (field.input.kind) {
    case 'length':
      if (!isMetric && field.input.offersStockDepths && STOCK_DEPTHS.imperial.includes(value)) {
        return formatStockDepth(value, settings);
      }
      return /\d ?(['’′]|ft)/i.test(text)
        ? formatInches(value, settings)
        : formatLength(value, settings);
    case 'pitch': {
      const isAngle = text.includes('°') || (field.pitchUnit === 'degrees' && !/[/:]/.test(text));
      const riseUnit = isMetric ? 'risePer1000' : 'risePer12';
      return formatPitch(value, isAngle ? riseUnit : 'degrees', settings.angleFormat);
    }
    case 'angle':
    case 'count':
    case 'ratio':
      return formatFieldValue(field, value, settings);
  }
}

/** How the text was read, in another form: `144"` for `12'`. Absent when it would repeat the text. */
export function formatEcho(
  field: Field,
  text: string,
  settings: DisplaySettings,
): string | undefined {
  if (field.value === undefined) return undefined;
  const echo = formatOtherForm(field, field.value, text, settings);
  return echo === text ? undefined : echo;
}
