import { z } from 'zod/v3';

import { MAX_FOREIGN_FILE_BYTES } from '../../constants/projectLimits';
import { type Backup, backupSchema } from '../../models/Backup';
import type { PickedFile } from '../../models/Services';

// Expo's runtime and Node both provide this global, but React Native's types omit it.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const FORMAT = 'kingpost-backup';
const VERSION = 1;

/** `serializeBackup` writes `format` first, so it lies within this many bytes of the start. */
const HEADER_BYTE_COUNT = 256;

export type BackupFileError =
  | { reason: 'tooLarge' | 'notUtf8' | 'notJson' | 'notBackup' | 'invalidVersion' | 'newerVersion' }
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

export function serializeBackup(backup: Backup, exportedAt: Date): string {
  return `${JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...backup }, null, 2)}\n`;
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

async function hasBackupHeader(file: PickedFile): Promise<boolean> {
  const bytes = await file.readFirstBytes(HEADER_BYTE_COUNT);
  return new TextDecoder('utf-8', { fatal: false }).decode(bytes).includes(`"${FORMAT}"`);
}

/**
 * An export has no size limit, so neither has its import. Any other large file, such as a video
 * picked by mistake, is refused before it is loaded into memory.
 */
export async function readBackupFile(file: PickedFile): Promise<BackupFileResult> {
  if (file.size > MAX_FOREIGN_FILE_BYTES && !(await hasBackupHeader(file))) {
    return { ok: false, error: { reason: 'tooLarge' } };
  }
  return parseBackupFile(await file.readBytes());
}
