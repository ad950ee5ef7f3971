import type { Calculation } from '../../../models/Calculation';
import type { VariantDef } from '../../../models/CalculatorDef';
import type { QuantityKind } from '../../../models/Quantity';
import type { DisplaySettings } from '../../../models/Settings';
import { formatQuantity } from '../../units';
import { findQuantityDef, findValue } from './quantities';

/** A station is `table.rowIndex`, and one of its cells is `table.rowIndex.column`. */
const STATION_KEY = /^(\w+)\.(\d+)(?:\.(\w+))?$/;

interface KeyedQuantity {
  kind: QuantityKind;
  value: number;
}

/** The input, output, table cell or station number that an annotation's `key` names. */
export function findKeyedQuantity(
  variant: VariantDef,
  calculation: Calculation,
  key: string,
): KeyedQuantity | undefined {
  const [, tableKey, rowIndex, columnKey] = STATION_KEY.exec(key) ?? [];
  if (tableKey === undefined) {
    const kind = findQuantityDef(variant, key)?.kind;
    const value = findValue(calculation, key);
    return kind && value !== undefined ? { kind, value } : undefined;
  }
  if (columnKey === undefined) return { kind: 'count', value: Number(rowIndex) + 1 };
  const table = variant.tables.find((candidate) => candidate.key === tableKey);
  const kind = table?.columns.find((column) => column.key === columnKey)?.kind;
  const value = calculation.tables[tableKey]?.[Number(rowIndex)]?.[columnKey];
  return kind && value !== undefined ? { kind, value } : undefined;
}

export function describeAnnotation(
  variant: VariantDef,
  calculation: Calculation,
  key: string,
  settings: DisplaySettings,
): string | undefined {
  const quantity = findKeyedQuantity(variant, calculation, key);
  if (quantity) return formatQuantity(quantity.kind, quantity.value, settings);
  return calculation.cutList.find(({ mark }) => mark === key)?.mark;
}
