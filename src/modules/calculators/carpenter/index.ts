import { defineCalculator } from '../engine/defineCalculator';
import { convertSolver } from './convertSolver';
import definition from './definition.json';
import { triangleSolver } from './triangleSolver';

export const carpenter = defineCalculator({
  definition,
  solvers: {
    // Arithmetic has no form to solve: its panel evaluates expressions.
    arithmetic: { calculateSolution: () => ({ values: {} }), views: [] },
    convert: convertSolver,
    triangle: triangleSolver,
  },
});
