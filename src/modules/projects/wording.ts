import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { NEWER_DATABASE_MESSAGE, STORAGE_FAILED_MESSAGE } from '../../constants/projectMessages';
import type { ProjectSummary } from '../../models/Project';
import { NewerDatabaseError } from '../storage';

/** For a `noun` whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** The parts are joined by no-break spaces. */
export function formatDate(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'MMM\u00A0d' : 'MMM\u00A0d,\u00A0yyyy');
}

export function formatRelativeDate(timestamp: string): string {
  if (isToday(timestamp)) return 'today';
  return isYesterday(timestamp) ? 'yesterday' : formatDate(timestamp);
}

export function formatRecordCount(recordCount: number): string {
  return recordCount === 0 ? 'No calculations' : formatCount(recordCount, 'calculation');
}

/** "2 calculations · updated today". */
export function describeProject({ recordCount, updatedAt }: ProjectSummary): string {
  return `${formatRecordCount(recordCount)} · updated ${formatRelativeDate(updatedAt)}`;
}

export function describeStorageError(error: unknown): string {
  return error instanceof NewerDatabaseError ? NEWER_DATABASE_MESSAGE : STORAGE_FAILED_MESSAGE;
}
