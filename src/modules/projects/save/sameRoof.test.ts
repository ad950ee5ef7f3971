import { createGarageRepo } from '../../../../dev/storage/createGarageRepo';
import { calculateValid, listVariantCases } from '../../../../dev/testing/calculatorCases';
import type { UnitSystem } from '../../../models/Settings';

const UNIT_CHANGES: [UnitSystem, UnitSystem][] = [
  ['imperialFraction', 'metric'],
  ['metric', 'imperialFraction'],
];

describe.each(UNIT_CHANGES)('a record saved in %s and saved again in %s', (first, second) => {
  test.each(listVariantCases())('is the same $name', async ({ exampleRequest }) => {
    const { repo, projectId } = await createGarageRepo();
    const original = calculateValid({ ...exampleRequest, unitSystem: first });
    const draft = { ...exampleRequest, name: 'Roof', inputs: original.resolvedInputs };
    const { id } = await repo.createRecord({ projectId }, draft);

    async function reopenRecord(unitSystem: UnitSystem) {
      const record = await repo.findRecord(id);
      return calculateValid({ ...exampleRequest, inputs: record?.inputs ?? {}, unitSystem });
    }

    const reopened = await reopenRecord(second);
    await repo.updateRecord(id, { inputs: reopened.resolvedInputs });

    expect(reopened.values).toEqual(original.values);
    expect((await reopenRecord(first)).values).toEqual(original.values);
  });
});
