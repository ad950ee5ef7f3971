import { format } from 'date-fns/format';

import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import type { Backup } from '../../../models/Backup';
import type { Documents, Services } from '../../../models/Services';
import { readBackupFile, serializeBackup } from '../../storage';
import { describeStorageError } from '../wording';
import {
  type BackupReport,
  describeImport,
  describeImportFailure,
  type ImportFailure,
} from './backupMessages';

type BackupServices = Pick<Services, 'repo' | 'documents'>;

type PickResult = { ok: true; backup: Backup } | { ok: false; error: ImportFailure };

/** Resolves to what the user must be told, which is nothing once the share sheet has opened. */
export async function exportBackupFile({
  repo,
  documents,
}: BackupServices): Promise<BackupReport | undefined> {
  try {
    const backup = await repo.exportBackup();
    if (Object.values(backup).every((rows) => rows.length === 0)) {
      return { title: 'Nothing to back up yet', message: 'Save a calculation first.' };
    }
    const now = new Date();
    await documents.shareFile({
      name: `kingpost-backup-${format(now, 'yyyy-MM-dd')}.json`,
      mimeType: 'application/json',
      contents: serializeBackup(backup, now),
    });
    return undefined;
  } catch (error) {
    return { title: "Couldn't export", message: describeStorageError(error) };
  }
}

async function pickBackup(documents: Documents): Promise<PickResult | undefined> {
  try {
    const file = await documents.pickFile();
    return file && (await readBackupFile(file));
  } catch {
    return { ok: false, error: { reason: 'unreadable' } };
  }
}

/** Resolves to what the user must be told, which is nothing after a canceled pick. */
export async function importBackupFile({
  repo,
  documents,
}: BackupServices): Promise<BackupReport | undefined> {
  const result = await pickBackup(documents);
  if (!result) return undefined;
  if (!result.ok) return describeImportFailure(result.error);
  try {
    return describeImport(await repo.importBackup(result.backup));
  } catch (error) {
    return { title: SAVE_FAILED_MESSAGE, message: describeStorageError(error) };
  }
}
