import { createDocumentsStandIn } from '../../../../dev/standIns/documents';
import { createGarageRepo } from '../../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../../dev/storage/createTestRepo';
import { dumpTables } from '../../../../dev/storage/dumpTables';
import { SAMPLE_BACKUP } from '../../../../dev/storage/sampleBackup';
import { MAX_BACKUP_BYTES, MAX_NOTE_LENGTH } from '../../../constants/projectLimits';
import type { Backup } from '../../../models/Backup';
import type { Repo } from '../../../models/Repo';
import { serializeBackup } from '../../storage';
import { exportBackupFile, importBackupFile } from './transferBackup';

function serializeSample(changes: Partial<Backup> = {}): string {
  return serializeBackup({ ...SAMPLE_BACKUP, ...changes }, new Date())[0];
}

function importFile(repo: Repo, contents: string | Uint8Array | undefined) {
  const documents = createDocumentsStandIn();
  documents.fileToPick = contents;
  return importBackupFile({ repo, documents });
}

async function exportFile(repo: Repo) {
  const documents = createDocumentsStandIn();
  await exportBackupFile({ repo, documents });
  return documents.sharedFiles[0];
}

test('shares one dated JSON file', async () => {
  const { repo } = await createGarageRepo();
  expect(await exportFile(repo)).toMatchObject({
    name: expect.stringMatching(/^kingpost-backup-\d{4}-\d\d-\d\d\.json$/),
    mimeType: 'application/json',
  });
});

test('says that an empty database has nothing to back up', async () => {
  const { repo } = await createTestRepo();
  const report = await exportBackupFile({ repo, documents: createDocumentsStandIn() });
  expect(report?.title).toBe('Nothing to back up yet');
});

test('reports a share sheet that fails', async () => {
  const { repo } = await createGarageRepo();
  const report = await exportBackupFile({ repo, documents: createDocumentsStandIn('fail') });
  expect(report?.title).toBe("Couldn't export");
});

test('says what an exported file added on another phone', async () => {
  const source = await createGarageRepo();
  await source.repo.setBookmarked('backing', true);
  const file = await exportFile(source.repo);
  const { repo } = await createTestRepo();
  expect(await importFile(repo, file?.contents)).toEqual({
    title: 'Backup imported',
    message: 'Added 1 project, 2 calculations and 1 bookmark.',
  });
});

test('says that a repeated import added nothing', async () => {
  const { repo } = await createGarageRepo();
  const file = await exportFile(repo);
  expect((await importFile(repo, file?.contents))?.title).toBe('Nothing to add');
});

test('says that both versions of a changed record are kept', async () => {
  const { repo, porch } = await createGarageRepo();
  const file = await exportFile(repo);
  await repo.updateRecord(porch.id, { inputs: { run: 60 } });
  expect((await importFile(repo, file?.contents))?.message).toContain('Both versions are kept');
});

test('says nothing after a canceled pick', async () => {
  const { repo } = await createTestRepo();
  expect(await importFile(repo, undefined)).toBeUndefined();
});

test('reports a picker that fails', async () => {
  const { repo } = await createTestRepo();
  const report = await importBackupFile({ repo, documents: createDocumentsStandIn('fail') });
  expect(report?.message).toContain("couldn't be read");
});

test('reports a write that fails', async () => {
  const { repo, faults } = await createGarageRepo();
  faults.mode = 'writes';
  expect((await importFile(repo, serializeSample()))?.title).toBe("Couldn't save");
});

test('imports a file of exactly 20 MB', async () => {
  const { repo } = await createTestRepo();
  const bytes = Buffer.alloc(MAX_BACKUP_BYTES, ' ');
  bytes.write(serializeSample());
  expect((await importFile(repo, bytes))?.title).toBe('Backup imported');
});

describe('an export of over 20 MB', () => {
  async function exportLargeBackup() {
    const note = '🔨'.repeat(MAX_NOTE_LENGTH);
    const recordCount = Math.ceil(MAX_BACKUP_BYTES / Buffer.byteLength(note));
    const records = Array.from({ length: recordCount }, (_, index) => ({
      ...SAMPLE_BACKUP.records[0],
      id: `record-${index}`,
      note,
    }));
    const { repo } = await createTestRepo();
    await repo.importBackup({ ...SAMPLE_BACKUP, records });
    const documents = createDocumentsStandIn();
    const report = await exportBackupFile({ repo, documents });
    return { repo, report, files: documents.sharedFiles };
  }

  test('is restored whole from its files', async () => {
    const source = await exportLargeBackup();
    const { repo } = await createTestRepo();
    for (const { contents } of source.files) await importFile(repo, contents);
    expect(await repo.exportBackup()).toEqual(await source.repo.exportBackup());
  });

  test('numbers its files', async () => {
    const { files } = await exportLargeBackup();
    expect(files.map(({ name }) => name.match(/part.*/)?.[0])).toEqual([
      'part-1-of-2.json',
      'part-2-of-2.json',
    ]);
  });

  test('says how many files to keep', async () => {
    const { report } = await exportLargeBackup();
    expect(report?.title).toBe('Your backup is 2 files');
  });
});

describe.each([
  ["isn't a Kingpost backup", 'Rafter,Length\nC,161'],
  ['newer version', serializeSample().replace('"version": 1', '"version": 2')],
  ['“version” is missing or invalid', serializeSample().replace('"version": 1', '"version": "1"')],
  ['over 20 MB', new Uint8Array(MAX_BACKUP_BYTES + 1)],
  ['calculation 1 has an invalid “projectId”', serializeSample({ projects: [] })],
  ['its list of bookmarks is missing', serializeSample({ bookmarks: undefined })],
])('a file refused with "%s"', (cause, contents) => {
  test('gets a message with that cause', async () => {
    const { repo } = await createTestRepo();
    expect((await importFile(repo, contents))?.message).toContain(cause);
  });

  test('changes nothing', async () => {
    const { repo, database } = await createGarageRepo();
    const expected = await dumpTables(database);
    await importFile(repo, contents);
    expect(await dumpTables(database)).toEqual(expected);
  });
});
