import type { Calculation, Quantities } from '../../../models/Calculation';
import type { InputDef, VariantDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { formatInches, formatLumberSize, formatQuantity } from '../../units';
import { getVariant } from '../lookup';

export interface InputRow {
  key: string;
  label: string;
  shortLabel: string;
  text: string;
  kind: InputDef['kind'];
  section: InputDef['section'];
}

export interface InputSummary {
  /** The roof's own dimensions, required ones first. */
  rows: InputRow[];
  /** Overhang, spacing and lumber on one line. Empty when the calculator has none of them. */
  detail: string;
}

const SEPARATOR = ' · ';

/** Each input that a record of this calculation stores. */
export function describeInputs(calculation: Calculation, settings: DisplaySettings): InputRow[] {
  return getVariant(calculation.request).definition.inputs.flatMap((input) => {
    const { key, label, shortLabel = label, kind, section } = input;
    const value = calculation.resolvedInputs[key];
    if (value === undefined) return [];
    const isTapeInches = kind === 'length' && (section === 'lumber' || key === 'overhang');
    const text = isTapeInches
      ? formatInches(value, settings)
      : formatQuantity(kind, value, settings);
    return { key, label, shortLabel, text, kind, section };
  });
}

/** Undefined while a size is unknown, and for a ridge of no thickness. */
function describeSize(inputs: Quantities, stock: string, settings: DisplaySettings) {
  const thickness = inputs[`${stock}Thickness`] ?? NaN;
  const depth = inputs[`${stock}Depth`] ?? NaN;
  return thickness > 0 && depth > 0 ? formatLumberSize(thickness, depth, settings) : undefined;
}

function describeRafters(inputs: Quantities, settings: DisplaySettings): string[] {
  const size = describeSize(inputs, 'rafter', settings);
  const spacing = inputs['rafterSpacing'];
  if (spacing === undefined) return size ? [`${size} rafters`] : [];
  const spacingText = formatInches(spacing, settings);
  return [size ? `${size} at ${spacingText}` : `${spacingText} centers`];
}

function describeBeams(variant: VariantDef, inputs: Quantities, settings: DisplaySettings) {
  const namesBySize = new Map<string, string[]>();
  for (const [stock, defaultName] of Object.entries({ hip: 'hips', ridge: 'ridge' })) {
    const depthInput = variant.inputs.find(({ key }) => key === `${stock}Depth`);
    const size = describeSize(inputs, stock, settings);
    if (depthInput && size) {
      namesBySize.set(size, [
        ...(namesBySize.get(size) ?? []),
        depthInput.stockName ?? defaultName,
      ]);
    }
  }
  return [...namesBySize].map(([size, names]) => `${size} ${names.join(' and ')}`);
}

/** `2×6 at 24" · 2×8 hips and ridge`, from complete inputs. Unknown sizes are left out. */
export function describeLumber(
  variant: VariantDef,
  inputs: Quantities,
  settings: DisplaySettings,
): string {
  return [...describeRafters(inputs, settings), ...describeBeams(variant, inputs, settings)].join(
    SEPARATOR,
  );
}

export function summarizeInputs(calculation: Calculation, settings: DisplaySettings): InputSummary {
  const { definition } = getVariant(calculation.request);
  const { completeInputs, resolvedInputs } = calculation;
  const rows = describeInputs(calculation, settings);
  const overhang = rows.find(({ key }) => key === 'overhang');
  const overhangText = resolvedInputs['overhang'] ? `${overhang?.text} overhang` : 'No overhang';
  return {
    rows: rows.filter(
      (row) => row.section === 'main' && row !== overhang && resolvedInputs[row.key] !== 0,
    ),
    detail: [overhang && overhangText, describeLumber(definition, completeInputs, settings)]
      .filter(Boolean)
      .join(SEPARATOR),
  };
}
