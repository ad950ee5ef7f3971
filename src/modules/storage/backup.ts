import type { Backup, ImportSummary } from '../../models/Backup';
import type { Database } from '../../models/Database';
import type { Deletion } from '../../models/Repo';
import { addBookmark, listBookmarks } from './bookmarks';
import { undoDeletion } from './deletions';
import { addFavorite, listFavorites } from './favorites';
import { planRecordImport } from './planRecordImport';
import { insertProjects, listAllProjects } from './projects';
import { insertRecords, listAllRecords } from './records';

export async function exportBackup(database: Database): Promise<Backup> {
  return {
    projects: await listAllProjects(database),
    records: await listAllRecords(database),
    bookmarks: await listBookmarks(database),
    favorites: await listFavorites(database),
  };
}

/** A row inside its undo window still holds its id, and its timer would delete the imported one. */
async function undoPendingDeletions(
  database: Database,
  table: Deletion['table'],
  importedRows: { id: string }[],
): Promise<void> {
  const importedIds = new Set(importedRows.map(({ id }) => id));
  const pendingRows = await database.getAllAsync<Omit<Deletion, 'table'>>(
    `SELECT id, deletedAt FROM ${table} WHERE deletedAt IS NOT NULL`,
    [],
  );
  for (const row of pendingRows) {
    if (importedIds.has(row.id)) await undoDeletion(database, { table, ...row });
  }
}

async function countVisibleRows(database: Database) {
  const counts = await database.getFirstAsync<{ projects: number; records: number }>(
    `SELECT count(DISTINCT Project.id) AS projects, count(CalcRecord.id) AS records
     FROM Project LEFT JOIN CalcRecord ON projectId = Project.id AND CalcRecord.deletedAt IS NULL
     WHERE Project.deletedAt IS NULL`,
    [],
  );
  return counts ?? { projects: 0, records: 0 };
}

export async function importBackup(
  database: Database,
  backup: Backup,
  createId: () => string,
): Promise<ImportSummary> {
  const countsBefore = await countVisibleRows(database);
  await undoPendingDeletions(database, 'Project', backup.projects);
  await undoPendingDeletions(database, 'CalcRecord', backup.records);

  const storedProjectIds = new Set((await listAllProjects(database)).map(({ id }) => id));
  const newProjects = backup.projects.filter(({ id }) => !storedProjectIds.has(id));
  await insertProjects(database, newProjects);

  const storedRecords = await listAllRecords(database);
  const { additions, copies } = planRecordImport(backup.records, storedRecords, createId);
  await insertRecords(database, [...additions, ...copies]);

  let bookmarkCount = 0;
  for (const bookmark of backup.bookmarks) bookmarkCount += await addBookmark(database, bookmark);

  let favoriteCount = 0;
  for (const { calculatorId } of [...backup.favorites].sort((a, b) => a.order - b.order)) {
    favoriteCount += await addFavorite(database, calculatorId);
  }

  const countsAfter = await countVisibleRows(database);
  return {
    projectCount: countsAfter.projects - countsBefore.projects,
    recordCount: countsAfter.records - countsBefore.records,
    conflictCount: copies.length,
    bookmarkCount,
    favoriteCount,
  };
}
