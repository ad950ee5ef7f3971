import type { Solver } from '../../../models/Solver';
import { buildFrameSolids, listHipRoofLayoutRuns } from '../../framing';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import {
  type EqualHipGiven,
  type EqualHipInputs,
  type EqualHipSolution,
  resolveInputs,
  calculateSolution,
  validateInputs,
} from './solver';
import { views } from './views';

const solver: Solver<EqualHipGiven, EqualHipInputs, EqualHipSolution> = {
  resolveInputs,
  validateInputs,
  calculateSolution,
  views,
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listHipRoofLayoutRuns(roof),
};

export const equalHip = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, hipRoof],
  solvers: { default: solver },
});
