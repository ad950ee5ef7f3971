import type { Database } from '../../models/Database';
import type { Repo } from '../../models/Repo';
import { exportBackup, importBackup } from './backup';
import { listBookmarks, setBookmarked } from './bookmarks';
import { createConnection } from './connection';
import { commitDeletion, markDeleted, undoDeletion } from './deletions';
import { listFavorites, setFavorite } from './favorites';
import { createProject, findProject, listProjects, renameProject } from './projects';
import { createRecord, duplicateRecord, findRecord, listRecords, updateRecord } from './records';

/** The first call runs `openDatabase`. If that fails, the call rejects and the next one retries. */
export function createRepo(openDatabase: () => Promise<Database>, createId: () => string): Repo {
  const { read, write } = createConnection(openDatabase);

  return {
    listProjects: () => read(listProjects),
    findProject: (projectId) => read((database) => findProject(database, projectId)),
    createProject: (name) => write((database) => createProject(database, createId(), name)),
    renameProject: (projectId, name) =>
      write((database) => renameProject(database, projectId, name)),
    deleteProject: (projectId) => write((database) => markDeleted(database, 'Project', projectId)),

    listRecords: (projectId) => read((database) => listRecords(database, projectId)),
    findRecord: (recordId) => read((database) => findRecord(database, recordId)),
    createRecord: (destination, draft) =>
      write(async (database) => {
        const projectId =
          'projectId' in destination
            ? destination.projectId
            : (await createProject(database, createId(), destination.newProjectName)).id;
        return createRecord(database, { ...draft, id: createId(), projectId, note: '' });
      }),
    updateRecord: (recordId, changes) =>
      write((database) => updateRecord(database, recordId, changes)),
    duplicateRecord: (recordId) =>
      write((database) => duplicateRecord(database, recordId, createId())),
    deleteRecord: (recordId) => write((database) => markDeleted(database, 'CalcRecord', recordId)),

    undoDeletion: (deletion) => write((database) => undoDeletion(database, deletion)),
    commitDeletion: (deletion) => write((database) => commitDeletion(database, deletion)),

    listBookmarks: () => read(listBookmarks),
    setBookmarked: (entryId, isBookmarked) =>
      write((database) => setBookmarked(database, entryId, isBookmarked)),

    listFavorites: () => read(listFavorites),
    setFavorite: (calculatorId, isFavorite) =>
      write((database) => setFavorite(database, calculatorId, isFavorite)),

    exportBackup: () => read(exportBackup),
    importBackup: (backup) => write((database) => importBackup(database, backup, createId)),
  };
}
