import { createTestRepo } from '../../../dev/storage/createTestRepo';

async function createRepoWithFavorites() {
  const { repo } = await createTestRepo();
  await repo.setFavorite('octagon', true);
  await repo.setFavorite('equal-hip', true);
  return repo;
}

test('pinning a pinned calculator keeps the order', async () => {
  const repo = await createRepoWithFavorites();
  await repo.setFavorite('octagon', true);
  expect(await repo.listFavorites()).toEqual([
    { calculatorId: 'octagon', order: 0 },
    { calculatorId: 'equal-hip', order: 1 },
  ]);
});

test('unpins a calculator', async () => {
  const repo = await createRepoWithFavorites();
  await repo.setFavorite('octagon', false);
  expect(await repo.listFavorites()).toMatchObject([{ calculatorId: 'equal-hip' }]);
});

test('a calculator that is pinned again goes last', async () => {
  const repo = await createRepoWithFavorites();
  await repo.setFavorite('octagon', false);
  await repo.setFavorite('octagon', true);
  expect(await repo.listFavorites()).toMatchObject([
    { calculatorId: 'equal-hip' },
    { calculatorId: 'octagon' },
  ]);
});
