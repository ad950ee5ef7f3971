import fc from 'fast-check';

import type { Calculation, CalculationRequest, Quantities } from '../../src/models/Calculation';
import type { InputDef, VariantDef } from '../../src/models/CalculatorDef';
import { calculate, listAlternatives, listCalculators } from '../../src/modules/calculators';

export interface VariantCase {
  name: string;
  definition: VariantDef;
  exampleRequest: CalculationRequest;
}

/** Every variant that has a form, for `test.each`. */
export function listVariantCases(): VariantCase[] {
  return listCalculators().flatMap(({ id, variants }) =>
    variants
      .filter(({ panel }) => panel === 'form')
      .map((definition) => ({
        name: variants.length > 1 ? `${id} ${definition.id}` : id,
        definition,
        exampleRequest: {
          calculatorId: id,
          variant: definition.id,
          inputs: definition.exampleInputs,
          unitSystem: 'imperialFraction',
        },
      })),
  );
}

/** Calculates a request that the test expects to be valid. */
export function calculateValid(request: CalculationRequest): Calculation {
  const result = calculate(request);
  if (result.status === 'ok') return result;
  throw new Error(`${JSON.stringify(request)} was refused: ${JSON.stringify(result.errors)}`);
}

const unitSystemArbitrary = fc.constantFrom('imperialFraction' as const, 'metric' as const);

function scaleInput(input: InputDef, value: number, factor: number): number {
  const scaled = input.kind === 'count' ? Math.round(value * factor) : value * factor;
  return Math.min(Math.max(scaled, input.min ?? 0), input.max ?? Infinity);
}

/** The example with each input scaled by 0.5 to 1.6, and optional inputs sometimes left empty. */
export function createUsualRequests({ definition, exampleRequest }: VariantCase) {
  const inputs = definition.inputs.filter(({ key }) => key in definition.exampleInputs);
  const values = inputs.map((input) => [
    input.key,
    fc
      .integer({ min: 500, max: 1600 })
      .map((permille) =>
        scaleInput(input, definition.exampleInputs[input.key] ?? NaN, permille / 1000),
      ),
  ]);
  const requiredKeys = inputs.filter(({ required }) => required).map(({ key }) => key);
  return fc.record({
    calculatorId: fc.constant(exampleRequest.calculatorId),
    variant: fc.constant(exampleRequest.variant),
    inputs: fc.record<Quantities>(Object.fromEntries(values), { requiredKeys }),
    unitSystem: unitSystemArbitrary,
  });
}

const extremeValueArbitrary = fc.oneof(
  fc.constantFrom(0, -0, -1, 5e-324, 1e-9, 0.01, 1, 4, 75.96, 90, 12000, 1e308, Infinity, NaN),
  fc.double({ min: 0, max: 76, noNaN: true }),
  fc.integer({ min: 1, max: 200 }),
  fc.double(),
);

/** The example with up to four inputs replaced by zero, negative, tiny, huge or non-finite values. */
export function createExtremeRequests({ definition, exampleRequest }: VariantCase) {
  const change = fc.tuple(fc.constantFrom(...definition.inputs), extremeValueArbitrary);
  return fc
    .tuple(fc.array(change, { minLength: 1, maxLength: 4 }), unitSystemArbitrary)
    .map(([changes, unitSystem]) => {
      const inputs = { ...definition.exampleInputs };
      for (const [input, value] of changes) {
        const field = definition.inputs.find(({ key }) => key === input.alternativeTo) ?? input;
        for (const { key } of listAlternatives(definition.inputs, field)) delete inputs[key];
        inputs[input.key] = value;
      }
      return { ...exampleRequest, inputs, unitSystem };
    });
}
