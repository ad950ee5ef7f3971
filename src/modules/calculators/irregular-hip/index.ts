import type { Solver } from '../../../models/Solver';
import { buildFrameSolids, listHipRoofLayoutRuns } from '../../framing';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import twoPitchCorner from '../catalogs/twoPitchCorner.json';
import { defineCalculator } from '../engine/defineCalculator';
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
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listHipRoofLayoutRuns(roof),
};

export const irregularHip = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, twoPitchCorner, hipRoof],
  solvers: { default: solver },
});
