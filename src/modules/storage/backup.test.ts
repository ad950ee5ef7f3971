import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { dumpTables } from '../../../dev/storage/dumpTables';

const NOTHING_ADDED = {
  projectCount: 0,
  recordCount: 0,
  conflictCount: 0,
  bookmarkCount: 0,
  favoriteCount: 0,
};

async function createBackedUpRepo() {
  const garage = await createGarageRepo();
  await garage.repo.setBookmarked('backing', true);
  await garage.repo.setFavorite('octagon', true);
  return { ...garage, backup: await garage.repo.exportBackup() };
}

test('an import into a new database reproduces every row', async () => {
  const { backup, database } = await createBackedUpRepo();
  const target = await createTestRepo();
  await target.repo.importBackup(backup);
  expect(await dumpTables(target.database)).toEqual(await dumpTables(database));
});

test('reports what an import added', async () => {
  const { backup } = await createBackedUpRepo();
  const { repo } = await createTestRepo();
  expect(await repo.importBackup(backup)).toEqual({
    projectCount: 1,
    recordCount: 2,
    conflictCount: 0,
    bookmarkCount: 1,
    favoriteCount: 1,
  });
});

test('a repeated import adds nothing', async () => {
  const { repo, backup } = await createBackedUpRepo();
  expect(await repo.importBackup(backup)).toEqual(NOTHING_ADDED);
});

test('imports more records than one statement holds', async () => {
  const { backup, porch, projectId } = await createBackedUpRepo();
  const records = Array.from({ length: 250 }, (_, index) => ({ ...porch, id: `record-${index}` }));
  const { repo } = await createTestRepo();
  await repo.importBackup({ ...backup, records });
  expect(await repo.listRecords(projectId)).toHaveLength(250);
});

test('ignores the order of input keys', async () => {
  const { repo, backup, porch } = await createBackedUpRepo();
  const inputs = Object.fromEntries(Object.entries(porch.inputs).reverse());
  const records = [{ ...porch, inputs }];
  expect(await repo.importBackup({ ...backup, records })).toEqual(NOTHING_ADDED);
});

test('keeps the current name of a renamed project', async () => {
  const { repo, backup, projectId } = await createBackedUpRepo();
  await repo.renameProject(projectId, 'Workshop');
  await repo.importBackup(backup);
  expect(await repo.listProjects()).toMatchObject([{ name: 'Workshop', recordCount: 2 }]);
});

test('pins imported favorites after the existing ones', async () => {
  const { backup } = await createBackedUpRepo();
  const { repo } = await createTestRepo();
  await repo.setFavorite('polygon', true);
  await repo.importBackup(backup);
  expect(await repo.listFavorites()).toMatchObject([
    { calculatorId: 'polygon' },
    { calculatorId: 'octagon' },
  ]);
});

test('leaves a deleted record out of an export', async () => {
  const { repo, porch, mainRoof } = await createGarageRepo();
  await repo.deleteRecord(porch.id);
  expect((await repo.exportBackup()).records).toEqual([mainRoof]);
});

test('a project imported inside its undo window survives the commit', async () => {
  const { repo, backup, projectId } = await createBackedUpRepo();
  const deletion = await repo.deleteProject(projectId);
  expect(await repo.importBackup(backup)).toMatchObject({ projectCount: 1, recordCount: 2 });
  await repo.commitDeletion(deletion);
  expect(await repo.listProjects()).toMatchObject([{ name: 'Garage', recordCount: 2 }]);
});

describe('a record that changed after the export', () => {
  async function importOverChangedRecord() {
    const garage = await createBackedUpRepo();
    const changed = await garage.repo.updateRecord(garage.porch.id, { inputs: { run: 60 } });
    const summary = await garage.repo.importBackup(garage.backup);
    return { ...garage, changed, summary };
  }

  test('is not overwritten', async () => {
    const { repo, changed } = await importOverChangedRecord();
    expect(await repo.findRecord(changed.id)).toEqual(changed);
  });

  test("gets the backup's version beside it", async () => {
    const { repo, projectId, porch } = await importOverChangedRecord();
    expect(await repo.listRecords(projectId)).toContainEqual(
      expect.objectContaining({ name: 'Porch (from backup)', inputs: porch.inputs }),
    );
  });

  test('is reported as a conflict', async () => {
    const { summary } = await importOverChangedRecord();
    expect(summary).toEqual({ ...NOTHING_ADDED, recordCount: 1, conflictCount: 1 });
  });

  test('gets no second copy from a repeated import', async () => {
    const { repo, backup } = await importOverChangedRecord();
    expect(await repo.importBackup(backup)).toEqual(NOTHING_ADDED);
  });
});
