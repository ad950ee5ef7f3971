import type { DrawingView, Solver } from '../../../models/Solver';
import { createDimension, mergeDrawings } from '../../drawing';
import { createRectangle } from '../../geometry';
import { defineCalculator } from '../engine/defineCalculator';
import { POLYGON_CATALOGS, polygonSolver } from '../polygon';
import type { PolygonGiven, PolygonInputs, PolygonSolution } from '../polygon/solver';
import { planView, sectionViews } from '../polygon/views';
import definition from './definition.json';

const SIDE_COUNT = 8;

/** The polygon's plan, with the square that the plate is laid out in while its cut-off is selected. */
const octagonPlanView: DrawingView<PolygonInputs, PolygonSolution> = {
  ...planView,
  buildDrawing(inputs, solution, selectedKey) {
    const plan = planView.buildDrawing(inputs, solution, selectedKey);
    if (selectedKey !== 'cornerCutOff') return plan;
    const { run } = inputs;
    return mergeDrawings(plan, {
      shapes: [
        { role: 'layoutLine', isClosed: true, points: createRectangle(-run, -run, run, run) },
      ],
      annotations: createDimension(
        selectedKey,
        [{ x: -run, y: -run }, solution.front.from],
        'bottom',
      ),
    });
  },
};

const solver: Solver<Omit<PolygonGiven, 'sideCount'>, PolygonInputs, PolygonSolution> = {
  ...polygonSolver,
  resolveInputs: (given, unitSystem) =>
    polygonSolver.resolveInputs({ ...given, sideCount: SIDE_COUNT }, unitSystem),
  calculateSolution(inputs, unitSystem) {
    const solution = polygonSolver.calculateSolution(inputs, unitSystem);
    const values = { ...solution.values, cornerCutOff: inputs.run - inputs.sideLength / 2 };
    return { ...solution, values };
  },
  views: [octagonPlanView, ...sectionViews],
};

export const octagon = defineCalculator({
  definition,
  catalogs: POLYGON_CATALOGS,
  solvers: { default: solver },
});
