export { frameHipRoof, type HipRoof, resolveHipRoofDepths } from './frameHipRoof';
export type { HipRoofDesign } from './hipRoofPlanes';
export { listHipRoofLayoutRuns } from './layoutRuns';
