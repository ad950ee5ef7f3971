import type { Solver } from '../../../models/Solver';
import { buildFrameSolids, listBayLayoutRuns } from '../../framing';
import bay from '../catalogs/bay.json';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import {
  type BayHipGiven,
  type BayHipInputs,
  type BayHipSolution,
  resolveInputs,
  calculateSolution,
  validateInputs,
} from './solver';
import { views } from './views';

const solver: Solver<BayHipGiven, BayHipInputs, BayHipSolution> = {
  resolveInputs,
  validateInputs,
  calculateSolution,
  views,
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listBayLayoutRuns(roof),
};

export const bayHip = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, hipRoof, bay],
  solvers: { default: solver },
});
