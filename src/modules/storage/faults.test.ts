import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo, type TestRepo } from '../../../dev/storage/createTestRepo';
import { dumpTables } from '../../../dev/storage/dumpTables';
import { MAIN_ROOF } from '../../../dev/storage/recordDrafts';
import { SAMPLE_BACKUP } from '../../../dev/storage/sampleBackup';

type GarageRepo = Awaited<ReturnType<typeof createGarageRepo>>;
type Operation = () => Promise<unknown>;

/**
 * Fails the first statement of `operation`, then the second, and so on until it succeeds. Returns
 * the tables as they were after each failure.
 */
async function failEachStatement({ faults, database }: TestRepo, operation: Operation) {
  const dumps = [];
  for (let offset = 0; ; offset++) {
    faults.failingStatementIndex = faults.statementCount + offset;
    const [outcome] = await Promise.allSettled([operation()]);
    const wasInjected = faults.statementCount > faults.failingStatementIndex;
    expect(outcome.status).toBe(wasInjected ? 'rejected' : 'fulfilled');
    if (!wasInjected) return dumps;
    dumps.push(await dumpTables(database));
  }
}

const OPERATIONS: Record<string, (garage: GarageRepo) => Operation | Promise<Operation>> = {
  'saving to a new project':
    ({ repo }) =>
    () =>
      repo.createRecord({ newProjectName: 'Shed' }, MAIN_ROOF),
  'saving to an existing project':
    ({ repo, projectId }) =>
    () =>
      repo.createRecord({ projectId }, MAIN_ROOF),
  'updating a record':
    ({ repo, porch }) =>
    () =>
      repo.updateRecord(porch.id, { name: 'Deck', inputs: { run: 60 } }),
  'duplicating a record':
    ({ repo, porch }) =>
    () =>
      repo.duplicateRecord(porch.id),
  'renaming a project':
    ({ repo, projectId }) =>
    () =>
      repo.renameProject(projectId, 'Workshop'),
  'deleting a project':
    ({ repo, projectId }) =>
    () =>
      repo.deleteProject(projectId),
  'deleting a record':
    ({ repo, porch }) =>
    () =>
      repo.deleteRecord(porch.id),
  'undoing a deletion': async ({ repo, projectId }) => {
    const deletion = await repo.deleteProject(projectId);
    return () => repo.undoDeletion(deletion);
  },
  'committing a deletion': async ({ repo, projectId }) => {
    const deletion = await repo.deleteProject(projectId);
    return () => repo.commitDeletion(deletion);
  },
  'importing a backup': async ({ repo, porch, mainRoof }) => {
    const earlier = await repo.exportBackup();
    await repo.updateRecord(porch.id, { note: 'Conflicts with the backup' });
    await repo.deleteRecord(mainRoof.id);
    return () =>
      repo.importBackup({
        projects: [...earlier.projects, ...SAMPLE_BACKUP.projects],
        records: [...earlier.records, ...SAMPLE_BACKUP.records],
        bookmarks: [{ entryId: 'backing', createdAt: porch.createdAt }],
        favorites: [{ calculatorId: 'octagon', order: 0 }],
      });
  },
};

test.each(Object.entries(OPERATIONS))(
  'a failure at any statement of %s changes no row',
  async (_name, prepareOperation) => {
    const garage = await createGarageRepo();
    const operation = await prepareOperation(garage);
    const expected = await dumpTables(garage.database);

    const dumps = await failEachStatement(garage, operation);

    // BEGIN, at least one statement, and COMMIT.
    expect(dumps.length).toBeGreaterThanOrEqual(3);
    for (const dump of dumps) expect(dump).toEqual(expected);
    expect(await dumpTables(garage.database)).not.toEqual(expected);
  },
);

test('a failure at any statement of opening changes no row', async () => {
  const { database } = await createGarageRepo();
  const expected = await dumpTables(database);
  const restarted = await createTestRepo(database.exportFile());

  const dumps = await failEachStatement(restarted, () => restarted.repo.listProjects());

  expect(dumps.length).toBeGreaterThanOrEqual(3);
  for (const dump of dumps) expect(dump).toEqual(expected);
});

test('a failure at any statement of the first migration leaves a usable database', async () => {
  const reference = await createTestRepo();
  await reference.repo.listProjects();

  for (let index = 0; index < reference.faults.statementCount; index++) {
    const { repo, faults } = await createTestRepo();
    faults.failingStatementIndex = index;
    await expect(repo.listProjects()).rejects.toThrow('Injected');
    await repo.createRecord({ newProjectName: 'Garage' }, MAIN_ROOF);
    expect(await repo.listProjects()).toMatchObject([{ name: 'Garage', recordCount: 1 }]);
  }
});
