import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestRepo } from '../../../dev/storage/createTestRepo';
import backupVersion1 from '../../../dev/fixtures/backupVersion1.json';
import { parseBackupFile } from './backupFile';

// The fixtures hold the same data, as version 1 wrote it. They are never regenerated.
const { projects, records, bookmarks, favorites } = backupVersion1;
const EXPECTED = { projects, records, bookmarks, favorites };

function readFixture(fileName: string): Uint8Array {
  return readFileSync(join(__dirname, '../../../dev/fixtures', fileName));
}

test('opens a version 1 database', async () => {
  const { repo } = await createTestRepo(readFixture('databaseVersion1.sqlite'));
  expect(await repo.exportBackup()).toMatchObject(EXPECTED);
});

test('imports a version 1 backup', async () => {
  const { repo } = await createTestRepo();
  const file = parseBackupFile(readFixture('backupVersion1.json'));
  if (file.ok) await repo.importBackup(file.backup);
  expect(await repo.exportBackup()).toMatchObject(EXPECTED);
});
