import { ARITHMETIC_ERROR_MESSAGES } from '../../../constants/arithmetic';
import { PARSE_ERROR_MESSAGES } from '../../../constants/parseMessages';
import type { Evaluation, Operand, Token } from '../../../models/Arithmetic';
import type { DisplaySettings } from '../../../models/Settings';
import { formatArea, formatInches, formatLength, formatNumber } from '../../units';
import { formatInUnit } from '../wording/formatInUnit';
import { toInches } from './applyOperator';

const FINEST_DENOMINATOR = 32;

/** `13-1/2` where the user works in fractions and the number is exactly one, and else a decimal. */
function formatPlainNumber(value: number, { unitSystem }: DisplaySettings): string {
  if (unitSystem !== 'imperialFraction' || !Number.isInteger(value * FINEST_DENOMINATOR)) {
    return formatNumber(value);
  }
  const inches = formatInches(value, { unitSystem, fractionDenominator: FINEST_DENOMINATOR });
  return inches.replace('"', '');
}

export function formatOperand({ kind, value }: Operand, settings: DisplaySettings): string {
  switch (kind) {
    case 'length':
      return formatLength(value, settings);
    case 'area':
      return formatArea(value, settings);
    case 'number':
      return formatPlainNumber(value, settings);
    case 'ratio':
      return formatNumber(value);
  }
}

function listOtherForms(operand: Operand, settings: DisplaySettings): string[] {
  const { kind, value } = operand;
  const isMetric = settings.unitSystem === 'metric';
  const inches = toInches(operand, settings.unitSystem);
  switch (kind) {
    case 'length':
      return (
        isMetric
          ? (['meters', 'feetAndInches'] as const)
          : (['feetAndInches', 'inches', 'decimalInches', 'millimeters'] as const)
      ).map((unit) => formatInUnit(unit, inches, settings));
    case 'area':
      return [
        formatArea(value, { ...settings, unitSystem: isMetric ? 'imperialDecimal' : 'metric' }),
      ];
    case 'number':
      return [formatNumber(value), `as a length, ${formatLength(inches, settings)}`];
    case 'ratio':
      return [];
  }
}

/** The same value in the other units that a carpenter might want, on one line. */
export function describeOtherForms(operand: Operand, settings: DisplaySettings): string {
  const forms = new Set(listOtherForms(operand, settings));
  forms.delete(formatOperand(operand, settings));
  return [...forms].join(' · ');
}

export function formatTokens(tokens: Token[], settings: DisplaySettings): string[] {
  return tokens.map((token) => {
    if (token.type === 'operator') return token.operator;
    return token.type === 'text' ? token.text : formatOperand(token.operand, settings);
  });
}

export function describeFailure({ reason }: Extract<Evaluation, { ok: false }>): string {
  return { ...PARSE_ERROR_MESSAGES, ...ARITHMETIC_ERROR_MESSAGES }[reason];
}
