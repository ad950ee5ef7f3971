import type { Database } from '../../models/Database';
import type { Project, ProjectSummary } from '../../models/Project';
import { nameSchema } from '../../models/userText';
import { insertRows } from './insertRows';

const COLUMNS = ['id', 'name', 'createdAt', 'updatedAt'] as const;
const COLUMN_LIST = COLUMNS.join(', ');

export function listProjects(database: Database): Promise<ProjectSummary[]> {
  return database.getAllAsync(
    `SELECT ${COLUMN_LIST},
       (SELECT count(*) FROM CalcRecord
        WHERE projectId = Project.id AND CalcRecord.deletedAt IS NULL) AS recordCount
     FROM Project WHERE deletedAt IS NULL ORDER BY updatedAt DESC, rowid DESC`,
    [],
  );
}

/** In insertion order. */
export function listAllProjects(database: Database): Promise<Project[]> {
  return database.getAllAsync(
    `SELECT ${COLUMN_LIST} FROM Project WHERE deletedAt IS NULL ORDER BY rowid`,
    [],
  );
}

export function findProject(database: Database, projectId: string): Promise<Project | null> {
  return database.getFirstAsync(
    `SELECT ${COLUMN_LIST} FROM Project WHERE id = ? AND deletedAt IS NULL`,
    [projectId],
  );
}

export function insertProjects(database: Database, projects: Project[]): Promise<void> {
  return insertRows(database, 'Project', COLUMNS, projects);
}

export async function createProject(
  database: Database,
  projectId: string,
  name: string,
): Promise<Project> {
  const now = new Date().toISOString();
  const project = { id: projectId, name: nameSchema.parse(name), createdAt: now, updatedAt: now };
  await insertProjects(database, [project]);
  return project;
}

/** Advances `updatedAt`. Throws for a deleted project, so that nothing is saved into one. */
export async function touchProject(database: Database, projectId: string): Promise<void> {
  const { changes } = await database.runAsync(
    'UPDATE Project SET updatedAt = ? WHERE id = ? AND deletedAt IS NULL',
    [new Date().toISOString(), projectId],
  );
  if (changes === 0) throw new Error(`No Project has id "${projectId}".`);
}

export async function renameProject(
  database: Database,
  projectId: string,
  name: string,
): Promise<void> {
  await touchProject(database, projectId);
  await database.runAsync('UPDATE Project SET name = ? WHERE id = ?', [
    nameSchema.parse(name),
    projectId,
  ]);
}
