import type { Message } from '../../../models/Calculation';
import type { VariantDef } from '../../../models/CalculatorDef';
import { quantityKindSchema } from '../../../models/Quantity';
import type { DisplaySettings } from '../../../models/Settings';
import { formatLength, formatQuantity, roundLength } from '../../units';
import { replacePlaceholders } from '../engine/placeholders';

function formatParameter(value: number, format: string | undefined, settings: DisplaySettings) {
  if (format === 'lengthUp') return formatLength(roundLength(value, 'up', settings), settings);
  if (format === 'lengthDown') return formatLength(roundLength(value, 'down', settings), settings);
  return formatQuantity(quantityKindSchema.parse(format), value, settings);
}

/**
 * Words an input error or a notice in the user's units. A template's placeholders are
 * `{parameter:format}`, where the format is a quantity kind, `lengthUp` or `lengthDown`.
 */
export function describeMessage(
  variant: VariantDef,
  { code, parameters }: Message,
  settings: DisplaySettings,
): string {
  const template = variant.messages[code];
  if (template === undefined) {
    throw new Error(`The variant "${variant.id}" has no message for the code "${code}".`);
  }
  return replacePlaceholders(template, (key, format) =>
    formatParameter(parameters[key] ?? NaN, format, settings),
  );
}
