import type { CalculationRequest } from '../../models/Calculation';
import type { CalculatorDef, VariantDef } from '../../models/CalculatorDef';
import type { Solver } from '../../models/Solver';
import { CALCULATORS } from './registry';

export type VariantReference = Pick<CalculationRequest, 'calculatorId' | 'variant'>;

export interface Variant {
  calculator: CalculatorDef;
  definition: VariantDef;
  solver: Solver;
}

/** In the order that Home lists them. */
export function listCalculators(): CalculatorDef[] {
  return CALCULATORS.map(({ definition }) => definition);
}

export function findCalculator(calculatorId: string): CalculatorDef | undefined {
  return listCalculators().find(({ id }) => id === calculatorId);
}

/** Without `variant`, finds the calculator's default one. */
export function findVariant({ calculatorId, variant }: VariantReference): Variant | undefined {
  const match = CALCULATORS.find(({ definition }) => definition.id === calculatorId);
  if (!match) return undefined;
  const { variants } = match.definition;
  const definition =
    variant === undefined ? variants[0] : variants.find(({ id }) => id === variant);
  const solver = definition && match.solvers[definition.id];
  return definition && solver && { calculator: match.definition, definition, solver };
}

/** For a reference that is known to be valid, such as the request of a finished calculation. */
export function getVariant(reference: VariantReference): Variant {
  const variant = findVariant(reference);
  if (!variant) {
    throw new Error(
      `No calculator has calculatorId "${reference.calculatorId}" and variant "${reference.variant ?? ''}".`,
    );
  }
  return variant;
}
