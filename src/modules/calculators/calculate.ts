import type {
  CalculationRequest,
  CalculationResult,
  InputError,
  Quantities,
} from '../../models/Calculation';
import { applyDefaults, pickAlwaysStored, pickQuantities } from './engine/resolveInputs';
import { validateFields } from './engine/validateFields';
import { findVariant, getVariant } from './lookup';

/**
 * The request's inputs with every default and alternative that follows from them. While a required
 * input is missing, whatever depends on it is NaN.
 */
export function resolveCompleteInputs(request: CalculationRequest): Quantities {
  const { definition, solver } = getVariant(request);
  const given = applyDefaults(definition.inputs, request.inputs, request.unitSystem);
  return { ...given, ...pickQuantities(solver.resolveInputs?.(given, request.unitSystem) ?? {}) };
}

/** The errors that `calculate` would report, without the cost of solving. */
export function validateRequest(request: CalculationRequest): InputError[] {
  const variant = findVariant(request);
  if (!variant) return [{ inputKey: '', code: 'unknownCalculator', parameters: {} }];
  const fieldErrors = validateFields(variant.definition.inputs, request.inputs);
  if (fieldErrors.length > 0) return fieldErrors;
  return variant.solver.validateInputs?.(resolveCompleteInputs(request)) ?? [];
}

export function calculate(request: CalculationRequest): CalculationResult {
  const errors = validateRequest(request);
  if (errors.length > 0) return { status: 'invalid', errors };

  const { definition, solver } = getVariant(request);
  const completeInputs = resolveCompleteInputs(request);
  const solution = solver.calculateSolution(completeInputs, request.unitSystem);
  return {
    status: 'ok',
    request,
    resolvedInputs: {
      ...applyDefaults(definition.inputs, request.inputs, request.unitSystem),
      ...pickAlwaysStored(definition.inputs, completeInputs),
    },
    completeInputs,
    values: pickQuantities(solution.values),
    tables: solution.tables ?? {},
    members: solution.members ?? [],
    cutList: solution.cutList ?? [],
    notices: solution.notices ?? [],
    solution,
  };
}
