import { IMPOSSIBLE_GEOMETRY_NOTE } from '../../../constants/inputMessages';
import type { Calculation } from '../../../models/Calculation';
import type { OutputDef, VariantDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { formatHipSquarePair, formatQuantity, formatSquarePair } from '../../units';
import { replacePlaceholders } from '../engine/placeholders';
import { getVariant } from '../lookup';
import { describeSteepBevel } from './describeSteepBevel';
import { formatOutput } from './formatInUnit';
import { applyCase, findQuantityDef, findValue, getTerm } from './quantities';

export interface ResultRow {
  key: string;
  label: string;
  /** The value in display units, or a dash when it is not finite. */
  text: string;
  /** The formula in words, or why there is no value. */
  formulaNote: string;
  hint: string | undefined;
  hawkindaleCode: string | undefined;
  squarePair: string | undefined;
  /** How to cut a saw bevel that is over 45°. */
  bevelNote: string | undefined;
}

export interface ResultGroup {
  title: string;
  rows: ResultRow[];
}

export function describeFormula(variant: VariantDef, output: OutputDef): string {
  return replacePlaceholders(output.formulaNote, (key) => {
    const quantity = findQuantityDef(variant, key);
    return quantity ? getTerm(quantity) : key;
  });
}

export function isShownInUnits(
  { isMetricOnly }: OutputDef,
  { unitSystem }: DisplaySettings,
): boolean {
  return !isMetricOnly || unitSystem === 'metric';
}

function describeSquarePair(
  { hasSquarePair, hipCut }: OutputDef,
  value: number,
  { request, completeInputs }: Calculation,
  settings: DisplaySettings,
): string | undefined {
  if (!hasSquarePair || !Number.isFinite(value)) return undefined;
  if (!hipCut) return formatSquarePair(value, settings);
  const pitches = getVariant(request)
    .definition.inputs.filter(({ kind }) => kind === 'pitch')
    .map(({ key }) => completeInputs[key] ?? Infinity);
  return formatHipSquarePair(value, hipCut, Math.min(...pitches), settings);
}

function describeRow(
  calculation: Calculation,
  output: OutputDef,
  value: number,
  settings: DisplaySettings,
): ResultRow {
  const { definition } = getVariant(calculation.request);
  const isFinite = Number.isFinite(value);
  return {
    key: output.key,
    label: output.label,
    text: formatOutput(output, value, settings),
    formulaNote: isFinite ? describeFormula(definition, output) : IMPOSSIBLE_GEOMETRY_NOTE,
    hint: output.hint,
    hawkindaleCode: output.hawkindaleCode,
    squarePair: describeSquarePair(output, value, calculation, settings),
    bevelNote: output.isSawBevel ? describeSteepBevel(value, settings) : undefined,
  };
}

export function describeResults(
  calculation: Calculation,
  settings: DisplaySettings,
): ResultGroup[] {
  const { definition } = getVariant(calculation.request);
  return definition.outputGroups
    .map(({ title, outputs }) => ({
      title,
      rows: outputs.flatMap((output) => {
        const value = calculation.values[output.key];
        return value === undefined || !isShownInUnits(output, settings)
          ? []
          : describeRow(calculation, applyCase(output, calculation), value, settings);
      }),
    }))
    .filter(({ rows }) => rows.length > 0);
}

/** The one result that stands for a saved record: `13' 5"`, captioned "common". */
export function describeHeadline(
  calculation: Calculation,
  settings: DisplaySettings,
): { text: string; label: string } | undefined {
  const { definition } = getVariant(calculation.request);
  for (const { key, label } of definition.headlines) {
    const quantity = findQuantityDef(definition, key);
    const value = findValue(calculation, key);
    if (quantity && value !== undefined) {
      return { text: formatQuantity(quantity.kind, value, settings), label };
    }
  }
  return undefined;
}
