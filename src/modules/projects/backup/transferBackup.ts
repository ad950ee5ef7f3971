import { format } from 'date-fns/format';

import { MAX_BACKUP_BYTES } from '../../../constants/projectLimits';
import { SAVE_FAILED_MESSAGE } from '../../../constants/storageMessages';
import type { Backup } from '../../../models/Backup';
import type { Documents, Services } from '../../../models/Services';
import { parseBackupFile, serializeBackup } from '../../storage';
import { describeStorageError } from '../wording';
import {
  type BackupReport,
  describeImport,
  describeImportFailure,
  describeSplitExport,
  type ImportFailure,
} from './backupMessages';

type BackupServices = Pick<Services, 'repo' | 'documents'>;

type PickResult = { ok: true; backup: Backup } | { ok: false; error: ImportFailure };

/** Resolves to what the user must be told, which is nothing once a single file has been shared. */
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
    const texts = serializeBackup(backup, now);
    for (const [index, contents] of texts.entries()) {
      const suffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
      const name = `kingpost-backup-${format(now, 'yyyy-MM-dd')}${suffix}.json`;
      await documents.shareFile({ name, mimeType: 'application/json', contents });
    }
    return texts.length > 1 ? describeSplitExport(texts.length) : undefined;
  } catch (error) {
    return { title: "Couldn't export", message: describeStorageError(error) };
  }
}

async function pickBackup(documents: Documents): Promise<PickResult | undefined> {
  try {
    const file = await documents.pickFile();
    if (!file) return undefined;
    if (file.size > MAX_BACKUP_BYTES) return { ok: false, error: { reason: 'tooLarge' } };
    return parseBackupFile(await file.readBytes());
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
