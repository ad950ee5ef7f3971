import { randomUUID } from 'node:crypto';

import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { createFaultSwitch, injectFaults } from '../../../dev/storage/faultSwitch';
import { MAIN_ROOF } from '../../../dev/storage/recordDrafts';
import { openSqlJsDatabase } from '../../../dev/storage/sqlJsDatabase';
import { createRepo } from './createRepo';

test('does not open the database before the first call', () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  createRepo(openDatabase, randomUUID);
  expect(openDatabase).not.toHaveBeenCalled();
});

test('concurrent first calls open the database once', async () => {
  const openDatabase = jest.fn(() => openSqlJsDatabase());
  const repo = createRepo(openDatabase, randomUUID);
  await Promise.all([repo.listProjects(), repo.listFavorites(), repo.listBookmarks()]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('opens the database again after a failed open', async () => {
  const { repo, faults } = await createTestRepo();
  faults.mode = 'all';
  await expect(repo.listProjects()).rejects.toThrow('while opening');
  faults.mode = 'none';
  expect(await repo.listProjects()).toEqual([]);
});

test('retries a failed migration on the connection that is already open', async () => {
  const faults = createFaultSwitch('writes');
  const openDatabase = jest.fn(injectFaults(() => openSqlJsDatabase(), faults));
  const repo = createRepo(openDatabase, randomUUID);
  await expect(repo.listProjects()).rejects.toThrow('Injected');
  faults.mode = 'none';
  expect(await repo.listProjects()).toEqual([]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test('reads still work while writes fail', async () => {
  const { repo, faults } = await createGarageRepo();
  faults.mode = 'writes';
  await expect(repo.createProject('Shed')).rejects.toThrow('Injected');
  expect(await repo.listProjects()).toMatchObject([{ name: 'Garage' }]);
});

test('a failed write does not roll back the concurrent ones', async () => {
  const { repo } = await createTestRepo();
  await Promise.allSettled([
    repo.createProject('Garage'),
    repo.createRecord({ newProjectName: 'Invalid' }, { ...MAIN_ROOF, name: '' }),
    repo.createProject('Shed'),
  ]);
  expect(await repo.listProjects()).toMatchObject([{ name: 'Shed' }, { name: 'Garage' }]);
});
