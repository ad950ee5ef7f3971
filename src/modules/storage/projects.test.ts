import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { MAIN_ROOF } from '../../../dev/storage/recordDrafts';

afterEach(() => jest.useRealTimers());

test('a new database has no projects', async () => {
  const { repo } = await createTestRepo();
  expect(await repo.listProjects()).toEqual([]);
});

test('lists each project with its record count', async () => {
  const { repo } = await createGarageRepo();
  await repo.createProject('Shed');
  expect(await repo.listProjects()).toMatchObject([
    { name: 'Shed', recordCount: 0 },
    { name: 'Garage', recordCount: 2 },
  ]);
});

test('lists first the project that was last saved to', async () => {
  const { repo, projectId } = await createGarageRepo();
  await repo.createProject('Shed');
  jest.useFakeTimers({ now: Date.now() + 1000 });
  await repo.createRecord({ projectId }, MAIN_ROOF);
  expect(await repo.listProjects()).toMatchObject([{ name: 'Garage' }, { name: 'Shed' }]);
});

test('renaming a project keeps its records', async () => {
  const { repo, projectId } = await createGarageRepo();
  await repo.renameProject(projectId, 'Workshop');
  expect(await repo.listProjects()).toMatchObject([{ name: 'Workshop', recordCount: 2 }]);
});

test('trims the spaces around a name', async () => {
  const { repo } = await createTestRepo();
  expect(await repo.createProject('  Garage ')).toMatchObject({ name: 'Garage' });
});

test.each(['', '   ', 'x'.repeat(61)])('rejects the name "%s"', async (name) => {
  const { repo } = await createTestRepo();
  await expect(repo.createProject(name)).rejects.toThrow();
});

test('counts an emoji as one character of a name', async () => {
  const { repo } = await createTestRepo();
  const name = '🔨'.repeat(60);
  expect(await repo.createProject(name)).toMatchObject({ name });
});
