import { MAX_BACKUP_MEGABYTES } from '../../../constants/projectLimits';
import type { ImportSummary } from '../../../models/Backup';
import type { BackupFileError } from '../../storage';
import { formatCount } from '../wording';

export interface BackupReport {
  title: string;
  message: string;
}

export type ImportFailure = BackupFileError | { reason: 'tooLarge' | 'unreadable' };

const FAILURE_CAUSES = {
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
  unreadable: "This file couldn't be read. If it is in the cloud, download it first.",
  notUtf8: "This file isn't a Kingpost backup. If you edited a backup, save it again as UTF-8.",
  notJson: "This file isn't a Kingpost backup, or it was cut short or has a typing mistake.",
  notBackup: "This file isn't a Kingpost backup.",
  invalidVersion: 'This backup is damaged: its “version” is missing or invalid.',
  newerVersion: 'This backup is from a newer version of Kingpost. Update the app to import it.',
};

const ITEM_NOUNS: Record<PropertyKey, string> = {
  projects: 'project',
  records: 'calculation',
  bookmarks: 'bookmark',
  favorites: 'pinned calculator',
};

function describeInvalidContent([listKey = '', index, ...fieldPath]: PropertyKey[]): string {
  const noun = ITEM_NOUNS[listKey];
  if (typeof index !== 'number') return `This backup is damaged: its list of ${noun}s is missing.`;
  const defect = fieldPath.length > 0 ? `has an invalid “${fieldPath.join('.')}”` : 'is invalid';
  return `This backup is damaged: ${noun} ${index + 1} ${defect}.`;
}

export function describeImportFailure(failure: ImportFailure): BackupReport {
  const cause =
    failure.reason === 'invalidContent'
      ? describeInvalidContent(failure.path)
      : FAILURE_CAUSES[failure.reason];
  return { title: "Couldn't import", message: `${cause} Nothing was changed.` };
}

function joinPhrases(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

export function describeImport(summary: ImportSummary): BackupReport {
  const counts: [number, string][] = [
    [summary.projectCount, 'project'],
    [summary.recordCount, 'calculation'],
    [summary.bookmarkCount, 'bookmark'],
    [summary.favoriteCount, 'pinned calculator'],
  ];
  const additions = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  if (additions.length === 0) {
    return { title: 'Nothing to add', message: 'Everything in this backup is already here.' };
  }

  const conflicts =
    summary.conflictCount > 0
      ? ` ${formatCount(summary.conflictCount, 'calculation')} differed from yours. Both versions are kept, and the imported one is marked “from backup”.`
      : '';
  return { title: 'Backup imported', message: `Added ${joinPhrases(additions)}.${conflicts}` };
}

export function describeSplitExport(fileCount: number): BackupReport {
  return {
    title: `Your backup is ${fileCount} files`,
    message: `It is over ${MAX_BACKUP_MEGABYTES} MB, so it was split. Keep every file, and import each one to restore it.`,
  };
}
