import { MAX_LENGTH } from '../../../constants/limits';
import { MILLIMETERS_PER_INCH } from '../../../constants/units';
import type { Quantities } from '../../../models/Calculation';
import type { InputDef } from '../../../models/CalculatorDef';
import type { UnitSystem } from '../../../models/Settings';
import { listAlternatives } from './validateFields';

export function pickQuantities(source: object): Quantities {
  const quantities: Quantities = {};
  for (const [key, value] of Object.entries(source)) {
    if (typeof value === 'number') quantities[key] = value;
  }
  return quantities;
}

function getDefault(input: InputDef, unitSystem: UnitSystem): number | undefined {
  return unitSystem === 'metric' && input.metricDefaultMillimeters !== undefined
    ? input.metricDefaultMillimeters / MILLIMETERS_PER_INCH
    : input.default;
}

/** Drops unknown keys, and gives each empty field its default, or NaN if it is required. */
export function applyDefaults(
  inputs: InputDef[],
  given: Quantities,
  unitSystem: UnitSystem,
): Quantities {
  const quantities: Quantities = {};
  for (const input of inputs) {
    const isEmpty = listAlternatives(inputs, input).every(({ key }) => given[key] === undefined);
    const fallback = input.required ? NaN : getDefault(input, unitSystem);
    const value = isEmpty ? fallback : given[input.key];
    if (value !== undefined) quantities[input.key] = value;
  }
  return quantities;
}

/** The chosen sizes that a record must keep, because another unit system would choose others. */
export function pickAlwaysStored(inputs: InputDef[], completeInputs: Quantities): Quantities {
  const quantities: Quantities = {};
  for (const { key, isAlwaysStored, max = MAX_LENGTH } of inputs) {
    const value = completeInputs[key];
    if (isAlwaysStored && value !== undefined && value > 0 && value <= max) quantities[key] = value;
  }
  return quantities;
}
