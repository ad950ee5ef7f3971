import { SAMPLE_BACKUP } from '../../../dev/storage/sampleBackup';
import { parseBackupFile, serializeBackup } from './backupFile';

const [FILE_TEXT] = serializeBackup(SAMPLE_BACKUP, new Date());

function parseText(text: string, encoding: BufferEncoding = 'utf8') {
  return parseBackupFile(Buffer.from(text, encoding));
}

function parseWithFields(fields: object) {
  return parseText(JSON.stringify({ ...(JSON.parse(FILE_TEXT) as object), ...fields }));
}

function parseWithSecondRecord(fields: object) {
  const [first, second] = SAMPLE_BACKUP.records;
  return parseWithFields({ records: [first, { ...second, ...fields }] });
}

test.each([
  ['as it was exported', FILE_TEXT],
  ['with a byte-order mark', `\uFEFF${FILE_TEXT}`],
  ['with CRLF line endings', FILE_TEXT.replaceAll('\n', '\r\n')],
])('reads a backup %s', (_name, text) => {
  expect(parseText(text)).toEqual({ ok: true, backup: SAMPLE_BACKUP });
});

test('converts a timestamp with an offset to UTC', () => {
  expect(parseWithSecondRecord({ createdAt: '2027-01-04T10:00:00-05:00' })).toMatchObject({
    backup: { records: [{}, { createdAt: '2027-01-04T15:00:00.000Z' }] },
  });
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a truncated backup', FILE_TEXT.slice(0, 500), 'notJson'],
  ['JSON of another app', '{"version":1,"projects":[]}', 'notBackup'],
  ['JSON that is not an object', 'null', 'notBackup'],
])('rejects %s', (_name, text, reason) => {
  expect(parseText(text)).toEqual({ ok: false, error: { reason } });
});

test.each(['latin1', 'utf16le'] as const)('rejects %s instead of misreading it', (encoding) => {
  expect(parseText(FILE_TEXT, encoding)).toEqual({ ok: false, error: { reason: 'notUtf8' } });
});

test('rejects an input that overflows to infinity', () => {
  expect(parseText(FILE_TEXT.replace(/"run": [\d.]+/, '"run": 1e999'))).toMatchObject({
    error: { reason: 'invalidContent' },
  });
});

test('rejects a favorite whose order is not a safe integer', () => {
  expect(parseWithFields({ favorites: [{ calculatorId: 'octagon', order: 1e20 }] })).toMatchObject({
    error: { reason: 'invalidContent' },
  });
});

test('rejects a newer version before reading its content', () => {
  expect(parseWithFields({ version: 2, projects: 'another shape' })).toEqual({
    ok: false,
    error: { reason: 'newerVersion' },
  });
});

test.each([
  ['an empty name', { name: '' }, ['name']],
  ['an input that is text', { inputs: { run: '144' } }, ['inputs', 'run']],
  ['a date in another format', { createdAt: '1/4/2027' }, ['createdAt']],
  ['an impossible time zone', { createdAt: '2027-01-04T10:00:00+99:00' }, ['createdAt']],
  ['a time without seconds', { createdAt: '2027-01-04T10:00Z' }, ['createdAt']],
  ['an offset without a colon', { createdAt: '2027-01-04T10:00:00+0200' }, ['createdAt']],
  ['a project that is not in the file', { projectId: 'missing' }, ['projectId']],
  ['the id of another record', { id: SAMPLE_BACKUP.records[0]?.id }, ['id']],
])('locates a record with %s', (_name, fields, path) => {
  expect(parseWithSecondRecord(fields)).toEqual({
    ok: false,
    error: { reason: 'invalidContent', path: ['records', 1, ...path] },
  });
});
