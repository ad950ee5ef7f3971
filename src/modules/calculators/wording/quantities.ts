import type { Calculation } from '../../../models/Calculation';
import type { InputDef, OutputDef, VariantDef } from '../../../models/CalculatorDef';

export type QuantityDef = InputDef | OutputDef;

/** An output wins over an input with the same key, such as `seatLength`. */
export function findQuantityDef(variant: VariantDef, key: string): QuantityDef | undefined {
  const hasKey = (quantity: QuantityDef) => quantity.key === key;
  return variant.outputs.find(hasKey) ?? variant.inputs.find(hasKey);
}

export function findValue(calculation: Calculation, key: string): number | undefined {
  return calculation.values[key] ?? calculation.completeInputs[key];
}

export function getTerm(quantity: QuantityDef): string {
  return quantity.term ?? quantity.label.toLowerCase();
}

/** The output with the formula note and explanation that suit the given inputs and the notices. */
export function applyCase(output: OutputDef, { resolvedInputs, notices }: Calculation): OutputDef {
  const match = output.cases?.find(
    ({ whenGiven = [], whenNotice }) =>
      whenGiven.every((key) => key in resolvedInputs) &&
      (whenNotice === undefined || notices.some(({ code }) => code === whenNotice)),
  );
  return match
    ? { ...output, formulaNote: match.formulaNote, explanation: match.explanation }
    : output;
}
