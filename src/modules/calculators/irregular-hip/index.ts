import type { Solver } from '../../../models/Solver';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import twoPitchCorner from '../catalogs/twoPitchCorner.json';
import { defineCalculator } from '../engine/defineCalculator';
import { HIP_ROOF_BUILDERS } from '../roof/hipRoofBuilders';
import definition from './definition.json';
import {
  type IrregularHipGiven,
  type IrregularHipInputs,
  resolveInputs,
  validateInputs,
} from './inputs';
import { type IrregularHipSolution, calculateSolution } from './solver';
import { views } from './views';

const solver: Solver<IrregularHipGiven, IrregularHipInputs, IrregularHipSolution> = {
  resolveInputs,
  validateInputs,
  calculateSolution,
  views,
  ...HIP_ROOF_BUILDERS,
};

export const irregularHip = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, twoPitchCorner, hipRoof],
  solvers: { default: solver },
});
