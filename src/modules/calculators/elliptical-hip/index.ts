import type { Solver } from '../../../models/Solver';
import curveCatalog from '../catalogs/curve.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { buildPlanSolids } from './planSolids';
import { type PlanInputs, type PlanSolution, solvePlan } from './planSolver';
import { PLAN_TEMPLATES, PLAN_VIEWS } from './planViews';
import { buildProfileSolids } from './profileSolids';
import {
  type GivenProfileInputs,
  type ProfileInputs,
  type ProfileSolution,
  resolveProfileInputs,
  solveProfile,
} from './profileSolver';
import { PROFILE_TEMPLATES, PROFILE_VIEWS } from './profileViews';

const plan: Solver<PlanInputs, PlanInputs, PlanSolution> = {
  calculateSolution: solvePlan,
  views: PLAN_VIEWS,
  templates: PLAN_TEMPLATES,
  buildSolids: buildPlanSolids,
};

const profile: Solver<GivenProfileInputs, ProfileInputs, ProfileSolution> = {
  resolveInputs: resolveProfileInputs,
  calculateSolution: solveProfile,
  views: PROFILE_VIEWS,
  templates: PROFILE_TEMPLATES,
  buildSolids: buildProfileSolids,
};

export const ellipticalHip = defineCalculator({
  definition,
  catalogs: [curveCatalog],
  solvers: { plan, profile },
});
