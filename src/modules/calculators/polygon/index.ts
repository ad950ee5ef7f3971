import type { Solver } from '../../../models/Solver';
import { buildFrameSolids } from '../../framing';
import corner from '../catalogs/corner.json';
import hipRoof from '../catalogs/hipRoof.json';
import kingPost from '../catalogs/kingPost.json';
import lumber from '../catalogs/lumber.json';
import polygonRoof from '../catalogs/polygonRoof.json';
import rafter from '../catalogs/rafter.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { listPolygonLayoutRuns } from './layoutRuns';
import {
  type PolygonGiven,
  type PolygonInputs,
  type PolygonSolution,
  resolveInputs,
  calculateSolution,
  validateInputs,
} from './solver';
import { planView, sectionViews } from './views';

export const POLYGON_CATALOGS = [lumber, rafter, corner, hipRoof, kingPost, polygonRoof];

export const polygonSolver = {
  resolveInputs,
  validateInputs,
  calculateSolution,
  views: [planView, ...sectionViews],
  buildSolids: (_inputs, roof) => buildFrameSolids(roof),
  buildLayoutRuns: (_inputs, roof) => listPolygonLayoutRuns(roof),
} satisfies Solver<PolygonGiven, PolygonInputs, PolygonSolution>;

export const polygon = defineCalculator({
  definition,
  catalogs: POLYGON_CATALOGS,
  solvers: { default: polygonSolver },
});
