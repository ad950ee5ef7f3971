import type { Solver } from '../../../models/Solver';
import { buildFrameSolids, validateSeat } from '../../framing';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { listGableLayoutRuns } from './gableRoof';
import {
  type CommonRafterGiven,
  type CommonRafterInputs,
  type CommonRafterSolution,
  resolveInputs,
  calculateSolution,
} from './solver';
import { views } from './views';

const solver: Solver<CommonRafterGiven, CommonRafterInputs, CommonRafterSolution> = {
  resolveInputs,
  validateInputs: (inputs) => validateSeat(inputs, [inputs.pitch]),
  calculateSolution,
  views,
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listGableLayoutRuns(roof),
};

export const commonRafter = defineCalculator({
  definition,
  catalogs: [lumber, rafter],
  solvers: { default: solver },
});
