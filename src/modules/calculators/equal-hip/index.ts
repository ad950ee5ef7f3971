import type { Solver } from '../../../models/Solver';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import { HIP_ROOF_BUILDERS } from '../roof/hipRoofBuilders';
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
  ...HIP_ROOF_BUILDERS,
};

export const equalHip = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, hipRoof],
  solvers: { default: solver },
});
