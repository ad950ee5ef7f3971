import corner from '../catalogs/corner.json';
import angleCalculators from '../catalogs/angleCalculators.json';
import lumber from '../catalogs/lumber.json';
import rafter from '../catalogs/rafter.json';
import twoPitchCorner from '../catalogs/twoPitchCorner.json';
import { defineCalculator } from '../engine/defineCalculator';
import definition from './definition.json';
import { solver } from './solver';

export const irregularHipAngles = defineCalculator({
  definition,
  catalogs: [lumber, rafter, corner, twoPitchCorner, angleCalculators],
  solvers: { default: solver },
});
