import fc from 'fast-check';

import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { MAIN_ROOF } from '../../../dev/storage/recordDrafts';

test('a record survives a restart', async () => {
  const { database, mainRoof } = await createGarageRepo();
  const restarted = await createTestRepo(database.exportFile());
  expect(await restarted.repo.findRecord(mainRoof.id)).toEqual(mainRoof);
});

test('stores the variant', async () => {
  const { repo, projectId } = await createGarageRepo();
  const { id } = await repo.createRecord({ projectId }, { ...MAIN_ROOF, variant: 'gothic' });
  expect(await repo.findRecord(id)).toMatchObject({ variant: 'gothic' });
});

test('stores any length without rounding', async () => {
  const { repo, mainRoof } = await createGarageRepo();
  await fc.assert(
    fc.asyncProperty(fc.double({ min: 0, max: 12000, noNaN: true }), async (run) => {
      await repo.updateRecord(mainRoof.id, { inputs: { run } });
      expect((await repo.findRecord(mainRoof.id))?.inputs).toEqual({ run });
    }),
  );
});

test.each([
  `O'Neil's 12' 6" "bay"`,
  '🔨 👷🏽‍♀️ 屋根 Dachstühle',
  "'); DROP TABLE CalcRecord; --",
  '<script>alert("x")</script> &amp;',
  '? $1 :name %_ \\n',
  '007',
])('returns the text %s exactly', async (text) => {
  const { repo } = await createTestRepo();
  const saved = await repo.createRecord({ newProjectName: text }, { ...MAIN_ROOF, name: text });
  const note = ` ${text}\r\n${text}\n`;
  await repo.updateRecord(saved.id, { note });

  expect(await repo.findProject(saved.projectId)).toMatchObject({ name: text });
  expect(await repo.findRecord(saved.id)).toMatchObject({ name: text, note });
});

test('accepts a note of 2,000 characters', async () => {
  const { repo, mainRoof } = await createGarageRepo();
  const note = 'x'.repeat(2000);
  expect(await repo.updateRecord(mainRoof.id, { note })).toMatchObject({ note });
});

test('rejects a note of 2,001 characters', async () => {
  const { repo, mainRoof } = await createGarageRepo();
  await expect(repo.updateRecord(mainRoof.id, { note: 'x'.repeat(2001) })).rejects.toThrow();
});

test('an invalid record leaves no new project behind', async () => {
  const { repo } = await createTestRepo();
  const draft = { ...MAIN_ROOF, inputs: { run: NaN } };
  await expect(repo.createRecord({ newProjectName: 'Garage' }, draft)).rejects.toThrow();
  expect(await repo.listProjects()).toEqual([]);
});

test('updating the inputs keeps the note', async () => {
  const { repo, mainRoof } = await createGarageRepo();
  await repo.updateRecord(mainRoof.id, { note: 'Crown up' });
  await repo.updateRecord(mainRoof.id, { inputs: { run: 120 } });
  expect(await repo.findRecord(mainRoof.id)).toMatchObject({ note: 'Crown up' });
});

test('a duplicate has the inputs and note of its original', async () => {
  const { repo, mainRoof, projectId } = await createGarageRepo();
  await repo.updateRecord(mainRoof.id, { note: 'Crown up' });
  const copy = await repo.duplicateRecord(mainRoof.id);
  expect(await repo.findRecord(copy.id)).toMatchObject({
    projectId,
    name: 'Main roof copy',
    inputs: MAIN_ROOF.inputs,
    note: 'Crown up',
  });
});

test('shortens the name of a duplicate to the limit', async () => {
  const { repo, mainRoof } = await createGarageRepo();
  await repo.updateRecord(mainRoof.id, { name: '🔨'.repeat(60) });
  expect((await repo.duplicateRecord(mainRoof.id)).name).toBe(`${'🔨'.repeat(55)} copy`);
});

test('rejects a save to a deleted project', async () => {
  const { repo, projectId } = await createGarageRepo();
  await repo.deleteProject(projectId);
  await expect(repo.createRecord({ projectId }, MAIN_ROOF)).rejects.toThrow(projectId);
});

describe('a record with unreadable inputs', () => {
  async function createCorruptedRepo() {
    const garage = await createGarageRepo();
    await garage.database.runAsync('UPDATE CalcRecord SET inputs = ? WHERE id = ?', [
      '{"run":1',
      garage.porch.id,
    ]);
    return garage;
  }

  test('is listed without inputs', async () => {
    const { repo, projectId, porch, mainRoof } = await createCorruptedRepo();
    expect(await repo.listRecords(projectId)).toEqual([{ ...porch, inputs: {} }, mainRoof]);
  });

  test('keeps its stored text when it is renamed', async () => {
    const { repo, database, porch } = await createCorruptedRepo();
    await repo.updateRecord(porch.id, { name: 'Old porch' });
    expect(
      await database.getFirstAsync('SELECT inputs FROM CalcRecord WHERE id = ?', [porch.id]),
    ).toEqual({ inputs: '{"run":1' });
  });
});
