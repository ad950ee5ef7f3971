import type { CalcRecord } from '../../models/CalcRecord';
import { appendNameSuffix } from '../../models/userText';

interface RecordImportPlan {
  /** Records whose id is not stored. */
  additions: CalcRecord[];
  /** Renamed copies, with new ids, of the records whose id is stored with different content. */
  copies: CalcRecord[];
}

/** Equal for records with equal content, whatever their ids, `updatedAt` and input key order. */
function getContentKey(record: CalcRecord): string {
  const { projectId, calculatorId, variant, name, note, createdAt, inputs } = record;
  const sortedInputs = Object.keys(inputs)
    .sort()
    .map((key) => [key, inputs[key]]);
  return JSON.stringify([projectId, calculatorId, variant, name, note, createdAt, sortedInputs]);
}

export function planRecordImport(
  imported: CalcRecord[],
  stored: CalcRecord[],
  createId: () => string,
): RecordImportPlan {
  const storedIds = new Set(stored.map(({ id }) => id));
  const additions = imported.filter(({ id }) => !storedIds.has(id));
  const contentKeys = new Set([...stored, ...additions].map(getContentKey));
  const isMissing = (record: CalcRecord) => !contentKeys.has(getContentKey(record));

  const copies = imported
    .filter(isMissing)
    .map((record) => ({ ...record, name: appendNameSuffix(record.name, ' (from backup)') }))
    // An earlier import of the same file has already made the copy.
    .filter(isMissing)
    .map((record) => ({ ...record, id: createId() }));
  return { additions, copies };
}
