import type { Calculation } from '../../../models/Calculation';
import type { OutputDef, VariantDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { formatQuantity } from '../../units';
import { listPlaceholderKeys, replacePlaceholders } from '../engine/placeholders';
import { getVariant } from '../lookup';
import { describeFormula, isShownInUnits } from './describeResults';
import { formatOutput } from './formatInUnit';
import { applyCase, findQuantityDef, findValue, getTerm } from './quantities';

export interface Step {
  key: string;
  label: string;
  explanation: string;
  formula: string;
  /** The formula with this roof's numbers. Absent when the formula is only words. */
  workedFormula: string | undefined;
  /** The result in display units. */
  text: string;
}

/** Keeps the order of `outputs`, but moves each one ahead of the first formula that uses it. */
function sortByDependency(outputs: OutputDef[]): OutputDef[] {
  const visited = new Set<OutputDef>();
  function visitOutput(output: OutputDef): OutputDef[] {
    if (visited.has(output)) return [];
    visited.add(output);
    const usedKeys = listPlaceholderKeys(output.formulaNote);
    return [...outputs.filter(({ key }) => usedKeys.includes(key)).flatMap(visitOutput), output];
  }
  return outputs.flatMap(visitOutput);
}

function fillInNumbers(
  variant: VariantDef,
  output: OutputDef,
  calculation: Calculation,
  settings: DisplaySettings,
): string {
  const template = output.formulaNote.replace(/(\{\w+\})²/g, '($1)²');
  return replacePlaceholders(template, (key) => {
    const kind = findQuantityDef(variant, key)?.kind ?? 'ratio';
    // A trigonometric function takes the pitch as an angle, not as 6/12.
    const formulaKind = kind === 'pitch' ? 'angle' : kind;
    return formatQuantity(formulaKind, findValue(calculation, key) ?? NaN, settings);
  });
}

/** Two sides share a label, so a step of either is named with its side. */
function getStepLabel(output: OutputDef, outputs: OutputDef[]): string {
  if (!outputs.some((other) => other !== output && other.label === output.label)) {
    return output.label;
  }
  const term = getTerm(output);
  return term.charAt(0).toUpperCase() + term.slice(1);
}

export function describeSteps(calculation: Calculation, settings: DisplaySettings): Step[] {
  const { definition } = getVariant(calculation.request);
  const outputs = definition.outputs
    .filter((output) => output.key in calculation.values && isShownInUnits(output, settings))
    .map((output) => applyCase(output, calculation));
  return sortByDependency(outputs).map((output) => ({
    key: output.key,
    label: getStepLabel(output, outputs),
    explanation: output.explanation,
    formula: describeFormula(definition, output),
    workedFormula:
      listPlaceholderKeys(output.formulaNote).length > 0
        ? fillInNumbers(definition, output, calculation, settings)
        : undefined,
    text: formatOutput(output, calculation.values[output.key] ?? NaN, settings),
  }));
}
