import { z } from 'zod/v3';

import { MAX_BACKUP_BYTES } from '../../constants/projectLimits';
import { type Backup, backupSchema } from '../../models/Backup';

// Expo's runtime and Node both provide these globals, but React Native's types omit them.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const FORMAT = 'kingpost-backup';
const VERSION = 1;

export type BackupFileError =
  | { reason: 'notUtf8' | 'notJson' | 'notBackup' | 'invalidVersion' | 'newerVersion' }
  /** `path` locates the first invalid value: `['records', 2, 'name']`. */
  | { reason: 'invalidContent'; path: PropertyKey[] };

type BackupFileResult = { ok: true; backup: Backup } | { ok: false; error: BackupFileError };

const formatSchema = z.object({ format: z.literal(FORMAT) });
const versionSchema = z.object({ version: z.number().int().min(1) });

const contentSchema = backupSchema.superRefine((backup, context) => {
  const addIssue = (path: (string | number)[], message: string) =>
    context.addIssue({ code: 'custom', path, message });

  for (const listKey of ['projects', 'records'] as const) {
    const ids = new Set<string>();
    backup[listKey].forEach(({ id }, index) => {
      if (ids.has(id)) addIssue([listKey, index, 'id'], `Duplicate id "${id}".`);
      ids.add(id);
    });
  }

  const projectIds = new Set(backup.projects.map(({ id }) => id));
  backup.records.forEach(({ projectId }, index) => {
    if (projectIds.has(projectId)) return;
    addIssue(['records', index, 'projectId'], `No project has id "${projectId}".`);
  });
});

function serializeFile(backup: Backup, exportedAt: Date): string {
  return `${JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...backup }, null, 2)}\n`;
}

/**
 * The text of one file, or of several when one would be over the import's size limit. Each of them
 * is a valid backup with a share of the records, so they import in any order.
 */
export function serializeBackup(backup: Backup, exportedAt: Date): string[] {
  const text = serializeFile(backup, exportedAt);
  const { records } = backup;
  if (records.length <= 1 || new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES)
    return [text];

  const middleIndex = Math.ceil(records.length / 2);
  return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap((half) =>
    serializeBackup({ ...backup, records: half }, exportedAt),
  );
}

/** Validates the whole file. `TextDecoder` drops a byte-order mark. */
export function parseBackupFile(bytes: Uint8Array): BackupFileResult {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return { ok: false, error: { reason: error instanceof SyntaxError ? 'notJson' : 'notUtf8' } };
  }

  if (!formatSchema.safeParse(json).success) return { ok: false, error: { reason: 'notBackup' } };
  const header = versionSchema.safeParse(json);
  if (!header.success) return { ok: false, error: { reason: 'invalidVersion' } };
  if (header.data.version > VERSION) return { ok: false, error: { reason: 'newerVersion' } };

  const content = contentSchema.safeParse(json);
  if (content.success) return { ok: true, backup: content.data };
  const path = content.error.issues[0]?.path ?? [];
  return { ok: false, error: { reason: 'invalidContent', path } };
}
