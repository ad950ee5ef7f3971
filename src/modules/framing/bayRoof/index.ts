export { calculateHipSetback } from './bayPlanes';
export { calculateBayDepths, frameBayRoof, listBayLayoutRuns } from './frameBayRoof';
