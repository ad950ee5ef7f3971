export { type BackupFileError, readBackupFile, serializeBackup } from './backupFile';
export { createRepo } from './createRepo';
export { NewerDatabaseError } from './migrations';
