import type { Solver } from '../../../models/Solver';
import curveCatalog from '../catalogs/curve.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { buildEllipseSolids } from './solids';
import { type EllipseInputs, type EllipseSolution, solveEllipse } from './solver';
import { ELLIPSE_TEMPLATES, ELLIPSE_VIEWS } from './views';

const solver: Solver<EllipseInputs, EllipseInputs, EllipseSolution> = {
  calculateSolution: solveEllipse,
  views: ELLIPSE_VIEWS,
  templates: ELLIPSE_TEMPLATES,
  buildSolids: buildEllipseSolids,
};

export const ellipseXy = defineCalculator({
  definition,
  catalogs: [curveCatalog],
  solvers: { default: solver },
});
