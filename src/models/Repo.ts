import type { Backup, ImportSummary } from './Backup';
import type { Bookmark } from './Bookmark';
import type { CalcRecord, RecordChanges, RecordDraft } from './CalcRecord';
import type { FavoriteCalculator } from './FavoriteCalculator';
import type { Project, ProjectSummary } from './Project';

export type RecordDestination = { projectId: string } | { newProjectName: string };

/** A row that is hidden but still stored, until it is undone or committed. */
export interface Deletion {
  table: 'Project' | 'CalcRecord';
  id: string;
  deletedAt: string;
}

/** All stored user data. Any call rejects when storage fails, and then has changed nothing. */
export interface Repo {
  /** Most recently updated first. */
  listProjects(): Promise<ProjectSummary[]>;
  findProject(projectId: string): Promise<Project | null>;
  createProject(name: string): Promise<Project>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Hides its records too. */
  deleteProject(projectId: string): Promise<Deletion>;

  /** Most recently updated first. */
  listRecords(projectId: string): Promise<CalcRecord[]>;
  findRecord(recordId: string): Promise<CalcRecord | null>;
  createRecord(destination: RecordDestination, draft: RecordDraft): Promise<CalcRecord>;
  updateRecord(recordId: string, changes: RecordChanges): Promise<CalcRecord>;
  duplicateRecord(recordId: string): Promise<CalcRecord>;
  deleteRecord(recordId: string): Promise<Deletion>;

  undoDeletion(deletion: Deletion): Promise<void>;
  /** Does nothing after an undo. Opening the database commits any deletion left pending. */
  commitDeletion(deletion: Deletion): Promise<void>;

  /** Newest first. */
  listBookmarks(): Promise<Bookmark[]>;
  setBookmarked(entryId: string, isBookmarked: boolean): Promise<void>;

  /** In the order that they were pinned. */
  listFavorites(): Promise<FavoriteCalculator[]>;
  setFavorite(calculatorId: string, isFavorite: boolean): Promise<void>;

  exportBackup(): Promise<Backup>;
  /** Only adds: stored content is never overwritten, and a repeated import adds nothing. */
  importBackup(backup: Backup): Promise<ImportSummary>;
}
