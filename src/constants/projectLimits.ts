export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

/** The fraction of a text limit from which its character counter shows. */
export const COUNTER_THRESHOLD = 0.8;

export const UNDO_WINDOW_MILLISECONDS = 5000;

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
