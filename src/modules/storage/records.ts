import {
  type CalcRecord,
  calcRecordSchema,
  type RecordChanges,
  type RecordDraft,
} from '../../models/CalcRecord';
import type { Database } from '../../models/Database';
import { appendNameSuffix } from '../../models/userText';
import { insertRows } from './insertRows';
import { touchProject } from './projects';
import { convertRecordToRow, convertRowToRecord, type RecordRow } from './recordRows';

const COLUMNS = [
  'id',
  'projectId',
  'calculatorId',
  'name',
  'inputs',
  'variant',
  'note',
  'createdAt',
  'updatedAt',
] as const;

const EDITABLE_COLUMNS = ['name', 'note', 'inputs', 'variant'] as const;

const SELECT_VISIBLE_RECORDS = `SELECT ${COLUMNS.join(', ')} FROM CalcRecord
  WHERE deletedAt IS NULL
    AND EXISTS (SELECT 1 FROM Project WHERE Project.id = projectId AND Project.deletedAt IS NULL)`;

export async function listRecords(database: Database, projectId: string): Promise<CalcRecord[]> {
  const rows = await database.getAllAsync<RecordRow>(
    `${SELECT_VISIBLE_RECORDS} AND projectId = ? ORDER BY updatedAt DESC, rowid DESC`,
    [projectId],
  );
  return rows.map(convertRowToRecord);
}

/** In insertion order. */
export async function listAllRecords(database: Database): Promise<CalcRecord[]> {
  const rows = await database.getAllAsync<RecordRow>(
    `${SELECT_VISIBLE_RECORDS} ORDER BY rowid`,
    [],
  );
  return rows.map(convertRowToRecord);
}

export async function findRecord(database: Database, recordId: string): Promise<CalcRecord | null> {
  const row = await database.getFirstAsync<RecordRow>(`${SELECT_VISIBLE_RECORDS} AND id = ?`, [
    recordId,
  ]);
  return row && convertRowToRecord(row);
}

async function getRecord(database: Database, recordId: string): Promise<CalcRecord> {
  const record = await findRecord(database, recordId);
  if (!record) throw new Error(`No CalcRecord has id "${recordId}".`);
  return record;
}

export function insertRecords(database: Database, records: CalcRecord[]): Promise<void> {
  return insertRows(database, 'CalcRecord', COLUMNS, records.map(convertRecordToRow));
}

export async function createRecord(
  database: Database,
  fields: RecordDraft & Pick<CalcRecord, 'id' | 'projectId' | 'note'>,
): Promise<CalcRecord> {
  const now = new Date().toISOString();
  const record = calcRecordSchema.parse({ ...fields, createdAt: now, updatedAt: now });
  await touchProject(database, record.projectId);
  await insertRecords(database, [record]);
  return record;
}

/** Writes only the columns in `changes`, so that renaming a record keeps its unreadable inputs. */
export async function updateRecord(
  database: Database,
  recordId: string,
  changes: RecordChanges,
): Promise<CalcRecord> {
  const stored = await getRecord(database, recordId);
  const updatedAt = new Date().toISOString();
  const record = calcRecordSchema.parse({ ...stored, ...changes, updatedAt });
  const row = convertRecordToRow(record);
  const columns = [...EDITABLE_COLUMNS.filter((column) => column in changes), 'updatedAt' as const];
  await database.runAsync(
    `UPDATE CalcRecord SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...columns.map((column) => row[column]), recordId],
  );
  await touchProject(database, record.projectId);
  return record;
}

export async function duplicateRecord(
  database: Database,
  recordId: string,
  copyId: string,
): Promise<CalcRecord> {
  const original = await getRecord(database, recordId);
  const name = appendNameSuffix(original.name, ' copy');
  return createRecord(database, { ...original, id: copyId, name });
}
