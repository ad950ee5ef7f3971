import { createTestRepo } from '../../../dev/storage/createTestRepo';

test('lists the newest bookmark first', async () => {
  const { repo } = await createTestRepo();
  await repo.setBookmarked('older', true);
  await repo.setBookmarked('newer', true);
  expect(await repo.listBookmarks()).toMatchObject([{ entryId: 'newer' }, { entryId: 'older' }]);
});

test('bookmarking an entry twice stores it once', async () => {
  const { repo } = await createTestRepo();
  await repo.setBookmarked('backing', true);
  await repo.setBookmarked('backing', true);
  expect(await repo.listBookmarks()).toHaveLength(1);
});

test('removes a bookmark', async () => {
  const { repo } = await createTestRepo();
  await repo.setBookmarked('backing', true);
  await repo.setBookmarked('backing', false);
  expect(await repo.listBookmarks()).toEqual([]);
});
