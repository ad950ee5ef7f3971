import { createTestRepo } from './createTestRepo';
import { MAIN_ROOF, PORCH } from './recordDrafts';

/** A test repository with one project, "Garage", of two records. */
export async function createGarageRepo() {
  const testRepo = await createTestRepo();
  const mainRoof = await testRepo.repo.createRecord({ newProjectName: 'Garage' }, MAIN_ROOF);
  const { projectId } = mainRoof;
  const porch = await testRepo.repo.createRecord({ projectId }, PORCH);
  return { ...testRepo, projectId, mainRoof, porch };
}
