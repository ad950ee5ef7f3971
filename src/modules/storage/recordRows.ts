import type { CalcRecord } from '../../models/CalcRecord';
import type { Quantities } from '../../models/Calculation';
import { quantitiesSchema } from '../../models/Quantity';

export interface RecordRow extends Omit<CalcRecord, 'inputs' | 'variant'> {
  /** JSON. */
  inputs: string;
  variant: string | null;
}

/** Unreadable inputs read as none, so the record is listed and flagged instead of failing its list. */
function parseInputs(json: string): Quantities {
  try {
    return quantitiesSchema.parse(JSON.parse(json));
  } catch {
    return {};
  }
}

export function convertRowToRecord(row: RecordRow): CalcRecord {
  return { ...row, inputs: parseInputs(row.inputs), variant: row.variant ?? undefined };
}

export function convertRecordToRow(record: CalcRecord): RecordRow {
  return { ...record, inputs: JSON.stringify(record.inputs), variant: record.variant ?? null };
}
