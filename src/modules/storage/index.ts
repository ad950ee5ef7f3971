export { type BackupFileError, parseBackupFile, serializeBackup } from './backupFile';
export { createRepo } from './createRepo';
export { NewerDatabaseError } from './migrations';
