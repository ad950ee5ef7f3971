import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { dumpTables } from '../../../dev/storage/dumpTables';

afterEach(() => jest.useRealTimers());

test('deleting a project hides it and its records', async () => {
  const { repo, projectId } = await createGarageRepo();
  await repo.deleteProject(projectId);
  expect(await repo.listProjects()).toEqual([]);
  expect(await repo.listRecords(projectId)).toEqual([]);
});

test('a deleted record is not counted', async () => {
  const { repo, porch } = await createGarageRepo();
  await repo.deleteRecord(porch.id);
  expect(await repo.listProjects()).toMatchObject([{ recordCount: 1 }]);
});

test('undo restores a project and its records exactly', async () => {
  const { repo, database, projectId } = await createGarageRepo();
  const expected = await dumpTables(database);
  await repo.undoDeletion(await repo.deleteProject(projectId));
  expect(await dumpTables(database)).toEqual(expected);
});

test('committing the deletion of a project removes its rows and its records', async () => {
  const { repo, database, projectId } = await createGarageRepo();
  await repo.commitDeletion(await repo.deleteProject(projectId));
  expect(await dumpTables(database)).toMatchObject({ Project: [], CalcRecord: [] });
});

test('two deletions in a row are undone independently', async () => {
  const { repo, projectId, mainRoof, porch } = await createGarageRepo();
  const first = await repo.deleteRecord(mainRoof.id);
  const second = await repo.deleteRecord(porch.id);
  await repo.undoDeletion(first);
  await repo.commitDeletion(second);
  expect(await repo.listRecords(projectId)).toEqual([mainRoof]);
});

test("undoing a project's deletion does not restore a record deleted before it", async () => {
  const { repo, projectId, mainRoof, porch } = await createGarageRepo();
  await repo.deleteRecord(porch.id);
  await repo.undoDeletion(await repo.deleteProject(projectId));
  expect(await repo.listRecords(projectId)).toEqual([mainRoof]);
});

test('a commit after an undo removes nothing', async () => {
  const { repo, porch } = await createGarageRepo();
  const deletion = await repo.deleteRecord(porch.id);
  await repo.undoDeletion(deletion);
  await repo.commitDeletion(deletion);
  expect(await repo.findRecord(porch.id)).toEqual(porch);
});

test('the commit of an earlier deletion leaves a later one undoable', async () => {
  const { repo, porch } = await createGarageRepo();
  const earlier = await repo.deleteRecord(porch.id);
  await repo.undoDeletion(earlier);
  jest.useFakeTimers({ now: Date.now() + 1000 });
  const later = await repo.deleteRecord(porch.id);
  await repo.commitDeletion(earlier);
  await repo.undoDeletion(later);
  expect(await repo.findRecord(porch.id)).toEqual(porch);
});

test('rejects an undo after the commit', async () => {
  const { repo, porch } = await createGarageRepo();
  const deletion = await repo.deleteRecord(porch.id);
  await repo.commitDeletion(deletion);
  await expect(repo.undoDeletion(deletion)).rejects.toThrow('already committed');
});

test('a restart inside the undo window commits the deletion of a project', async () => {
  const { repo, database, projectId } = await createGarageRepo();
  await repo.deleteProject(projectId);
  const restarted = await createTestRepo(database.exportFile());
  await restarted.repo.listProjects();
  expect(await dumpTables(restarted.database)).toMatchObject({ Project: [], CalcRecord: [] });
});

test('a restart inside the undo window removes only the deleted record', async () => {
  const { repo, database, mainRoof, porch } = await createGarageRepo();
  await repo.deleteRecord(porch.id);
  const restarted = await createTestRepo(database.exportFile());
  await restarted.repo.listProjects();
  expect(await dumpTables(restarted.database)).toMatchObject({ CalcRecord: [{ id: mainRoof.id }] });
});
